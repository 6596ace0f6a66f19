/** The native modules, each reading and writing the current handset. */
import { Platform } from 'react-native';
import { current } from './handset';
import { providerLogin } from './providerLogin';

export const asyncStorage = {
  getItem: async key => current.handset.storage.get(key) ?? null,
  setItem: async (key, value) => {
    if (current.handset.storageFull) {
      throw new Error('database or disk is full');
    }
    current.handset.storage.set(key, value);
  },
  getAllKeys: async () => [...current.handset.storage.keys()],
  multiRemove: async keys => keys.forEach(key => current.handset.storage.delete(key)),
};

export const keychain = {
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  setGenericPassword: async (username, password, { service, accessible }) =>
    current.handset.keychain.set(service, { username, password, accessible }),
  getGenericPassword: async ({ service }) => current.handset.keychain.get(service) ?? false,
  resetGenericPassword: async ({ service }) => current.handset.keychain.delete(service),
};

const each = (names, status) => Object.fromEntries(names.map(name => [name, status]));

export const permissions = {
  PERMISSIONS: {
    IOS: { BLUETOOTH: 'BLUETOOTH' },
    ANDROID: { BLUETOOTH_SCAN: 'SCAN', BLUETOOTH_CONNECT: 'CONNECT' },
  },
  checkMultiple: async names => {
    const { permission } = current.handset;
    // On Android only a request can tell that the permission is blocked.
    const saysDenied =
      permission === 'unasked' || (permission === 'blocked' && Platform.OS === 'android');
    return each(names, saysDenied ? 'denied' : permission);
  },
  requestMultiple: async names => {
    const { handset } = current;
    handset.permissionRequests.push(...names);
    if (handset.permission === 'unasked' || handset.permission === 'denied') {
      handset.permission = handset.promptAnswer;
    }
    const offOnIos = Platform.OS === 'ios' && (await handset.radio.state()) === 'PoweredOff';
    return each(names, offOnIos ? 'unavailable' : handset.permission);
  },
  openSettings: async () => (current.handset.settingsOpened += 1),
};

function networkState() {
  const { hasNetwork, networkType } = current.handset;
  return { isConnected: hasNetwork, type: hasNetwork ? networkType : 'none' };
}

export const netInfo = {
  configure: () => {},
  refresh: async () => {
    const state = networkState();
    current.handset.networkListeners.forEach(listener => listener(state));
    return state;
  },
  addEventListener: listener => {
    const { networkListeners } = current.handset;
    networkListeners.add(listener);
    setImmediate(listener, networkState());
    return () => networkListeners.delete(listener);
  },
};

export const deviceInfo = { getVersion: () => '0.1.0', getModel: () => 'Test Phone' };

export const appAuth = {
  authorize: async (issuer, redirectUrl, clientId, _secret, scopes, parameters) => {
    if (!current.handset.account) {
      throw new Error('User cancelled flow');
    }
    return providerLogin(current.handset.account, {
      issuer,
      redirectUrl,
      clientId,
      scopes,
      parameters,
    });
  },
};

export const blePlx = new Proxy(
  {},
  {
    get: (_, name) => {
      const radio = current.handset?.radio;
      return typeof radio?.[name] === 'function' ? radio[name].bind(radio) : radio?.[name];
    },
  },
);
