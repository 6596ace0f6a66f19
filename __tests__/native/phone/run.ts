// tsx run.ts release|debug android|ios BUNDLE. Exits with 1 at the app's first error.
import { Demo } from '../../../e2e/support/demo';
import { openStoredSample, setUpStandIn } from './journeys';

// Unhandled rejections arrive here too.
const crashed = new Promise((_resolve, reject) => process.on('uncaughtException', reject));

async function run([build, platform, bundle]: string[]) {
  if (build === 'release') {
    await Promise.race([crashed, openStoredSample(platform, bundle)]);
    return;
  }
  const demo = await new Demo().start();
  try {
    await Promise.race([crashed, setUpStandIn(platform, bundle, demo)]);
  } finally {
    await demo.remove();
  }
}

// The app's timers would keep the process alive.
run(process.argv.slice(2)).then(
  () => process.exit(0),
  error => {
    console.error(error);
    process.exit(1);
  },
);
