/** The operator's commands. Each works while the backend runs. */
import { existsSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { Command, InvalidArgumentError } from 'commander';
import { sql } from 'kysely';
import * as v from 'valibot';
import { Version } from '../../protocol/fields';
import { listSupportRequests } from '../accounts/support';
import { MAX_FIRMWARE_BYTES } from '../config';
import { createPrivateFile } from '../db/open';
import { registerRobots } from '../devices/factory';
import { publishRelease } from '../firmware/releases';
import { databaseOption, existing, wholeNumber, withDatabase } from './options';

type InDatabase = { database: string };

// JSON escapes most control characters; these too could steer the operator's terminal.
const printLine = (record: object): void =>
  console.log(
    JSON.stringify(record).replace(/[\u007f-\u009f]/g, c => `\\u00${c.charCodeAt(0).toString(16)}`),
  );

function version(typed: string): string {
  const parsed = v.safeParse(Version, typed.replace(/^v/i, ''));
  if (!parsed.success) {
    throw new InvalidArgumentError(`${parsed.issues[0].message}.`);
  }
  return parsed.output;
}

const robots = new Command('robots').description('manage factory-registered robots');
robots
  .command('add')
  .description('register robots, and print the serial and secret of each as a line of JSON')
  .option('--count <number>', 'how many', wholeNumber(1, 100_000), 1)
  .addOption(databaseOption())
  .action(({ database, count }: InDatabase & { count: number }) =>
    withDatabase(database, async db => (await registerRobots(db, count)).forEach(printLine)),
  );

const firmware = new Command('firmware').description('manage firmware releases');
firmware
  .command('publish <file>')
  .description('offer a firmware image to every robot with an earlier version')
  .requiredOption('--version <x.y.z>', 'the version that the image reports once installed', version)
  .requiredOption('--notes <text>', 'the release notes that owners read')
  .addOption(databaseOption())
  .action(async (file: string, options: InDatabase & { version: string; notes: string }) => {
    const { size } = await stat(file);
    if (size === 0 || size > MAX_FIRMWARE_BYTES) {
      throw new Error(`${file} has ${size} bytes; an image must have 1 to ${MAX_FIRMWARE_BYTES}.`);
    }
    await withDatabase(existing(options.database), async db =>
      printLine(await publishRelease(db, options.version, options.notes, await readFile(file))),
    );
  });

const support = new Command('support').description("read owners' support requests");
support
  .command('list')
  .description('print each request as a line of JSON, oldest first')
  .addOption(databaseOption())
  .action(({ database }: InDatabase) =>
    withDatabase(existing(database), async db =>
      (await listSupportRequests(db)).forEach(printLine),
    ),
  );

const backup = new Command('backup')
  .description('copy the database, whole and consistent, to a new file')
  .argument('<file>')
  .addOption(databaseOption())
  .action((file: string, { database }: InDatabase) =>
    withDatabase(existing(database), async db => {
      if (existsSync(file)) {
        throw new Error(`${file} already exists. Name a new file.`);
      }
      createPrivateFile(file);
      await sql`vacuum into ${file}`.execute(db);
    }),
  );

export const operatorCommands: Command[] = [robots, firmware, support, backup];
