import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { CamelCasePlugin, Kysely, Migrator, SqliteDialect } from 'kysely';
import { MIGRATIONS } from './migrations';
import type { Db, Tables } from './tables';

/** The database holds the robots' secrets, so only its owner may read it. */
export function createPrivateFile(file: string): void {
  mkdirSync(dirname(file), { recursive: true });
  // Closing any descriptor of a file drops the locks that this process holds on it.
  if (!existsSync(file)) {
    closeSync(openSync(file, 'a', 0o600));
  }
}

/** Opens the database, creating it if need be, and brings it to the current format. */
export async function openDatabase(file: string): Promise<Db> {
  createPrivateFile(file);
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  // A bind that was answered must outlive a power cut.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  const db = new Kysely<Tables>({
    dialect: new SqliteDialect({ database: sqlite }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw new Error(`Cannot open ${file}; a later release may have written it. ${String(error)}`);
  }
  return db;
}
