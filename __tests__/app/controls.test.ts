/** The plain controls: wake word, music, faces, style and the name. */
import { act } from '@testing-library/react-native/pure';
import i18next from 'i18next';
import { AccessibilityInfo, FlatList } from 'react-native';
import { catalogName } from '../../src/i18n';
import { Shapes } from '../../src/components/robot/Shapes';
import {
  expectChecked,
  expectGone,
  expectShown,
  launch,
  relaunch,
  screen,
  shows,
  slide,
  startWithRobot,
  stateOf,
  tap,
  textIn,
  type,
  typedIn,
} from './support/owner';
import { elapse, eventually } from './support/time';
import { world } from './support/world';

afterEach(() => i18next.changeLanguage('en'));

test('the wake word and speaking volume are saved, and the test hears or does not', async () => {
  const robot = await startWithRobot('conversation');
  await tap('wake-word-OK Sunny');
  slide('speech-volume', 0.9);
  await expectShown('saved-speech-volume');
  expect(robot.memory.settings).toMatchObject({ wakeWord: 'OK Sunny', speechVolume: 90 });

  await tap('wake-test');
  await expectShown('wake-test-result', 'Say “OK Sunny”');
  robot.behaviour.hearWakeWord();
  await expectShown('wake-test-result', 'heard you');
  await tap('wake-test');
  await expectShown('wake-test-result', 'Listening');
  await elapse(10_000);
  await expectShown('wake-test-result', 'did not hear');
});

test('music plays, skips and pauses as the robot reports it', async () => {
  const robot = await startWithRobot('music');
  await tap('music-play');
  await expectShown('music-title', 'The Entertainer');
  await tap('music-next');
  await expectShown('music-artist', 'Claude Debussy');
  await tap('music-previous', 'music-pause');
  await expectShown('music-play');
  expect(robot.behaviour.playback).toMatchObject({ state: 'paused', title: 'The Entertainer' });

  slide('music-volume', 0.15);
  await tap('speaker-mode');
  await expectShown('saved-speaker-mode');
  expect(textIn('speaker-help')).toMatch(robot.memory.serial.slice(-4));
  await tap('speaker-settings');
  expect(world.phone.settingsOpened).toBe(1);
  expect(robot.memory.settings).toMatchObject({ volume: 15, speakerMode: true });
});

test('a skip with an unknown outcome says so, and is not sent again when a link returns', async () => {
  const robot = await startWithRobot('music');
  robot.adjust({ acks: 'drop-command' });
  await tap('music-next');
  await eventually(() => expect(robot.commands.entries).toHaveLength(1));
  robot.adjust({ bleInRange: false });
  await elapse(5200);
  expect(textIn('toast')).toMatch('Sunny may not have skipped');
  robot.adjust({ acks: 'normal', bleInRange: true });
  await elapse(10_000);
  // Only the copy that goes by Wi-Fi at once, under the same id.
  const [{ id }] = robot.commands.entries;
  expect(robot.commands.entries).toMatchObject([
    { id, via: 'ble', applied: false },
    { id, via: 'wifi', applied: false },
  ]);
});

test('a face, a dance and dancing to music reach the robot', async () => {
  const robot = await startWithRobot('faces');
  await tap('face-starry', 'dance-play-twirl', 'dance-to-music');
  await expectShown('saved-dance-to-music');
  expect(robot.memory.settings).toMatchObject({ idleFaceId: 'starry', danceToMusic: true });
  expect(robot.behaviour.danceId).toBe('twirl');
});

test.each([
  [false, 1],
  [true, 0],
])(
  'with reduced motion %s, %d of the rows in view moves, and none is mounted anew',
  async (reduced, moving) => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(reduced);
    launch();
    await tap('welcome-browse', 'tile-faces');
    await elapse(100);
    const drawings = screen.UNSAFE_getAllByType(Shapes);
    act(() =>
      screen
        .UNSAFE_getByType(FlatList)
        .props.onViewableItemsChanged({ viewableItems: [{ key: 'dance/bounce' }] }),
    );
    // That dance moves its head, and its face has one moving layer.
    expect(screen.queryAllByTestId('moving', { includeHiddenElements: true })).toHaveLength(
      2 * moving,
    );
    // A drawing that was mounted anew would be another instance.
    expect(screen.UNSAFE_getAllByType(Shapes).every((one, n) => one === drawings[n])).toBe(true);
  },
);

test('a removed accessory leaves Home, and a failed change says so and changes nothing', async () => {
  await startWithRobot('style');
  await tap('accessory-add-bow-tie', 'accessory-fitted-bow-tie', 'back');
  await expectShown('home-fitted', 'Bow tie');
  await tap('tile-style', 'accessory-remove-bow-tie');
  await expectShown('accessory-add-bow-tie');

  world.network.faults['PATCH /devices/:id'] = 500;
  await tap('color-c4');
  expect(stateOf('color-c4').checked).toBe(true);
  await expectShown('toast', 'had a problem');
  await expectChecked('color-c1');
  await tap('back');
  await expectGone('home-fitted');
});

test('a name is counted as a person counts it, and stays text', async () => {
  const robot = await startWithRobot('device');
  robot.adjust({ wifiUp: false, bleInRange: false });
  for (const [name, cause] of [
    ['  ', 'Type a name'],
    ['\u2800\u200d\ufe0f\u00ad', 'Type a name'],
    ['x'.repeat(25), '24 characters or fewer'],
  ]) {
    await type('device-name', name);
    await tap('device-name-save');
    expect(textIn('device-name-error')).toMatch(cause);
    expect(typedIn('device-name')).toBe(name);
  }
  for (const name of ['👨‍👩‍👧‍👦'.repeat(24), '<b>{{name}} $t(app.name)']) {
    await type('device-name', ` ${name} `);
    await tap('device-name-save');
    await expectShown('page-subtitle', name);
    expect(textIn('robot-offline')).toMatch(`${name} is offline`);
  }
  expect(shows('device-name-error')).toBe(false);
  await relaunch();
  await expectShown('home-name', '<b>{{name}} $t(app.name)');
});

test('an item shows in the interface language, or else with the name that it came with', async () => {
  await i18next.changeLanguage('zh');
  launch();
  await tap('welcome-browse', 'tile-faces');
  await expectShown('face-starry', '星星眼');
  expect(catalogName('face', 'new.face', 'Brand new')).toBe('Brand new');
});
