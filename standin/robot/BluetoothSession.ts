/** The robot's end of one Bluetooth connection. */
import type { Buffer } from 'buffer';
import { PhoneMessage, type RobotMessage } from '../../protocol/bluetooth';
import { parseJson } from '../../protocol/fields';
import { Reassembler, toPackets } from '../../protocol/framing';
import { randomHex, robotAnswer } from '../../protocol/keys';
import { PROTOCOL_VERSION } from '../../protocol/limits';
import { CAPABILITIES } from './firmwareData';
import type { StandInRobot } from './StandInRobot';

export type Central = { mtu: () => number; notify: (packet: Buffer) => void; dropped: () => void };

export class BluetoothSession {
  /** A `claimant` has shown a ticket, and may only set up Wi-Fi until the bind is confirmed. */
  role: 'stranger' | 'claimant' | 'owner' = 'stranger';
  private open = true;
  private readonly challenge = randomHex(16);
  private readonly reassembler = new Reassembler();

  constructor(
    private readonly robot: StandInRobot,
    private readonly central: Central,
  ) {}

  write(packet: Buffer): void {
    const json = this.open ? this.reassembler.push(packet) : null;
    const message = json === null ? null : parseJson(PhoneMessage, json);
    if (message) {
      this.robot.bluetoothRequests.add(message.type);
      this.handle(message);
    }
  }

  readonly send = (message: RobotMessage): void => {
    if (this.open) {
      toPackets(JSON.stringify(message), this.central.mtu()).forEach(this.central.notify);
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
    const { id } = message;
    if (!this.permits(message)) {
      return send({ type: 'refused', id, reason: 'locked' });
    }
    switch (message.type) {
      case 'hello': {
        const { serial, nonce } = robot.memory;
        return send({ type: 'identity', id, protocol: PROTOCOL_VERSION, serial, nonce, challenge });
      }
      case 'claim': {
        const verdict = robot.owner.judge(message.ticket);
        if (verdict === 'refused') {
          return send({ type: 'refused', id, reason: 'bad_ticket' });
        }
        if (verdict === 'new') {
          robot.resetFor(message.ticket, this);
        }
        this.role = 'claimant';
        return send({ type: 'claimed', id, proof: robot.owner.proof() });
      }
      case 'unlock': {
        const key = robot.owner.unlock(challenge, message.answer);
        if (!key) {
          return send({ type: 'refused', id, reason: 'bad_key' });
        }
        this.role = 'owner';
        const answer = robotAnswer(key, message.challenge);
        return send({
          type: 'unlocked',
          id,
          answer,
          capabilities: CAPABILITIES,
          report: robot.report(),
        });
      }
      case 'wifi_scan':
        return send({ type: 'networks', id, networks: robot.wifi.scan() });
      case 'wifi_join':
        return robot.wifi.start(id, { ssid: message.ssid, password: message.password }, send);
      case 'wifi_result':
        return robot.wifi.repeatOutcome(id, send);
      case 'factory_reset':
        send({ type: 'reset_done', id });
        return robot.factoryReset();
      default:
        return robot.receiveCommand(message, this);
    }
  }
}
