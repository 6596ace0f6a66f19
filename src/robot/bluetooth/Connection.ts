/** One Bluetooth connection to a robot, carrying whole messages. */
import { Buffer } from 'buffer';
import type { BleManager, Subscription } from 'react-native-ble-plx';
import {
  NOTIFY_UUID,
  RobotMessage,
  SERVICE_UUID,
  WRITE_UUID,
  type PhoneMessage,
  type RobotReply,
} from '../../../protocol/bluetooth';
import { systemClock, type Cancel } from '../../../protocol/clock';
import { parseJson } from '../../../protocol/fields';
import { Reassembler, toPackets } from '../../../protocol/framing';
import { REQUEST_MS } from '../../../protocol/limits';
import { oneAtATime } from '../../../protocol/oneAtATime';
import { Cell } from '../../utils/Cell';
import { ignore, knownCode, Problem } from '../../utils/problem';
import { recordTraffic } from '../../utils/traffic';
import { bleProblem } from './bleProblems';

export class Connection {
  /** Why the connection ended; null while it is open. */
  readonly ending = new Cell<Problem | null>(null);
  /** Resolves once the phone has let go of the robot. */
  readonly released: Promise<void>;
  private readonly listeners = new Set<(message: RobotMessage) => void>();
  // Overlapping writes are unsafe on iOS, and would mix the packets of two messages.
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly manager: BleManager,
    readonly peripheralId: string,
    private readonly mtu: number,
  ) {
    const reassembler = new Reassembler();
    const subscriptions: Subscription[] = [
      manager.onDeviceDisconnected(peripheralId, error => this.fail(error)),
      manager.monitorCharacteristicForDevice(
        peripheralId,
        SERVICE_UUID,
        NOTIFY_UUID,
        (error, packet) =>
          error
            ? this.fail(error)
            : this.receive(reassembler.push(Buffer.from(packet?.value ?? '', 'base64'))),
      ),
    ];
    this.released = new Promise(resolve => this.ending.watch(resolve)).then(async () => {
      subscriptions.forEach(subscription => subscription.remove());
      await manager.cancelDeviceConnection(peripheralId).catch(ignore);
    });
  }

  get isOpen(): boolean {
    return this.ending.value === null;
  }

  listen(listener: (message: RobotMessage) => void): Cancel {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Resolves once the message is written. A failed write ends the connection instead of rejecting. */
  send(message: PhoneMessage, wanted: () => boolean = () => true): Promise<void> {
    return this.inTurn(async () => {
      if (!this.isOpen || !wanted()) {
        return;
      }
      recordTraffic('→ Bluetooth', message);
      for (const packet of toPackets(JSON.stringify(message), this.mtu)) {
        const value = packet.toString('base64');
        await this.manager.writeCharacteristicWithResponseForDevice(
          this.peripheralId,
          SERVICE_UUID,
          WRITE_UUID,
          value,
        );
      }
    }).catch(error => this.fail(error));
  }

  /** The wait starts after the write, which the system's pairing prompt can hold up. */
  async request<T extends RobotMessage['type']>(
    message: PhoneMessage,
    replies: T[],
    withinMs: number = REQUEST_MS,
  ): Promise<RobotReply<T>> {
    const cleanUps: Cancel[] = [];
    let answered = false;
    return new Promise<RobotReply<T>>((resolve, reject) => {
      if (this.ending.value) {
        return reject(this.ending.value);
      }
      const hear = (reply: RobotMessage): void => {
        if (reply.type === 'refused') {
          reject(new Problem(knownCode(reply.reason, 'refused')));
        } else if (replies.includes(reply.type as T)) {
          resolve(reply as RobotReply<T>);
        }
      };
      cleanUps.push(
        this.ending.watch(reject),
        this.listen(reply => 'id' in reply && reply.id === message.id && hear(reply)),
      );
      this.send(message).then(
        () =>
          answered ||
          cleanUps.push(systemClock.after(withinMs, () => reject(new Problem('robot_silent')))),
      );
    }).finally(() => {
      answered = true;
      cleanUps.forEach(cleanUp => cleanUp());
    });
  }

  close(): void {
    this.fail(new Problem('disconnected'));
  }

  private receive(json: string | null): void {
    const message = json === null ? null : parseJson(RobotMessage, json);
    if (message && this.isOpen) {
      recordTraffic('← Bluetooth', message);
      [...this.listeners].forEach(listener => listener(message));
    }
  }

  private fail(error: unknown): void {
    this.ending.set(this.ending.value ?? bleProblem(error, 'disconnected'));
  }
}
