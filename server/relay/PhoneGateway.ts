/** The app's live socket: pushes each account's events to its signed-in phones. */
import { every, type Cancel } from '../../protocol/clock';
import { parseJson } from '../../protocol/fields';
import { REQUEST_MS, SILENCE_MS } from '../../protocol/limits';
import type { AccountState, Device } from '../../protocol/records';
import {
  ACCOUNT_DELETED,
  CLOSE_TOO_FAST,
  CLOSE_UNAUTHORIZED,
  LiveUpstream,
  type LiveEvent,
  type Peer,
  type PeerEvents,
  type Presence,
} from '../../protocol/sockets';
import { MAX_LIVE_SOCKETS_PER_ACCOUNT } from '../config';
import { Refusal } from '../Refusal';
import { MessageBudget } from './MessageBudget';
import type { RelayPorts, SignedInUser } from './ports';

export type PhoneGatewayPorts = Pick<RelayPorts, 'clock' | 'authenticate' | 'onError'> & {
  presenceOf: (device: Device) => Presence;
  /** Leads to a call of `publishAccount`. */
  readAccount: (userId: string, heldRevision: number) => Promise<unknown>;
};

type Phone = {
  peer: Peer;
  budget: MessageBudget;
  onAuthenticated?: () => void;
  heardAt: number;
  token?: string;
  user?: SignedInUser;
  /** Of the account state that the phone holds. */
  revision: number;
  hasReady?: boolean;
};

const SWEEP_MS = 5000;

const send = ({ peer }: Phone, event: LiveEvent): void => peer.send(JSON.stringify(event));

export class PhoneGateway {
  private readonly phones = new Set<Phone>();
  private readonly byUser = new Map<string, Set<Phone>>();
  readonly stop: Cancel;

  constructor(private readonly ports: PhoneGatewayPorts) {
    this.stop = every(ports.clock, SWEEP_MS, () => this.dropSilent());
  }

  get count(): number {
    return [...this.byUser.values()].reduce((sum, phones) => sum + phones.size, 0);
  }

  get userIds(): string[] {
    return [...this.byUser.keys()];
  }

  accept(peer: Peer, onAuthenticated?: () => void): PeerEvents {
    const { clock } = this.ports;
    const budget = new MessageBudget(clock);
    const phone: Phone = { peer, budget, onAuthenticated, heardAt: clock.now(), revision: 0 };
    this.phones.add(phone);
    return {
      receive: json => {
        this.receive(phone, json).catch(error => this.handleFailure(phone, error));
      },
      closed: () => this.remove(phone),
    };
  }

  hasPhones(userId: string): boolean {
    return this.byUser.has(userId);
  }

  publishPresence(userId: string, presence: Presence): void {
    const json = JSON.stringify({ type: 'presence', presence } satisfies LiveEvent);
    this.byUser.get(userId)?.forEach(phone => phone.hasReady && phone.peer.send(json));
  }

  /** Sends the state to each phone that holds an earlier one, in `ready` if it has just come. */
  publishAccount(userId: string, account: AccountState): void {
    for (const phone of this.byUser.get(userId) ?? []) {
      const isNews = account.revision > phone.revision;
      phone.revision = Math.max(phone.revision, account.revision);
      if (!phone.hasReady) {
        phone.hasReady = true;
        const robots = account.devices.map(this.ports.presenceOf);
        send(phone, { type: 'ready', robots, account: isNews ? account : undefined });
      } else if (isNews) {
        send(phone, { type: 'changed', account });
      }
    }
  }

  /** Call for sessions that have ended. Asking about each tells whether its account is gone. */
  closeSessions(tokenHashes: Set<string>): void {
    for (const phone of this.phones) {
      if (phone.token && phone.user && tokenHashes.has(phone.user.tokenHash)) {
        this.ports.authenticate(phone.token).catch(error => this.handleFailure(phone, error));
      }
    }
  }

  private async receive(phone: Phone, json: string): Promise<void> {
    if (!this.phones.has(phone)) {
      return;
    }
    if (!phone.budget.spend()) {
      this.drop(phone, CLOSE_TOO_FAST, 'too many messages');
      return;
    }
    const message = parseJson(LiveUpstream, json);
    const isFirst = message?.type === 'auth' && phone.token === undefined;
    if (isFirst) {
      phone.token = message.token;
      phone.revision = message.revision ?? 0;
    } else if (message?.type !== 'ping') {
      return;
    }
    // Checked on every ping too, so that a socket does not outlive its session.
    const user = await this.ports.authenticate(phone.token ?? '');
    phone.heardAt = this.ports.clock.now();
    if (isFirst) {
      phone.user = user;
      phone.onAuthenticated?.();
      await this.subscribe(phone, user.userId);
    } else {
      send(phone, { type: 'pong' });
    }
  }

  private async subscribe(phone: Phone, userId: string): Promise<void> {
    if (!this.phones.has(phone)) {
      return;
    }
    const siblings = this.byUser.get(userId) ?? new Set();
    if (siblings.size >= MAX_LIVE_SOCKETS_PER_ACCOUNT) {
      this.drop(phone, CLOSE_TOO_FAST, 'too many sockets for this account');
      return;
    }
    // Before the read, so that no change falls between the two.
    this.byUser.set(userId, siblings.add(phone));
    await this.ports.readAccount(userId, phone.revision);
  }

  private handleFailure(phone: Phone, error: unknown): void {
    if (error instanceof Refusal && error.code === 'unauthorized') {
      this.drop(phone, CLOSE_UNAUTHORIZED, error.extra?.accountDeleted ? ACCOUNT_DELETED : '');
    } else {
      this.ports.onError(error);
      this.drop(phone);
    }
  }

  private dropSilent(): void {
    const now = this.ports.clock.now();
    for (const phone of this.phones) {
      if (now - phone.heardAt > (phone.user ? SILENCE_MS : REQUEST_MS)) {
        this.drop(phone);
      }
    }
  }

  private drop(phone: Phone, code?: number, reason?: string): void {
    this.remove(phone);
    phone.peer.close(code, reason);
  }

  private remove(phone: Phone): void {
    this.phones.delete(phone);
    const userId = phone.user?.userId ?? '';
    const siblings = this.byUser.get(userId);
    siblings?.delete(phone);
    if (siblings?.size === 0) {
      this.byUser.delete(userId);
    }
  }
}
