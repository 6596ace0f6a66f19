// Runs a tool quietly, and shows its output only if it fails.
const { spawnSync } = require('node:child_process');
const { ROOT } = require('./project');

function runTool(command, args, env = {}) {
  const { status, stdout, stderr, error } = spawnSync(command, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    throw new Error(
      `Failed: ${[command, ...args].join(' ')}\n${error?.message ?? stdout + stderr}`,
    );
  }
  return stdout;
}

const runNode = (args, env) => runTool(process.execPath, args, env);

module.exports = { runNode, runTool };
