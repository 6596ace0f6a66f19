/** What every request passes through: who is asking, how often, and what is logged. */
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { Serial } from '../../protocol/fields';
import type { Session } from '../accounts/Sessions';
import type { RateLimiter } from '../RateLimiter';
import { Refusal } from '../Refusal';
import type { Services } from '../services';
import type { Api } from './schemas';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | null;
    /** For the request's line in the log. `code` is a refusal's, and `result` the robot's. */
    logFields: { serial?: string; code?: string; reason?: string; result?: string | null };
  }
  interface FastifyContextConfig {
    /** Routes need a session unless they say this. */
    public?: boolean;
    /** Replies say `no-store` unless their route says this. */
    cacheable?: boolean;
    /** The route has no rate limit, or applies one itself. */
    skipRateLimit?: boolean;
    isSocket?: boolean;
    /** The route takes the headers of a numbered write. */
    numbered?: boolean;
  }
}

const WithSerial = v.object({ serial: Serial });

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

export function addHooks(
  api: Api,
  { sessions, requestLimiter, presences, devices }: Services,
): void {
  api.decorateRequest('session', null);
  api.decorateRequest('logFields');
  api.removeContentTypeParser('text/plain');

  api.addHook('onRequest', async (request, reply) => {
    const { headers } = request;
    const { config } = request.routeOptions;
    request.logFields = {};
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
    if (!config.public) {
      request.session ??= await sessions.require(token);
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

  api.addHook('preHandler', async request => {
    const { config, url } = request.routeOptions;
    // The session may have ended while the body was on its way.
    if (!config.public && !sessions.isCached(sessionOf(request))) {
      await sessions.require(bearerOf(request));
    }
    if (url?.includes('/devices/:id')) {
      const { id } = request.params as { id: string };
      request.logFields.serial =
        presences.findOnline(id)?.state.serial ??
        (await devices.findDevice(userOf(request), id).catch(() => undefined))?.serial;
    } else if (v.is(WithSerial, request.body)) {
      request.logFields.serial = request.body.serial;
    }
  });

  // The route's pattern, never its address, headers or body, which can hold secrets.
  api.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions, session } = request;
    const ms = Math.round(reply.elapsedTime);
    const [route, status, userId] = [routeOptions.url, reply.statusCode, session?.userId];
    // No spreading, which is slow on the path of every command.
    const { serial, code, reason, result } = request.logFields;
    api.log.info({ method, route, status, ms, userId, serial, code, reason, result }, 'request');
    done();
  });
}
