/** Tickets, binding and unbinding. Each runs in a transaction with the write lock, so none race. */
import { randomUUID } from 'node:crypto';
import type { Ticket } from '../../protocol/bluetooth';
import type { BindBody, BindResult, KeyReply, PairingBody } from '../../protocol/http';
import { claimProof, hashText, ownerKey, randomHex, ticketMac } from '../../protocol/keys';
import { MAX_DEVICES, TICKET_MS } from '../../protocol/limits';
import { supersedes, type Snapshot } from '../../protocol/settings';
import type { Ownership } from '../../protocol/sockets';
import { MAX_OPEN_PAIRINGS } from '../config';
import { isoTime, type Db, type Tables } from '../db/tables';
import { Refusal } from '../Refusal';
import type { OwnedDevice, StoredDevice } from './Devices';
import type { DeviceWriteBuffer } from './DeviceWriteBuffer';

type DeviceRow = Tables['devices'];

/** Returns the device if the user already owns it, and refuses if they cannot. */
async function checkBindable(db: Db, userId: string, serial: string): Promise<DeviceRow | null> {
  const devices = await db
    .selectFrom('devices')
    .selectAll()
    .where(row => row.or([row('serial', '=', serial), row('ownerId', '=', userId)]))
    .execute();
  const bound = devices.find(device => device.serial === serial);
  if (bound && bound.ownerId !== userId) {
    throw new Refusal('already_bound');
  }
  if (!bound && devices.length >= MAX_DEVICES) {
    throw new Refusal('device_limit');
  }
  return bound ?? null;
}

/** No later ticket has this number, and an unbind resets a robot that holds it. True if it is new. */
async function spendBinding(db: Db, serial: string, binding: number): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('robots')
    .set({ binding })
    .where('serial', '=', serial)
    .where('binding', '<', binding)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

const voidTickets = (db: Db, serial: string): Promise<unknown> =>
  db.deleteFrom('pairings').where('serial', '=', serial).execute();

type Pairing = { ownedId: string } | { ticket: Ticket; proofHash: string };

export async function issueTicket(
  transaction: Db,
  userId: string,
  { serial, nonce, again }: PairingBody,
): Promise<Pairing> {
  const robot = await transaction
    .updateTable('robots')
    .set(row => ({ ticketsIssued: row('ticketsIssued', '+', 1) }))
    .where('serial', '=', serial)
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('unknown_serial'));
  const owned = await checkBindable(transaction, userId, serial);
  if (owned && !again) {
    return { ownedId: owned.id };
  }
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
  const terms = { id: randomHex(16), binding: robot.binding + 1 };
  const proofHash = hashText(claimProof(robot, terms));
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
  // The robot keeps the number even if the owner stops half way, or presses its reset button.
  if (owned) {
    await spendBinding(transaction, serial, terms.binding);
  }
  return { ticket: { ...terms, mac: ticketMac(robot, nonce, terms) }, proofHash };
}

/** Settings that were never put back stay, since the robot has had only its defaults since. */
function settingsToRestore(device: StoredDevice, phones?: Snapshot): string | null {
  const { settings, binding } = device;
  const latest = phones && supersedes(phones, settings, binding) ? phones : settings;
  return device.settingsToRestore ?? (latest && JSON.stringify(latest));
}

/** With no ticket, the owner's bind is a repeat, unless it is a late try at setting up again. */
async function isRepeat(db: Db, owned: DeviceRow, proofHash: string): Promise<boolean> {
  const robot = await db
    .selectFrom('robots')
    .select('binding')
    .where('serial', '=', owned.serial)
    .executeTakeFirstOrThrow();
  return owned.proofHash === proofHash || robot.binding === owned.binding;
}

/** A robot that the user already owns keeps its device, under the ticket's binding. */
export async function bind(
  transaction: Db,
  buffer: DeviceWriteBuffer,
  userId: string,
  { serial, name, proof, settings }: BindBody,
): Promise<BindResult> {
  const owned = await checkBindable(transaction, userId, serial);
  const proofHash = hashText(proof);
  const pairing = await transaction
    .selectFrom('pairings')
    .select('binding')
    .where(row => row.and({ serial, userId, proofHash }))
    .where('expiresAt', '>', isoTime())
    .executeTakeFirst();
  if (!pairing) {
    if (owned && (await isRepeat(transaction, owned, proofHash))) {
      return { deviceId: owned.id, created: false };
    }
    throw new Refusal('invalid_proof');
  }
  const { binding } = pairing;
  const id = owned?.id ?? randomUUID();
  await voidTickets(transaction, serial);
  await spendBinding(transaction, serial, binding);
  if (owned) {
    const toRestore = settingsToRestore(buffer.overlay(owned), settings);
    await transaction
      .updateTable('devices')
      .set({ binding, proofHash, settingsToRestore: toRestore })
      .where('id', '=', id)
      .execute();
  } else {
    const details = { name, bodyColor: 'c1', boundAt: isoTime() } as const;
    await transaction
      .insertInto('devices')
      .values({ id, serial, ownerId: userId, binding, proofHash, ...details })
      .execute();
  }
  return { deviceId: id, created: !owned };
}

/** Removes the device with its settings, and any ticket for setting it up again. */
export async function unbind(transaction: Db, device: OwnedDevice): Promise<void> {
  const { serial } = await transaction
    .deleteFrom('devices')
    .where(row => row.and(device))
    .returning('serial')
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  await voidTickets(transaction, serial);
}

export async function keyOf(db: Db, device: OwnedDevice): Promise<KeyReply> {
  const robot = await db
    .selectFrom('devices')
    .innerJoin('robots', 'robots.serial', 'devices.serial')
    .select(['robots.serial', 'secret', 'devices.binding'])
    .where(row => row.and(device))
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  return { key: ownerKey(robot, robot.binding), binding: robot.binding };
}

/** Takes the word of a connecting robot that holds a ticket, or a later binding than is stored. */
export async function applyOwnership(db: Db, serial: string, held: Ownership): Promise<void> {
  if (held.phase === 'owned' || held.phase === 'free') {
    // Only a restored backup can be behind a robot, and the owner that it names is out of date.
    await db.transaction().execute(async transaction => {
      if (await spendBinding(transaction, serial, held.binding)) {
        await transaction.deleteFrom('devices').where('serial', '=', serial).execute();
        await voidTickets(transaction, serial);
      }
    });
  } else if (held.ticketId) {
    // The robot has taken this ticket, so the proofs of earlier ones lapse.
    const taken = db.selectFrom('pairings').select('sequence').where('id', '=', held.ticketId);
    const earlier = db
      .selectFrom('pairings')
      .select('id')
      .where('serial', '=', serial)
      .where('sequence', '<', taken);
    // Usually there are none, and the greeting then needs no write lock.
    if (await earlier.executeTakeFirst()) {
      await db.deleteFrom('pairings').where('id', 'in', earlier).execute();
    }
  }
}
