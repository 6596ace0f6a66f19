// A step is one command, with its folder relative to the project's root.
const { spawnSync } = require('node:child_process');
const path = require('node:path');
const { ROOT } = require('./project');

// Run every time: `npm ci` undoes the Podfile's edit to react-native-permissions.
const POD_STEPS = [
  { folder: '.', command: 'bundle', args: ['install'] },
  { folder: 'ios', command: 'bundle', args: ['exec', 'pod', 'install'] },
];

/** Runs the steps in turn, and ends this process at the first that fails. */
function runSteps(steps) {
  for (const { folder, command, args } of steps) {
    const line = [command, ...args].join(' ');
    console.log(`> ${line}`);
    const { status, error } = spawnSync(command, args, {
      cwd: path.join(ROOT, folder),
      stdio: 'inherit',
      // Node starts a batch file only through a shell.
      shell: command.endsWith('.bat'),
    });
    if (status !== 0) {
      console.error(`Failed: ${line}${error ? ` (${error.message})` : ''}`);
      process.exit(status ?? 1);
    }
  }
}

module.exports = { POD_STEPS, runSteps };
