/** Kysely's SQLite dialect, for a database that other processes write to as well. */
import { setTimeout as sleep } from 'node:timers/promises';
import {
  CompiledQuery,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Driver,
  type SqliteDialectConfig,
} from 'kysely';
import { systemClock } from '../../protocol/clock';
import { isBusy } from './errors';

const RETRY_MS = 10;
const LOCK_WAIT_MS = 5000;

type Config = SqliteDialectConfig & { onFailure: () => void };

class SharedFileDriver extends SqliteDriver {
  private lastTurn = Promise.resolve();
  private endTurn?: () => void;

  constructor(private readonly config: Config) {
    super(config);
  }

  /** A plain `begin` fails at its first write if another process has written since it read. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    const connection = await this.takeTurn();
    return {
      executeQuery: query => this.whenUnlocked(() => connection.executeQuery(query)),
      streamQuery: connection.streamQuery.bind(connection),
    };
  }

  override async releaseConnection(): Promise<void> {
    const { endTurn } = this;
    await super.releaseConnection();
    endTurn?.();
  }

  /** Kysely wakes every waiter at each release: 4 s when 10,000 robots return together. */
  private async takeTurn(): Promise<DatabaseConnection> {
    const earlier = this.lastTurn;
    let endTurn;
    this.lastTurn = new Promise(resolve => {
      endTurn = resolve;
    });
    await earlier;
    this.endTurn = endTurn;
    return super.acquireConnection();
  }

  /** SQLite's own wait blocks the process: beside a long lock, each write stops all commands 5 s. */
  private async whenUnlocked<T>(execute: () => Promise<T>): Promise<T> {
    const deadline = systemClock.now() + LOCK_WAIT_MS;
    for (;;) {
      try {
        return await execute();
      } catch (error) {
        if (!isBusy(error) || systemClock.now() >= deadline) {
          this.config.onFailure();
          throw error;
        }
      }
      // No transaction is open, so reads can have the connection meanwhile.
      await this.releaseConnection();
      await sleep(RETRY_MS);
      await this.takeTurn();
    }
  }
}

export class SharedFileDialect extends SqliteDialect {
  constructor(private readonly config: Config) {
    super(config);
  }

  override createDriver(): Driver {
    return new SharedFileDriver(this.config);
  }
}
