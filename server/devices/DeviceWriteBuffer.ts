/**
 * Batches what robots report and writes it once a second, which keeps the disk out of the command
 * path. A crash loses at most that second, and the robot says it all again when it reconnects.
 */
import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import { every, systemClock, type Cancel } from '../../protocol/clock';
import { oneAtATime } from '../../protocol/oneAtATime';
import type { Snapshot } from '../../protocol/settings';
import { fromJson, type Db, type Tables } from '../db/tables';
import type { DeviceUpdate } from '../relay/ports';

type PendingUpdate = DeviceUpdate & { settingsAt?: number };

type ReportedColumns = Pick<
  Tables['devices'],
  'id' | 'settings' | 'settingsUpdatedAt' | 'firmwareVersion' | 'lastSeenAt'
>;

export type CurrentDevice<Row> = Omit<Row, 'settings'> & { settings: Snapshot | null };

const FLUSH_MS = 1000;
// A write blocks the process, so it is kept short and commands pass between two.
const ROWS_PER_WRITE = 40;

// Each takes a JSON array of rows, so that one prepared statement serves any number of them.
const UPDATE_DEVICES = `
  update devices set
    settings_updated_at = iif(
      value ->> 1 is null or value ->> 1 = settings, settings_updated_at, value ->> 2),
    settings = coalesce(value ->> 1, settings),
    firmware_version = iif(value ->> 3, value ->> 4, firmware_version),
    last_seen_at = coalesce(value ->> 5, last_seen_at)
  from jsonb_each(?) where devices.id = value ->> 0`;

const UPSERT_CAPABILITIES = `
  insert into device_capabilities (device_id, capabilities_id, capabilities)
  select id, ?, ? from devices where id = ?
  on conflict do update
    set capabilities_id = excluded.capabilities_id, capabilities = excluded.capabilities
    where capabilities != excluded.capabilities`;

const toRow = (id: string, update: PendingUpdate): unknown[] => [
  id,
  update.settings,
  update.settingsAt && new Date(update.settingsAt).toISOString(),
  update.firmwareVersion !== undefined,
  update.firmwareVersion,
  update.lastSeenAt,
];

export class DeviceWriteBuffer {
  private readonly pending = new Map<string, PendingUpdate>();
  private readonly inTurn = oneAtATime();
  private flushing = false;
  readonly stop: Cancel;

  constructor(
    private readonly db: Db,
    onError: (error: unknown) => void,
  ) {
    this.stop = every(systemClock, FLUSH_MS, () => {
      if (!this.flushing) {
        this.flush().catch(onError);
      }
    });
  }

  add(deviceId: string, update: DeviceUpdate): void {
    const merged = { ...this.pending.get(deviceId), ...update };
    if (update.settings) {
      merged.settingsAt = Date.now();
    }
    this.pending.set(deviceId, merged);
  }

  pendingFor(deviceId: string): DeviceUpdate | undefined {
    return this.pending.get(deviceId);
  }

  /** Lays what is still unwritten over a stored row, so that a read never needs a write. */
  overlay<Row extends ReportedColumns>(row: Row): CurrentDevice<Row> {
    const { settings, settingsAt, firmwareVersion, lastSeenAt } = this.pending.get(row.id) ?? {};
    const settingsChanged = settingsAt && JSON.stringify(settings) !== row.settings;
    return {
      ...row,
      settings: settings ?? fromJson<Snapshot>(row.settings),
      settingsUpdatedAt: settingsChanged
        ? new Date(settingsAt).toISOString()
        : row.settingsUpdatedAt,
      firmwareVersion: firmwareVersion === undefined ? row.firmwareVersion : firmwareVersion,
      lastSeenAt: lastSeenAt ?? row.lastSeenAt,
    };
  }

  /** Resolves once everything added so far is in the database. */
  flush(): Promise<void> {
    return this.inTurn(async () => {
      this.flushing = true;
      try {
        const ids = [...this.pending.keys()];
        for (let start = 0; start < ids.length; start += ROWS_PER_WRITE) {
          await this.write(ids.slice(start, start + ROWS_PER_WRITE));
          await nextTurn();
        }
      } finally {
        this.flushing = false;
      }
    });
  }

  private async write(ids: string[]): Promise<void> {
    const batch = ids.map(id => ({ id, update: this.pending.get(id) ?? {} }));
    await this.db.transaction().execute(async transaction => {
      const rows = JSON.stringify(batch.map(({ id, update }) => toRow(id, update)));
      await transaction.executeQuery(CompiledQuery.raw(UPDATE_DEVICES, [rows]));
      for (const { id, update } of batch) {
        const { capabilities } = update;
        if (capabilities) {
          const values = [capabilities.id ?? null, JSON.stringify(capabilities), id];
          await transaction.executeQuery(CompiledQuery.raw(UPSERT_CAPABILITIES, values));
        }
      }
    });
    // An update that arrived during the write waits for the next one.
    for (const { id, update } of batch) {
      if (this.pending.get(id) === update) {
        this.pending.delete(id);
      }
    }
  }
}
