/** Runs the built demo as its own process, and works the stand-in's controls. */
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Controls } from '../../standin/robot/controls';
import type { RobotView } from '../../standin/robot/view';

export const HOTSPOT = { ssid: 'Hotspot', password: 'on-the-road' };

export class Demo {
  url = '';
  readonly data = mkdtempSync(join(tmpdir(), 'smart-companion-'));
  private process?: ChildProcess;

  /** Starting again keeps the port and the data. */
  async start(): Promise<this> {
    const port = this.url ? new URL(this.url).port : '0';
    const child = spawn(
      process.execPath,
      ['dist/main.mjs', 'demo', '--port', port, '--data', this.data],
      {
        stdio: ['ignore', 'pipe', 'inherit'],
      },
    );
    this.process = child;
    this.url = await new Promise((resolve, reject) => {
      child.stdout.once('data', line => resolve(/http:\S+/.exec(String(line))?.[0] ?? ''));
      child.once('exit', () => reject(new Error('The demo did not start')));
    });
    return this;
  }

  async stop(): Promise<void> {
    if (this.process?.kill()) {
      await once(this.process, 'exit');
    }
  }

  async remove(): Promise<void> {
    await this.stop();
    rmSync(this.data, { recursive: true });
  }

  newRobot(controls: Partial<Controls> = {}): Promise<RobotView> {
    return this.standIn('POST', '', controls);
  }

  robot(serial: string): Promise<RobotView> {
    return this.standIn('GET', `/${serial}`);
  }

  adjust(serial: string, controls: Partial<Controls>): Promise<RobotView> {
    return this.standIn('PATCH', `/${serial}`, controls);
  }

  sayWakeWord(serial: string): Promise<RobotView> {
    return this.standIn('POST', `/${serial}/wake`, {});
  }

  async standIn<T = RobotView>(method: string, path: string, body?: object): Promise<T> {
    const response = await fetch(`${this.url}/standin/robots${path}`, {
      method,
      ...(body && { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) }),
    });
    if (!response.ok) {
      throw new Error(await response.text());
    }
    return response.json() as Promise<T>;
  }
}
