import { Command } from 'commander';
import { backUpDatabase, requireDatabase } from '../db/open';
import { databaseOption, type DatabaseOptions } from './options';

export const backupCommand = new Command('backup')
  .description('copy the database, whole and consistent, to a new file')
  .argument('<file>')
  .addOption(databaseOption())
  .action((file: string, { database }: DatabaseOptions) => {
    requireDatabase(database);
    backUpDatabase(database, file);
  });
