/** The socket on which the backend pushes. Whether it is up is whether the phone has a network. */
import { backoffMs, type Cancel, type Clock } from '../../protocol/clock';
import { parseJson } from '../../protocol/fields';
import { HEARTBEAT_MS, REQUEST_MS } from '../../protocol/limits';
import {
  CLOSE_UNAUTHORIZED,
  LiveEvent,
  type Dial,
  type LiveUpstream,
  type Peer,
} from '../../protocol/sockets';
import { Cell } from '../utils/Cell';
import { recordTraffic } from '../utils/traffic';

export type NetworkState = 'connecting' | 'up' | 'down';

export type LivePorts = {
  clock: Clock;
  dial: Dial;
  token: string;
  onEvent: (event: LiveEvent) => void;
  onUnauthorized: () => void;
};

const PONG_MS = 5000;
const MAX_PAUSE_MS = 4000;

export class LiveSocket {
  readonly network = new Cell<NetworkState>('connecting');
  private peer?: Peer;
  private failures = 0;
  private awaitingPong = false;
  /** Counts down to the next ping, the next dial, or giving up on an answer. */
  private cancelTimer?: Cancel;

  constructor(private readonly ports: LivePorts) {}

  /** Starts afresh. Whatever the last socket said no longer counts as current. */
  connect(): void {
    this.close();
    if (this.network.value === 'up') {
      this.network.set('connecting');
    }
    const peer: Peer = this.ports.dial({
      receive: json => this.peer === peer && this.receive(parseJson(LiveEvent, json)),
      closed: code => this.peer === peer && this.lost(code),
    });
    this.peer = peer;
    this.ask({ type: 'auth', token: this.ports.token }, REQUEST_MS);
  }

  /** Tests the socket now, since one that has died does not always say so. */
  probe(): void {
    if (this.network.value === 'up' && !this.awaitingPong) {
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
    this.countDown(withinMs, () => this.lost());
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
      this.countDown(HEARTBEAT_MS, () => this.probe());
    }
    this.ports.onEvent(event);
    if (event.type === 'ready') {
      this.network.set('up');
    }
  }

  private lost(code?: number): void {
    this.close();
    if (code === CLOSE_UNAUTHORIZED) {
      return this.ports.onUnauthorized();
    }
    this.countDown(backoffMs(this.failures++, MAX_PAUSE_MS), () => this.connect());
    this.network.set('down');
  }

  private countDown(ms: number, then: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.ports.clock.after(ms, then);
  }
}
