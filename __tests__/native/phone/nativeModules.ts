// The native modules that a bundle finds. Add a stub here when the app takes a native library.
import { randomBytes } from 'node:crypto';
import { devDependencies } from '../../../package.json';
import { providerLogin } from '../../app/support/providerLogin';
import { SCREEN } from './fabric';

export type Handset = {
  platform: 'android' | 'ios';
  /** A simulator or emulator has no Bluetooth. */
  simulator: boolean;
  online: boolean;
  storage: Record<string, string>;
  keychain: Record<string, string>;
};

const constants = (values: object) => ({ ...values, getConstants: () => values });
const answerLater = (callback, ...values) => setTimeout(callback, 0, ...values);
const measureAs =
  (...values: number[]) =>
  (_node, callback) =>
    callback(...values);

function reactNativeModules({ platform }: Handset) {
  const [major, minor, patch] = devDependencies['react-native'].split('.').map(Number);
  const screen = { ...SCREEN, scale: 3, fontScale: 1 };
  const { width, height } = SCREEN;
  const no = callback => answerLater(callback, false);
  const linking = { getInitialURL: async () => null };
  const onOnePlatform = {
    android: {
      AccessibilityInfo: { isReduceMotionEnabled: no, isTouchExplorationEnabled: no },
      DeviceEventManager: {},
      IntentAndroid: linking,
      SoundManager: {},
    },
    ios: {
      AccessibilityManager: { getCurrentReduceMotionState: no, getCurrentVoiceOverState: no },
      KeyboardObserver: {},
      LinkingManager: linking,
      SettingsManager: constants({ settings: {} }),
    },
  };
  return {
    ...onOnePlatform[platform],
    Appearance: { getColorScheme: () => 'light' },
    AppState: constants({ initialAppState: 'active' }),
    DeviceInfo: constants({ Dimensions: { window: screen, screen } }),
    DevSettings: {},
    ExceptionsManager: {},
    I18nManager: constants({ isRTL: false, localeIdentifier: 'en_US' }),
    ImageLoader: {},
    LogBox: {},
    ModalManager: {},
    NativeAnimatedModule: {},
    NativeAnimatedTurboModule: {},
    NativeDOMCxx: {
      measure: measureAs(0, 0, width, height, 0, 0),
      measureInWindow: measureAs(0, 0, width, height),
      getBoundingClientRect: () => [0, 0, width, height],
    },
    NativeIdleCallbacksCxx: {},
    NativeMicrotasksCxx: { queueMicrotask },
    NativeReactNativeFeatureFlagsCxx: {},
    PlatformConstants: constants({
      reactNativeVersion: { major, minor, patch },
      Version: 36,
      osVersion: '26.0',
      interfaceIdiom: 'phone',
    }),
    SourceCode: constants({ scriptURL: 'file:///app.bundle' }),
    StatusBarManager: constants({ HEIGHT: 47, DEFAULT_BACKGROUND_COLOR: 0 }),
  };
}

function libraryModules({ platform, simulator, online, storage, keychain }: Handset) {
  const permission = async () => (platform === 'ios' && simulator ? 'unavailable' : 'granted');
  const permissions = async (names: string[]) =>
    Object.fromEntries(names.map(name => [name, 'granted']));
  return {
    BlePlx: {
      ...Object.fromEntries(
        ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'].map(e => [e, e]),
      ),
      state: async () => (simulator ? 'Unsupported' : 'PoweredOn'),
      startDeviceScan: async () => {},
      stopDeviceScan: async () => {},
    },
    NotifeeApiModule: { getInitialNotification: async () => null },
    RNAppAuth: {
      authorize: (issuer, redirectUrl, clientId, _secret, scopes, parameters) =>
        providerLogin('developer', { issuer, redirectUrl, clientId, scopes, parameters }),
    },
    RNCAsyncStorage: {
      getAllKeys: done => answerLater(done, null, Object.keys(storage)),
      multiGet: (keys, done) =>
        answerLater(
          done,
          null,
          keys.map(key => [key, storage[key] ?? null]),
        ),
      multiSet: (pairs, done) => {
        Object.assign(storage, Object.fromEntries(pairs));
        answerLater(done);
      },
      multiRemove: (keys, done) => {
        keys.forEach(key => delete storage[key]);
        answerLater(done);
      },
    },
    RNCNetInfo: {
      getCurrentState: async () => ({ type: online ? 'wifi' : 'none', isConnected: online }),
    },
    RNCSafeAreaContext: constants({}),
    RNDeviceInfo: { appVersion: '0.1.0', model: 'Stub', isEmulatorSync: () => simulator },
    RNGestureHandlerModule: {},
    RNGetRandomValues: { getRandomBase64: length => randomBytes(length).toString('base64') },
    RNKeychainManager: {
      getGenericPasswordForOptions: async ({ service }) =>
        service in keychain && { service, password: keychain[service] },
      setGenericPasswordForOptions: async ({ service }, _name, password) => {
        keychain[service] = password;
        return { service };
      },
      resetGenericPasswordForOptions: async ({ service }) => delete keychain[service],
    },
    RNPermissions: {
      check: permission,
      request: permission,
      checkMultiple: permissions,
      requestMultiple: permissions,
    },
    RNSModule: {},
  };
}

/** A method that a stub does not define does nothing. A module that is not listed is absent. */
export function nativeModules(handset: Handset, others: object) {
  const stubs = { ...reactNativeModules(handset), ...libraryModules(handset), ...others };
  const doNothing = () => {};
  return Object.fromEntries(
    Object.entries(stubs).map(([name, stub]) => [
      name,
      new Proxy(stub, { get: (target, key) => (key in target ? target[key] : doNothing) }),
    ]),
  );
}
