/** A signed-in phone's requests and live socket, and what they show of the way to the backend. */
import { backoffMs, type Cancel } from '../../protocol/clock';
import { HEARTBEAT_MS } from '../../protocol/limits';
import type { LiveEvent } from '../../protocol/sockets';
import { cancelAll, type Observable } from '../utils/Observable';
import { codeOf, isConnectivityProblem } from '../utils/problem';
import { throwIfAborted, wait } from '../utils/waiting';
import { createClient, Refusal, type Client, type ClientPorts } from './client';
import { LiveSocket, type BackendStatus, type LivePorts } from './LiveSocket';

export type { BackendStatus };

export type BackendPorts = ClientPorts & LivePorts & { foreground: Observable<boolean> };

export class BackendConnection {
  readonly status: Observable<BackendStatus>;
  private readonly lifetime = new AbortController();
  private readonly socket: LiveSocket;
  private leftAt = 0;
  private unsubscribe?: Cancel;

  constructor(private readonly ports: BackendPorts) {
    this.socket = new LiveSocket(ports);
    this.status = this.socket.status;
  }

  /** Aborted when the sign-in ends. */
  get signal(): AbortSignal {
    return this.lifetime.signal;
  }

  /** A reply that comes after the sign-in has ended is dropped. */
  readonly call: Client = async (...request) => {
    try {
      const result = await createClient(this.ports)(...request);
      throwIfAborted(this.signal);
      return result;
    } catch (error) {
      throwIfAborted(this.signal);
      this.handleFailure(error);
      throw error;
    }
  };

  start(): void {
    const { foreground, network } = this.ports;
    let dialledOn = network.value;
    this.unsubscribe = cancelAll([
      network.subscribe(type => {
        // A socket dies in silence with its network. The system's first report is no change.
        if (dialledOn !== 'unread' || type === 'none') {
          this.socket.reconnect();
        }
        dialledOn = type;
      }),
      foreground.subscribe(inForeground => this.handleForegroundChange(inForeground)),
    ]);
    this.socket.reconnect();
  }

  stop(): void {
    this.lifetime.abort();
    this.unsubscribe?.();
    this.socket.close();
  }

  onEvent(listener: (event: LiveEvent) => void): Cancel {
    return this.socket.lastEvent.subscribe(event => event && listener(event));
  }

  /** Pauses longer after each failure, and ends early when the live socket comes back. */
  waitToRetry(failures: number, signal: AbortSignal = this.signal): Promise<void> {
    const { status } = this;
    const isUp = (): boolean => status.value === 'up';
    const wasUp = isUp();
    return wait(this.ports.clock, {
      signal,
      ms: backoffMs(failures + 2, HEARTBEAT_MS),
      watching: [status],
      until: () => !wasUp && isUp(),
    });
  }

  private handleFailure(error: unknown): void {
    if (error instanceof Refusal && error.code === 'unauthorized') {
      this.ports.onUnauthorized(!!error.body.accountDeleted);
    } else if (isConnectivityProblem(codeOf(error))) {
      this.socket.probe();
    }
  }

  /** The system may have dropped the socket in the background without telling the app. */
  private handleForegroundChange(inForeground: boolean): void {
    // Wall time, since the monotonic clock can stop while the phone sleeps.
    if (!inForeground) {
      this.leftAt = Date.now();
    } else if (this.status.value === 'up' && Date.now() - this.leftAt < HEARTBEAT_MS) {
      this.socket.probe();
    } else {
      this.socket.connect();
    }
  }
}
