/** Session tokens: random, stored hashed, and cached so that a command needs no query. */
import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { SignInReply } from '../../protocol/http';
import type { BackendConfig } from '../config';
import { isoTime, type Db } from '../db/tables';
import type { Identity } from './idTokens';

export type Session = { tokenHash: string; userId: string; expiresAt: number };

const MAX_CACHED = 50_000;
const DAY_MS = 86_400_000;

export class Sessions {
  private readonly cache = new Map<string, Session>();

  constructor(
    private readonly db: Db,
    private readonly config: Pick<BackendConfig, 'realm' | 'sessionDays'>,
  ) {}

  async open({ subject, displayName }: Identity): Promise<SignInReply> {
    const token = randomBytes(32).toString('base64url');
    const expiresAt = isoTime(this.config.sessionDays * DAY_MS);
    return this.db.transaction().execute(async db => {
      const user = await db
        .insertInto('users')
        .values({
          id: randomUUID(),
          realm: this.config.realm,
          providerSubject: subject,
          displayName,
          createdAt: isoTime(),
        })
        .onConflict(known =>
          known.columns(['realm', 'providerSubject']).doUpdateSet({ displayName }),
        )
        .returning(['id', 'providerSubject', 'displayName', 'createdAt'])
        .executeTakeFirstOrThrow();
      await db.deleteFrom('sessions').where('expiresAt', '<', isoTime()).execute();
      await db
        .insertInto('sessions')
        .values({ tokenHash: hash('sha256', token), userId: user.id, expiresAt })
        .execute();
      return { token, expiresAt, user };
    });
  }

  async find(token: string): Promise<Session | null> {
    const tokenHash = hash('sha256', token);
    const session = this.cache.get(tokenHash) ?? (await this.load(tokenHash));
    return session && session.expiresAt > Date.now() ? session : null;
  }

  async revoke({ tokenHash }: Session): Promise<void> {
    await this.db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
  }

  forget(tokenHash: string): void {
    this.cache.delete(tokenHash);
  }

  private async load(tokenHash: string): Promise<Session | null> {
    const row = await this.db
      .selectFrom('sessions')
      .selectAll()
      .where('tokenHash', '=', tokenHash)
      .executeTakeFirst();
    if (!row) {
      return null;
    }
    if (this.cache.size >= MAX_CACHED) {
      this.cache.clear();
    }
    const session = { ...row, expiresAt: Date.parse(row.expiresAt) };
    this.cache.set(tokenHash, session);
    return session;
  }
}
