/** The sign-in and the owner's keys, as one item in the Keychain or Keystore. */
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import * as v from 'valibot';
import { Digest, Id, parseJson } from '../../protocol/fields';
import { oneAtATime } from '../../protocol/oneAtATime';
import { User } from '../../protocol/records';
import { ignore } from '../utils/problem';

const Secrets = v.object({ token: v.string(), user: User, ownerKeys: v.record(Id, Digest) });
export type Secrets = v.InferOutput<typeof Secrets>;

const service = 'com.smartcompanion.secrets';
// A slow write must not land after the sign-out that follows it.
const inTurn = oneAtATime();

export async function readSecrets(): Promise<Secrets | null> {
  const item = await inTurn(() => getGenericPassword({ service })).catch(ignore);
  return item ? parseJson(Secrets, item.password) : null;
}

/** If this fails, the sign-in lasts until the app closes. */
export async function writeSecrets(secrets: Secrets): Promise<void> {
  const options = { service, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  await inTurn(() => setGenericPassword(secrets.user.id, JSON.stringify(secrets), options)).catch(
    ignore,
  );
}

export async function clearSecrets(): Promise<void> {
  await inTurn(() => resetGenericPassword({ service })).catch(ignore);
}
