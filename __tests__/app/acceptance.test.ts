/** The specification's acceptance checks. Those about pairing, 2 to 5, are in `pairing/`. */
import { publishRelease } from '../../server/firmware/releases';
import {
  addRobot,
  expectChecked,
  expectShown,
  expectSlider,
  launch,
  pressRow,
  relaunch,
  screen,
  shows,
  slide,
  startWithRobot,
  stateOf,
  tap,
  textIn,
} from './support/owner';
import { elapse, eventually } from './support/time';
import { world } from './support/world';

const publish = () => publishRelease(world.db, '1.1.0', 'Hears better.', Buffer.from('image'));

test('acceptance 1: browsing shows the faces, and Play asks to sign in', async () => {
  world.network.setUp(false);
  launch();
  await tap('welcome-browse', 'tile-faces');
  await expectShown('face-happy');
  expect(screen.getAllByTestId(/^face-/).length).toBeGreaterThanOrEqual(24);

  await tap('dance-play-sway');
  await expectShown('sign-in-prompt', 'Sign in and add your robot');
  await tap('prompt-go');
  await expectShown('sign-in-provider');
  expect(world.phone.radio.clientsCreated).toBe(0);
});

test('acceptance 6: talkativeness 4 reaches the robot and outlives an app restart', async () => {
  const robot = await startWithRobot('conversation');
  await expectSlider('talkativeness', 3);
  slide('talkativeness', 0.75);
  await expectShown('saved-talkativeness');
  expect(robot.memory.settings.talkativeness).toBe(4);

  await relaunch();
  await tap('tile-conversation');
  await expectSlider('talkativeness', 4);
});

test('acceptance 7: a voice that is never acknowledged rolls back at 5 s, with a toast', async () => {
  const robot = await startWithRobot('conversation');
  robot.adjust({ acks: 'drop-command' });
  await tap('voice-pip');
  expect(stateOf('voice-pip').checked).toBe(true);

  await elapse(4700);
  expect(stateOf('voice-pip').checked).toBe(true);
  expect(shows('toast')).toBe(false);
  await elapse(500);
  expect(stateOf('voice-nova').checked).toBe(true);
  expect(textIn('toast')).toMatch('Voice was not saved on Sunny');
  expect(shows('saved-voice')).toBe(false);
});

test('acceptance 8: at 20% battery, Update is disabled and says why', async () => {
  await publish();
  await startWithRobot('device', { batteryPct: 20 });
  await expectShown('firmware-blocked', 'Charge the robot to 30%');
  expect(stateOf('firmware-update').disabled).toBe(true);
});

test('acceptance 9: an update goes through downloading, installing and done', async () => {
  await publish();
  const robot = await startWithRobot('device');
  await expectShown('firmware-version', '1.0.0');
  await expectShown('firmware-notes', 'Hears better.');
  await tap('firmware-update');
  for (const state of ['Downloading', 'Installing', 'Done']) {
    await expectShown('firmware-progress', state);
  }
  await expectShown('firmware-version', '1.1.0');
  expect(robot.memory.firmwareVersion).toBe('1.1.0');
  expect(shows('firmware-update')).toBe(false);
});

test("acceptance 10: after switching, every screen shows the second robot's values", async () => {
  await startWithRobot();
  const second = await addRobot('Bolt', { batteryPct: 55 });
  await tap('tile-conversation', 'voice-atlas', 'back', 'tile-music', 'speaker-mode', 'back');
  await tap('tile-faces', 'face-kitty', 'back', 'tile-style', 'color-c2', 'back');
  await pressRow('robot-choice', 'Sunny');
  await expectShown('home-battery', '80%');
  await tap('tile-conversation');
  await expectChecked('voice-nova');
  await tap('back');

  await pressRow('robot-choice', 'Bolt');
  await expectShown('home-name', 'Bolt');
  await expectShown('home-battery', '55%');
  for (const [tile, chosen] of Object.entries({
    conversation: 'voice-atlas',
    music: 'speaker-mode',
    faces: 'face-kitty',
    style: 'color-c2',
  })) {
    await tap(`tile-${tile}`);
    await expectChecked(chosen);
    await tap('back');
  }
  await tap('tile-device');
  await expectShown('device-serial', second.memory.serial);
});

test('acceptance 11: Conversation shows the muted state and disables the wake-word test', async () => {
  await startWithRobot('conversation', { micMuted: true });
  await expectShown('mic-muted', 'Press its mute key');
  expect(stateOf('wake-test').disabled).toBe(true);
});

test('acceptance 12: colour c3 and a fitted hat show on Home', async () => {
  await startWithRobot('style');
  await tap('color-c3', 'accessory-add-top-hat', 'accessory-fitted-top-hat', 'back');
  await expectShown('home-fitted', 'Top hat');
  await eventually(() =>
    expect(
      screen.getByTestId('home-robot-c3').findAllByProps({ fill: '#6edcb5' }),
    ).not.toHaveLength(0),
  );
});
