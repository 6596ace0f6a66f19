/** Holds Bluetooth to one robot, and gets it back whenever it drops. */
import { serialSuffix } from '../../../protocol/bluetooth';
import { backoffMs } from '../../../protocol/clock';
import { ROLLBACK_MS } from '../../../protocol/limits';
import { Cell } from '../../utils/Cell';
import { codeOf, ignore, Problem, type ProblemCode } from '../../utils/problem';
import { onAbort, pause, stopIfAborted, until } from '../../utils/waiting';
import { requestId } from '../requestId';
import type { RobotSession } from '../RobotSession';
import type { Connection } from './Connection';
import { greet, unlock, type Greeted } from './handshake';
import type { Radio } from './Radio';

export type Target = { robot: RobotSession; key: string };

/** Trying again would change nothing, or would raise the system's prompt over and over. */
const NEEDS_THE_OWNER: ProblemCode[] = [
  'permission_denied',
  'permission_blocked',
  'bluetooth_unsupported',
  'pairing_refused',
  'stale_pairing',
  'incompatible',
  'not_genuine',
  'bad_key',
];
const SEARCH_MS = 15_000;
const MAX_PAUSE_MS = 5000;
const REACH_MS = 20_000;

export class BluetoothKeeper {
  /** Why the robot cannot be reached, when that is more than distance. */
  readonly problem = new Cell<ProblemCode | null>(null);
  private readonly held = new Cell<{ robot: RobotSession; connection: Connection } | null>(null);
  private run?: Target & { control: AbortController };
  private spare?: Greeted;
  private readonly peripheralBySerial = new Map<string, string>();
  private resetting: Promise<unknown> = Promise.resolve();

  constructor(private readonly radio: Radio) {}

  follow(target: Target | null): void {
    if (this.run?.robot !== target?.robot) {
      this.restart(target, 'check');
    }
  }

  /** The owner's own tap, so it may raise the permission prompt. */
  retry(): void {
    this.restart(this.run ?? null, 'ask');
  }

  /** Takes over setup's connection, which saves connecting again. */
  inherit(greeted: Greeted): void {
    this.spare?.connection.close();
    this.spare = greeted;
    this.peripheralBySerial.set(greeted.identity.serial, greeted.connection.peripheralId);
  }

  /** Waits a while for the robot's connection. */
  async reach(robot: RobotSession, signal: AbortSignal): Promise<Connection> {
    const settled = (): boolean => !!this.connectionTo(robot) || !!this.problem.value;
    if (!settled()) {
      await pause(REACH_MS, signal, resume => {
        const stops = [this.held, this.problem].map(cell =>
          cell.watch(() => settled() && resume()),
        );
        return () => stops.forEach(stop => stop());
      });
    }
    const connection = this.connectionTo(robot);
    if (!connection) {
      throw new Problem(this.problem.value ?? 'out_of_reach');
    }
    return connection;
  }

  /** Resolves true if the robot was near and confirmed the reset. */
  factoryReset(robot: RobotSession): Promise<boolean> {
    const request = this.connectionTo(robot)?.request(
      { type: 'factory_reset', id: requestId() },
      ['reset_done'],
      ROLLBACK_MS,
    );
    const done = Promise.resolve(request).then(Boolean, () => false);
    this.resetting = done;
    return done;
  }

  stop(): void {
    this.follow(null);
    this.spare?.connection.close();
  }

  private connectionTo(robot: RobotSession): Connection | undefined {
    const held = this.held.value;
    return held?.robot === robot && held.connection.isOpen ? held.connection : undefined;
  }

  private restart(target: Target | null, permission: 'ask' | 'check'): void {
    this.run?.control.abort();
    this.problem.set(null);
    this.run = target ? { ...target, control: new AbortController() } : undefined;
    if (this.run) {
      this.keep(this.run, permission, this.run.control.signal).catch(ignore);
    }
  }

  private async keep(
    target: Target,
    permission: 'ask' | 'check',
    signal: AbortSignal,
  ): Promise<void> {
    const strangers = new Set<string>();
    for (let failures = 0, mode = permission; ; mode = 'check') {
      try {
        await this.radio.require(mode, signal);
        this.problem.set(null);
        await this.hold(
          target,
          await this.find(target.robot.device.value.serial, strangers, signal),
          signal,
        );
        failures = 0;
      } catch (error) {
        stopIfAborted(signal);
        const code = codeOf(error);
        const stuck = NEEDS_THE_OWNER.includes(code);
        this.problem.set(stuck || code === 'bluetooth_off' ? code : null);
        if (stuck) {
          return;
        }
        failures += 1;
      }
      await pause(backoffMs(failures, MAX_PAUSE_MS), signal, resume =>
        this.radio.state.watch(resume),
      );
    }
  }

  /** A peripheral id is only a shortcut: the serial that the robot gives is what counts. */
  private async find(
    serial: string,
    strangers: Set<string>,
    signal: AbortSignal,
  ): Promise<Greeted> {
    const { spare } = this;
    this.spare = undefined;
    if (spare?.identity.serial === serial && spare.connection.isOpen) {
      return spare;
    }
    spare?.connection.close();

    let peripheralId = this.peripheralBySerial.get(serial);
    this.peripheralBySerial.delete(serial);
    if (!peripheralId) {
      await this.radio.scan({
        ms: SEARCH_MS,
        signal,
        unattended: true,
        onSighting: seen => {
          const likely =
            seen.name.endsWith(serialSuffix(serial)) && !strangers.has(seen.peripheralId);
          peripheralId ??= likely ? seen.peripheralId : undefined;
          return likely;
        },
      });
    }
    if (!peripheralId) {
      throw new Problem('out_of_reach');
    }
    const greeted = await greet(this.radio, peripheralId, signal);
    if (greeted.identity.serial !== serial) {
      strangers.add(peripheralId);
      greeted.connection.close();
      throw new Problem('out_of_reach');
    }
    this.peripheralBySerial.set(serial, peripheralId);
    return greeted;
  }

  /** Resolves when the connection ends. */
  private async hold({ robot, key }: Target, greeted: Greeted, signal: AbortSignal): Promise<void> {
    const { connection } = greeted;
    const forgetAbort = onAbort(signal, () => this.release(robot, connection));
    try {
      const heldWhenAsked = robot.settings.confirmed.value;
      const { report, capabilities } = await unlock(greeted, key);
      connection.listen(message => {
        if (message.type === 'ack') {
          robot.hearAck(message);
        } else if (message.type === 'report') {
          robot.hearReport(message);
        }
      });
      robot.bluetoothUp(
        (command, wanted) => connection.send(command, wanted),
        report,
        capabilities,
        heldWhenAsked,
      );
      this.held.set({ robot, connection });
      await new Promise(ended =>
        connection.isOpen ? connection.ending.watch(ended) : ended(null),
      );
      robot.bluetoothDown();
    } finally {
      forgetAbort();
      connection.close();
    }
  }

  /** Lets what is in flight finish first. */
  private async release(robot: RobotSession, connection: Connection): Promise<void> {
    const { settings } = robot;
    await until(settings.view, () => !settings.busy, ROLLBACK_MS, new AbortController().signal);
    await this.resetting;
    connection.close();
  }
}
