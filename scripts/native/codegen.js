// Runs React Native's codegen the way CocoaPods and Gradle do, into a folder of the caller's.
const fs = require('node:fs');
const path = require('node:path');
const { ROOT, inPackage } = require('./project');
const { runNode } = require('./tool');

const script = name => inPackage('react-native', 'scripts', name);

/** The libraries among these that declare a native interface for codegen. */
function codegenSpecs(libraries) {
  return libraries.flatMap(library => {
    const spec = require(inPackage(library, 'package.json')).codegenConfig;
    return spec ? [{ library, name: spec.name, source: inPackage(library, spec.jsSrcsDir) }] : [];
  });
}

function generateForIos(folder) {
  runNode([script('generate-codegen-artifacts.js'), '-p', ROOT, '-t', 'ios', '-o', folder]);
  return path.join(folder, 'build/generated/ios/ReactCodegen');
}

// One library at a time, since the all-in-one script writes Android code into node_modules.
function generateForAndroid(specs, folder) {
  const combine = inPackage('@react-native/codegen', 'lib/cli/combine/combine-js-to-schema-cli.js');
  for (const { name, source } of specs) {
    const schema = path.join(folder, `${name}.json`);
    runNode([combine, '--platform', 'android', schema, source]);
    runNode([
      script('generate-specs-cli.js'),
      '--platform=android',
      `--schemaPath=${schema}`,
      `--outputDir=${folder}`,
      `--libraryName=${name}`,
    ]);
  }
  return path.join(folder, 'jni');
}

function codegenProblems(platform, specs, folder) {
  const output = platform === 'ios' ? generateForIos(folder) : generateForAndroid(specs, folder);
  const generated = fs.readdirSync(output, { recursive: true });
  return specs
    .filter(
      ({ name }) =>
        !generated.some(
          file => path.basename(file) === name || path.basename(file) === `${name}.h`,
        ),
    )
    .map(({ library }) => `Codegen wrote nothing for ${library} on ${platform}.`);
}

module.exports = { codegenProblems, codegenSpecs };
