/** Applies the `changes` table to what the backend holds in memory, whoever wrote it. */
import { every, systemClock, type Cancel } from '../protocol/clock';
import type { Sessions } from './accounts/Sessions';
import type { Db } from './db/tables';
import type { Relay } from './relay/createRelay';

const POLL_MS = 500;

export class ChangeWatcher {
  private appliedId = 0;
  readonly stop: Cancel;

  constructor(
    private readonly db: Db,
    private readonly sessions: Sessions,
    private readonly relay: Relay,
    onError: (error: unknown) => void,
  ) {
    this.stop = every(systemClock, POLL_MS, () => this.apply().catch(onError));
  }

  async apply(): Promise<void> {
    const { feed, gateway } = this.relay;
    const rows = await this.db
      .selectFrom('changes')
      .selectAll()
      .where('id', '>', this.appliedId)
      .execute();
    this.appliedId = rows.at(-1)?.id ?? this.appliedId;
    const ended = new Set(rows.filter(row => row.kind === 'session_ended').map(row => row.subject));
    ended.forEach(tokenHash => this.sessions.forget(tokenHash));
    feed.signOut(ended);
    const removed = rows.filter(row => row.kind === 'device_removed');
    for (const { ownerId } of removed) {
      if (ownerId) {
        feed.publish(ownerId, { type: 'changed' });
      }
    }
    await Promise.all(removed.map(row => gateway.deviceRemoved(row.subject)));
  }
}
