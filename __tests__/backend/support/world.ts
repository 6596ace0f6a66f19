/** A real backend on loopback, with an issuer and stand-in robots, on a clock that tests move. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { createBackend } from '../../../server/backend';
import { DEFAULTS } from '../../../server/config';
import { registerRobots } from '../../../server/devices/registerRobots';
import { StandInRobots } from '../../../standin/StandInRobots';
import { caller, signIn, watch } from './client';
import { CLIENT_ID, startIssuer } from './issuer';
import { loadDescription } from './openApi';
import { bindPuppet, pair } from './robots';

/** Runs timers a second at a time, with room between for the sockets to keep up. */
export async function skip(ms) {
  for (let left = ms; left > 0; left -= 1000) {
    jest.advanceTimersByTime(Math.min(left, 1000));
    await sleep(2);
  }
}

/** Moves the date alone, for what expires. */
export const later = ms => jest.setSystemTime(Date.now() + ms);

/** Makes the next call of an async method slow, after (or `before`) it has done its work. */
export function slowOnce(object, method, { before = false } = {}) {
  const real = object[method].bind(object);
  return new Promise(begun =>
    jest.spyOn(object, method).mockImplementationOnce(async (...args) => {
      const done = before ? undefined : await real(...args);
      begun(undefined);
      await sleep(50);
      return before ? real(...args) : done;
    }),
  );
}

export async function everyRow(db) {
  // These hold rows only for a moment.
  const tables = (await db.introspection.getTables()).filter(
    ({ name }) => !['changes', 'erasures', 'write_probe'].includes(name),
  );
  const read = async ({ name }) => [
    name,
    (await sql`select * from ${sql.table(name)}`.execute(db)).rows,
  ];
  return Object.fromEntries(await Promise.all(tables.map(read)));
}

const endings = [];

afterEach(async () => {
  for (const end of endings.splice(0).reverse()) {
    await end();
  }
  jest.useRealTimers();
});

export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'smart-companion-'));
  endings.push(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export const afterTest = end => endings.push(end);

export async function startWorld(settings = {}) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const folder = tempFolder();
  const issuer = await startIssuer();
  afterTest(() => issuer.close());
  const config = {
    ...DEFAULTS,
    database: join(folder, 'backend.db'),
    issuer: issuer.url,
    clientId: CLIENT_ID,
    realm: 'test',
    logLevel: 'warn',
    ...settings,
  };
  const log = [];
  const { server, services } = await createBackend(config, {
    write: line => log.push(JSON.parse(line)),
  });
  const url = (await server.listen({ host: '127.0.0.1', port: 0 })) + config.prefix;
  await loadDescription(server, config.prefix);
  const standIns = new StandInRobots(join(folder, 'robots'), url);
  afterTest(async () => {
    standIns.stop();
    server.server.closeAllConnections();
    await server.close();
  });

  const world = {
    url,
    issuer,
    server,
    services,
    /** The warnings and errors so far. */
    log,
    anonymous: caller(url),
    signIn: name => signIn(url, issuer, name),
    watch: (account, revision?) => watch(url, account, revision),
    register: count => registerRobots(services.db, count),
    newRobot: async (controls?) => standIns.add((await world.register(1))[0], controls),
    /** An account with a stand-in robot that is bound and online. */
    async owner(name = 'ada', controls?) {
      const account = await world.signIn(name);
      return { ...account, ...(await pair(account, await world.newRobot(controls))) };
    },
    /** The same, with the test in the robot's place. */
    async ownerOfPuppet(name = 'ada', greeting = {}) {
      const account = await world.signIn(name);
      const [credentials] = await world.register(1);
      return bindPuppet(url, account, credentials, greeting);
    },
    async stored() {
      await services.writeBuffer.flush();
      return everyRow(services.db);
    },
  };
  return world;
}
