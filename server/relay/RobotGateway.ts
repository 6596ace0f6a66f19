/** The connected robots: relays commands to them, and what they say to storage and owners. */
import { every, type Cancel, type Clock } from '../../protocol/clock';
import { isAfter, type Ack, type Command, type Report } from '../../protocol/commands';
import { parseJson } from '../../protocol/fields';
import { ROLLBACK_MS } from '../../protocol/limits';
import { oneAtATime } from '../../protocol/oneAtATime';
import { supersedes, type Snapshot } from '../../protocol/settings';
import {
  CLOSE_UNAUTHORIZED,
  RobotUpstream,
  type Install,
  type InstallProgress,
  type Peer,
  type PeerEvents,
  type Presence,
  type RobotHello,
} from '../../protocol/sockets';
import { Refusal } from '../Refusal';
import type { OwnerFeed } from './OwnerFeed';
import type { BoundDevice, RobotStore, StoredDevice } from './ports';
import { RobotSocket, type LiveRobot } from './RobotSocket';

export type GatewayPorts = {
  clock: Clock;
  store: RobotStore;
  feed: Pick<OwnerFeed, 'publish' | 'isWatched'>;
  onOnline: (device: BoundDevice, report: Report) => Promise<void>;
  onProgress: (device: BoundDevice, progress: InstallProgress) => Promise<void>;
  onError: (error: unknown) => void;
};

const SWEEP_MS = 2500;
const RESET_WAIT_MS = 2000;
const KEEP_LAST_SEEN_MS = 60_000;

export class RobotGateway {
  private readonly sockets = new Set<RobotSocket>();
  private readonly bySerial = new Map<string, RobotSocket>();
  private readonly byDevice = new Map<string, RobotSocket>();
  // Two phones must not both beat the same stored revision.
  private readonly uploadInTurn = oneAtATime();
  readonly stop: Cancel;

  constructor(private readonly ports: GatewayPorts) {
    this.stop = every(ports.clock, SWEEP_MS, () => {
      const now = ports.clock.now();
      this.sockets.forEach(socket => socket.isSilent(now) && this.drop(socket));
    });
  }

  accept(peer: Peer): PeerEvents {
    const socket = new RobotSocket(peer, this.ports.clock);
    this.sockets.add(socket);
    return {
      receive: json => this.receive(socket, parseJson(RobotUpstream, json)),
      closed: () => this.forget(socket),
    };
  }

  /** Answers with the robot's own acknowledgement. Nothing is queued for an offline robot. */
  async relay(ownerId: string, deviceId: string, command: Command): Promise<Ack> {
    const socket = this.byDevice.get(deviceId);
    if (socket?.robot?.device?.ownerId !== ownerId) {
      await this.storedDevice(ownerId, deviceId);
      throw new Refusal('robot_offline');
    }
    const answer = await socket.ask(command, ROLLBACK_MS);
    if (answer?.type !== 'ack') {
      throw new Refusal('robot_timeout');
    }
    return answer;
  }

  /** Records a snapshot that a phone confirmed over Bluetooth. An online robot speaks for itself. */
  upload(ownerId: string, deviceId: string, snapshot: Snapshot): Promise<void> {
    return this.uploadInTurn(async () => {
      const device = await this.storedDevice(ownerId, deviceId);
      if (snapshot.binding !== device.binding) {
        throw new Refusal('wrong_binding');
      }
      if (!this.byDevice.has(deviceId) && supersedes(snapshot, device.settings, device.binding)) {
        this.ports.store.keep(deviceId, { settings: snapshot });
        this.announce(ownerId, this.presenceOf({ ...device, settings: snapshot }));
      }
    });
  }

  /** Tells a connected robot that it was bound or unbound. Resolves true if it then reset. */
  async ownershipChanged(serial: string): Promise<boolean> {
    const socket = this.bySerial.get(serial);
    return socket ? this.settleOwnership(socket) : false;
  }

  /** Resets the robot of a device that is no longer stored. Resolves true if it reset. */
  async deviceRemoved(deviceId: string): Promise<boolean> {
    const socket = this.byDevice.get(deviceId);
    return socket ? this.settleOwnership(socket) : false;
  }

  install(deviceId: string, order: Install): void {
    this.byDevice.get(deviceId)?.send(order);
  }

  reportOf(deviceId: string): Report | undefined {
    return this.byDevice.get(deviceId)?.robot?.report;
  }

  presenceOf({ id, settings, lastSeenAt }: StoredDevice): Presence {
    const socket = this.byDevice.get(id);
    return socket?.robot
      ? this.livePresence(id, socket, socket.robot)
      : { deviceId: id, lastSeenAt, snapshot: settings, online: null };
  }

  private receive(socket: RobotSocket, message: RobotUpstream | null): void {
    const { robot } = socket;
    if (!message || !socket.open) {
      return;
    }
    if (!robot) {
      if (message.type === 'robot_hello') {
        this.greet(socket, message).catch(error => {
          this.ports.onError(error);
          this.drop(socket);
        });
      }
      return;
    }
    socket.heardAt = this.ports.clock.now();
    if (message.type === 'ack' || message.type === 'reset_done') {
      socket.answered(message);
    }
    if (message.type === 'ack' || message.type === 'report') {
      this.absorb(socket, robot, message);
    }
    if (message.type === 'install_progress' && robot.device) {
      this.ports.onProgress(robot.device, message).catch(this.ports.onError);
    }
  }

  private async greet(socket: RobotSocket, hello: RobotHello): Promise<void> {
    const { store, clock } = this.ports;
    const { serial, report, capabilities } = hello;
    if (!(await socket.verify(hello, store.secretOf))) {
      return this.drop(socket, CLOSE_UNAUTHORIZED);
    }
    await store.admit(serial, hello.ownership);
    if (!socket.open) {
      return;
    }
    const earlier = this.bySerial.get(serial);
    if (earlier) {
      this.drop(earlier);
    }
    socket.robot = {
      serial,
      report,
      reportedAt: clock.now(),
      snapshot: report.snapshot,
      capabilities,
    };
    this.bySerial.set(serial, socket);
    await this.settleOwnership(socket);
  }

  private async settleOwnership(socket: RobotSocket): Promise<boolean> {
    const robot = socket.robot as LiveRobot;
    const { binding, device } = await this.ports.store.bindingOf(robot.serial);
    if (!socket.open) {
      return false;
    }
    const notice = { type: 'ownership', id: 'ownership', binding, bound: !!device } as const;
    if (robot.device && robot.device.id !== device?.id) {
      this.byDevice.delete(robot.device.id);
      robot.device = undefined;
      return (await socket.ask(notice, RESET_WAIT_MS))?.type === 'reset_done';
    }
    socket.send(notice);
    if (device?.binding === robot.snapshot.binding && !robot.device) {
      await this.bringOnline(socket, robot, device);
    }
    return false;
  }

  private async bringOnline(
    socket: RobotSocket,
    robot: LiveRobot,
    device: BoundDevice,
  ): Promise<void> {
    const presence = this.livePresence(device.id, socket, robot);
    // The robot's own snapshot replaces the stored one outright, so that a bad upload heals.
    this.ports.store.keep(device.id, {
      settings: robot.snapshot,
      capabilities: robot.capabilities,
      firmwareVersion: robot.report.status.firmwareVersion,
      lastSeenAt: this.lastSeen(socket),
    });
    Object.assign(robot, { device, capabilities: undefined });
    socket.keptAt = socket.heardAt;
    this.byDevice.set(device.id, socket);
    this.announce(device.ownerId, presence);
    await this.ports.onOnline(device, robot.report);
    this.ports.feed.publish(device.ownerId, { type: 'changed' });
  }

  private absorb(socket: RobotSocket, robot: LiveRobot, message: Ack | Report): void {
    const { device } = robot;
    const changed = supersedes(message.snapshot, robot.snapshot, robot.snapshot.binding);
    if (changed) {
      robot.snapshot = message.snapshot;
    }
    if (message.type === 'report') {
      socket.send({ type: 'heartbeat' });
      if (!isAfter(robot.report, message)) {
        robot.report = message;
        robot.reportedAt = socket.heardAt;
      }
    }
    if (!device) {
      return;
    }
    if (changed) {
      this.ports.store.keep(device.id, { settings: robot.snapshot });
    }
    if (socket.heardAt - socket.keptAt > KEEP_LAST_SEEN_MS) {
      socket.keptAt = socket.heardAt;
      this.ports.store.keep(device.id, { lastSeenAt: this.lastSeen(socket) });
    }
    if ((changed || message.type === 'report') && this.ports.feed.isWatched(device.ownerId)) {
      this.announce(device.ownerId, this.livePresence(device.id, socket, robot));
    }
  }

  private livePresence(deviceId: string, socket: RobotSocket, robot: LiveRobot): Presence {
    const ageMs = Math.floor(this.ports.clock.now() - robot.reportedAt);
    const online = { report: robot.report, ageMs };
    return { deviceId, lastSeenAt: this.lastSeen(socket), snapshot: robot.snapshot, online };
  }

  private lastSeen(socket: RobotSocket): string {
    return new Date(Date.now() - (this.ports.clock.now() - socket.heardAt)).toISOString();
  }

  private announce(ownerId: string, presence: Presence): void {
    this.ports.feed.publish(ownerId, { type: 'presence', presence });
  }

  private async storedDevice(ownerId: string, deviceId: string): Promise<StoredDevice> {
    const device = (await this.ports.store.devicesOf(ownerId)).find(({ id }) => id === deviceId);
    if (!device) {
      throw new Refusal('not_found');
    }
    return device;
  }

  private drop(socket: RobotSocket, code?: number): void {
    this.forget(socket);
    socket.peer.close(code);
  }

  private forget(socket: RobotSocket): void {
    const { robot } = socket;
    socket.ended();
    if (!this.sockets.delete(socket) || !robot) {
      return;
    }
    this.bySerial.delete(robot.serial);
    if (robot.device) {
      const { id, ownerId } = robot.device;
      const lastSeenAt = this.lastSeen(socket);
      this.byDevice.delete(id);
      this.ports.store.keep(id, { lastSeenAt });
      this.announce(ownerId, { deviceId: id, lastSeenAt, snapshot: robot.snapshot, online: null });
    }
  }
}
