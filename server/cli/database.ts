/** The operator's commands for the database file. Neither changes its format. */
import { Command } from 'commander';
import { backUpDatabase, compactDatabase, requireDatabase } from '../db/open';
import { databaseOption, type DatabaseOptions } from './options';

export const backupCommand = new Command('backup')
  .description('copy the database, whole and consistent, to a new file')
  .argument('<file>')
  .addOption(databaseOption())
  .action((file: string, { database }: DatabaseOptions) => {
    requireDatabase(database);
    backUpDatabase(database, file);
  });

export const compactCommand = new Command('compact')
  .description('rewrite the database without its free space; serve does this after deletions')
  .addOption(databaseOption())
  .action(({ database }: DatabaseOptions) => {
    requireDatabase(database);
    compactDatabase(database);
  });
