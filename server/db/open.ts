/** Making, opening and locking the database file. */
import { closeSync, existsSync, mkdirSync, openSync, realpathSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import { checkClientId, checkIssuer } from '../accounts/issuers';
import type { BackendConfig } from '../config';
import { Database } from './Database';
import { isBusy } from './errors';
import { CURRENT_FORMAT, formatOf, migrate } from './migrate';

/** The database holds the robots' secrets, so only its owner may read it. */
export function createPrivateFile(file: string): void {
  mkdirSync(dirname(file), { recursive: true });
  // Closing any descriptor of a file drops the locks that this process holds on it.
  if (!existsSync(file)) {
    closeSync(openSync(file, 'a', 0o600));
  }
}

/** Gives `work` a plain connection, which leaves the file as it finds it. */
export function withSqlite<T>(file: string, work: (sqlite: Sqlite.Database) => T): T {
  const sqlite = new Sqlite(file, { fileMustExist: true });
  try {
    return work(sqlite);
  } finally {
    sqlite.close();
  }
}

/** `FULL` syncs each commit to disk. `NORMAL` outlives a crash, but maybe not a power cut. */
function configure(sqlite: Sqlite.Database, synchronous: 'FULL' | 'NORMAL'): Sqlite.Database {
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma(`synchronous = ${synchronous}`);
  // Overwrites what is deleted, so that a deleted account cannot be read out of the file.
  sqlite.pragma('secure_delete = ON');
  return sqlite;
}

const connect = (file: string, onClosed?: () => void): Database =>
  new Database(
    configure(new Sqlite(file), 'FULL'),
    configure(new Sqlite(file), 'NORMAL'),
    onClosed,
  );

export function createDatabase(file: string): void {
  if (existsSync(file)) {
    throw new Error(`${resolve(file)} already exists, and was left as it is.`);
  }
  createPrivateFile(file);
  withSqlite(file, sqlite => migrate(configure(sqlite, 'FULL')));
}

/** Returns the format. A mistyped path would otherwise become a backend with no accounts. */
export function requireDatabase(file: string): number {
  let format: number;
  try {
    format = existsSync(file) ? withSqlite(file, formatOf) : 0;
  } catch (error) {
    throw new Error(`Cannot open ${resolve(file)}: ${(error as Error).message}`, { cause: error });
  }
  if (format === 0) {
    throw new Error(
      `There is no database at ${resolve(file)}. ` +
        'Name yours with --database, or make a new, empty one with "smart-companion init".',
    );
  }
  return format;
}

/** For the operator's commands. They never migrate: the file may be an older backend's. */
export function openCurrentDatabase(file: string): Database {
  const format = requireDatabase(file);
  if (format < CURRENT_FORMAT) {
    throw new Error(
      `${resolve(file)} has format ${format}, and was left as it is. Use the release that wrote ` +
        `it, or back it up and run "serve", which migrates it to format ${CURRENT_FORMAT}.`,
    );
  }
  return connect(file);
}

/** Returns the lock's release. The operating system holds it, so a crash releases it too. */
export function lockFile(file: string, refusal: string): () => void {
  createPrivateFile(file);
  const lock = new Sqlite(file, { timeout: 0 });
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('begin exclusive');
  } catch (error) {
    lock.close();
    throw isBusy(error) ? new Error(refusal) : error;
  }
  return () => lock.close();
}

/** Sockets and sessions are held in memory, so a second backend would not see the first's. */
export const lockDatabase = (file: string): (() => void) =>
  lockFile(
    `${realpathSync(file)}.lock`,
    `A backend is already running on ${resolve(file)}. Stop it first.`,
  );

/** Makes or migrates the database once the checks pass, and holds its lock until `destroy`. */
export function openBackendDatabase({ database, realm, clientId }: BackendConfig): Database {
  if (!existsSync(database)) {
    createDatabase(database);
  }
  const unlock = lockDatabase(database);
  try {
    withSqlite(database, sqlite => {
      checkIssuer(sqlite, realm);
      migrate(configure(sqlite, 'FULL'));
      // Older formats name no client id, so this refuses no file that was just migrated.
      checkClientId(sqlite, realm, clientId);
    });
    return connect(database, unlock);
  } catch (error) {
    unlock();
    throw error;
  }
}
