/** Everything behind the routes, opened together and closed together. */
import type { FastifyBaseLogger } from 'fastify';
import { every, systemClock } from '../protocol/clock';
import { idTokenVerifier, type IdTokenVerifier } from './accounts/idTokens';
import { Sessions } from './accounts/Sessions';
import { Writes } from './accounts/Writes';
import { ChangeWatcher } from './ChangeWatcher';
import type { BackendConfig } from './config';
import type { Database } from './db/Database';
import { createDeviceStore } from './devices/deviceStore';
import { DeviceWriteBuffer } from './devices/DeviceWriteBuffer';
import { Downloads } from './firmware/Downloads';
import { createJobStore } from './firmware/jobStore';
import { RateLimiter } from './RateLimiter';
import { createRelay, type Relay } from './relay/createRelay';
import type { DeviceStore } from './relay/ports';

export type Services = {
  config: BackendConfig;
  db: Database;
  relay: Relay;
  sessions: Sessions;
  changes: ChangeWatcher;
  writes: Writes;
  devices: DeviceStore;
  writeBuffer: DeviceWriteBuffer;
  downloads: Downloads;
  /** Keyed by account, by firmware job, or by address for a stranger. */
  requestLimiter: RateLimiter;
  verifyIdToken: IdTokenVerifier;
  close: () => Promise<void>;
};

const LOG_CONNECTIONS_MS = 60_000;

/** A full disk fails every background write, so each kind of error is logged once a minute. */
function errorLogger(log: FastifyBaseLogger): (error: unknown) => void {
  const repeats = new RateLimiter(systemClock, 1);
  return error => {
    if (repeats.hit(String(error)) === 0) {
      log.error({ err: error }, 'background task failed');
    }
  };
}

export function createServices(
  config: BackendConfig,
  db: Database,
  log: FastifyBaseLogger,
): Services {
  const onError = errorLogger(log);
  const writeBuffer = new DeviceWriteBuffer(db, onError);
  const sessions = new Sessions(db, config, onError);
  const devices = createDeviceStore(db, writeBuffer);
  const relay = createRelay({
    clock: systemClock,
    devices,
    jobs: createJobStore(db),
    authenticate: token => sessions.require(token),
    log: (fields, message) => log.info(fields, message),
    warn: (fields, message) => log.warn(fields, message),
    onError,
  });
  const changes = new ChangeWatcher(db, sessions, relay, onError);
  const downloads = new Downloads(db);
  const stopConnectionLog = every(systemClock, LOG_CONNECTIONS_MS, () =>
    log.info({ robots: relay.robots.count, phones: relay.phones.count }, 'connected'),
  );

  return {
    config,
    db,
    relay,
    sessions,
    changes,
    writeBuffer,
    downloads,
    devices,
    writes: new Writes(db),
    requestLimiter: new RateLimiter(systemClock, config.requestsPerMinute),
    verifyIdToken: idTokenVerifier(config),
    close: async () => {
      stopConnectionLog();
      [relay, changes, downloads, writeBuffer].forEach(service => service.stop());
      await writeBuffer.flush().catch(onError);
      await db.destroy();
    },
  };
}
