/** Gives each schedule its own copy of the household's database, in memory. */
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
  type Unit,
} from './household';

export const REALM = 'simulation';

const images = new Map<number, Buffer>();

async function createImage(units: Unit[]): Promise<Buffer> {
  const sqlite = new Sqlite(':memory:');
  migrate(sqlite);
  const db = new Database(sqlite);
  await db
    .insertInto('users')
    .values({ ...OWNER, realm: REALM })
    .execute();
  for (const name of PHONE_NAMES) {
    const expiresAt = isoTime(DEFAULTS.sessionDays * DAY_MS);
    const session = { tokenHash: tokenHash(name), userId: OWNER.id, expiresAt };
    await db.insertInto('sessions').values(session).execute();
  }
  for (const [index, { id, serial, secret, name }] of units.entries()) {
    const robot = { serial, binding: BINDING };
    const boundAt = isoTime(index - DAY_MS);
    await db
      .insertInto('robots')
      .values({ ...robot, secret, ticketsIssued: 1 })
      .execute();
    await db
      .insertInto('devices')
      .values({ ...robot, id, name, boundAt, ownerId: OWNER.id, bodyColor: 'c1' })
      .execute();
  }
  const hats = HATS.map(id => ({ id, ownedByUserId: OWNER.id }));
  await db.insertInto('accessories').values(hats).execute();
  await publishRelease(db, NEW_VERSION, '', IMAGE);
  await db.deleteFrom('changes').execute();
  return sqlite.serialize();
}

export async function openHousehold(units: Unit[]): Promise<Sqlite.Database> {
  const image = images.get(units.length) ?? (await createImage(units));
  images.set(units.length, image);
  return new Sqlite(image);
}
