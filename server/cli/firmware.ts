/** The operator's commands for firmware releases. */
import { readFile, realpath, stat } from 'node:fs/promises';
import { Command, InvalidArgumentError, Option } from 'commander';
import * as v from 'valibot';
import { Version } from '../../protocol/fields';
import { MAX_FIRMWARE_BYTES } from '../config';
import { lockFile } from '../db/open';
import { describeRobot } from '../devices/robots';
import { listReleases, offerRelease, publishRelease, withdrawRelease } from '../firmware/releases';
import { printing, subcommand, toSerial, type Run } from './options';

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
const changingRelease = <Options>(
  run: Run<Options & { to?: string[] }>,
): ReturnType<typeof printing> =>
  printing<Options & { to?: string[] }>(async (db, argument, options) => {
    // Refuses a mistyped serial.
    await Promise.all(options.to?.map(serial => describeRobot(db, serial)) ?? []);
    const unlock = lockFile(
      `${await realpath(options.database)}.firmware.lock`,
      'Another firmware command is running. Try again once it has ended.',
    );
    return run(db, argument, options).finally(unlock);
  });

export const firmwareCommand = new Command('firmware').description('manage firmware releases');

subcommand(firmwareCommand, 'publish <file>', 'offer an image to robots with an earlier version')
  .requiredOption('--version <x.y.z>', 'the version that the installed image reports', toVersion)
  .requiredOption('--notes <text>', 'the release notes that owners read')
  .addOption(serialsOption())
  .action(
    changingRelease<{ version: string; notes: string }>(
      async (db, file, { version, notes, to }) => {
        const { size } = await stat(file);
        if (size === 0 || size > MAX_FIRMWARE_BYTES) {
          throw new Error(
            `${file} has ${size} bytes; an image must have 1 to ${MAX_FIRMWARE_BYTES}.`,
          );
        }
        return publishRelease(db, version, notes, await readFile(file), to);
      },
    ),
  );

subcommand(firmwareCommand, 'offer', 'change which robots a release is offered to')
  .argument('<version>', 'the version to offer', toVersion)
  .addOption(serialsOption().conflicts('all'))
  .option('--all', 'offer it to every robot')
  .action(
    changingRelease<{ all?: true }>(async (db, version, { to, all }) => {
      if (!to && !all) {
        throw new Error('Give --to with serials, or --all.');
      }
      return offerRelease(db, version, to);
    }),
  );

subcommand(firmwareCommand, 'list', 'print each release, from the earliest version').action(
  printing(listReleases),
);

subcommand(firmwareCommand, 'withdraw', 'stop offering a release, and tell its robots to stop')
  .argument('<version>', 'the version to withdraw', toVersion)
  .action(changingRelease(withdrawRelease));
