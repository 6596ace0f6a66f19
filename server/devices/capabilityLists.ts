/**
 * Robots' wake words, languages and voices. Equal lists are stored once, under a hash of their
 * content, so what one robot calls its lists cannot change another's. Triggers remove unused ones.
 */
import { hashCapabilities } from '../../protocol/capabilities';
import type { Capabilities } from '../../protocol/settings';
import type { Db } from '../db/tables';
import { Refusal } from '../Refusal';

export async function saveCapabilities(
  db: Db,
  deviceId: string,
  { id, ...lists }: Capabilities,
): Promise<void> {
  const hash = hashCapabilities(lists);
  const names = { capabilitiesHash: hash, capabilitiesId: id ?? null };
  const isOutOfDate = async (reader: Db): Promise<boolean> => {
    const stored = await reader
      .selectFrom('devices')
      .select(['capabilitiesHash', 'capabilitiesId'])
      .where('id', '=', deviceId)
      .executeTakeFirst();
    return !!stored && (stored.capabilitiesHash !== hash || stored.capabilitiesId !== (id ?? null));
  };
  // A robot with no pages sends its lists in every greeting, which should need no write.
  if (!(await isOutOfDate(db))) {
    return;
  }
  await db.transaction().execute(async transaction => {
    if (await isOutOfDate(transaction)) {
      await transaction
        .insertInto('capabilityLists')
        .values({ hash, content: JSON.stringify(lists) })
        .onConflict(known => known.doNothing())
        .execute();
      await transaction.updateTable('devices').set(names).where('id', '=', deviceId).execute();
    }
  });
}

/** The lists as JSON, if one of this account's devices names them. */
export async function readCapabilities(db: Db, ownerId: string, hash: string): Promise<string> {
  const { content } = await db
    .selectFrom('devices')
    .innerJoin('capabilityLists', 'hash', 'capabilitiesHash')
    .select('content')
    .where(row => row.and({ ownerId, hash }))
    .limit(1)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  return content;
}
