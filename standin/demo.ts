/** The demo: the real backend, the preview, stand-in robots and a local account provider. */
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import serveStatic from '@fastify/static';
import { createBackend } from '../server/backend';
import { DEFAULTS } from '../server/config';
import type { Db } from '../server/db/tables';
import { registerRobots } from '../server/devices/registerRobots';
import { latestRelease, publishRelease } from '../server/firmware/releases';
import type { Api } from '../server/http/schemas';
import { LOCAL_CLIENT_ID, localProvider } from './provider/localProvider';
import { standInRoutes } from './routes';
import { StandInRobots } from './StandInRobots';

export type DemoOptions = { port: number; data: string; previewFolder: string };
export type Demo = { url: string; close: () => Promise<void> };

const HOST = '127.0.0.1';
const PROVIDER_PATH = '/standin/oidc';

/** The issuer's address holds the port, so it must be known before the server is built. */
async function freePort(wanted: number): Promise<number> {
  const probe = createServer().listen(wanted, HOST);
  await once(probe, 'listening').catch(() => {
    throw new Error(`Port ${wanted} cannot be used. Choose another with --port.`);
  });
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

async function seedDemoData(db: Db, standIns: StandInRobots): Promise<void> {
  if (standIns.robots.size === 0) {
    const robots = await registerRobots(db, 2);
    robots.forEach((credentials, index) => standIns.add(credentials, { rssi: -50 - 20 * index }));
  }
  if (!(await latestRelease(db))) {
    const notes = 'Hears the wake word better at motorway speed, and charges sooner in weak sun.';
    await publishRelease(db, '1.1.0', notes, randomBytes(256 * 1024));
  }
}

export async function startDemo(options: DemoOptions): Promise<Demo> {
  const port = await freePort(options.port);
  const url = `http://${HOST}:${port}`;
  const issuer = url + PROVIDER_PATH;
  const { server, services } = await createBackend({
    ...DEFAULTS,
    database: join(options.data, DEFAULTS.database),
    issuer,
    clientId: LOCAL_CLIENT_ID,
    // Accounts outlive a change of port.
    realm: 'demo',
    prefix: '/api',
    logLevel: 'error',
  });
  const standIns = new StandInRobots(join(options.data, 'robots'), `${url}/api`);
  await seedDemoData(services.db, standIns);
  const provider = localProvider(issuer, [`${url}/app`]);

  server.addHook('onRequest', async (request, reply) => {
    // Another site must not reach the stand-in by pointing its own name at loopback.
    if (![HOST, 'localhost'].includes(request.hostname)) {
      return reply.code(421).send(`The demo answers at ${url} only.`);
    }
    if (request.url.startsWith(`${PROVIDER_PATH}/`)) {
      reply.hijack();
      provider(request.raw, reply.raw);
    }
  });
  await server.register(async api => standInRoutes(api as Api, standIns, services.db), {
    prefix: '/standin',
  });
  await server.register(serveStatic, { root: options.previewFolder, index: false });
  for (const [path, page] of [
    ['/', 'index.html'],
    ['/app', 'app.html'],
  ] as const) {
    // The provider's cookies need the page and the issuer to share a host name.
    server.get(path, (request, reply) =>
      request.hostname === HOST ? reply.sendFile(page) : reply.redirect(url + request.url),
    );
  }
  await server.listen({ host: HOST, port });

  return {
    url,
    close: async () => {
      standIns.stop();
      await server.close();
    },
  };
}
