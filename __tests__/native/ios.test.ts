import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { fakeComputer } from './fakeComputer';
import { REDIRECT_SCHEME, ROOT, parsePlist, readText } from './projectFiles';

const APP = 'ios/SmartCompanion';

const release = parsePlist(readText(`${APP}/Info.plist`));

const { objects, rootObject } = parseXcodeProject(readText(`${APP}.xcodeproj/project.pbxproj`));
const target = objects[objects[rootObject].targets[0]];

/** The app target's value for a build setting, by configuration. */
const setting = (name: string) =>
  Object.fromEntries(
    objects[target.buildConfigurationList].buildConfigurations.map(id => [
      objects[id].name,
      objects[id].buildSettings[name],
    ]),
  );

/** The paths that a build phase takes, from ios/. */
const filesIn = (phase: string): string[] =>
  target.buildPhases
    .map(id => objects[id])
    .find(({ isa }) => isa === phase)
    .files.map(id => objects[objects[id].fileRef].path);

describe('permissions', () => {
  test('a release asks for Bluetooth alone, and has no HTTP exception or background mode', () => {
    // Apple's privacy and transport keys all start with NS.
    const granting = Object.keys(release).filter(key => /^NS|^UIBackgroundModes$/.test(key));
    expect(granting).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSBluetoothPeripheralUsageDescription',
    ]);
    expect(readText('ios/Podfile')).toContain("setup_permissions(['Bluetooth'])");
  });

  test('every reason that react-native-permissions looks for is given', () => {
    const handler = readText(
      'node_modules/react-native-permissions/ios/Bluetooth/RNPermissionHandlerBluetooth.mm',
    );
    expect(Object.keys(release)).toEqual(
      expect.arrayContaining(handler.match(/NS\w+UsageDescription/g)!),
    );
  });

  test('a debug build differs only by reaching the local network', () => {
    const plists = setting('INFOPLIST_FILE');
    expect(parsePlist(readText(`ios/${plists.Release}`))).toEqual(release);
    expect(parsePlist(readText(`ios/${plists.Debug}`))).toEqual({
      ...release,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: expect.any(String),
    });
  });
});

describe('the Xcode project', () => {
  test('refers only to objects that it defines', () => {
    const ids = JSON.stringify(objects).match(/(?<=")[0-9A-F]{24}(?=")/g)!;
    expect(ids.filter(id => !(id in objects))).toEqual([]);
  });

  test("compiles or copies every file in the app's folder, and none that is missing", () => {
    const built = [...filesIn('PBXSourcesBuildPhase'), ...filesIn('PBXResourcesBuildPhase')];
    const present = readdirSync(path.join(ROOT, APP))
      .filter(file => /\.(swift|xc\w+)$/.test(file))
      .map(file => `SmartCompanion/${file}`);
    expect(built).toEqual(expect.arrayContaining(present));
    expect(built.filter(file => !existsSync(path.join(ROOT, 'ios', file)))).toEqual([]);
  });

  test('copies the fonts that Info.plist declares', () => {
    const fonts = filesIn('PBXResourcesBuildPhase').filter(file => file.endsWith('.ttf'));
    expect(fonts.map(file => path.basename(file))).toEqual(release.UIAppFonts);
  });

  test("has the package's version", () => {
    const { version } = JSON.parse(readText('package.json'));
    expect(setting('MARKETING_VERSION')).toEqual({ Debug: version, Release: version });
  });

  test('receives the sign-in redirect', () => {
    expect(release.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: [REDIRECT_SCHEME] }]);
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

describe('Xcode 27', () => {
  test("pods' resource bundles get React Native's deployment target, which it accepts", () => {
    const helpers = readText('node_modules/react-native/scripts/cocoapods/helpers.rb');
    const [, version] = helpers.match(/min_ios_version_supported\s+return '([\d.]+)'/)!;
    expect(Number(version)).toBeGreaterThanOrEqual(15);
    expect(readText('ios/Podfile')).toMatch(
      /resource_bundle_targets.*\n.*'IPHONEOS_DEPLOYMENT_TARGET'\] = min_ios_version_supported/,
    );
  });

  test('run-ios knows the app that took the place of its Simulator', () => {
    const tools = 'node_modules/@react-native-community/cli-platform-apple/build';
    expect(readText(`${tools}/commands/runCommand/runOnSimulator.js`)).toContain('DeviceHub');
  });
});
