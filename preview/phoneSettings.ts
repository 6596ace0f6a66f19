/** The preview phone's system settings. The panel changes them, and the app's page reads them. */

export type PhoneSettings = { bluetoothAllowed: boolean; bluetoothOn: boolean; largeText: boolean };

const KEY = 'preview-phone';

export const phoneSettings = (): PhoneSettings => ({
  bluetoothAllowed: true,
  bluetoothOn: true,
  largeText: false,
  ...JSON.parse(localStorage.getItem(KEY) ?? '{}'),
});

export function changePhoneSettings(change: Partial<PhoneSettings>): void {
  localStorage.setItem(KEY, JSON.stringify({ ...phoneSettings(), ...change }));
}

/** Hears of changes made in another page or frame. Returns how to stop. */
export function watchPhoneSettings(changed: () => void): () => void {
  const listener = (event: StorageEvent): unknown => event.key === KEY && changed();
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}
