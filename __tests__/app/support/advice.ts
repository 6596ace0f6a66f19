import { t } from 'i18next';
import { expectShown } from './owner';

/** Waits for Home's message about Bluetooth to give this advice. */
export const expectAdvice = (cause, name = 'Sunny') =>
  expectShown('bluetooth-problem', t(`obstacle.${cause}`, { name }));
