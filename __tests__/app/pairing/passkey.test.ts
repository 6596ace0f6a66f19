/** The system's Bluetooth pairing, and reconnecting, with each platform's habits. */
import { Linking, Platform } from 'react-native';
import { ConnectionPriority } from 'react-native-ble-plx';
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

const REFUSALS = Platform.OS === 'android' ? [false, true] : [false];

test.each(REFUSALS)(
  'a declined passkey is asked for again only on a tap (link drops: %s)',
  async dropsOnRefusal => {
    const robot = await startWithRobot();
    robot.adjust({ refusePairing: true });
    const bonds = await secondPhoneNear(robot, { dropsOnRefusal });
    await elapse(60_000);
    await expectShown('bluetooth-problem', 'pairing did not finish');
    world.moveApp('background');
    world.moveApp('active');
    await relaunch();
    await elapse(10_000);
    await expectShown('bluetooth-problem', 'pairing did not finish');
    expect(bonds.prompts).toBe(1);

    robot.adjust({ refusePairing: false });
    await tap('retry');
    await eventually(() => expect(bonds.prompts).toBe(2));
    await elapse(8000);
    await expectShown('home-link', 'Bluetooth');
  },
);

test('after an unbind, the stale pairing is named, with a way to Bluetooth settings', async () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  const robot = await startWithRobot('device');
  await tap('unbind', 'unbind-confirm', 'add-device');
  await chooseRobot(robot);
  await expectShown('connect-error', 'Forget the robot');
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
  expect(world.phone.radio.priorities).toEqual(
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
