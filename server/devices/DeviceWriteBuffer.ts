/**
 * Batches what connected robots report and writes it once a second. A crash loses what is
 * unwritten, and the robot says it all again when it reconnects. With 10,000 devices, writing each
 * report at once takes 0.24 ms with its share of checkpoints, more than all the rest of a command.
 */
import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import { every, systemClock, type Cancel } from '../../protocol/clock';
import type { Snapshot } from '../../protocol/settings';
import type { Database } from '../db/Database';
import { fromJson, type Db, type Tables } from '../db/tables';

/** What the backend stores of a robot for the times when it is offline. */
type DeviceUpdate = {
  settings?: Snapshot;
  /** Null if the robot's version was not understood. */
  firmwareVersion?: string | null;
  lastSeenAt?: string;
};
type PendingUpdate = DeviceUpdate & { settingsAt?: number };

export type CurrentDevice<Row> = Omit<Row, 'settings'> & { settings: Snapshot | null };

const FLUSH_MS = 1000;
// A write blocks the process, so it is kept short and commands pass between two.
const ROWS_PER_WRITE = 10;
// Past this, robots take turns, and all that one says while it waits costs a single write.
const ROWS_PER_FLUSH = 200;

const UPDATE_DEVICE = `
  update devices set
    settings_updated_at = iif(coalesce(?, settings) is settings, settings_updated_at, ?),
    settings = coalesce(?, settings),
    firmware_version = iif(?, ?, firmware_version),
    last_seen_at = coalesce(?, last_seen_at)
  where id = ?`;

async function writeRow(db: Db, id: string, update: PendingUpdate): Promise<void> {
  const { firmwareVersion, lastSeenAt = null } = update;
  const settings = update.settings ? JSON.stringify(update.settings) : null;
  const settingsAt = update.settingsAt ? new Date(update.settingsAt).toISOString() : null;
  const version = [Number(firmwareVersion !== undefined), firmwareVersion ?? null];
  const parameters = [settings, settingsAt, settings, ...version, lastSeenAt, id];
  await db.executeQuery(CompiledQuery.raw(UPDATE_DEVICE, parameters));
}

function merge(earlier: PendingUpdate | undefined, update: DeviceUpdate): PendingUpdate {
  const merged: PendingUpdate = { ...earlier, ...update };
  if (update.settings) {
    merged.settingsAt = Date.now();
  }
  return merged;
}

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

  /** Written a moment later, but seen by every read from now on. */
  add(deviceId: string, update: DeviceUpdate): void {
    this.pending.set(deviceId, merge(this.pending.get(deviceId), update));
  }

  /** For what nobody would say again after a crash. It is on disk when this resolves. */
  async writeNow(deviceId: string, update: DeviceUpdate): Promise<void> {
    const earlier = this.pending.get(deviceId);
    await writeRow(this.db, deviceId, merge(earlier, update));
    this.markWritten(deviceId, earlier);
  }

  /** Lays what is still unwritten over a stored row, so that a read never needs a write. */
  overlay<Row extends Tables['devices']>(row: Row): CurrentDevice<Row> {
    const { settings, settingsAt, firmwareVersion, lastSeenAt } = this.pending.get(row.id) ?? {};
    const settingsChanged = settingsAt && JSON.stringify(settings) !== row.settings;
    const latest = settings ?? fromJson<Snapshot>(row.settings);
    return {
      ...row,
      // A robot that has been set up again no longer has the settings of its last binding.
      settings: latest?.binding === row.binding ? latest : null,
      settingsUpdatedAt: settingsChanged
        ? new Date(settingsAt).toISOString()
        : row.settingsUpdatedAt,
      firmwareVersion: firmwareVersion === undefined ? row.firmwareVersion : firmwareVersion,
      lastSeenAt: lastSeenAt ?? row.lastSeenAt,
    };
  }

  /** Writes everything in one transaction, as at shutdown. */
  async flush(): Promise<void> {
    if (this.pending.size > 0) {
      await this.writeRows([...this.pending.keys()]);
    }
  }

  private async flushOldest(): Promise<void> {
    this.flushing = true;
    try {
      const ids = [...this.pending.keys()].slice(0, ROWS_PER_FLUSH);
      for (let start = 0; start < ids.length; start += ROWS_PER_WRITE) {
        if (start > 0) {
          await nextTurn();
        }
        await this.writeRows(ids.slice(start, start + ROWS_PER_WRITE));
      }
    } finally {
      this.flushing = false;
    }
  }

  private async writeRows(ids: string[]): Promise<void> {
    const written = new Map<string, PendingUpdate>();
    await this.db.unsynced.transaction().execute(async transaction => {
      for (const id of ids) {
        const update = this.pending.get(id);
        if (update) {
          written.set(id, update);
          await writeRow(transaction, id, update);
        }
      }
    });
    written.forEach((update, id) => this.markWritten(id, update));
  }

  /** An update that arrived during the write waits for the next one. */
  private markWritten(deviceId: string, update: PendingUpdate | undefined): void {
    if (this.pending.get(deviceId) === update) {
      this.pending.delete(deviceId);
    }
  }
}
