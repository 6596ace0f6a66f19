/** The exchanges that open every Bluetooth connection: who the robot is, and who the phone is. */
import type { RobotReply } from '../../../protocol/bluetooth';
import type { Clock } from '../../../protocol/clock';
import { phoneAnswer, randomHex, robotAnswer, sameSecret } from '../../../protocol/keys';
import { PROTOCOL_VERSION } from '../../../protocol/limits';
import type { BluetoothAdapter } from '../../platform/bluetooth/BluetoothAdapter';
import { cancelAll, type Observable } from '../../utils/Observable';
import { codeOf, Problem } from '../../utils/problem';
import { onAbort, throwIfAborted } from '../../utils/waiting';
import { requestId } from '../requestId';
import { Connection } from './Connection';

export type BluetoothPorts = {
  bluetooth: BluetoothAdapter;
  clock: Clock;
  foreground: Observable<boolean>;
};

export type IdentifiedConnection = { connection: Connection; identity: RobotReply<'identity'> };

const HELLO_MS = 1000;
const HELLO_TRIES = 8;
// Both systems give up on a passkey after 30 s, so this only catches one that never says so.
const HANDSHAKE_MS = 60_000;
const DROPS_BEFORE_STALE = 3;

/** Nothing tells the phone when its subscription is live, so the first request is repeated. */
async function readIdentity(connection: Connection): Promise<RobotReply<'identity'>> {
  const hello = { type: 'hello', id: requestId(), protocol: PROTOCOL_VERSION } as const;
  for (let tries = 1; ; tries += 1) {
    try {
      return await connection.request(hello, ['identity'], HELLO_MS);
    } catch (error) {
      if (codeOf(error) !== 'robot_silent' || tries === HELLO_TRIES) {
        throw error;
      }
    }
  }
}

/** Connects and reads the robot's identity. The system's pairing happens here. */
export async function connectAndIdentify(
  { bluetooth, clock, foreground }: BluetoothPorts,
  peripheralId: string,
  signal: AbortSignal,
): Promise<IdentifiedConnection> {
  for (let drops = 1; ; drops += 1) {
    const connection = new Connection(await bluetooth.connect(peripheralId, signal), clock);
    // Android's passkey dialog shows only as the app leaving the foreground.
    let prompted = !foreground.value;
    const cleanUp = cancelAll([
      onAbort(signal, () => connection.close()),
      foreground.subscribe(() => (prompted = true)),
      clock.after(HANDSHAKE_MS, () => connection.close(new Problem('robot_silent'))),
    ]);
    try {
      return { connection, identity: await readIdentity(connection) };
    } catch (error) {
      connection.close();
      throwIfAborted(signal);
      if (codeOf(error) !== 'disconnected' || connection.hasWritten) {
        throw error;
      }
      if (prompted) {
        throw new Problem('pairing_refused');
      }
      // Android 16 keeps a bond that the robot has wiped, and then drops at every first write.
      if (drops === DROPS_BEFORE_STALE) {
        throw new Problem('stale_pairing');
      }
    } finally {
      cleanUp();
    }
  }
}

/** Each side proves that it has the owner's key, so an impostor is never sent a password. */
export async function unlock(
  { connection, identity }: IdentifiedConnection,
  key: string,
): Promise<RobotReply<'unlocked'>> {
  const challenge = randomHex(16);
  const answer = phoneAnswer(key, identity.challenge);
  const reply = await connection.request(
    { type: 'unlock', id: requestId(), answer, challenge, paged: true },
    ['unlocked'],
  );
  if (!sameSecret(reply.answer, robotAnswer(key, challenge))) {
    throw new Problem('not_genuine');
  }
  return reply;
}
