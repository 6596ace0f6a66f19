/** Options and helpers that several commands share. */
import { InvalidArgumentError, Option, type Command } from 'commander';
import { DEFAULTS } from '../config';
import type { Database } from '../db/Database';
import { openCurrentDatabase } from '../db/open';

export type DatabaseOptions = { database: string };

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** An option that can also be given as SMART_COMPANION_ plus its name. */
export function setting(flags: string, description: string): Option {
  const option = new Option(flags, description);
  return option.env(`SMART_COMPANION_${option.name().replaceAll('-', '_').toUpperCase()}`);
}

export const databaseOption = (): Option =>
  setting('--database <file>', 'the SQLite database').default(DEFAULTS.database);

/** Adds a subcommand that works on the database. */
export const subcommand = (parent: Command, usage: string, description: string): Command =>
  parent.command(usage).description(description).addOption(databaseOption());

/** Owners read serials out and type them in lower case. */
export const toSerial = (typed: string): string => typed.trim().toUpperCase();

export const wholeNumber =
  (min: number, max: number) =>
  (typed: string): number => {
    if (!/^\d+$/.test(typed.trim()) || Number(typed) < min || Number(typed) > max) {
      throw new InvalidArgumentError(`Give a whole number from ${min} to ${max}.`);
    }
    return Number(typed);
  };

/** Anything fetched over plain HTTP could be anyone's. An empty value counts as missing. */
export function secureUrl(typed: string): string {
  const url = URL.parse(typed);
  const secure =
    url?.protocol === 'https:' || (url?.protocol === 'http:' && LOOPBACK.includes(url.hostname));
  if (typed && !secure) {
    throw new InvalidArgumentError('Give an https URL.');
  }
  return typed;
}

export async function withDatabase(
  { database }: DatabaseOptions,
  work: (db: Database) => Promise<unknown>,
): Promise<void> {
  const db = openCurrentDatabase(database);
  await work(db).finally(() => db.destroy());
}

export function closeOnSignal(close: () => Promise<unknown>): void {
  let closing: Promise<unknown> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      // A log reader that has stopped reading would otherwise keep the process alive.
      closing ??= close().then(() => process.exit(0));
    });
  }
}
