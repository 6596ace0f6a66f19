import { AppState } from 'react-native';
import type { Cancel } from '../../protocol/clock';

/**
 * Under a system prompt, such as Bluetooth pairing, iOS is `inactive`, which counts as the
 * foreground. Android reports `background` there, just as if the owner had left.
 */
export const isInForeground = (): boolean => AppState.currentState !== 'background';

export function watchForeground(changed: (inForeground: boolean) => void): Cancel {
  const subscription = AppState.addEventListener('change', state =>
    changed(state !== 'background'),
  );
  return () => subscription.remove();
}
