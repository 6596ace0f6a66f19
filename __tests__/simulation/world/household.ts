/** The owner, robots and firmware release that every schedule starts with. */
import { createHash } from 'node:crypto';
import { ownerKey, type RobotCredentials } from '../../../protocol/keys';
import type { User } from '../../../protocol/records';

/** A robot that starts out bound. `id` is its device's. */
export type Unit = RobotCredentials & { id: string; name: string };

export const BINDING = 1;

export const OWNER: User = {
  id: 'owner-id',
  providerSubject: 'owner-subject',
  displayName: 'Olive Owner',
  createdAt: '2026-01-01T00:00:00.000Z',
};

/** Each phone's name is also its session's token. */
export const PHONE_NAMES = ['A', 'B'];

export const UNITS: Unit[] = [1, 2].map(number => ({
  id: `robot${number}`,
  name: `Buddy ${number}`,
  serial: `SC-SIM-000${number}`,
  secret: `a${number}`.repeat(32),
}));

export const OWNER_KEYS = Object.fromEntries(
  UNITS.map(unit => [`${unit.id}.${BINDING}`, ownerKey(unit, BINDING)]),
);

/** A robot wears one hat at a time. The owner starts with both hats, and no glasses. */
export const HATS = ['top-hat', 'party-hat'];
export const ACCESSORY_IDS = [...HATS, 'round-glasses'];

export const IMAGE = Buffer.alloc(40, 'firmware');

export const NEW_VERSION = '1.1.0';

export const tokenHash = (token: string): string =>
  createHash('sha256').update(token).digest('hex');
