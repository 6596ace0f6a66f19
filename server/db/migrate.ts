/** Brings a database to the current format. */
import type Sqlite from 'better-sqlite3';
import { MIGRATIONS } from './migrations';

function pendingMigrations(sqlite: Sqlite.Database): string[] {
  const applied = sqlite.prepare<[], string>('select name from kysely_migration').pluck().all();
  const unknown = applied.find(name => !(name in MIGRATIONS));
  if (unknown) {
    throw new Error(`a later release may have written it, since it has the migration ${unknown}.`);
  }
  return Object.keys(MIGRATIONS).filter(name => !applied.includes(name));
}

/** A current database is only read, so it opens on a full disk and beside a long write. */
export function migrate(sqlite: Sqlite.Database): void {
  sqlite.exec(
    'create table if not exists kysely_migration (name text primary key, timestamp text not null)',
  );
  if (pendingMigrations(sqlite).length === 0) {
    return;
  }
  // Format 1 left deleted rows readable in the file's free space.
  sqlite.exec('vacuum');
  const record = sqlite.prepare('insert into kysely_migration values (?, ?)');
  const applyAll = sqlite.transaction(() => {
    // Read again under the lock, since another process may have migrated meanwhile.
    for (const name of pendingMigrations(sqlite)) {
      MIGRATIONS[name]?.(sqlite);
      record.run(name, new Date().toISOString());
    }
  });
  applyAll.immediate();
}
