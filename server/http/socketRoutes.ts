/** Hands the two WebSockets to the relay, within limits on what a peer may cost. */
import type { WebSocket } from 'ws';
import {
  CLOSE_TOO_FAST,
  CLOSE_UNAUTHORIZED,
  LIVE_SOCKET_PATH,
  ROBOT_SOCKET_PATH,
  type Peer,
} from '../../protocol/sockets';
import { MAX_UNAUTHENTICATED_SOCKETS_PER_ADDRESS } from '../config';
import { RateLimiter } from '../RateLimiter';
import { Refusal } from '../Refusal';
import type { Services } from '../services';
import { addressOf, enforceLimit } from './hooks';
import type { Api } from './schemas';
import { listen, peerOf } from './socketPeer';

export function socketRoutes(api: Api, { config, robots, phones, requestLimiter }: Services): void {
  const robotConnects = new RateLimiter(config.robotConnectsPerMinute);
  /** For each address, the live sockets that have yet to show a token. */
  const unauthenticated = new Map<string, Set<WebSocket>>();

  const socketRoute = {
    method: 'GET',
    schema: { hide: true },
    // Each authenticates with its first message, since browsers cannot set headers on a socket.
    config: { public: true, isSocket: true, skipRateLimit: true },
    handler: (): never => {
      throw new Refusal('not_found', 'This is a WebSocket. A proxy must pass on its upgrade.');
    },
  } as const;

  api.route({
    ...socketRoute,
    url: ROBOT_SOCKET_PATH,
    onRequest: async (request, reply) => enforceLimit(robotConnects, addressOf(request), reply),
    wsHandler: socket => listen(socket, robots.accept(peerOf(socket))),
  });

  api.route({
    ...socketRoute,
    url: LIVE_SOCKET_PATH,
    onRequest: async (request, reply) => {
      const waiting = unauthenticated.get(addressOf(request))?.size ?? 0;
      if (waiting >= MAX_UNAUTHENTICATED_SOCKETS_PER_ADDRESS) {
        reply.header('retry-after', 1);
        throw new Refusal('rate_limited');
      }
    },
    wsHandler: (socket, request) => {
      const address = addressOf(request);
      const waiting = unauthenticated.get(address) ?? new Set();
      unauthenticated.set(address, waiting.add(socket));
      const stopWaiting = (): void => {
        if (waiting.delete(socket) && waiting.size === 0) {
          unauthenticated.delete(address);
        }
      };
      socket.on('close', stopWaiting);
      const peer = peerOf(socket);
      // Only a phone that has shown its token is sent anything.
      const send: Peer['send'] = json => {
        stopWaiting();
        peer.send(json);
      };
      // The token comes after the upgrade, so only a wrong one counts against the address.
      const close: Peer['close'] = (code, reason) => {
        const isGuess = code === CLOSE_UNAUTHORIZED && waiting.has(socket);
        peer.close(isGuess && requestLimiter.hit(address) > 0 ? CLOSE_TOO_FAST : code, reason);
      };
      listen(socket, phones.accept({ send, close }));
    },
  });
}
