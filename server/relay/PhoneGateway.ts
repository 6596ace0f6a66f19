/** The app's live socket: checks each phone's session, and subscribes it to its account. */
import { every, systemClock, type Cancel } from '../../protocol/clock';
import { parseJson } from '../../protocol/fields';
import { REQUEST_MS, SILENCE_MS } from '../../protocol/limits';
import {
  ACCOUNT_DELETED,
  CLOSE_TOO_FAST,
  CLOSE_UNAUTHORIZED,
  LiveUpstream,
  type Peer,
  type PeerEvents,
} from '../../protocol/sockets';
import type { Session, Sessions } from '../accounts/Sessions';
import { MAX_LIVE_SOCKETS_PER_ACCOUNT } from '../config';
import { Refusal } from '../Refusal';
import type { AccountStates, Subscriber } from './AccountStates';
import { MessageBudget } from './MessageBudget';

type Phone = Subscriber & {
  close: Peer['close'];
  budget: MessageBudget;
  heardAt: number;
  token?: string;
  session?: Session;
};

const SWEEP_MS = 5000;

export class PhoneGateway {
  private readonly phones = new Set<Phone>();
  readonly stop: Cancel = every(systemClock, SWEEP_MS, () => this.dropSilent());

  constructor(
    private readonly sessions: Sessions,
    private readonly accounts: AccountStates,
    private readonly onError: (error: unknown) => void,
  ) {}

  get count(): number {
    return [...this.phones].filter(phone => phone.session).length;
  }

  accept({ send, close }: Peer): PeerEvents {
    const phone: Phone = {
      send: event => send(JSON.stringify(event)),
      close,
      revision: 0,
      budget: new MessageBudget(),
      heardAt: systemClock.now(),
    };
    this.phones.add(phone);
    return {
      receive: json => {
        this.receive(phone, json).catch(error => this.handleFailure(phone, error));
      },
      closed: () => this.remove(phone),
    };
  }

  /** Call for sessions that have ended. Asking about each tells whether its account is gone. */
  closeSessions(tokenHashes: Set<string>): void {
    for (const phone of this.phones) {
      if (phone.token && phone.session && tokenHashes.has(phone.session.tokenHash)) {
        this.sessions.require(phone.token).catch(error => this.handleFailure(phone, error));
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
    if (message?.type === 'auth' && phone.token === undefined) {
      phone.token = message.token;
      phone.revision = message.revision ?? 0;
      await this.subscribe(phone, await this.sessions.require(message.token));
    } else if (message?.type === 'ping') {
      // A socket must not outlive its session.
      await this.sessions.require(phone.token ?? '');
      phone.heardAt = systemClock.now();
      phone.send({ type: 'pong' });
    }
  }

  private async subscribe(phone: Phone, session: Session): Promise<void> {
    if (this.accounts.countPhones(session.userId) >= MAX_LIVE_SOCKETS_PER_ACCOUNT) {
      this.drop(phone, CLOSE_TOO_FAST, 'too many sockets for this account');
    } else if (this.phones.has(phone)) {
      phone.session = session;
      phone.heardAt = systemClock.now();
      await this.accounts.subscribe(session.userId, phone);
    }
  }

  private handleFailure(phone: Phone, error: unknown): void {
    if (error instanceof Refusal && error.code === 'unauthorized') {
      this.drop(phone, CLOSE_UNAUTHORIZED, error.extra?.accountDeleted ? ACCOUNT_DELETED : '');
    } else {
      this.onError(error);
      this.drop(phone);
    }
  }

  private dropSilent(): void {
    const now = systemClock.now();
    for (const phone of this.phones) {
      if (now - phone.heardAt > (phone.session ? SILENCE_MS : REQUEST_MS)) {
        this.drop(phone);
      }
    }
  }

  private drop(phone: Phone, code?: number, reason?: string): void {
    this.remove(phone);
    phone.close(code, reason);
  }

  private remove(phone: Phone): void {
    this.phones.delete(phone);
    this.accounts.unsubscribe(phone.session?.userId ?? '', phone);
  }
}
