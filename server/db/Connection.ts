/** The process's one SQLite connection. It waits for other processes' locks without blocking. */
import { setTimeout as sleep } from 'node:timers/promises';
import type Sqlite from 'better-sqlite3';
import { Refusal } from '../Refusal';

/** `FULL` syncs each commit to disk. `NORMAL` outlives a crash, but maybe not a power cut. */
export type Synchronous = 'FULL' | 'NORMAL';

const RETRY_MS = 20;
const LOCK_WAIT_MS = 5000;
const MAX_STATEMENTS = 200;

const hasCode = (error: unknown, code: RegExp): boolean =>
  code.test(String((error as { code?: unknown }).code));

export const isBusy = (error: unknown): boolean => hasCode(error, /^SQLITE_BUSY/);

export const isDiskFailure = (error: unknown): boolean =>
  hasCode(error, /^SQLITE_(FULL|IOERR|READONLY|CANTOPEN)/);

export class Connection {
  /** How many statements the disk has failed, so that the health check notices at once. */
  diskFailures = 0;
  private readonly statements = new Map<string, Sqlite.Statement>();
  private synchronous?: Synchronous;
  /** Resolves when the open transaction ends. Other callers' statements must stay out of it. */
  private transaction?: Promise<void>;

  constructor(readonly sqlite: Sqlite.Database) {
    sqlite.pragma('busy_timeout = 0');
  }

  prepare(sql: string): Sqlite.Statement {
    let statement = this.statements.get(sql);
    if (!statement) {
      if (this.statements.size >= MAX_STATEMENTS) {
        this.statements.clear();
      }
      statement = this.sqlite.prepare(sql);
      this.statements.set(sql, statement);
    }
    return statement;
  }

  /** Runs `work` now, and turns a failure of the disk into a refusal. */
  attempt<T>(work: () => T): T {
    try {
      return work();
    } catch (error) {
      if (!isDiskFailure(error)) {
        throw error;
      }
      this.diskFailures += 1;
      throw new Refusal('storage_unavailable', undefined, { cause: error });
    }
  }

  /** Runs `work` outside any transaction, and again later if another process has the lock. */
  async run<T>(work: () => T): Promise<T> {
    for (let waitedMs = 0; ; waitedMs += RETRY_MS) {
      while (this.transaction) {
        await this.transaction;
      }
      try {
        return this.attempt(work);
      } catch (error) {
        if (!isBusy(error)) {
          throw error;
        }
        if (waitedMs >= LOCK_WAIT_MS) {
          throw new Refusal('storage_unavailable', undefined, { cause: error });
        }
      }
      await sleep(RETRY_MS);
    }
  }

  setSynchronous(synchronous: Synchronous): void {
    if (this.synchronous !== synchronous) {
      this.sqlite.pragma(`synchronous = ${synchronous}`);
      this.synchronous = synchronous;
    }
  }

  /** Takes the write lock at once. Call the result after the commit or the rollback. */
  begin(synchronous: Synchronous): Promise<() => void> {
    return this.run(() => {
      this.setSynchronous(synchronous);
      this.prepare('begin immediate').run();
      let resolveTransaction: () => void;
      this.transaction = new Promise(resolve => {
        resolveTransaction = resolve;
      });
      return () => {
        this.transaction = undefined;
        resolveTransaction();
      };
    });
  }
}
