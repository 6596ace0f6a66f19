/** A session for each of the account's robots, and which of them is active. */
import { systemClock } from '../../protocol/clock';
import type { Device } from '../../protocol/records';
import type { Presence } from '../../protocol/sockets';
import type { Client } from '../api/client';
import { postCommand, putSnapshot } from '../api/routes';
import { RobotSession } from '../robot/RobotSession';
import { Cell } from '../utils/Cell';
import type { AccountCache, Cached } from './AccountCache';
import { toastFailures } from './toastFailures';
import type { Toasts } from './Toasts';

export type FleetPorts = {
  call: Client;
  cache: AccountCache;
  toasts: Toasts;
  /** Called while the robot's Bluetooth is still held. */
  onRemoved: (robot: RobotSession) => void;
};

const sameRobots = (a: RobotSession[], b: RobotSession[]): boolean =>
  a.length === b.length && a.every((robot, index) => robot === b[index]);

export class Fleet {
  readonly robots = new Cell<RobotSession[]>([], sameRobots);
  readonly active = new Cell<RobotSession | null>(null);
  /** Word of a robot can come before its record does. */
  private readonly presences = new Map<string, Presence>();

  constructor(
    private readonly cached: Cached,
    private readonly ports: FleetPorts,
  ) {}

  find(deviceId: string | null | undefined): RobotSession | undefined {
    return this.robots.value.find(({ id }) => id === deviceId);
  }

  select(deviceId: string): void {
    const robot = this.find(deviceId);
    if (robot) {
      this.active.set(robot);
      this.ports.cache.writeActive(deviceId);
    }
  }

  selectNeighbour(step: 1 | -1): void {
    const robots = this.robots.value;
    const index = robots.findIndex(robot => robot === this.active.value);
    this.select(robots.at((index + step) % robots.length)?.id ?? '');
  }

  match(devices: Device[]): void {
    const gone = this.robots.value.filter(robot => !devices.some(({ id }) => id === robot.id));
    for (const robot of gone) {
      this.ports.onRemoved(robot);
      robot.stop();
    }
    const robots = devices.map(device => {
      const robot = this.find(device.id);
      robot?.hearRecord(device);
      return robot ?? this.open(device);
    });
    this.robots.set(robots);
    this.active.set(
      this.find(this.active.value?.id ?? this.cached.activeDeviceId) ?? robots[0] ?? null,
    );
    gone.forEach(({ id }) => this.ports.cache.removeRobot(id));
  }

  hearPresence(presence: Presence): void {
    this.presences.set(presence.deviceId, presence);
    this.find(presence.deviceId)?.hearPresence(presence);
  }

  loseBackend(): void {
    this.presences.clear();
    this.robots.value.forEach(robot => robot.hearPresence(null));
  }

  private open(device: Device): RobotSession {
    const { call, cache, toasts } = this.ports;
    const { id } = device;
    const robot = new RobotSession(device, this.cached.robots.get(id) ?? null, {
      clock: systemClock,
      relay: command => postCommand(call, id, command),
      upload: snapshot => putSnapshot(call, id, snapshot),
      store: known => cache.writeRobot(id, known),
    });
    robot.hearPresence(this.presences.get(id) ?? null);
    toastFailures(robot, toasts);
    return robot;
  }
}
