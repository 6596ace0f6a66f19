/** The open database: its query builders, and the upkeep that takes more than a query. */
import type Sqlite from 'better-sqlite3';
import { CamelCasePlugin, Kysely, type KyselyConfig } from 'kysely';
import { systemClock } from '../../protocol/clock';
import { Connection, isBusy, type Synchronous } from './Connection';
import { dialectFor } from './dialect';
import type { Db, Tables } from './tables';

const PROBE_EVERY_MS = 1000;
// More than an ordinary transaction writes.
const PROBE_BYTES = 64 * 1024;

const configFor = (connection: Connection, synchronous: Synchronous): KyselyConfig => ({
  dialect: dialectFor(connection, synchronous),
  plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
});

/** A write is on disk when it resolves, so that a bind that was answered outlives a power cut. */
export class Database extends Kysely<Tables> {
  /** For writes that a power cut may lose, which then need not wait for the disk. */
  readonly unsynced: Db;
  private readonly shared: Connection;
  private readonly inTransaction: (work: () => void) => void;
  private lastProbe = { at: -Infinity, diskFailures: 0 };

  constructor(sqlite: Sqlite.Database) {
    const connection = new Connection(sqlite);
    super(configFor(connection, 'FULL'));
    this.unsynced = new Kysely<Tables>(configFor(connection, 'NORMAL'));
    this.shared = connection;
    this.inTransaction = sqlite.transaction((work: () => void) => work()).immediate;
  }

  /** One unsynced transaction of plain statements, for writes too frequent to build each time. */
  writeBatch(write: (prepare: (sql: string) => Sqlite.Statement) => void): Promise<void> {
    const { shared } = this;
    return shared.run(() => {
      shared.setSynchronous('NORMAL');
      this.inTransaction(() => write(sql => shared.prepare(sql)));
    });
  }

  /** Rejects if the disk takes no more writes. Another process's lock is no failure. */
  async checkWritable(): Promise<void> {
    const { shared, lastProbe } = this;
    const now = systemClock.now();
    if (now - lastProbe.at < PROBE_EVERY_MS && shared.diskFailures === lastProbe.diskFailures) {
      return;
    }
    const probe = (): void => {
      shared.prepare('insert into write_probe values (zeroblob(?))').run(PROBE_BYTES);
      shared.prepare('delete from write_probe').run();
    };
    await shared.run(() => {
      try {
        shared.setSynchronous('NORMAL');
        this.inTransaction(probe);
        this.lastProbe = { at: now, diskFailures: shared.diskFailures };
      } catch (error) {
        if (!isBusy(error)) {
          throw error;
        }
      }
    });
  }

  /**
   * Empties the write-ahead log, which still holds old copies of deleted rows. Resolves false if
   * another process is using the log, such as a backup.
   */
  truncateLog(): Promise<boolean> {
    const { sqlite } = this.shared;
    return this.shared.run(() => sqlite.pragma('wal_checkpoint(truncate)', { simple: true }) === 0);
  }

  override async destroy(): Promise<void> {
    await this.shared.run(() => this.shared.sqlite.close());
  }
}
