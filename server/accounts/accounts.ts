/** Finding, signing out and deleting accounts. */
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/tables';

export type AccountRecord = {
  id: string;
  displayName: string;
  providerSubject: string;
  createdAt: string;
  serials: string[];
};

/** The serials of the robots of the query's row of `users`, as a JSON array. */
export const serialsOfUser: RawBuilder<string> = sql`
  (select json_group_array(serial order by serial) from devices where owner_id = users.id)`;

/** Oldest first. */
export async function listAccounts(db: Db, id?: string): Promise<AccountRecord[]> {
  const rows = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'providerSubject', 'createdAt', serialsOfUser.as('serials')])
    .where(user => user.and({ id }))
    .orderBy('createdAt')
    .execute();
  return rows.map(row => ({ ...row, serials: JSON.parse(row.serials) as string[] }));
}

export async function describeAccount(db: Db, id: string): Promise<AccountRecord> {
  const [account] = await listAccounts(db, id);
  if (!account) {
    throw new Error(`No account has the id ${id}. "accounts list" gives each one's.`);
  }
  return account;
}

/** Returns how many sessions have ended. */
export async function signOutEverywhere(db: Db, userId: string): Promise<number> {
  const { numDeletedRows } = await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}

/**
 * Removes every row of the account, and gives the ids of its devices. Its robots stay registered,
 * free for their next owners. Its tokens' hashes are kept, so that its phones can be told.
 */
export async function deleteAccountRows(transaction: Db, userId: string): Promise<string[]> {
  const columns = ['tokenHash', 'expiresAt'] as const;
  await transaction
    .insertInto('deletedSessions')
    .columns(columns)
    .expression(transaction.selectFrom('sessions').select(columns).where('userId', '=', userId))
    .execute();
  const devices = await transaction
    .deleteFrom('devices')
    .where('ownerId', '=', userId)
    .returning('id')
    .execute();
  await transaction.deleteFrom('accessories').where('ownedByUserId', '=', userId).execute();
  for (const table of ['sessions', 'pairings', 'supportRequests'] as const) {
    await transaction.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await transaction.deleteFrom('users').where('id', '=', userId).execute();
  return devices.map(({ id }) => id);
}

export async function deleteAccount(db: Db, userId: string): Promise<void> {
  await db.transaction().execute(transaction => deleteAccountRows(transaction, userId));
}
