/** One robot as this phone knows it: which link reaches it, its status, and its commands. */
import deepEqual from 'fast-deep-equal';
import * as v from 'valibot';
import type { Clock } from '../../protocol/clock';
import {
  isAfter,
  type Ack,
  type Action,
  type Command,
  type Report,
  type Stamp,
} from '../../protocol/commands';
import { Millis } from '../../protocol/fields';
import { ROLLBACK_MS } from '../../protocol/limits';
import { RobotStatus, type Device, type DeviceStatus, type Link } from '../../protocol/records';
import { Capabilities, Snapshot } from '../../protocol/settings';
import type { Presence } from '../../protocol/sockets';
import { Cell, dataCell } from '../utils/Cell';
import { codeOf, ignore, Problem, type ProblemCode } from '../utils/problem';
import { requestId } from './requestId';
import { Delivery, TURNED_AWAY, type Outcome, type Send } from './settings/Delivery';
import { RobotClock } from './settings/RobotClock';
import { SettingsSync } from './settings/SettingsSync';

export const RobotCache = v.object({
  snapshot: v.nullable(Snapshot),
  status: v.nullable(RobotStatus),
  capabilities: v.nullable(Capabilities),
  lastSeenAt: v.nullable(Millis),
});
export type RobotCache = v.InferOutput<typeof RobotCache>;

export type SessionPorts = {
  clock: Clock;
  relay: (command: Command) => Promise<Ack>;
  upload: (snapshot: Snapshot) => Promise<unknown>;
  store: (cache: RobotCache) => void;
};

export class RobotSession {
  readonly device: Cell<Device>;
  readonly settings: SettingsSync;
  readonly link = new Cell<Link>('offline');
  /** The last one heard, which outlives the link. */
  readonly status = dataCell<DeviceStatus | null>(null);
  readonly capabilities = dataCell<Capabilities | null>(null);
  readonly lastSeenAt = new Cell<number | null>(null);
  private readonly robotClock = new RobotClock();
  private readonly actions = new Set<Delivery>();
  private reportedAt?: Stamp;
  private bluetooth: Send | null = null;
  /** The backend's last word, while this phone can reach it. */
  private presence: Presence | null = null;

  constructor(
    device: Device,
    cache: RobotCache | null,
    private readonly ports: SessionPorts,
  ) {
    this.device = dataCell(device);
    this.settings = new SettingsSync(device.binding, {
      clock: ports.clock,
      robotClock: this.robotClock,
      send: this.send,
    });
    if (cache) {
      this.showStatus(cache.status);
      this.capabilities.set(cache.capabilities);
      this.lastSeenAt.set(cache.lastSeenAt);
      this.absorb(cache.snapshot);
    }
    this.settings.confirmed.watch(() => {
      this.store();
      this.uploadIfAhead();
    });
    this.hearRecord(device);
  }

  get id(): string {
    return this.device.value.id;
  }

  /** Resolves with the command's id once the robot has run it. It is never run twice. */
  act(action: Action): Promise<string> {
    const { clock } = this.ports;
    return new Promise((resolve, reject) => {
      const end = (outcome: Outcome): void => {
        cancelTimeout();
        delivery.stop();
        this.actions.delete(delivery);
        return outcome === 'applied' ? resolve(delivery.id ?? '') : reject(new Problem(outcome));
      };
      const cancelTimeout = clock.after(ROLLBACK_MS, () => end('unconfirmed'));
      const delivery = new Delivery(
        { type: 'act', action },
        { clock, send: this.send, deadlineAt: at => this.robotClock.stampAt(at), onOutcome: end },
      );
      this.actions.add(delivery);
      delivery.pursue();
    });
  }

  hearRecord(device: Device): void {
    this.device.set(device);
    if (device.capabilities && !this.bluetooth) {
      this.capabilities.set(device.capabilities);
    }
    this.seenAt(device.lastSeenAt);
    this.absorb(device.settings);
  }

  /** Null when the phone has lost the backend. */
  hearPresence(presence: Presence | null): void {
    const cameOnline = !this.presence?.online && !!presence?.online;
    this.presence = presence;
    if (presence?.online) {
      this.hearReport(presence.online.report, presence.online.ageMs);
    }
    this.seenAt(presence?.lastSeenAt);
    this.absorb(presence?.snapshot);
    this.showLink(cameOnline && !this.bluetooth);
    this.uploadIfAhead();
    if (presence?.online && (this.isAheadOfBackend || this.contradictsBackend)) {
      this.recheck();
    }
  }

  /** `heldWhenAsked` is the snapshot that was confirmed when the phone sent the owner's key. */
  bluetoothUp(
    send: Send,
    report: Report,
    capabilities: Capabilities,
    heldWhenAsked: Snapshot | null,
  ): void {
    this.bluetooth = send;
    this.capabilities.set(capabilities);
    this.settings.absorb(report.snapshot, heldWhenAsked);
    this.hearReport(report);
    this.showLink(true);
  }

  bluetoothDown(): void {
    this.bluetooth = null;
    this.showLink(true);
  }

  hearReport(report: Report, ageMs: number = 0): void {
    if (!this.heardFrom(report, ageMs)) {
      return;
    }
    // The two links can deliver reports in either order.
    if (!this.reportedAt || !isAfter(this.reportedAt, report)) {
      this.reportedAt = report;
      this.showStatus(report.status);
    }
    this.absorb(report.snapshot);
    this.store();
  }

  hearAck(ack: Ack): void {
    if (this.heardFrom(ack)) {
      this.settings.hear(ack);
      [...this.actions].forEach(action => action.hear(ack));
    }
  }

  /** An online robot tells the backend itself. Calling this again retries a failed upload. */
  uploadIfAhead(): void {
    const snapshot = this.settings.confirmed.value;
    if (snapshot && this.presence && !this.presence.online && this.isAheadOfBackend) {
      this.ports.upload(snapshot).catch(ignore);
    }
  }

  stop(): void {
    this.settings.stop();
    this.actions.forEach(action => action.stop());
  }

  private readonly send: Send = (command, wanted) => {
    if (this.bluetooth) {
      this.bluetooth(command, wanted);
    } else if (this.presence?.online) {
      this.ports.relay(command).then(
        ack => this.hearAck(ack),
        error => TURNED_AWAY.includes(codeOf(error)) && this.turnedAway(command, codeOf(error)),
      );
    }
  };

  private turnedAway(command: Command, reason: ProblemCode): void {
    this.settings.turnedAway(command, reason);
    [...this.actions].forEach(action => action.turnedAway(command, reason));
  }

  private heardFrom(message: Ack | Report, ageMs: number = 0): boolean {
    if (message.snapshot.binding !== this.device.value.binding) {
      return false;
    }
    this.robotClock.observe(message, this.ports.clock.now() - ageMs);
    this.seenAt(Date.now() - ageMs);
    return true;
  }

  private get isAheadOfBackend(): boolean {
    return (
      (this.settings.confirmed.value?.revision ?? -1) > (this.presence?.snapshot?.revision ?? -1)
    );
  }

  /** One revision never has two sets of values, so one side holds a bad upload. */
  private get contradictsBackend(): boolean {
    const held = this.settings.confirmed.value;
    const told = this.presence?.snapshot;
    return !!held && held.revision === told?.revision && !deepEqual(held, told);
  }

  /** The phone holds what the backend has not heard from the robot: the robot says who is right. */
  private recheck(): void {
    const held = this.settings.confirmed.value;
    this.ports
      .relay({ type: 'query', id: requestId() })
      .then(ack => this.settings.absorb(ack.snapshot, held), ignore);
  }

  private showLink(routeChanged: boolean): void {
    const nearby = this.bluetooth ? 'ble' : 'offline';
    this.link.set(this.presence?.online ? 'wifi' : nearby);
    this.showStatus(this.status.value);
    if (routeChanged) {
      this.settings.linkChanged();
    }
  }

  private showStatus(status: RobotStatus | null): void {
    this.status.set(status && { ...status, deviceId: this.id, link: this.link.value });
  }

  private seenAt(time: number | string | null | undefined): void {
    if (time) {
      this.lastSeenAt.set(Math.max(this.lastSeenAt.value ?? 0, new Date(time).getTime()));
    }
  }

  private absorb(snapshot: Snapshot | null | undefined): void {
    if (snapshot) {
      this.settings.absorb(snapshot);
    }
  }

  private store(): void {
    this.ports.store({
      snapshot: this.settings.confirmed.value,
      status: this.status.value,
      capabilities: this.capabilities.value,
      lastSeenAt: this.lastSeenAt.value,
    });
  }
}
