/** Puts a robot on a network, in first setup and in a later change alike. */
import type { PhoneMessage } from '../../../protocol/bluetooth';
import type { Clock } from '../../../protocol/clock';
import type { WifiCredentials } from '../../../protocol/input';
import { JOIN_MS } from '../../../protocol/limits';
import type { Connection } from '../../robot/bluetooth/Connection';
import { requestId } from '../../robot/requestId';
import { codeOf, isUncertain, Problem, type ProblemCode } from '../../utils/problem';
import { wait } from '../../utils/waiting';
import type { Task } from '../tasks/types';

/** Gives a connection on which the robot has proved itself, reconnecting if it must. */
export type GetConnection = (signal: AbortSignal) => Promise<Connection>;

const FAILURES = new Map<string | null, ProblemCode>([
  ['wrong_password', 'wrong_password'],
  ['not_found', 'network_not_found'],
  ['no_internet', 'no_internet'],
]);
const LINK_PROBLEMS: ProblemCode[] = [
  'disconnected',
  'out_of_reach',
  'keeps_dropping',
  'bluetooth_off',
  'robot_silent',
];
const MAX_ASKS = 4;
const MIN_WAIT_MS = 2000;

export const isLinkProblem = (code: ProblemCode | null | undefined): boolean =>
  !!code && LINK_PROBLEMS.includes(code);

export function wifiJoin(
  clock: Clock,
  getConnection: GetConnection,
  credentials: WifiCredentials,
): (task: Task) => Promise<void> {
  const id = requestId();
  const join: PhoneMessage = { type: 'wifi_join', id, ...credentials };
  const askResult: PhoneMessage = { type: 'wifi_result', id };
  let endsAt: number | undefined;

  /** Resolves with the robot's answer, or with what went wrong with the link. */
  async function ask(
    message: PhoneMessage,
    signal: AbortSignal,
  ): Promise<'joined' | 'unknown_join' | 'disconnected' | 'robot_silent'> {
    const connection = await getConnection(signal).catch(error => {
      // A join goes on without the phone.
      const mayHaveJoined = endsAt !== undefined && isLinkProblem(codeOf(error));
      throw new Problem(codeOf(error), mayHaveJoined);
    });
    endsAt ??= clock.now() + JOIN_MS;
    const waitMs = Math.max(MIN_WAIT_MS, endsAt - clock.now());
    const reply = await connection.request(message, ['wifi_ok', 'wifi_fail'], waitMs).catch(codeOf);
    if (typeof reply === 'string') {
      if (!isLinkProblem(reply)) {
        throw new Problem(reply);
      }
      return reply === 'robot_silent' ? reply : 'disconnected';
    }
    if (reply.type === 'wifi_ok') {
      return 'joined';
    }
    if (reply.reason !== 'unknown_join') {
      throw new Problem(FAILURES.get(reply.reason) ?? 'join_failed');
    }
    return 'unknown_join';
  }

  async function askUntilAnswered(first: PhoneMessage, signal: AbortSignal): Promise<void> {
    let message = first;
    for (let asks = 1; asks <= MAX_ASKS; asks += 1) {
      const answer = await ask(message, signal);
      if (answer === 'joined') {
        return;
      }
      // Silence counts only on a direct question: the first reply may have come while the app slept.
      if (answer === 'robot_silent' && message === askResult) {
        throw new Problem('join_timeout');
      }
      if (answer === 'unknown_join' && first !== join) {
        throw new Problem('unconfirmed');
      }
      message = answer === 'unknown_join' ? join : askResult;
    }
    throw new Problem('disconnected', true);
  }

  return async ({ signal, report }) => {
    for (let message: PhoneMessage = join; ; message = askResult) {
      try {
        return await askUntilAnswered(message, signal);
      } catch (error) {
        if (!isUncertain(error)) {
          throw error;
        }
        report('unknown', codeOf(error));
        await wait(clock, { signal, ms: MIN_WAIT_MS });
      }
    }
  };
}
