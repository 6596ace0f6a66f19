import { randomBytes } from 'node:crypto';
import { downloadToken } from '../../protocol/keys';
import { isRunning } from '../../protocol/records';
import { publishRelease } from '../../server/firmware/releases';
import { caller, outcome, until } from './support/client';
import { asRobot, FIRST_REPORT, reportWith } from './support/robots';
import { skip, startWorld } from './support/world';

let world, ada;
beforeEach(async () => {
  world = await startWorld();
  await publish('1.1.0');
});

const publish = version => publishRelease(world.services.db, version, 'Notes', randomBytes(4096));
const start = () => ada.call('POST', `${ada.path}/firmware`);
const read = async ({ id }) => (await ada.call('GET', `/firmware/${id}`)).body;
const device = async () => (await ada.call('GET', '/devices')).body[0];

async function update() {
  const job = (await start()).body;
  await until(async () => {
    await skip(150);
    return !isRunning(await read(job));
  });
  return read(job);
}

test('the latest release is the highest version, and only a higher one can follow', async () => {
  ada = await world.owner();
  await publish('1.9.0');
  await publish('1.10.0-rc.2');
  await publish('1.10.0-rc.10');
  await publish('1.10.0');
  await expect(publish('1.10.0')).rejects.toThrow('not later than the published 1.10.0');
  expect((await device()).update).toEqual({ version: '1.10.0', notes: 'Notes' });
});

describe('with the stand-in', () => {
  beforeEach(async () => {
    ada = await world.owner();
  });

  test('an update goes through downloading and installing to done, and so does the next', async () => {
    const live = await world.watch(ada);
    expect(await update()).toMatchObject({ state: 'done', progressPct: 100 });
    const jobOf = ({ account }) => account?.devices[0].firmwareJob;
    const done = jobOf(await live.take('changed', event => jobOf(event)?.state === 'done'));
    const states = new Set(live.inbox.flatMap(event => jobOf(event)?.state ?? []));
    expect([...states].slice(-2)).toEqual(['downloading', 'installing']);
    expect(await device()).toMatchObject({
      firmwareVersion: '1.1.0',
      update: null,
      firmwareJob: done,
    });
    expect(outcome(await start())).toBe('409 up_to_date');

    await publish('1.2.0');
    expect(await update()).toMatchObject({ state: 'done', targetVersion: '1.2.0' });
  });

  test('an update carries on through a tunnel', async () => {
    ada.robot.adjust({ downloadMs: 10_000 });
    const job = (await start()).body;
    await until(async () => {
      await skip(200);
      return (await read(job)).progressPct >= 10;
    });
    ada.robot.adjust({ wifiUp: false });
    await skip(3000);
    ada.robot.adjust({ wifiUp: true });
    expect(await update()).toMatchObject({ id: job.id, state: 'done' });
  });

  test('the gate needs 30% and Wi-Fi', async () => {
    const live = await world.watch(ada);
    const adjusted = (controls, check) => {
      ada.robot.adjust(controls);
      return live.take('presence', ({ presence }) => check(presence.online?.report.status));
    };
    await adjusted({ batteryPct: 29 }, status => status?.batteryPct === 29);
    expect(outcome(await start())).toBe('409 battery_low');
    await adjusted({ batteryPct: 30, wifiUp: false }, status => !status);
    expect(outcome(await start())).toBe('409 not_on_wifi');
    expect((await device()).firmwareJob).toBeNull();
    await adjusted({ wifiUp: true }, status => status?.batteryPct === 30);
    expect(outcome(await start())).toBe('200');
  });

  test.each([
    ['install_failed', { failUpdate: true }],
    ['old_version', { keepOldVersion: true }],
  ])('%s keeps the old version, and a retry works', async (error, controls) => {
    ada.robot.adjust(controls);
    expect(await update()).toMatchObject({ state: 'failed', error });
    expect(await device()).toMatchObject({
      firmwareVersion: '1.0.0',
      update: { version: '1.1.0' },
    });
    expect(await update()).toMatchObject({ state: 'done' });
  });

  test('a damaged image is not installed', async () => {
    await world.services.db
      .updateTable('firmwareChunks')
      .set({ data: randomBytes(4096) })
      .execute();
    expect(await update()).toMatchObject({ state: 'failed', error: 'bad_hash' });
    expect(ada.robot.memory.firmwareVersion).toBe('1.0.0');
  });
});

describe("in the robot's place", () => {
  beforeEach(async () => {
    ada = await world.ownerOfPuppet();
  });

  async function progress(job, progressPct, { uplink } = ada) {
    uplink.send({ type: 'install_progress', jobId: job.id, state: 'downloading', progressPct });
    uplink.send(FIRST_REPORT);
    await uplink.take('heartbeat');
  }

  /** Gives the orders that the robot gets as it connects. */
  async function reconnect(boot, firmwareVersion, batteryPct = 80) {
    const report = reportWith({ firmwareVersion, batteryPct }, { boot });
    ada.uplink = await asRobot(world.url, ada.credentials, { report });
    await ada.uplink.take('ownership');
    ada.uplink.send(report);
    await ada.uplink.take('heartbeat');
    return ada.uplink.inbox.splice(0);
  }

  test.each([
    ['1.0.0-rc1', '200'],
    ['1.1.0-rc.2', '200'],
    ['nightly', '200'],
    [null, '200'],
    ['v1.1.0+7', '409 up_to_date'],
    ['1.10.0-beta', '409 up_to_date'],
  ])('with version %s, an update to 1.1.0 answers %s', async (version, expected) => {
    await reconnect(1, version);
    expect((await device()).update !== null).toBe(expected === '200');
    expect(outcome(await start())).toBe(expected);
  });

  test('a battery level that is not understood does not pass the gate', async () => {
    await reconnect(1, '1.0.0', 'full');
    expect(outcome(await start())).toBe('409 battery_unknown');
  });

  test('the order is repeated on a new socket and on a retry, but not under 30%', async () => {
    const job = (await start()).body;
    const order = await ada.uplink.take('install');
    expect(await reconnect(1, '1.0.0', 29)).toEqual([]);
    expect(await reconnect(1, '1.0.0')).toEqual([order]);
    expect((await start()).body).toEqual(job);
    expect(await ada.uplink.take('install')).toEqual(order);

    ada.uplink.send({ type: 'install_progress', jobId: job.id, state: 'failed', progressPct: '?' });
    await until(async () => (await read(job)).state === 'failed');
    expect(await reconnect(1, '1.0.0')).toEqual([]);
    expect((await start()).body).toMatchObject({
      state: 'pending',
      id: expect.not.stringMatching(job.id),
    });
  });

  test('a version that changes in a later report is stored, and ends the job', async () => {
    const job = (await start()).body;
    const live = await world.watch(ada);
    ada.uplink.send(reportWith({ firmwareVersion: 'v1.1.0' }));
    await live.take('changed');
    expect(await read(job)).toMatchObject({ state: 'done' });
    expect(await device()).toMatchObject({ firmwareVersion: 'v1.1.0', update: null });
  });

  test('a restart with an unreadable version is not called the old version', async () => {
    const job = (await start()).body;
    ada.uplink.send({
      type: 'install_progress',
      jobId: job.id,
      state: 'installing',
      progressPct: 90,
    });
    await until(async () => (await read(job)).state === 'installing');
    await reconnect(2, null);
    expect(await read(job)).toMatchObject({ state: 'failed', error: 'version_unknown' });
  });

  test('parallel requests make one job', async () => {
    const replies = await Promise.all(Array.from({ length: 10 }, start));
    expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
    await progress(replies[0].body, 10);
    expect(new Set(ada.uplink.inbox.map(({ jobId }) => jobId))).toEqual(
      new Set([replies[0].body.id]),
    );
  });

  test("another robot cannot move a robot's job", async () => {
    const job = (await start()).body;
    await progress(job, 50, await world.ownerOfPuppet('bob'));
    expect(await read(job)).toEqual(job);
  });

  test('a job that stops advancing fails, and is done if the robot returns updated', async () => {
    const job = (await start()).body;
    const idle = async () => {
      for (let n = 0; n < 3; n++) {
        await skip(30_000);
        ada.uplink.send(FIRST_REPORT);
        await ada.uplink.take('heartbeat');
      }
    };
    await idle();
    await progress(job, 10);
    await idle();
    expect(await read(job)).toMatchObject({ state: 'downloading' });
    await progress(job, 10);
    await idle();
    expect(await read(job)).toMatchObject({ state: 'failed', error: 'stalled' });
    const asItsRobot = caller(world.url, downloadToken(ada.credentials, job.id));
    expect(outcome(await asItsRobot('GET', `/firmware/${job.id}/image`))).toBe('410 job_ended');

    await reconnect(2, '1.1.0');
    const late = await read(job);
    expect([late.state, late.error]).toEqual(['done', undefined]);
  });

  test('a job survives a new socket, but not a restart', async () => {
    const job = (await start()).body;
    await reconnect(1, '1.0.0');
    expect(await read(job)).toMatchObject({ state: 'pending' });
    await reconnect(2, '1.0.0');
    expect(await read(job)).toMatchObject({ state: 'failed', error: 'interrupted' });
  });
});
