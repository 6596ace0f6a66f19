/** English interface text. It avoids plural forms, since Hermes has no plural rules. */
import { account } from './account';
import { conversation } from './conversation';
import { general } from './general';
import { problems } from './problems';
import { setup } from './setup';

export const en = { ...general, ...conversation, ...setup, ...account, ...problems };
