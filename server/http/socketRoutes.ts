/** Hands the two WebSockets to the relay, within limits on what a peer may cost. */
import type { WebSocket } from 'ws';
import {
  CLOSE_TOO_FAST,
  LIVE_SOCKET_PATH,
  ROBOT_SOCKET_PATH,
  type Peer,
  type PeerEvents,
} from '../../protocol/sockets';
import { MAX_SOCKET_MESSAGES_PER_SECOND, MAX_UNSENT_SOCKET_BYTES } from '../config';
import type { Services } from '../services';
import type { Api } from './schemas';

function attach(socket: WebSocket, relay: { accept: (peer: Peer) => PeerEvents }): void {
  const events = relay.accept({
    send: json =>
      socket.bufferedAmount > MAX_UNSENT_SOCKET_BYTES ? socket.terminate() : socket.send(json),
    // Without a reason to give, there is nobody worth a closing handshake.
    close: code => (code ? socket.close(code) : socket.terminate()),
  });
  let second = 0;
  let count = 0;
  socket.on('message', data => {
    const now = Math.floor(performance.now() / 1000);
    count = now === second ? count + 1 : 1;
    second = now;
    if (count > MAX_SOCKET_MESSAGES_PER_SECOND) {
      socket.close(CLOSE_TOO_FAST);
    } else if (socket.readyState === socket.OPEN) {
      events.receive(data.toString());
    }
  });
  socket.on('close', events.closed);
}

export function socketRoutes(api: Api, { config, gateway, feed }: Services): void {
  const schema = { hide: true };
  const rateLimit = { max: config.robotConnectsPerMinute };
  // Both sockets authenticate with their first message, since browsers cannot set headers on one.
  api.get(
    ROBOT_SOCKET_PATH,
    { websocket: true, schema, config: { public: true, rateLimit } },
    socket => attach(socket, gateway),
  );
  api.get(LIVE_SOCKET_PATH, { websocket: true, schema, config: { public: true } }, socket =>
    attach(socket, feed),
  );
}
