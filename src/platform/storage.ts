/** Plain storage on the phone. It holds no secret, and a failure of it costs only its contents. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as v from 'valibot';
import { parseJson } from '../../protocol/fields';
import { ignore } from '../utils/problem';

/** The layout of what is stored here and in the keychain. Only optional fields can be added freely. */
const STORAGE_FORMAT = 2;

export async function readStored<S extends v.GenericSchema>(
  key: string,
  schema: S,
): Promise<v.InferOutput<S> | null> {
  const json = await AsyncStorage.getItem(key).catch(ignore);
  return json ? parseJson(schema, json) : null;
}

export function writeStored(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value)).catch(ignore);
}

const removeStored = (isChosen: (key: string) => boolean): Promise<void> =>
  AsyncStorage.getAllKeys()
    .then(keys => AsyncStorage.multiRemove(keys.filter(isChosen)))
    .catch(ignore);

export const phoneStorage = { read: readStored, write: writeStored, remove: removeStored };
export type PhoneStorage = typeof phoneStorage;

/** Marks the storage with its format. True only for a new install, never for a broken store. */
export async function initStorage(): Promise<boolean> {
  try {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.setItem('format', JSON.stringify(STORAGE_FORMAT));
    return keys.length === 0;
  } catch {
    return false;
  }
}
