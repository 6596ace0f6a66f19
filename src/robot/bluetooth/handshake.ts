/** The exchanges that open every Bluetooth connection: who the robot is, and who the phone is. */
import type { RobotReply } from '../../../protocol/bluetooth';
import { phoneAnswer, randomHex, robotAnswer, sameSecret } from '../../../protocol/keys';
import { PROTOCOL_VERSION } from '../../../protocol/limits';
import { codeOf, Problem } from '../../utils/problem';
import { onAbort } from '../../utils/waiting';
import { requestId } from '../requestId';
import type { Connection } from './Connection';
import type { Radio } from './Radio';

export type Greeted = { connection: Connection; identity: RobotReply<'identity'> };

const HELLO_MS = 1000;
const HELLO_TRIES = 8;

/** Nothing tells the phone when its subscription is live, so the first request is repeated. */
async function identify(connection: Connection): Promise<RobotReply<'identity'>> {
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
export async function greet(
  radio: Radio,
  peripheralId: string,
  signal: AbortSignal,
): Promise<Greeted> {
  const connection = await radio.connect(peripheralId, signal);
  const forgetAbort = onAbort(signal, () => connection.close());
  try {
    const identity = await identify(connection);
    if (identity.protocol !== PROTOCOL_VERSION) {
      throw new Problem('incompatible');
    }
    return { connection, identity };
  } catch (error) {
    connection.close();
    throw error;
  } finally {
    forgetAbort();
  }
}

/** Each side proves that it has the owner's key, so an impostor is never sent a password. */
export async function unlock(
  { connection, identity }: Greeted,
  key: string,
): Promise<RobotReply<'unlocked'>> {
  const challenge = randomHex(16);
  const answer = phoneAnswer(key, identity.challenge);
  const reply = await connection.request({ type: 'unlock', id: requestId(), answer, challenge }, [
    'unlocked',
  ]);
  if (!sameSecret(reply.answer, robotAnswer(key, challenge))) {
    throw new Problem('not_genuine');
  }
  return reply;
}
