/** What an owner can change in a device's record. */
import type { DeviceEdit } from '../../protocol/http';
import type { Db } from '../db/tables';
import { Refusal } from '../Refusal';

export type OwnedDevice = { ownerId: string; id: string };

export async function editDevice(db: Db, device: OwnedDevice, edit: DeviceEdit): Promise<void> {
  await db
    .updateTable('devices')
    .set(edit)
    .where(row => row.and(device))
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

/** A late call about an earlier `binding` leaves the settings of a later setup alone. */
export async function clearSettingsToRestore(
  db: Db,
  device: OwnedDevice,
  binding?: number,
): Promise<void> {
  const stored = await db
    .selectFrom('devices')
    .select('binding')
    .where(row => row.and(device))
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  if (binding === undefined || binding === stored.binding) {
    await db
      .updateTable('devices')
      .set({ settingsToRestore: null })
      .where('id', '=', device.id)
      .execute();
  }
}
