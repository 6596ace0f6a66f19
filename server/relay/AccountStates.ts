/**
 * Gives each state of an account its revision, and pushes it to the account's phones. A change is
 * found by comparing states, so no writer, in this process or another, has to count its own.
 */
import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { systemClock } from '../../protocol/clock';
import type { AccountState, Device } from '../../protocol/records';
import type { LiveEvent } from '../../protocol/sockets';
import type { AccountData, Devices } from '../devices/Devices';
import { Refusal } from '../Refusal';
import { KeyedQueue } from './KeyedQueue';
import type { Presences } from './Presences';

export type Subscriber = {
  send: (event: LiveEvent) => void;
  /** Of the state that the phone holds, or 0. */
  revision: number;
  hasReady?: boolean;
};

const MAX_ACCOUNTS = 100_000;
const REFRESH_GAP_MS = 1;

/** Settings and the last-seen time have their own order, and travel as presence. */
function fingerprintOf({ devices, accessories }: AccountData): string {
  const revised = devices.map(device => ({ ...device, settings: null, lastSeenAt: null }));
  return hash('sha256', JSON.stringify([revised, accessories]));
}

export class AccountStates {
  private readonly subscribers = new Map<string, Set<Subscriber>>();
  // An earlier read must not finish later, and so give an older state the higher revision.
  private readonly reads = new KeyedQueue();
  private readonly versions = new LRUCache<string, { revision: number; fingerprint: string }>({
    maxSize: MAX_ACCOUNTS,
    sizeCalculation: () => 1,
  });

  constructor(
    private readonly devices: Devices,
    private readonly presences: Presences,
    private readonly onError: (error: unknown) => void,
  ) {}

  /**
   * Revisions follow the time, so that they go on rising after a restart or a restored backup.
   * `heldRevision` is a phone's, which is ahead only if the clock has been set back.
   */
  read(ownerId: string, heldRevision: number = 0): Promise<AccountState> {
    return this.reads.run(ownerId, async () => {
      const data = await this.devices.readAccount(ownerId);
      const fingerprint = fingerprintOf(data);
      let version = this.versions.get(ownerId);
      if (version?.fingerprint !== fingerprint || version.revision < heldRevision) {
        const revision = Math.max(Date.now(), (version?.revision ?? 0) + 1, heldRevision + 1);
        version = { revision, fingerprint };
        this.versions.set(ownerId, version);
      }
      const account = { revision: version.revision, ...data };
      this.subscribers.get(ownerId)?.forEach(phone => this.push(phone, account));
      return account;
    });
  }

  /** Call after anything that may have changed the account. */
  refresh(ownerId: string): void {
    if (this.subscribers.has(ownerId)) {
      // The phones of a deleted account are told as their sockets close.
      this.read(ownerId).catch(error => error instanceof Refusal || this.onError(error));
    }
  }

  /** Takes one account after another, so that commands pass between them. */
  refreshAll(): void {
    [...this.subscribers.keys()].forEach((ownerId, index) => {
      systemClock.after(index * REFRESH_GAP_MS, () => this.refresh(ownerId));
    });
  }

  publishPresence(
    device: Pick<Device, 'id' | 'lastSeenAt' | 'settings'> & { ownerId: string },
  ): void {
    for (const phone of this.subscribers.get(device.ownerId) ?? []) {
      if (phone.hasReady) {
        phone.send({ type: 'presence', presence: this.presences.of(device) });
      }
    }
  }

  countPhones(ownerId: string): number {
    return this.subscribers.get(ownerId)?.size ?? 0;
  }

  /** The phone is added before the read, so that no change falls between the two. */
  async subscribe(ownerId: string, phone: Subscriber): Promise<void> {
    this.subscribers.set(ownerId, (this.subscribers.get(ownerId) ?? new Set()).add(phone));
    await this.read(ownerId, phone.revision);
  }

  unsubscribe(ownerId: string, phone: Subscriber): void {
    const phones = this.subscribers.get(ownerId);
    if (phones?.delete(phone) && phones.size === 0) {
      this.subscribers.delete(ownerId);
    }
  }

  private push(phone: Subscriber, account: AccountState): void {
    const isNews = account.revision > phone.revision;
    phone.revision = Math.max(phone.revision, account.revision);
    if (!phone.hasReady) {
      phone.hasReady = true;
      const robots = account.devices.map(device => this.presences.of(device));
      phone.send({ type: 'ready', robots, account: isNews ? account : undefined });
    } else if (isNews) {
      phone.send({ type: 'changed', account });
    }
  }
}
