/** The specification's acceptance checks on pairing. This folder runs as iOS and as Android. */
import { en } from '../../../src/i18n/en';
import {
  addRobot,
  chooseRobot,
  expectShown,
  finishSetup,
  joinWifi,
  quit,
  reachWifiStep,
  start,
  startWithRobot,
  tap,
  textIn,
  typedIn,
} from '../support/owner';
import { eventually } from '../support/time';
import { world } from '../support/world';

test('acceptance 2: without Bluetooth permission, Add device explains and runs no scan', async () => {
  world.phone.promptAnswer = 'denied';
  await start();
  await tap('add-device');
  await expectShown('permission-error', 'needs Bluetooth permission');
  await tap('open-settings');
  expect(world.phone.settingsOpened).toBe(1);
  expect(world.phone.radio.scanStarts).toEqual([]);
});

test('acceptance 3: the add flow ends on Home, with the name and a Wi-Fi link', async () => {
  await start();
  const robot = await addRobot('Dash');
  expect(textIn('home-name')).toBe('Dash');
  expect(textIn('home-link')).toBe('Wi-Fi');
  expect(robot.wifi.joined).toEqual({ ssid: 'Garage', password: 'open-sesame' });
  expect(robot.bluetoothRequests.entries).toEqual([
    'hello',
    'claim',
    'wifi_scan',
    'wifi_join',
    'unlock',
  ]);
});

test('acceptance 4: a wrong password says so, and can be retried without a rescan', async () => {
  await start();
  await reachWifiStep();
  await joinWifi('not-the-one');
  await expectShown('wifi-error', 'Wrong password');
  await joinWifi();
  await finishSetup();
  expect(world.phone.radio.scanStarts).toHaveLength(1);
});

test('acceptance 5: a robot of account A is refused to account B, with a way to support, and nothing is added', async () => {
  const robot = await startWithRobot();
  await quit();
  world.newPhone();
  await start('account-b');
  await tap('add-device');
  await chooseRobot(robot);
  await expectShown('bind-error', en.problem.already_bound);
  await tap('contact-support');
  await eventually(() => expect(typedIn('support-message')).toMatch(robot.memory.serial));
  await tap('tab-home');
  await expectShown('home-empty');
  expect(await world.db.selectFrom('devices').select('name').execute()).toEqual([
    { name: 'Sunny' },
  ]);
  expect(robot.bluetoothRequests.entries.at(-1)).toBe('hello');
});
