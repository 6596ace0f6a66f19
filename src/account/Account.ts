/** Everything that lives from sign-in to sign-out, wired together. */
import { t } from 'i18next';
import { serialSuffix } from '../../protocol/bluetooth';
import { systemClock, type Cancel } from '../../protocol/clock';
import { HEARTBEAT_MS } from '../../protocol/limits';
import type { Device, User } from '../../protocol/records';
import type { LiveEvent } from '../../protocol/sockets';
import { createClient, type Client } from '../api/client';
import { dialLive } from '../api/dialLive';
import { LiveSocket } from '../api/LiveSocket';
import { deleteDevice, deleteSession, postDevice, postPairing, postSupport } from '../api/routes';
import type { Secrets } from '../platform/keychain';
import type { LocalNotice } from '../platform/notifications/NotificationPort';
import { appVersion, phoneModel } from '../platform/phoneInfo';
import { BluetoothKeeper } from '../robot/bluetooth/BluetoothKeeper';
import type { Radio } from '../robot/bluetooth/Radio';
import type { RobotSession } from '../robot/RobotSession';
import { Pairing, type Patient } from '../robot/setup/Pairing';
import { Cell } from '../utils/Cell';
import { codeOf, ignore, isUnreachable } from '../utils/problem';
import { pause, stopIfAborted } from '../utils/waiting';
import type { AccountCache, Cached } from './AccountCache';
import { Errands } from './Errands';
import { FirmwareUpdates } from './FirmwareUpdates';
import { Fleet } from './Fleet';
import { OwnerKeys } from './OwnerKeys';
import { Roster } from './Roster';
import { Toasts } from './Toasts';

export type AccountPorts = {
  serverUrl: string;
  radio: Radio;
  cache: AccountCache;
  foreground: Cell<boolean>;
  notify: (notice: LocalNotice) => void;
  onExpired: () => void;
};

const RETRY_MS = 2000;

export class Account {
  readonly user: User;
  readonly toasts = new Toasts();
  readonly errands = new Errands(this.toasts);
  readonly live: LiveSocket;
  readonly roster: Roster;
  readonly fleet: Fleet;
  readonly bluetooth: BluetoothKeeper;
  readonly firmware: FirmwareUpdates;
  private readonly call: Client;
  private readonly keys: OwnerKeys;
  private readonly lifetime = new AbortController();
  /** Setup needs the radio to itself. */
  private readonly pairing = new Cell<Pairing | null>(null);
  /** For each robot that is being unbound, whether Bluetooth reset it. */
  private readonly unbinding = new Map<RobotSession, Promise<boolean> | null>();
  private stops: Cancel[] = [];
  private leftAt = 0;

  constructor(
    secrets: Secrets,
    cached: Cached,
    private readonly ports: AccountPorts,
  ) {
    const { token, user } = secrets;
    const { serverUrl, cache, onExpired } = ports;
    this.user = user;
    this.call = createClient(serverUrl, {
      token,
      signal: this.lifetime.signal,
      onProblem: ({ code }) =>
        code === 'unauthorized' ? onExpired() : isUnreachable(code) && this.live.probe(),
    });
    this.live = new LiveSocket({
      clock: systemClock,
      dial: dialLive(serverUrl),
      token,
      onEvent: event => this.hear(event),
      onUnauthorized: onExpired,
    });
    this.bluetooth = new BluetoothKeeper(ports.radio);
    this.keys = new OwnerKeys(this.call, secrets);
    this.roster = new Roster(this.call, cached.belongings);
    this.fleet = new Fleet(cached, {
      call: this.call,
      cache,
      toasts: this.toasts,
      onRemoved: robot => this.removed(robot),
    });
    this.fleet.match(this.roster.devices);
    this.roster.belongings.watch(belongings => {
      this.fleet.match(this.roster.devices);
      return belongings && cache.writeBelongings(belongings);
    });
    this.firmware = new FirmwareUpdates(this.call, this.roster, (device, ok) =>
      this.announceUpdate(device, ok),
    );
  }

  /** Goes on the air. It is called once the cached Home is on screen, which so waits for nothing. */
  start(): void {
    const { fleet, keys, live, roster, ports } = this;
    const steering = [fleet.active, keys.byDevice, this.pairing, ports.foreground];
    this.stops = [
      ...steering.map(cell => cell.watch(() => this.steerBluetooth())),
      ports.foreground.watch(inFront => this.moved(inFront)),
      live.network.watch(network => network !== 'up' && fleet.loseBackend()),
      roster.loading.watch(
        () => roster.belongings.value && keys.match(roster.devices.map(({ id }) => id)),
      ),
    ];
    live.connect();
    roster.refresh();
    this.steerBluetooth();
  }

  stop(): void {
    this.lifetime.abort();
    this.ports.cache.close();
    [...this.stops, this.firmware.stop].forEach(stop => stop());
    this.pairing.value?.close();
    this.fleet.robots.value.forEach(robot => robot.stop());
    this.bluetooth.stop();
    this.live.close();
  }

  /** Revokes the token if the backend can be reached, and erases the cache either way. */
  signOut(): Promise<void> {
    deleteSession(this.call).catch(ignore);
    this.stop();
    return this.ports.cache.erase();
  }

  beginPairing(): Pairing {
    const finished = (): unknown => this.pairing.value === pairing && this.pairing.set(null);
    const pairing: Pairing = new Pairing({
      radio: this.ports.radio,
      ticket: (body, patient) => this.whenReachable(() => postPairing(this.call, body), patient),
      bind: (body, patient) => this.whenReachable(() => postDevice(this.call, body), patient),
      defaultName: serial => t('add.defaultName', { suffix: serialSuffix(serial) }),
      onBound: (device, greeted) => {
        this.roster.put(device);
        this.fleet.select(device.id);
        if (greeted) {
          this.bluetooth.inherit(greeted);
        }
        finished();
      },
      onClosed: finished,
    });
    this.pairing.set(pairing);
    pairing.search();
    return pairing;
  }

  /** The backend first, then the robot itself if it is near. */
  async unbind(robot: RobotSession, patient: Patient): Promise<void> {
    this.unbinding.set(robot, null);
    try {
      // A retry finds the device gone if the first try worked and its reply was lost.
      const reply = await this.whenReachable(
        () => deleteDevice(this.call, robot.id),
        patient,
      ).catch(error =>
        codeOf(error) === 'not_found' || !this.fleet.find(robot.id) ? null : Promise.reject(error),
      );
      this.roster.remove(robot.id);
      const wasReset = reply?.robotReset || (await this.unbinding.get(robot));
      this.toasts.tell(robot.device.value.name, wasReset ? 'unbound' : 'unboundOutOfReach');
    } finally {
      this.unbinding.delete(robot);
    }
  }

  async askForSupport(message: string): Promise<void> {
    await postSupport(this.call, { message, appVersion: appVersion(), phoneModel: phoneModel() });
  }

  private async whenReachable<T>(
    request: () => Promise<T>,
    { signal, onWaiting }: Patient,
  ): Promise<T> {
    for (;;) {
      try {
        return await request();
      } catch (error) {
        if (!isUnreachable(codeOf(error))) {
          throw error;
        }
        stopIfAborted(signal);
        onWaiting();
        await pause(RETRY_MS, signal, resume =>
          this.live.network.watch(network => network === 'up' && resume()),
        );
      }
    }
  }

  private hear(event: LiveEvent): void {
    switch (event.type) {
      case 'ready':
        event.robots.forEach(presence => this.fleet.hearPresence(presence));
        this.roster.refresh();
        return;
      case 'changed':
        this.roster.refresh();
        return;
      case 'presence':
        return this.fleet.hearPresence(event.presence);
      case 'firmware':
        return this.roster.putJob(event.job);
      case 'pong':
        return this.fleet.robots.value.forEach(robot => robot.uploadIfAhead());
    }
  }

  private removed(robot: RobotSession): void {
    if (this.unbinding.has(robot)) {
      this.unbinding.set(robot, this.bluetooth.factoryReset(robot));
    } else {
      this.toasts.tell(robot.device.value.name, 'removed');
    }
  }

  private steerBluetooth(): void {
    const robot = this.fleet.active.value;
    const key = robot && this.keys.byDevice.value[robot.id];
    const wanted = robot && key && this.ports.foreground.value && !this.pairing.value;
    this.bluetooth.follow(wanted ? { robot, key } : null);
  }

  private moved(inFront: boolean): void {
    this.fleet.robots.value.forEach(robot => robot.settings.setInBackground(!inFront));
    if (!inFront) {
      this.leftAt = Date.now();
      return;
    }
    this.pairing.value?.recheck();
    if (this.live.network.value === 'up' && Date.now() - this.leftAt < HEARTBEAT_MS) {
      this.live.probe();
    } else {
      this.live.connect();
    }
  }

  private announceUpdate({ id, name }: Device, succeeded: boolean): void {
    const news = succeeded ? 'updateDone' : 'updateFailed';
    this.toasts.tell(name, news);
    this.ports.notify({
      deviceId: id,
      title: t('firmware.title'),
      body: t(`toast.${news}`, { name }),
    });
  }
}
