/** Every task ends in a true outcome, told wherever the owner then is. */
import {
  addRobot,
  addRobotWithoutWifi,
  chooseRobot,
  expectGone,
  expectShown,
  finishSetup,
  joinWifi,
  otherPhone,
  reachWifiStep,
  readToasts,
  shows,
  start,
  startWithRobot,
  tap,
  textIn,
  type,
} from './support/owner';
import { elapse, eventually } from './support/time';
import { world } from './support/world';

const HOTSPOT = { ssid: 'Hotspot', password: 'on-the-road' };
const NETWORKS = [{ ssid: 'Garage', password: 'open-sesame' }, HOTSPOT];
const sent = line => eventually(() => expect(world.network.count(line)).toBeGreaterThan(0));

describe('Cancel is offered only while it cancels', () => {
  test('in Unbind', async () => {
    await startWithRobot('device');
    const release = world.network.hold('DELETE /devices/:id');
    await tap('unbind', 'unbind-confirm');
    await expectGone('dialog-cancel');
    await tap('dialog-close', 'back');
    release();
    await expectShown('toast', 'Sunny was unbound and reset');
  });

  test('at step 5 of Add device', async () => {
    await start();
    await reachWifiStep();
    const release = world.network.hold('POST /devices');
    await joinWifi();
    await sent('POST /devices');
    await expectGone('add-cancel');
    await tap('back');
    release();
    await expectShown('toast', /Companion \w+ was added/);
    await expectShown('home-link', 'Wi-Fi');
  });

  test('and at step 5 with the service down, it leaves nothing to land', async () => {
    await start();
    await reachWifiStep();
    world.network.setReachable(false);
    await elapse(200);
    await joinWifi();
    await expectShown('waiting-for-network', 'service cannot be reached');
    await tap('add-cancel');
    world.network.setReachable(true);
    await elapse(20_000);
    expect(await world.devices()).toEqual([]);
  });
});

describe('a lost reply', () => {
  test('to an unbind still resets a robot that is on Bluetooth only, and says so', async () => {
    await start();
    const robot = await addRobotWithoutWifi('Sunny');
    world.network.faults['DELETE /devices/:id'] = 'lose-reply';
    await tap('tile-device', 'unbind', 'unbind-confirm');
    await expectShown('toast', 'Sunny was unbound and reset');
    expect(robot.memory.ownership.phase).toBe('free');
    await elapse(11_000);
    expect(await readToasts()).toHaveLength(1);
  });

  test('to an unbind out of reach claims no reset', async () => {
    const robot = await startWithRobot('device');
    robot.adjust({ bleInRange: false, wifiUp: false });
    world.network.faults['DELETE /devices/:id'] = 'lose-reply';
    await tap('unbind', 'unbind-confirm');
    await expectShown('home-empty');
    await elapse(11_000);
    await expectShown('toast', 'If it has not reset yet');
  });

  test('to Update is no error', async () => {
    await world.publish('1.1.0');
    await startWithRobot('device');
    world.network.faults['POST /devices/:id/firmware'] = 'lose-reply';
    await tap('firmware-update');
    await expectShown('firmware-progress');
    await elapse(11_000);
    await expectShown('firmware-progress', 'Done');
    await expectGone('finding-out');
    expect([shows('firmware-error'), await readToasts()]).toEqual([false, []]);
  });
});

test('a rename that is answered only after Back is told twice: in doubt, and done', async () => {
  await startWithRobot('device');
  const release = world.network.hold('PATCH /devices/:id');
  await type('device-name', 'Bolt');
  await tap('device-name-save', 'back');
  await elapse(10_500);
  await expectShown('toast', 'Still trying to rename Sunny');
  release();
  await expectShown('toast', 'Sunny was renamed');
  expect(textIn('home-name')).toBe('Bolt');
});

test('a robot that leaves the account by no doing of this phone is not reset by it', async () => {
  await start();
  const robot = await addRobotWithoutWifi('Sunny');
  await otherPhone()('DELETE', `/devices/${(await world.devices())[0].id}`);
  await expectShown('toast', 'Sunny is no longer on this account');
  expect(robot.memory.ownership.phase).toBe('owned');
});

test('an unbind that another phone has made first is no failure', async () => {
  await startWithRobot('device');
  await world.network.loseLiveSocket();
  await otherPhone()('DELETE', `/devices/${(await world.devices())[0].id}`);
  await tap('unbind', 'unbind-confirm');
  await expectShown('toast', 'Sunny was unbound');
  expect(await readToasts()).toHaveLength(1);
});

test('what was said of an unbound robot goes when it is added again', async () => {
  const robot = await startWithRobot('device');
  await tap('unbind', 'unbind-confirm');
  await expectShown('toast', 'Sunny was unbound');
  world.phone.radio.bonds.forgetAll();
  await tap('add-device');
  await chooseRobot(robot);
  await joinWifi();
  await finishSetup('Sunny');
  expect(await readToasts()).toEqual([]);
});

test('a rename that fails after Back raises a toast', async () => {
  await startWithRobot('device');
  let fail;
  world.network.faults['PATCH /devices/:id'] = new Promise(resolve => (fail = resolve));
  await type('device-name', 'Bolt');
  await tap('device-name-save', 'back');
  fail(500);
  await expectShown('toast', 'Sunny was not renamed. The service had a problem');
});

describe('a Wi-Fi change', () => {
  test('that fails after Back raises a toast', async () => {
    const robot = await startWithRobot('device', { networks: NETWORKS });
    robot.adjust({ joinFault: 'silent' });
    await tap('wifi-change');
    await joinWifi(HOTSPOT.password, HOTSPOT.ssid);
    await expectShown('wifi-joining');
    await tap('back');
    await elapse(63_000);
    await expectShown('toast', 'Sunny did not join the network');
  });

  test("has its real result after 25 s in the phone's settings", async () => {
    const robot = await startWithRobot('device', { networks: NETWORKS });
    robot.adjust({ joinFault: 'drop-bluetooth' });
    await tap('wifi-change');
    await joinWifi(HOTSPOT.password, HOTSPOT.ssid);
    world.moveApp('background');
    await elapse(25_000);
    expect([robot.wifi.joined, robot.sessions.size]).toEqual([HOTSPOT, 0]);
    world.moveApp('active');
    await expectShown('toast', 'joined the new network');
  });

  test('is unknown while the robot is away, and found out when it is back', async () => {
    const robot = await startWithRobot('device', { networks: NETWORKS });
    robot.tamper = message => {
      if (message.type !== 'wifi_ok') {
        return message;
      }
      robot.tamper = undefined;
      setImmediate(() => robot.adjust({ bleInRange: false }));
    };
    await tap('wifi-change');
    await joinWifi(HOTSPOT.password, HOTSPOT.ssid);
    await eventually(() => expect(robot.sessions.size).toBe(0));
    await elapse(21_000);
    await expectShown('finding-out', 'may have joined');
    robot.adjust({ bleInRange: true });
    await expectShown('toast', 'joined the new network');
  });
});

test('of two updates that end together, both are told', async () => {
  await world.publish('1.1.0');
  await startWithRobot(null, { failUpdate: true });
  await addRobot('Bolt');
  const devices = await world.devices();
  await Promise.all(devices.map(({ id }) => otherPhone()('POST', `/devices/${id}/firmware`)));
  await expectShown('toast', /\+1\smore/);
  expect((await readToasts()).sort()).toEqual([
    expect.stringMatching('Bolt has its new firmware'),
    expect.stringMatching('The update of Sunny failed'),
  ]);
});

test('Retry stays with the control while it can work, and the mark clears', async () => {
  const robot = await startWithRobot('conversation');
  robot.adjust({ acks: 'drop-command' });
  await tap('voice-atlas');
  await elapse(5200);
  await expectShown('toast-retry');
  robot.adjust({ wifiUp: false, bleInRange: false });
  await expectGone('toast-retry');
  expect([shows('retry-voice'), shows('failed-voice')]).toEqual([false, true]);

  robot.adjust({ bleInRange: true });
  await elapse(13_000);
  await expectGone('toast');
  await tap('retry-voice');
  await expectShown('saving-voice');
  await elapse(5200);
  await expectShown('failed-voice');
  await elapse(60_000);
  await expectGone('failed-voice');
});
