/** Setting a robot up again, after its reset button or from Device. */
import { Linking, Platform } from 'react-native';
import { en } from '../../../src/i18n/en';
import {
  chooseRobot,
  expectBluetooth,
  expectChecked,
  expectGone,
  expectShown,
  finishSetup,
  joinWifi,
  launch,
  otherPhone,
  quit,
  readToasts,
  shows,
  start,
  startWithRobot,
  switchToNewPhone,
  tap,
  textIn,
} from '../support/owner';
import { current } from '../support/handset';
import { elapse } from '../support/time';
import { world } from '../support/world';
import {
  deviceRecord,
  expectRestoreEnded,
  expectSettings,
  resetAndForget,
  setUpAgainFromHome,
  tune,
  TUNED,
} from './resetRobot';

const STALE = Platform.OS === 'ios' ? en.problem.stale_pairing : en.problem.keeps_dropping;

beforeEach(() => {
  jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
});

function forgetPairingInSettings() {
  world.moveApp('background');
  world.phone.radio.bonds.forgetAll();
  world.moveApp('active');
}

test('after the reset button, Home leads through the old pairing to Wi-Fi, and nothing is lost', async () => {
  const robot = await startWithRobot();
  await tune(robot);
  await tap('tile-style', 'color-c3', 'accessory-add-top-hat', 'accessory-fitted-top-hat', 'back');
  await expectShown('home-fitted', 'Top hat');
  const before = await deviceRecord();

  robot.factoryReset();
  await elapse(5000);
  await tap('open-settings');
  forgetPairingInSettings();
  await elapse(5000);
  await expectShown('home-problem', 'seems to have been reset');
  await tap('set-up-again');
  await expectShown('network-Garage');
  expect(textIn('page-subtitle')).toBe('Sunny');
  await joinWifi();

  await expectShown('toast', 'Sunny is set up again');
  await expectBluetooth(robot);
  await expectSettings(robot, TUNED);
  await expectRestoreEnded();
  await expectGone('home-problem');
  const { id, name, bodyColor, fittedAccessoryIds, binding } = before;
  const after = await deviceRecord();
  expect(after).toMatchObject({ id, name, bodyColor, fittedAccessoryIds });
  expect(after.binding).toBeGreaterThan(binding);
  expect(await readToasts()).toHaveLength(1);
});

test('choosing a reset robot in Add device does the same, and goes on after Bluetooth settings', async () => {
  const robot = await startWithRobot();
  await tune(robot);
  robot.factoryReset();
  await tap('add-device');
  await chooseRobot(robot);
  await expectShown('connect-error', STALE);
  await tap('open-settings');
  forgetPairingInSettings();
  await tap('wifi-skip');
  await expectShown('home-link', 'Bluetooth');
  await expectSettings(robot, TUNED);
  expect(await world.devices()).toHaveLength(1);
});

test('a robot that has a new peripheral id by then is found by its serial number', async () => {
  const robot = await startWithRobot();
  await world.newRobot({ rssi: -30 });
  resetAndForget(robot);
  await expectShown('set-up-again');
  world.phone.radio.changePeripheralIds();
  await tap('set-up-again');
  await elapse(9000);
  await tap('wifi-skip');
  await expectBluetooth(robot);
});

test("Device asks first, voids the old key, and the account's other phone follows", async () => {
  const robot = await startWithRobot();
  const firstPhone = world.phone;
  await tune(robot);
  await switchToNewPhone();
  await tap('tile-device', 'device-set-up-again', 'dialog-cancel');
  expect(robot.memory.ownership).toMatchObject({ binding: 1, phase: 'owned' });
  await tap('device-set-up-again', 'set-up-again-confirm', 'wifi-skip');
  await expectSettings(robot, TUNED);
  await expectRestoreEnded();
  await quit();

  current.handset = firstPhone;
  world.network.setUp(false);
  launch();
  await expectShown('set-up-again');
  expect(textIn('home-link')).toBe('Offline');
  world.network.setUp(true);
  await expectShown('home-link', 'Bluetooth');
  await expectGone('set-up-again');
  await tap('tile-conversation');
  await expectChecked('voice-atlas');
});

test('a phone whose key is only out of date does not reset a robot that works', async () => {
  const robot = await startWithRobot();
  const firstPhone = world.phone;
  await switchToNewPhone();
  await tap('tile-device', 'device-set-up-again', 'set-up-again-confirm');
  await joinWifi();
  await expectRestoreEnded();
  await expectShown('home-link', 'Wi-Fi');
  await quit();
  const { binding } = robot.memory.ownership;

  current.handset = firstPhone;
  world.network.setUp(false);
  launch();
  await tap('set-up-again');
  await expectShown('waiting-for-network');
  world.network.setUp(true);
  await expectShown('toast', 'already on your account');
  await expectBluetooth(robot);
  expect(robot.memory.ownership).toMatchObject({ binding, phase: 'owned' });
});

test('a reset robot still belongs to its account, and another is refused', async () => {
  const robot = await startWithRobot();
  await quit();
  robot.factoryReset();
  world.newPhone();
  await start('thief');
  await tap('add-device');
  await chooseRobot(robot);
  await expectShown('bind-error', en.problem.already_bound);
  expect(robot.memory.ownership.phase).toBe('free');
});

test('if another phone unbinds it meanwhile, it is added as a new robot', async () => {
  const robot = await startWithRobot();
  await tune(robot);
  resetAndForget(robot);
  await tap('set-up-again');
  await expectShown('wifi-ssid');
  await otherPhone()('DELETE', `/devices/${(await deviceRecord()).id}`);
  await tap('wifi-skip');
  await expectShown('bind-error');
  await tap('retry', 'wifi-skip');
  await finishSetup('Bolt');
  await expectBluetooth(robot);
  expect(robot.memory.settings.voiceId).toBe('nova');
});

test('adding a robot again after an unbind withdraws the word that it was unbound', async () => {
  const robot = await startWithRobot('device');
  await tap('unbind', 'unbind-confirm');
  await expectShown('toast', 'unbound');
  world.phone.radio.bonds.forgetAll();
  await tap('add-device');
  await chooseRobot(robot);
  await joinWifi();
  await finishSetup();
  expect(shows('toast')).toBe(false);
});

test('a second reset restores the settings of that time', async () => {
  const robot = await startWithRobot();
  await tune(robot);
  resetAndForget(robot);
  await setUpAgainFromHome();
  await expectRestoreEnded();
  await tap('tile-conversation', 'voice-pip', 'back');
  await expectSettings(robot, { voiceId: 'pip' });
  resetAndForget(robot);
  await setUpAgainFromHome();
  await expectSettings(robot, { ...TUNED, voiceId: 'pip' });
});
