import { once } from 'node:events';
import { createServer, isIP } from 'node:net';
import { Command, InvalidArgumentError } from 'commander';
import { DEFAULTS, type BackendConfig } from '../config';
import { requireDatabase } from '../db/open';
import { stdoutLogStream } from '../log';
import { closeOnSignal, databaseOption, secureUrl, setting, wholeNumber } from './options';

type ServeOptions = Omit<BackendConfig, 'realm' | 'prefix' | 'issuer' | 'clientId'> &
  Partial<BackendConfig> & { host: string; port: number };

const LOG_LEVELS = ['info', 'warn', 'error', 'silent'];
const PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

/** An empty value trusts none. */
function proxies(typed: string): string {
  const known = (proxy: string): boolean =>
    PROXY_RANGES.includes(proxy) || isIP(proxy.replace(/\/\d+$/, '')) !== 0;
  if (typed && !typed.split(',').every(proxy => known(proxy.trim()))) {
    throw new InvalidArgumentError(
      `Give addresses, CIDR ranges or any of ${PROXY_RANGES.join(', ')}, with commas between.`,
    );
  }
  return typed;
}

/** The backend opens the database before it listens, and a start that fails must not migrate. */
async function checkAddress(host: string, port: number): Promise<void> {
  const probe = createServer(socket => socket.destroy()).listen(port, host);
  await once(probe, 'listening');
  await once(probe.close(), 'close');
}

async function serve({ issuer, clientId, host, port, ...rest }: ServeOptions): Promise<void> {
  if (!issuer) {
    throw new Error(
      "Set SMART_COMPANION_ISSUER (or --issuer) to your OpenID Connect provider's URL.",
    );
  }
  if (!clientId) {
    throw new Error(
      "Set SMART_COMPANION_CLIENT_ID (or --client-id) to the app's id at that provider.",
    );
  }
  requireDatabase(rest.database);
  await checkAddress(host, port);
  // Loaded only here, so that the other commands start quickly.
  const { createBackend } = await import('../backend');
  const config = { ...DEFAULTS, ...rest, issuer, clientId, realm: issuer };
  const { server } = await createBackend(config, stdoutLogStream());
  closeOnSignal(() => server.close());
  // The default backlog would drop connections when every robot returns after a restart.
  await server.listen({ host, port, backlog: 4096 });
}

const count = wholeNumber(1, 1e9);
const days = wholeNumber(1, 3650);

const SETTINGS = [
  setting('--issuer <url>', "the OpenID Connect provider's issuer (required)", secureUrl),
  setting('--client-id <id>', "the app's client id at that provider (required)"),
  setting('--privacy-policy-url <url>', "the page that the app's Settings links to", secureUrl),
  databaseOption(),
  setting('--host <address>', 'the address to listen on').default('127.0.0.1'),
  setting('--port <number>', 'the port to listen on', wholeNumber(0, 65535)).default(8080),
  setting('--trust-proxy <addresses>', 'the proxies whose X-Forwarded-For is believed', proxies),
  setting('--requests-per-minute <number>', 'for each account, or address without one', count),
  setting('--robot-connects-per-minute <number>', 'for each address', count),
  setting('--session-days <number>', 'how long a sign-in lasts after its last use', days),
  setting('--log-level <level>', 'the least important line to write').choices(LOG_LEVELS),
];

export const serveCommand = new Command('serve').description('run the backend').action(serve);
SETTINGS.forEach(option => serveCommand.addOption(option));
