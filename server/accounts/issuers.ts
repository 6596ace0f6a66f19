/** An account is an issuer and a subject, so a change of issuer has to carry the accounts over. */
import type { Db } from '../db/tables';

export async function checkIssuer(db: Db, issuer: string): Promise<void> {
  const realms = db.selectFrom('users').select('realm').limit(1);
  const other = await realms.executeTakeFirst();
  if (other && !(await realms.where('realm', '=', issuer).executeTakeFirst())) {
    throw new Error(
      `The accounts in this database belong to the issuer ${other.realm}, not ${issuer}. ` +
        'Set that issuer again, or carry the accounts over with: ' +
        `smart-companion accounts move --from ${other.realm} --to ${issuer}`,
    );
  }
}

/** `subjects` gives the new subject of each account to move. Without it, all keep their own. */
export function moveAccounts(
  db: Db,
  from: string,
  to: string,
  subjects?: Map<string, string>,
): Promise<number> {
  return db.transaction().execute(async transaction => {
    const users = transaction.selectFrom('users').select(['id', 'providerSubject']);
    const moving = (await users.where('realm', '=', from).execute()).filter(
      user => !subjects || subjects.has(user.providerSubject),
    );
    if (moving.length === 0) {
      throw new Error(`There is no account to move from the issuer ${from}.`);
    }
    for (const user of moving) {
      const providerSubject = subjects?.get(user.providerSubject) ?? user.providerSubject;
      const moved = { realm: to, providerSubject };
      const taken = await users.where(row => row.and(moved)).executeTakeFirst();
      if (taken && taken.id !== user.id) {
        throw new Error(
          `Nothing was moved: the accounts ${user.id} and ${taken.id} would be one person's. ` +
            'Delete one of them first.',
        );
      }
      await transaction.updateTable('users').set(moved).where('id', '=', user.id).execute();
    }
    return moving.length;
  });
}
