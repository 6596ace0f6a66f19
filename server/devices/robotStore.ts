/** The relay's storage, in the database. */
import type { Snapshot } from '../../protocol/settings';
import type { Db } from '../db/tables';
import type { RobotStore } from '../relay/ports';
import type { FactBuffer } from './FactBuffer';

export const storedJson = <T>(json: string | null): T | null =>
  json === null ? null : (JSON.parse(json) as T);

/** A robot is ahead only of a database restored from a backup, whose owner is out of date. */
function catchUp(db: Db, serial: string, binding: number): Promise<void> {
  return db.transaction().execute(async transaction => {
    await transaction.updateTable('robots').set({ binding }).where('serial', '=', serial).execute();
    await transaction.deleteFrom('devices').where('serial', '=', serial).execute();
    await transaction.deleteFrom('pairings').where('serial', '=', serial).execute();
  });
}

export function robotStore(db: Db, facts: FactBuffer): RobotStore {
  return {
    secretOf: async serial => {
      const query = db.selectFrom('robots').select('secret').where('serial', '=', serial);
      return (await query.executeTakeFirst())?.secret ?? null;
    },

    admit: async (serial, { binding, phase, ticketId }) => {
      if (phase === 'claimed') {
        // The robot has taken this ticket, so the proofs of earlier ones lapse.
        const taken = db.selectFrom('pairings').select('sequence').where('id', '=', ticketId);
        await db
          .deleteFrom('pairings')
          .where('serial', '=', serial)
          .where('sequence', '<', taken)
          .execute();
        return;
      }
      const known = db.selectFrom('robots').select('binding').where('serial', '=', serial);
      if ((await known.executeTakeFirstOrThrow()).binding < binding) {
        await catchUp(db, serial, binding);
      }
    },

    bindingOf: async serial => {
      const { binding, id, ownerId } = await db
        .selectFrom('robots')
        .leftJoin('devices', 'devices.serial', 'robots.serial')
        .select(['robots.binding', 'devices.id', 'devices.ownerId'])
        .where('robots.serial', '=', serial)
        .executeTakeFirstOrThrow();
      return { binding, device: id && ownerId ? { id, ownerId, binding } : null };
    },

    keep: (deviceId, kept) => facts.keep(deviceId, kept),

    devicesOf: async ownerId => {
      await facts.flushOwnedBy(ownerId);
      const rows = await db
        .selectFrom('devices')
        .select(['id', 'ownerId', 'binding', 'settings', 'lastSeenAt'])
        .where('ownerId', '=', ownerId)
        .execute();
      return rows.map(row => ({ ...row, settings: storedJson<Snapshot>(row.settings) }));
    },
  };
}
