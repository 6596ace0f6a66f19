// Makes a bundle as a native build would, with Metro and hermesc, and runs it on a stub phone.
const fs = require('node:fs');
const path = require('node:path');
const { STAND_IN_CONFIG } = require('./dev-plan');
const { REACT_NATIVE_CLI, inPackage } = require('./project');
const { runNode, runTool } = require('./tool');

const CHECK_SERVER_URL = 'https://robots.example.com/api';

const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** `build` is release or debug. Returns the script's path, and that of every module in it. */
function makeBundle(build, platform, folder) {
  const [script, map] = ['js', 'map'].map(type => path.join(folder, `${build}.${type}`));
  runNode(
    [
      REACT_NATIVE_CLI,
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      `--dev=${build === 'debug'}`,
      ...(build === 'debug' ? [`--config=${STAND_IN_CONFIG}`] : []),
      // Gradle and Xcode leave minifying to Hermes.
      '--minify=false',
      `--bundle-output=${script}`,
      `--sourcemap-output=${map}`,
    ],
    { SMART_COMPANION_URL: build === 'debug' ? '' : CHECK_SERVER_URL },
  );
  return { script, modules: JSON.parse(fs.readFileSync(map, 'utf8')).sources };
}

function bytecodeSize(script) {
  const bytecode = `${script}.hbc`;
  const hermesc = inPackage('hermes-compiler', 'hermesc', HERMESC[process.platform]);
  // With a source map, as in Gradle's build, debug information stays out of the bytecode.
  runTool(hermesc, ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecode, script]);
  return fs.statSync(bytecode).size;
}

/** Throws at the app's first error. Returns the warnings that it logged. */
const runBundle = (build, platform, script) =>
  runNode(['--import=tsx', '__tests__/native/phone/run.ts', build, platform, script]);

module.exports = { CHECK_SERVER_URL, bytecodeSize, makeBundle, runBundle };
