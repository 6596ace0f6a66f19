/** The Wi-Fi step, in first setup and in a later change. */
import { en } from '../../../src/i18n/en';
import { traffic } from '../../../src/utils/traffic';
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
  startWithRobot,
  tap,
  textIn,
  type,
  typedIn,
} from '../support/owner';
import { elapse } from '../support/time';
import { world } from '../support/world';

const GARAGE = { ssid: 'Garage', password: 'open-sesame' };
const HOTSPOT = { ssid: 'Car’s Phone', password: 'on-the-road' };
const joins = robot =>
  robot.bluetoothRequests.entries.filter(request => request === 'wifi_join').length;

async function atWifiStep(controls) {
  await start();
  return reachWifiStep(controls);
}

test('wrong, wrong again, then right: one connection, with the SSID still filled in', async () => {
  const robot = await atWifiStep();
  await type('wifi-ssid', 'Garage');
  for (const password of ['wrong-once', 'wrong-twice']) {
    await type('wifi-password', password);
    await tap('wifi-join');
    await elapse(200);
    await expectShown('wifi-error', 'Wrong password');
    expect(typedIn('wifi-ssid')).toBe('Garage');
  }
  await type('wifi-password', 'open-sesame');
  await tap('wifi-join');
  await finishSetup();
  expect(joins(robot)).toBe(3);
  expect(robot.bluetoothRequests.entries.filter(request => request === 'hello')).toHaveLength(1);
});

test('input that cannot work is refused before sending, with the cause', async () => {
  const robot = await atWifiStep();
  await expectShown('network-Garage');
  for (const [ssid, password, cause] of [
    ['Garage', '', 'Type the password'],
    ['Garage', 'seven77', 'at least 8'],
    ['Garage', 'x'.repeat(64), 'at most 63'],
    ['', 'open-sesame', 'Choose a network'],
    ['车'.repeat(11), 'open-sesame', 'at most 32'],
  ]) {
    await joinWifi(password, ssid);
    expect(textIn('wifi-error')).toMatch(cause);
    expect(typedIn('wifi-password')).toBe(password);
  }
  await type('wifi-ssid', 'Garage');
  await tap('wifi-open', 'wifi-join');
  expect(textIn('wifi-error')).toMatch('needs a password');
  expect(joins(robot)).toBe(0);
});

test('picking an open network takes "Wrong password" away, and needs no password', async () => {
  const robot = await atWifiStep({ networks: [GARAGE, { ssid: 'Cafe', password: null }] });
  expect(shows('wifi-open')).toBe(false);
  await joinWifi('not-the-one');
  await expectShown('wifi-error', 'Wrong password');
  await tap('network-Cafe');
  await expectGone('wifi-error');
  expect(['wifi-password', 'wifi-open'].map(shows)).toEqual([false, false]);
  await tap('wifi-join');
  await finishSetup();
  expect(robot.wifi.joined).toEqual({ ssid: 'Cafe', password: null });
});

test('a long list of networks shows the strongest, and the rest on request', async () => {
  const neighbours = Array.from({ length: 20 }, (_, n) => ({
    ssid: `Flat ${n}`,
    password: 'not-ours',
  }));
  await atWifiStep({ networks: [...neighbours, GARAGE] });
  await expectShown('network-Flat 0');
  expect(shows('network-Garage')).toBe(false);
  await tap('wifi-show-all', 'network-Garage');
  expect(typedIn('wifi-ssid')).toBe('Garage');
});

test('a straight apostrophe is sent as typed, and the curly near match is offered', async () => {
  const robot = await atWifiStep({ networks: [HOTSPOT] });
  await joinWifi(HOTSPOT.password, "Car's Phone");
  await expectShown('wifi-error', 'Network not found');
  await expectShown('wifi-near-match', HOTSPOT.ssid);
  expect(typedIn('wifi-ssid')).toBe("Car's Phone");
  await tap('wifi-near-match', 'wifi-join');
  await finishSetup();
  expect(robot.wifi.joined).toEqual(HOTSPOT);
});

test('at MTU 23, long multi-byte text with edge spaces arrives intact, and is kept nowhere', async () => {
  const network = { ssid: ' 车库🚗ガレージ №1 ', password: ` ${'pä55-密码'.repeat(7)}"\\ ` };
  const robot = await atWifiStep({ mtu: 23, networks: [network, HOTSPOT, GARAGE] });
  await tap(`network-${network.ssid}`);
  await type('wifi-password', network.password);
  expect(screen.getAllByText(/begins or ends with a space/)).toHaveLength(2);
  expect(screen.getByTestId('wifi-password').props.secureTextEntry).toBe(true);
  await tap('wifi-reveal');
  expect(screen.getByTestId('wifi-password').props.secureTextEntry).toBe(false);
  await tap('wifi-join');
  await finishSetup();

  expect(robot.wifi.joined).toEqual(network);
  const { storage, keychain } = world.phone;
  expect(
    JSON.stringify([[...storage], [...keychain], traffic.value, world.network.log]),
  ).not.toMatch('pä55');
});

test('each failed join has its own advice and keeps the input, and a later one works', async () => {
  const robot = await atWifiStep();
  await joinWifi(HOTSPOT.password, HOTSPOT.ssid);
  await expectShown('wifi-error', /2\.4\sGHz.*hotspot/);

  robot.adjust({ networks: [HOTSPOT], joinFault: 'unknown-reason' });
  await tap('wifi-join');
  await expectShown('wifi-error', en.problem.join_failed);

  robot.adjust({ joinFault: 'silent' });
  await tap('wifi-join');
  await elapse(59_000);
  expect(shows('wifi-joining')).toBe(true);
  await elapse(1500);
  await expectShown('wifi-error', en.problem.join_timeout);

  robot.adjust({ joinFault: 'none' });
  await tap('wifi-join');
  await finishSetup();
  expect(robot.wifi.joined).toEqual(HOTSPOT);
});

test('a network without internet says so, and setup can finish on Bluetooth', async () => {
  await atWifiStep({ networks: [{ ...GARAGE, internet: false }] });
  await joinWifi();
  await expectShown('wifi-error', 'no internet');
  await tap('wifi-skip');
  await finishSetup();
  await expectShown('home-link', 'Bluetooth');
});

test('if Bluetooth drops before wifi_ok, the app reconnects, asks and goes on', async () => {
  const robot = await atWifiStep({ joinFault: 'drop-bluetooth' });
  await joinWifi();
  await finishSetup();
  expect(joins(robot)).toBe(1);
  expect(robot.bluetoothRequests.entries).toContain('wifi_result');
});

test('a robot that leaves before it lists its networks is not said to see none, and is asked again', async () => {
  await start();
  const robot = await world.newRobot();
  jest.spyOn(robot, 'encode').mockImplementation(message => {
    if (message.type === 'networks') {
      robot.adjust({ bleInRange: false });
      robot.encode.mockRestore();
      return undefined;
    }
    return JSON.stringify(message);
  });
  await tap('add-device');
  await chooseRobot(robot);
  await expectShown('wifi-ssid');
  await elapse(200);
  await joinWifi();
  await elapse(9000);
  await expectShown('wifi-error', en.problem.out_of_reach);
  expect(textIn('wifi-networks')).not.toMatch(en.wifi.noNetworks);

  robot.adjust({ bleInRange: true });
  await elapse(9000);
  await expectShown('network-Garage');
  await expectGone('wifi-error');
  await tap('wifi-join');
  await finishSetup();
});

test('a Wi-Fi change that fails leaves the robot on its old network; one that works moves it', async () => {
  const robot = await startWithRobot('device', { networks: [GARAGE, HOTSPOT] });
  await tap('wifi-change');
  await joinWifi('not-the-one', HOTSPOT.ssid);
  await expectShown('wifi-error', 'Wrong password');
  expect(robot.wifi.joined).toEqual(GARAGE);

  await joinWifi(HOTSPOT.password, HOTSPOT.ssid);
  await expectShown('toast', 'joined the new network');
  expect(robot.memory.knownNetworks).toEqual([HOTSPOT, GARAGE]);
  await expectShown('device-serial');
});
