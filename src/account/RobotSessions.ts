/** A session for each of the account's devices, and which of them is active. */
import type { Cancel, Clock } from '../../protocol/clock';
import type { Device } from '../../protocol/records';
import type { LiveEvent, Presence } from '../../protocol/sockets';
import type { BackendConnection } from '../api/BackendConnection';
import { CapabilitiesStore } from '../robot/CapabilitiesStore';
import type { RobotCache } from '../robot/robotCache';
import { RobotSession } from '../robot/RobotSession';
import { Observable } from '../utils/Observable';
import type { AccountCache, CachedAccount } from './AccountCache';
import type { AccountStore } from './AccountStore';
import { showSettingToasts } from './settingToasts';
import { restoreSettings } from './setup/restoreSettings';
import type { Toasts } from './Toasts';

type Ports = {
  clock: Clock;
  foreground: Observable<boolean>;
  backend: BackendConnection;
  store: AccountStore;
  cache: AccountCache;
  toasts: Toasts;
};

const sameRobots = (a: RobotSession[], b: RobotSession[]): boolean =>
  a.length === b.length && a.every((robot, index) => robot === b[index]);

export class RobotSessions {
  readonly all = new Observable<RobotSession[]>([], sameRobots);
  readonly active = new Observable<RobotSession | null>(null);
  /** Called while the robot's Bluetooth is still connected. */
  onRemoved?: (robot: RobotSession) => void;
  /** A robot's presence can arrive before its record does. */
  private readonly presences = new Map<string, Presence>();
  private readonly lists: CapabilitiesStore;
  private readonly unsubscribe: Cancel;

  constructor(
    private readonly ports: Ports,
    private readonly cached: CachedAccount,
  ) {
    const { backend, store, foreground, cache } = ports;
    this.lists = new CapabilitiesStore(
      {
        backend,
        isOnBackend: hash => store.devices.some(device => device.capabilitiesHash === hash),
        save: (hash, lists) => cache.writeLists(hash, lists),
      },
      cached.lists,
    );
    this.matchDevices();
    store.data.subscribe(() => this.matchDevices());
    backend.onEvent(event => this.handleEvent(event));
    backend.status.subscribe(status => {
      if (status !== 'up') {
        this.presences.clear();
        this.all.value.forEach(robot => robot.handlePresence(null));
      }
    });
    this.unsubscribe = foreground.subscribe(inForeground =>
      this.all.value.forEach(robot => robot.settings.setInBackground(!inForeground)),
    );
  }

  find(deviceId: string | null | undefined): RobotSession | undefined {
    return this.all.value.find(({ id }) => id === deviceId);
  }

  select(deviceId: string): void {
    const robot = this.find(deviceId);
    if (robot) {
      this.active.set(robot);
      this.ports.cache.writeActiveDevice(deviceId);
    }
  }

  selectNeighbour(step: 1 | -1): void {
    const robots = this.all.value;
    const index = robots.findIndex(robot => robot === this.active.value);
    this.select(robots.at((index + step) % robots.length)?.id ?? '');
  }

  stop(): void {
    this.unsubscribe();
    this.all.value.forEach(robot => robot.stop());
  }

  private handleEvent(event: LiveEvent): void {
    if (event.type === 'ready') {
      event.robots.forEach(presence => this.handlePresence(presence));
    } else if (event.type === 'presence') {
      this.handlePresence(event.presence);
    } else if (event.type === 'pong') {
      this.all.value.forEach(robot => robot.backendSync.upload());
    }
  }

  private handlePresence(presence: Presence): void {
    this.presences.set(presence.deviceId, presence);
    this.find(presence.deviceId)?.handlePresence(presence);
  }

  private matchDevices(): void {
    const { store, cache } = this.ports;
    for (const robot of this.all.value.filter(({ id }) => !store.find(id))) {
      this.onRemoved?.(robot);
      robot.stop();
      cache.removeRobot(robot.id);
    }
    const robots = store.devices.map(device => this.sessionFor(device));
    this.all.set(robots);
    this.active.set(
      this.find(this.active.value?.id ?? this.cached.activeDeviceId) ?? robots[0] ?? null,
    );
  }

  /** A session serves one binding, so a robot that was set up again gets a new one. */
  private sessionFor(device: Device): RobotSession {
    const robot = this.find(device.id);
    if (robot?.device.value.binding === device.binding) {
      robot.handleRecord(device);
      return robot;
    }
    robot?.stop();
    return this.open(device, robot?.toCache() ?? this.cached.robots.get(device.id) ?? null);
  }

  private open(device: Device, known: RobotCache | null): RobotSession {
    const { clock, backend, cache, toasts } = this.ports;
    const { id } = device;
    const robot = new RobotSession(device, known, {
      clock,
      backend,
      lists: this.lists,
      save: latest => cache.writeRobot(id, latest),
    });
    robot.handlePresence(this.presences.get(id) ?? null);
    showSettingToasts(robot, toasts);
    restoreSettings(robot, backend);
    return robot;
  }
}
