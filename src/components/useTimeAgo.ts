import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { every, systemClock } from '../../protocol/clock';

const MINUTE_MS = 60_000;

/** How long ago a moment was, in words that keep up with the clock. */
export function useTimeAgo(moment: number | null): string | null {
  const { t } = useTranslation();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => every(systemClock, MINUTE_MS / 4, redraw), []);
  if (moment === null) {
    return null;
  }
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
