/** The keyboard, screen readers and the back swipe, which differ between the platforms. */
import { fireEvent } from '@testing-library/react-native/pure';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
} from 'react-native';
import {
  expectShown,
  joinWifi,
  reachWifiStep,
  screen,
  start,
  startWithRobot,
  tap,
} from '../support/owner';
import { elapse, eventually } from '../support/time';

const announce = AccessibilityInfo.announceForAccessibility;
const timesSpoken = text => announce.mock.calls.filter(([said]) => said.includes(text)).length;

beforeEach(() => announce.mockClear());

test('a form makes room for the keyboard, takes it back, and speaks each error once', async () => {
  await start();
  await reachWifiStep();
  const page = () => screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).children[0];
  const expectPadding = points =>
    eventually(() => expect(StyleSheet.flatten(page().props.style).paddingBottom).toBe(points));
  const keyboard = (event, screenY, height) =>
    DeviceEventEmitter.emit(`keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${event}`, {
      endCoordinates: { screenY, height },
    });
  fireEvent(page(), 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: 800 } } });

  for (let round = 0; round < 2; round += 1) {
    keyboard('Show', 500, 300);
    await expectPadding(300);
    // Android gives the window's height less the system bars (ReactRootView.java).
    keyboard('Hide', 728, 0);
    await expectPadding(0);
  }

  await joinWifi('short');
  await expectShown('wifi-error', 'at least 8');
  await joinWifi('not-the-one');
  await expectShown('wifi-error', 'Wrong password');
  await elapse(200);
  expect([timesSpoken('at least 8'), timesSpoken('Wrong password')]).toEqual([1, 1]);
});

test('"Saved", a toast and a lost link are spoken once each', async () => {
  const robot = await startWithRobot('conversation');
  await tap('voice-pip');
  await expectShown('saved-voice');
  // TalkBack would read a live region as well as the announcement.
  expect(screen.getByTestId('saved-voice').parent.parent.props['aria-live']).toBeUndefined();

  robot.adjust({ acks: 'drop-command' });
  await tap('voice-atlas');
  await elapse(5200);
  await expectShown('toast');
  await tap('back', 'tile-music');
  await expectShown('toast');

  robot.adjust({ bleInRange: false, wifiUp: false });
  await expectShown('robot-offline');
  await elapse(80_000);
  expect(['Voice: Saved', 'was not saved', 'is offline'].map(timesSpoken)).toEqual([1, 1, 1]);
});

test('only a swipe from the edge goes back from a page with sliders', async () => {
  await startWithRobot('conversation');
  let view = screen.getByTestId('talkativeness');
  while (!('fullScreenSwipeEnabled' in view.props)) {
    view = view.parent;
  }
  expect(String(view.props.fullScreenSwipeEnabled)).toBe('false');
});
