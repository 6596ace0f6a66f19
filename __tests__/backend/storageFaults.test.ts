/** Full disks, long locks and changed clocks, against real processes. */
import { existsSync, readdirSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { createDatabase } from '../../server/db/open';
import { caller, outcome, signIn, until, watch } from './support/client';
import { beforeEachWithCli } from './support/processes';
import { asRobot, FIRST_REPORT, roundTrip } from './support/robots';
import { afterTest } from './support/world';

let cli, issuer, folder, database, operate, records, serve, servePuppet;
beforeEachWithCli(setup => {
  ({ cli, issuer, folder, database, operate, records, serve, servePuppet } = setup);
});

const MIB = 1024 * 1024;
const HOUR_MS = 3_600_000;
const changedReport = { ...FIRST_REPORT, snapshot: { ...FIRST_REPORT.snapshot, revision: 7 } };

async function publish() {
  const image = join(folder, 'image.bin');
  writeFileSync(image, 'image');
  await records('firmware', 'publish', image, '--version', '1.1.0', '--notes', 'New');
}

test("with the log's disk full it serves, logs again once there is room, and stops", async () => {
  const logFile = join(folder, 'full.log');
  writeFileSync(logFile, '');
  const fill = () => truncateSync(logFile, 8 * MIB);
  fill();
  const { backend, ada } = await servePuppet({}, { logFile, maxFileBytes: 8 * MIB });
  expect(outcome(await roundTrip(ada))).toBe('200');

  truncateSync(logFile, 0);
  await until(async () => (await ada.call('GET', '/health')) && backend.log().includes('/health'));

  fill();
  expect(outcome(await roundTrip(ada))).toBe('200');
  expect(await backend.stop('SIGTERM')).toBe(0);
});

test("with the database's disk full, reads and commands work and health fails", async () => {
  const { backend, ada } = await servePuppet({}, { maxFileBytes: MIB });
  expect(outcome(await ada.call('GET', '/health'))).toBe('200');
  let renames = 0;
  const refused = await until(async () => {
    const reply = await ada.call('PATCH', ada.path, { name: `Name ${++renames}` });
    return reply.status !== 200 && reply;
  });
  expect(outcome(refused)).toBe('503 storage_unavailable');
  expect(outcome(await ada.call('GET', '/health'))).toBe('503 storage_unavailable');

  const uplink = await asRobot(backend.url, ada.credentials, { report: changedReport });
  await uplink.take('ownership');
  await until(() => backend.log().includes('background task failed'));
  expect(outcome(await roundTrip({ ...ada, uplink }))).toBe('200');
  expect((await ada.call('GET', '/devices')).body).toMatchObject([
    { name: `Name ${renames - 1}`, settings: { revision: 7 } },
  ]);
  expect((await ada.call('GET', `${ada.path}/settings`)).body.revision).toBe(7);
  expect((await watch(backend.url, ada)).robots[0].online).not.toBeNull();
  expect(await backend.stop('SIGTERM')).toBe(0);
});

test("another process's write lock holds up only writes, and those not for ever", async () => {
  const { backend, ada } = await servePuppet();
  const other = new Sqlite(database);
  afterTest(() => other.close());
  other.exec('begin immediate');
  const uplink = await asRobot(backend.url, ada.credentials, { report: changedReport });
  await uplink.take('ownership');

  let rename;
  ada.call('PATCH', ada.path, { name: 'Refused' }).then(reply => {
    rename = reply;
  });
  let servedMeanwhile = 0;
  while (!rename) {
    const replies = [
      await roundTrip({ ...ada, uplink }),
      await ada.call('GET', '/devices'),
      await ada.call('GET', '/health'),
    ];
    expect(replies.map(outcome)).toEqual(['200', '200', '200']);
    servedMeanwhile += 1;
    await backend.probe('passTime', 500);
  }
  expect(outcome(rename)).toBe('503 storage_unavailable');
  // A backend that blocked on the lock would have finished one round at most.
  expect(servedMeanwhile).toBeGreaterThan(3);

  const waiting = ada.call('PATCH', ada.path, { name: 'Waited' });
  await roundTrip({ ...ada, uplink });
  other.exec('rollback');
  expect((await waiting).body.name).toBe('Waited');
  await until(() => other.prepare("select 1 from devices where settings ->> 'revision' = 7").get());
});

test('a clock that is set forward stalls no job, and one set back limits no request', async () => {
  const { backend, ada } = await servePuppet({ REQUESTS_PER_MINUTE: 10 });
  await publish();
  const job = (await ada.call('POST', `${ada.path}/firmware`)).body;

  await backend.probe('shiftDate', HOUR_MS);
  expect((await ada.call('POST', `${ada.path}/firmware`)).body).toEqual(job);

  await until(async () => (await ada.call('GET', '/devices')).status === 429);
  await backend.probe('shiftDate', -5 * HOUR_MS);
  await backend.probe('passTime', 60_000);
  expect(outcome(await ada.call('GET', '/devices'))).toBe('200');
});

test('sign-in goes on when the provider moves its keys, even after the clock is set back', async () => {
  const backend = await serve();
  const signInAgain = async () =>
    outcome(await caller(backend.url)('POST', '/session', await issuer.signInBody({ sub: 'ada' })));
  await signIn(backend.url, issuer, 'ada');
  await issuer.moveKeys();
  expect(await signInAgain()).toBe('200');

  await backend.probe('shiftDate', -HOUR_MS);
  await backend.probe('passTime', 5000);
  await issuer.moveKeys();
  expect(await signInAgain()).toBe('200');
});

test('a backup that fails leaves no file in the way of the next', async () => {
  createDatabase(database);
  const copy = join(folder, 'backups', 'copy.db');
  const args = ['backup', copy, '--database', database];
  expect((await cli.run(args, {}, { maxFileBytes: 64 * 1024 })).status).toBe(1);
  expect(readdirSync(join(folder, 'backups'))).toEqual([]);
  expect((await operate(...args)).status).toBe(0);
  expect(existsSync(copy) && statSync(copy).size).toBeGreaterThan(64 * 1024);
});
