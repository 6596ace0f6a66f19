// npm run check:native: builds and runs as much of the app as needs neither Xcode nor Android's SDK.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { autolinkingProblems, nativeLibraries, readAutolinking } = require('./native/autolinking');
const { bytecodeSize, makeBundle, runBundle } = require('./native/bundle');
const { BYTECODE_LIMIT, bundleProblems, megabytes } = require('./native/bundle-rules');
const { codegenProblems, codegenSpecs } = require('./native/codegen');
const { exitOnProblems } = require('./native/command-line');
const { PLATFORMS } = require('./native/project');

function checkLibraries(platform, autolinking, folder) {
  const libraries = nativeLibraries(platform);
  const specs = codegenSpecs(libraries);
  console.log(`${platform}: ${libraries.length} native libraries, ${specs.length} with codegen`);
  return [
    ...autolinkingProblems(platform, autolinking),
    ...codegenProblems(platform, specs, folder),
  ];
}

function checkRelease(platform, folder) {
  const { script, modules } = makeBundle('release', platform, folder);
  const bytes = bytecodeSize(script);
  console.log(
    `${platform}: ${modules.length} modules, ${megabytes(bytes)} of bytecode ` +
      `(limit ${megabytes(BYTECODE_LIMIT)})`,
  );
  process.stdout.write(runBundle('release', platform, script));
  console.log(`${platform}: the release bundle opened Home and its five tiles`);
  return bundleProblems(platform, { bytes, modules });
}

function checkDebug(platform, folder) {
  const { script } = makeBundle('debug', platform, folder);
  process.stdout.write(runBundle('debug', platform, script));
  console.log(`${platform}: the debug bundle set up and controlled a stand-in robot`);
}

function checkPlatform(platform, autolinking) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), `smart-companion-${platform}-`));
  const problems = [];
  try {
    problems.push(...checkLibraries(platform, autolinking, folder));
    problems.push(...checkRelease(platform, folder));
    checkDebug(platform, folder);
  } catch (error) {
    problems.push(error.message);
  } finally {
    fs.rmSync(folder, { recursive: true, force: true });
  }
  return problems;
}

const autolinking = readAutolinking();
exitOnProblems(
  'The native check failed:',
  PLATFORMS.flatMap(platform => checkPlatform(platform, autolinking)),
);
