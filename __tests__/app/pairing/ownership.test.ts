/** Binding, unbinding, and setup that is cut short. */
import { en } from '../../../src/i18n/en';
import {
  addRobot,
  chooseRobot,
  expectBluetooth,
  expectChecked,
  expectGone,
  expectShown,
  finishSetup,
  joinWifi,
  otherPhone,
  quit,
  reachWifiStep,
  relaunch,
  shows,
  start,
  startWithRobot,
  tap,
  textIn,
  typedIn,
} from '../support/owner';
import { elapse, eventually } from '../support/time';
import { world } from '../support/world';

test('B is refused until A unbinds out of reach, and then gets default settings', async () => {
  const robot = await startWithRobot('conversation');
  await tap('voice-atlas');
  await expectShown('saved-voice');
  const asA = otherPhone();
  await quit();
  robot.adjust({ wifiUp: false });

  world.newPhone();
  await start('buyer');
  await tap('add-device');
  await chooseRobot(robot);
  await expectShown('bind-error', en.problem.already_bound);
  const [{ id }] = await world.devices();
  expect(await asA('DELETE', `/devices/${id}`)).toEqual({ robotReset: false });

  await tap('retry');
  await expectShown('wifi-ssid');
  expect(robot.memory.knownNetworks).toEqual([]);
  robot.adjust({ wifiUp: true });
  await joinWifi();
  await finishSetup('Mine now');
  await tap('tile-conversation');
  await expectChecked('voice-nova');
});

test('a bind that times out although it worked is found out, and gives one device', async () => {
  await start();
  const robot = await reachWifiStep();
  world.network.faults['POST /devices'] = 'lose-reply';
  await joinWifi();
  await eventually(async () => expect(await world.devices()).toHaveLength(1));
  await elapse(13_000);
  await finishSetup();
  expect(robot.bluetoothRequests.entries.filter(request => request === 'wifi_join')).toHaveLength(
    1,
  );
  expect(await world.devices()).toHaveLength(1);
});

test('with no network, setup waits in sight and goes on by itself', async () => {
  await start();
  const robot = await world.newRobot();
  world.network.setUp(false);
  await tap('add-device');
  await chooseRobot(robot);
  await expectShown('waiting-for-network');
  world.network.setUp(true);
  await expectShown('wifi-ssid');

  world.network.setUp(false);
  await joinWifi();
  await expectShown('waiting-for-network');
  world.network.setUp(true);
  await finishSetup();
});

test('a ticket that lapses is renewed by Retry, with what was typed still there', async () => {
  await start();
  await reachWifiStep();
  await world.db
    .updateTable('pairings')
    .set({ expiresAt: new Date(0).toISOString() })
    .execute();
  await joinWifi();
  await expectShown('bind-error', en.problem.invalid_proof);
  await tap('retry');
  await expectShown('wifi-ssid');
  expect(typedIn('wifi-password')).toBe('open-sesame');
  await tap('wifi-join');
  await finishSetup();
});

test('an eleventh robot is refused before it is sent anything, with a way to Device', async () => {
  await start();
  await quit();
  const { id: ownerId } = await world.db.selectFrom('users').select('id').executeTakeFirst();
  for (let count = 0; count < 10; count += 1) {
    const { serial } = (await world.newRobot({ bleInRange: false })).memory;
    const device = {
      id: serial,
      serial,
      ownerId,
      binding: 1,
      name: serial,
      bodyColor: 'c1',
      boundAt: new Date().toISOString(),
    };
    await world.db.insertInto('devices').values(device).execute();
  }
  const robot = await world.newRobot();
  await world.restartBackend();
  await relaunch();
  await expectShown('home-name');
  await tap('add-device');
  await chooseRobot(robot);
  await expectShown('bind-error', en.problem.device_limit);
  expect(robot.bluetoothRequests.entries).toEqual(['hello']);
  await tap('open-device');
  await expectShown('unbind');
  await eventually(() => expect(robot.sessions.size).toBe(0));
});

test('choosing a robot that is already on the account leads Home without resetting it', async () => {
  const robot = await startWithRobot();
  await tap('add-device');
  await chooseRobot(robot);
  await expectShown('toast', 'already on your account');
  await expectShown('home-name', 'Sunny');
  expect(robot.memory.ownership.binding).toBe(1);
});

test('killed before the bind, the robot can be added again; killed after, it is on Home', async () => {
  await start();
  const robot = await reachWifiStep();
  await relaunch();

  world.network.faults['POST /devices'] = 'hang';
  await tap('add-device');
  await chooseRobot(robot);
  await joinWifi();
  await eventually(() => expect(world.network.count('POST /devices')).toBe(1));
  await relaunch();

  world.network.faults = {};
  await expectShown('home-empty');
  await tap('add-device');
  await chooseRobot(robot);
  await joinWifi();
  await expectShown('device-name');
  await relaunch();
  await expectShown('home-name', `Companion ${robot.memory.serial.slice(-4)}`);
  await expectBluetooth(robot);
});

test('a second phone finds the robot by serial, in two exchanges', async () => {
  const robot = await startWithRobot();
  await quit();
  robot.adjust({ wifiUp: false });
  robot.bluetoothRequests.entries.length = 0;
  await world.newRobot({ rssi: -30 });

  world.newPhone();
  await start();
  await expectShown('bluetooth-problem', 'Allow Bluetooth');
  await tap('retry');
  await expectShown('home-link', 'Bluetooth');
  expect(robot.bluetoothRequests.entries).toEqual(['hello', 'unlock']);
});

test.each([
  ['Wi-Fi', { bleInRange: false }, 'unbound and reset', 'free'],
  ['Bluetooth', { wifiUp: false }, 'unbound and reset', 'free'],
  ['no link', { bleInRange: false, wifiUp: false }, 'If it has not reset yet', 'owned'],
])('unbinding over %s says what became of the robot', async (_, controls, message, phase) => {
  const robot = await startWithRobot('device');
  robot.adjust(controls);
  await elapse(300);
  await tap('unbind', 'unbind-confirm');
  await expectShown('home-empty');
  await expectShown('toast', message);
  expect(robot.memory.ownership.phase).toBe(phase);

  robot.adjust({ wifiUp: true });
  await eventually(() => expect(robot.memory.knownNetworks).toEqual([]));
  expect([...world.phone.storage.keys()].filter(key => key.includes('/robot/'))).toEqual([]);
});

test('an unbind waits for the network, and Cancel leaves nothing queued', async () => {
  await startWithRobot('device');
  world.network.setUp(false);
  await tap('unbind', 'unbind-confirm');
  await expectShown('waiting-for-network');
  await tap('dialog-cancel');
  world.network.setUp(true);
  await elapse(6000);
  expect(await world.devices()).toHaveLength(1);

  world.network.setUp(false);
  await tap('unbind', 'unbind-confirm');
  await expectShown('waiting-for-network');
  world.network.setUp(true);
  await expectShown('home-empty');
  expect(await world.devices()).toEqual([]);
});

test('a robot unbound on another phone closes its page, and the next tap cannot hit another', async () => {
  await startWithRobot();
  await addRobot('Bolt');
  await tap('tile-device', 'unbind');
  const bolt = (await world.devices()).find(({ name }) => name === 'Bolt');
  await otherPhone()('DELETE', `/devices/${bolt.id}`);
  await expectGone('unbind-confirm');
  await expectShown('home-name', 'Sunny');
  expect(textIn('toast')).toMatch('Bolt is no longer');
  expect(shows('robot-choice')).toBe(false);
});
