/** Setup's Bluetooth connection to a robot that has been given a ticket. */
import type { Ticket } from '../../../protocol/bluetooth';
import { hashText, sameSecret } from '../../../protocol/keys';
import type { Connection } from '../../robot/bluetooth/Connection';
import {
  connectAndIdentify,
  type BluetoothPorts,
  type IdentifiedConnection,
} from '../../robot/bluetooth/handshake';
import { requestId } from '../../robot/requestId';
import { Observable } from '../../utils/Observable';
import { codeOf, Problem, type ProblemCode } from '../../utils/problem';
import { wait } from '../../utils/waiting';
import { isLinkProblem, type GetConnection } from './wifiJoin';

const RECONNECT_PAUSE_MS = 2000;

export class ClaimedRobot {
  /** Empty until the robot has shown that it is genuine. */
  proof = '';
  /** Why the last try to connect failed. */
  readonly problem = new Observable<ProblemCode | null>(null);
  private connecting?: Promise<Connection>;

  constructor(
    private readonly ports: BluetoothPorts,
    public identified: IdentifiedConnection,
    private readonly terms: { ticket: Ticket; proofHash: string },
    private readonly signal: AbortSignal,
  ) {}

  /** Gives a connection on which the robot has proved itself, reconnecting if it must. */
  connect(): Promise<Connection> {
    if (!this.connecting) {
      this.connecting = this.claim();
      this.connecting
        .then(() => null, codeOf)
        .then(problem => {
          this.connecting = undefined;
          this.problem.set(problem);
        });
    }
    return this.connecting;
  }

  /** The same, but while Bluetooth is off it waits for `keepConnected` to see it come on. */
  readonly getConnection: GetConnection = signal =>
    this.connect().catch(async error => {
      if (codeOf(error) !== 'bluetooth_off') {
        throw error;
      }
      await wait(this.ports.clock, { signal, watching: [this.problem] });
      return this.getConnection(signal);
    });

  /** The phone is paired by now, so trying again raises no prompt. */
  async keepConnected(isWanted: () => boolean): Promise<void> {
    const { clock, bluetooth } = this.ports;
    const { signal } = this;
    while (isWanted()) {
      const result = await this.connect().catch(codeOf);
      if (typeof result !== 'string') {
        await wait(clock, { signal, watching: [result.closeReason], until: () => !result.isOpen });
      } else if (isLinkProblem(result)) {
        await wait(clock, { signal, watching: [bluetooth.state], ms: RECONNECT_PAUSE_MS });
      } else {
        return;
      }
    }
  }

  private async claim(): Promise<Connection> {
    const { ports, signal } = this;
    const { isOpen, peripheralId } = this.identified.connection;
    if (!isOpen) {
      this.identified = await connectAndIdentify(ports, peripheralId, signal);
    } else if (this.proof) {
      return this.identified.connection;
    }
    const { connection } = this.identified;
    try {
      const { proof } = await connection.request(
        { type: 'claim', id: requestId(), ticket: this.terms.ticket },
        ['claimed'],
      );
      if (!sameSecret(hashText(proof), this.terms.proofHash)) {
        throw new Problem('not_genuine');
      }
      this.proof = proof;
      return connection;
    } catch (error) {
      connection.close();
      throw error;
    }
  }
}
