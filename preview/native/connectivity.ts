/** The preview phone has a network while its switch is on and the browser is online. */
import { phoneSettings, watchPhoneSettings } from '../phoneSettings';

export const hasNetwork = (): boolean => navigator.onLine && phoneSettings().networkOn;

/** Returns how to stop. */
export function watchNetwork(changed: (connected: boolean) => void): () => void {
  let connected = hasNetwork();
  const check = (): void => {
    if (hasNetwork() !== connected) {
      connected = !connected;
      changed(connected);
    }
  };
  const stopWatchingSwitch = watchPhoneSettings(check);
  addEventListener('online', check);
  addEventListener('offline', check);
  return () => {
    stopWatchingSwitch();
    removeEventListener('online', check);
    removeEventListener('offline', check);
  };
}
