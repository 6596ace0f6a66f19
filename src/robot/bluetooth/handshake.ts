/** The exchanges that open every Bluetooth connection: who the robot is, and who the phone is. */
import type { RobotReply } from '../../../protocol/bluetooth';
import type { Clock } from '../../../protocol/clock';
import { phoneAnswer, randomHex, robotAnswer, sameSecret } from '../../../protocol/keys';
import { PROTOCOL_VERSION } from '../../../protocol/limits';
import type { BluetoothAdapter } from '../../platform/bluetooth/BluetoothAdapter';
import { cancelAll, type Observable } from '../../utils/Observable';
import { codeOf, Problem } from '../../utils/problem';
import { onAbort, throwIfAborted, wait } from '../../utils/waiting';
import { requestId } from '../requestId';
import { Connection } from './Connection';
import { mayHavePrompted, probablyPrompted, type FirstWriteDrop } from './passkeyPrompt';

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
const CONNECTION_TRIES = 3;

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

/** The system's pairing happens here. */
async function connectOnce(
  { bluetooth, clock, foreground }: BluetoothPorts,
  peripheralId: string,
  signal: AbortSignal,
): Promise<IdentifiedConnection | FirstWriteDrop> {
  const connection = new Connection(await bluetooth.connect(peripheralId, signal), clock);
  const connectedAt = clock.now();
  let leftApp = !foreground.value;
  const cleanUp = cancelAll([
    onAbort(signal, () => connection.close()),
    foreground.subscribe(() => (leftApp = true)),
    clock.after(HANDSHAKE_MS, () => connection.close()),
  ]);
  try {
    return { connection, identity: await readIdentity(connection) };
  } catch (error) {
    connection.close();
    throwIfAborted(signal);
    if (codeOf(error) !== 'disconnected' || connection.hasWritten) {
      throw error;
    }
    return { heldMs: clock.now() - connectedAt, leftApp };
  } finally {
    cleanUp();
  }
}

/**
 * Connects and reads the robot's identity. It tries again after a drop, unless that might raise
 * another passkey prompt. With `pairedBefore`, a prompt is a guess, and its problem is `uncertain`.
 */
export async function connectAndIdentify(
  ports: BluetoothPorts,
  peripheralId: string,
  signal: AbortSignal,
  pairedBefore: boolean = false,
): Promise<IdentifiedConnection> {
  const { bluetooth, clock, foreground } = ports;
  const drops: FirstWriteDrop[] = [];
  while (drops.length < CONNECTION_TRIES) {
    await wait(clock, { signal, watching: [foreground], until: () => foreground.value });
    const result = await connectOnce(ports, peripheralId, signal);
    if ('connection' in result) {
      return result;
    }
    // Switching Bluetooth off drops a connection too.
    await bluetooth.ensureReady('check', signal);
    drops.push(result);
    if (pairedBefore ? probablyPrompted(result, drops.at(-2)) : mayHavePrompted(result)) {
      throw new Problem('pairing_refused', pairedBefore);
    }
  }
  throw new Problem(bluetooth.dropsOnStalePairing ? 'keeps_dropping' : 'disconnected');
}

/** Each side proves that it has the owner's key, so an impostor is never sent a password. */
export async function unlock(
  { connection, identity }: IdentifiedConnection,
  key: string,
): Promise<RobotReply<'unlocked'>> {
  const challenge = randomHex(16);
  const answer = phoneAnswer(key, identity.challenge);
  const reply = await connection.request(
    // Some firmware greets with a cut-down list unless `paged` is set.
    { type: 'unlock', id: requestId(), answer, challenge, paged: true },
    ['unlocked'],
  );
  if (!sameSecret(reply.answer, robotAnswer(key, challenge))) {
    throw new Problem('not_genuine');
  }
  return reply;
}
