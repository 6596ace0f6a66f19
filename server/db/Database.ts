/** The open database. */
import type Sqlite from 'better-sqlite3';
import { CamelCasePlugin, Kysely, type KyselyConfig } from 'kysely';
import { LRUCache } from 'lru-cache';
import { systemClock } from '../../protocol/clock';
import { SharedFileDialect } from './dialect';
import { isBusy } from './errors';
import type { Db, Tables } from './tables';

const PROBE_EVERY_MS = 1000;
// More than an ordinary transaction writes.
const PROBE_BYTES = 64 * 1024;

/** When the disk last took the health check's write. A failed statement makes that out of date. */
type Probe = { passedAt: number };

function configFor(sqlite: Sqlite.Database, probe: Probe): KyselyConfig {
  // The dialect waits for locks instead.
  sqlite.pragma('busy_timeout = 0');
  // Preparing takes three times as long as the lookup that each returning robot needs.
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 200,
    memoMethod: sql => sqlite.prepare(sql),
  });
  return {
    dialect: new SharedFileDialect({
      database: {
        prepare: sql => statements.memo(sql),
        close: () => sqlite.close(),
        // Tells Kysely when SQLite has rolled back by itself, as on a full disk.
        get inTransaction() {
          return sqlite.inTransaction;
        },
      },
      onFailure: () => {
        probe.passedAt = -Infinity;
      },
    }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  };
}

/** A write is on disk when it resolves, so that a bind that was answered outlives a power cut. */
export class Database extends Kysely<Tables> {
  /** For frequent writes that a power cut may lose: each stops commands for 0.07 ms, not 0.5. */
  readonly unsynced: Db;
  private readonly probe: Probe;

  /** A database in memory has one connection, and no disk to wait for. */
  constructor(
    private readonly syncedSqlite: Sqlite.Database,
    private readonly unsyncedSqlite = syncedSqlite,
    private readonly onClosed?: () => void,
  ) {
    const probe = { passedAt: -Infinity };
    super(configFor(syncedSqlite, probe));
    // A checkpoint stops commands: for 30 ms after SQLite's usual 1,000 pages, and 5 ms after 100.
    unsyncedSqlite.pragma('wal_autocheckpoint = 100');
    this.unsynced = unsyncedSqlite.memory ? this : new Kysely(configFor(unsyncedSqlite, probe));
    this.probe = probe;
  }

  /** Rejects if the disk takes no more writes. Another process's lock is no failure. */
  async checkWritable(): Promise<void> {
    const sqlite = this.unsyncedSqlite;
    const now = systemClock.now();
    if (now - this.probe.passedAt < PROBE_EVERY_MS) {
      return;
    }
    const fill = `insert into write_probe values (zeroblob(${PROBE_BYTES})); delete from write_probe`;
    try {
      sqlite.transaction(() => sqlite.exec(fill)).immediate();
      this.probe.passedAt = now;
    } catch (error) {
      if (!isBusy(error)) {
        throw error;
      }
    }
  }

  override async destroy(): Promise<void> {
    this.unsyncedSqlite.close();
    this.syncedSqlite.close();
    this.onClosed?.();
  }
}
