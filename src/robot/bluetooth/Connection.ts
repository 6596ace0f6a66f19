/** One Bluetooth connection to a robot, carrying whole messages. */
import type { Buffer } from 'buffer';
import { RobotMessage, type PhoneMessage, type RobotReply } from '../../../protocol/bluetooth';
import type { Cancel, Clock } from '../../../protocol/clock';
import { Reassembler, toPackets } from '../../../protocol/framing';
import { PROTOCOL_VERSION, REQUEST_MS, ROLLBACK_MS, SILENCE_MS } from '../../../protocol/limits';
import { oneAtATime } from '../../../protocol/oneAtATime';
import { parseMessage } from '../../../protocol/parse';
import type { BluetoothChannel } from '../../platform/bluetooth/BluetoothAdapter';
import { Observable } from '../../utils/Observable';
import { codeOf, Problem, type ProblemCode } from '../../utils/problem';
import { recordTraffic } from '../../utils/traffic';
import { requestId } from '../requestId';

const PING_AFTER_MS = 1000;

const GREETINGS: (string | null)[] = ['identity', 'claimed', 'unlocked'];

const REFUSALS = new Map<string | null, ProblemCode>([
  ['bad_key', 'bad_key'],
  ['bad_ticket', 'bad_ticket'],
  // A connection loses its rights only when another phone takes over the setup.
  ['locked', 'bad_ticket'],
]);

export class Connection {
  /** Why the connection ended; null while it is open. */
  readonly closeReason = new Observable<Problem | null>(null);
  readonly pendingRequests = new Observable(0);
  /** A write succeeds only once the system has paired. */
  hasWritten = false;
  private readonly listeners = new Set<(message: RobotMessage) => void>();
  private readonly reassembler = new Reassembler();
  // Overlapping writes are unsafe on iOS, and would mix the packets of two messages.
  private readonly writeQueue = oneAtATime();
  private readonly loggedFaults = new Set<string>();
  private serial = '';
  private expectingReply = false;
  private cancelWatchdog?: Cancel;

  constructor(
    private readonly channel: BluetoothChannel,
    private readonly clock: Clock,
  ) {
    channel.listen({
      onPacket: packet => this.receive(packet),
      onClosed: problem => this.close(problem),
    });
  }

  get peripheralId(): string {
    return this.channel.peripheralId;
  }

  get mtu(): number {
    return this.channel.mtu;
  }

  get isOpen(): boolean {
    return this.closeReason.value === null;
  }

  listen(listener: (message: RobotMessage) => void): Cancel {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Resolves once the message is written. A failed write ends the connection instead of rejecting. */
  send(message: PhoneMessage, isWanted: () => boolean = () => true): Promise<void> {
    return this.writeQueue(async () => {
      if (!this.isOpen || !isWanted()) {
        return;
      }
      recordTraffic('→ Bluetooth', message);
      for (const packet of toPackets(JSON.stringify(message), this.channel.mtu)) {
        await this.channel.write(packet);
        this.hasWritten = true;
      }
    }).catch(error => this.close(new Problem(codeOf(error))));
  }

  /** The wait starts after the write, which the system's pairing prompt can hold up. */
  request<T extends RobotMessage['type']>(
    message: PhoneMessage,
    replies: T[],
    withinMs: number = REQUEST_MS,
  ): Promise<RobotReply<T>> {
    const cleanUps: Cancel[] = [];
    let settled = false;
    this.pendingRequests.set(this.pendingRequests.value + 1);
    return new Promise<RobotReply<T>>((resolve, reject) => {
      if (this.closeReason.value) {
        throw this.closeReason.value;
      }
      const handleReply = (reply: RobotMessage): void => {
        if (!('id' in reply) || reply.id !== message.id) {
          return;
        }
        if (reply.type === 'refused') {
          reject(new Problem(REFUSALS.get(reply.reason) ?? 'refused'));
        } else if (replies.includes(reply.type as T)) {
          resolve(reply as RobotReply<T>);
        }
      };
      cleanUps.push(this.closeReason.subscribe(reject), this.listen(handleReply));
      this.send(message).then(() => {
        if (!settled) {
          cleanUps.push(this.clock.after(withinMs, () => reject(new Problem('robot_silent'))));
        }
      });
    }).finally(() => {
      settled = true;
      cleanUps.forEach(cleanUp => cleanUp());
      this.pendingRequests.set(this.pendingRequests.value - 1);
    });
  }

  /** A link can go silent without disconnecting. An unlocked robot reports every 15 s. */
  watchForSilence(): void {
    this.expectingReply = false;
    this.setWatchdog(SILENCE_MS, () => this.ping());
  }

  /** Closes the connection unless something arrives within 6 s. */
  expectReply(): void {
    if (!this.expectingReply) {
      this.expectingReply = true;
      this.setWatchdog(PING_AFTER_MS, () => this.ping());
    }
  }

  close(reason: Problem = new Problem('disconnected')): void {
    if (this.isOpen) {
      this.cancelWatchdog?.();
      this.closeReason.set(reason);
      this.channel.close();
    }
  }

  /** Every robot answers `hello`, at any time and with no other effect. */
  private ping(): void {
    this.expectingReply = true;
    // A busy robot may take as long to answer as a change may.
    this.setWatchdog(ROLLBACK_MS, () => this.close());
    this.send({ type: 'hello', id: requestId(), protocol: PROTOCOL_VERSION });
  }

  private setWatchdog(ms: number, then: () => void): void {
    this.cancelWatchdog?.();
    this.cancelWatchdog = this.isOpen ? this.clock.after(ms, then) : undefined;
  }

  private receive(packet: Buffer): void {
    if (this.cancelWatchdog) {
      this.watchForSilence();
    }
    const json = this.reassembler.push(packet);
    if (json === null || !this.isOpen) {
      return;
    }
    const { message, type, faults } = parseMessage(RobotMessage, json);
    if (message?.type === 'identity') {
      this.serial = message.serial;
    }
    if (faults.length > 0) {
      this.logOnce(`${message ? 'trimmed' : 'refused'} ${type ?? ''}: ${faults.join(', ')}`);
    }
    if (!message && GREETINGS.includes(type)) {
      this.close(new Problem('unreadable'));
    }
    if (message) {
      recordTraffic('← Bluetooth', message);
      [...this.listeners].forEach(listener => listener(message));
    }
  }

  private logOnce(fault: string): void {
    if (__DEV__ && !this.loggedFaults.has(fault)) {
      this.loggedFaults.add(fault);
      recordTraffic(`← Bluetooth ${this.serial} ${fault}`);
    }
  }
}
