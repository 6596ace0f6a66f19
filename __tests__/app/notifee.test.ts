/** The app's side of notifee, against the library's own published mock. */
import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import '../../src/i18n';
import { createNotifeePort } from '../../src/platform/notifications/notifeePort';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

test("a notice has a channel and a press action, and a robot's name is not read as HTML", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await createNotifeePort().schedule({ deviceId: 'one', title: 'Firmware', body: '<b>R&D</b>' });
  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({
      body: '&lt;b>R&amp;D&lt;/b>',
      android: expect.objectContaining({ channelId: 'firmware', pressAction: { id: 'default' } }),
    }),
  );
});

test('a tap from the background names its robot', async () => {
  const tapped = jest.fn();
  createNotifeePort().onReceive(tapped);
  const [handle] = notifee.onBackgroundEvent.mock.lastCall;
  const detail = { notification: { data: { deviceId: 'one' } } };
  await handle({ type: EventType.DISMISSED, detail });
  await handle({ type: EventType.PRESS, detail });
  expect(tapped.mock.calls).toEqual([['one']]);
});
