/** For each test: the real backend, stand-in robots, a network, and a new phone. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { cleanup } from '@testing-library/react-native/pure';
import { AppState, Platform } from 'react-native';
import { createBackend } from '../../../server/backend';
import { DEFAULTS } from '../../../server/config';
import { registerRobots } from '../../../server/devices/registerRobots';
import { publishRelease } from '../../../server/firmware/releases';
import { localAir } from '../../../standin/radio/localAir';
import { StandInRobots } from '../../../standin/StandInRobots';
import { current, newHandset } from './handset';
import { startNetwork } from './network';
import { elapse, startClock } from './time';

let folder;
let port;
let appStateListeners;

async function startBackend(settings = {}) {
  const config = { ...DEFAULTS, database: join(folder, 'test.db'), logLevel: 'silent' };
  const provider = { issuer: process.env.TEST_ISSUER, clientId: 'smart-companion', realm: 'test' };
  world.backend = await createBackend({ ...config, ...provider, ...settings });
  await world.backend.server.listen({ host: '127.0.0.1', port });
  port = world.backend.server.server.address().port;
}

async function stopBackend() {
  const closed = world.backend.server.close();
  world.backend.server.server.closeAllConnections();
  await closed;
}

export const world = {
  backend: null,
  standIns: null,
  network: null,

  get db() {
    return world.backend.services.db;
  },
  devices: () => world.db.selectFrom('devices').selectAll().execute(),
  publish: version => publishRelease(world.db, version, 'Hears better.', Buffer.alloc(4096)),
  get phone() {
    return current.handset;
  },
  get backendUrl() {
    return `http://127.0.0.1:${port}`;
  },

  async newRobot(controls) {
    const [credentials] = await registerRobots(world.db, 1);
    return world.standIns.add(credentials, controls);
  },
  /** Puts down the current phone and picks up a new one. */
  newPhone() {
    const phone = newHandset(localAir(world.standIns.robots));
    // Android's passkey dialog pauses the app's activity. Under iOS's, the app is only inactive.
    const underPrompt = Platform.OS === 'android' ? 'background' : 'inactive';
    phone.radio.bonds.onPrompt = open => world.moveApp(open ? underPrompt : 'active');
    return phone;
  },
  async restartBackend(settings) {
    await stopBackend();
    await startBackend(settings);
  },
  moveApp(state) {
    AppState.currentState = state;
    appStateListeners.forEach(listener => listener(state));
  },
};

beforeEach(async () => {
  startClock();
  folder = mkdtempSync(join(tmpdir(), 'smart-companion-'));
  port = 0;
  await startBackend();
  world.standIns = new StandInRobots(join(folder, 'robots'), world.backendUrl);
  world.network = await startNetwork(port);
  process.env.SMART_COMPANION_URL = world.network.url;
  world.newPhone();

  appStateListeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(async () => {
  cleanup();
  await elapse(100);
  world.standIns.stop();
  world.network.close();
  await stopBackend();
  jest.clearAllTimers();
  jest.useRealTimers();
  rmSync(folder, { recursive: true });
});
