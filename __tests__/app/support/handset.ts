/** One phone's native side: what lies under the app, and outlives it. */
import { DeviceEventEmitter, Platform } from 'react-native';
import { MemoryNotifications } from '../../../preview/native/MemoryNotifications';
import { FakeBlePlx } from '../../../standin/radio/FakeBlePlx';

export const current = { handset: null };

export function newHandset(air) {
  current.handset = {
    radio: new FakeBlePlx({
      os: Platform.OS,
      air,
      emit: (event, payload) => DeviceEventEmitter.emit(event, payload),
    }),
    storage: new Map(),
    storageFull: false,
    keychain: new Map(),
    notifications: new MemoryNotifications(),
    /** `unasked` until the first prompt, which is answered with `promptAnswer`. */
    permission: 'unasked',
    promptAnswer: 'granted',
    permissionRequests: [],
    settingsOpened: 0,
    hasNetwork: true,
    networkType: 'wifi',
    networkListeners: new Set(),
    /** Whom the provider's page signs in; null cancels it. */
    account: null,
  };
  return current.handset;
}
