import type { Phone } from '../support/Phone';

/** Stops at a state to be checked or pictured, once the element with `testId` shows. */
export type Stop = (name: string, testId?: string, text?: string | RegExp) => Promise<void>;

/** A walk through some of the app's states, from a fresh install. It reads no interface text. */
export type Tour = (phone: Phone, account: string, at: Stop) => Promise<void>;
