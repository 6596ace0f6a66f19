/** The app's live socket: pushes each account's events to its signed-in phones. */
import { every, type Cancel } from '../../protocol/clock';
import { parseJson } from '../../protocol/fields';
import { REQUEST_MS, SILENCE_MS } from '../../protocol/limits';
import {
  CLOSE_TOO_FAST,
  CLOSE_UNAUTHORIZED,
  LiveUpstream,
  type LiveEvent,
  type Peer,
  type PeerEvents,
  type Presence,
} from '../../protocol/sockets';
import { MAX_LIVE_SOCKETS_PER_ACCOUNT } from '../config';
import { MessageBudget } from './MessageBudget';
import type { RelayPorts, SignedInUser, StoredDevice } from './ports';

export type PhoneGatewayPorts = RelayPorts & { presenceOf: (device: StoredDevice) => Presence };

type Phone = {
  peer: Peer;
  budget: MessageBudget;
  onAuthenticated?: () => void;
  heardAt: number;
  token?: string;
  user?: SignedInUser;
};

const SWEEP_MS = 5000;
const BROADCAST_GAP_MS = 1;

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

  accept(peer: Peer, onAuthenticated?: () => void): PeerEvents {
    const { clock } = this.ports;
    const budget = new MessageBudget(clock);
    const phone: Phone = { peer, budget, onAuthenticated, heardAt: clock.now() };
    this.phones.add(phone);
    return {
      receive: json => {
        this.receive(phone, json).catch(error => {
          this.ports.onError(error);
          this.drop(phone);
        });
      },
      closed: () => this.remove(phone),
    };
  }

  hasPhones(userId: string): boolean {
    return this.byUser.has(userId);
  }

  publish(userId: string, event: LiveEvent): void {
    const phones = this.byUser.get(userId);
    if (phones) {
      const json = JSON.stringify(event);
      phones.forEach(phone => phone.peer.send(json));
    }
  }

  /** Tells one account after another, so that their phones do not all fetch at once. */
  broadcast(event: LiveEvent): void {
    [...this.byUser.keys()].forEach((userId, index) => {
      this.ports.clock.after(index * BROADCAST_GAP_MS, () => this.publish(userId, event));
    });
  }

  closeSessions(tokenHashes: Set<string>): void {
    for (const phone of this.phones) {
      if (phone.user && tokenHashes.has(phone.user.tokenHash)) {
        this.drop(phone, CLOSE_UNAUTHORIZED);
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
    } else if (message?.type !== 'ping') {
      return;
    }
    // Checked on every ping too, so that a socket does not outlive its session.
    const user = phone.token ? await this.ports.authenticate(phone.token) : null;
    if (!user) {
      this.drop(phone, CLOSE_UNAUTHORIZED);
      return;
    }
    phone.heardAt = this.ports.clock.now();
    if (isFirst) {
      phone.user = user;
      phone.onAuthenticated?.();
      await this.subscribe(phone, user.userId);
    } else {
      phone.peer.send(JSON.stringify({ type: 'pong' } satisfies LiveEvent));
    }
  }

  private async subscribe(phone: Phone, userId: string): Promise<void> {
    const devices = await this.ports.devices.listDevices(userId);
    if (!this.phones.has(phone)) {
      return;
    }
    const siblings = this.byUser.get(userId) ?? new Set();
    if (siblings.size >= MAX_LIVE_SOCKETS_PER_ACCOUNT) {
      this.drop(phone, CLOSE_TOO_FAST, 'too many sockets for this account');
      return;
    }
    // In the same tick as the read of the live state, so that no event falls between the two.
    this.byUser.set(userId, siblings.add(phone));
    const robots = devices.map(this.ports.presenceOf);
    phone.peer.send(JSON.stringify({ type: 'ready', robots } satisfies LiveEvent));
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
