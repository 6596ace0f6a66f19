/**
 * SQLite overwrites a row that it deletes, but not the copy that it sometimes left behind when it
 * moved the row earlier. Only rewriting the file removes those.
 */
import { every, systemClock, type Cancel } from '../../protocol/clock';
import type { Db } from './tables';

const CHECK_MS = 5000;
const PAUSE_MS = 3_600_000;

/** Runs `compact` after an account or a device is deleted, at most once an hour. */
export function scheduleCompaction(
  db: Db,
  compact: () => Promise<void>,
  onError: (error: unknown) => void,
): Cancel {
  let pausedUntil = 0;

  const compactIfNeeded = async (): Promise<void> => {
    const last = await db
      .selectFrom('erasures')
      .select('id')
      .orderBy('id', 'desc')
      .limit(1)
      .executeTakeFirst();
    if (last && systemClock.now() >= pausedUntil) {
      pausedUntil = systemClock.now() + PAUSE_MS;
      await compact();
      await db.deleteFrom('erasures').where('id', '<=', last.id).execute();
    }
  };

  return every(systemClock, CHECK_MS, () => {
    compactIfNeeded().catch(onError);
  });
}
