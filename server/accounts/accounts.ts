/** Ending an account. */
import type { Db } from '../db/tables';

/** Removes every row of the account. Its robots stay registered, free for their next owners. */
export function deleteAccount(db: Db, userId: string): Promise<void> {
  return db.transaction().execute(async transaction => {
    await transaction.deleteFrom('devices').where('ownerId', '=', userId).execute();
    await transaction.deleteFrom('accessories').where('ownedByUserId', '=', userId).execute();
    for (const table of ['sessions', 'pairings', 'supportRequests'] as const) {
      await transaction.deleteFrom(table).where('userId', '=', userId).execute();
    }
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
  });
}
