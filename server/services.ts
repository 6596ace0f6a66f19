/** Everything behind the routes, opened together and closed together. */
import type { FastifyBaseLogger } from 'fastify';
import { every, systemClock } from '../protocol/clock';
import { idTokenVerifier, type IdTokenVerifier } from './accounts/idTokens';
import { Sessions } from './accounts/Sessions';
import { Writes } from './accounts/Writes';
import { ChangeWatcher } from './ChangeWatcher';
import type { BackendConfig } from './config';
import type { Database } from './db/Database';
import { Devices } from './devices/Devices';
import { DeviceWriteBuffer } from './devices/DeviceWriteBuffer';
import { Downloads } from './firmware/Downloads';
import { RateLimiter } from './RateLimiter';
import { AccountStates } from './relay/AccountStates';
import { FirmwareJobs } from './relay/FirmwareJobs';
import type { RobotServices } from './relay/OnlineDevice';
import { PhoneGateway } from './relay/PhoneGateway';
import { Presences } from './relay/Presences';
import { RobotGateway } from './relay/RobotGateway';
import { robotLog } from './relay/robotLog';

export type Services = RobotServices & {
  config: BackendConfig;
  db: Database;
  sessions: Sessions;
  writes: Writes;
  robots: RobotGateway;
  phones: PhoneGateway;
  changes: ChangeWatcher;
  downloads: Downloads;
  /** Keyed by account, by firmware job, or by address for a stranger. */
  requestLimiter: RateLimiter;
  verifyIdToken: IdTokenVerifier;
  close: () => Promise<void>;
};

const LOG_CONNECTIONS_MS = 60_000;

/** A full disk fails every background write, so each kind of error is logged once a minute. */
function errorLogger(log: FastifyBaseLogger): (error: unknown) => void {
  const repeats = new RateLimiter(1);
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
  const sessions = new Sessions(db, config, onError);
  const writeBuffer = new DeviceWriteBuffer(db, onError);
  const devices = new Devices(db, writeBuffer);
  const presences = new Presences();
  const accounts = new AccountStates(devices, presences, onError);
  const shared = { db, writeBuffer, devices, presences, accounts, onError, warn: robotLog(log) };
  const firmware = new FirmwareJobs({ ...shared, log });
  const robots = new RobotGateway({ ...shared, firmware });
  const phones = new PhoneGateway(sessions, accounts, onError);
  const changes = new ChangeWatcher(db, sessions, { accounts, firmware, phones, robots }, onError);
  const downloads = new Downloads(db);
  const stopConnectionLog = every(systemClock, LOG_CONNECTIONS_MS, () =>
    log.info({ robots: robots.count, phones: phones.count }, 'connected'),
  );

  return {
    ...shared,
    config,
    sessions,
    firmware,
    robots,
    phones,
    changes,
    downloads,
    writes: new Writes(db),
    requestLimiter: new RateLimiter(config.requestsPerMinute),
    verifyIdToken: idTokenVerifier(config),
    close: async () => {
      stopConnectionLog();
      [robots, phones, firmware, changes, downloads, writeBuffer].forEach(part => part.stop());
      await writeBuffer.flush().catch(onError);
      await db.destroy();
    },
  };
}
