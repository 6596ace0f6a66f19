/** Opening, locking and copying the database file. */
import {
  closeSync,
  existsSync,
  mkdirSync,
  openSync,
  realpathSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { isBusy } from './Connection';
import { Database } from './Database';
import { migrate } from './migrate';

/** The database holds the robots' secrets, so only its owner may read it. */
function createPrivateFile(file: string): void {
  mkdirSync(dirname(file), { recursive: true });
  // Closing any descriptor of a file drops the locks that this process holds on it.
  if (!existsSync(file)) {
    closeSync(openSync(file, 'a', 0o600));
  }
}

/** Opens the database, creating it if need be, and brings it to the current format. */
export function openDatabase(file: string): Database {
  createPrivateFile(file);
  const sqlite = new Sqlite(file);
  try {
    sqlite.pragma('journal_mode = WAL');
    sqlite.pragma('synchronous = FULL');
    sqlite.pragma('foreign_keys = ON');
    // Overwrites what is deleted, so that a deleted account cannot be read out of the file.
    sqlite.pragma('secure_delete = ON');
    // A checkpoint blocks for tens of milliseconds, so `serve` does them sooner, on another thread.
    sqlite.pragma('wal_autocheckpoint = 8000');
    migrate(sqlite);
  } catch (error) {
    sqlite.close();
    throw new Error(`Cannot open ${file}: ${(error as Error).message}`, { cause: error });
  }
  return new Database(sqlite);
}

function hasMigrations(file: string): boolean {
  const sqlite = new Sqlite(file, { fileMustExist: true });
  try {
    return !!sqlite.prepare("select 1 from sqlite_schema where name = 'kysely_migration'").get();
  } finally {
    sqlite.close();
  }
}

/** A mistyped path would otherwise become a new, empty database. */
export function requireDatabase(file: string): void {
  if (!existsSync(file) || !hasMigrations(file)) {
    throw new Error(
      `There is no database at ${file}. Name it with --database, or run "serve" once to create it.`,
    );
  }
}

/**
 * Takes the lock that only one backend of a database can hold, and returns its release. The
 * operating system holds it on a file beside the database, so a crash releases it too.
 */
export function lockDatabase(file: string): () => void {
  createPrivateFile(file);
  const lockFile = `${realpathSync(file)}.lock`;
  createPrivateFile(lockFile);
  const lock = new Sqlite(lockFile, { timeout: 0 });
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('begin exclusive');
  } catch (error) {
    lock.close();
    throw isBusy(error)
      ? new Error(`A backend is already running on ${file}. Stop it first.`)
      : error;
  }
  return () => lock.close();
}

/** Copies the database in the format that it has. `target` appears only once it is whole. */
export function backUpDatabase(file: string, target: string): void {
  if (existsSync(target)) {
    throw new Error(`${target} already exists. Name a new file.`);
  }
  const partial = `${target}.${process.pid}.partial`;
  const sqlite = new Sqlite(file, { fileMustExist: true });
  try {
    createPrivateFile(partial);
    sqlite.pragma('synchronous = FULL');
    sqlite.prepare('vacuum into ?').run(partial);
    renameSync(partial, target);
  } finally {
    sqlite.close();
    rmSync(partial, { force: true });
    rmSync(`${partial}-journal`, { force: true });
  }
}
