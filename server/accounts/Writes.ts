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

type Write<Result> = {
  /** Runs in the transaction that stores its result, which a repeat gets if the backend stops. */
  change?: (transaction: Db) => Promise<Result>;
  /** For what must not hold the write lock, such as waiting for a robot. Gives the final result. */
  finish?: (changed: Result) => Promise<Result>;
};

type Answer = { result: unknown } | { code: RefusalCode; message: string };
type Receipt = WriteNumber & Answer;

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

export class Writes {
  private readonly turns = new KeyedQueue();

  constructor(private readonly db: Db) {}

  run<Result>(session: Session, number: WriteNumber | null, write: Write<Result>): Promise<Result> {
    if (!number) {
      return this.apply(session, write, async () => undefined);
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
      return this.apply(session, write, (db, answer) =>
        db
          .updateTable('sessions')
          .set({ receipt: JSON.stringify({ ...number, ...answer }) })
          .where('tokenHash', '=', session.tokenHash)
          .execute(),
      );
    });
  }

  /** The session may have ended while the request was arriving, or waiting for the lock. */
  transaction<T>(session: Session, change: (transaction: Db) => Promise<T>): Promise<T> {
    return this.db.transaction().execute(async transaction => {
      await lastReceipt(transaction, session);
      return change(transaction);
    });
  }

  private async apply<Result>(
    session: Session,
    { change, finish }: Write<Result>,
    saveReceipt: (db: Db, answer: Answer) => Promise<unknown>,
  ): Promise<Result> {
    // A refusal is an answer too: a late copy of the request must not succeed instead.
    const saveFailure = async (error: unknown): Promise<never> => {
      const { code, message } = error instanceof Refusal ? error : new Refusal('internal');
      if (!isStorageFailure(error)) {
        await saveReceipt(this.db, { code, message });
      }
      throw error;
    };
    let result = undefined as Result;
    if (change) {
      await this.transaction(session, async transaction => {
        result = await change(transaction);
        await saveReceipt(transaction, { result });
      }).catch(saveFailure);
    }
    if (finish) {
      result = await (change ? finish(result) : finish(result).catch(saveFailure));
      // The change has been made, so it is answered even if the disk takes no more.
      await saveReceipt(this.db, { result }).catch(() => undefined);
    }
    return result;
  }
}
