/**
 * Batches what robots report and writes it once a second, which keeps the disk out of the command
 * path. A crash loses what is unwritten, and the robot says it all again when it reconnects.
 */
import { setImmediate as nextTurn } from 'node:timers/promises';
import { every, systemClock, type Cancel } from '../../protocol/clock';
import type { Snapshot } from '../../protocol/settings';
import type { Database } from '../db/Database';
import { fromJson, type Tables } from '../db/tables';
import type { DeviceUpdate } from '../relay/ports';

type PendingUpdate = DeviceUpdate & { settingsAt?: number };

type ReportedColumns = Pick<
  Tables['devices'],
  'id' | 'settings' | 'settingsUpdatedAt' | 'firmwareVersion' | 'lastSeenAt'
>;

export type CurrentDevice<Row> = Omit<Row, 'settings'> & { settings: Snapshot | null };

const FLUSH_MS = 1000;
// A write blocks the process, so it is kept short and commands pass between two.
const ROWS_PER_WRITE = 10;
// Past this, robots take turns, and all that one says while it waits costs a single write.
const ROWS_PER_FLUSH = 1000;

const UPDATE_DEVICE = `
  update devices set
    settings_updated_at = iif(@settings is null or @settings = settings, settings_updated_at, @at),
    settings = coalesce(@settings, settings),
    firmware_version = iif(@hasVersion, @version, firmware_version),
    last_seen_at = coalesce(@lastSeenAt, last_seen_at)
  where id = @id`;

const UPSERT_CAPABILITIES = `
  insert into device_capabilities (device_id, capabilities_id, capabilities)
  select id, ?, ? from devices where id = ?
  on conflict do update
    set capabilities_id = excluded.capabilities_id, capabilities = excluded.capabilities
    where capabilities != excluded.capabilities`;

const toParameters = (id: string, update: PendingUpdate): object => ({
  id,
  settings: update.settings ? JSON.stringify(update.settings) : null,
  at: update.settingsAt ? new Date(update.settingsAt).toISOString() : null,
  hasVersion: Number(update.firmwareVersion !== undefined),
  version: update.firmwareVersion ?? null,
  lastSeenAt: update.lastSeenAt ?? null,
});

export class DeviceWriteBuffer {
  private readonly pending = new Map<string, PendingUpdate>();
  private flushing = false;
  readonly stop: Cancel;

  constructor(
    private readonly db: Database,
    onError: (error: unknown) => void,
  ) {
    this.stop = every(systemClock, FLUSH_MS, () => {
      if (!this.flushing) {
        this.flushOldest().catch(onError);
      }
    });
  }

  add(deviceId: string, update: DeviceUpdate): void {
    const merged: PendingUpdate = { ...this.pending.get(deviceId), ...update };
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

  /** Writes everything at once, as at shutdown. */
  async flush(): Promise<void> {
    await this.write([...this.pending.keys()]);
  }

  private async flushOldest(): Promise<void> {
    this.flushing = true;
    try {
      const ids = [...this.pending.keys()].slice(0, ROWS_PER_FLUSH);
      for (let start = 0; start < ids.length; start += ROWS_PER_WRITE) {
        await this.write(ids.slice(start, start + ROWS_PER_WRITE));
        await nextTurn();
      }
    } finally {
      this.flushing = false;
    }
  }

  private async write(ids: string[]): Promise<void> {
    if (!ids.some(id => this.pending.has(id))) {
      return;
    }
    const written = new Map<string, PendingUpdate>();
    await this.db.writeBatch(prepare => {
      for (const id of ids) {
        const update = this.pending.get(id);
        if (!update) {
          continue;
        }
        prepare(UPDATE_DEVICE).run(toParameters(id, update));
        const { capabilities } = update;
        if (capabilities) {
          prepare(UPSERT_CAPABILITIES).run(
            capabilities.id ?? null,
            JSON.stringify(capabilities),
            id,
          );
        }
        written.set(id, update);
      }
    });
    // An update that arrived since the write waits for the next one.
    for (const [id, update] of written) {
      if (this.pending.get(id) === update) {
        this.pending.delete(id);
      }
    }
  }
}
