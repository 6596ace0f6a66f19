// npm run dev: the demo backend, Metro and a debug build of the app, in one terminal.
const { concurrently } = require('concurrently');
const { exitOnProblems, exitWithUsage, readArguments } = require('./native/command-line');
const { devPlan } = require('./native/dev-plan');
const { ROOT } = require('./native/project');
const { runSteps } = require('./native/steps');
const { androidDevices, missingTools } = require('./native/toolchain');

const request = readArguments(process.argv.slice(2), process.platform);
if (!request) {
  exitWithUsage('npm run dev [ios|android] [-- options for run-ios or run-android]');
}

const { platform, options } = request;
const heading = `Cannot run the ${platform} app yet:`;
exitOnProblems(heading, missingTools(platform, process.env, process.platform));

const devices = platform === 'android' ? androidDevices(process.env) : [];
if (platform === 'android' && devices.length === 0) {
  exitOnProblems(heading, [
    'No phone or emulator is ready. Connect a phone and allow USB debugging, or start an emulator.',
  ]);
}

const { steps, commands } = devPlan(platform, devices, process.env);
runSteps(steps);

// The app's command ends once the app is launched, so only a failure stops the other two.
concurrently(commands, {
  cwd: ROOT,
  additionalArguments: options,
  killOthersOn: ['failure'],
  prefixColors: ['auto'],
}).result.catch(() => {
  process.exitCode = 1;
});
