/** Makes Jest's world a phone's: native modules are faked, and what Hermes lacks is taken away. */
import { randomBytes } from 'node:crypto';
import { NativeModules, Platform } from 'react-native';
import { WebSocket } from 'ws';
// The backend runs in this process, and takes what it needs of Node before that goes.
import '../../../server/backend';
import { appAuth, blePlx } from './nativeFakes';

jest.mock('@react-native-async-storage/async-storage', () => require('./nativeFakes').asyncStorage);
jest.mock('@react-native-community/netinfo', () => require('./nativeFakes').netInfo);
jest.mock('react-native-keychain', () => require('./nativeFakes').keychain);
jest.mock('react-native-permissions', () => require('./nativeFakes').permissions);
jest.mock('react-native-device-info', () => require('./nativeFakes').deviceInfo);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

NativeModules.BlePlx = blePlx;
NativeModules.RNAppAuth = appAuth;
NativeModules.RNGetRandomValues = {
  getRandomBase64: length => randomBytes(length).toString('base64'),
};

delete global.TextDecoder;
['PluralRules', 'DisplayNames', 'RelativeTimeFormat', 'Segmenter'].forEach(
  name => delete Intl[name],
);
Object.defineProperty(global, 'crypto', {
  value: { subtle: global.crypto.subtle },
  writable: true,
});
// Without this hook the library takes Jest for a remote debugger, and warns.
global.nativeCallSyncHook = () => {};
require('react-native-get-random-values');

global.WebSocket = class extends WebSocket {
  constructor(url) {
    super(url);
    // A phone's socket reports a failure by closing; Node's would also throw.
    this.on('error', () => {});
  }

  close() {
    // Android ignores this while the socket is still connecting.
    if (Platform.OS !== 'android' || this.readyState !== WebSocket.CONNECTING) {
      super.close();
    }
  }
};

// Sockets and timers update the screens at any moment, as they do on a phone.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
