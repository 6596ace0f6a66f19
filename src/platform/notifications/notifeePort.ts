/** Notices through the phone's own notification centre. */
import notifee, { AuthorizationStatus, EventType, type Event } from '@notifee/react-native';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { NotificationPort } from './NotificationPort';

// Android reads a notice as HTML, and a robot's name is the owner's own text.
const asPlainText = (text: string): string =>
  Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;

/** Create it once, outside React: Android delivers a tap from the background with no screen. */
export function createNotifeePort(): NotificationPort {
  const listeners = new Set<(deviceId: string) => void>();
  const handle = async ({ type, detail }: Event): Promise<void> => {
    const deviceId = detail.notification?.data?.deviceId;
    if (type === EventType.PRESS && typeof deviceId === 'string') {
      listeners.forEach(listener => listener(deviceId));
    }
  };
  notifee.onBackgroundEvent(handle);
  notifee.onForegroundEvent(handle);

  return {
    requestPermission: async () =>
      (await notifee.requestPermission()).authorizationStatus >= AuthorizationStatus.AUTHORIZED,

    schedule: async ({ deviceId, title, body }) => {
      const channelId = await notifee.createChannel({ id: 'firmware', name: t('firmware.title') });
      await notifee.displayNotification({
        title: asPlainText(title),
        body: asPlainText(body),
        data: { deviceId },
        android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      });
    },

    clear: () => notifee.cancelAllNotifications(),

    onReceive: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
