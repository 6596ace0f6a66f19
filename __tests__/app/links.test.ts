/** Living with a robot whose links come and go. */
import {
  addRobot,
  expectBluetooth,
  expectShown,
  gesture,
  launch,
  quit,
  relaunch,
  shows,
  startWithRobot,
  tap,
  textIn,
} from './support/owner';
import { elapse, eventually } from './support/time';
import { world } from './support/world';

test('commands fall back to Wi-Fi, and Bluetooth returns by itself from afar and from the background', async () => {
  const robot = await startWithRobot('conversation');
  const changeTo = async voice => {
    await tap(`voice-${voice}`);
    await expectShown('saved-voice');
    return robot.commands.entries.at(-1).via;
  };
  expect(await changeTo('pip')).toBe('ble');
  robot.adjust({ bleInRange: false });
  await elapse(70_000);
  expect(await changeTo('atlas')).toBe('wifi');
  robot.adjust({ bleInRange: true });
  await expectBluetooth(robot);
  expect(await changeTo('nova')).toBe('ble');

  world.moveApp('background');
  await eventually(() => expect(robot.sessions.size).toBe(0));
  world.moveApp('active');
  await expectBluetooth(robot);
});

test('a robot that dies without closing its socket is offline within 45 s, with its last status', async () => {
  const robot = await startWithRobot();
  robot.adjust({ batteryPct: 3, micMuted: true });
  await expectShown('home-mic', 'Muted');
  robot.adjust({ powered: false });
  await elapse(45_000);
  expect(textIn('home-link')).toBe('Offline');
  expect(textIn('home-battery')).toBe('3%');
  expect(shows('robot-offline')).toBe(true);
  await elapse(90_000);
  expect(textIn('home-last-seen')).toBe('Last seen 2 min ago');
});

test('with no network Home opens from the cache, and blames the phone, not the robot', async () => {
  const robot = await startWithRobot();
  await quit();
  world.network.setUp(false);
  robot.adjust({ bleInRange: false });
  launch();
  await expectShown('home-name', 'Sunny');
  await expectShown('phone-offline', 'This phone has no network');
  expect(textIn('home-battery')).toBe('80%');
  expect(shows('robot-offline')).toBe(false);

  robot.adjust({ bleInRange: true });
  await expectShown('home-link', 'Bluetooth');
  world.network.setUp(true);
  await expectShown('home-link', 'Wi-Fi');
});

test('a swipe on the card switches robots, Bluetooth follows, and the choice is remembered', async () => {
  const first = await startWithRobot();
  const second = await addRobot('Bolt');
  gesture('home-swipe', [{ translationX: 10 }, { translationX: 120 }]);
  await expectShown('home-name', 'Sunny');
  await expectBluetooth(first);
  expect(second.sessions.size).toBe(0);

  gesture('home-swipe', [{ translationX: -10 }, { translationX: -120 }]);
  await expectShown('home-name', 'Bolt');
  await relaunch();
  await expectShown('home-name', 'Bolt');
});

describe('when Bluetooth stays connected but does not answer', () => {
  const applied = robot =>
    robot.commands.entries.filter(command => command.applied).map(({ type, via }) => [type, via]);

  test('a setting and Hear it go by Wi-Fi too, and are done within 1.2 s', async () => {
    const robot = await startWithRobot('conversation');
    await tap('voice-pip');
    await elapse(1000);
    expect(world.network.count('POST /devices/:id/commands')).toBe(0);

    const [session] = robot.sessions;
    session.silent = true;
    await tap('voice-atlas', 'hear-talkativeness');
    await elapse(1200);
    expect(shows('saved-voice')).toBe(true);
    expect(applied(robot)).toEqual([
      ['set', 'ble'],
      ['set', 'wifi'],
      ['act', 'wifi'],
    ]);
    await elapse(6000);
    expect([shows('toast'), robot.sessions.has(session)]).toEqual([false, false]);
  });

  test('a copy that arrives after a restart does not make the robot act twice', async () => {
    const robot = await startWithRobot('music');
    robot.tamper = (message, via) =>
      via === 'ble' && message.type === 'ack' ? undefined : message;
    const release = world.network.hold('POST /devices/:id/commands');
    await tap('music-next');
    await eventually(() => expect(world.network.count('POST /devices/:id/commands')).toBe(1));
    robot.restart();
    await elapse(1000);
    release();
    await expectShown('toast');
    expect(robot.commands.entries.map(({ via }) => via)).toEqual(['ble', 'wifi']);
    expect(applied(robot)).toEqual([['act', 'ble']]);
  });
});

test("a robot with the same name is not sent the owner's key, and the right one is found", async () => {
  const robot = await startWithRobot();
  await quit();
  const serial = `SC-0000-0000-${robot.memory.serial.slice(-4)}`;
  const namesake = world.standIns.add({ serial, secret: '0'.repeat(64) });
  robot.adjust({ bleInRange: false });
  launch();
  await elapse(15_000);
  expect(namesake.bluetoothRequests.entries).toEqual(['hello']);
  robot.adjust({ bleInRange: true });
  await elapse(20_000);
  await expectBluetooth(robot);
});

test('a report or an acknowledgement from another binding changes nothing', async () => {
  const robot = await startWithRobot();
  robot.tamper = message =>
    message.snapshot ? { ...message, snapshot: { ...message.snapshot, binding: 2 } } : message;
  robot.adjust({ wifiUp: false, batteryPct: 9 });
  await expectShown('home-link', 'Bluetooth');
  expect(textIn('home-battery')).toBe('80%');
  await tap('tile-conversation', 'voice-atlas');
  await elapse(5200);
  expect([shows('saved-voice'), shows('toast')]).toEqual([false, true]);
});
