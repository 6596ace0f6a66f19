/** What every request passes through: who is asking, how often, and what is logged. */
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Session } from '../accounts/Sessions';
import type { RateLimiter } from '../RateLimiter';
import { Refusal } from '../Refusal';
import type { Services } from '../services';
import type { Api } from './schemas';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | null;
  }
  interface FastifyContextConfig {
    /** Routes need a session unless they say this. */
    public?: boolean;
    /** Replies say `no-store` unless their route says this. */
    cacheable?: boolean;
    /** The route has no rate limit, or applies one itself. */
    skipRateLimit?: boolean;
    isSocket?: boolean;
  }
}

export const bearerOf = (request: FastifyRequest): string =>
  /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** An IPv6 subscriber has a whole /64, which counts as one address. */
export const addressOf = (request: FastifyRequest): string => `address ${normalizeIP(request.ip)}`;

export function sessionOf(request: FastifyRequest): Session {
  if (!request.session) {
    throw new Refusal('unauthorized');
  }
  return request.session;
}

export const userOf = (request: FastifyRequest): string => sessionOf(request).userId;

export function enforceLimit(limiter: RateLimiter, key: string, reply: FastifyReply): void {
  const waitMs = limiter.hit(key);
  if (waitMs > 0) {
    reply.header('retry-after', Math.ceil(waitMs / 1000));
    throw new Refusal('rate_limited');
  }
}

export function addHooks(api: Api, { sessions, requestLimiter }: Services): void {
  api.decorateRequest('session', null);
  api.removeContentTypeParser('text/plain');

  api.addHook('onRequest', async (request, reply) => {
    const { headers } = request;
    const { config } = request.routeOptions;
    // Phones keep replies in a disk cache, outside the keychain, unless told not to.
    if (!config.cacheable) {
      reply.header('cache-control', 'no-store');
    }
    const token = bearerOf(request);
    request.session = token ? await sessions.find(token) : null;
    // Before the session is required, so that guessing tokens is limited too.
    if (!config.skipRateLimit) {
      enforceLimit(requestLimiter, request.session?.userId ?? addressOf(request), reply);
    }
    if (!request.session && !config.public) {
      throw new Refusal('unauthorized');
    }
    // The WebSocket plugin would accept the upgrade, and log the address with its query.
    if (request.ws && !config.isSocket) {
      throw new Refusal('invalid_request', 'This route is not a WebSocket.');
    }
    // HTTP clients give a content type to an empty body too, which Fastify would refuse.
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) {
      delete headers['content-type'];
    }
  });

  // The route's pattern, never its address, headers or body, which can hold secrets.
  api.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions, session } = request;
    const ms = Math.round(reply.elapsedTime);
    api.log.info(
      { method, route: routeOptions.url, status: reply.statusCode, ms, userId: session?.userId },
      'request',
    );
    done();
  });
}
