/** Robots and devices in the database. Reads include what is reported and not yet written. */
import { sql, type UpdateObject } from 'kysely';
import { ACCESSORIES } from '../../protocol/catalog/accessories';
import type { AccountState, Device } from '../../protocol/records';
import type { Snapshot } from '../../protocol/settings';
import { precompile } from '../db/precompile';
import { fromJson, type Db, type Tables } from '../db/tables';
import { toFirmwareJob } from '../firmware/jobStore';
import { listReleases, updateFor } from '../firmware/releases';
import { accountDeleted, Refusal } from '../Refusal';
import type { CurrentDevice, DeviceWriteBuffer } from './DeviceWriteBuffer';

export type AccountData = Omit<AccountState, 'revision'>;

/** A device as a request names it. It may be missing, or another account's. */
export type OwnedDevice = { ownerId: string; id: string };
export type BoundDevice = OwnedDevice & { binding: number };

export type StoredDevice = CurrentDevice<Tables['devices']>;

export type StoredRobot = {
  secret: string;
  /** The highest that is used up. It is above the device's while that is being set up again. */
  binding: number;
  device: BoundDevice | null;
  capabilitiesId: string | null;
};

const ownedIds = sql<string>`
  (select json_group_array(id) from accessories where owned_by_user_id = users.id)`;
const fittedIds = sql<string>`
  (select json_group_array(accessory_id order by accessory_id)
   from fitted_accessories where device_id = devices.id)`;

export function deviceIn({ devices }: AccountData, id: string): Device {
  const device = devices.find(one => one.id === id);
  if (!device) {
    throw new Refusal('not_found');
  }
  return device;
}

export async function editDevice(
  db: Db,
  device: OwnedDevice,
  edit: UpdateObject<Tables, 'devices'>,
): Promise<void> {
  await db
    .updateTable('devices')
    .set(edit)
    .where(row => row.and(device))
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

function prepareQueries(db: Db) {
  const ofOwner = db.selectFrom('devices').where('ownerId', '=', '');
  const devices = ofOwner.selectAll().select(fittedIds.as('fitted')).orderBy('boundAt');
  const jobs = db.selectFrom('firmwareJobs').where('deviceId', 'in', ofOwner.select('id'));
  const robot = db
    .selectFrom('robots')
    .leftJoin('devices', 'devices.serial', 'robots.serial')
    .select(['secret', 'robots.binding', 'id', 'ownerId', 'capabilitiesId'])
    .select('devices.binding as deviceBinding')
    .where('robots.serial', '=', '');
  return {
    robot: precompile(db, robot),
    device: precompile(db, db.selectFrom('devices').selectAll().where('id', '=', '')),
    user: precompile(db, db.selectFrom('users').select(ownedIds.as('owned')).where('id', '=', '')),
    devicesOf: precompile(db, devices),
    jobsOf: precompile(db, jobs.selectAll()),
  };
}

export class Devices {
  private readonly queries: ReturnType<typeof prepareQueries>;

  constructor(
    private readonly db: Db,
    private readonly buffer: DeviceWriteBuffer,
  ) {
    this.queries = prepareQueries(db);
  }

  async findRobot(serial: string): Promise<StoredRobot | null> {
    const [row] = await this.queries.robot(serial);
    if (!row) {
      return null;
    }
    const { secret, binding, id, ownerId, deviceBinding, capabilitiesId } = row;
    const device = id && ownerId && deviceBinding ? { id, ownerId, binding: deviceBinding } : null;
    return { secret, binding, device, capabilitiesId };
  }

  /** Refuses a device that is another account's in the same way as one that does not exist. */
  async findDevice(ownerId: string, id: string): Promise<StoredDevice> {
    const [row] = await this.queries.device(id);
    if (row?.ownerId !== ownerId) {
      throw new Refusal('not_found');
    }
    return this.buffer.overlay(row);
  }

  async readAccount(ownerId: string): Promise<AccountData> {
    const releases = await listReleases(this.db);
    const jobs = await this.queries.jobsOf(ownerId);
    const rows = await this.queries.devicesOf(ownerId);
    const [user] = await this.queries.user(ownerId);
    if (!user) {
      throw accountDeleted();
    }
    const devices = rows.map((row): Device => {
      const { fitted, settingsUpdatedAt: _, proofHash: __, ...device } = this.buffer.overlay(row);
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
    });
    const owned = JSON.parse(user.owned) as string[];
    const accessories = ACCESSORIES.filter(({ id }) => owned.includes(id)).map(
      ({ id, name, kind }) => ({ id, name, kind, ownedByUserId: ownerId }),
    );
    return { devices, accessories };
  }
}
