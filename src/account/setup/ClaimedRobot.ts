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
import { Problem } from '../../utils/problem';

export class ClaimedRobot {
  /** Empty until the robot has shown that it is genuine. */
  proof = '';
  private connecting?: Promise<Connection>;

  constructor(
    private readonly ports: BluetoothPorts,
    public identified: IdentifiedConnection,
    private readonly terms: { ticket: Ticket; proofHash: string },
    private readonly signal: AbortSignal,
  ) {}

  /** Gives a connection on which the robot has proved itself, reconnecting if it must. */
  readonly getConnection = (): Promise<Connection> => {
    this.connecting ??= this.claim().finally(() => {
      this.connecting = undefined;
    });
    return this.connecting;
  };

  private async claim(): Promise<Connection> {
    const { isOpen, peripheralId } = this.identified.connection;
    if (!isOpen) {
      this.identified = await connectAndIdentify(this.ports, peripheralId, this.signal);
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
