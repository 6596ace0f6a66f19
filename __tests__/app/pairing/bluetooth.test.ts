/** Setup's Bluetooth steps: each failure says what happened, and none is a dead end. */
import { Platform } from 'react-native';
import { en } from '../../../src/i18n/en';
import {
  chooseRobot,
  expectGone,
  expectShown,
  finishSetup,
  joinWifi,
  reachWifiStep,
  screen,
  shows,
  start,
  tap,
} from '../support/owner';
import { elapse, eventually } from '../support/time';
import { world } from '../support/world';

test('nothing touches Bluetooth before Add device, and only Bluetooth is asked for', async () => {
  await start();
  expect(world.phone.radio.clientsCreated).toBe(0);
  expect(world.phone.permissionRequests).toEqual([]);
  await reachWifiStep();
  expect(world.phone.permissionRequests).toEqual(
    Platform.OS === 'ios' ? ['BLUETOOTH'] : ['SCAN', 'CONNECT'],
  );
  expect(world.phone.notifications.permissionRequests).toBe(0);
});

test('a blocked permission leads to the settings, and setup goes on after the return', async () => {
  world.phone.permission = 'blocked';
  await world.newRobot();
  await start();
  await tap('add-device');
  await expectShown('permission-error', en.problem.permission_blocked);
  const asked = world.phone.permissionRequests.length;

  world.moveApp('background');
  world.phone.permission = 'granted';
  world.moveApp('active');
  await expectShown('scan-result');
  expect(world.phone.permissionRequests).toHaveLength(asked);
});

test('Bluetooth that is off says so, and the scan begins when it is turned on', async () => {
  await world.newRobot();
  world.phone.radio.setPower(false);
  await start();
  await tap('add-device');
  await expectShown('permission-error', 'Bluetooth is off');
  world.phone.radio.setPower(true);
  await expectShown('scan-result');
});

test('Bluetooth that takes 800 ms to power on gives one full scan, then offers another', async () => {
  const { radio } = world.phone;
  radio.powerOnMs = 800;
  await start();
  await tap('add-device');
  await expectShown('scanning');
  await elapse(radio.scanStarts[0] + 19_500 - Date.now());
  expect(radio.scanning).toBe(true);
  expect(shows('scan-error')).toBe(false);

  await elapse(1000);
  await expectShown('scan-error', 'No robot was found');
  expect(radio.scanning).toBe(false);
  expect(radio.scanStarts).toHaveLength(1);
  await world.newRobot();
  await tap('retry');
  await expectShown('scan-result');
});

test('robots are listed once each, by signal strength', async () => {
  const robots = [];
  for (const rssi of [-85, -45, -70]) {
    robots.push(await world.newRobot({ rssi }));
  }
  await start();
  await tap('add-device');
  await elapse(1000);
  const names = screen.getAllByText(/^Companion /).map(node => node.props.children);
  expect(names).toEqual(
    [1, 2, 0].map(index => `Companion ${robots[index].memory.serial.slice(-4)}`),
  );
});

test('opening Add device again and again never fails a scan', async () => {
  await world.newRobot();
  await start();
  for (let visit = 0; visit < 5; visit += 1) {
    await tap('add-device');
    await expectShown('scan-result');
    await tap('back');
  }
  await tap('add-device');
  await expectShown('scanning');
  await elapse(Platform.OS === 'android' ? 31_000 : 500);
  await expectShown('scan-result');
  expect(shows('scan-error')).toBe(false);
});

test('passing connection failures, a slow pairing prompt and a late subscription go unseen', async () => {
  Object.assign(world.phone.radio, {
    transientFailures: 2,
    subscribeLagMs: 1500,
  });
  world.phone.radio.bonds.promptMs = 12_000;
  const robot = await world.newRobot();
  await start();
  await tap('add-device');
  await chooseRobot(robot);
  await elapse(16_000);
  await joinWifi();
  await finishSetup();
  expect(robot.bluetoothRequests.entries.filter(type => type === 'hello').length).toBeGreaterThan(
    1,
  );
});

test.each([
  ['declined pairing', { refusePairing: true }, en.problem.pairing_refused],
  ['a robot that has left', { bleInRange: false }, en.problem.out_of_reach],
])('%s has its own message, and Retry goes on', async (_, fault, message) => {
  const robot = await world.newRobot();
  await start();
  await tap('add-device');
  await expectShown('scan-result');
  robot.adjust(fault);
  await chooseRobot(robot);
  await elapse(9000);
  await expectShown('connect-error', message);

  robot.adjust({ refusePairing: false, bleInRange: true });
  await tap('retry');
  await expectShown('wifi-ssid');
});

test('Back stops the scan, and Cancel frees the connection', async () => {
  await start();
  await tap('add-device');
  await eventually(() => expect(world.phone.radio.scanning).toBe(true));
  await tap('back');
  await eventually(() => expect(world.phone.radio.scanning).toBe(false));

  const robot = await reachWifiStep();
  await tap('add-cancel');
  await expectGone('wifi-ssid');
  await eventually(() => expect(robot.sessions.size).toBe(0));
});

test('a device that cannot prove itself is never offered a password', async () => {
  const robot = await world.newRobot();
  jest.spyOn(robot.owner, 'proof').mockReturnValue('0'.repeat(64));
  await start();
  await tap('add-device');
  await chooseRobot(robot);
  await expectShown('connect-error', 'could not prove');
  expect(shows('wifi-password')).toBe(false);
  expect(robot.bluetoothRequests.entries).toEqual(['hello', 'claim']);
});
