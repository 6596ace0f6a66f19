/** Setup's connection to one robot: it gets the backend's ticket, claims the robot, and reconnects. */
import type { Ticket } from '../../../protocol/bluetooth';
import { hashText, sameSecret } from '../../../protocol/keys';
import type { Device } from '../../../protocol/records';
import type { BackendConnection } from '../../api/BackendConnection';
import { getOwnerKey, postPairing } from '../../api/routes';
import type { Connection } from '../../robot/bluetooth/Connection';
import {
  connectAndIdentify,
  unlock,
  type BluetoothPorts,
  type IdentifiedConnection,
} from '../../robot/bluetooth/handshake';
import { requestId } from '../../robot/requestId';
import { Observable } from '../../utils/Observable';
import {
  codeOf,
  ignore,
  isConnectivityProblem,
  Problem,
  type ProblemCode,
} from '../../utils/problem';
import { throwIfAborted, wait } from '../../utils/waiting';
import { isLinkProblem, type GetConnection } from './wifi';

const RECONNECT_PAUSE_MS = 2000;

export class SetupLink {
  /** Empty until the robot has shown that it is genuine. */
  proof = '';
  /** Why the robot, or the backend before it, cannot be reached just now. */
  readonly problem = new Observable<ProblemCode | null>(null);
  private terms?: { ticket: Ticket; proofHash: string };
  private connecting?: Promise<Connection>;

  constructor(
    private readonly ports: BluetoothPorts & { backend: BackendConnection },
    public identified: IdentifiedConnection,
    private readonly signal: AbortSignal,
  ) {}

  /**
   * Taking the ticket resets the robot. So the owner's own robot gets one only if `again` is set or
   * it has lost their key; otherwise this resolves with its record.
   */
  async getTicket(again: boolean): Promise<Device | undefined> {
    const { call } = this.ports.backend;
    const { serial, nonce } = this.identified.identity;
    const reply = await this.askBackend(() => postPairing(call, { serial, nonce, again }));
    if (reply.status !== 'owned') {
      this.terms = reply;
      return undefined;
    }
    // The key on this phone is old if another phone has just set the robot up again.
    const current = await getOwnerKey(call, reply.device.id).catch(ignore);
    const problem =
      current && (await unlock(this.identified, current.key).then(() => null, codeOf));
    throwIfAborted(this.signal);
    if (problem === 'bad_key' && !again) {
      return this.getTicket(true);
    }
    if (problem) {
      throw new Problem(problem);
    }
    return reply.device;
  }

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

  /** Asking changes nothing, so it is simply repeated until the backend answers. */
  private async askBackend<Reply extends object>(send: () => Promise<Reply>): Promise<Reply> {
    for (;;) {
      const reply = await send().catch(codeOf);
      throwIfAborted(this.signal);
      if (typeof reply !== 'string') {
        this.problem.set(null);
        return reply;
      }
      if (!isConnectivityProblem(reply)) {
        throw new Problem(reply);
      }
      this.problem.set(reply);
      await this.ports.backend.waitToRetry(1, this.signal);
    }
  }

  private async claim(): Promise<Connection> {
    const { ports, signal, terms } = this;
    const { isOpen, peripheralId } = this.identified.connection;
    if (!terms) {
      throw new Problem('bad_ticket');
    } else if (!isOpen) {
      this.identified = await connectAndIdentify(ports, peripheralId, signal);
    } else if (this.proof) {
      return this.identified.connection;
    }
    const { connection } = this.identified;
    try {
      const { proof } = await connection.request(
        { type: 'claim', id: requestId(), ticket: terms.ticket },
        ['claimed'],
      );
      if (!sameSecret(hashText(proof), terms.proofHash)) {
        throw new Problem('not_genuine');
      }
      this.proof = proof;
      // The robot refuses this connection once another phone has finished setting it up.
      connection.listen(({ type }) => type === 'refused' && this.problem.set('bad_ticket'));
      return connection;
    } catch (error) {
      connection.close();
      throw error;
    }
  }
}
