/** Voice, language and talkativeness through the screen, whatever the links do. */
import { fireEvent } from '@testing-library/react-native/pure';
import { AccessibilityInfo } from 'react-native';
import { en } from '../../src/i18n/en';
import {
  addRobot,
  expectBluetooth,
  expectChecked,
  expectGone,
  expectShown,
  expectSlider,
  launch,
  otherPhone,
  pressRow,
  quit,
  relaunch,
  screen,
  shows,
  signIn,
  slide,
  sliderValue,
  start,
  startWithRobot,
  stateOf,
  tap,
  textIn,
} from './support/owner';
import { elapse, eventually } from './support/time';
import { world } from './support/world';

// A slow answer over Bluetooth makes a copy go by Wi-Fi, which the robot does not run again.
const appliedBy = robot => robot.commands.entries.filter(command => command.applied);

async function storedInBackend() {
  const call = otherPhone();
  const [{ id }] = await call('GET', '/devices');
  return call('GET', `/devices/${id}/settings`);
}

describe.each([
  ['ble', {}],
  ['wifi', { bleInRange: false }],
])('over %s', (via, controls) => {
  let robot;
  beforeEach(async () => {
    robot = await startWithRobot('conversation');
    robot.adjust(controls);
    await elapse(200);
  });

  test('a change shows at once, and "Saved" only on the acknowledgement of the newest', async () => {
    robot.adjust({ ackDelayMs: 1000 });
    await tap('voice-pip');
    expect(stateOf('voice-pip').checked).toBe(true);
    await eventually(() => expect(robot.memory.settings.voiceId).toBe('pip'));
    robot.adjust({ ackDelayMs: 3000 });
    await tap('voice-atlas');
    await elapse(2000);
    expect(shows('saving-voice')).toBe(true);
    expect(stateOf('voice-atlas').checked).toBe(true);

    await elapse(1200);
    await expectShown('saved-voice');
    expect(appliedBy(robot).map(command => command.via)).toEqual([via, via]);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Voice: Saved');
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
      expect.stringMatching('The voice is now'),
    );
  });

  test('an unanswered change rolls back at 5 s and never lands, and Retry saves it', async () => {
    robot.adjust({ commandDelayMs: 6000 });
    slide('talkativeness', 1);
    await elapse(5200);
    expect(sliderValue('talkativeness')).toBe(3);
    expect(shows('failed-talkativeness')).toBe(true);
    expect(textIn('toast')).toMatch('Talkativeness was not saved on Sunny');
    await elapse(9000);
    expect(robot.commands.entries[0]).toMatchObject({ via, applied: false });
    expect([appliedBy(robot), sliderValue('talkativeness')]).toEqual([[], 3]);

    robot.adjust({ commandDelayMs: 0 });
    await tap('toast-retry');
    await expectShown('saved-talkativeness');
    expect(shows('toast')).toBe(false);
    expect(robot.memory.settings.talkativeness).toBe(5);
  });

  test('an overtaken change and a lost acknowledgement each end right, with no error', async () => {
    robot.adjust({ commandDelayMs: 2000 });
    await tap('voice-pip');
    await elapse(300);
    robot.adjust({ commandDelayMs: 0 });
    await tap('voice-atlas');
    await expectShown('saved-voice');
    expect(appliedBy(robot)).toHaveLength(1);
    await elapse(6000);
    expect(robot.memory.settings.voiceId).toBe('atlas');
    expect(stateOf('voice-atlas').checked).toBe(true);
    expect(shows('toast')).toBe(false);

    robot.adjust({ acks: 'drop-ack' });
    await tap('voice-pip');
    await elapse(5300);
    expect(stateOf('voice-pip').checked).toBe(true);
    expect(shows('toast')).toBe(false);
    expect(appliedBy(robot)).toHaveLength(2);
  });
});

test('a late acknowledgement restores the value and withdraws the error', async () => {
  const robot = await startWithRobot('conversation');
  robot.adjust({ wifiUp: false, ackDelayMs: 7000 });
  await tap('voice-pip');
  await elapse(5300);
  expect(stateOf('voice-nova').checked).toBe(true);
  expect(shows('toast')).toBe(true);
  await elapse(2000);
  expect(stateOf('voice-pip').checked).toBe(true);
  expect(shows('toast')).toBe(false);
});

test("the robot's refusal rolls back at once, with its reason", async () => {
  const robot = await startWithRobot('conversation');
  const call = otherPhone();
  const [{ id }] = await call('GET', '/devices');
  const { boot, uptime } = robot.stamp;
  await call('POST', `/devices/${id}/commands`, {
    type: 'set',
    id: 'other',
    boot,
    deadline: uptime + 60_000,
    patch: { talkativeness: 1 },
  });
  await expectSlider('talkativeness', 1);

  const tappedAt = Date.now();
  slide('talkativeness', 1);
  await expectShown('toast', 'Another phone changed it');
  await expectSlider('talkativeness', 1);
  expect(Date.now() - tappedAt).toBeLessThan(4500);
});

test('a language that forces another voice says so, and both roll back or save together', async () => {
  const robot = await startWithRobot('conversation');
  robot.adjust({ acks: 'drop-command' });
  await tap('language-more', 'language-zh-CN');
  await expectShown('forced-voice', 'The voice is now Pip. Nova does not speak');
  await elapse(5200);
  expect([stateOf('language-en-US').checked, stateOf('voice-nova').checked]).toEqual([true, true]);
  expect(shows('forced-voice')).toBe(false);

  robot.adjust({ acks: 'normal' });
  await tap('language-more', 'language-zh-CN');
  await expectShown('saved-language');
  expect(shows('saved-voice')).toBe(true);
  expect(robot.memory.settings).toMatchObject({ language: 'zh-CN', voiceId: 'pip' });
  await tap('hear-jade');
  await eventually(() =>
    expect(robot.behaviour.saying).toMatchObject({ voice: 'Jade', line: '你好！我们今天去哪儿？' }),
  );
});

test('a drag of 100 moves sends one command, and a screen reader can work the slider', async () => {
  const robot = await startWithRobot('conversation');
  robot.adjust({ ackDelayMs: 300 });
  slide('talkativeness', ...Array.from({ length: 100 }, (_, move) => (move % 10) / 10), 0.25);
  await expectShown('saved-talkativeness');
  expect(robot.commands.entries).toMatchObject([{ patch: { talkativeness: 2 }, applied: true }]);

  fireEvent(screen.getByTestId('talkativeness'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await eventually(() => expect(robot.memory.settings.talkativeness).toBe(3));
  await expectShown('saved-talkativeness');
  expect(screen.getByTestId('talkativeness').props['aria-valuetext']).toBe(en.talk.level3);
});

test('4 outlives a reconnect, restarts of app, robot and backend, and a reinstall', async () => {
  const robot = await startWithRobot('conversation');
  slide('talkativeness', 0.75);
  await expectShown('saved-talkativeness');
  robot.dropBluetooth();
  await expectBluetooth(robot);
  await relaunch();
  robot.restart();
  await expectBluetooth(robot);
  await quit();
  robot.adjust({ wifiUp: false, bleInRange: false });
  await world.restartBackend();

  world.phone.storage.clear();
  await start();
  await tap('tile-conversation');
  await expectSlider('talkativeness', 4);
  expect(await storedInBackend()).toMatchObject({ talkativeness: 4 });
  expect(robot.memory.settings.talkativeness).toBe(4);
  expect(robot.commands.entries).toHaveLength(1);
});

test('with no network a change works over Bluetooth, and reaches the backend later', async () => {
  const robot = await startWithRobot('conversation');
  robot.adjust({ wifiUp: false });
  world.network.setUp(false);
  await tap('voice-atlas');
  await expectShown('saved-voice');
  expect(await storedInBackend()).toMatchObject({ voiceId: 'nova' });
  world.network.setUp(true);
  await eventually(async () => expect(await storedInBackend()).toMatchObject({ voiceId: 'atlas' }));
});

test('with the robot offline the controls are disabled, with the last values and their age', async () => {
  const robot = await startWithRobot('conversation');
  robot.adjust({ wifiUp: false, bleInRange: false });
  await elapse(80_000);
  expect(textIn('page-subtitle')).toMatch('1 min ago');
  expect(stateOf('voice-nova')).toMatchObject({ checked: true, disabled: true });
  expect(screen.getByTestId('talkativeness').props['aria-disabled']).toBe(true);
});

test('a change in flight stays with its robot when the owner leaves and switches', async () => {
  const sunny = await startWithRobot();
  const bolt = await addRobot('Bolt');
  bolt.adjust({ acks: 'drop-command' });
  await tap('tile-conversation', 'voice-pip', 'back');
  await pressRow('robot-choice', 'Sunny');
  await tap('tile-conversation');
  await expectChecked('voice-nova');
  await elapse(5200);
  expect(textIn('toast')).toMatch('not saved on Bolt');
  expect(shows('failed-voice')).toBe(false);

  bolt.adjust({ acks: 'normal' });
  await tap('toast-retry');
  await eventually(() => expect(bolt.memory.settings.voiceId).toBe('pip'));
  expect(sunny.commands.entries).toEqual([]);
  expect(stateOf('voice-nova').checked).toBe(true);
});

test('switching away and straight back with a change in flight keeps Bluetooth', async () => {
  await startWithRobot();
  const bolt = await addRobot('Bolt');
  bolt.adjust({ wifiUp: false, ackDelayMs: 3000 });
  await tap('tile-conversation', 'voice-pip', 'back');
  await pressRow('robot-choice', 'Sunny');
  await pressRow('robot-choice', 'Bolt');
  await elapse(10_000);
  await expectShown('home-link', 'Bluetooth');
  expect([shows('toast'), bolt.memory.settings.voiceId]).toEqual([false, 'pip']);
});

test('a change in flight at sign-out shows nothing to the next account', async () => {
  const robot = await startWithRobot('conversation');
  robot.adjust({ acks: 'drop-command' });
  await tap('voice-pip', 'back', 'tab-settings', 'sign-out');
  await signIn('someone-else');
  await expectShown('home-empty');
  await elapse(6000);
  expect(shows('toast')).toBe(false);
  expect(JSON.stringify([...world.phone.storage])).not.toMatch(/Sunny|nova/);
});

test('backgrounding neither loses a change nor shows a false error', async () => {
  const robot = await startWithRobot('conversation');
  robot.adjust({ wifiUp: false, commandDelayMs: 500, ackDelayMs: 60_000 });
  await tap('voice-pip');
  world.moveApp('background');
  await elapse(20_000);
  robot.adjust({ commandDelayMs: 0, ackDelayMs: 0 });
  world.moveApp('active');
  for (let step = 0; step < 20; step += 1) {
    expect([shows('toast'), stateOf('voice-pip').checked]).toEqual([false, true]);
    await elapse(200);
  }
  await expectGone('saving-voice');
  expect(robot.memory.settings.voiceId).toBe('pip');
});

test.each([
  ['full', phone => (phone.storageFull = true)],
  ['corrupt', phone => phone.storage.forEach((_, key) => phone.storage.set(key, '{"devices":[7'))],
  [
    'of the wrong shape',
    phone => phone.storage.forEach((_, key) => phone.storage.set(key, '{"devices":7}')),
  ],
])('a cache that is %s costs only the cache', async (_, damage) => {
  await startWithRobot('conversation');
  await quit();
  damage(world.phone);
  launch();
  await tap('tile-conversation', 'voice-pip');
  await expectShown('saved-voice');
  await relaunch();
  await tap('tile-conversation');
  await expectChecked('voice-pip');
});
