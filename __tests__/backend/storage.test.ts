import { join } from 'node:path';
import { sql } from 'kysely';
import { createDatabase, withSqlite } from '../../server/db/open';
import { registerRobots } from '../../server/devices/registerRobots';
import { publishRelease, withdrawRelease } from '../../server/firmware/releases';
import { outcome, until } from './support/client';
import { skip, startWorld, tempFolder } from './support/world';

test('health fails while the disk is full, and passes again once there is room', async () => {
  const world = await startWorld();
  const ada = await world.signIn('ada');
  const { db } = world.services;
  const limitPages = pages =>
    Promise.all(
      [db, db.unsynced].map(one => sql.raw(`pragma max_page_count = ${pages}`).execute(one)),
    );
  const support = { message: '声'.repeat(2000), appVersion: '1', phoneModel: 'Phone' };
  expect(outcome(await ada.call('GET', '/health'))).toBe('200');

  await limitPages(1);
  const replies = await Promise.all(
    Array.from({ length: 20 }, () => ada.call('POST', '/support', support)),
  );
  expect(replies.map(outcome)).toContain('503 storage_unavailable');
  expect(outcome(await ada.call('GET', '/health'))).toBe('503 storage_unavailable');

  await limitPages(1e6);
  expect(outcome(await ada.call('GET', '/health'))).toBe('200');
  expect(outcome(await ada.call('POST', '/support', support))).toBe('204');
});

const countIn = (database, rows) =>
  withSqlite(database, sqlite => sqlite.prepare(`select count(*) from ${rows}`).pluck().get());

test('no other process can write between what a transaction reads and what it writes', async () => {
  const { db, config } = (await startWorld()).services;
  const meddle = () =>
    withSqlite(config.database, sqlite => sqlite.exec('pragma busy_timeout = 0; begin immediate'));
  await db.transaction().execute(async transaction => {
    await transaction.selectFrom('users').selectAll().execute();
    expect(meddle).toThrow('locked');
  });
});

test("the operator's long writes are whole, and free the lock on the way", async () => {
  const { db, config } = (await startWorld()).services;
  const expectInSteps = async (writing, table, before, after) => {
    const partWay = await until(() => {
      withSqlite(config.database, sqlite => sqlite.exec('begin immediate; rollback'));
      const rows = countIn(config.database, table);
      return rows !== before && { rows };
    });
    await writing;
    expect([partWay.rows === after, countIn(config.database, table)]).toEqual([false, after]);
  };
  await expectInSteps(registerRobots(db, 3000), 'robots', 0, 3000);
  const image = Buffer.alloc(48 * 64 * 1024);
  await expectInSteps(publishRelease(db, '1.1.0', '', image), 'firmware_chunks', 0, 48);
  await expectInSteps(withdrawRelease(db, '1.1.0'), 'firmware_chunks', 48, 0);
});

test('jobs that stall together, even across a restart, fail a few at a time', async () => {
  const database = join(tempFolder(), 'backend.db');
  createDatabase(database);
  withSqlite(database, sqlite =>
    sqlite.exec(`
      with recursive n (i) as (select 1 union all select i + 1 from n where i < 100)
      insert into robots select 'SC-STALL-' || i, '', 1, 0 from n;
      insert into users values ('ada', 'test', 'ada', 'Ada', '');
      insert into devices (id, serial, owner_id, binding, name, body_color, bound_at)
        select serial, serial, 'ada', 1, 'Robot', 'c1', '' from robots;
      insert into firmware_releases (version, notes, sha256, size) values ('1.1.0', '', '', 1);
      insert into firmware_jobs
        select id, id, '1.1.0', 'downloading', 10, null, 1, '', '' from devices`),
  );
  await startWorld({ database });
  const stalled = () => countIn(database, "firmware_jobs where error = 'stalled'");

  await skip(119_000);
  expect(stalled()).toBe(0);
  await skip(1010);
  expect(await until(stalled)).toBeLessThan(50);
  await until(() => skip(1).then(() => stalled() === 100));
});

test('the log counts robots and phones once a minute', async () => {
  const world = await startWorld({ logLevel: 'info' });
  const ada = await world.owner();
  await skip(50_000);
  await Promise.all([world.watch(ada), world.watch(ada)]);
  await skip(10_000);
  expect(world.log.filter(({ msg }) => msg === 'connected')).toMatchObject([
    { robots: 1, phones: 2 },
  ]);
});
