/** Asks a robot for its networks and puts it on one, in first setup and in a later change alike. */
import type { Network, PhoneMessage } from '../../../protocol/bluetooth';
import type { Clock } from '../../../protocol/clock';
import type { WifiCredentials } from '../../../protocol/input';
import { JOIN_MS } from '../../../protocol/limits';
import type { Connection } from '../../robot/bluetooth/Connection';
import { requestId } from '../../robot/requestId';
import { codeOf, Problem, type ProblemCode } from '../../utils/problem';
import { wait } from '../../utils/waiting';
import { taskKey, type Task } from '../tasks/types';

/** Gives a connection on which the robot has proved itself, reconnecting if it must. */
export type GetConnection = (signal: AbortSignal) => Promise<Connection>;

export type WifiTarget = { robotName: string; getConnection: GetConnection; onJoined: () => void };

export const joinKey = (deviceId: string | null): string => taskKey('wifi', deviceId ?? 'setup');

const FAILURES = new Map<string | null, ProblemCode>([
  ['wrong_password', 'wrong_password'],
  ['not_found', 'network_not_found'],
  ['no_internet', 'no_internet'],
  ['unknown_join', 'unconfirmed'],
]);
const LINK_PROBLEMS: ProblemCode[] = [
  'disconnected',
  'out_of_reach',
  'keeps_dropping',
  'bluetooth_off',
  'robot_silent',
];
const QUICK_ASKS = 4;
const MIN_WAIT_MS = 2000;

export const isLinkProblem = (code: ProblemCode | null | undefined): boolean =>
  !!code && LINK_PROBLEMS.includes(code);

/** Strongest first, each name once. */
export async function wifiScan(connection: Connection): Promise<Network[]> {
  const { networks } = await connection.request({ type: 'wifi_scan', id: requestId() }, [
    'networks',
  ]);
  const sorted = [...networks].sort((a, b) => b.rssi - a.rssi);
  return sorted.filter(
    ({ ssid }, index) => ssid && index === sorted.findIndex(other => other.ssid === ssid),
  );
}

export function wifiJoin(
  clock: Clock,
  getConnection: GetConnection,
  credentials: WifiCredentials,
): (task: Task) => Promise<void> {
  const id = requestId();
  const join: PhoneMessage = { type: 'wifi_join', id, ...credentials };
  const askResult: PhoneMessage = { type: 'wifi_result', id };

  return async ({ signal, report }) => {
    let message: PhoneMessage = join;
    let endsAt: number | undefined;
    let inDoubt = false;
    for (let asks = 1; ; asks += 1) {
      const connection = await getConnection(signal).catch(codeOf);
      const failed = typeof connection === 'string';
      if (failed && (endsAt === undefined || !isLinkProblem(connection))) {
        throw new Problem(connection);
      }
      // A join goes on without the phone, so the app asks for its result until the robot answers.
      if (failed || asks > QUICK_ASKS) {
        inDoubt = true;
        message = askResult;
        report('unknown', 'disconnected');
        await wait(clock, { signal, ms: MIN_WAIT_MS });
      }
      if (failed) {
        continue;
      }
      endsAt ??= clock.now() + JOIN_MS;
      const ms = Math.max(MIN_WAIT_MS, endsAt - clock.now());
      const reply = await connection.request(message, ['wifi_ok', 'wifi_fail'], ms).catch(codeOf);
      // Silence counts only on a direct question: the first reply may have come while the app slept.
      if (reply === 'robot_silent' && message === askResult) {
        throw new Problem('join_timeout');
      } else if (typeof reply === 'string') {
        if (!isLinkProblem(reply)) {
          throw new Problem(reply);
        }
        message = askResult;
      } else if (reply.type === 'wifi_ok') {
        return;
      } else if (reply.reason === 'unknown_join' && !inDoubt) {
        message = join;
      } else {
        throw new Problem(FAILURES.get(reply.reason) ?? 'join_failed');
      }
    }
  };
}
