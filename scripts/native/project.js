// Where the native scripts find the project and React Native's own tools.
const path = require('node:path');

const ROOT = path.resolve(__dirname, '../..');
const PLATFORMS = ['android', 'ios'];

const inPackage = (name, ...segments) => path.join(ROOT, 'node_modules', name, ...segments);

const REACT_NATIVE_CLI = inPackage('react-native', 'cli.js');

module.exports = { PLATFORMS, REACT_NATIVE_CLI, ROOT, inPackage };
