/** The robot's end of one Bluetooth connection. */
import { Buffer } from 'buffer';
import { PhoneMessage, type RobotMessage, type Ticket } from '../../protocol/bluetooth';
import { parseJson } from '../../protocol/fields';
import { Reassembler, toPackets } from '../../protocol/framing';
import { randomHex, robotAnswer } from '../../protocol/keys';
import { MAX_MESSAGE_BYTES, PROTOCOL_VERSION } from '../../protocol/limits';
import type { LinkHost, RobotLink } from './link';
import type { Memory } from './memory';
import type { OwnerAuth } from './OwnerAuth';
import type { RecentLog } from './RecentLog';
import type { Wifi } from './Wifi';

export type Central = { mtu: () => number; notify: (packet: Buffer) => void; dropped: () => void };

type Request<T extends PhoneMessage['type']> = Extract<PhoneMessage, { type: T }>;

type Host = LinkHost & {
  readonly memory: Memory;
  readonly owner: Pick<OwnerAuth, 'checkTicket' | 'proof' | 'unlock'>;
  readonly wifi: Pick<Wifi, 'scan' | 'start' | 'repeatOutcome'>;
  readonly sessions: Set<BluetoothSession>;
  readonly bluetoothRequests: RecentLog<PhoneMessage['type']>;
  resetFor: (ticket: Ticket, claimant: BluetoothSession) => void;
};

export class BluetoothSession implements RobotLink {
  readonly via = 'ble';
  /** A `claimant` has shown a ticket, and may only set up Wi-Fi until the bind is confirmed. */
  role: 'stranger' | 'claimant' | 'owner' = 'stranger';
  /** Still connected, but carrying nothing either way. */
  silent = false;
  private open = true;
  private readonly challenge = randomHex(16);
  private readonly reassembler = new Reassembler();

  constructor(
    private readonly robot: Host,
    private readonly central: Central,
  ) {}

  write(packet: Buffer): void {
    const json = this.open && !this.silent ? this.reassembler.push(packet) : null;
    const message = json === null ? null : parseJson(PhoneMessage, json);
    if (!message) {
      return;
    }
    this.robot.bluetoothRequests.add(message.type);
    if (this.permits(message)) {
      this.handle(message);
    } else {
      this.send({ type: 'refused', id: message.id, reason: 'locked' });
    }
  }

  readonly send = (message: RobotMessage): void => {
    const json = this.open && !this.silent ? this.robot.encode(message, this.via) : undefined;
    // `rawStatus` can make a message too long, and a phone would drop that frame.
    if (json !== undefined && Buffer.byteLength(json) <= MAX_MESSAGE_BYTES) {
      toPackets(json, this.central.mtu()).forEach(this.central.notify);
    }
  };

  close(): void {
    if (this.open) {
      this.open = false;
      this.robot.sessions.delete(this);
      this.central.dropped();
    }
  }

  private permits({ type }: PhoneMessage): boolean {
    if (type === 'hello' || type === 'claim' || type === 'unlock' || this.role === 'owner') {
      return true;
    }
    const settingUp = this.role === 'claimant' && this.robot.memory.ownership.phase === 'claimed';
    return settingUp && type.startsWith('wifi_');
  }

  private handle(message: PhoneMessage): void {
    const { robot, send, challenge } = this;
    const { serial, nonce } = robot.memory;
    const { id } = message;
    switch (message.type) {
      case 'hello':
        send({ type: 'identity', id, protocol: PROTOCOL_VERSION, serial, nonce, challenge });
        break;
      case 'claim':
        this.claim(message);
        break;
      case 'unlock':
        this.unlock(message);
        break;
      case 'capabilities':
        robot.sendCapabilities(message, this);
        break;
      case 'wifi_scan':
        send({ type: 'networks', id, networks: robot.wifi.scan() });
        break;
      case 'wifi_join':
        robot.wifi.start(id, { ssid: message.ssid, password: message.password }, send);
        break;
      case 'wifi_result':
        robot.wifi.repeatOutcome(id, send);
        break;
      case 'factory_reset':
        send({ type: 'reset_done', id });
        robot.factoryReset();
        break;
      default:
        robot.receiveCommand(message, this);
    }
  }

  private claim({ id, ticket }: Request<'claim'>): void {
    const { robot } = this;
    const verdict = robot.owner.checkTicket(ticket);
    if (verdict === 'refused') {
      this.send({ type: 'refused', id, reason: 'bad_ticket' });
      return;
    }
    if (verdict === 'new') {
      robot.resetFor(ticket, this);
    }
    this.role = 'claimant';
    this.send({ type: 'claimed', id, proof: robot.owner.proof() });
  }

  private unlock({ id, answer, challenge }: Request<'unlock'>): void {
    const { robot } = this;
    const key = robot.owner.unlock(this.challenge, answer);
    if (!key) {
      this.send({ type: 'refused', id, reason: 'bad_key' });
      return;
    }
    this.role = 'owner';
    this.send(robot.greeting({ type: 'unlocked', id, answer: robotAnswer(key, challenge) }));
  }
}
