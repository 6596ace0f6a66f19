/** Keeps Bluetooth connected to one robot while the app is in the foreground. */
import { backoffMs } from '../../../protocol/clock';
import { ROLLBACK_MS } from '../../../protocol/limits';
import { Observable } from '../../utils/Observable';
import { codeOf, ignore, isUncertain, Problem, type ProblemCode } from '../../utils/problem';
import { throwIfAborted, wait } from '../../utils/waiting';
import type { RobotSession } from '../RobotSession';
import type { Connection } from './Connection';
import { unlock, type BluetoothPorts, type IdentifiedConnection } from './handshake';
import { RobotFinder } from './RobotFinder';

/** `key` is undefined until the backend has given it. */
type Target = { robot: RobotSession; key: string | undefined };

/** The owner puts these right in the system's settings, so the next try is on their return. */
const PERMISSION_PROBLEMS: ProblemCode[] = [
  'permission_denied',
  'permission_blocked',
  'bluetooth_unsupported',
];
const MAX_PAUSE_MS = 5000;
/** The pause after each problem that the robot itself has. Any other failure is only distance. */
const ROBOT_PROBLEM_PAUSE_MS: Partial<Record<ProblemCode, number>> = {
  stale_pairing: MAX_PAUSE_MS,
  keeps_dropping: MAX_PAUSE_MS,
  bad_key: 25_000,
  not_genuine: 25_000,
  unreadable: 25_000,
};
/** A prompt that is only a guess must neither repeat at once nor end the tries. */
const GUESSED_PROMPT_PAUSE_MS = 10 * 60_000;
const RECONNECT_WAIT_MS = 20_000;

export class BluetoothConnector {
  /** Why the robot cannot be reached, when that is more than distance. */
  readonly problem = new Observable<ProblemCode | null>(null);
  private target: Target | null = null;
  private attempts = new AbortController();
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
    this.attempts.abort();
    this.attempts = new AbortController();
    if (fromSetup && fromSetup.identity.serial !== target?.robot.device.value.serial) {
      fromSetup.connection.close();
      this.fromSetup = undefined;
    }
    this.problem.set(null);
    if (target?.key) {
      this.keepConnected(target.robot, target.key, permission, this.attempts.signal).catch(ignore);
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
    // After a switch away and back, the last connection may still be finishing a change.
    await wait(clock, {
      signal,
      watching: [robot.connection],
      until: () => !robot.connection.value,
    });
    for (let failures = 0, mode = permission; ; mode = 'check') {
      await wait(clock, { signal, watching: [foreground], until: () => foreground.value });
      try {
        await bluetooth.ensureReady(mode, signal);
        throwIfAborted(signal);
        // Advice about the robot stays during the next try, or it would blink.
        if (this.problem.value && !ROBOT_PROBLEM_PAUSE_MS[this.problem.value]) {
          this.problem.set(null);
        }
        await this.holdOpen(robot, key, await this.connect(robot, finder, signal), signal);
        failures = 0;
        // If Bluetooth was switched off, the owner is told before the pause.
        await bluetooth.ensureReady('check', signal);
        await wait(clock, { signal, ms: backoffMs(0, MAX_PAUSE_MS), watching: [foreground] });
      } catch (error) {
        throwIfAborted(signal);
        failures += 1;
        await this.handleFailure(robot, error, failures, signal);
      }
    }
  }

  /** Shows the advice, and resolves when the next try is due. */
  private handleFailure(
    robot: RobotSession,
    error: unknown,
    failures: number,
    signal: AbortSignal,
  ): Promise<void> {
    const { bluetooth, clock, foreground } = this.ports;
    const code = codeOf(error);
    if (code === 'pairing_refused') {
      this.problem.set(code);
      if (isUncertain(error)) {
        return wait(clock, { signal, ms: GUESSED_PROMPT_PAUSE_MS });
      }
      // The phone is not paired, so another try would prompt again. It waits for a tap.
      robot.remembered.update({ peripheralId: undefined, pairingProblem: code });
      return wait(clock, { signal });
    }
    if (PERMISSION_PROBLEMS.includes(code)) {
      this.problem.set(code);
      return wait(clock, { signal, watching: [foreground] });
    }
    const pauseMs = ROBOT_PROBLEM_PAUSE_MS[code];
    this.problem.set(pauseMs || code === 'bluetooth_off' ? code : null);
    const ms = pauseMs ?? backoffMs(failures, MAX_PAUSE_MS);
    return wait(clock, { signal, ms, watching: [bluetooth.state, foreground] });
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
    if (pairingProblem && !peripheralId && !adopted) {
      throw new Problem(pairingProblem);
    }
    const identified = adopted ?? (await finder.connect(peripheralId, signal, peripheralId));
    robot.remembered.update({
      peripheralId: identified.connection.peripheralId,
      pairingProblem: undefined,
    });
    return identified;
  }

  /** Unlocks the robot, and resolves when the connection ends. */
  private async holdOpen(
    robot: RobotSession,
    key: string,
    identified: IdentifiedConnection,
    signal: AbortSignal,
  ): Promise<void> {
    const { clock, foreground } = this.ports;
    const { connection } = identified;
    try {
      const heldWhenAsked = robot.settings.confirmed.value;
      const unlocked = await unlock(identified, key);
      if (signal.aborted) {
        // Its report still counts, but it must not take the place of a later connection.
        connection.close();
      } else {
        this.problem.set(null);
      }
      robot.attachBluetooth(connection, unlocked, heldWhenAsked);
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
