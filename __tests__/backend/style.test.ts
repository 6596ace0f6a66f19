import * as v from 'valibot';
import { ACCESSORIES } from '../../protocol/catalog/accessories';
import { DANCES } from '../../protocol/catalog/dances';
import { FACES } from '../../protocol/catalog/faces';
import { Device } from '../../protocol/records';
import { outcome } from './support/client';
import { pair } from './support/robots';
import { startWorld } from './support/world';

let world;
beforeEach(async () => {
  world = await startWorld({ prefix: '/api' });
});

test.each([
  ['face', FACES],
  ['dance', DANCES],
  ['accessory', ACCESSORIES],
])('the catalogue lists each bundled %s', async (type, bundled) => {
  const { body } = await world.anonymous('GET', `/catalog?type=${type}`);
  expect(body).toMatchObject(bundled.map(({ id, name }) => ({ id, type, name })));
});

test('every catalogue item has its own id and a picture', async () => {
  const { body: items } = await world.anonymous('GET', '/catalog');
  const count = FACES.length + DANCES.length + ACCESSORIES.length;
  expect(new Set(items.map(({ id }) => id)).size).toBe(count);
  for (const { previewUrl } of items) {
    const picture = await fetch(new URL(previewUrl, `${world.url}/catalog`));
    expect(picture.headers.get('content-type')).toBe('image/svg+xml');
    const svg = await picture.text();
    expect(svg).toMatch(/^<svg [^>]+>(<path [^>]+\/>)+<\/svg>$/);
    expect(svg).not.toMatch(/undefined|NaN/);
  }
});

test("a name and a colour are kept, and the owner's phones are told", async () => {
  const ada = await world.owner();
  const live = await world.watch(ada);
  await ada.call('PATCH', ada.path, { name: ` ${'👨‍👩‍👧'.repeat(24)} `, ownerId: 'someone' });
  const { body } = await ada.call('PATCH', ada.path, { bodyColor: 'c3' });
  expect(body).toMatchObject({ name: '👨‍👩‍👧'.repeat(24), bodyColor: 'c3', ownerId: ada.user.id });
  expect(body).toEqual(v.parse(Device, body));
  await live.take('changed');
  expect((await live.take('changed')).account.devices).toEqual([body]);
});

test('an accessory is owned once, fitted for each robot, and taken off when removed', async () => {
  const ada = await world.owner();
  const second = await pair(ada, await world.newRobot());
  const fit = (method, { path }) => ada.call(method, `${path}/accessories/top-hat`);
  const fitted = async () =>
    (await ada.call('GET', '/devices')).body.flatMap(d => d.fittedAccessoryIds);

  expect(outcome(await fit('PUT', ada))).toBe('404 not_found');
  await ada.call('PUT', '/accessories/top-hat');
  expect((await ada.call('PUT', '/accessories/top-hat')).body).toEqual([
    { id: 'top-hat', name: 'Top hat', kind: 'hat', ownedByUserId: ada.user.id },
  ]);
  const replies = await Promise.all([fit('PUT', ada), fit('PUT', ada), fit('PUT', second)]);
  expect(replies.map(outcome)).toEqual(['200', '200', '200']);
  expect(await fitted()).toEqual(['top-hat', 'top-hat']);
  expect((await fit('DELETE', second)).body.fittedAccessoryIds).toEqual([]);
  expect(await fitted()).toEqual(['top-hat']);
  await ada.call('DELETE', '/accessories/top-hat');
  expect(await fitted()).toEqual([]);
  expect((await ada.call('GET', '/accessories')).body).toEqual([]);
});

test('a second hat replaces the first, and the settings list what is fitted', async () => {
  const ada = await world.owner();
  for (const id of ['top-hat', 'round-glasses', 'bow-tie', 'sprout', 'party-hat']) {
    await ada.call('PUT', `/accessories/${id}`);
    await ada.call('PUT', `${ada.path}/accessories/${id}`);
  }
  await ada.call('DELETE', `${ada.path}/accessories/top-hat`);
  const { body } = await ada.call('GET', `${ada.path}/settings`);
  expect(body.fittedAccessoryIds).toEqual(['bow-tie', 'party-hat', 'round-glasses', 'sprout']);
});
