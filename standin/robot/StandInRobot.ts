/** A robot in software: the whole protocol over both links, with faults on demand. */
import type { PhoneMessage, Ticket } from '../../protocol/bluetooth';
import { every, type Cancel, type Clock } from '../../protocol/clock';
import type { Ack, AckResult, Command, Report, Stamp } from '../../protocol/commands';
import { HEARTBEAT_MS } from '../../protocol/limits';
import type { Snapshot } from '../../protocol/settings';
import type { Dial } from '../../protocol/sockets';
import { Behaviour } from './Behaviour';
import { BluetoothSession, type Central } from './BluetoothSession';
import { CommandRunner } from './CommandRunner';
import type { Controls } from './controls';
import { blankOwnerData, type Memory } from './memory';
import { Owner } from './Owner';
import { Recent } from './Recent';
import { Updater } from './Updater';
import { Uplink } from './Uplink';
import { Wifi } from './Wifi';

export type RobotPorts = {
  clock: Clock;
  /** Must have stored the memory by the time it returns. */
  save: (memory: Memory) => void;
  dial: Dial;
  download: (jobId: string, token: string) => Promise<Uint8Array>;
};

export type LoggedCommand = Command & { via: 'ble' | 'wifi'; applied: boolean };

export class StandInRobot {
  readonly sessions = new Set<BluetoothSession>();
  readonly commands = new Recent<LoggedCommand>();
  readonly bluetoothRequests = new Recent<PhoneMessage['type']>();
  readonly owner = new Owner(this);
  readonly uplink = new Uplink(this);
  // These forget everything at each start-up.
  wifi!: Wifi;
  behaviour!: Behaviour;
  updater!: Updater;
  private runner!: CommandRunner;
  private bootedAt = 0;
  private readonly timers = new Set<Cancel>();

  constructor(
    public memory: Memory,
    readonly ports: RobotPorts,
  ) {
    this.restart();
  }

  get controls(): Controls {
    return this.memory.controls;
  }

  get stamp(): Stamp {
    return { boot: this.memory.boot, uptime: Math.floor(this.ports.clock.now() - this.bootedAt) };
  }

  get snapshot(): Snapshot {
    const { ownership, revision, settings } = this.memory;
    return { binding: ownership.binding, revision, ...settings };
  }

  get inBluetoothRange(): boolean {
    return this.controls.bleInRange && this.controls.powered;
  }

  report(): Report {
    const { batteryPct, charging, micMuted } = this.controls;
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
    };
    return { type: 'report', ...this.stamp, status, snapshot: this.snapshot };
  }

  remember(change: Partial<Memory>): void {
    this.memory = { ...this.memory, ...change };
    this.ports.save(this.memory);
  }

  adjust(controls: Partial<Controls>): void {
    const wasPowered = this.controls.powered;
    this.remember({ controls: { ...this.controls, ...controls } });
    if (!this.inBluetoothRange) {
      this.dropBluetooth();
    }
    if (!this.controls.powered) {
      return this.stopTimers();
    }
    if (!wasPowered) {
      return this.restart();
    }
    this.uplink.follow();
    this.broadcast();
  }

  acceptBluetooth(central: Central): BluetoothSession {
    const session = new BluetoothSession(this, central);
    this.sessions.add(session);
    return session;
  }

  dropBluetooth(except?: BluetoothSession): void {
    this.sessions.forEach(session => session !== except && session.close());
  }

  receiveCommand(command: Command, link: BluetoothSession | Uplink): void {
    const { acks, commandDelayMs } = this.controls;
    const via = link === this.uplink ? 'wifi' : 'ble';
    this.hold(commandDelayMs, () => {
      const known = this.runner.resultOf(command.id);
      if (command.type === 'query') {
        return acks === 'drop-command'
          ? undefined
          : this.acknowledge(command.id, known ?? 'unknown', link);
      }
      const result = acks === 'drop-command' ? undefined : (known ?? this.runner.run(command));
      const applied = result === 'applied' && !known;
      this.commands.add({ ...command, via, applied });
      if (result && acks === 'normal') {
        this.acknowledge(command.id, result, link);
      }
      if (applied) {
        // An acknowledgement carries the settings but not the status, which an action changes.
        this.broadcast(command.type === 'set' ? link : undefined);
      }
    });
  }

  broadcast(except?: BluetoothSession | Uplink): void {
    const report = this.report();
    const owners = [...this.sessions].filter(session => session.role === 'owner');
    [...owners, this.uplink].forEach(link => link !== except && link.send(report));
  }

  /** Wipes the last owner for the next, and keeps only the connection that brought the ticket. */
  resetFor(ticket: Ticket, claimant: BluetoothSession): void {
    const ownership = { binding: ticket.binding, phase: 'claimed', ticketId: ticket.id } as const;
    this.remember({ ...blankOwnerData(), ownership, ticketMac: ticket.mac });
    this.restart(claimant);
  }

  factoryReset(): void {
    const { ownership, bondEpoch } = this.memory;
    this.remember({
      ...blankOwnerData(),
      ownership: { binding: ownership.binding, phase: 'free', ticketId: null },
      bondEpoch: bondEpoch + 1,
    });
    this.restart();
  }

  restart(keep?: BluetoothSession): void {
    this.stop(keep);
    this.remember({ boot: this.memory.boot + 1 });
    this.bootedAt = this.ports.clock.now();
    this.wifi = new Wifi(this);
    this.behaviour = new Behaviour(this);
    this.updater = new Updater(this);
    this.runner = new CommandRunner(this);
    this.timers.add(every(this.ports.clock, HEARTBEAT_MS, () => this.broadcast()));
    this.uplink.follow();
  }

  stop(keep?: BluetoothSession): void {
    this.stopTimers();
    this.dropBluetooth(keep);
    this.uplink.hangUp();
  }

  /** A timer that a restart cancels. */
  after(ms: number, run: () => void): Cancel {
    const cancel = (): void => {
      this.timers.delete(cancel);
      clear();
    };
    const clear = this.ports.clock.after(ms, () => {
      cancel();
      run();
    });
    this.timers.add(cancel);
    return cancel;
  }

  private stopTimers(): void {
    this.timers.forEach(cancel => cancel());
    this.timers.clear();
  }

  private acknowledge(id: string, result: AckResult, link: BluetoothSession | Uplink): void {
    const ack: Ack = { type: 'ack', id, result, ...this.stamp, snapshot: this.snapshot };
    this.hold(this.controls.ackDelayMs, () => link.send(ack));
  }

  private hold(ms: number, run: () => void): void {
    if (ms === 0) {
      run();
    } else {
      this.after(ms, run);
    }
  }
}
