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
import { secureUrl, subcommand, withDatabase, type DatabaseOptions } from './options';
import { printRecords } from './output';

type MoveOptions = DatabaseOptions & Omit<Move, 'subjects'> & { subjects?: string };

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
  (options: DatabaseOptions) =>
    withDatabase(options, async db => printRecords(await listAccounts(db))),
);

subcommand(accountsCommand, 'sign-out <id>', 'end every session of an account').action(
  (id: string, options: DatabaseOptions) =>
    withDatabase(options, async db => {
      const account = await describeAccount(db, id.trim());
      await printRecords([{ ...account, sessionsEnded: await signOutEverywhere(db, account.id) }]);
    }),
);

subcommand(accountsCommand, 'delete <id>', 'delete an account, and reset its robots').action(
  (id: string, options: DatabaseOptions) =>
    withDatabase(options, async db => {
      const account = await describeAccount(db, id.trim());
      await deleteAccount(db, account.id);
      await printRecords([{ ...account, deleted: true }]);
    }),
);

subcommand(
  accountsCommand,
  'move',
  'carry accounts to another issuer or client, while serve is off',
)
  .requiredOption('--from <url>', 'the issuer that the accounts have now')
  .requiredOption('--to <url>', 'the new issuer', secureUrl)
  .option('--client-id <id>', 'the new client id, if it changes')
  .option('--subjects <file>', 'a JSON object of old subject to new, if the subjects change')
  .action((options: MoveOptions) =>
    withDatabase(options, async db => {
      const { from, to } = options;
      const subjects = options.subjects ? readSubjects(options.subjects) : undefined;
      // A running backend would give the moved owners new, empty accounts.
      const unlock = lockDatabase(options.database);
      const moved = await moveAccounts(db, { ...options, subjects }).finally(unlock);
      await printRecords([{ from, to, moved }]);
    }),
  );

export const supportCommand = new Command('support').description("read owners' support requests");

subcommand(supportCommand, 'list', 'print each request, oldest first').action(
  (options: DatabaseOptions) =>
    withDatabase(options, async db => printRecords(await listSupportRequests(db))),
);
