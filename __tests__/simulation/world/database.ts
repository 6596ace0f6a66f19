/** The backend's database, in memory. Schedules share it, since preparing statements is slow. */
import Sqlite from 'better-sqlite3';
import { DAY_MS, DEFAULTS } from '../../../server/config';
import { Database } from '../../../server/db/Database';
import { migrate } from '../../../server/db/migrate';
import { isoTime } from '../../../server/db/tables';
import { publishRelease } from '../../../server/firmware/releases';
import {
  BINDING,
  HATS,
  IMAGE,
  NEW_VERSION,
  OWNER,
  PHONE_NAMES,
  tokenHash,
  UNITS,
  type Unit,
} from './household';

export const REALM = 'simulation';

export const sqlite = new Sqlite(':memory:');
migrate(sqlite);

export const db = new Database(sqlite);

export const TABLES = sqlite
  .prepare<[], string>(
    "select name from sqlite_schema where type = 'table' and name not like 'sqlite%'",
  )
  .pluck()
  .all();

const statements = new Map<string, Sqlite.Statement>();

export function prepare(sql: string): Sqlite.Statement<unknown[], any> {
  const statement = statements.get(sql) ?? sqlite.prepare(sql);
  statements.set(sql, statement);
  return statement;
}

async function storeHousehold(): Promise<void> {
  const ownerId = OWNER.id;
  const expiresAt = isoTime(DEFAULTS.sessionDays * DAY_MS);
  const rows = {
    users: [{ ...OWNER, realm: REALM }],
    sessions: PHONE_NAMES.map(name => ({ tokenHash: tokenHash(name), userId: ownerId, expiresAt })),
    robots: UNITS.map(({ serial, secret }) => ({
      serial,
      secret,
      binding: BINDING,
      ticketsIssued: 1,
    })),
    devices: UNITS.map(({ id, serial, name }, index) => ({
      ...{ id, serial, name, ownerId, binding: BINDING },
      ...{ bodyColor: 'c1', boundAt: isoTime(index - DAY_MS) },
    })),
    accessories: HATS.map(id => ({ id, ownedByUserId: ownerId })),
  };
  for (const [table, values] of Object.entries(rows)) {
    await db
      .insertInto(table as keyof typeof rows)
      .values(values as never)
      .execute();
  }
  await publishRelease(db, NEW_VERSION, '', IMAGE);
  sqlite.exec('delete from changes');
  TABLES.forEach(table =>
    sqlite.exec(`create temp table first_${table} as select * from ${table}`),
  );
}

let stored: Promise<void> | undefined;

/** Puts every table back to how a schedule starts, with only these robots bound. */
export async function resetDatabase(units: Unit[]): Promise<void> {
  await (stored ??= storeHousehold());
  prepare('begin').run();
  // A table refers only to those made before it, but for a device's lists.
  ['devices', ...TABLES.toReversed()].forEach(table => prepare(`delete from ${table}`).run());
  TABLES.forEach(table => prepare(`insert into ${table} select * from first_${table}`).run());
  UNITS.slice(units.length).forEach(({ id }) =>
    prepare('delete from devices where id = ?').run(id),
  );
  // The triggers have noted all this as changes.
  prepare('delete from changes').run();
  prepare('commit').run();
}
