/** The accessories that an account owns, and which robots wear them. */
import { ACCESSORIES, accessoryById } from '../../protocol/catalog/accessories';
import type { Accessory } from '../../protocol/records';
import type { Db, Tables } from '../db/tables';
import { Refusal } from '../Refusal';

export async function listAccessories(db: Db, ownedByUserId: string): Promise<Accessory[]> {
  const owned = await db
    .selectFrom('accessories')
    .select('id')
    .where('ownedByUserId', '=', ownedByUserId)
    .execute();
  return ACCESSORIES.filter(art => owned.some(({ id }) => id === art.id)).map(
    ({ id, names, kind }) => ({ id, name: names.en, kind, ownedByUserId }),
  );
}

export async function setOwned(
  db: Db,
  accessory: Tables['accessories'],
  owned: boolean,
): Promise<void> {
  if (!accessoryById(accessory.id)) {
    throw new Refusal('not_found', 'The catalogue has no such accessory.');
  }
  const change = owned
    ? db
        .insertInto('accessories')
        .values(accessory)
        .onConflict(known => known.doNothing())
    : db.deleteFrom('accessories').where(row => row.and(accessory));
  await change.execute();
}

export async function setFitted(
  db: Db,
  fit: Tables['fittedAccessories'],
  fitted: boolean,
): Promise<void> {
  await db
    .selectFrom('accessories')
    .innerJoin('devices', 'devices.ownerId', 'accessories.ownedByUserId')
    .select('devices.id')
    .where('ownedByUserId', '=', fit.ownedByUserId)
    .where('accessories.id', '=', fit.accessoryId)
    .where('devices.id', '=', fit.deviceId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  const change = fitted
    ? db
        .insertInto('fittedAccessories')
        .values(fit)
        .onConflict(known => known.doNothing())
    : db.deleteFrom('fittedAccessories').where(row => row.and(fit));
  await change.execute();
}
