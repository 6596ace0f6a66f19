import { writeFileSync } from 'node:fs';
import { fakeComputer, type FakeComputer } from './fakeComputer';
import { parsePlist } from './projectFiles';

const { buildPlan } = require('../../scripts/native/build-plan');
const { releaseProblems } = require('../../scripts/native/release-settings');

const SMART_COMPANION_URL = 'https://robots.example.com/api';

let computer: FakeComputer;
beforeEach(() => {
  computer = fakeComputer();
});
afterEach(() => computer.remove());

const build = (args: string[], env?: Record<string, string>) =>
  computer.run(process.execPath, ['scripts/build.js', ...args], env);

/** Complete settings. The real Gradle wrapper runs, and starts a `java` that only echoes. */
function androidSettings() {
  computer.addTool('jdk/bin/java', 'echo "java $*"');
  writeFileSync(computer.at('upload.keystore'), '');
  return {
    ...computer.addAndroidTools(),
    PATH: '/usr/bin:/bin',
    SMART_COMPANION_URL,
    SMART_COMPANION_KEYSTORE: computer.at('upload.keystore'),
    SMART_COMPANION_KEYSTORE_PASSWORD: 'store-secret',
    SMART_COMPANION_KEY_ALIAS: 'upload',
    SMART_COMPANION_KEY_PASSWORD: 'key-secret',
  };
}

test.each([[['windows']], [['android', 'apk']]])('%j prints the usage', args => {
  expect(build(args)).toMatchObject({ status: 2, stderr: 'Usage: npm run build [ios|android]\n' });
});

describe('Android', () => {
  test('with nothing set up it lists the address, the key and the tools together', () => {
    const { status, stderr } = build(['android']);
    expect(status).toBe(1);
    expect(stderr).toMatch(/SMART_COMPANION_URL.*\n.*must be signed.*\n.*JDK.*\n.*Android SDK/);
  });

  test.each([
    [{ SMART_COMPANION_URL: 'http://robots.example.com/api' }, 'https:// address'],
    [{ SMART_COMPANION_URL: 'robots.example.com' }, 'https:// address'],
    [{ SMART_COMPANION_URL: 'https://' }, 'https:// address'],
    [{ SMART_COMPANION_URL: 'https://robots.example.com:port' }, 'https:// address'],
    [{ SMART_COMPANION_URL: `${SMART_COMPANION_URL} ` }, 'https:// address'],
    [{ SMART_COMPANION_BUILD_NUMBER: '1.2' }, 'must be a whole number'],
    [{ SMART_COMPANION_KEY_PASSWORD: '' }, 'Set SMART_COMPANION_KEY_PASSWORD.'],
    [{ SMART_COMPANION_KEYSTORE: 'lost.keystore' }, 'lost.keystore, which does not exist'],
    [
      {
        SMART_COMPANION_KEYSTORE: 'android/app/debug.keystore',
        SMART_COMPANION_KEY_ALIAS: 'androiddebugkey',
      },
      'must not be signed with a debug key',
    ],
  ])('refuses %j', (change, message) => {
    expect(build(['android'], { ...androidSettings(), ...change })).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(message),
    });
  });

  test('asks Gradle for both packages, says where they are, and shows no password', () => {
    const { status, stdout } = build(['android'], androidSettings());
    expect(status).toBe(0);
    expect(stdout).toMatch(/^java .* :app:bundleRelease :app:assembleRelease$/m);
    expect(stdout).toMatch(/app-release\.aab\n.*app-release\.apk/);
    expect(stdout).not.toContain('-secret');
  });

  test('fails when Gradle does, and claims no package', () => {
    const env = androidSettings();
    computer.addTool('jdk/bin/java', 'exit 7');
    const { status, stdout, stderr } = build(['android'], env);
    expect(status).toBe(7);
    expect(stderr).toContain('Failed: ./gradlew');
    expect(stdout).not.toContain('Built');
  });
});

describe('iOS', () => {
  const settings = { SMART_COMPANION_URL, SMART_COMPANION_IOS_TEAM: 'AB12CD34EF' };

  test('needs a team and a known export method', () => {
    expect(releaseProblems('ios', settings)).toEqual([]);
    expect(
      releaseProblems('ios', { SMART_COMPANION_URL, SMART_COMPANION_IOS_EXPORT: 'zip' }),
    ).toEqual([
      expect.stringContaining('Set SMART_COMPANION_IOS_TEAM'),
      expect.stringContaining('must be one of app-store-connect'),
    ]);
  });

  test('archives a release for the team, then exports it with the options that it wrote', () => {
    const env = { ...settings, SMART_COMPANION_BUILD_NUMBER: '42' };
    const { files, steps } = buildPlan('ios', env, 'darwin');
    const [archive, exported] = steps.slice(-2).map((step: { args: string[] }) => step.args);
    expect(archive).toEqual(
      expect.arrayContaining([
        'archive',
        'Release',
        'DEVELOPMENT_TEAM=AB12CD34EF',
        'CURRENT_PROJECT_VERSION=42',
      ]),
    );
    expect(parsePlist(files[exported[exported.indexOf('-exportOptionsPlist') + 1]])).toEqual({
      method: 'app-store-connect',
      signingStyle: 'automatic',
      teamID: 'AB12CD34EF',
    });
  });
});
