/** Keeps Bluetooth connected to one robot while the app is in the foreground. */
import { backoffMs } from '../../../protocol/clock';
import { ROLLBACK_MS } from '../../../protocol/limits';
import { Observable } from '../../utils/Observable';
import { codeOf, ignore, Problem, type ProblemCode } from '../../utils/problem';
import { throwIfAborted, wait } from '../../utils/waiting';
import type { RobotSession } from '../RobotSession';
import type { Connection } from './Connection';
import { unlock, type BluetoothPorts, type IdentifiedConnection } from './handshake';
import { RobotFinder } from './RobotFinder';

/** `key` is undefined until the backend has given it. */
export type Target = { robot: RobotSession; key: string | undefined };

/** Only the owner can put these right, so the next try waits until they return to the app. */
const RETRIED_ON_RETURN: ProblemCode[] = [
  'permission_denied',
  'permission_blocked',
  'bluetooth_unsupported',
  'not_genuine',
  'unreadable',
  'bad_key',
];
const MAX_PAUSE_MS = 5000;
const RECONNECT_WAIT_MS = 20_000;

export class BluetoothConnector {
  /** Why the robot cannot be reached, when that is more than distance. */
  readonly problem = new Observable<ProblemCode | null>(null);
  private target: Target | null = null;
  private control = new AbortController();
  private fromSetup?: IdentifiedConnection;

  constructor(private readonly ports: BluetoothPorts) {}

  setTarget(target: Target | null): void {
    if (target?.robot !== this.target?.robot || target?.key !== this.target?.key) {
      this.target = target;
      this.restart('check');
    }
  }

  /** The owner's own tap, so it may raise the permission prompt or the passkey prompt. */
  retry(): void {
    this.target?.robot.remembered.update({ pairingProblem: undefined });
    this.restart('ask');
  }

  /** Takes over setup's connection for the next target, which saves connecting again. */
  adopt(identified: IdentifiedConnection): void {
    this.fromSetup?.connection.close();
    this.fromSetup = identified;
  }

  /** Waits a while for the robot's connection. Time in the background does not count. */
  async waitForConnection(robot: RobotSession, signal: AbortSignal): Promise<Connection> {
    const { clock, foreground } = this.ports;
    const settled = (): boolean => !!robot.connection.value?.isOpen || !!this.problem.value;
    const watching = [robot.connection, this.problem, foreground];
    do {
      await wait(clock, { signal, watching, until: () => settled() || foreground.value });
      const until = (): boolean => settled() || !foreground.value;
      await wait(clock, { signal, watching, until, ms: RECONNECT_WAIT_MS });
    } while (!settled() && !foreground.value);
    if (!robot.connection.value?.isOpen) {
      throw new Problem(this.problem.value ?? 'out_of_reach');
    }
    return robot.connection.value;
  }

  stop(): void {
    this.target = null;
    this.restart('check');
  }

  private restart(permission: 'ask' | 'check'): void {
    const { target, fromSetup } = this;
    this.control.abort();
    this.control = new AbortController();
    if (fromSetup && fromSetup.identity.serial !== target?.robot.device.value.serial) {
      fromSetup.connection.close();
      this.fromSetup = undefined;
    }
    this.problem.set(null);
    if (target?.key) {
      this.keepConnected(target.robot, target.key, permission, this.control.signal).catch(ignore);
    }
  }

  private async keepConnected(
    robot: RobotSession,
    key: string,
    permission: 'ask' | 'check',
    signal: AbortSignal,
  ): Promise<void> {
    const { bluetooth, clock, foreground } = this.ports;
    const finder = new RobotFinder(this.ports, robot.device.value.serial);
    for (let failures = 0, mode = permission; ; mode = 'check') {
      await wait(clock, { signal, watching: [foreground], until: () => foreground.value });
      try {
        await bluetooth.ensureReady(mode, signal);
        throwIfAborted(signal);
        this.problem.set(null);
        await this.use(robot, key, await this.connect(robot, finder, signal), signal);
        failures = 0;
        // If Bluetooth was switched off, the owner is told before the pause.
        await bluetooth.ensureReady('check', signal);
      } catch (error) {
        throwIfAborted(signal);
        const code = codeOf(error);
        if (code === 'pairing_refused' || code === 'stale_pairing') {
          // Another try would raise the system's prompt again, so it waits for a tap.
          robot.remembered.update({ pairingProblem: code });
          this.problem.set(code);
          return;
        }
        if (RETRIED_ON_RETURN.includes(code)) {
          this.problem.set(code);
          await wait(clock, { signal, watching: [foreground] });
          continue;
        }
        this.problem.set(code === 'bluetooth_off' ? code : null);
        failures += 1;
      }
      const ms = backoffMs(failures, MAX_PAUSE_MS);
      await wait(clock, { signal, ms, watching: [bluetooth.state, foreground] });
    }
  }

  /** Going to the background does not stop this: on Android the passkey dialog does just that. */
  private async connect(
    robot: RobotSession,
    finder: RobotFinder,
    signal: AbortSignal,
  ): Promise<IdentifiedConnection> {
    const { peripheralId, pairingProblem } = robot.remembered.value;
    const adopted = this.fromSetup?.connection.isOpen ? this.fromSetup : undefined;
    this.fromSetup = undefined;
    if (pairingProblem && !adopted) {
      throw new Problem(pairingProblem);
    }
    const identified = adopted ?? (await finder.connect(peripheralId, signal));
    robot.remembered.update({
      peripheralId: identified.connection.peripheralId,
      pairingProblem: undefined,
    });
    return identified;
  }

  /** Resolves when the connection ends. */
  private async use(
    robot: RobotSession,
    key: string,
    identified: IdentifiedConnection,
    signal: AbortSignal,
  ): Promise<void> {
    const { clock, foreground } = this.ports;
    const { connection } = identified;
    try {
      const heldWhenAsked = robot.settings.confirmed.value;
      robot.attachBluetooth(connection, await unlock(identified, key), heldWhenAsked);
      const watching = [connection.closeReason, foreground];
      const isWanted = (): boolean => connection.isOpen && foreground.value && !signal.aborted;
      do {
        await wait(clock, { signal, watching, until: () => !isWanted() }).catch(ignore);
        await this.finishWork(robot, connection);
      } while (isWanted());
    } finally {
      connection.close();
    }
  }

  /** Lets a change in flight finish, and a join or a reset, which have their own time limits. */
  private async finishWork({ settings }: RobotSession, connection: Connection): Promise<void> {
    const { signal } = new AbortController();
    const { pendingRequests, closeReason } = connection;
    await wait(this.ports.clock, {
      signal,
      ms: ROLLBACK_MS,
      watching: [settings.view, closeReason],
      until: () => !settings.isSaving || !connection.isOpen,
    });
    await wait(this.ports.clock, {
      signal,
      watching: [pendingRequests],
      until: () => pendingRequests.value === 0,
    });
  }
}
