import { existsSync } from 'node:fs';
import path from 'node:path';
import { REDIRECT_SCHEME, ROOT, readText, readXml, type XmlElement } from './projectFiles';

const { nativeLibraries } = require('../../scripts/native/autolinking');

const MAIN = 'android/app/src/main';

const ALLOWED = [
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'WAKE_LOCK',
];

// These arrive as binaries, so the lists are written out here. Revisit them with each upgrade.
const MAVEN_PERMISSIONS = {
  RxAndroidBle: [
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'sdk-23:ACCESS_COARSE_LOCATION',
    'sdk-23:ACCESS_FINE_LOCATION',
  ],
  'androidx.biometric': ['USE_BIOMETRIC', 'USE_FINGERPRINT'],
  AppAuth: ['INTERNET'],
  WorkManager: [
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'RECEIVE_BOOT_COMPLETED',
    'WAKE_LOCK',
  ],
  'notifee core': [
    'ACCESS_NETWORK_STATE',
    'ACCESS_NOTIFICATION_POLICY',
    'BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_DATA_SYNC',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_FULL_SCREEN_INTENT',
    'VIBRATE',
    'WAKE_LOCK',
  ],
};

const permissionsIn = (root: XmlElement) =>
  root.children.filter(({ tag }) => tag.startsWith('uses-permission'));

// The manifest merger matches on tag and name together.
const nameOf = ({ tag, attributes }: XmlElement) =>
  (tag.endsWith('sdk-23') ? 'sdk-23:' : '') +
  attributes['android:name']!.replace('android.permission.', '');

const isRemoval = ({ attributes }: XmlElement) => attributes['tools:node'] === 'remove';

const manifest = readXml(`${MAIN}/AndroidManifest.xml`);
const application = manifest.children.find(({ tag }) => tag === 'application')!;
const declared = permissionsIn(manifest).filter(permission => !isRemoval(permission));
const removed = permissionsIn(manifest).filter(isRemoval).map(nameOf);
const gradle = readText('android/app/build.gradle');

const mergedIn: Record<string, string[]> = { ...MAVEN_PERMISSIONS };
for (const library of nativeLibraries('android')) {
  const file = `node_modules/${library}/android/src/main/AndroidManifest.xml`;
  mergedIn[library] = permissionsIn(readXml(file)).map(nameOf);
}

describe('permissions', () => {
  test('the app declares exactly the allowed ones', () => {
    expect(declared.map(nameOf).sort()).toEqual(ALLOWED);
  });

  test.each(Object.entries(mergedIn))('%s adds no other', (_library, names) => {
    expect(names.filter(name => !ALLOWED.includes(name) && !removed.includes(name))).toEqual([]);
  });

  test('each removal undoes something that a library adds', () => {
    const added = Object.values(mergedIn).flat();
    expect(removed.filter(name => !added.includes(name) || ALLOWED.includes(name))).toEqual([]);
  });

  test("Google Play's install referrer, which brings its own, is left out", () => {
    expect(gradle).toContain('exclude group: "com.android.installreferrer"');
  });

  test('scanning needs no location, which takes Android 12', () => {
    const scan = declared.find(permission => nameOf(permission) === 'BLUETOOTH_SCAN');
    expect(scan?.attributes['android:usesPermissionFlags']).toBe('neverForLocation');
    const minSdk = readText('android/build.gradle').match(/minSdkVersion = (\d+)/)![1];
    expect(Number(minSdk)).toBeGreaterThanOrEqual(31);
  });
});

describe('a release', () => {
  test('allows no plain HTTP, and is not backed up', () => {
    expect(application.attributes).toMatchObject({
      'android:usesCleartextTraffic': '${usesCleartextTraffic}',
      'android:allowBackup': 'false',
    });
    expect(application.attributes).not.toHaveProperty(['android:networkSecurityConfig']);
  });
});

describe('the project agrees with the app', () => {
  test('on the component to start', () => {
    expect(readText(`${MAIN}/java/com/smartcompanion/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${JSON.parse(readText('app.json')).name}"`,
    );
  });

  // AppAuth's intent filter names the scheme alone, so any host and path reach it.
  test('on the scheme of the sign-in redirect', () => {
    expect(gradle).toContain(`appAuthRedirectScheme: "${REDIRECT_SCHEME}"`);
  });

  test('on the pictures that its resources and notifications name', () => {
    const sources = [
      'AndroidManifest.xml',
      'res/mipmap-anydpi/ic_launcher.xml',
      'res/values/styles.xml',
    ];
    const named = sources.flatMap(
      file => readText(`${MAIN}/${file}`).match(/(?<=@)(drawable|mipmap|xml)\/\w+/g) ?? [],
    );
    const absent = [...named, 'drawable/ic_notification']
      .map(name => name.replace('mipmap/', 'mipmap-anydpi/'))
      .filter(name => !existsSync(path.join(ROOT, MAIN, 'res', `${name}.xml`)));
    expect(named).toContain('drawable/ic_launcher_foreground');
    expect(absent).toEqual([]);
  });
});

// With 0.5.0, Gradle 9 crashes on a machine that has no JDK 17 of its own.
test("React Native's Gradle plugin is patched to fetch a JDK with foojay-resolver 1", () => {
  expect(readText('node_modules/@react-native/gradle-plugin/settings.gradle.kts')).toMatch(
    /foojay-resolver-convention"\)\.version\("1\./,
  );
});
