/** Taps, long lists and unusual values. What needs real layout is in e2e/touch.test.ts. */
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render } from '@testing-library/react-native/pure';
import { SaveBadge } from '../../src/components/SaveBadge';
import {
  expectChecked,
  expectGone,
  expectShown,
  expectSlider,
  screen,
  shows,
  slide,
  sliderValue,
  startWithRobot,
  stateOf,
  tap,
  textIn,
} from './support/owner';
import { elapse, eventually } from './support/time';

const show = element => render(element, { wrapper: NavigationContainer });
const idsLike = pattern => screen.queryAllByTestId(pattern).map(node => node.props.testID);
const pressAt = (testId, pageX, pageY) =>
  fireEvent.press(screen.getByTestId(testId), { nativeEvent: { pageX, pageY } });

function report(robot, settings) {
  robot.memory.settings = { ...robot.memory.settings, ...settings };
  robot.memory.revision += 1;
  robot.broadcast();
}

test('a second tap at one place is dropped even before the screen has redrawn', async () => {
  const robot = await startWithRobot('conversation');
  await expectShown('hear-pip');
  pressAt('hear-pip', 300, 400);
  pressAt('hear-pip', 305, 396);
  await elapse(1000);
  expect(robot.commands.entries).toHaveLength(1);

  pressAt('hear-pip', 300, 400);
  pressAt('hear-atlas', 300, 450);
  await eventually(() => expect(robot.commands.entries).toHaveLength(3));
});

test("a dance's tick shows only once the robot has started it, and then goes", async () => {
  const robot = await startWithRobot('faces');
  await tap('dance-play-sway');
  await expectShown('done-dance-play-sway');
  robot.adjust({ acks: 'drop-command' });
  await tap('dance-play-twirl');
  await elapse(6000);
  await expectShown('toast');
  expect(idsLike(/^done-/)).toEqual([]);
});

test('Retry is offered with "Not saved" alone', async () => {
  const onRetry = jest.fn();
  const badge = state => <SaveBadge id="voice" subject="Voice" state={state} onRetry={onRetry} />;
  show(badge('saving'));
  expect(shows('retry-voice')).toBe(false);
  screen.rerender(badge('failed'));
  await tap('retry-voice');
  expect(textIn('failed-voice')).toBe('Not saved');
  expect(onRetry).toHaveBeenCalledTimes(1);
});

test('values that are no longer offered show as chosen, and marked', async () => {
  const expectMarked = async id => {
    await expectChecked(id);
    expect(textIn(id)).toMatch('No longer offered');
  };
  const robot = await startWithRobot('conversation');
  report(robot, { voiceId: 'old', language: 'fr-FR' });
  await expectMarked('voice-old');
  await expectMarked('language-fr-FR');
  await tap('language-more', 'language-en-US');
  await expectShown('saved-language');
  await expectGone('voice-old');

  report(robot, { wakeWord: 'Oi' });
  await expectMarked('wake-word-Oi');
});

test('values that are not understood show as unknown, and can be set', async () => {
  const robot = await startWithRobot('conversation');
  report(robot, { voiceId: 7, language: 7, talkativeness: 'lots', speakerMode: 'auto' });
  await expectShown('unknown-voice', 'Unknown');
  await expectShown('unknown-language', 'Unknown');
  expect(idsLike(/^(voice|language)-/).filter(id => stateOf(id).checked)).toEqual([]);
  expect(sliderValue('talkativeness')).toBeUndefined();

  await tap('voice-more', 'voice-jade');
  await expectChecked('language-zh-CN');
  slide('talkativeness', 1);
  await expectSlider('talkativeness', 5);
  await tap('back', 'tile-music');
  await expectShown('speaker-mode', 'Unknown');
  await tap('speaker-mode');
  await eventually(() =>
    expect(robot.memory.settings).toMatchObject({
      voiceId: 'jade',
      talkativeness: 5,
      speakerMode: true,
    }),
  );
});
