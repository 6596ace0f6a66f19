/** Hands the two WebSockets to the relay, within limits on what a peer may cost. */
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { WebSocket } from 'ws';
import {
  CLOSE_TOO_FAST,
  CLOSE_UNAUTHORIZED,
  LIVE_SOCKET_PATH,
  ROBOT_SOCKET_PATH,
  type Peer,
  type PeerEvents,
} from '../../protocol/sockets';
import { MAX_UNAUTHENTICATED_SOCKETS_PER_ADDRESS } from '../config';
import { RateLimiter } from '../RateLimiter';
import { Refusal } from '../Refusal';
import type { Services } from '../services';
import { addressOf, enforceLimit } from './hooks';
import type { Api } from './schemas';
import { listen, peerOf } from './socketPeer';

type SocketRoute = {
  /** Throws to refuse the upgrade. */
  check: (request: FastifyRequest, reply: FastifyReply) => void;
  accept: (socket: WebSocket, request: FastifyRequest) => PeerEvents;
};

function robotRoute({ config, robots }: Services): SocketRoute {
  const connects = new RateLimiter(config.robotConnectsPerMinute);
  return {
    check: (request, reply) => enforceLimit(connects, addressOf(request), reply),
    accept: socket => robots.accept(peerOf(socket)),
  };
}

/** A phone shows its token only after the upgrade, so only a wrong one counts against its address. */
function liveRoute({ phones, requestLimiter }: Services): SocketRoute {
  const unauthenticated = new Map<string, Set<WebSocket>>();
  return {
    check: (request, reply) => {
      const waiting = unauthenticated.get(addressOf(request))?.size ?? 0;
      if (waiting >= MAX_UNAUTHENTICATED_SOCKETS_PER_ADDRESS) {
        reply.header('retry-after', 1);
        throw new Refusal('rate_limited');
      }
    },
    accept: (socket, request) => {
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
      const close: Peer['close'] = (code, reason) => {
        const isGuess = code === CLOSE_UNAUTHORIZED && waiting.has(socket);
        peer.close(isGuess && requestLimiter.hit(address) > 0 ? CLOSE_TOO_FAST : code, reason);
      };
      // Only a phone that has shown its token is sent anything.
      const send: Peer['send'] = json => {
        stopWaiting();
        peer.send(json);
      };
      return phones.accept({ send, close });
    },
  };
}

export function socketRoutes(api: Api, services: Services): void {
  const add = (url: string, { check, accept }: SocketRoute): void => {
    api.route({
      method: 'GET',
      url,
      schema: { hide: true },
      // Each authenticates with its first message, since browsers cannot set headers on a socket.
      config: { public: true, isSocket: true, skipRateLimit: true },
      onRequest: async (request, reply) => check(request, reply),
      wsHandler: (socket, request) => listen(socket, accept(socket, request)),
      handler: () => {
        throw new Refusal('not_found', 'This is a WebSocket. A proxy must pass on its upgrade.');
      },
    });
  };
  add(ROBOT_SOCKET_PATH, robotRoute(services));
  add(LIVE_SOCKET_PATH, liveRoute(services));
}
