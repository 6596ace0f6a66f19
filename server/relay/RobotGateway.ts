/** The robots' socket: authenticates each robot, tells it who owns it, and relays its commands. */
import * as v from 'valibot';
import { every, systemClock, type Cancel } from '../../protocol/clock';
import { isAfter, type Ack, type Command, type Report } from '../../protocol/commands';
import { parseJson, Serial } from '../../protocol/fields';
import { ROLLBACK_MS } from '../../protocol/limits';
import { parseMessage, type ParsedMessage } from '../../protocol/parse';
import { supersedes } from '../../protocol/settings';
import {
  CLOSE_TOO_FAST,
  CLOSE_UNAUTHORIZED,
  RobotUpstream,
  type Peer,
  type PeerEvents,
  type RobotHello,
} from '../../protocol/sockets';
import { CLOSE_TOO_LONG, MAX_COMMANDS_IN_FLIGHT } from '../config';
import type { StoredRobot } from '../devices/Devices';
import { applyOwnership } from '../devices/ownership';
import { Refusal } from '../Refusal';
import { OnlineDevice, type RobotServices } from './OnlineDevice';
import { RobotConnection, type RobotState } from './RobotConnection';

type Robot = {
  connection: RobotConnection;
  /** Set once the robot has authenticated. */
  state?: RobotState;
  /** Set while an account has the robot. */
  deviceId?: string;
  /** Set while the robot also holds that device's binding, so not while it is set up again. */
  online?: OnlineDevice;
};

const SWEEP_MS = 2500;
const RESET_WAIT_MS = 2000;
const WithSerial = v.object({ serial: Serial });

export class RobotGateway {
  private readonly robots = new Set<Robot>();
  private readonly bySerial = new Map<string, Robot>();
  readonly stop: Cancel = every(systemClock, SWEEP_MS, () => this.dropSilent());

  constructor(private readonly services: RobotServices) {}

  get count(): number {
    return this.bySerial.size;
  }

  accept(peer: Peer): PeerEvents {
    const robot: Robot = { connection: new RobotConnection(peer) };
    this.robots.add(robot);
    return {
      receive: json => this.receive(robot, json),
      closed: code => {
        if (code === CLOSE_TOO_LONG) {
          this.logDropped(robot, 'message too long');
        }
        this.remove(robot);
      },
    };
  }

  /** Answers with the robot's own acknowledgement. Nothing is queued for an offline robot. */
  async sendCommand(ownerId: string, deviceId: string, command: Command): Promise<Ack> {
    const online = this.services.presences.findOnline(deviceId);
    if (online?.ownerId !== ownerId) {
      await this.services.devices.findDevice(ownerId, deviceId);
      throw new Refusal('robot_offline');
    }
    if (online.connection.pendingCount >= MAX_COMMANDS_IN_FLIGHT) {
      throw new Refusal('command_limit');
    }
    const reply = await online.connection.request(command, ROLLBACK_MS);
    if (reply?.type !== 'ack') {
      throw new Refusal('robot_timeout');
    }
    return reply;
  }

  /** Call once a bind is stored. What the robot reported under an earlier binding is dropped. */
  async tellBound(serial: string, deviceId: string): Promise<void> {
    await this.tellOwnership(this.bySerial.get(serial));
    if (!this.services.presences.findOnline(deviceId)) {
      this.services.presences.forget(deviceId);
    }
  }

  /** Call once an unbind is stored. Resolves true if the robot was connected and has reset. */
  tellUnbound(deviceId: string): Promise<boolean> {
    this.services.presences.forget(deviceId);
    return this.tellOwnership([...this.robots].find(robot => robot.deviceId === deviceId));
  }

  private async tellOwnership(robot: Robot | undefined): Promise<boolean> {
    const state = robot?.state;
    if (!state) {
      return false;
    }
    return this.syncOwnership(robot, state, await this.services.devices.findRobot(state.serial));
  }

  private receive(robot: Robot, json: string): void {
    const { connection, state } = robot;
    if (!connection.open) {
      return;
    }
    if (!connection.budget.spend()) {
      this.logDropped(robot, 'too many messages');
      this.drop(robot, CLOSE_TOO_FAST, 'too many messages');
      return;
    }
    const parsed = parseMessage(RobotUpstream, json);
    if (state) {
      this.handleMessage(robot, state, parsed);
    } else if (parsed.message?.type === 'robot_hello') {
      this.greet(robot, parsed.message, parsed.faults).catch(error => {
        this.services.onError(error);
        this.drop(robot);
      });
    } else if (parsed.type === 'robot_hello' || (parsed.type === null && !connection.greeted)) {
      const serial = parseJson(WithSerial, json)?.serial ?? null;
      this.refuseGreeting(robot, serial, 'invalid', parsed.faults);
    }
  }

  private handleMessage(
    robot: Robot,
    state: RobotState,
    { message, type, faults }: ParsedMessage<RobotUpstream>,
  ): void {
    const { connection, online } = robot;
    // Even a refused message shows that the robot is there.
    connection.heardAt = systemClock.now();
    if (type === 'report') {
      connection.send({ type: 'heartbeat' });
    }
    if (faults.length > 0) {
      this.services.warn(message ? 'robot message trimmed' : 'robot message refused', {
        serial: state.serial,
        // An unknown type is the robot's own text, which stays out of the log.
        type: type === null || faults.includes('type') ? undefined : type,
        fields: faults,
      });
    }
    if (message && 'id' in message) {
      connection.handleReply(message);
    }
    if (message?.type === 'ack' || message?.type === 'report') {
      this.merge(state, message, online);
    } else if (message?.type === 'install_progress' && online) {
      this.services.firmware.handleProgress(online.device, message).catch(this.services.onError);
    }
  }

  private merge(state: RobotState, message: Ack | Report, online?: OnlineDevice): void {
    const versionBefore = state.report.status.firmwareVersion;
    const settingsChanged = supersedes(message.snapshot, state.snapshot, state.snapshot.binding);
    if (settingsChanged) {
      state.snapshot = message.snapshot;
    }
    if (message.type === 'report' && !isAfter(state.report, message)) {
      state.report = message;
      state.reportedAt = systemClock.now();
    }
    online?.handleMessage(message.type === 'report', settingsChanged);
    if (state.report.status.firmwareVersion !== versionBefore) {
      online?.handleVersion();
    }
  }

  private async greet(robot: Robot, hello: RobotHello, faults: string[]): Promise<void> {
    const { db, devices, warn } = this.services;
    const { connection } = robot;
    const { serial, ownership, report, capabilities, capabilitiesId } = hello;
    if (connection.greeted) {
      this.refuseGreeting(robot, serial, 'greeted twice');
      return;
    }
    connection.greeted = true;
    const reportedAt = systemClock.now();
    let stored = await devices.findRobot(serial);
    if (!stored || !connection.authenticate(hello, stored.secret)) {
      const [reason, field] = stored ? ['wrong', 'answer'] : ['unknown', 'serial'];
      this.refuseGreeting(robot, serial, reason, [field]);
      return;
    }
    if (faults.length > 0) {
      warn('robot message trimmed', { serial, type: hello.type, fields: faults });
    }
    if (ownership.ticketId || ownership.binding > stored.binding) {
      await applyOwnership(db, serial, ownership);
      stored = await devices.findRobot(serial);
    }
    if (!connection.open) {
      return;
    }
    const earlier = this.bySerial.get(serial);
    if (earlier) {
      this.drop(earlier);
    }
    const { snapshot } = report;
    const wasReset = ownership.phase === 'free';
    robot.state = { serial, wasReset, report, reportedAt, snapshot, capabilities, capabilitiesId };
    this.bySerial.set(serial, robot);
    await this.syncOwnership(robot, robot.state, stored);
  }

  private async syncOwnership(
    robot: Robot,
    state: RobotState,
    stored: StoredRobot | null,
  ): Promise<boolean> {
    const { connection } = robot;
    if (!stored || !connection.open) {
      return false;
    }
    const { device } = stored;
    const { binding } = device ?? stored;
    const notice = { type: 'ownership', id: 'ownership', binding, bound: !!device } as const;
    if (robot.deviceId && robot.deviceId !== device?.id) {
      this.services.presences.forget(robot.deviceId);
      robot.deviceId = undefined;
      robot.online = undefined;
      return (await connection.request(notice, RESET_WAIT_MS))?.type === 'reset_done';
    }
    if (robot.online && robot.online.device.binding !== binding) {
      // The robot left this socket when it took the ticket to be set up again.
      this.drop(robot);
      return false;
    }
    connection.send(notice);
    robot.deviceId = device?.id;
    if (device?.binding === state.snapshot.binding && !state.wasReset && !robot.online) {
      robot.online = new OnlineDevice(device, connection, state, this.services);
      robot.online.start(stored.capabilitiesId);
    }
    return false;
  }

  private refuseGreeting(
    robot: Robot,
    serial: string | null,
    why: string,
    fields?: string[],
  ): void {
    const reason = fields ? `${why} ${fields.join(', ')}` : why;
    this.services.warn('robot greeting refused', { serial, fields, reason });
    this.drop(robot, CLOSE_UNAUTHORIZED, reason);
  }

  private logDropped({ state }: Robot, reason: string): void {
    this.services.warn('robot dropped', { serial: state?.serial ?? null, reason });
  }

  private dropSilent(): void {
    const now = systemClock.now();
    for (const robot of this.robots) {
      if (robot.connection.isSilent(now)) {
        this.drop(robot);
      }
    }
  }

  private drop(robot: Robot, code?: number, reason?: string): void {
    this.remove(robot);
    robot.connection.peer.close(code, reason);
  }

  private remove(robot: Robot): void {
    robot.connection.handleClosed();
    if (this.robots.delete(robot) && robot.state) {
      this.bySerial.delete(robot.state.serial);
      robot.online?.stop();
    }
  }
}
