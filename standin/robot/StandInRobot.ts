/** A robot in software: the whole protocol over both links, with faults on demand. */
import type { PhoneMessage, Ticket } from '../../protocol/bluetooth';
import type { CapabilitiesRequest } from '../../protocol/capabilities';
import { every, type Clock } from '../../protocol/clock';
import type { Ack, AckResult, Command, Report, Stamp } from '../../protocol/commands';
import { HEARTBEAT_MS } from '../../protocol/limits';
import type { Capabilities, Snapshot } from '../../protocol/settings';
import type { Dial } from '../../protocol/sockets';
import { Behaviour } from './Behaviour';
import { BluetoothSession, type Central } from './BluetoothSession';
import { CommandRunner } from './CommandRunner';
import type { Controls } from './controls';
import type { Greeting, RobotLink, Via } from './link';
import { blankOwnerData, type Memory } from './memory';
import { OwnerAuth } from './OwnerAuth';
import { RecentLog } from './RecentLog';
import { Timers } from './Timers';
import { Updater, type Download } from './Updater';
import { Uplink } from './Uplink';
import { VoiceLibrary } from './VoiceLibrary';
import { Wifi } from './Wifi';

export type RobotPorts = {
  clock: Clock;
  /** Must have stored the memory by the time it returns. */
  save: (memory: Memory) => void;
  dial: Dial;
  download: Download;
};

export type LoggedCommand = Command & { via: Via; applied: boolean };

export class StandInRobot {
  /** For tests: gets a copy of each outgoing message and gives what to send, or undefined to lose it. */
  tamper?: (message: object, via: Via) => unknown;
  readonly sessions = new Set<BluetoothSession>();
  readonly commands = new RecentLog<LoggedCommand>();
  readonly bluetoothRequests = new RecentLog<PhoneMessage['type']>();
  readonly owner: OwnerAuth = new OwnerAuth(this);
  readonly uplink: Uplink = new Uplink(this);
  readonly timers: Timers;
  // Each start-up replaces these.
  wifi!: Wifi;
  behaviour!: Behaviour;
  updater!: Updater;
  private runner!: CommandRunner;
  private bootedAt = 0;

  constructor(
    public memory: Memory,
    readonly ports: RobotPorts,
  ) {
    this.timers = new Timers(ports.clock);
    this.boot();
  }

  get controls(): Controls {
    return this.memory.controls;
  }

  get stamp(): Stamp {
    return { boot: this.memory.boot, uptime: Math.floor(this.ports.clock.now() - this.bootedAt) };
  }

  get snapshot(): Snapshot {
    const { ownership, revision, settings } = this.memory;
    const snapshot: Snapshot = { binding: ownership.binding, revision, ...settings };
    for (const key of this.controls.lacksSettings) {
      delete snapshot[key];
    }
    return snapshot;
  }

  get library(): VoiceLibrary {
    return VoiceLibrary.of(this.controls);
  }

  get inBluetoothRange(): boolean {
    return this.controls.bleInRange && this.controls.powered;
  }

  report(): Report {
    const { batteryPct, charging, micMuted, pagedCapabilities, rawStatus } = this.controls;
    const { playback, wakeTest } = this.behaviour;
    const { firmwareVersion, settings } = this.memory;
    const status = {
      batteryPct,
      charging,
      micMuted,
      volume: settings.volume,
      playback,
      firmwareVersion,
      wakeTest,
      wifi: pagedCapabilities ? { ssid: this.wifi.ssid } : undefined,
      ...rawStatus,
    };
    return { type: 'report', ...this.stamp, status, snapshot: this.snapshot };
  }

  /** Completes `unlocked` or `robot_hello`. */
  greeting<T extends object>(head: T): Greeting<T> {
    const greeting = { ...head, report: this.report() };
    const { features, ...lists } = this.library.lists;
    return this.controls.pagedCapabilities
      ? { ...greeting, capabilitiesId: this.library.id }
      : { ...greeting, capabilities: lists as Capabilities };
  }

  sendCapabilities(request: CapabilitiesRequest, link: RobotLink): void {
    if (this.controls.pagedCapabilities) {
      link.send(this.library.page(request));
    }
  }

  encode(message: object, via: Via): string | undefined {
    const json = JSON.stringify(message);
    return this.tamper ? JSON.stringify(this.tamper(JSON.parse(json), via)) : json;
  }

  remember(change: Partial<Memory>): void {
    this.memory = { ...this.memory, ...change };
    this.ports.save(this.memory);
  }

  adjust(change: Partial<Controls>): void {
    const before = this.controls;
    const controls = { ...before, ...change };
    // Gaining or losing a setting changes the snapshot, so it needs a new revision to be taken up.
    const snapshotChanged = controls.lacksSettings.join() !== before.lacksSettings.join();
    this.remember({ controls, revision: this.memory.revision + (snapshotChanged ? 1 : 0) });
    for (const session of this.sessions) {
      session.silent = change.bleSilent ?? session.silent;
    }
    if (!this.inBluetoothRange) {
      this.dropBluetooth();
    }
    // Only a greeting says that the lists have changed.
    const listsChanged =
      VoiceLibrary.of(controls).id !== VoiceLibrary.of(before).id ||
      controls.pagedCapabilities !== before.pagedCapabilities;
    if (!controls.powered) {
      this.timers.cancelAll();
      this.updater.pause();
    } else if (!before.powered || listsChanged) {
      this.restart();
    } else {
      this.uplink.syncWithNetwork();
      this.broadcast();
    }
  }

  acceptBluetooth(central: Central): BluetoothSession {
    const session = new BluetoothSession(this, central);
    this.sessions.add(session);
    return session;
  }

  dropBluetooth(except?: BluetoothSession): void {
    for (const session of this.sessions) {
      if (session !== except) {
        session.close();
      }
    }
  }

  receiveCommand(command: Command, link: RobotLink): void {
    const { acks, commandDelayMs } = this.controls;
    this.delay(commandDelayMs, () => {
      const known = this.runner.resultOf(command.id);
      if (command.type === 'query') {
        if (acks !== 'drop-command') {
          this.acknowledge(command.id, known ?? 'unknown', link);
        }
        return;
      }
      const result = acks === 'drop-command' ? undefined : (known ?? this.runner.run(command));
      const applied = result === 'applied' && !known;
      this.commands.add({ ...command, via: link.via, applied });
      if (result && acks === 'normal') {
        this.acknowledge(command.id, result, link);
      }
      if (applied) {
        // An acknowledgement carries the settings but not the status, which an action changes.
        this.broadcast(command.type === 'set' ? link : undefined);
      }
    });
  }

  broadcast(except?: RobotLink): void {
    const report = this.report();
    const owners = [...this.sessions].filter(session => session.role === 'owner');
    for (const link of [...owners, this.uplink]) {
      if (link !== except) {
        link.send(report);
      }
    }
  }

  /** Wipes the last owner for the next, and keeps only the connection that brought the ticket. */
  resetFor(ticket: Ticket, claimant: BluetoothSession): void {
    const ownership = { binding: ticket.binding, phase: 'claimed', ticketId: ticket.id } as const;
    this.remember({ ...blankOwnerData(this.controls), ownership, ticketMac: ticket.mac });
    this.restart(claimant);
  }

  /** What the reset button does, and an unbind. The binding number outlives it. */
  factoryReset(): void {
    const { ownership, bondEpoch } = this.memory;
    this.remember({
      ...blankOwnerData(this.controls),
      ownership: { binding: ownership.binding, phase: 'free', ticketId: null },
      bondEpoch: bondEpoch + 1,
    });
    this.restart();
  }

  restart(keep?: BluetoothSession): void {
    this.stop(keep);
    this.boot();
  }

  stop(keep?: BluetoothSession): void {
    this.timers.cancelAll();
    this.dropBluetooth(keep);
    this.uplink.disconnect();
  }

  private boot(): void {
    this.remember({ boot: this.memory.boot + 1 });
    this.bootedAt = this.ports.clock.now();
    this.wifi = new Wifi(this);
    this.behaviour = new Behaviour(this);
    this.updater = new Updater(this);
    this.runner = new CommandRunner(this);
    every(this.timers, HEARTBEAT_MS, () => this.broadcast());
    this.uplink.syncWithNetwork();
  }

  private acknowledge(id: string, result: AckResult, link: RobotLink): void {
    const ack: Ack = { type: 'ack', id, result, ...this.stamp, snapshot: this.snapshot };
    this.delay(this.controls.ackDelayMs, () => link.send(ack));
  }

  private delay(ms: number, run: () => void): void {
    if (ms === 0) {
      run();
    } else {
      this.timers.after(ms, run);
    }
  }
}
