/** Withdrawing a release while robots are installing it, and a publish that is cut short. */
import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { downloadToken } from '../../protocol/keys';
import { isRunning } from '../../protocol/records';
import { updateJob } from '../../server/firmware/jobStore';
import { offerRelease, publishRelease, withdrawRelease } from '../../server/firmware/releases';
import { outcome, until } from './support/client';
import { asRobot, FIRST_REPORT, reportWith } from './support/robots';
import { skip, startWorld } from './support/world';

let world, db, ada, job;
beforeEach(async () => {
  world = await startWorld({ logLevel: 'info' });
  ({ db } = world.services);
});

const publish = (bytes = 4096) => publishRelease(db, '1.1.0', 'Notes', randomBytes(bytes));
const device = async () => (await ada.call('GET', '/devices')).body[0];
const read = async () => (await device()).firmwareJob;
const endings = () => world.log.filter(({ msg }) => msg === 'firmware job ended');
const withdraw = () => withdrawRelease(db, '1.1.0').then(() => skip(250));

async function start(owner, bytes?) {
  await publish(bytes);
  ada = await owner;
  job = (await ada.call('POST', `${ada.path}/firmware`)).body;
}

const runUntil = check =>
  until(async () => {
    await skip(200);
    return check(await read());
  });

async function reconnect(report = FIRST_REPORT) {
  ada.uplink = await asRobot(world.url, ada.credentials, { report });
  await ada.uplink.take('ownership');
}

test('a robot that is downloading stops, and its own word ends the job', async () => {
  await start(world.owner('ada', { downloadMs: 10_000 }));
  await runUntil(({ progressPct }) => progressPct > 0);
  await withdraw();
  await runUntil(now => !isRunning(now));
  await skip(15_000);

  const outcomeOfJob = { state: 'failed', error: 'withdrawn' };
  const { serial, firmwareVersion } = ada.robot.memory;
  expect(await device()).toMatchObject({ update: null, firmwareJob: outcomeOfJob });
  expect(firmwareVersion).toBe('1.0.0');
  expect(endings()).toMatchObject([{ serial, jobId: job.id, version: '1.1.0', ...outcomeOfJob }]);
});

test('a robot that installs it anyway is never said to have stopped', async () => {
  await start(world.ownerOfPuppet());
  await withdraw();
  await ada.uplink.take('cancel_install');
  // As progress would be that had waited for the withdrawal's lock.
  await updateJob(db, { ...job, state: 'downloading', error: null });
  ada.uplink.send({
    type: 'install_progress',
    jobId: job.id,
    state: 'installing',
    progressPct: 90,
  });
  await until(async () => (await read()).state === 'installing');
  expect((await read()).error).toBe('withdrawn');

  await reconnect(reportWith({ firmwareVersion: '1.1.0' }, { boot: 2 }));
  await until(() => endings().length > 0);
  expect(endings()).toMatchObject([{ state: 'done', error: null }]);
});

test('a robot that was away is told on its return, even after a stall or another image', async () => {
  await start(world.ownerOfPuppet());
  ada.uplink.socket.terminate();
  await withdraw();
  await publish();
  await reconnect();
  expect(await ada.uplink.take('cancel_install')).toMatchObject({ jobId: job.id });

  await withdraw();
  await skip(125_000);
  expect(await read()).toMatchObject({ state: 'failed', error: 'stalled' });
  await reconnect();
  expect(await ada.uplink.take('cancel_install')).toMatchObject({ jobId: job.id });
});

test('a download that no proxy may buffer is cut, and cannot be resumed', async () => {
  await start(world.ownerOfPuppet(), 16 * 1024 * 1024);
  const headers = { authorization: `Bearer ${downloadToken(ada.credentials, job.id)}` };
  const download = () => fetch(`${world.url}/firmware/${job.id}/image`, { headers });
  const reply = await download();
  expect(reply.headers.get('x-accel-buffering')).toBe('no');

  await withdraw();

  await expect(reply.arrayBuffer()).rejects.toThrow();
  expect((await download()).status).toBe(410);
  expect((await world.stored()).firmware_chunks).toEqual([]);
  await expect(offerRelease(db, '1.1.0')).rejects.toThrow('has been withdrawn');
});

test('a publish that fills the disk offers nothing, and can be repeated', async () => {
  ada = await world.owner();
  await sql`pragma max_page_count = 300`.execute(db);
  await expect(publish(2 * 1024 * 1024)).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  expect(outcome(await ada.call('POST', `${ada.path}/firmware`))).toBe('409 up_to_date');

  await publish();
  await ada.call('POST', `${ada.path}/firmware`);
  await runUntil(({ state }) => state === 'done');
});
