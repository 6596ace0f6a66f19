/** The walks that the accessibility tests and the screenshots share. */
import type { Phone } from '../support/Phone';
import { conversation } from './conversation';
import { device } from './device';
import { everyday } from './everyday';
import { home } from './home';
import { problems } from './problems';
import { setup } from './setup';

export const TOURS = { everyday, setup, home, problems, conversation, device };

export type TourName = keyof typeof TOURS;

export function takeTour(
  name: TourName,
  phone: Phone,
  account: string,
  visit: (state: string) => Promise<void>,
): Promise<void> {
  return TOURS[name](phone, account, async (state, testId, text) => {
    if (testId) {
      await phone.sees(testId, text);
    }
    await visit(state);
  });
}
