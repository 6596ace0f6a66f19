import { sql } from 'kysely';
import { outcome } from './support/client';
import { skip, startWorld } from './support/world';

test('health fails while the disk is full, and passes again once there is room', async () => {
  const world = await startWorld();
  const ada = await world.signIn('ada');
  const { db } = world.services;
  const limitPages = pages =>
    Promise.all([db, db.unsynced].map(one => sql.raw(`pragma max_page_count = ${pages}`).execute(one)));
  const support = { message: '声'.repeat(2000), appVersion: '1', phoneModel: 'Phone' };
  expect(outcome(await ada.call('GET', '/health'))).toBe('200');

  await limitPages(1);
  const replies = await Promise.all(Array.from({ length: 20 }, () => ada.call('POST', '/support', support)));
  expect(replies.map(outcome)).toContain('503 storage_unavailable');
  expect(outcome(await ada.call('GET', '/health'))).toBe('503 storage_unavailable');

  await limitPages(1e6);
  expect(outcome(await ada.call('GET', '/health'))).toBe('200');
  expect(outcome(await ada.call('POST', '/support', support))).toBe('204');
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
