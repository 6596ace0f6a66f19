/** Support requests, and the errors that go with them. */
import { fireEvent } from '@testing-library/react-native/pure';
import { DeviceEventEmitter, ScrollView, View } from 'react-native';
import { listSupportRequests } from '../../server/accounts/support';
import { WriteQueue } from '../../src/account/tasks/WriteQueue';
import * as hooks from '../../src/state/tasks';
import { deviceInfo } from './support/nativeFakes';
import {
  expectShown,
  relaunch,
  screen,
  shows,
  start,
  startWithRobot,
  tap,
  type,
  typedIn,
} from './support/owner';
import { elapse, eventually } from './support/time';
import { world } from './support/world';

const requests = () => listSupportRequests(world.db);

afterEach(() => jest.restoreAllMocks());

test('a request carries version and model, and one that fails keeps its text', async () => {
  const message = "It's <b>stuck</b> 卡住了";
  await start();
  await tap('tab-settings');
  await type('support-message', 'x'.repeat(2001));
  await tap('support-send');
  await expectShown('support-error', '2,000');
  world.network.faults['POST /support'] = 500;
  await type('support-message', message);
  await tap('support-send');
  await expectShown('support-error', 'had a problem');
  expect(typedIn('support-message')).toBe(message);

  world.network.faults = {};
  await tap('support-send');
  await expectShown('support-sent');
  expect(await requests()).toMatchObject([
    {
      message,
      appVersion: deviceInfo.getVersion(),
      phoneModel: 'Test Phone',
      displayName: 'owner',
    },
  ]);

  await eventually(() => expect(typedIn('support-message')).toBe(''));
  await tap('support-send');
  await expectShown('support-error', 'Describe the problem');
  await eventually(() => expect(shows('support-sent')).toBe(false));
});

test('with its reply lost, it arrives once, and the form shows what was sent', async () => {
  await start();
  world.network.faults['POST /support'] = 'lose-reply';
  await tap('tab-settings');
  await type('support-message', 'It hums.');
  await type('support-contact', ' me@example.org ');
  await tap('support-send');
  await eventually(async () => expect(await requests()).toHaveLength(1));
  const release = world.network.hold('POST /support');
  await elapse(10_500);
  await expectShown('finding-out');
  expect(screen.getByTestId('support-contact').props.readOnly).toBe(true);
  release();
  await expectShown('support-sent');
  expect(await requests()).toMatchObject([{ message: 'It hums.', contact: 'me@example.org' }]);

  await type('support-contact', 'other@example.org');
  await eventually(() => expect(shows('support-sent')).toBe(false));
});

test('the message is scrolled clear of the keyboard', async () => {
  await start();
  await tap('tab-settings');
  await expectShown('support-message');
  View.prototype.measureInWindow.mockImplementation(done => done(0, 0, 360, 100));
  ScrollView.prototype.scrollTo.mockClear();
  fireEvent(screen.getByTestId('support-message'), 'focus');
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300, screenY: 340 } });
  await eventually(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalled());
});

test('errors cost one screen or one change, and reach support without their text', async () => {
  await startWithRobot();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(hooks, 'useSetColor').mockImplementation(() => {
    throw new TypeError('Sunny\n    at open-sesame (secret:1:1)');
  });
  await tap('tile-style');
  await expectShown('screen-error');
  await tap('back', 'tile-style');
  await expectShown('screen-error');
  broken.mockRestore();
  await tap('retry');

  jest.spyOn(WriteQueue.prototype, 'send').mockRejectedValueOnce(new RangeError('open-sesame'));
  await tap('color-c2');
  await expectShown('toast', 'Something went wrong');

  await relaunch();
  await tap('tab-settings');
  await type('support-message', 'It broke.');
  await tap('support-send');
  await expectShown('support-sent');
  const [{ errors }] = await requests();
  expect(errors).toEqual([
    expect.stringMatching(/ Style TypeError\nat /),
    expect.stringMatching(/ Style TypeError\nat /),
    expect.stringMatching(/ logic RangeError\nat /),
  ]);
  expect(errors.join()).not.toMatch(/Sunny|open-sesame/);
});
