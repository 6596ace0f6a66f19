/** The operator's commands for the database file. They leave its format as it is. */
import { once } from 'node:events';
import { existsSync, renameSync, rmSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { Worker } from 'node:worker_threads';
import { Command } from 'commander';
import { CURRENT_FORMAT } from '../db/migrate';
import {
  createDatabase,
  createPrivateFile,
  lockDatabase,
  requireDatabase,
  withSqlite,
} from '../db/open';
import { databaseOption, type DatabaseOptions } from './options';
import { printRecords } from './output';

// Left to the end, syncing a 1 GB copy held up the backend's own syncs, and its commands, for 0.5 s.
const KEEP_SYNCING = `
  const fs = require('node:fs');
  const file = fs.openSync(require('node:worker_threads').workerData, 'r+');
  setInterval(() => fs.fdatasyncSync(file), 10);`;

/** `target` appears only once it is whole. Unlike a copy of the pages, it has no deleted rows. */
async function backUp(target: string, { database }: DatabaseOptions): Promise<void> {
  requireDatabase(database);
  if (existsSync(target)) {
    throw new Error(`${target} already exists. Name a new file.`);
  }
  const partial = `${target}.${process.pid}.partial`;
  createPrivateFile(partial);
  const syncer = new Worker(KEEP_SYNCING, { eval: true, workerData: partial });
  try {
    await once(syncer, 'online');
    withSqlite(database, sqlite => {
      sqlite.pragma('synchronous = FULL');
      sqlite.prepare('vacuum into ?').run(partial);
    });
    renameSync(partial, target);
  } finally {
    await syncer.terminate();
    rmSync(partial, { force: true });
    rmSync(`${partial}-journal`, { force: true });
  }
}

/** A deleted row is overwritten, but not a copy that SQLite left behind when it moved the row. */
async function compact({ database }: DatabaseOptions): Promise<void> {
  requireDatabase(database);
  // The rewrite is one long transaction, during which a backend could store nothing.
  const unlock = lockDatabase(database);
  const bytesBefore = statSync(database).size;
  const isLogInUse = withSqlite(database, sqlite => {
    sqlite.pragma('synchronous = FULL');
    return sqlite.exec('vacuum').pragma('wal_checkpoint(truncate)', { simple: true });
  });
  unlock();
  if (isLogInUse) {
    throw new Error('Another process is reading the database. Stop it, and compact again.');
  }
  await printRecords([
    { database: resolve(database), bytesBefore, bytes: statSync(database).size },
  ]);
}

export const initCommand = new Command('init')
  .description('make a new, empty database')
  .addOption(databaseOption())
  .action(({ database }: DatabaseOptions) => {
    createDatabase(database);
    return printRecords([{ database: resolve(database), format: CURRENT_FORMAT }]);
  });

export const backupCommand = new Command('backup')
  .description('copy the database, whole and consistent, to a new file')
  .argument('<file>')
  .addOption(databaseOption())
  .action(backUp);

export const compactCommand = new Command('compact')
  .description('rewrite the file without its free space or traces of deletions, while serve is off')
  .addOption(databaseOption())
  .action(compact);
