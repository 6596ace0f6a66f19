import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { fakeComputer, type FakeComputer } from './fakeComputer';

const { readArguments } = require('../../scripts/native/command-line');
const { devPlan } = require('../../scripts/native/dev-plan');
const { androidDevices, missingTools } = require('../../scripts/native/toolchain');

let computer: FakeComputer;
beforeEach(() => {
  computer = fakeComputer();
});
afterEach(() => computer.remove());

const dev = (args: string[], env?: Record<string, string>) =>
  computer.run(process.execPath, ['scripts/dev.js', ...args], env);

describe('arguments', () => {
  test.each([
    [[], 'darwin', { platform: 'ios', options: [] }],
    [[], 'linux', { platform: 'android', options: [] }],
    [['android'], 'darwin', { platform: 'android', options: [] }],
    [
      ['--device', 'Work phone'],
      'darwin',
      { platform: 'ios', options: ['--device', 'Work phone'] },
    ],
  ])('%j on %s', (args, os, expected) => {
    expect(readArguments(args, os)).toEqual(expected);
  });

  test('an unknown platform prints the usage', () => {
    expect(dev(['windows'])).toMatchObject({
      status: 2,
      stderr: expect.stringContaining('Usage: npm run dev [ios|android]'),
    });
  });
});

describe('what is missing', () => {
  test('with no toolchain it names the JDK and the SDK together, and starts nothing', () => {
    const { status, stdout, stderr } = dev(['android']);
    expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
    expect(stderr).toMatch(/JDK 17.*\n.*Android SDK.*\nSee docs\/building.md/);
  });

  test.each([
    ['1.8.0_402', 1],
    ['17.0.15', 0],
    ['21.0.7', 0],
    ['25', 1],
  ])('JDK %s is %i problems', (version, count) => {
    const env = computer.addAndroidTools();
    computer.addTool('jdk/bin/javac', `echo javac ${version} >&2`);
    expect(missingTools('android', env, 'linux')).toEqual(
      Array(count).fill(expect.stringContaining('JDK 17 to 24')),
    );
  });

  test('a wrong ANDROID_HOME is named', () => {
    const env = { ...computer.addAndroidTools(), ANDROID_HOME: computer.at('elsewhere') };
    expect(dev(['android'], env).stderr).toContain('elsewhere holds no platform-tools');
  });

  test('a phone that has not allowed debugging is not ready', () => {
    const env = computer.addAndroidTools('R5CT\tunauthorized\n');
    expect(dev(['android'], env)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('No phone or emulator is ready'),
    });
  });

  test('a Metro that is already running, perhaps with the other radio, is not used', async () => {
    const metro = createServer().listen(0, '127.0.0.1');
    await once(metro, 'listening');
    const RCT_METRO_PORT = String((metro.address() as AddressInfo).port);
    const env = { ...computer.addAndroidTools('R5CT\tdevice\n'), RCT_METRO_PORT };
    const result = dev(['android'], env);
    metro.close();
    expect(result).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(`Port ${RCT_METRO_PORT} is in use`),
    });
  });

  test('iOS needs a Mac, then Xcode and Bundler', () => {
    const env = { PATH: computer.at('bin') };
    expect(missingTools('ios', env, 'linux')).toEqual(['iOS builds need a Mac with Xcode.']);

    computer.addTool('bin/xcodebuild', 'exit 1');
    expect(missingTools('ios', env, 'darwin')).toEqual([
      expect.stringContaining('Xcode is missing'),
      expect.stringContaining('Bundler is missing'),
    ]);

    computer.addTool('bin/xcodebuild', 'echo Xcode 26.0');
    computer.addTool('bin/bundle', 'echo 2.6.2');
    expect(missingTools('ios', env, 'darwin')).toEqual([]);
  });
});

describe('what it runs', () => {
  test("Android: the backend's port on each ready device, then backend, Metro and the .dev app", () => {
    const env = computer.addAndroidTools('R5CT\tdevice\nR6AB\toffline\nemulator-5554\tdevice\n');
    const command = computer.at('sdk/platform-tools/adb');
    expect(devPlan('android', androidDevices(env), env, [])).toMatchObject({
      steps: [
        { command, args: ['-s', 'R5CT', 'reverse', 'tcp:4780', 'tcp:4780'] },
        { command, args: ['-s', 'emulator-5554', 'reverse', 'tcp:4780', 'tcp:4780'] },
      ],
      commands: [
        { command: 'node bin/smart-companion.js demo --port 4780' },
        { command: expect.stringMatching(/ start --config preview\/debugBuild\//) },
        { command: expect.stringMatching(/run-android --appIdSuffix dev .*--no-packager/) },
      ],
    });
  });

  test("--real-bluetooth leaves Metro as it is, and is not passed on to React Native's command", () => {
    const { commands, runOptions } = devPlan('ios', [], {}, [
      '--real-bluetooth',
      '--device',
      'Work phone',
    ]);
    expect(commands[1].command).toMatch(/ start$/);
    expect(runOptions).toEqual(['--device', 'Work phone']);
  });

  test('iOS: the pods come first', () => {
    const { steps, commands } = devPlan('ios', [], {}, []);
    expect(steps.at(-1)).toEqual({
      folder: 'ios',
      command: 'bundle',
      args: ['exec', 'pod', 'install'],
    });
    expect(commands.at(-1).command).toContain('run-ios --no-packager');
  });
});
