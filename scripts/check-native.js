// npm run check:native: every part of a release build that needs neither Xcode nor Android's SDK.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { autolinkingProblems, nativeLibraries, readAutolinking } = require('./native/autolinking');
const { compileBundle } = require('./native/bundle');
const { BYTECODE_LIMIT, bundleProblems, megabytes } = require('./native/bundle-rules');
const { codegenProblems, codegenSpecs } = require('./native/codegen');
const { exitOnProblems } = require('./native/command-line');
const { PLATFORMS } = require('./native/project');

function checkPlatform(platform, autolinking) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), `smart-companion-${platform}-`));
  try {
    const libraries = nativeLibraries(platform);
    const specs = codegenSpecs(libraries);
    const problems = [
      ...autolinkingProblems(platform, autolinking),
      ...codegenProblems(platform, specs, folder),
    ];
    console.log(`${platform}: ${libraries.length} native libraries, ${specs.length} with codegen`);

    const bundle = compileBundle(platform, folder);
    console.log(
      `${platform}: ${bundle.modules.length} modules, ${megabytes(bundle.bytes)} of bytecode ` +
        `(limit ${megabytes(BYTECODE_LIMIT)})`,
    );
    return [...problems, ...bundleProblems(platform, bundle)];
  } catch (error) {
    return [error.message];
  } finally {
    fs.rmSync(folder, { recursive: true, force: true });
  }
}

const autolinking = readAutolinking();
exitOnProblems(
  'The native check failed:',
  PLATFORMS.flatMap(platform => checkPlatform(platform, autolinking)),
);
