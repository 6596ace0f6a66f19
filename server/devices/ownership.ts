/** Tickets, binding and unbinding. A transaction holds the write lock, so none can race. */
import { randomUUID } from 'node:crypto';
import type { Ticket } from '../../protocol/bluetooth';
import type { BindBody, PairingBody } from '../../protocol/http';
import { claimProof, hashText, ownerKey, randomHex, ticketMac } from '../../protocol/keys';
import { MAX_DEVICES, TICKET_MS } from '../../protocol/limits';
import { MAX_OPEN_PAIRINGS } from '../config';
import { isoTime, type Db } from '../db/tables';
import { Refusal } from '../Refusal';

/** Returns the device's id if the user already owns it, and refuses if they cannot. */
async function checkBindable(db: Db, userId: string, serial: string): Promise<string | null> {
  const devices = await db
    .selectFrom('devices')
    .select(['id', 'serial', 'ownerId'])
    .where(row => row.or([row('serial', '=', serial), row('ownerId', '=', userId)]))
    .execute();
  const bound = devices.find(device => device.serial === serial);
  if (bound && bound.ownerId !== userId) {
    throw new Refusal('already_bound');
  }
  if (!bound && devices.length >= MAX_DEVICES) {
    throw new Refusal('device_limit');
  }
  return bound?.id ?? null;
}

export type Pairing = { ownedId: string } | { ticket: Ticket; proofHash: string };

export function issueTicket(
  db: Db,
  userId: string,
  { serial, nonce }: PairingBody,
): Promise<Pairing> {
  return db.transaction().execute(async transaction => {
    const robot = await transaction
      .updateTable('robots')
      .set(row => ({ ticketsIssued: row('ticketsIssued', '+', 1) }))
      .where('serial', '=', serial)
      .returningAll()
      .executeTakeFirst();
    if (!robot) {
      throw new Refusal('unknown_serial');
    }
    const ownedId = await checkBindable(transaction, userId, serial);
    if (ownedId) {
      return { ownedId };
    }
    const terms = { id: randomHex(16), binding: robot.binding + 1 };
    const proofHash = hashText(claimProof(robot, terms));
    await transaction.deleteFrom('pairings').where('expiresAt', '<', isoTime()).execute();
    const open = await transaction
      .selectFrom('pairings')
      .select('id')
      .where('userId', '=', userId)
      .where('expiresAt', '<=', isoTime(TICKET_MS))
      .execute();
    if (open.length >= MAX_OPEN_PAIRINGS) {
      throw new Refusal('pairing_limit');
    }
    await transaction
      .insertInto('pairings')
      .values({
        ...terms,
        serial,
        userId,
        proofHash,
        sequence: robot.ticketsIssued,
        expiresAt: isoTime(TICKET_MS),
      })
      .execute();
    return { ticket: { ...terms, mac: ticketMac(robot, nonce, terms) }, proofHash };
  });
}

export type Binding = { deviceId: string; created: boolean };

export function bind(db: Db, userId: string, { serial, name, proof }: BindBody): Promise<Binding> {
  return db.transaction().execute(async transaction => {
    const ownedId = await checkBindable(transaction, userId, serial);
    if (ownedId) {
      return { deviceId: ownedId, created: false };
    }
    const pairing = await transaction
      .selectFrom('pairings')
      .select('binding')
      .where(row => row.and({ serial, userId, proofHash: hashText(proof) }))
      .where('expiresAt', '>', isoTime())
      .executeTakeFirst();
    if (!pairing) {
      throw new Refusal('invalid_proof');
    }
    const { binding } = pairing;
    const id = randomUUID();
    await transaction.deleteFrom('pairings').where('serial', '=', serial).execute();
    await transaction.updateTable('robots').set({ binding }).where('serial', '=', serial).execute();
    await transaction
      .insertInto('devices')
      .values({ id, serial, ownerId: userId, binding, name, bodyColor: 'c1', boundAt: isoTime() })
      .execute();
    return { deviceId: id, created: true };
  });
}

/** Removes the device with its settings. */
export async function unbind(db: Db, ownerId: string, id: string): Promise<void> {
  await db
    .deleteFrom('devices')
    .where(row => row.and({ id, ownerId }))
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

export async function keyOf(db: Db, ownerId: string, id: string): Promise<string> {
  const robot = await db
    .selectFrom('devices')
    .innerJoin('robots', 'robots.serial', 'devices.serial')
    .select(['robots.serial', 'secret', 'devices.binding'])
    .where(row => row.and({ id, ownerId }))
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  return ownerKey(robot, robot.binding);
}
