/** The operator's commands for robots. */
import { readFileSync } from 'node:fs';
import { Command } from 'commander';
import { importRobots, registerRobots } from '../devices/registerRobots';
import { readRobotList } from '../devices/robotList';
import { describeRobot, releaseRobot } from '../devices/robots';
import { printing, subcommand, toSerial, wholeNumber } from './options';
import { printRecords } from './output';

export const robotsCommand = new Command('robots').description('manage factory-registered robots');

subcommand(robotsCommand, 'add', 'register robots, and print the serial and secret of each')
  .option('--count <number>', 'how many', wholeNumber(1, 100_000), 1)
  .action(
    // It prints them itself, so that it can take them back if that fails.
    printing<{ count: number }>((db, _, { count }) =>
      registerRobots(db, count, printRecords).then(() => []),
    ),
  );

subcommand(robotsCommand, 'import <file>', 'register a list of serials and secrets').action(
  printing(async (db, file) => {
    const robots = readRobotList(readFileSync(file));
    const imported = await importRobots(db, robots);
    return { imported, alreadyRegistered: robots.length - imported };
  }),
);

subcommand(robotsCommand, 'show <serial>', 'print a robot, its owner and its last update').action(
  printing((db, serial) => describeRobot(db, toSerial(serial))),
);

subcommand(robotsCommand, 'release <serial>', 'unbind and reset a robot for its next owner').action(
  printing(async (db, typed) => {
    const { serial, ownerId } = await describeRobot(db, toSerial(typed));
    await releaseRobot(db, serial);
    return { ...(await describeRobot(db, serial)), releasedFrom: ownerId };
  }),
);
