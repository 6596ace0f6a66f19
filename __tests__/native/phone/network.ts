// The native side of XMLHttpRequest, fetch and WebSocket. It connects to the demo and nowhere else.
import WebSocket from 'ws';

type Options = {
  emit: (event: string, payload: unknown) => void;
  /** The demo's address for one that the app asks for, or null if the phone cannot reach it. */
  route: (url: string) => string | null;
};

export function networkModules(platform: string, { emit, route }: Options) {
  const blobs = new Map<string, string>();
  const sockets = new Map<number, WebSocket>();
  let lastId = 0;

  function asBlob(text: string) {
    const blobId = `blob-${blobs.size}`;
    blobs.set(blobId, text);
    return { blobId, offset: 0, size: text.length };
  }

  async function request(id: number, { method, url, headers, data, responseType }) {
    const target = route(url);
    const response =
      target && (await fetch(target, { method, headers, body: data.string }).catch(() => null));
    if (!response) {
      setTimeout(() => emit('didCompleteNetworkResponse', [id, 'No network', false]));
      return;
    }
    const text = await response.text();
    const replyHeaders = Object.fromEntries(response.headers);
    emit('didReceiveNetworkResponse', [id, response.status, replyHeaders, url]);
    emit('didReceiveNetworkData', [id, responseType === 'blob' ? asBlob(text) : text]);
    emit('didCompleteNetworkResponse', [id, null, false]);
  }

  function connect(url: string, _protocols, _options, id: number) {
    const target = route(url);
    if (!target) {
      setTimeout(() => emit('websocketFailed', { id, message: 'No network' }));
      return;
    }
    const socket = new WebSocket(target)
      .on('open', () => emit('websocketOpen', { id }))
      .on('message', data => emit('websocketMessage', { id, type: 'text', data: String(data) }))
      .on('close', (code, reason) => emit('websocketClosed', { id, code, reason: String(reason) }))
      .on('error', ({ message }) => emit('websocketFailed', { id, message }));
    sockets.set(id, socket);
  }

  const sendRequest = {
    android: (method, url, id, headers, data, responseType) =>
      request(id, { method, url, headers, data, responseType }),
    ios: (query, started) => {
      lastId += 1;
      started(lastId);
      request(lastId, query);
    },
  }[platform];

  return {
    Networking: { sendRequest },
    BlobModule: { getConstants: () => ({}) },
    FileReaderModule: { readAsText: async ({ blobId }) => blobs.get(blobId) },
    WebSocketModule: {
      connect,
      send: (text, id) => sockets.get(id)?.send(text),
      close: (code, reason, id) => sockets.get(id)?.close(code, reason),
    },
  };
}
