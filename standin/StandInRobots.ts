/** The stand-in robots of one data folder, each with its own file and its own socket. */
import { mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { WebSocket } from 'ws';
import { systemClock } from '../protocol/clock';
import type { RobotCredentials } from '../protocol/keys';
import { ROBOT_SOCKET_PATH, type Dial } from '../protocol/sockets';
import { DEFAULT_CONTROLS, type Controls } from './robot/controls';
import { newMemory, type Memory } from './robot/memory';
import { StandInRobot } from './robot/StandInRobot';
import type { Download } from './robot/Updater';

export class StandInRobots {
  readonly robots = new Map<string, StandInRobot>();

  constructor(
    private readonly folder: string,
    private readonly backendUrl: string,
  ) {
    mkdirSync(folder, { recursive: true });
    for (const file of readdirSync(folder)
      .filter(name => name.endsWith('.json'))
      .sort()) {
      const saved = JSON.parse(readFileSync(join(folder, file), 'utf8')) as Memory;
      // A file may be older than some of the controls.
      this.start({ ...saved, controls: { ...DEFAULT_CONTROLS, ...saved.controls } });
    }
  }

  add(credentials: RobotCredentials, controls?: Partial<Controls>): StandInRobot {
    return this.start(newMemory(credentials, controls));
  }

  stop(): void {
    this.robots.forEach(robot => robot.stop());
  }

  private start(memory: Memory): StandInRobot {
    // Numbered, so that the robots come back in the order in which they were made.
    const file = join(this.folder, `${String(this.robots.size).padStart(5, '0')}.json`);
    const robot = new StandInRobot(memory, {
      clock: systemClock,
      save: changed => {
        writeFileSync(`${file}.part`, JSON.stringify(changed), { mode: 0o600 });
        renameSync(`${file}.part`, file);
      },
      dial: this.dial,
      download: this.download,
    });
    this.robots.set(memory.serial, robot);
    return robot;
  }

  private readonly download: Download = async (jobId, token, offset) => {
    const response = await fetch(`${this.backendUrl}/firmware/${jobId}/image`, {
      headers: {
        authorization: `Bearer ${token}`,
        ...(offset > 0 && { range: `bytes=${offset}-` }),
      },
    });
    if (!response.ok) {
      throw new Error(`The download was refused with ${response.status}`);
    }
    const body = new Uint8Array(await response.arrayBuffer());
    // A proxy may ignore the range and send the whole image.
    return response.status === 206 ? body : body.subarray(offset);
  };

  private readonly dial: Dial = events => {
    const socket = new WebSocket(this.backendUrl.replace(/^http/, 'ws') + ROBOT_SOCKET_PATH);
    socket.on('message', data => events.receive(data.toString()));
    socket.on('close', events.closed);
    socket.on('error', () => socket.terminate());
    return { send: json => socket.send(json), close: () => socket.close() };
  };
}
