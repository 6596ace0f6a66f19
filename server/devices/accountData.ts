/** An account's devices and accessories, as the app sees them. */
import { sql } from 'kysely';
import { ACCESSORIES } from '../../protocol/catalog/accessories';
import type { Device } from '../../protocol/records';
import type { Snapshot } from '../../protocol/settings';
import { precompile } from '../db/precompile';
import { fromJson, type Db } from '../db/tables';
import { listReleases, updateFor } from '../firmware/releases';
import { accountDeleted, Refusal } from '../Refusal';
import { toFirmwareJob } from '../relay/FirmwareJobs';
import type { AccountData } from '../relay/ports';
import type { DeviceWriteBuffer } from './DeviceWriteBuffer';

const ownedIds = sql<string>`
  (select json_group_array(id) from accessories where owned_by_user_id = users.id)`;
const fittedIds = sql<string>`
  (select json_group_array(accessory_id order by accessory_id)
   from fitted_accessories where device_id = devices.id)`;

/** Refuses a device that is another account's in the same way as one that does not exist. */
export function deviceIn({ devices }: AccountData, id: string): Device {
  const device = devices.find(one => one.id === id);
  if (!device) {
    throw new Refusal('not_found');
  }
  return device;
}

export function accountReader(
  db: Db,
  buffer: DeviceWriteBuffer,
): (ownerId: string) => Promise<AccountData> {
  const users = db.selectFrom('users').select(ownedIds.as('owned')).where('id', '=', '');
  const devices = db.selectFrom('devices').where('ownerId', '=', '');
  const findUser = precompile(db, users);
  const findDevices = precompile(
    db,
    devices.selectAll().select(fittedIds.as('fitted')).orderBy('boundAt').orderBy('id'),
  );
  const findJobs = precompile(
    db,
    db.selectFrom('firmwareJobs').selectAll().where('deviceId', 'in', devices.select('id')),
  );

  return async ownerId => {
    const releases = await listReleases(db);
    const jobs = await findJobs(ownerId);
    const rows = await findDevices(ownerId);
    const [user] = await findUser(ownerId);
    if (!user) {
      throw accountDeleted();
    }
    const owned = JSON.parse(user.owned) as string[];
    return {
      devices: rows.map(row => {
        const { fitted, settingsUpdatedAt: _, proofHash: __, ...device } = buffer.overlay(row);
        const job = jobs.find(({ deviceId }) => deviceId === row.id);
        // Until the robot has been heard, a null version means "not told" and not "not understood".
        const update = device.lastSeenAt ? updateFor(device, releases) : null;
        return {
          ...device,
          settingsToRestore: fromJson<Snapshot>(device.settingsToRestore),
          fittedAccessoryIds: JSON.parse(fitted) as string[],
          update: update && { version: update.version, notes: update.notes },
          firmwareJob: job ? toFirmwareJob(job) : null,
        };
      }),
      accessories: ACCESSORIES.filter(({ id }) => owned.includes(id)).map(({ id, name, kind }) => ({
        id,
        name,
        kind,
        ownedByUserId: ownerId,
      })),
    };
  };
}
