/**
 * Gives each state of an account its revision, and pushes it to the account's phones. A change is
 * found by comparing states, so no writer, in this process or another, has to count its own.
 */
import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import type { AccountState } from '../../protocol/records';
import { Refusal } from '../Refusal';
import { KeyedQueue } from './KeyedQueue';
import type { PhoneGateway } from './PhoneGateway';
import type { AccountData, RelayPorts } from './ports';

export type AccountStatesPorts = Pick<RelayPorts, 'clock' | 'devices' | 'onError'> & {
  phones: Pick<PhoneGateway, 'hasPhones' | 'userIds' | 'publishAccount'>;
};

type Version = { revision: number; fingerprint: string };

const MAX_ACCOUNTS = 100_000;
const REFRESH_GAP_MS = 1;

/** Settings and the last-seen time have their own order, and travel as presence. */
function fingerprintOf({ devices, accessories }: AccountData): string {
  const revised = devices.map(device => ({ ...device, settings: null, lastSeenAt: null }));
  return hash('sha256', JSON.stringify([revised, accessories]));
}

export class AccountStates {
  // An earlier read must not finish later, and so give an older state the higher revision.
  private readonly reads = new KeyedQueue();
  private readonly versions = new LRUCache<string, Version>({
    maxSize: MAX_ACCOUNTS,
    sizeCalculation: () => 1,
  });

  constructor(private readonly ports: AccountStatesPorts) {}

  /**
   * Revisions follow the time, so that they go on rising after a restart or a restored backup.
   * `heldRevision` is a phone's, which is ahead only if the clock has been set back.
   */
  read(ownerId: string, heldRevision: number = 0): Promise<AccountState> {
    return this.reads.run(ownerId, async () => {
      const data = await this.ports.devices.readAccount(ownerId);
      const fingerprint = fingerprintOf(data);
      let version = this.versions.get(ownerId);
      if (version?.fingerprint !== fingerprint || version.revision < heldRevision) {
        const revision = Math.max(Date.now(), (version?.revision ?? 0) + 1, heldRevision + 1);
        version = { revision, fingerprint };
        this.versions.set(ownerId, version);
      }
      const account = { revision: version.revision, ...data };
      this.ports.phones.publishAccount(ownerId, account);
      return account;
    });
  }

  /** Call after anything that may have changed the account. */
  refresh(ownerId: string): void {
    if (this.ports.phones.hasPhones(ownerId)) {
      this.read(ownerId).catch(error => {
        // The phones of a deleted account are told as their sockets close.
        if (!(error instanceof Refusal)) {
          this.ports.onError(error);
        }
      });
    }
  }

  /** Takes one account after another, so that commands pass between them. */
  refreshAll(): void {
    this.ports.phones.userIds.forEach((ownerId, index) => {
      this.ports.clock.after(index * REFRESH_GAP_MS, () => this.refresh(ownerId));
    });
  }
}
