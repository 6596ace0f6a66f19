/** The backend as a Fastify server that is ready to listen. */
import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { MAX_MESSAGE_BYTES, REQUEST_MS } from '../protocol/limits';
import { MAX_BODY_BYTES, type BackendConfig } from './config';
import { openBackendDatabase } from './db/open';
import { accountRoutes } from './http/accountRoutes';
import { deviceRoutes } from './http/deviceRoutes';
import { sendError } from './http/errors';
import { firmwareRoutes } from './http/firmwareRoutes';
import { addHooks } from './http/hooks';
import { openApiOptions } from './http/openApi';
import { ownershipRoutes } from './http/ownershipRoutes';
import { reportedRoutes } from './http/reportedRoutes';
import { validatorFor, type Api } from './http/schemas';
import { socketRoutes } from './http/socketRoutes';
import { styleRoutes } from './http/styleRoutes';
import type { LogStream } from './log';
import { Refusal } from './Refusal';
import { createServices, type Services } from './services';

export type Backend = { server: FastifyInstance; services: Services };

const CLOSING_GRACE_MS = 2000;
const SOCKET_OPTIONS = { maxPayload: MAX_MESSAGE_BYTES, closeTimeout: CLOSING_GRACE_MS };

export const ROUTES = [
  accountRoutes,
  ownershipRoutes,
  deviceRoutes,
  reportedRoutes,
  styleRoutes,
  firmwareRoutes,
  socketRoutes,
];

async function addRoutes(api: Api, services: Services): Promise<void> {
  await api.register(swagger, openApiOptions(services.config.prefix));
  await api.register(compress, { global: false, encodings: ['gzip'] });
  addHooks(api, services);

  api.get('/health', {
    config: { public: true, skipRateLimit: true },
    schema: {
      summary: 'Check that the server can write to its database',
      response: { 200: v.object({ status: v.literal('ok') }) },
    },
    handler: async () => {
      await services.db.checkWritable();
      return { status: 'ok' as const };
    },
  });
  api.get('/openapi.json', { config: { public: true }, schema: { hide: true } }, async () =>
    api.swagger(),
  );
  ROUTES.forEach(add => add(api, services));
}

export async function createBackend(
  config: BackendConfig,
  logStream?: LogStream,
): Promise<Backend> {
  const server = Fastify({
    logger: { level: config.logLevel, stream: logStream },
    logController: new LogController({ disableRequestLogging: true }),
    // No line names a request's id, so a logger for each request would be wasted.
    childLoggerFactory: logger => logger,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 3 * REQUEST_MS,
    trustProxy: config.trustProxy,
    frameworkErrors: sendError,
    // Fastify's own 503 has no refusal code, and the database stays open until the last answer.
    return503OnClosing: false,
  });
  const services = createServices(config, openBackendDatabase(config), server.log);

  server.setValidatorCompiler(validatorFor);
  server.setSerializerCompiler(() => data => JSON.stringify(data));
  server.setErrorHandler(sendError);
  server.setNotFoundHandler((request, reply) =>
    sendError(new Refusal('not_found'), request, reply),
  );
  server.addHook('onClose', services.close);
  // An unfinished request or a slow download would otherwise hold up the shutdown for good.
  server.addHook('preClose', async () => {
    setTimeout(() => server.server.closeAllConnections(), CLOSING_GRACE_MS).unref();
  });
  await server.register(websocket, {
    options: SOCKET_OPTIONS,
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
