import { once } from 'node:events';
import { createServer, isIP } from 'node:net';
import { Command, InvalidArgumentError } from 'commander';
import { DEFAULTS, type BackendConfig } from '../config';
import { requireDatabase } from '../db/open';
import { stdoutLogStream } from '../log';
import { closeOnSignal, databaseOption, secureUrl, setting, wholeNumber } from './options';

type ServeOptions = Omit<BackendConfig, 'realm' | 'prefix' | 'issuer' | 'clientId'> &
  Partial<BackendConfig> & { host: string; port: number };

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

export const serveCommand = new Command('serve')
  .description('run the backend')
  .addOption(
    setting('--issuer <url>', "the OpenID Connect provider's issuer (required)").argParser(
      secureUrl,
    ),
  )
  .addOption(setting('--client-id <id>', "the app's client id at that provider (required)"))
  .addOption(
    setting('--privacy-policy-url <url>', "the page that the app's Settings links to").argParser(
      secureUrl,
    ),
  )
  .addOption(databaseOption())
  .addOption(setting('--host <address>', 'the address to listen on').default('127.0.0.1'))
  .addOption(
    setting('--port <number>', 'the port to listen on')
      .argParser(wholeNumber(0, 65535))
      .default(8080),
  )
  .addOption(
    setting('--trust-proxy <addresses>', 'the proxies whose X-Forwarded-For is believed')
      .argParser(proxies)
      .default(DEFAULTS.trustProxy),
  )
  .addOption(
    setting('--requests-per-minute <number>', 'for each account, or each address without one')
      .argParser(count)
      .default(DEFAULTS.requestsPerMinute),
  )
  .addOption(
    setting('--robot-connects-per-minute <number>', 'for each address')
      .argParser(count)
      .default(DEFAULTS.robotConnectsPerMinute),
  )
  .addOption(
    setting('--session-days <number>', 'how long a sign-in lasts after its last use')
      .argParser(wholeNumber(1, 3650))
      .default(DEFAULTS.sessionDays),
  )
  .addOption(
    setting('--log-level <level>', 'the least important log line to write')
      .choices(['info', 'warn', 'error', 'silent'])
      .default(DEFAULTS.logLevel),
  )
  .action(serve);
