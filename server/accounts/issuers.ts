/** An account is an issuer and a subject, so a change to either has to carry the accounts over. */
import type Sqlite from 'better-sqlite3';
import type { Db } from '../db/tables';

const hasAccounts = (sqlite: Sqlite.Database, issuer: string): boolean =>
  !!sqlite.prepare('select 1 from users where realm = ?').get(issuer);

/** Reads every format, since it runs before a migration. */
export function checkIssuer(sqlite: Sqlite.Database, issuer: string): void {
  const other = sqlite.prepare('select realm from users').pluck().get();
  if (other && !hasAccounts(sqlite, issuer)) {
    throw new Error(
      `The accounts in this database belong to the issuer ${other}, not ${issuer}. ` +
        'Set that issuer again, or carry the accounts over with: ' +
        `smart-companion accounts move --from ${other} --to ${issuer}`,
    );
  }
}

/** Some providers give each client other subjects. Stores the client id if nobody depends on one. */
export function checkClientId(sqlite: Sqlite.Database, issuer: string, clientId: string): void {
  const stored = sqlite
    .prepare('select client_id from client_ids where realm = ?')
    .pluck()
    .get(issuer);
  if (stored === clientId) {
    return;
  }
  if (stored && hasAccounts(sqlite, issuer)) {
    throw new Error(
      `The accounts in this database belong to the client id ${stored}, not ${clientId}. ` +
        'Set that client id again, or carry the accounts over with: ' +
        `smart-companion accounts move --from ${issuer} --to ${issuer} --client-id ${clientId} ` +
        '(add --subjects FILE if the provider gives each client other subjects, as Entra does).',
    );
  }
  sqlite.prepare('replace into client_ids values (?, ?)').run(issuer, clientId);
}

export type Move = {
  from: string;
  to: string;
  clientId?: string;
  /** The new subject of each account to move. Without it, all keep their own. */
  subjects?: Map<string, string>;
};

export function moveAccounts(db: Db, { from, to, clientId, subjects }: Move): Promise<number> {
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
    if (clientId) {
      await transaction.replaceInto('clientIds').values({ realm: to, clientId }).execute();
    }
    return moving.length;
  });
}
