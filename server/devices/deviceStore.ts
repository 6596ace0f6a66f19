/** The relay's robots and devices, in the database. */
import type { Ownership } from '../../protocol/sockets';
import { precompile } from '../db/precompile';
import type { Db } from '../db/tables';
import { Refusal } from '../Refusal';
import type { DeviceStore } from '../relay/ports';
import { accountReader } from './accountData';
import { saveCapabilities } from './capabilityLists';
import type { DeviceWriteBuffer } from './DeviceWriteBuffer';

/** Only a restored backup can be behind a robot, and the owner that it names is then out of date. */
function unbindIfBehind(db: Db, serial: string, binding: number): Promise<void> {
  return db.transaction().execute(async transaction => {
    const raised = await transaction
      .updateTable('robots')
      .set({ binding })
      .where('serial', '=', serial)
      .where('binding', '<', binding)
      .returning('serial')
      .executeTakeFirst();
    if (raised) {
      await transaction.deleteFrom('devices').where('serial', '=', serial).execute();
      await transaction.deleteFrom('pairings').where('serial', '=', serial).execute();
    }
  });
}

/** The robot has taken this ticket, so the proofs of earlier ones lapse. */
async function voidEarlierTickets(db: Db, serial: string, ticketId: string): Promise<void> {
  const taken = db.selectFrom('pairings').select('sequence').where('id', '=', ticketId);
  const earlier = db
    .selectFrom('pairings')
    .select('id')
    .where('serial', '=', serial)
    .where('sequence', '<', taken);
  // Usually there are none, and the greeting then needs no write lock.
  if (await earlier.executeTakeFirst()) {
    await db.deleteFrom('pairings').where('id', 'in', earlier).execute();
  }
}

export function createDeviceStore(db: Db, buffer: DeviceWriteBuffer): DeviceStore {
  const robotsBySerial = precompile(
    db,
    db
      .selectFrom('robots')
      .leftJoin('devices', 'devices.serial', 'robots.serial')
      .select(['secret', 'robots.binding', 'id', 'ownerId', 'capabilitiesId'])
      .select('devices.binding as deviceBinding')
      .where('robots.serial', '=', ''),
  );
  const devicesById = precompile(db, db.selectFrom('devices').selectAll().where('id', '=', ''));

  return {
    findRobot: async serial => {
      const [row] = await robotsBySerial(serial);
      if (!row) {
        return null;
      }
      const { secret, binding, id, ownerId, deviceBinding, capabilitiesId } = row;
      const device =
        id && ownerId && deviceBinding ? { id, ownerId, binding: deviceBinding } : null;
      return { secret, binding, device, capabilitiesId };
    },

    recordOwnership: async (serial: string, { binding, phase, ticketId }: Ownership) => {
      // A claimed robot's binding is its ticket's, so it is expected to be ahead.
      if (phase === 'owned' || phase === 'free') {
        await unbindIfBehind(db, serial, binding);
      } else if (ticketId) {
        await voidEarlierTickets(db, serial, ticketId);
      }
    },

    findDevice: async (ownerId, deviceId) => {
      const [row] = await devicesById(deviceId);
      if (row?.ownerId !== ownerId) {
        throw new Refusal('not_found');
      }
      return buffer.overlay(row);
    },

    readAccount: accountReader(db, buffer),
    saveDeviceSoon: (deviceId, update) => buffer.add(deviceId, update),
    saveDevice: (deviceId, update) => buffer.writeNow(deviceId, update),
    saveCapabilities: (deviceId, capabilities) => saveCapabilities(db, deviceId, capabilities),
  };
}
