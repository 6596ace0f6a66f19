/**
 * Makes calls to the backend fail while the phone has no network. Import it before the app.
 * The stand-in's radio is outside `/api`, so Bluetooth keeps working.
 */
import { hasNetwork, watchNetwork } from './connectivity';

const isBackend = (url: string | URL): boolean =>
  new URL(url, location.href).pathname.startsWith('/api/');

/** Each entry ends one request or socket that is under way. */
const underWay = new Set<() => void>();

watchNetwork(connected => {
  if (!connected) {
    underWay.forEach(end => end());
  }
});

function endWithNetwork(target: EventTarget, lastEvent: string, end: () => void): void {
  underWay.add(end);
  target.addEventListener(lastEvent, () => underWay.delete(end));
}

globalThis.XMLHttpRequest = class extends XMLHttpRequest {
  private toBackend = false;

  override open(method: string, url: string | URL, async = true): void {
    this.toBackend = isBackend(url);
    super.open(method, url, async);
  }

  override send(body?: XMLHttpRequestBodyInit | null): void {
    if (this.toBackend && !hasNetwork()) {
      setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      return;
    }
    if (this.toBackend) {
      endWithNetwork(this, 'loadend', () => this.abort());
    }
    super.send(body);
  }
};

globalThis.WebSocket = class extends WebSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    if (!isBackend(url)) {
      return;
    }
    if (hasNetwork()) {
      endWithNetwork(this, 'close', () => this.close());
    } else {
      // Closing a socket that is still connecting fails it, as a missing network would.
      this.close();
    }
  }
};
