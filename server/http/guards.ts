/** What every request passes through: who is asking, how often, and how a refusal is worded. */
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyError, FastifyRequest } from 'fastify';
import type { Session } from '../accounts/Sessions';
import { MAX_BODY_BYTES } from '../config';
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
  }
}

export const bearerOf = (request: FastifyRequest): string =>
  /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

export function sessionOf(request: FastifyRequest): Session {
  if (!request.session) {
    throw new Refusal('unauthorized');
  }
  return request.session;
}

export const userOf = (request: FastifyRequest): string => sessionOf(request).userId;

export function toRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  const status = error.statusCode ?? 500;
  if (status === 413) {
    return new Refusal(
      'body_too_large',
      `A request body may have at most ${MAX_BODY_BYTES} bytes.`,
    );
  }
  if (status === 415) {
    return new Refusal('unsupported_media_type');
  }
  return status < 500 ? new Refusal('invalid_request', error.message) : new Refusal('internal');
}

export async function addGuards(api: Api, { sessions, config }: Services): Promise<void> {
  api.decorateRequest('session', null);
  api.addHook('onRequest', async (request, reply) => {
    // Phones keep replies in a disk cache, outside the keychain, unless told not to.
    if (!request.routeOptions.config.cacheable) {
      reply.header('cache-control', 'no-store');
    }
    const token = bearerOf(request);
    request.session = token ? await sessions.find(token) : null;
  });

  // Counted by account where there is one, so that owners behind one address do not share a limit.
  await api.register(rateLimit, {
    max: config.requestsPerMinute,
    timeWindow: 60_000,
    cache: 50_000,
    keyGenerator: request => request.session?.userId ?? normalizeIP(request.ip),
    errorResponseBuilder: () => new Refusal('rate_limited'),
  });

  // After the rate limit, so that guessing tokens is limited too.
  api.addHook('preParsing', (request, _reply, payload, done) => {
    const allowed = request.session || request.is404 || request.routeOptions.config.public;
    done(allowed ? null : new Refusal('unauthorized'), payload);
  });

  api.removeContentTypeParser('text/plain');
  // HTTP clients give a content type to an empty body too, which Fastify would refuse.
  api.addHook('preParsing', ({ headers }, _reply, payload, done) => {
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) {
      delete headers['content-type'];
    }
    done(null, payload);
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
