/** The app's live socket: pushes each account's events to its signed-in phones. */
import { every, type Cancel, type Clock } from '../../protocol/clock';
import { parseJson } from '../../protocol/fields';
import { REQUEST_MS, SILENCE_MS } from '../../protocol/limits';
import {
  CLOSE_UNAUTHORIZED,
  LiveUpstream,
  type LiveEvent,
  type Peer,
  type PeerEvents,
  type Presence,
} from '../../protocol/sockets';

type Viewer = { userId: string; tokenHash: string };
type Phone = { peer: Peer; heardAt: number; token?: string; viewer?: Viewer };

export type FeedPorts = {
  clock: Clock;
  authenticate: (token: string) => Promise<Viewer | null>;
  /** Must call `deliver` in the same tick in which it reads the live state. */
  presences: (userId: string, deliver: (robots: Presence[]) => void) => Promise<void>;
  onError: (error: unknown) => void;
};

const SWEEP_MS = 5000;

export class OwnerFeed {
  private readonly phones = new Set<Phone>();
  private readonly byUser = new Map<string, Set<Phone>>();
  readonly stop: Cancel;

  constructor(private readonly ports: FeedPorts) {
    this.stop = every(ports.clock, SWEEP_MS, () => this.dropSilent());
  }

  accept(peer: Peer): PeerEvents {
    const phone: Phone = { peer, heardAt: this.ports.clock.now() };
    this.phones.add(phone);
    return {
      receive: json => {
        this.receive(phone, parseJson(LiveUpstream, json)).catch(error => {
          this.ports.onError(error);
          this.drop(phone);
        });
      },
      closed: () => this.forget(phone),
    };
  }

  isWatched(userId: string): boolean {
    return this.byUser.has(userId);
  }

  publish(userId: string, event: LiveEvent): void {
    const json = JSON.stringify(event);
    this.byUser.get(userId)?.forEach(phone => phone.peer.send(json));
  }

  signOut(tokenHashes: Set<string>): void {
    this.phones.forEach(phone => {
      if (phone.viewer && tokenHashes.has(phone.viewer.tokenHash)) {
        this.drop(phone, CLOSE_UNAUTHORIZED);
      }
    });
  }

  private async receive(phone: Phone, message: LiveUpstream | null): Promise<void> {
    const opening = message?.type === 'auth' && phone.token === undefined;
    if (opening) {
      phone.token = message.token;
    } else if (message?.type !== 'ping') {
      return;
    }
    // Checked on every ping too, so that a socket does not outlive its session.
    const viewer = phone.token ? await this.ports.authenticate(phone.token) : null;
    if (!viewer) {
      return this.drop(phone, CLOSE_UNAUTHORIZED);
    }
    phone.heardAt = this.ports.clock.now();
    if (!opening) {
      return phone.peer.send(JSON.stringify({ type: 'pong' } satisfies LiveEvent));
    }
    await this.ports.presences(viewer.userId, robots => {
      if (this.phones.has(phone)) {
        phone.viewer = viewer;
        this.byUser.set(viewer.userId, (this.byUser.get(viewer.userId) ?? new Set()).add(phone));
        phone.peer.send(JSON.stringify({ type: 'ready', robots } satisfies LiveEvent));
      }
    });
  }

  private dropSilent(): void {
    const now = this.ports.clock.now();
    for (const phone of this.phones) {
      if (now - phone.heardAt > (phone.viewer ? SILENCE_MS : REQUEST_MS)) {
        this.drop(phone);
      }
    }
  }

  private drop(phone: Phone, code?: number): void {
    this.forget(phone);
    phone.peer.close(code);
  }

  private forget(phone: Phone): void {
    this.phones.delete(phone);
    const userId = phone.viewer?.userId ?? '';
    const siblings = this.byUser.get(userId);
    if (siblings?.delete(phone) && siblings.size === 0) {
      this.byUser.delete(userId);
    }
  }
}
