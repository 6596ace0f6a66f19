/** The system's Bluetooth pairing, and reconnecting, with each platform's habits. */
import { Linking, Platform } from 'react-native';
import { ConnectionPriority } from 'react-native-ble-plx';
import { expectAdvice } from '../support/advice';
import {
  chooseRobot,
  expectBluetooth,
  expectShown,
  finishSetup,
  joinWifi,
  launch,
  quit,
  relaunch,
  start,
  startWithRobot,
  tap,
} from '../support/owner';
import { elapse, eventually } from '../support/time';
import { world } from '../support/world';

async function secondPhoneNear(robot, prompt) {
  await quit();
  robot.adjust({ wifiUp: false });
  const phone = world.newPhone();
  phone.permission = 'granted';
  Object.assign(phone.radio.bonds, { promptMs: 8000, ...prompt });
  await start();
  await eventually(() => expect(phone.radio.bonds.prompts).toBe(1));
  return phone.radio.bonds;
}

test('a second phone prompts once, and then has Bluetooth', async () => {
  const bonds = await secondPhoneNear(await startWithRobot());
  await elapse(60_000);
  await expectShown('home-link', 'Bluetooth');
  expect(bonds.prompts).toBe(1);
});

const UNANSWERED = { promptMs: Infinity };
const FAILED_PROMPTS = [
  ['declined', {}],
  ['left unanswered', UNANSWERED],
  ...(Platform.OS === 'android'
    ? [
        ['declined, with the link dropped', { dropsOnRefusal: true }],
        ['left unanswered as a notification', { ...UNANSWERED, promptsByNotification: true }],
      ]
    : []),
];

test.each(FAILED_PROMPTS)(
  'a passkey that is %s is asked for again only on a tap',
  async (_, habits) => {
    const robot = await startWithRobot();
    robot.adjust({ refusePairing: true });
    const bonds = await secondPhoneNear(robot, habits);
    await elapse(40_000);
    await expectAdvice('pairing_refused');
    world.moveApp('background');
    world.moveApp('active');
    await relaunch();
    await elapse(10_000);
    await expectAdvice('pairing_refused');
    expect(bonds.prompts).toBe(1);

    robot.adjust({ refusePairing: false });
    bonds.promptMs = 0;
    await tap('retry');
    await eventually(() => expect(bonds.prompts).toBe(2));
    await expectShown('home-link', 'Bluetooth');
  },
);

test.each(FAILED_PROMPTS)(
  'on a phone whose pairing was forgotten, a passkey that is %s stops the prompts',
  async (_, habits) => {
    const robot = await startWithRobot();
    const { bonds } = world.phone.radio;
    Object.assign(bonds, { promptMs: 2000, prompts: 0, ...habits }).forgetAll();
    robot.adjust({ refusePairing: true, wifiUp: false });
    robot.dropBluetooth();
    await elapse(bonds.promptMs === Infinity ? 75_000 : 20_000);
    await expectAdvice('pairing_refused');
    // One Android dialog cannot be told from a drop while the owner switches apps.
    const isAndroidDialog = Platform.OS === 'android' && !bonds.promptsByNotification;
    expect(bonds.prompts).toBe(isAndroidDialog ? 2 : 1);
  },
);

test('after an unbind, the stale pairing is named, with a way to Bluetooth settings', async () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  const robot = await startWithRobot('device');
  await tap('unbind', 'unbind-confirm', 'add-device');
  await chooseRobot(robot);
  await expectShown('connect-error', /forget/i);
  await tap('open-settings');
  expect([sendIntent.mock.calls, world.phone.settingsOpened]).toEqual(
    Platform.OS === 'android' ? [[['android.settings.BLUETOOTH_SETTINGS']], 0] : [[], 1],
  );

  world.phone.radio.bonds.forgetAll();
  await tap('retry');
  await joinWifi();
  await finishSetup('Again');
  expect(robot.memory.ownership.binding).toBe(2);
});

test('a launch needs no scan while the last peripheral id works, and one when it does not', async () => {
  const robot = await startWithRobot();
  const { radio } = world.phone;
  const scans = radio.scanStarts.length;
  await relaunch();
  await expectBluetooth(robot);
  expect(radio.scanStarts).toHaveLength(scans);

  await quit();
  radio.changePeripheralIds();
  launch();
  await expectShown('home-name');
  await elapse(10_000);
  await expectBluetooth(robot);
  expect(radio.scanStarts).toHaveLength(scans + 1);
});

test('only Android asks for high priority, and only while commands flow', async () => {
  const { High, Balanced } = ConnectionPriority;
  await startWithRobot('conversation');
  await elapse(11_000);
  await tap('voice-atlas');
  await expectShown('saved-voice');
  expect(world.phone.radio.priorities.slice(-3)).toEqual(
    Platform.OS === 'android' ? [High, Balanced, High] : [],
  );
});

test('a live socket that was abandoned while connecting does not sign in or linger', async () => {
  await startWithRobot();
  await quit();
  const release = world.network.hold('SOCKET /live');
  const dialled = world.network.count('SOCKET /live');
  launch();
  await eventually(() => expect(world.network.count('SOCKET /live')).toBe(dialled + 1));
  await elapse(11_000);
  await eventually(() => expect(world.network.count('SOCKET /live')).toBe(dialled + 2));
  release();
  await expectShown('home-link', 'Wi-Fi');
  await elapse(200);
  expect(world.network.liveSockets.size).toBe(1);
});
