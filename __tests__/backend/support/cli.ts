/** The built command line as a real process, away from the checkout's own `dist/`. */
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  closeSync,
  existsSync,
  mkdtempSync,
  openSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { createDatabase } from '../../../server/db/open';
import { until } from './client';
import { CLIENT_ID } from './issuer';

const ROOT = join(__dirname, '../../..');

export const jsonLines = lines => (lines.match(/.+\n/g) ?? []).map(line => JSON.parse(line));

export function buildCli() {
  const folder = mkdtempSync(join(tmpdir(), 'smart-companion-cli-'));
  for (const name of ['server', 'node_modules', 'tsconfig.node.json']) {
    symlinkSync(join(ROOT, name), join(folder, name));
  }
  execFileSync(process.execPath, [join(ROOT, 'scripts/bundle-server.js')], { cwd: folder });
  const main = join(folder, 'dist/main.mjs');
  const children = [];

  /** No file can grow past `maxFileBytes`, which to the process is a full disk. */
  function start(args, { env, stdio, nodeArgs = [], maxFileBytes }) {
    const limit = maxFileBytes ? `ulimit -f ${Math.ceil(maxFileBytes / 512)};` : '';
    const command = [process.execPath, ...nodeArgs, main, ...args];
    const child = spawn('/bin/sh', ['-c', `${limit} exec "$@"`, 'sh', ...command], {
      cwd: folder,
      env,
      stdio,
    });
    children.push(child);
    return child;
  }

  const killAll = () => children.splice(0).forEach(child => child.kill('SIGKILL'));

  return {
    folder,
    killAll,

    /** Standard output is appended to `outputFile` if there is one. */
    async run(args, env = {}, { outputFile, maxFileBytes } = {}) {
      const output = outputFile ? openSync(outputFile, 'a') : 'pipe';
      const child = start(args, { env, maxFileBytes, stdio: ['ignore', output, 'pipe'] });
      if (outputFile) {
        closeSync(output);
      }
      const [[status], stdout, stderr] = await Promise.all([
        once(child, 'exit'),
        child.stdout ? text(child.stdout) : '',
        text(child.stderr),
      ]);
      return { status, stdout, stderr };
    },

    /** Starts `serve` with its log in a file, and waits until it listens. */
    async serve(issuer, database, settings = {}, options = {}) {
      const { logFile = join(mkdtempSync(join(folder, 'log-')), 'serve.log'), nodeArgs = [] } =
        options;
      if (!existsSync(database)) {
        createDatabase(database);
      }
      const output = openSync(logFile, 'a');
      const all = { ISSUER: issuer.url, CLIENT_ID, DATABASE: database, PORT: 0, ...settings };
      const child = start(['serve'], {
        env: Object.fromEntries(
          Object.entries(all).map(([name, value]) => [`SMART_COMPANION_${name}`, String(value)]),
        ),
        stdio: ['ignore', output, output, 'ipc'],
        nodeArgs: [...nodeArgs, '--require', join(__dirname, 'probe.js')],
        maxFileBytes: options.maxFileBytes,
      });
      closeSync(output);
      const exited = once(child, 'exit');
      const log = () => readFileSync(logFile, 'utf8');
      /** Calls a function of probe.js inside the process. */
      const probe = async (name, ...args) => {
        child.send({ name, args });
        return (await once(child, 'message'))[0].result;
      };
      const port = await until(() => {
        if (child.exitCode !== null) {
          throw new Error(`serve exited with ${child.exitCode}: ${log()}`);
        }
        return Promise.race([probe('port'), exited.then(() => null)]).catch(() => null);
      });
      /** Resolves with the exit status, which is null after a kill. */
      const stop = async signal => {
        child.kill(signal);
        return (await exited)[0];
      };
      return { url: `http://127.0.0.1:${port}`, port: `${port}`, pid: child.pid, log, stop, probe };
    },

    remove() {
      killAll();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
