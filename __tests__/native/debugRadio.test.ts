// check:native proves the stand-in radio on a simulator and an emulator. This covers real phones.
const mockBlePlx = {};
const mockPermissions = { check: async () => 'denied' };

function debugBuildOn(OS: string, simulator: boolean) {
  jest.resetModules();
  jest.doMock('react-native-device-info', () => ({ isEmulatorSync: () => simulator }));
  jest.doMock('react-native', () => ({
    Platform: { OS },
    NativeModules: { BlePlx: mockBlePlx },
    TurboModuleRegistry: { getEnforcing: () => mockPermissions },
  }));
  return {
    radio: require('../../preview/debugBuild/bleModule').BleModule,
    permissions: require('../../preview/debugBuild/permissionsModule').default,
  };
}

test.each([
  ['an iPhone', 'ios', false, { realRadio: true, permission: 'denied' }],
  ['an Android phone', 'android', false, { realRadio: false, permission: 'denied' }],
  ['the iOS simulator', 'ios', true, { realRadio: false, permission: 'granted' }],
])('on %s whose system denies Bluetooth', async (_name, os, simulator, expected) => {
  const { radio, permissions } = debugBuildOn(os, simulator);
  expect({ realRadio: radio === mockBlePlx, permission: await permissions.check() }).toEqual(
    expected,
  );
});
