/** The one owner, robot and firmware release of every schedule. The robot starts out bound. */
import { createHash } from 'node:crypto';
import { ownerKey } from '../../../protocol/keys';
import type { Device, User } from '../../../protocol/records';
import type { Release } from '../../../server/relay/ports';

export const FACTORY = { serial: 'SC-SIM-0001', secret: 'ab'.repeat(32) };

export const OWNER: User = {
  id: 'owner',
  providerSubject: 'owner',
  displayName: 'Owner',
  createdAt: '2026-01-01T00:00:00.000Z',
};

export const DEVICE: Device = {
  id: 'device',
  serial: FACTORY.serial,
  ownerId: OWNER.id,
  name: 'Buddy',
  bodyColor: 'c1',
  firmwareVersion: null,
  lastSeenAt: null,
  boundAt: OWNER.createdAt,
  binding: 1,
  fittedAccessoryIds: [],
  settings: null,
  capabilities: null,
  update: null,
  firmwareJob: null,
};

export const BOUND = { id: DEVICE.id, ownerId: OWNER.id, binding: DEVICE.binding };

export const OWNER_KEY = ownerKey(FACTORY, DEVICE.binding);

export const IMAGE = Buffer.alloc(40, 'firmware');

export const RELEASE: Release = {
  version: '1.1.0',
  notes: '',
  sha256: createHash('sha256').update(IMAGE).digest('hex'),
  size: IMAGE.length,
};
