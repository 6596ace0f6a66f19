/**
 * Runs every change to an account. A session keeps the receipt of its last numbered write, so a
 * repeat gets the first answer and a late copy of an earlier write is refused.
 */
import type { RefusalCode, WriteNumber } from '../../protocol/http';
import { isStorageFailure } from '../db/errors';
import { fromJson, type Db } from '../db/tables';
import { Refusal } from '../Refusal';
import { KeyedQueue } from '../relay/KeyedQueue';
import { sessionEnded, type Session } from './Sessions';

/**
 * Runs `change` in a transaction that also stores its result as the receipt. That is what a repeat
 * gets if the backend stops before the write has finished.
 */
export type Commit<Result> = (change: (transaction: Db) => Promise<Result>) => Promise<Result>;
export type Write<Result> = (commit: Commit<Result>) => Promise<Result>;

type Answer = { result: unknown } | { code: RefusalCode; message: string };
type Receipt = WriteNumber & Answer;

function failureOf(error: unknown): Answer {
  const { code, message } = error instanceof Refusal ? error : new Refusal('internal');
  return { code, message };
}

/** Refuses if the session has ended. */
async function lastReceipt(db: Db, { tokenHash }: Session): Promise<Receipt | null> {
  const row = await db
    .selectFrom('sessions')
    .select('receipt')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!row) {
    throw await sessionEnded(db, tokenHash);
  }
  return fromJson<Receipt>(row.receipt);
}

async function saveReceipt(db: Db, { tokenHash }: Session, receipt: Receipt): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ receipt: JSON.stringify(receipt) })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export class Writes {
  private readonly turns = new KeyedQueue();

  constructor(private readonly db: Db) {}

  run<Result>(session: Session, number: WriteNumber | null, write: Write<Result>): Promise<Result> {
    if (!number) {
      return write(change => this.transaction(session, change));
    }
    return this.turns.run(session.tokenHash, async () => {
      const last = await lastReceipt(this.db, session);
      if (last?.id === number.id) {
        if ('code' in last) {
          throw new Refusal(last.code, last.message);
        }
        return last.result as Result;
      }
      if (last && number.number <= last.number) {
        throw new Refusal('overtaken', undefined, { extra: { lastNumber: last.number } });
      }
      return this.runOnce(session, number, write);
    });
  }

  /** The session may have ended while the request was arriving, or waiting for the lock. */
  transaction<T>(session: Session, change: (transaction: Db) => Promise<T>): Promise<T> {
    return this.db.transaction().execute(async transaction => {
      await lastReceipt(transaction, session);
      return change(transaction);
    });
  }

  private async runOnce<Result>(
    session: Session,
    number: WriteNumber,
    write: Write<Result>,
  ): Promise<Result> {
    let committed: { result: Result } | undefined;
    const commit: Commit<Result> = async change => {
      committed = await this.transaction(session, async transaction => {
        const result = await change(transaction);
        await saveReceipt(transaction, session, { ...number, result });
        return { result };
      });
      return committed.result;
    };
    const result = await write(commit).catch(async error => {
      // A refusal is an answer too: a late copy of the request must not succeed instead.
      if (!committed && !isStorageFailure(error)) {
        await saveReceipt(this.db, session, { ...number, ...failureOf(error) });
      }
      throw error;
    });
    if (result !== committed?.result) {
      // The change has been made, so it is answered even if the disk takes no more.
      await saveReceipt(this.db, session, { ...number, result }).catch(() => undefined);
    }
    return result;
  }
}
