/** The relay's robots and devices, in the database. */
import type { Ownership } from '../../protocol/sockets';
import { precompile } from '../db/precompile';
import type { Db } from '../db/tables';
import type { DeviceStore } from '../relay/ports';
import type { DeviceWriteBuffer } from './DeviceWriteBuffer';

/** A robot is ahead only of a database restored from a backup, whose owner is out of date. */
function catchUp(db: Db, serial: string, binding: number): Promise<void> {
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
      .leftJoin('deviceCapabilities', 'deviceCapabilities.deviceId', 'devices.id')
      .select(['secret', 'robots.binding', 'id', 'ownerId', 'capabilitiesId'])
      .where('robots.serial', '=', ''),
  );
  const devicesByOwner = precompile(
    db,
    db.selectFrom('devices').selectAll().where('ownerId', '=', ''),
  );

  return {
    findRobot: async serial => {
      const [row] = await robotsBySerial(serial);
      if (!row) {
        return null;
      }
      const { secret, binding, id, ownerId } = row;
      if (!id || !ownerId) {
        return { secret, binding, device: null, capabilitiesId: null };
      }
      const unwritten = buffer.pendingFor(id)?.capabilities;
      const capabilitiesId = unwritten ? (unwritten.id ?? null) : row.capabilitiesId;
      return { secret, binding, device: { id, ownerId, binding }, capabilitiesId };
    },

    recordOwnership: async (serial: string, { binding, phase, ticketId }: Ownership) => {
      // A claimed robot's binding is its ticket's, so it is expected to be ahead.
      if (phase === 'owned' || phase === 'free') {
        await catchUp(db, serial, binding);
      } else if (ticketId) {
        await voidEarlierTickets(db, serial, ticketId);
      }
    },

    updateDevice: (deviceId, update) => buffer.add(deviceId, update),

    listDevices: async ownerId => (await devicesByOwner(ownerId)).map(row => buffer.overlay(row)),
  };
}
