/** The operator's commands for firmware releases. */
import { readFile, realpath, stat } from 'node:fs/promises';
import { Command, InvalidArgumentError, Option } from 'commander';
import * as v from 'valibot';
import { Version } from '../../protocol/fields';
import { MAX_FIRMWARE_BYTES } from '../config';
import { lockFile } from '../db/open';
import type { Db } from '../db/tables';
import { describeRobot } from '../devices/robots';
import {
  describeRelease,
  listReleases,
  offerRelease,
  publishRelease,
  withdrawRelease,
} from '../firmware/releases';
import { subcommand, toSerial, withDatabase, type DatabaseOptions } from './options';
import { printRecords } from './output';

type ReleaseOptions = DatabaseOptions & { to?: string[] };

function toVersion(typed: string): string {
  const parsed = v.safeParse(Version, typed.trim().replace(/^v/i, ''));
  if (!parsed.success) {
    throw new InvalidArgumentError(`${parsed.issues[0].message}.`);
  }
  return parsed.output;
}

/** An empty list, as from an unset variable, must not pass for "every robot". */
function toSerials(typed: string, earlier: string[] = []): string[] {
  const serials = typed.match(/[^\s,]+/g);
  if (!serials) {
    throw new InvalidArgumentError('Give serials, with commas between.');
  }
  return [...earlier, ...serials.map(toSerial)];
}

const serialsOption = (): Option =>
  new Option('--to <serials>', 'offer it to these robots alone').argParser(toSerials);

/** An image is written and deleted in many transactions, so these commands take turns. */
const changeRelease = (
  options: ReleaseOptions,
  change: (db: Db) => Promise<object>,
): Promise<void> =>
  withDatabase(options, async db => {
    // Refuses a mistyped serial.
    await Promise.all(options.to?.map(serial => describeRobot(db, serial)) ?? []);
    const unlock = lockFile(
      `${await realpath(options.database)}.firmware.lock`,
      'Another firmware command is running. Try again once it has ended.',
    );
    await printRecords([await change(db).finally(unlock)]);
  });

export const firmwareCommand = new Command('firmware').description('manage firmware releases');

subcommand(firmwareCommand, 'publish <file>', 'offer an image to robots with an earlier version')
  .requiredOption('--version <x.y.z>', 'the version that the installed image reports', toVersion)
  .requiredOption('--notes <text>', 'the release notes that owners read')
  .addOption(serialsOption())
  .action(async (file: string, options: ReleaseOptions & { version: string; notes: string }) => {
    const { version, notes, to } = options;
    const { size } = await stat(file);
    if (size === 0 || size > MAX_FIRMWARE_BYTES) {
      throw new Error(`${file} has ${size} bytes; an image must have 1 to ${MAX_FIRMWARE_BYTES}.`);
    }
    const image = await readFile(file);
    await changeRelease(options, db => publishRelease(db, version, notes, image, to));
  });

subcommand(firmwareCommand, 'offer', 'change which robots a release is offered to')
  .argument('<version>', 'the version to offer', toVersion)
  .addOption(serialsOption().conflicts('all'))
  .option('--all', 'offer it to every robot')
  .action((version: string, options: ReleaseOptions & { all?: true }) => {
    if (!options.to && !options.all) {
      throw new Error('Give --to with serials, or --all.');
    }
    return changeRelease(options, async db => {
      await offerRelease(db, version, options.to);
      return describeRelease(db, version);
    });
  });

subcommand(firmwareCommand, 'list', 'print each release, from the earliest version').action(
  (options: DatabaseOptions) =>
    withDatabase(options, async db => printRecords(await listReleases(db))),
);

subcommand(firmwareCommand, 'withdraw', 'stop offering a release, and tell its robots to stop')
  .argument('<version>', 'the version to withdraw', toVersion)
  .action((version: string, options: DatabaseOptions) =>
    changeRelease(options, async db => {
      await withdrawRelease(db, version);
      return describeRelease(db, version);
    }),
  );
