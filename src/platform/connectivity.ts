import NetInfo, { type NetInfoStateType } from '@react-native-community/netinfo';
import type { Cancel } from '../../protocol/clock';

/** `none` only when the system says that the phone has no network at all. */
export type NetworkType = `${NetInfoStateType}` | 'unread';

export function watchNetwork(changed: (type: NetworkType) => void): Cancel {
  // By default the library polls a third party's server to see whether the internet works.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(state =>
    changed(state.isConnected === false ? 'none' : state.type),
  );
}

/** Tells the watchers afresh. iOS reports no change that happens while the app is suspended. */
export const rereadNetwork = (): Promise<unknown> => NetInfo.refresh();
