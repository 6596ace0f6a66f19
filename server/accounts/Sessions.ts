/** Session tokens: random, stored hashed, and cached so that a command needs no query. */
import { hash, randomBytes, randomUUID } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import type { SignInReply } from '../../protocol/http';
import { DAY_MS, type BackendConfig } from '../config';
import type { Database } from '../db/Database';
import { isoTime, type Db } from '../db/tables';
import { accountDeleted, Refusal } from '../Refusal';
import type { VerifiedIdToken } from './idTokens';

export type Session = { tokenHash: string; userId: string; expiresAt: number };

const MAX_CACHED = 50_000;
/** A session in use is extended this often, and not at each request. */
const EXTEND_EVERY_MS = 3_600_000;
const EXPIRED_PER_SIGN_IN = 100;

/** An ID token opens one session, so that a copy of the request cannot open another. */
async function spendNonce(db: Db, { nonceHash, expiresAt }: VerifiedIdToken): Promise<void> {
  const yesterday = (Date.now() - DAY_MS) / 1000;
  await db.deleteFrom('usedNonces').where('expiresAt', '<', yesterday).execute();
  await db
    .insertInto('usedNonces')
    .values({ nonceHash, expiresAt })
    .onConflict(used => used.doNothing())
    .returning('nonceHash')
    .executeTakeFirstOrThrow(
      () => new Refusal('invalid_id_token', 'The ID token has been used already.'),
    );
}

async function deleteExpired(db: Db): Promise<void> {
  for (const table of ['sessions', 'deletedSessions'] as const) {
    const expired = db.selectFrom(table).select('tokenHash').where('expiresAt', '<', isoTime());
    await db
      .deleteFrom(table)
      .where('tokenHash', 'in', expired.limit(EXPIRED_PER_SIGN_IN))
      .execute();
  }
}

/** The refusal for a token that has no session, which says if its account was deleted. */
export async function sessionEnded(db: Db, tokenHash: string): Promise<Refusal> {
  const deleted = await db
    .selectFrom('deletedSessions')
    .select('tokenHash')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  return deleted ? accountDeleted() : new Refusal('unauthorized');
}

export class Sessions {
  private readonly cache = new LRUCache<string, Session>({
    maxSize: MAX_CACHED,
    sizeCalculation: () => 1,
  });
  private readonly lifetimeMs: number;

  constructor(
    private readonly db: Database,
    private readonly config: Pick<BackendConfig, 'realm' | 'sessionDays'>,
    private readonly onError: (error: unknown) => void,
  ) {
    this.lifetimeMs = config.sessionDays * DAY_MS;
  }

  create(idToken: VerifiedIdToken): Promise<SignInReply> {
    const { subject, displayName } = idToken;
    const token = randomBytes(32).toString('base64url');
    const expiresAt = isoTime(this.lifetimeMs);
    return this.db.transaction().execute(async db => {
      await spendNonce(db, idToken);
      const user = await db
        .insertInto('users')
        .values({
          id: randomUUID(),
          realm: this.config.realm,
          providerSubject: subject,
          displayName: displayName ?? subject,
          createdAt: isoTime(),
        })
        .onConflict(known =>
          known
            .columns(['realm', 'providerSubject'])
            .doUpdateSet({ displayName, providerSubject: subject }),
        )
        .returning(['id', 'providerSubject', 'displayName', 'createdAt'])
        .executeTakeFirstOrThrow();
      await deleteExpired(db);
      await db
        .insertInto('sessions')
        .values({ tokenHash: hash('sha256', token), userId: user.id, expiresAt })
        .execute();
      return { token, expiresAt, user };
    });
  }

  /** Finding a session counts as using it. */
  async find(token: string): Promise<Session | null> {
    const tokenHash = hash('sha256', token);
    const session = this.cache.get(tokenHash) ?? (await this.load(tokenHash));
    const now = Date.now();
    if (!session || session.expiresAt <= now) {
      return null;
    }
    if (now + this.lifetimeMs - session.expiresAt > EXTEND_EVERY_MS) {
      session.expiresAt = now + this.lifetimeMs;
      // Not awaited, so that a locked or full database holds up no request.
      this.saveExpiry(session).catch(this.onError);
    }
    return session;
  }

  async require(token: string): Promise<Session> {
    const session = await this.find(token);
    if (!session) {
      throw await sessionEnded(this.db, hash('sha256', token));
    }
    return session;
  }

  /** A session that has ended is not. */
  isCached({ tokenHash }: Session): boolean {
    return this.cache.has(tokenHash);
  }

  async revoke({ tokenHash }: Session): Promise<void> {
    await this.db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
  }

  /** Call when the session's row has been deleted. */
  evict(tokenHash: string): void {
    this.cache.delete(tokenHash);
  }

  private async saveExpiry({ tokenHash, expiresAt }: Session): Promise<void> {
    await this.db.unsynced
      .updateTable('sessions')
      .set({ expiresAt: new Date(expiresAt).toISOString() })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }

  private async load(tokenHash: string): Promise<Session | null> {
    const row = await this.db
      .selectFrom('sessions')
      .select(['tokenHash', 'userId', 'expiresAt'])
      .where('tokenHash', '=', tokenHash)
      .executeTakeFirst();
    if (!row) {
      return null;
    }
    const session = { ...row, expiresAt: Date.parse(row.expiresAt) };
    this.cache.set(tokenHash, session);
    return session;
  }
}
