import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { downloadToken, randomHex } from '../../protocol/keys';
import { publishRelease } from '../../server/firmware/releases';
import { caller, openSocket, outcome } from './support/client';
import { asRobot, FIRST_REPORT } from './support/robots';
import { later, skip, startWorld } from './support/world';

// Every other route must refuse a stranger, so a new one is covered without being listed.
const PUBLIC = [
  'GET /catalog',
  'GET /catalog/:id/preview',
  'GET /health',
  'GET /live',
  'GET /openapi.json',
  'GET /provider',
  'GET /robot',
  'POST /session',
];
const BODIES = {
  'PATCH /devices/:id': { name: 'Mine now' },
  'PUT /devices/:id/settings': { ...FIRST_REPORT.snapshot, revision: 99 },
  'PUT /devices/:id/robot-info': { binding: 1, ageMs: 0, firmwareVersion: '9.9.9' },
  'POST /devices/:id/commands': { type: 'query', id: 'q' },
};

let world, ada, job, routes;
beforeEach(async () => {
  routes = [];
  const record = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => routes.push(`${method} ${url}`));
  subscribe('fastify.initialization', record);
  world = await startWorld();
  unsubscribe('fastify.initialization', record);

  ada = await world.ownerOfPuppet();
  await ada.call('PUT', '/accessories/top-hat');
  await ada.call('PUT', `${ada.path}/accessories/top-hat`);
  await publishRelease(world.services.db, '1.1.0', 'Notes', Buffer.from('image'));
  job = (await ada.call('POST', `${ada.path}/firmware`)).body;
  await ada.uplink.take('install');
});

/** Calls each route on Ada's records. HEAD has no body, so only its status shows. */
async function expectRefused(chosen, call, refusal) {
  const before = await world.stored();
  for (const route of chosen) {
    const [method, pattern] = route.split(' ');
    const path = pattern
      .replace('/devices/:id', ada.path)
      .replace('/firmware/:id', `/firmware/${job.id}`)
      .replace(/:\w+/, 'top-hat');
    const expected = method === 'HEAD' ? refusal.slice(0, 3) : refusal;
    expect([route, outcome(await call(method, path, BODIES[route]))]).toEqual([route, expected]);
  }
  expect(await world.stored()).toEqual(before);
  expect(ada.uplink.inbox).toEqual([]);
}

const guarded = () => routes.filter(route => !PUBLIC.includes(route.replace('HEAD', 'GET')));

describe('routes', () => {
  test('the list comes from the server, and OpenAPI describes the same', async () => {
    const { paths } = (await world.anonymous('GET', '/openapi.json')).body;
    const described = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map(m => `${m.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
    );
    expect(routes).toEqual(expect.arrayContaining([...PUBLIC, ...Object.keys(BODIES)]));
    expect(routes.filter(route => !route.startsWith('HEAD')).sort()).toEqual(
      [...described, 'GET /live', 'GET /openapi.json', 'GET /robot'].sort(),
    );
  });

  test('keep every reply but the catalogue out of caches, refusals too', async () => {
    const replies = [
      await ada.call('GET', `${ada.path}/key`),
      await ada.call('GET', '/devices'),
      await ada.call('GET', '/devices/nothing/key'),
      await ada.call('GET', '/devices/%ff'),
      await world.anonymous('GET', '/devices'),
      await world.anonymous('POST', '/session', await world.issuer.signInBody({ sub: 'ada' })),
      await caller(world.url, downloadToken(ada.credentials, job.id))(
        'GET',
        `/firmware/${job.id}/image`,
      ),
      await ada.call('GET', '/catalog'),
    ];
    const headers = replies.map(reply => reply.headers.get('cache-control'));
    expect(headers).toEqual([...Array(7).fill('no-store'), null]);
  });

  test('refuse a request with no token', () =>
    expectRefused(guarded(), world.anonymous, '401 unauthorized'));

  test('refuse a made-up token', () =>
    expectRefused(guarded(), caller(world.url, randomHex(32)), '401 unauthorized'));

  test('refuse an expired token', () => {
    later(90 * 86_400_000 + 1);
    return expectRefused(guarded(), ada.call, '401 unauthorized');
  });

  test("show another account nothing of the owner's", async () => {
    const bob = await world.signIn('bob');
    await bob.call('PUT', '/accessories/top-hat');
    const byId = guarded().filter(
      route => /:id/.test(route) && !/ \/accessories|image/.test(route),
    );
    await expectRefused(byId, bob.call, '404 not_found');

    expect((await bob.call('GET', '/devices')).body).toEqual([]);
    expect((await bob.call('DELETE', '/accessories/top-hat')).body).toEqual([]);
    expect((await ada.call('GET', '/devices')).body[0].fittedAccessoryIds).toEqual(['top-hat']);
  });

  test('give a firmware image only to the robot whose job it is', async () => {
    const [other] = await world.register(1);
    const download = token => caller(world.url, token)('GET', `/firmware/${job.id}/image`);
    for (const token of [
      ada.token,
      downloadToken(other, job.id),
      downloadToken(ada.credentials, 'x'),
    ]) {
      expect(outcome(await download(token))).toBe('401 unauthorized');
    }
    expect((await download(downloadToken(ada.credentials, job.id))).body).toBe('image');
  });
});

describe('the live socket', () => {
  test.each([
    ['no token', () => ({ type: 'ping' })],
    ['an empty token', () => ({ type: 'auth', token: '' })],
    ['a made-up token', () => ({ type: 'auth', token: randomHex(32) })],
    [
      'an expired token',
      () => {
        later(91 * 86_400_000);
        return { type: 'auth', token: ada.token };
      },
    ],
  ])('closes on %s, having said nothing', async (_, message) => {
    const live = await openSocket(`${world.url}/live`);
    live.send(message());
    expect(await live.closed).toBe(4401);
    expect(live.inbox).toEqual([]);
  });

  test('closes at the first ping after its session has expired', async () => {
    const live = await world.watch(ada);
    later(91 * 86_400_000);
    live.send({ type: 'ping' });
    expect([await live.closed, live.inbox]).toEqual([4401, []]);
  });

  test('tells another account nothing, even if it then shows a second token', async () => {
    const bobs = await world.watch(await world.signIn('bob'));
    const adas = await world.watch(ada);
    bobs.send({ type: 'auth', token: ada.token });
    ada.uplink.send(FIRST_REPORT);
    await adas.take('presence');
    bobs.send({ type: 'ping' });
    await bobs.take('pong');
    expect([bobs.robots, bobs.inbox]).toEqual([[], []]);
  });
});

describe("the robots' socket", () => {
  test.each([
    ['a wrong secret', () => [{ ...ada.credentials, secret: randomHex(32) }]],
    ['an unknown serial', () => [{ ...ada.credentials, serial: 'SC-UNKNOWN' }]],
    [
      "another robot's secret",
      async () => [...(await world.register(1)), { serial: ada.credentials.serial }],
    ],
    ['an earlier answer', () => [ada.credentials, ada.uplink.hello]],
  ])('closes on %s, and the real robot stays', async (_, make) => {
    const impostor = await asRobot(world.url, ...(await make()));
    expect(await impostor.closed).toBe(4401);
    expect(impostor.inbox).toEqual([]);
    expect((await world.watch(ada)).robots[0].online).not.toBeNull();
  });

  test('ignores a session token and reports from a peer that has not greeted', async () => {
    const headers = { authorization: `Bearer ${ada.token}` };
    const stranger = await openSocket(`${world.url}/robot`, { headers });
    const before = await world.stored();
    stranger.send({ type: 'auth', token: ada.token });
    stranger.send({ ...FIRST_REPORT, snapshot: { ...FIRST_REPORT.snapshot, revision: 9 } });
    await skip(15_000);
    await stranger.closed;
    expect(stranger.inbox.map(({ type }) => type)).toEqual(['challenge']);
    expect(await world.stored()).toEqual(before);
  });
});
