/** Registers robots before they ship. */
import { randomInt } from 'node:crypto';
import { randomHex, type Factory } from '../../protocol/keys';
import type { Db } from '../db/tables';

// No I, L, O or U: owners read serials off a label.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

const group = (): string =>
  Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

export function registerRobots(db: Db, count: number): Promise<Factory[]> {
  return db.transaction().execute(async transaction => {
    const robots: Factory[] = [];
    while (robots.length < count) {
      const robot = { serial: `SC-${group()}-${group()}-${group()}`, secret: randomHex(32) };
      await transaction
        .insertInto('robots')
        .values({ ...robot, binding: 0, ticketsIssued: 0 })
        .execute();
      robots.push(robot);
    }
    return robots;
  });
}
