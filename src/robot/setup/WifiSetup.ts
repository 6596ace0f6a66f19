/** Puts a robot on a network, in first setup and in a later change alike. */
import type { Network, PhoneMessage, RobotReply } from '../../../protocol/bluetooth';
import { systemClock } from '../../../protocol/clock';
import type { WifiCredentials } from '../../../protocol/input';
import { JOIN_MS } from '../../../protocol/limits';
import { dataCell } from '../../utils/Cell';
import { codeOf, Problem, type ProblemCode } from '../../utils/problem';
import type { Connection } from '../bluetooth/Connection';
import { requestId } from '../requestId';

export type WifiState = {
  networks: Network[];
  scanning: boolean;
  joining: boolean;
  problem: ProblemCode | null;
};

const FAILURES = new Map<string, ProblemCode>([
  ['wrong_password', 'wrong_password'],
  ['not_found', 'network_not_found'],
  ['no_internet', 'no_internet'],
]);
const MAX_ASKS = 4;

/** Null if the connection drops first. */
function outcomeOf(
  connection: Connection,
  message: PhoneMessage,
  waitMs: number,
): Promise<RobotReply<'wifi_ok' | 'wifi_fail'> | null> {
  return connection
    .request(message, ['wifi_ok', 'wifi_fail'], waitMs)
    .catch(error => (codeOf(error) === 'disconnected' ? null : Promise.reject(error)));
}

export class WifiSetup {
  readonly state = dataCell<WifiState>({
    networks: [],
    scanning: false,
    joining: false,
    problem: null,
  });

  /** `reach` gives a connection on which the robot has proved itself, reconnecting if it must. */
  constructor(private readonly reach: () => Promise<Connection>) {}

  async scan(): Promise<void> {
    this.state.update({ scanning: true, problem: null });
    try {
      const connection = await this.reach();
      const { networks } = await connection.request({ type: 'wifi_scan', id: requestId() }, [
        'networks',
      ]);
      const strongestFirst = [...networks].sort((a, b) => b.rssi - a.rssi);
      const named = strongestFirst.filter(
        (network, index) =>
          network.ssid && index === strongestFirst.findIndex(({ ssid }) => ssid === network.ssid),
      );
      this.state.update({ scanning: false, networks: named });
    } catch (error) {
      this.state.update({ scanning: false, problem: codeOf(error) });
    }
  }

  /** Resolves true once the robot is on the network. The password is not kept. */
  async join(credentials: WifiCredentials): Promise<boolean> {
    if (this.state.value.joining) {
      return false;
    }
    this.state.update({ joining: true, problem: null });
    const problem = await this.awaitJoin(credentials).then(
      () => null,
      error => (codeOf(error) === 'robot_silent' ? 'join_timeout' : codeOf(error)),
    );
    this.state.update({ joining: false, problem });
    return problem === null;
  }

  private async awaitJoin(credentials: WifiCredentials): Promise<void> {
    const id = requestId();
    const join: PhoneMessage = { type: 'wifi_join', id, ...credentials };
    const endsAt = systemClock.now() + JOIN_MS;
    let message: PhoneMessage = join;
    for (let asks = 1; asks <= MAX_ASKS; asks += 1) {
      const connection = await this.reach();
      const waitMs = Math.max(1000, endsAt - systemClock.now());
      const reply = await outcomeOf(connection, message, waitMs);
      if (reply?.type === 'wifi_ok') {
        return;
      }
      if (reply && reply.reason !== 'unknown_join') {
        throw new Problem(FAILURES.get(reply.reason) ?? 'join_failed');
      }
      // After a drop, ask how the join went. If the robot never got it, send it again.
      message = reply ? join : { type: 'wifi_result', id };
    }
    throw new Problem('disconnected');
  }
}
