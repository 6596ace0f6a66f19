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

export class ChangeWatcher {
  private appliedId = 0;
  private deletedId = 0;
  private cleaning?: Promise<void>;
  readonly stop: Cancel;

  constructor(
    private readonly db: Database,
    private readonly sessions: Sessions,
    private readonly relay: Relay,
    private readonly onError: (error: unknown) => void,
  ) {
    this.stop = every(systemClock, POLL_MS, () => {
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
    this.cleanUp();
    await Promise.all(resets);
  }

  /** In the background, since it needs the write lock. The next poll retries what fails. */
  private cleanUp(): void {
    this.cleaning ??= this.deleteApplied()
      .catch(this.onError)
      .finally(() => {
        this.cleaning = undefined;
      });
  }

  private async deleteApplied(): Promise<void> {
    const { appliedId } = this;
    if (appliedId > this.deletedId) {
      const { unsynced } = this.db;
      const deleted = await unsynced
        .deleteFrom('changes')
        .where('id', '<=', appliedId)
        .returning('kind')
        .execute();
      this.deletedId = appliedId;
      // Until a checkpoint, the file and its log still hold what was deleted.
      if (deleted.some(({ kind }) => kind === 'account_deleted' || kind === 'device_removed')) {
        await sql`pragma wal_checkpoint(truncate)`.execute(unsynced);
      }
    }
  }
}
