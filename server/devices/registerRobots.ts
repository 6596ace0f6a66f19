/** Registers robots before they ship. */
import { randomInt } from 'node:crypto';
import { randomHex, type RobotCredentials } from '../../protocol/keys';
import { inBatches } from '../db/inBatches';
import type { Db } from '../db/tables';
import { RobotListError, type ListedRobot } from './robotList';

// No I, L, O or U: owners read serials off a label.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const ROBOTS_PER_WRITE = 500;

const group = (): string =>
  Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** In the order of the table's index, so that each batch rewrites few of its pages. */
const bySerial = (a: RobotCredentials, b: RobotCredentials): number =>
  a.serial < b.serial ? -1 : 1;

const insertRobots = (db: Db, robots: RobotCredentials[]): Promise<void> =>
  inBatches(robots.toSorted(bySerial), ROBOTS_PER_WRITE, batch =>
    db
      .insertInto('robots')
      .values(batch.map(({ serial, secret }) => ({ serial, secret, binding: 0, ticketsIssued: 0 })))
      .execute(),
  );

function deleteRobots(db: Db, robots: RobotCredentials[]): Promise<void> {
  const serials = robots.map(({ serial }) => serial).sort();
  return inBatches(serials, ROBOTS_PER_WRITE, batch =>
    db.deleteFrom('robots').where('serial', 'in', batch).execute(),
  );
}

/** `deliver` gets the secrets once all are stored. If either step fails, the robots are taken back. */
export async function registerRobots(
  db: Db,
  count: number,
  deliver?: (robots: RobotCredentials[]) => Promise<void>,
): Promise<RobotCredentials[]> {
  const robots = Array.from({ length: count }, () => ({
    serial: `SC-${group()}-${group()}-${group()}`,
    secret: randomHex(32),
  }));
  try {
    await insertRobots(db, robots);
    await deliver?.(robots);
  } catch (error) {
    const outcome = await deleteRobots(db, robots).then(
      () => 'No robot was registered.',
      () => 'Some robots may stay registered, unused.',
    );
    throw new Error(`${(error as Error).message}. ${outcome} Discard any output.`);
  }
  return robots;
}

/** Returns how many were new. A registered robot keeps its owner, so an import can be repeated. */
export async function importRobots(db: Db, robots: ListedRobot[]): Promise<number> {
  const missing: RobotCredentials[] = [];
  for (const { serial, secret, line } of robots) {
    const known = await db
      .selectFrom('robots')
      .select('secret')
      .where('serial', '=', serial)
      .executeTakeFirst();
    if (!known) {
      missing.push({ serial, secret });
    } else if (known.secret !== secret) {
      throw new RobotListError(line, `${serial} is already registered with another secret.`);
    }
  }
  await insertRobots(db, missing);
  return missing.length;
}
