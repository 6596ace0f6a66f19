/** Peers that take more than their share, and a kill, against a real process on loopback. */
import { once } from 'node:events';
import { truncateSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { downloadToken, randomHex } from '../../protocol/keys';
import { CAPABILITIES } from '../../standin/robot/firmwareData';
import {
  bindBody,
  caller,
  openSocket,
  outcome,
  signIn,
  tally,
  until,
  watch,
} from './support/client';
import { beforeEachWithCli } from './support/processes';
import { ackOf, bindPuppet, FIRST_REPORT, roundTrip } from './support/robots';
import { afterTest } from './support/world';

let issuer, folder, records, addRobots, serve, servePuppet;
beforeEachWithCli(setup => {
  ({ issuer, folder, records, addRobots, serve, servePuppet } = setup);
});

const MIB = 1024 * 1024;
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));

async function publish(version, bytes) {
  const image = join(folder, 'image.bin');
  writeFileSync(image, '');
  truncateSync(image, bytes);
  await records('firmware', 'publish', image, '--version', version, '--notes', 'New');
}

/** Reads the start of the reply, then neither reads on nor hangs up. */
async function rawGet({ port }, path, headers) {
  const socket = connect({ port, host: '127.0.0.1', allowHalfOpen: true });
  socket.on('error', () => undefined);
  afterTest(() => socket.destroy());
  socket.write([`GET ${path} HTTP/1.1`, 'host: localhost', ...headers, '', ''].join('\r\n'));
  const [start] = await once(socket, 'data');
  socket.pause();
  return Number(start.toString('latin1').split(' ')[1]);
}

const UPGRADE = [
  'connection: upgrade',
  'upgrade: websocket',
  'sec-websocket-version: 13',
  'sec-websocket-key: dGhlIHNhbXBsZSBub25jZQ==',
];

test('an upgrade that is refused is freed, and its address is not logged', async () => {
  const backend = await serve();
  const paths = [
    '/live%ff',
    '/health?token=SECRET',
    '/nowhere/SECRET',
    `/devices/${'x'.repeat(200)}/key`,
    '/devices',
  ];
  for (const path of paths) {
    const statuses = await times(20, () => rawGet(backend, path, UPGRADE));
    expect(statuses.filter(status => status < 400 || status > 404)).toEqual([]);
  }
  await until(async () => (await backend.probe('connections')) === 0);
  expect(await backend.stop('SIGTERM')).toBe(0);
  expect(backend.log()).not.toContain('SECRET');
});

test('robots that stop reading an image hold little memory, and are dropped', async () => {
  const backend = await serve();
  const batch = await addRobots('20');
  const accounts = [
    await signIn(backend.url, issuer, 'ada'),
    await signIn(backend.url, issuer, 'bob'),
  ];
  const downloads = [];
  for (const [half, version] of ['1.1.0', '1.2.0'].entries()) {
    await publish(version, 16 * MIB);
    for (const credentials of batch.slice(half * 10, half * 10 + 10)) {
      const { call, path } = await bindPuppet(backend.url, accounts[half], credentials);
      const { id } = (await call('POST', `${path}/firmware`)).body;
      const authorization = `authorization: Bearer ${downloadToken(credentials, id)}`;
      downloads.push(() => rawGet(backend, `/firmware/${id}/image`, [authorization]));
    }
  }
  const before = await backend.probe('bufferBytes');

  expect(await Promise.all(downloads.map(start => start()))).toEqual(Array(20).fill(200));
  await times(20, downloads[0]);
  await until(async () => (await backend.probe('bufferBytes')) - before < 16 * MIB);

  // The robots' own sockets are silent too, so only the phones' idle connections remain.
  await until(async () => {
    await backend.probe('passTime', 2500);
    return (await backend.probe('connections')) <= 4;
  });
});

test('phones and robots behind one address do not share the limit of its strangers', async () => {
  const { backend, ada } = await servePuppet({ REQUESTS_PER_MINUTE: 10 });
  await publish('1.1.0', 100);
  const { id } = (await ada.call('POST', `${ada.path}/firmware`)).body;
  const download = token => caller(backend.url, token)('GET', `/firmware/${id}/image`);
  const guess = async () => {
    const live = await openSocket(`${backend.url}/live`);
    live.send({ type: 'auth', token: randomHex(32) });
    return live.closed;
  };

  await times(40, () => watch(backend.url, ada));
  const bob = await signIn(backend.url, issuer, 'bob');
  expect(bob.token).toBeDefined();

  expect(new Set(await times(20, guess))).toEqual(new Set([4401, 4429]));
  expect(outcome(await download('guess'))).toBe('429 rate_limited');
  expect((await watch(backend.url, bob)).robots).toEqual([]);
  expect(outcome(await download(downloadToken(ada.credentials, id)))).toBe('200');
});

test('one account has caps on support requests, pairings, uploads and live sockets', async () => {
  const { backend, ada } = await servePuppet();
  const [{ serial }] = await addRobots('1');
  const bob = await signIn(backend.url, issuer, 'bob');
  const support = account => n =>
    account.call('POST', '/support', {
      message: 'Help',
      appVersion: '1',
      phoneModel: 'P',
      requestId: `r${n}`,
    });
  const pairing = account => () =>
    account.call('POST', '/pairings', { serial, nonce: randomHex(16) });

  expect(tally(await times(20, support(ada)))).toEqual({ 204: 20 });
  expect(tally(await times(25, support(ada)))).toEqual({ 204: 20, '429 support_limit': 5 });
  expect(tally(await times(105, pairing(ada)))).toEqual({ 200: 100, '429 pairing_limit': 5 });
  const upload = () => ada.call('PUT', `${ada.path}/robot-info`, { binding: 1, ageMs: 0 });
  expect(tally(await times(65, upload))).toEqual({ 200: 60, '429 rate_limited': 5 });
  const sockets = await times(50, () => watch(backend.url, ada));
  const extra = await openSocket(`${backend.url}/live`);
  extra.send({ type: 'auth', token: ada.token });
  expect([await extra.closed, extra.inbox]).toEqual([4429, []]);
  sockets[0].send({ type: 'ping' });
  await sockets[0].take('pong');

  expect(tally([await support(bob)(0), await pairing(bob)()])).toEqual({ 204: 1, 200: 1 });
  await backend.probe('passTime', 86_400_000);
  expect(tally([await support(ada)(99), await pairing(ada)()])).toEqual({ 204: 1, 200: 1 });
});

test('a flood of commands is refused in part, and never gets the robot dropped', async () => {
  const { ada } = await servePuppet();
  const { uplink } = ada;
  const send = id => ada.call('POST', `${ada.path}/commands`, { type: 'query', id });
  uplink.socket.on('message', data => {
    const { type, id } = JSON.parse(data);
    if (type === 'query' && id.startsWith('quick')) {
      uplink.send(ackOf(id));
      uplink.send(FIRST_REPORT);
    }
  });
  const outcomes = Object.keys(tally(await times(500, n => send(`quick-${n}`))));
  expect(outcomes.filter(one => one !== '429 command_limit')).toEqual(['200']);

  const unanswered = Array.from({ length: 65 }, (_, n) => send(`slow-${n}`));
  expect(outcome(await Promise.race(unanswered))).toBe('429 command_limit');
  unanswered.forEach((_, n) => uplink.send(ackOf(`slow-${n}`)));
  await Promise.all(unanswered);
  expect(outcome(await roundTrip(ada))).toBe('200');
});

test('what a phone uploaded is there after a kill, since an offline robot cannot say it again', async () => {
  const first = await serve();
  const ada = await signIn(first.url, issuer, 'ada');
  const bound = await ada.call('POST', '/devices', await bindBody(ada, (await addRobots('1'))[0]));
  const path = `/devices/${bound.body.id}`;
  const settings = { ...FIRST_REPORT.snapshot, revision: 3 };
  const info = { binding: 1, ageMs: 0, firmwareVersion: '1.2.3', capabilities: CAPABILITIES };
  const [, { body }] = [
    await ada.call('PUT', `${path}/settings`, settings),
    await ada.call('PUT', `${path}/robot-info`, info),
  ];
  await first.stop('SIGKILL');

  const { body: devices } = await caller((await serve()).url, ada.token)('GET', '/devices');
  expect(devices).toEqual([body]);
  expect(body).toMatchObject({
    settings,
    firmwareVersion: '1.2.3',
    capabilitiesHash: expect.any(String),
  });
});
