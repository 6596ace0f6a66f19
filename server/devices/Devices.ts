/** An account's devices, as the app sees them. */
import type { DeviceEdit, SettingsReply } from '../../protocol/http';
import type { Device } from '../../protocol/records';
import type { Capabilities, Snapshot } from '../../protocol/settings';
import type { Db } from '../db/tables';
import { toJob } from '../firmware/FirmwareJobs';
import { latestRelease, updateFor } from '../firmware/releases';
import { Refusal } from '../Refusal';
import type { FactBuffer } from './FactBuffer';
import { storedJson } from './robotStore';

export class Devices {
  constructor(
    private readonly db: Db,
    private readonly facts: FactBuffer,
  ) {}

  async list(ownerId: string): Promise<Device[]> {
    const { db } = this;
    await this.facts.flushOwnedBy(ownerId);
    const owned = db.selectFrom('devices').where('ownerId', '=', ownerId);
    const [rows, fitted, jobs, release] = await Promise.all([
      owned.selectAll().orderBy('boundAt').execute(),
      db
        .selectFrom('fittedAccessories')
        .selectAll()
        .where('ownedByUserId', '=', ownerId)
        .orderBy('accessoryId')
        .execute(),
      db
        .selectFrom('firmwareJobs')
        .selectAll()
        .where('deviceId', 'in', owned.select('id'))
        .execute(),
      latestRelease(db),
    ]);
    return rows.map(({ settings, capabilities, settingsUpdatedAt: _, ...row }) => {
      const job = jobs.find(({ deviceId }) => deviceId === row.id);
      const update = updateFor(row.firmwareVersion, release);
      return {
        ...row,
        fittedAccessoryIds: fitted
          .filter(item => item.deviceId === row.id)
          .map(item => item.accessoryId),
        settings: storedJson<Snapshot>(settings),
        capabilities: storedJson<Capabilities>(capabilities),
        update: update && { version: update.version, notes: update.notes },
        firmwareJob: job ? toJob(job) : null,
      };
    });
  }

  async get(ownerId: string, id: string): Promise<Device> {
    const device = (await this.list(ownerId)).find(owned => owned.id === id);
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
    await this.facts.flushOwnedBy(ownerId);
    const row = await this.db
      .selectFrom('devices')
      .select(['settings', 'settingsUpdatedAt'])
      .where(device => device.and({ id, ownerId }))
      .executeTakeFirstOrThrow(() => new Refusal('not_found'));
    const snapshot = storedJson<Snapshot>(row.settings);
    if (!snapshot || !row.settingsUpdatedAt) {
      throw new Refusal('not_found', 'The robot has not reported its settings yet.');
    }
    const fitted = await this.db
      .selectFrom('fittedAccessories')
      .select('accessoryId')
      .where('deviceId', '=', id)
      .orderBy('accessoryId')
      .execute();
    const fittedAccessoryIds = fitted.map(item => item.accessoryId);
    return { deviceId: id, updatedAt: row.settingsUpdatedAt, fittedAccessoryIds, ...snapshot };
  }
}
