// npm run dev: the demo backend, Metro and a debug build of the app, in one terminal.
const { concurrently } = require('concurrently');
const { exitOnProblems, exitWithUsage, readArguments } = require('./native/command-line');
const { devPlan } = require('./native/dev-plan');
const { ROOT } = require('./native/project');
const { runSteps } = require('./native/steps');
const { androidDevices, isPortInUse, missingTools } = require('./native/toolchain');

const METRO_PORT = Number(process.env.RCT_METRO_PORT) || 8081;

async function dev({ platform, options }) {
  const heading = `Cannot run the ${platform} app yet:`;
  exitOnProblems(heading, missingTools(platform, process.env, process.platform));

  const devices = platform === 'android' ? androidDevices(process.env) : [];
  if (platform === 'android' && devices.length === 0) {
    exitOnProblems(heading, [
      'No phone or emulator is ready. Connect a phone and allow USB debugging, or start an emulator.',
    ]);
  }

  // React Native would quietly use a Metro that is already running, whichever radio that one has.
  if (await isPortInUse(METRO_PORT)) {
    exitOnProblems(heading, [`Port ${METRO_PORT} is in use. Stop the other Metro first.`]);
  }

  const { steps, commands, runOptions } = devPlan(platform, devices, process.env, options);
  runSteps(steps);

  // The app's command ends once the app is launched, so only a failure stops the other two.
  concurrently(commands, {
    cwd: ROOT,
    additionalArguments: runOptions,
    killOthersOn: ['failure'],
    prefixColors: ['auto'],
  }).result.catch(() => {
    process.exitCode = 1;
  });
}

const request = readArguments(process.argv.slice(2), process.platform);
if (!request) {
  exitWithUsage(
    'npm run dev [ios|android] [-- --real-bluetooth, or options for run-ios or run-android]',
  );
}
dev(request);
