import { AppState } from 'react-native';
import type { Cancel } from '../../protocol/clock';

/** iOS is `inactive` under a system prompt, such as Bluetooth pairing: that is still in front. */
export const isInForeground = (): boolean => AppState.currentState !== 'background';

export function watchForeground(changed: (inForeground: boolean) => void): Cancel {
  const subscription = AppState.addEventListener('change', state =>
    changed(state !== 'background'),
  );
  return () => subscription.remove();
}
