/** The accessories that an account owns, and which robots wear them. */
import { ACCESSORIES, accessoryById } from '../../protocol/catalog/accessories';
import type { Db, Tables } from '../db/tables';
import { Refusal } from '../Refusal';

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

/** A robot wears one hat and one pair of glasses, so fitting either takes off the last. */
function replacedBy(accessoryId: string): string[] {
  const kind = accessoryById(accessoryId)?.kind;
  return ACCESSORIES.filter(art => art.kind === kind && kind !== 'other').map(art => art.id);
}

export async function setFitted(
  transaction: Db,
  fit: Tables['fittedAccessories'],
  fitted: boolean,
): Promise<void> {
  const { deviceId, ownedByUserId, accessoryId } = fit;
  await transaction
    .selectFrom('accessories')
    .innerJoin('devices', 'devices.ownerId', 'accessories.ownedByUserId')
    .select('devices.id')
    .where('ownedByUserId', '=', ownedByUserId)
    .where('accessories.id', '=', accessoryId)
    .where('devices.id', '=', deviceId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  await transaction
    .deleteFrom('fittedAccessories')
    .where('deviceId', '=', deviceId)
    .where('accessoryId', 'in', [accessoryId, ...(fitted ? replacedBy(accessoryId) : [])])
    .execute();
  if (fitted) {
    await transaction.insertInto('fittedAccessories').values(fit).execute();
  }
}
