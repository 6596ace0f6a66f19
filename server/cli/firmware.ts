/** The operator's commands for firmware releases. */
import { readFile, stat } from 'node:fs/promises';
import { Command, InvalidArgumentError } from 'commander';
import * as v from 'valibot';
import { Version } from '../../protocol/fields';
import { MAX_FIRMWARE_BYTES } from '../config';
import { listReleases, publishRelease, withdrawRelease } from '../firmware/releases';
import { subcommand, withDatabase, type DatabaseOptions } from './options';
import { printRecords } from './output';

type PublishOptions = DatabaseOptions & { version: string; notes: string };

function toVersion(typed: string): string {
  const parsed = v.safeParse(Version, typed.trim().replace(/^v/i, ''));
  if (!parsed.success) {
    throw new InvalidArgumentError(`${parsed.issues[0].message}.`);
  }
  return parsed.output;
}

export const firmwareCommand = new Command('firmware').description('manage firmware releases');

subcommand(
  firmwareCommand,
  'publish <file>',
  'offer an image to every robot with an earlier version',
)
  .requiredOption(
    '--version <x.y.z>',
    'the version that the image reports once installed',
    toVersion,
  )
  .requiredOption('--notes <text>', 'the release notes that owners read')
  .action(async (file: string, options: PublishOptions) => {
    const { size } = await stat(file);
    if (size === 0 || size > MAX_FIRMWARE_BYTES) {
      throw new Error(`${file} has ${size} bytes; an image must have 1 to ${MAX_FIRMWARE_BYTES}.`);
    }
    const image = await readFile(file);
    await withDatabase(options, async db =>
      printRecords([await publishRelease(db, options.version, options.notes, image)]),
    );
  });

subcommand(firmwareCommand, 'list', 'print each release, from the earliest version').action(
  (options: DatabaseOptions) =>
    withDatabase(options, async db => printRecords(await listReleases(db))),
);

subcommand(firmwareCommand, 'withdraw', 'stop offering a release, and fail its running jobs')
  .argument('<version>', 'the version to withdraw', toVersion)
  .action((version: string, options: DatabaseOptions) =>
    withDatabase(options, async db => printRecords([await withdrawRelease(db, version)])),
  );
