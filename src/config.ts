/** Babel replaces this with its value when the bundle is made. */
declare const process: { env: { SMART_COMPANION_URL?: string } };

const DEVELOPMENT_URL = 'http://localhost:4780/api';

export const builtInServerUrl = (): string =>
  (process.env.SMART_COMPANION_URL || (__DEV__ ? DEVELOPMENT_URL : '')).replace(/\/+$/, '');
