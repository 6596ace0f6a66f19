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
import { Observable } from '../utils/Observable';
import { recordTraffic } from '../utils/traffic';

export type SocketState = 'connecting' | 'up' | 'down';

export type LivePorts = {
  clock: Clock;
  dial: Dial;
  token: string;
  /** Of the account state that the phone holds, which the backend then need not send. */
  heldRevision: () => number | undefined;
  onEvent: (event: LiveEvent) => void;
  onUnauthorized: (accountDeleted: boolean) => void;
};

const PONG_MS = 5000;
const MAX_PAUSE_MS = 5000;

export class LiveSocket {
  readonly state = new Observable<SocketState>('connecting');
  private peer?: Peer;
  private failures = 0;
  private awaitingPong = false;
  /** Counts down to the next ping, the next dial, or giving up on an answer. */
  private cancelTimer?: Cancel;

  constructor(private readonly ports: LivePorts) {}

  /** Opens a new socket. What the last one said is no longer current. */
  connect(): void {
    this.close();
    if (this.state.value === 'up') {
      this.state.set('connecting');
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

  /** For a change of network, after which earlier failures say nothing. */
  reconnect(): void {
    this.failures = 0;
    this.state.set('connecting');
    this.connect();
  }

  /** Tests the socket now, since one that has died does not always say so. */
  probe(): void {
    if (this.state.value === 'up' && !this.awaitingPong) {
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
    this.ports.onEvent(event);
    if (event.type === 'ready') {
      this.state.set('up');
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
    this.state.set('down');
  }

  private setTimer(ms: number, then: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.ports.clock.after(ms, then);
  }
}
