import NetInfo from '@react-native-community/netinfo';
import type { Cancel } from '../../protocol/clock';

/** Reports false only when the system says that the phone has no network at all. */
export function watchConnectivity(changed: (hasNetwork: boolean) => void): Cancel {
  // By default the library polls a third party's server to see whether the internet works.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(state => changed(state.isConnected !== false));
}
