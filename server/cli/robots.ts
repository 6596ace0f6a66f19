/** The operator's commands for robots. */
import { readFileSync } from 'node:fs';
import { Command } from 'commander';
import { importRobots, registerRobots } from '../devices/registerRobots';
import { readRobotList } from '../devices/robotList';
import { describeRobot, releaseRobot } from '../devices/robots';
import { subcommand, toSerial, wholeNumber, withDatabase, type DatabaseOptions } from './options';
import { printRecords } from './output';

export const robotsCommand = new Command('robots').description('manage factory-registered robots');

subcommand(robotsCommand, 'add', 'register robots, and print the serial and secret of each')
  .option('--count <number>', 'how many', wholeNumber(1, 100_000), 1)
  .action((options: DatabaseOptions & { count: number }) =>
    withDatabase(options, db => registerRobots(db, options.count, printRecords)),
  );

subcommand(
  robotsCommand,
  'import <file>',
  'register what add printed, or a CSV of serial,secret',
).action((file: string, options: DatabaseOptions) =>
  withDatabase(options, async db => {
    const robots = readRobotList(readFileSync(file));
    const imported = await importRobots(db, robots);
    await printRecords([{ imported, alreadyRegistered: robots.length - imported }]);
  }),
);

subcommand(
  robotsCommand,
  'show <serial>',
  'print a robot, its owner and its last firmware job',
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
