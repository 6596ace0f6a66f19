import type { TFunction } from 'i18next';
import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { every, systemClock } from '../../../protocol/clock';
import { useIsOffline, useLastSeen } from '../../state/robot';

const MINUTE_MS = 60_000;

function timeAgo(moment: number, t: TFunction): string {
  const minutes = Math.floor((Date.now() - moment) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (hours >= 48) {
    return t('age.days', { n: Math.floor(hours / 24) });
  }
  if (hours >= 1) {
    return t('age.hours', { n: hours });
  }
  return minutes >= 1 ? t('age.minutes', { n: minutes }) : t('age.now');
}

/** How old an offline robot's values are, in words that keep up with the clock. Null while live. */
export function useLastSeenText(deviceId: string): string | null {
  const { t } = useTranslation();
  const offline = useIsOffline(deviceId);
  const { robotAt, statusAt } = useLastSeen(deviceId);
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => (offline ? every(systemClock, MINUTE_MS / 4, redraw) : undefined), [offline]);
  if (!offline) {
    return null;
  }
  const moment = statusAt ?? robotAt;
  if (moment === null) {
    return t('link.neverSeen');
  }
  // The service may have heard the robot since it gave the status that this phone has.
  const seenSince = robotAt !== null && robotAt - moment > MINUTE_MS;
  return t(seenSince ? 'link.readingsFrom' : 'link.lastSeen', { age: timeAgo(moment, t) });
}
