/** An account's devices, as the app sees them. */
import type { DeviceEdit, SettingsReply } from '../../protocol/http';
import type { Device } from '../../protocol/records';
import type { Capabilities } from '../../protocol/settings';
import { fromJson, type Db } from '../db/tables';
import { listReleases, updateFor } from '../firmware/releases';
import { Refusal } from '../Refusal';
import { toFirmwareJob } from '../relay/FirmwareJobs';
import type { DeviceWriteBuffer } from './DeviceWriteBuffer';

type Filter = { ownerId: string; id?: string };

export class Devices {
  constructor(
    private readonly db: Db,
    private readonly buffer: DeviceWriteBuffer,
  ) {}

  list(ownerId: string): Promise<Device[]> {
    return this.find({ ownerId });
  }

  async get(ownerId: string, id: string): Promise<Device> {
    const [device] = await this.find({ ownerId, id });
    if (!device) {
      throw new Refusal('not_found');
    }
    return device;
  }

  async edit(ownerId: string, id: string, edit: DeviceEdit): Promise<void> {
    await this.db
      .updateTable('devices')
      .set(edit)
      .where(row => row.and({ id, ownerId }))
      .execute();
  }

  async settings(ownerId: string, id: string): Promise<SettingsReply> {
    const row = await this.db
      .selectFrom('devices')
      .selectAll()
      .where(device => device.and({ id, ownerId }))
      .executeTakeFirstOrThrow(() => new Refusal('not_found'));
    const { settings, settingsUpdatedAt } = this.buffer.overlay(row);
    if (!settings || !settingsUpdatedAt) {
      throw new Refusal('not_found', 'The robot has not reported its settings yet.');
    }
    const fittedAccessoryIds = (await this.fittedAccessories(ownerId))(id);
    return { deviceId: id, updatedAt: settingsUpdatedAt, fittedAccessoryIds, ...settings };
  }

  private async find(filter: Filter): Promise<Device[]> {
    const { db, buffer } = this;
    const owned = db.selectFrom('devices').where(device => device.and(filter));
    const fittedTo = await this.fittedAccessories(filter.ownerId);
    const releases = await listReleases(db);
    const jobs = await db
      .selectFrom('firmwareJobs')
      .selectAll()
      .where('deviceId', 'in', owned.select('id'))
      .execute();
    const rows = await owned
      .leftJoin('deviceCapabilities', 'deviceCapabilities.deviceId', 'devices.id')
      .selectAll('devices')
      .select('capabilities')
      .orderBy('boundAt')
      .execute();
    return rows.map(row => {
      const { capabilities, settingsUpdatedAt: _, ...device } = buffer.overlay(row);
      const job = jobs.find(({ deviceId }) => deviceId === row.id);
      // Until the robot has been heard, a null version means "not told" and not "not understood".
      const update = device.lastSeenAt ? updateFor(device.firmwareVersion, releases) : null;
      return {
        ...device,
        fittedAccessoryIds: fittedTo(row.id),
        capabilities:
          buffer.pendingFor(row.id)?.capabilities ?? fromJson<Capabilities>(capabilities),
        update: update && { version: update.version, notes: update.notes },
        firmwareJob: job ? toFirmwareJob(job) : null,
      };
    });
  }

  private async fittedAccessories(ownerId: string): Promise<(deviceId: string) => string[]> {
    const fitted = await this.db
      .selectFrom('fittedAccessories')
      .selectAll()
      .where('ownedByUserId', '=', ownerId)
      .orderBy('accessoryId')
      .execute();
    return deviceId =>
      fitted.filter(item => item.deviceId === deviceId).map(item => item.accessoryId);
  }
}
