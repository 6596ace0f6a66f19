// Makes the bytecode that a release build would ship, with Metro and hermesc.
const fs = require('node:fs');
const path = require('node:path');
const { REACT_NATIVE_CLI, inPackage } = require('./project');
const { runNode, runTool } = require('./tool');

const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Answers with the bytecode's size and the path of every module in it. */
function compileBundle(platform, folder) {
  const [script, map, bytecode] = ['js', 'map', 'hbc'].map(type =>
    path.join(folder, `app.${type}`),
  );
  runNode(
    [
      REACT_NATIVE_CLI,
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // Gradle and Xcode leave minifying to Hermes.
      '--minify=false',
      `--bundle-output=${script}`,
      `--sourcemap-output=${map}`,
    ],
    { SMART_COMPANION_URL: 'https://robots.example.com/api' },
  );
  const hermesc = inPackage('hermes-compiler', 'hermesc', HERMESC[process.platform]);
  // With a source map, as in Gradle's build, debug information stays out of the bytecode.
  runTool(hermesc, ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecode, script]);

  return {
    bytes: fs.statSync(bytecode).size,
    modules: JSON.parse(fs.readFileSync(map, 'utf8')).sources,
  };
}

module.exports = { compileBundle };
