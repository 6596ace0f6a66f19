/** Options and helpers that several commands share. */
import { InvalidArgumentError, Option, type Command } from 'commander';
import { DEFAULTS } from '../config';
import { openCurrentDatabase } from '../db/open';
import type { Db } from '../db/tables';
import { printRecords } from './output';

export type DatabaseOptions = { database: string };

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** An option that can also be given as SMART_COMPANION_ plus its name. Its default is in DEFAULTS. */
export function setting(
  flags: string,
  description: string,
  parse: (typed: string) => unknown = String,
): Option {
  const option = new Option(flags, description).argParser(parse);
  const defaults: Record<string, unknown> = DEFAULTS;
  return option
    .env(`SMART_COMPANION_${option.name().replaceAll('-', '_').toUpperCase()}`)
    .default(defaults[option.attributeName()]);
}

export const databaseOption = (): Option => setting('--database <file>', 'the SQLite database');

export type Run<Options> = (
  db: Db,
  argument: string,
  options: Options & DatabaseOptions,
) => Promise<object>;

/** A command's action, which opens the database and prints the record or records that `run` gives. */
export const printing = <Options>(run: Run<Options>) =>
  async function (this: Command): Promise<void> {
    const options = this.opts<Options & DatabaseOptions>();
    const db = openCurrentDatabase(options.database);
    const records = await run(db, this.processedArgs[0], options).finally(() => db.destroy());
    await printRecords([records].flat());
  };

/** Adds a subcommand that takes `--database`. */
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

export function closeOnSignal(close: () => Promise<unknown>): void {
  let closing: Promise<unknown> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      // A log reader that has stopped reading would otherwise keep the process alive.
      closing ??= close().then(() => process.exit(0));
    });
  }
}
