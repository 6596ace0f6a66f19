// A temporary folder of shell scripts that stand in for the build tools.
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROOT } from './projectFiles';

export function fakeComputer() {
  const folder = mkdtempSync(path.join(tmpdir(), 'fake-computer-'));
  const at = (name: string) => path.join(folder, name);

  function addTool(name: string, body: string) {
    mkdirSync(path.dirname(at(name)), { recursive: true });
    writeFileSync(at(name), `#!/bin/sh\n${body}\n`, { mode: 0o755 });
  }

  /** A JDK and an SDK whose adb lists these devices. Answers with the variables that find them. */
  function addAndroidTools(devices = '') {
    addTool('jdk/bin/javac', 'echo javac 17.0.15');
    addTool('sdk/platform-tools/adb', `printf 'List of devices attached\\n${devices}'`);
    return { JAVA_HOME: at('jdk'), ANDROID_HOME: at('sdk') };
  }

  /** Runs a command that sees none of the real environment. */
  function run(command: string, args: string[], env: Record<string, string> = {}) {
    return spawnSync(command, args, {
      cwd: ROOT,
      encoding: 'utf8',
      env: { NODE_ENV: 'test', PATH: at('bin'), ...env },
    });
  }

  const remove = () => rmSync(folder, { recursive: true });

  return { addAndroidTools, addTool, at, remove, run };
}

export type FakeComputer = ReturnType<typeof fakeComputer>;
