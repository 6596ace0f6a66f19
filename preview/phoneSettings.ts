/** The preview phone's system settings. The panel changes them, and the app's page reads them. */
import * as v from 'valibot';
import { parseJson } from '../protocol/fields';

const PhoneSettings = v.object({
  bluetoothAllowed: v.optional(v.boolean(), true),
  bluetoothOn: v.optional(v.boolean(), true),
  networkOn: v.optional(v.boolean(), true),
  largeText: v.optional(v.boolean(), false),
});
export type PhoneSettings = v.InferOutput<typeof PhoneSettings>;

const KEY = 'preview-phone';

export const phoneSettings = (): PhoneSettings =>
  parseJson(PhoneSettings, localStorage.getItem(KEY) ?? '') ?? v.getDefaults(PhoneSettings);

export function changePhoneSettings(change: Partial<PhoneSettings>): void {
  localStorage.setItem(KEY, JSON.stringify({ ...phoneSettings(), ...change }));
}

/** Hears of changes made in another page or frame. Returns how to stop. */
export function watchPhoneSettings(changed: () => void): () => void {
  const listener = (event: StorageEvent): void => {
    if (event.key === KEY) {
      changed();
    }
  };
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}
