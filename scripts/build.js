// npm run build: a signed release of the app, from settings in the environment.
const fs = require('node:fs');
const path = require('node:path');
const { buildPlan } = require('./native/build-plan');
const { exitOnProblems, exitWithUsage, readArguments } = require('./native/command-line');
const { ROOT } = require('./native/project');
const { releaseProblems } = require('./native/release-settings');
const { runSteps } = require('./native/steps');
const { missingTools } = require('./native/toolchain');

const request = readArguments(process.argv.slice(2), process.platform);
if (!request || request.options.length > 0) {
  exitWithUsage('npm run build [ios|android]');
}

const { platform } = request;
exitOnProblems(`Cannot build the ${platform} release yet:`, [
  ...releaseProblems(platform, process.env),
  ...missingTools(platform, process.env, process.platform),
]);

const { files, steps, outputs } = buildPlan(platform, process.env, process.platform);
for (const [name, text] of Object.entries(files)) {
  const file = path.join(ROOT, name);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, text);
}
runSteps(steps);

console.log([`Built for ${process.env.SMART_COMPANION_URL}:`, ...outputs].join('\n  '));
