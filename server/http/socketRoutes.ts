/** Hands the two WebSockets to the relay, within limits on what a peer may cost. */
import type { FastifyContextConfig } from 'fastify';
import type { WebSocket } from 'ws';
import {
  CLOSE_TOO_FAST,
  LIVE_SOCKET_PATH,
  ROBOT_SOCKET_PATH,
  type Peer,
  type PeerEvents,
} from '../../protocol/sockets';
import { MAX_SOCKET_MESSAGES_PER_SECOND, MAX_UNSENT_SOCKET_BYTES } from '../config';
import { Refusal } from '../Refusal';
import type { Services } from '../services';
import type { Api } from './schemas';

type Acceptor = { accept: (peer: Peer) => PeerEvents };

function attach(socket: WebSocket, relay: Acceptor): void {
  const events = relay.accept({
    send: json =>
      socket.bufferedAmount > MAX_UNSENT_SOCKET_BYTES ? socket.terminate() : socket.send(json),
    // Without a reason to give, there is nobody worth a closing handshake.
    close: code => (code ? socket.close(code) : socket.terminate()),
  });
  let second = 0;
  let count = 0;
  socket.on('message', data => {
    if (socket.readyState !== socket.OPEN) {
      return;
    }
    const now = Math.floor(performance.now() / 1000);
    count = now === second ? count + 1 : 1;
    second = now;
    if (count > MAX_SOCKET_MESSAGES_PER_SECOND) {
      socket.close(CLOSE_TOO_FAST);
      // The peer may never finish the closing handshake.
      return events.closed();
    }
    events.receive(data.toString());
  });
  socket.on('close', events.closed);
}

export function socketRoutes(api: Api, { config, gateway, feed }: Services): void {
  const add = (path: string, relay: Acceptor, limits?: FastifyContextConfig): void => {
    api.route({
      method: 'GET',
      url: path,
      schema: { hide: true },
      // Each authenticates with its first message, since browsers cannot set headers on a socket.
      config: { public: true, ...limits },
      wsHandler: socket => attach(socket, relay),
      handler: () => {
        throw new Refusal('not_found', 'This is a WebSocket. A proxy must pass on its upgrade.');
      },
    });
  };
  add(ROBOT_SOCKET_PATH, gateway, { rateLimit: { max: config.robotConnectsPerMinute } });
  add(LIVE_SOCKET_PATH, feed);
}
