/** Options and helpers that several commands share. */
import { existsSync } from 'node:fs';
import { InvalidArgumentError, Option } from 'commander';
import { DEFAULTS } from '../config';
import { openDatabase } from '../db/open';
import type { Db } from '../db/tables';

/** An option that can also be given as SMART_COMPANION_ plus its name. */
export function setting(flags: string, description: string): Option {
  const option = new Option(flags, description);
  return option.env(`SMART_COMPANION_${option.name().replaceAll('-', '_').toUpperCase()}`);
}

export const databaseOption = (): Option =>
  setting('--database <file>', 'the SQLite database').default(DEFAULTS.database);

export const wholeNumber =
  (min: number, max: number) =>
  (typed: string): number => {
    if (!/^\d+$/.test(typed.trim()) || Number(typed) < min || Number(typed) > max) {
      throw new InvalidArgumentError(`Give a whole number from ${min} to ${max}.`);
    }
    return Number(typed);
  };

export async function withDatabase(file: string, work: (db: Db) => Promise<void>): Promise<void> {
  const db = await openDatabase(file);
  await work(db).finally(() => db.destroy());
}

/** A mistyped path would otherwise become a new, empty database. */
export function existing(file: string): string {
  if (!existsSync(file)) {
    throw new Error(`There is no database at ${file}. Name it with --database.`);
  }
  return file;
}

export function closeOnSignal(close: () => Promise<unknown>): void {
  let closing: Promise<unknown> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= close()));
  }
}
