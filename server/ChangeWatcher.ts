/**
 * Brings what the backend holds in memory in line with the database. Triggers fill the `changes`
 * table, so this works the same whether a route, an operator's command or plain SQL made the change.
 */
import { sql } from 'kysely';
import { every, systemClock, type Cancel } from '../protocol/clock';
import type { Sessions } from './accounts/Sessions';
import type { Database } from './db/Database';
import type { Tables } from './db/tables';
import type { AccountStates } from './relay/AccountStates';
import type { FirmwareJobs } from './relay/FirmwareJobs';
import type { PhoneGateway } from './relay/PhoneGateway';
import type { RobotGateway } from './relay/RobotGateway';

type Relay = {
  accounts: AccountStates;
  firmware: FirmwareJobs;
  phones: PhoneGateway;
  robots: RobotGateway;
};

const POLL_MS = 250;
// Litestream keeps the log in use for good, and empties it itself.
const CHECKPOINT_TRIES = 20;

export class ChangeWatcher {
  private appliedId = 0;
  private checkpointTries = 0;
  readonly stop: Cancel;

  constructor(
    private readonly db: Database,
    private readonly sessions: Sessions,
    private readonly relay: Relay,
    private readonly onError: (error: unknown) => void,
  ) {
    this.stop = every(systemClock, POLL_MS, () => {
      this.eraseDeleted().catch(onError);
      this.apply().catch(onError);
    });
  }

  /** A route calls this after its own write, so that the change holds when it answers. */
  async apply(): Promise<void> {
    const { accounts, firmware, phones, robots } = this.relay;
    const changes = await this.db
      .selectFrom('changes')
      .selectAll()
      .where('id', '>', this.appliedId)
      .orderBy('id')
      .execute();
    if (changes.length === 0) {
      return;
    }
    this.appliedId = Math.max(this.appliedId, changes.at(-1)?.id ?? 0);
    const ofKind = (kind: Tables['changes']['kind']): typeof changes =>
      changes.filter(change => change.kind === kind);

    const endedSessions = new Set(ofKind('session_ended').map(({ subject }) => subject));
    if (endedSessions.size > 0) {
      endedSessions.forEach(tokenHash => this.sessions.evict(tokenHash));
      phones.closeSessions(endedSessions);
    }
    if (ofKind('release_changed').length > 0) {
      accounts.refreshAll();
      firmware.cancelWithdrawn().catch(this.onError);
    }
    const removedDevices = ofKind('device_removed');
    const resets = removedDevices.map(({ subject }) => robots.tellUnbound(subject));
    for (const { ownerId } of removedDevices) {
      if (ownerId) {
        accounts.refresh(ownerId);
      }
    }
    if (removedDevices.length + ofKind('account_deleted').length > 0) {
      this.checkpointTries = CHECKPOINT_TRIES;
    }
    // Not awaited, since it needs the write lock.
    const applied = this.db.unsynced.deleteFrom('changes').where('id', '<=', this.appliedId);
    applied.execute().catch(this.onError);
    await Promise.all(resets);
  }

  /** Until a checkpoint, the file and its log hold what was deleted. Another process can block one. */
  private async eraseDeleted(): Promise<void> {
    if (this.checkpointTries > 0) {
      const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(
        this.db,
      );
      this.checkpointTries = rows[0]?.busy ? this.checkpointTries - 1 : 0;
    }
  }
}
