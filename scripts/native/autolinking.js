// Compares what React Native links with the installed packages that hold native code.
const fs = require('node:fs');
const { dependencies, devDependencies } = require('../../package.json');
const overrides = require('../../react-native.config');
const { REACT_NATIVE_CLI, inPackage } = require('./project');
const { runNode } = require('./tool');

function hasNativeCode(name, platform) {
  const files = fs.readdirSync(inPackage(name));
  return platform === 'ios'
    ? files.some(file => file.endsWith('.podspec'))
    : fs.existsSync(inPackage(name, 'android', 'build.gradle'));
}

/** The packages that a build for this platform has to link. */
function nativeLibraries(platform) {
  return Object.keys({ ...dependencies, ...devDependencies }).filter(
    name =>
      name !== 'react-native' &&
      hasNativeCode(name, platform) &&
      overrides.dependencies[name]?.platforms[platform] !== null,
  );
}

const readAutolinking = () => JSON.parse(runNode([REACT_NATIVE_CLI, 'config']));

function autolinkingProblems(platform, config) {
  if (!config.project[platform]) {
    return [`Autolinking finds no ${platform} project.`];
  }
  return nativeLibraries(platform)
    .filter(name => !config.dependencies[name]?.platforms[platform])
    .map(name => `${name} is not linked on ${platform}.`);
}

module.exports = { autolinkingProblems, nativeLibraries, readAutolinking };
