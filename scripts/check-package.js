/** Installs the package outside the checkout, from a tarball and from git, and runs it. */
const { execFile, spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { pathToFileURL } = require('node:url');
const { promisify } = require('node:util');

const COMMAND = 'node_modules/.bin/smart-companion';
const root = join(__dirname, '..');
const scratch = mkdtempSync(join(tmpdir(), 'smart-companion-'));
const npm = (cwd, ...args) => promisify(execFile)('npm', args, { cwd });

/** Starts a command, fetches each path from the address that it prints, and stops it. */
async function expectServes(folder, args, paths) {
  const child = spawn(join(folder, COMMAND), [...args, '--port', '0'], {
    cwd: folder,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  try {
    const [printed] = await Promise.race([once(child.stdout, 'data'), exited]);
    const url = /http:\/\/[\d.:]+/.exec(String(printed))?.[0];
    for (const path of paths) {
      if (!url || !(await fetch(url + path)).ok) {
        throw new Error(`${args[0]} does not serve ${path}`);
      }
    }
  } finally {
    child.kill();
    await exited;
  }
}

async function check(name, source) {
  const folder = join(scratch, name);
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  await npm(folder, 'install', '--no-audit', '--no-fund', source);
  await expectServes(folder, ['demo'], ['/', '/app', '/api/health', '/standin/robots']);
  await promisify(execFile)(join(folder, COMMAND), ['init'], { cwd: folder });
  await expectServes(
    folder,
    ['serve', '--issuer', 'http://127.0.0.1', '--client-id', 'app'],
    ['/health', '/openapi.json'],
  );
  console.log(`From ${name}: demo and serve both run.`);
}

async function main() {
  await npm(root, 'pack', '--pack-destination', scratch);
  const [tarball] = readdirSync(scratch);
  const results = await Promise.allSettled([
    check('tarball', join(scratch, tarball)),
    // This takes the last commit, not the working tree.
    check('git', `git+${pathToFileURL(root)}`),
  ]);
  rmSync(scratch, { recursive: true });
  for (const { reason } of results.filter(({ status }) => status === 'rejected')) {
    console.error(reason.message);
    process.exitCode = 1;
  }
}

main();
