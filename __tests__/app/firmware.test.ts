import { withdrawRelease } from '../../server/firmware/releases';
import {
  addRobot,
  expectChecked,
  expectShown,
  launch,
  quit,
  relaunch,
  shows,
  startWithRobot,
  stateOf,
  tap,
  textIn,
  type,
  typedIn,
} from './support/owner';
import { elapse, eventually } from './support/time';
import { world } from './support/world';

/** Winds the clock through the robot's download and install. */
const expectLater = (testId, text) =>
  eventually(async () => {
    await elapse(300);
    expect(textIn(testId)).toMatch(text);
  });

beforeEach(() => world.publish('1.1.0'));

test.each([
  ['an install that fails', { failUpdate: true }],
  ['an install that ends with the old version', { keepOldVersion: true }],
])('%s is failed, and Retry works', async (_, fault) => {
  await startWithRobot('device', fault);
  await tap('firmware-update');
  await expectLater('firmware-progress', 'keeps its old version');
  expect(textIn('firmware-version')).toBe('1.0.0');
  expect(textIn('firmware-update')).toBe('Retry');
  expect(shows('toast')).toBe(false);
  await tap('firmware-update');
  await expectLater('firmware-version', '1.1.0');
  expect(world.phone.notifications.scheduled.value).toEqual([]);
});

test('on Bluetooth alone, Update is disabled and says why', async () => {
  const robot = await startWithRobot('device');
  robot.adjust({ wifiUp: false });
  await expectShown('firmware-blocked', 'on Wi-Fi');
  expect(stateOf('firmware-update').disabled).toBe(true);
});

test('progress is still there after an app restart, and a stall ends as failed', async () => {
  const robot = await startWithRobot('device');
  await tap('firmware-update');
  await expectShown('firmware-progress', 'Downloading');
  robot.adjust({ powered: false });
  await relaunch();
  await tap('tile-device');
  await expectShown('firmware-progress', /Downloading|Installing/);
  await elapse(135_000);
  await expectShown('firmware-progress', 'stopped reporting');
});

test('a result that came while the app was closed is announced at the next opening', async () => {
  const robot = await startWithRobot();
  await tap('tab-settings', 'notifications');
  await expectChecked('notifications');
  await tap('tab-home', 'tile-device', 'firmware-update');
  await expectShown('firmware-progress', 'Downloading');
  await quit();
  await eventually(async () => {
    await elapse(300);
    expect(robot.memory.firmwareVersion).toBe('1.1.0');
  });

  launch();
  await expectShown('toast', 'Sunny has its new firmware');
  await expectShown('home-firmware', '1.1.0');
  expect(world.phone.notifications.scheduled.value).toMatchObject([
    { body: 'Sunny has its new firmware.' },
  ]);
});

test("a tap on an update's notice opens that robot's Device page, and keeps a draft", async () => {
  await startWithRobot();
  await tap('tab-settings', 'notifications');
  await expectChecked('notifications');
  await tap('tab-home', 'tile-device', 'firmware-update');
  await expectLater('firmware-progress', 'Done');
  await tap('back');
  await addRobot('Bolt');
  await tap('tab-settings');
  await type('support-message', 'It hums.');
  const { notifications } = world.phone;
  notifications.tap(notifications.scheduled.value[0]);
  await expectLater('firmware-progress', 'Done');
  expect(textIn('page-subtitle')).toBe('Sunny');
  await tap('back', 'tab-settings');
  expect(typedIn('support-message')).toBe('It hums.');
});

test('an earlier version that replaces a withdrawn one is offered, and installs', async () => {
  await startWithRobot('device');
  await tap('firmware-update');
  await expectLater('firmware-version', '1.1.0');
  await withdrawRelease(world.db, '1.1.0');
  await world.publish('1.0.5');
  await relaunch();
  await tap('tile-device', 'firmware-update');
  await expectLater('firmware-version', '1.0.5');
});

test('a withdrawal is called a stop only once the robot has stopped', async () => {
  const robot = await startWithRobot('device', { downloadMs: 60_000 });
  await tap('firmware-update');
  await expectShown('firmware-progress', 'Downloading');
  robot.adjust({ wifiUp: false });
  await withdrawRelease(world.db, '1.1.0');
  await relaunch();
  await tap('tile-device');
  await expectShown('firmware-progress', 'is being asked to stop');
  robot.adjust({ wifiUp: true });
  await elapse(5000);
  await expectShown('firmware-progress', 'was withdrawn. Your robot keeps its old version');
  expect(shows('firmware-update')).toBe(false);
});
