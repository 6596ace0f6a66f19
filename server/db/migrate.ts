/** Brings a database to the current format. */
import type Sqlite from 'better-sqlite3';
import { MIGRATIONS } from './migrations';

export const CURRENT_FORMAT = Object.keys(MIGRATIONS).length;

/** The number of migrations that the file has had, which is 0 unless it is a backend's. */
export function formatOf(sqlite: Sqlite.Database): number {
  const isOurs = sqlite
    .prepare("select 1 from sqlite_schema where name = 'kysely_migration'")
    .get();
  const applied = isOurs
    ? sqlite.prepare<[], string>('select name from kysely_migration').pluck().all()
    : [];
  const unknown = applied.find(name => !(name in MIGRATIONS));
  if (unknown) {
    throw new Error(`a later release may have written it, since it has the migration ${unknown}.`);
  }
  return applied.length;
}

/** One transaction, so that a failure leaves a file that the earlier release still opens. */
export function migrate(sqlite: Sqlite.Database): void {
  const format = formatOf(sqlite);
  // Format 1 left deleted rows readable in the file's free space.
  if (format === 1) {
    sqlite.exec('vacuum');
  }
  const applyAll = sqlite.transaction(() => {
    sqlite.exec(
      'create table if not exists kysely_migration (name text primary key, timestamp text not null)',
    );
    const record = sqlite.prepare('insert into kysely_migration values (?, ?)');
    for (const [name, apply] of Object.entries(MIGRATIONS).slice(format)) {
      apply(sqlite);
      record.run(name, new Date().toISOString());
    }
  });
  // A current database is only read, so it opens on a full disk and beside a long write.
  if (format < CURRENT_FORMAT) {
    applyAll.immediate();
  }
}
