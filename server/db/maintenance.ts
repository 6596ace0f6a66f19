/** A worker thread of `serve`, for the database's slow upkeep. It posts each failure to its parent. */
import { parentPort, workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

const CHECK_MS = 250;
const CHECKPOINT_PAGES = 2000;
const COMPACT_PAUSE_MS = 3_600_000;
const FAILURE_PAUSE_MS = 60_000;

const sqlite = new Sqlite(workerData as string, { fileMustExist: true });
sqlite.pragma('synchronous = FULL');
let compactAt = 0;

/** Copies the write-ahead log into the database, before a write on the main thread has to. */
function checkpoint(): void {
  const [wal] = sqlite.pragma('wal_checkpoint(noop)') as { log: number; checkpointed: number }[];
  if (wal && wal.log >= CHECKPOINT_PAGES && wal.checkpointed < wal.log) {
    sqlite.pragma('wal_checkpoint(passive)');
  }
}

/**
 * SQLite overwrites a row that it deletes, but not the copy that it sometimes left behind when it
 * moved the row earlier. Only rewriting the file removes those.
 */
function compact(): void {
  const lastErasure = sqlite.prepare('select max(id) from erasures').pluck().get();
  if (lastErasure === null || performance.now() < compactAt) {
    return;
  }
  compactAt = performance.now() + COMPACT_PAUSE_MS;
  sqlite.exec('vacuum');
  // The copying needs no write lock, which truncating takes.
  sqlite.pragma('wal_checkpoint(passive)');
  if (sqlite.pragma('wal_checkpoint(truncate)', { simple: true }) === 0) {
    sqlite.prepare('delete from erasures where id <= ?').run(lastErasure);
  }
}

function maintain(): void {
  let pauseMs = CHECK_MS;
  try {
    checkpoint();
    compact();
  } catch (error) {
    parentPort?.postMessage(String(error));
    pauseMs = FAILURE_PAUSE_MS;
  }
  timer = setTimeout(maintain, pauseMs);
}

let timer = setTimeout(maintain, CHECK_MS);

parentPort?.once('message', () => {
  clearTimeout(timer);
  sqlite.close();
});
