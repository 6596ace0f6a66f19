/** The backend as a Fastify server that is ready to listen. */
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify, {
  LogController,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
} from 'fastify';
import { sql } from 'kysely';
import * as v from 'valibot';
import { version } from '../package.json';
import { MAX_MESSAGE_BYTES, REQUEST_MS } from '../protocol/limits';
import { MAX_BODY_BYTES, type BackendConfig } from './config';
import { accountRoutes } from './http/accountRoutes';
import { deviceRoutes } from './http/deviceRoutes';
import { firmwareRoutes } from './http/firmwareRoutes';
import { addGuards, toRefusal } from './http/guards';
import { describeRoute, validatorFor, type Api } from './http/schemas';
import { socketRoutes } from './http/socketRoutes';
import { styleRoutes } from './http/styleRoutes';
import { Refusal } from './Refusal';
import { openServices, type Services } from './services';

export type Backend = { server: FastifyInstance; services: Services };

const CLOSING_GRACE_MS = 2000;

function refuse(error: FastifyError | Refusal, _request: unknown, reply: FastifyReply): void {
  const { statusCode, code, message } = toRefusal(error);
  if (code === 'internal' || code === 'provider_unreachable') {
    reply.log.error({ err: error }, 'request failed');
  }
  reply.header('cache-control', 'no-store');
  reply.code(statusCode).send({ code, message });
}

async function addRoutes(api: Api, services: Services): Promise<void> {
  await api.register(swagger, {
    transform: describeRoute,
    openapi: {
      info: { title: 'Smart Companion', version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  await addGuards(api, services);

  api.get('/health', {
    config: { public: true, rateLimit: false },
    schema: {
      summary: 'Check the server and its database',
      response: { 200: v.object({ status: v.literal('ok') }) },
    },
    handler: async () => {
      await sql`select 1`.execute(services.db);
      return { status: 'ok' as const };
    },
  });
  api.get('/openapi.json', { config: { public: true }, schema: { hide: true } }, async () =>
    api.swagger(),
  );
  for (const add of [accountRoutes, deviceRoutes, styleRoutes, firmwareRoutes, socketRoutes]) {
    add(api, services);
  }
}

export async function createBackend(config: BackendConfig): Promise<Backend> {
  const server = Fastify({
    logger: { level: config.logLevel },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 3 * REQUEST_MS,
    trustProxy: config.trustProxy,
    frameworkErrors: refuse,
    // Fastify's own 503 has no refusal code, and the database stays open until the last answer.
    return503OnClosing: false,
  });
  const services = await openServices(config, error =>
    server.log.error({ err: error }, 'background task failed'),
  );

  server.setValidatorCompiler(validatorFor);
  server.setSerializerCompiler(() => data => JSON.stringify(data));
  server.setErrorHandler(refuse);
  server.setNotFoundHandler((request, reply) => refuse(new Refusal('not_found'), request, reply));
  server.addHook('onClose', services.close);
  // An unfinished request or a slow download would otherwise hold up the shutdown for good.
  server.addHook('preClose', async () => {
    setTimeout(() => server.server.closeAllConnections(), CLOSING_GRACE_MS).unref();
  });
  await server.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    errorHandler: (_error, socket) => socket.terminate(),
    // A dead robot never answers a closing handshake, and would hold up the shutdown.
    preClose: async () => {
      server.websocketServer.clients.forEach(socket => socket.terminate());
      await new Promise(closed => server.websocketServer.close(closed));
    },
  });
  await server.register(api => addRoutes(api as Api, services), { prefix: config.prefix });
  return { server, services };
}
