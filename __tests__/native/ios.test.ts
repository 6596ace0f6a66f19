import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fakeComputer } from './fakeComputer';
import { REDIRECT_SCHEME, ROOT, parsePlist, readText } from './projectFiles';

const APP = 'ios/SmartCompanion';

const ALLOWED_KEYS = [
  'CADisableMinimumFrameDurationOnPhone',
  'CFBundleDevelopmentRegion',
  'CFBundleDisplayName',
  'CFBundleExecutable',
  'CFBundleIdentifier',
  'CFBundleInfoDictionaryVersion',
  'CFBundleLocalizations',
  'CFBundleName',
  'CFBundlePackageType',
  'CFBundleShortVersionString',
  'CFBundleURLTypes',
  'CFBundleVersion',
  'LSRequiresIPhoneOS',
  'NSBluetoothAlwaysUsageDescription',
  'RCTNewArchEnabled',
  'UIAppFonts',
  'UIApplicationSceneManifest',
  'UILaunchScreen',
  'UIRequiredDeviceCapabilities',
  'UISupportedInterfaceOrientations',
  'UIViewControllerBasedStatusBarAppearance',
];

const release = parsePlist(readText(`${APP}/Info.plist`));
const project = readText(`${APP}.xcodeproj/project.pbxproj`);

/** A build setting's values, Debug first. */
const setting = (name: string) => project.match(new RegExp(`(?<=\\t${name} = "?)[^";]+`, 'g'));

function localized(language: string) {
  const lines = readText(`${APP}/${language}.lproj/InfoPlist.strings`).matchAll(
    /^"(.+)" = "(.+)";$/gm,
  );
  return Object.fromEntries([...lines].map(([, key, value]) => [key, value]));
}

describe('Info.plist', () => {
  test('holds only the allowed keys: Bluetooth is its one permission, and HTTP has no exception', () => {
    expect(Object.keys(release).sort()).toEqual(ALLOWED_KEYS);
    expect(readText('ios/Podfile')).toContain("setup_permissions(['Bluetooth'])");
  });

  test('differs in debug builds only by reaching the local network', () => {
    expect(setting('INFOPLIST_FILE')).toEqual([
      'SmartCompanion/Info-Debug.plist',
      'SmartCompanion/Info.plist',
    ]);
    expect(parsePlist(readText(`${APP}/Info-Debug.plist`))).toEqual({
      ...release,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: expect.stringContaining('Metro'),
    });
  });

  test('declares the redirect, the icon font, both languages and portrait', () => {
    expect(release).toMatchObject({
      CFBundleURLTypes: [{ CFBundleURLSchemes: [REDIRECT_SCHEME] }],
      CFBundleLocalizations: ['en', 'zh-Hans'],
      UIAppFonts: ['Ionicons.ttf'],
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    });
  });

  test('gives the name and the reason for Bluetooth in both languages', () => {
    expect(localized('en')).toEqual({
      CFBundleDisplayName: release.CFBundleDisplayName,
      NSBluetoothAlwaysUsageDescription: release.NSBluetoothAlwaysUsageDescription,
    });
    expect(localized('zh-Hans')).toEqual({
      CFBundleDisplayName: '智能伙伴',
      NSBluetoothAlwaysUsageDescription: expect.stringContaining('蓝牙'),
    });
  });
});

describe('the Xcode project', () => {
  test("builds an iPhone app at the package's version", () => {
    const { version } = JSON.parse(readText('package.json'));
    expect(setting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([
      'com.smartcompanion',
      'com.smartcompanion',
    ]);
    expect(setting('TARGETED_DEVICE_FAMILY')).toEqual(['1', '1']);
    expect(setting('MARKETING_VERSION')).toEqual([version, version]);
  });

  test('names only files that exist', () => {
    const files = project.match(/(?<= = "?)(SmartCompanion|\.\.)\/[^";]+/g) ?? [];
    expect(files).toContain('SmartCompanion/zh-Hans.lproj/InfoPlist.strings');
    expect(files.filter(file => !existsSync(path.join(ROOT, 'ios', file)))).toEqual([]);
  });

  test.each([
    'AppDelegate.swift in Sources',
    'SceneDelegate.swift in Sources',
    'Images.xcassets in Resources',
    'InfoPlist.strings in Resources',
    'Ionicons.ttf in Resources',
    'PrivacyInfo.xcprivacy in Resources',
  ])('has %s', entry => {
    expect(project).toContain(`/* ${entry} */,`);
  });

  test('starts the registered component', () => {
    const { name } = JSON.parse(readText('app.json'));
    expect(readText(`${APP}/SceneDelegate.swift`)).toContain(`withModuleName: "${name}"`);
  });

  test('has the opaque 1024-pixel icon that the App Store asks for', () => {
    const png = readFileSync(path.join(ROOT, APP, 'Images.xcassets/AppIcon.appiconset/icon.png'));
    const header = {
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      rgb: png[25] === 2,
    };
    expect(header).toEqual({ width: 1024, height: 1024, rgb: true });
  });
});

describe("Xcode's bundling phase", () => {
  const computer = fakeComputer();
  computer.addTool('scripts/react-native-xcode.sh', 'echo bundled');
  afterAll(computer.remove);

  test.each([
    ['Debug', '', true],
    ['Release', 'https://robots.example.com/api', true],
    ['Release', 'http://robots.example.com/api', false],
    ['Release', 'https://', false],
    ['Release', '', false],
  ])('%s with the address "%s" bundles: %s', (CONFIGURATION, SMART_COMPANION_URL, bundles) => {
    const env = { CONFIGURATION, SMART_COMPANION_URL, REACT_NATIVE_PATH: computer.at('.') };
    expect(computer.run('ios/bundle-js.sh', [], env)).toMatchObject(
      bundles
        ? { status: 0, stdout: 'bundled\n' }
        : { status: 1, stdout: '', stderr: expect.stringContaining('Set SMART_COMPANION_URL') },
    );
  });
});
