/** Rules for what people type, shared by the forms, the backend and the robot. */
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import {
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_SSID_BYTES,
  MAX_SUPPORT_LENGTH,
  MIN_PASSWORD_LENGTH,
} from './limits';

// Marks can be stacked on one letter without end; the longest emoji takes 15 units.
const MAX_NAME_UNITS = MAX_NAME_LENGTH * 16;

// Spaces, and the characters that Unicode draws as nothing. The ranges are spelled out so that the
// check does not depend on a JavaScript engine's Unicode tables.
const INVISIBLE = new RegExp(
  [
    '[\\s\\u00ad\\u034f\\u061c\\u115f\\u1160\\u17b4\\u17b5\\u180b-\\u180f\\u200b-\\u200f]',
    '[\\u202a-\\u202e\\u2060-\\u206f\\u2800\\u3164\\ufe00-\\ufe0f\\uffa0\\ufff0-\\ufffc]',
    '\\ud82f[\\udca0-\\udca3]',
    '\\ud834[\\udd59\\udd73-\\udd7a]',
    '[\\udb40-\\udb43][\\udc00-\\udfff]',
  ].join('|'),
  'g',
);

const isBlank = (typed: string): boolean => typed.replace(INVISIBLE, '') === '';

export type NameProblem = 'empty' | 'too_long' | 'control_character';

/** Spaces at the edges of a name are dropped, so they do not count. */
export function nameProblem(typed: string): NameProblem | null {
  const name = typed.trim();
  if (isBlank(name)) {
    return 'empty';
  }
  if (name.length > MAX_NAME_UNITS || countGraphemes(name) > MAX_NAME_LENGTH) {
    return 'too_long';
  }
  // Half of a surrogate pair has no UTF-8 form, so it could not be stored.
  const unpaired = name.replace(/[\ud800-\udbff][\udc00-\udfff]/g, '');
  return /[^ -~\u00a0-\uffff]|[\u2028\u2029\ud800-\udfff]/.test(unpaired)
    ? 'control_character'
    : null;
}

/** `password` is null for an open network. */
export type WifiCredentials = { ssid: string; password: string | null };

export type WifiProblem =
  'ssid_empty' | 'ssid_too_long' | 'password_empty' | 'password_too_short' | 'password_too_long';

export function wifiProblem({ ssid, password }: WifiCredentials): WifiProblem | null {
  if (ssid === '') {
    return 'ssid_empty';
  }
  if (utf8ToBytes(ssid).length > MAX_SSID_BYTES) {
    return 'ssid_too_long';
  }
  if (password === null) {
    return null;
  }
  const { length } = [...password];
  if (length < MIN_PASSWORD_LENGTH) {
    return length === 0 ? 'password_empty' : 'password_too_short';
  }
  return length > MAX_PASSWORD_LENGTH ? 'password_too_long' : null;
}

export type SupportProblem = 'empty' | 'too_long';

export function supportProblem(message: string): SupportProblem | null {
  if (isBlank(message)) {
    return 'empty';
  }
  return [...message.trim()].length > MAX_SUPPORT_LENGTH ? 'too_long' : null;
}

export const MAX_CONTACT_LENGTH = 200;

/** A contact is optional free text: an email address, a phone number or a handle. */
export function contactProblem(contact: string): 'too_long' | null {
  return [...contact.trim()].length > MAX_CONTACT_LENGTH ? 'too_long' : null;
}
