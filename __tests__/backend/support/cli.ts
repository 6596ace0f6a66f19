/** The built command line as a real process, away from the checkout's own `dist/`. */
import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, openSync, readFileSync, rmSync, symlinkSync, closeSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { until } from './client';
import { CLIENT_ID } from './issuer';

const ROOT = join(__dirname, '../../..');

export const jsonLines = text => (text.match(/.+\n/g) ?? []).map(line => JSON.parse(line));

export function buildCli() {
  const folder = mkdtempSync(join(tmpdir(), 'smart-companion-cli-'));
  for (const name of ['server', 'node_modules', 'tsconfig.node.json']) {
    symlinkSync(join(ROOT, name), join(folder, name));
  }
  execFileSync(process.execPath, [join(ROOT, 'scripts/bundle-server.js')], { cwd: folder });
  const main = join(folder, 'dist/main.mjs');
  const children = [];

  return {
    folder,
    run: (args, env = {}) =>
      new Promise(resolve =>
        execFile(
          process.execPath,
          [main, ...args],
          { cwd: folder, env, maxBuffer: Infinity },
          (error, stdout, stderr) => resolve({ status: error?.code ?? 0, stdout, stderr }),
        ),
      ),

    /** Starts `serve` with its log in a file, and waits until it listens. */
    async serve(issuer, database, settings = {}, nodeArgs = []) {
      const logFile = join(folder, `serve-${children.length}.log`);
      const output = openSync(logFile, 'w');
      const all = { ISSUER: issuer.url, CLIENT_ID, DATABASE: database, PORT: 0, ...settings };
      const child = spawn(process.execPath, [...nodeArgs, main, 'serve'], {
        env: Object.fromEntries(
          Object.entries(all).map(([name, value]) => [`SMART_COMPANION_${name}`, String(value)]),
        ),
        stdio: ['ignore', output, output],
      });
      closeSync(output);
      children.push(child);
      const exited = once(child, 'exit');
      const log = () => readFileSync(logFile, 'utf8');
      const [url] = await until(() => /http:\/\/127\.0\.0\.1:\d+/.exec(log()));
      /** Resolves with the exit status, which is null after a kill. */
      const stop = async signal => {
        child.kill(signal);
        return (await exited)[0];
      };
      return { url, port: new URL(url).port, pid: child.pid, log, stop };
    },

    remove() {
      children.forEach(child => child.kill('SIGKILL'));
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
