/** The operator's commands for robots. */
import { Command } from 'commander';
import type { Db } from '../db/tables';
import { registerRobots, unregisterRobots } from '../devices/registerRobots';
import { describeRobot, releaseRobot } from '../devices/robots';
import { subcommand, wholeNumber, withDatabase, type DatabaseOptions } from './options';
import { printRecords } from './output';

/** Owners read serials out and type them in lower case. */
const toSerial = (typed: string): string => typed.trim().toUpperCase();

/** Stores first, so that no secret is printed that the database lacks. */
async function addRobots(db: Db, count: number): Promise<void> {
  const robots = await registerRobots(db, count);
  try {
    await printRecords(robots);
  } catch (error) {
    const cause = `The output could not be written (${(error as Error).message}).`;
    await unregisterRobots(db, robots).catch(() => {
      throw new Error(`${cause} Discard it. Its robots stay registered, unused.`);
    });
    throw new Error(`${cause} No robot was registered, so discard what was written.`);
  }
}

export const robotsCommand = new Command('robots').description('manage factory-registered robots');

subcommand(robotsCommand, 'add', 'register robots, and print the serial and secret of each')
  .option('--count <number>', 'how many', wholeNumber(1, 100_000), 1)
  .action((options: DatabaseOptions & { count: number }) =>
    withDatabase(options, db => addRobots(db, options.count)),
  );

subcommand(
  robotsCommand,
  'show <serial>',
  'print a robot and its owner, without its secret',
).action((serial: string, options: DatabaseOptions) =>
  withDatabase(options, async db => printRecords([await describeRobot(db, toSerial(serial))])),
);

subcommand(robotsCommand, 'release <serial>', 'unbind and reset a robot for its next owner').action(
  (typed: string, options: DatabaseOptions) =>
    withDatabase(options, async db => {
      const { serial, ownerId } = await describeRobot(db, toSerial(typed));
      await releaseRobot(db, serial);
      await printRecords([{ ...(await describeRobot(db, serial)), releasedFrom: ownerId }]);
    }),
);
