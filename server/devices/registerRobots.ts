/** Registers robots before they ship. */
import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { randomHex, type RobotCredentials } from '../../protocol/keys';
import type { Db } from '../db/tables';

// No I, L, O or U: owners read serials off a label.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

const group = (): string =>
  Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** One statement, so that the batch is whole and holds the write lock only briefly. */
export async function registerRobots(db: Db, count: number): Promise<RobotCredentials[]> {
  const robots = Array.from({ length: count }, () => ({
    serial: `SC-${group()}-${group()}-${group()}`,
    secret: randomHex(32),
  }));
  await sql`
    insert into robots (serial, secret, binding, tickets_issued)
    select value ->> 'serial', value ->> 'secret', 0, 0
    from json_each(${JSON.stringify(robots)})`.execute(db);
  return robots;
}

/** Takes back a batch whose secrets never reached the factory. */
export async function unregisterRobots(db: Db, robots: RobotCredentials[]): Promise<void> {
  const serials = JSON.stringify(robots.map(({ serial }) => serial));
  await sql`delete from robots where serial in (select value from json_each(${serials}))`.execute(
    db,
  );
}
