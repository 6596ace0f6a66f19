/** The one owner and the one robot of every schedule, already bound to each other. */
import { ownerKey } from '../../../protocol/keys';
import type { Device } from '../../../protocol/records';

export const FACTORY = { serial: 'SC-SIM-0001', secret: 'ab'.repeat(32) };

export const DEVICE: Device = {
  id: 'device',
  serial: FACTORY.serial,
  ownerId: 'owner',
  name: 'Buddy',
  bodyColor: 'c1',
  firmwareVersion: null,
  lastSeenAt: null,
  boundAt: '2026-01-01T00:00:00.000Z',
  binding: 1,
  fittedAccessoryIds: [],
  settings: null,
  capabilities: null,
  update: null,
  firmwareJob: null,
};

export const OWNER_KEY = ownerKey(FACTORY, DEVICE.binding);
