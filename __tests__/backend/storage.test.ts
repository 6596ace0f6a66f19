import fc from 'fast-check';
import { sql } from 'kysely';
import { deleteAccount } from '../../server/accounts/accounts';
import { registerRobots } from '../../server/devices/factory';
import { outcome, until } from './support/client';
import { bytesOf } from './support/processes';
import { FIRST_REPORT } from './support/robots';
import { skip, startWorld } from './support/world';

test('health fails while the disk is full, and passes again once there is room', async () => {
  const world = await startWorld();
  const ada = await world.signIn('ada');
  const limitPages = pages =>
    sql.raw(`pragma max_page_count = ${pages}`).execute(world.services.db);
  const support = { message: '声'.repeat(2000), appVersion: '1', phoneModel: 'Phone' };
  expect(outcome(await ada.call('GET', '/health'))).toBe('200');

  await limitPages(1);
  await until(async () => (await ada.call('POST', '/support', support)).status === 503);
  expect(outcome(await ada.call('GET', '/health'))).toBe('503 storage_unavailable');

  await limitPages(1e6);
  expect(outcome(await ada.call('GET', '/health'))).toBe('200');
  expect(outcome(await ada.call('POST', '/support', support))).toBe('204');
});

// SQLite moves rows between pages as tables grow and shrink, and can leave copies behind.
test('no deleted account can be read from a database that has been in use', async () => {
  const { services } = await startWorld();
  const { db, writeBuffer, changes, config } = services;
  const count = 1500;
  const robots = await registerRobots(db, count);
  const ids = fc.sample(fc.uuid({ version: 4 }), { seed: 1, numRuns: count, unbiased: true });
  const deleted = [];
  for (const [n, id] of ids.entries()) {
    await sql`insert into users values (${id}, 'test', ${`subject ${id}`}, ${`Name ${id}`}, '')`.execute(
      db.unsynced,
    );
    await sql`insert into devices (id, serial, owner_id, binding, name, body_color, bound_at)
      values (${`device-${id}`}, ${robots[n].serial}, ${id}, 1, ${`Robot ${id}`}, 'c1', '')`.execute(
      db.unsynced,
    );
    writeBuffer.add(`device-${id}`, { settings: { ...FIRST_REPORT.snapshot, wakeWord: id } });
    if (n % 3 === 2) {
      const leaving = ids[((n * n * 31 + 7) % 1009) % (n + 1)];
      await writeBuffer.flush();
      await deleteAccount(db.unsynced, leaving);
      deleted.push(leaving);
    }
  }
  await changes.apply();
  await skip(1000);

  const file = bytesOf(config.database).toString('latin1');
  expect(deleted.filter(id => file.includes(id))).toEqual([]);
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
