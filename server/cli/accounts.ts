/** The operator's commands for accounts and their support requests. */
import { readFileSync } from 'node:fs';
import { Command } from 'commander';
import * as v from 'valibot';
import { parseJson } from '../../protocol/fields';
import {
  deleteAccount,
  describeAccount,
  listAccounts,
  signOutEverywhere,
} from '../accounts/accounts';
import { moveAccounts, type Move } from '../accounts/issuers';
import { listSupportRequests } from '../accounts/support';
import { lockDatabase } from '../db/open';
import { printing, secureUrl, subcommand } from './options';

const Subjects = v.record(v.string(), v.pipe(v.string(), v.nonEmpty()));

function readSubjects(file: string): Map<string, string> {
  // `trim` also drops a byte order mark.
  const subjects = parseJson(Subjects, readFileSync(file, 'utf8').trim());
  if (!subjects) {
    throw new Error(`${file} must hold a JSON object such as {"old subject": "new subject"}.`);
  }
  return new Map(Object.entries(subjects));
}

export const accountsCommand = new Command('accounts').description("manage owners' accounts");

subcommand(accountsCommand, 'list', 'print each account with its robots, oldest first').action(
  printing(db => listAccounts(db)),
);

subcommand(accountsCommand, 'sign-out <id>', 'end every session of an account').action(
  printing(async (db, id) => {
    const account = await describeAccount(db, id.trim());
    return { ...account, sessionsEnded: await signOutEverywhere(db, account.id) };
  }),
);

subcommand(accountsCommand, 'delete <id>', 'delete an account, and reset its robots').action(
  printing(async (db, id) => {
    const account = await describeAccount(db, id.trim());
    await deleteAccount(db, account.id);
    return { ...account, deleted: true };
  }),
);

subcommand(accountsCommand, 'move', 'carry accounts to another issuer or client id')
  .requiredOption('--from <url>', 'the issuer that the accounts have now')
  .requiredOption('--to <url>', 'the new issuer', secureUrl)
  .option('--client-id <id>', 'the new client id, if it changes')
  .option('--subjects <file>', 'a JSON object of old subject to new, if they change', readSubjects)
  .action(
    printing<Move>(async (db, _, move) => {
      // A running backend would give the moved owners new, empty accounts.
      const unlock = lockDatabase(move.database);
      return { from: move.from, to: move.to, moved: await moveAccounts(db, move).finally(unlock) };
    }),
  );

export const supportCommand = new Command('support').description("read owners' support requests");

subcommand(supportCommand, 'list', 'print each request, oldest first').action(
  printing(listSupportRequests),
);
