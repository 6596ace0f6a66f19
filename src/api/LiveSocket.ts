/** The socket on which the backend pushes events. It reconnects by itself. */
import { backoffMs, type Cancel, type Clock } from '../../protocol/clock';
import { parseJson } from '../../protocol/fields';
import { HEARTBEAT_MS, REQUEST_MS } from '../../protocol/limits';
import {
  ACCOUNT_DELETED,
  CLOSE_UNAUTHORIZED,
  LiveEvent,
  type Dial,
  type LiveUpstream,
  type Peer,
} from '../../protocol/sockets';
import type { NetworkType } from '../platform/connectivity';
import { Observable } from '../utils/Observable';
import { recordTraffic } from '../utils/traffic';

export type BackendStatus = 'connecting' | 'up' | 'no_network' | 'unreachable';

export type LivePorts = {
  clock: Clock;
  dial: Dial;
  token: string;
  /** Of the account state that the phone holds, which the backend then need not send. */
  heldRevision: () => number | undefined;
  network: Observable<NetworkType>;
  onUnauthorized: (accountDeleted: boolean) => void;
};

const PONG_MS = 5000;
const MAX_PAUSE_MS = 5000;

export class LiveSocket {
  readonly status = new Observable<BackendStatus>('connecting');
  readonly lastEvent = new Observable<LiveEvent | null>(null);
  private peer?: Peer;
  private failures = 0;
  private awaitingPong = false;
  /** Counts down to the next ping, the next dial, or giving up on an answer. */
  private cancelTimer?: Cancel;

  constructor(private readonly ports: LivePorts) {}

  /** Opens a new socket. What the last one said is no longer current. */
  connect(): void {
    this.close();
    if (this.status.value === 'up') {
      this.markDown('connecting');
    }
    const peer: Peer = this.ports.dial({
      receive: json => {
        if (this.peer === peer) {
          this.receive(parseJson(LiveEvent, json));
        }
      },
      closed: (code, reason) => {
        if (this.peer === peer) {
          this.handleClose(code, reason);
        }
      },
    });
    this.peer = peer;
    const { token, heldRevision } = this.ports;
    this.ask({ type: 'auth', token, revision: heldRevision() }, REQUEST_MS);
  }

  /** For the start or a change of network, after which earlier failures say nothing. */
  reconnect(): void {
    this.failures = 0;
    this.markDown('connecting');
    this.connect();
  }

  /** Tests the socket now, since one that has died does not always say so. */
  probe(): void {
    if (this.status.value === 'up' && !this.awaitingPong) {
      this.ask({ type: 'ping' }, PONG_MS);
    }
  }

  close(): void {
    const { peer } = this;
    this.peer = undefined;
    this.cancelTimer?.();
    peer?.close();
  }

  private ask(message: LiveUpstream, withinMs: number): void {
    this.awaitingPong = true;
    this.setTimer(withinMs, () => this.handleClose());
    this.peer?.send(JSON.stringify(message));
  }

  private receive(event: LiveEvent | null): void {
    if (!event) {
      return;
    }
    recordTraffic('← live', event);
    if (event.type === 'ready' || event.type === 'pong') {
      this.failures = 0;
      this.awaitingPong = false;
      this.setTimer(HEARTBEAT_MS, () => this.probe());
    }
    this.lastEvent.set(event);
    if (event.type === 'ready') {
      this.status.set('up');
    }
  }

  private handleClose(code?: number, reason?: string): void {
    this.close();
    if (code === CLOSE_UNAUTHORIZED) {
      this.ports.onUnauthorized(reason === ACCOUNT_DELETED);
      return;
    }
    this.failures += 1;
    // A random part of the pause, so that phones do not all return at once after a restart.
    const pauseMs = Math.random() * backoffMs(this.failures + 1, MAX_PAUSE_MS);
    this.setTimer(pauseMs, () => this.connect());
    this.markDown('unreachable');
  }

  private markDown(status: 'connecting' | 'unreachable'): void {
    this.status.set(this.ports.network.value === 'none' ? 'no_network' : status);
  }

  private setTimer(ms: number, then: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.ports.clock.after(ms, then);
  }
}
