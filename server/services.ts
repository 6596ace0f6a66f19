/** Everything behind the routes, opened together and closed together. */
import { every, systemClock } from '../protocol/clock';
import { idTokenVerifier } from './accounts/idTokens';
import { Sessions } from './accounts/Sessions';
import { ChangeWatcher } from './ChangeWatcher';
import type { BackendConfig } from './config';
import { openDatabase } from './db/open';
import type { Db } from './db/tables';
import { Devices } from './devices/Devices';
import { FactBuffer } from './devices/FactBuffer';
import { robotStore } from './devices/robotStore';
import { FirmwareJobs } from './firmware/FirmwareJobs';
import { createRelay, type Relay } from './relay/createRelay';

export type Services = Relay & {
  config: BackendConfig;
  db: Db;
  sessions: Sessions;
  changes: ChangeWatcher;
  devices: Devices;
  firmware: FirmwareJobs;
  verifyIdToken: ReturnType<typeof idTokenVerifier>;
  close: () => Promise<void>;
};

const STALL_CHECK_MS = 10_000;

export async function openServices(
  config: BackendConfig,
  onError: (error: unknown) => void,
): Promise<Services> {
  const db = await openDatabase(config.database);
  const facts = new FactBuffer(db, onError);
  const sessions = new Sessions(db, config);
  const relay = createRelay({
    clock: systemClock,
    store: robotStore(db, facts),
    authenticate: token => sessions.find(token),
    onOnline: (device, report) => firmware.robotReturned(device, report),
    onProgress: (device, progress) => firmware.progressed(device, progress),
    onError,
  });
  const firmware: FirmwareJobs = new FirmwareJobs(db, relay);
  const changes = new ChangeWatcher(db, sessions, relay, onError);
  const stopStallCheck = every(systemClock, STALL_CHECK_MS, () =>
    firmware.failStalled().catch(onError),
  );

  return {
    ...relay,
    config,
    db,
    sessions,
    firmware,
    changes,
    devices: new Devices(db, facts),
    verifyIdToken: idTokenVerifier(config),
    close: async () => {
      [stopStallCheck, changes.stop, relay.feed.stop, relay.gateway.stop, facts.stop].forEach(
        stop => stop(),
      );
      await facts.flush();
      await db.destroy();
    },
  };
}
