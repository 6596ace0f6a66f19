/** Simplified Chinese interface text, model-translated. Its type makes the keys match. */
import { account } from './account';
import { conversation } from './conversation';
import { general } from './general';
import { problems } from './problems';
import { setup } from './setup';

export const zh = { ...general, ...conversation, ...setup, ...account, ...problems };
