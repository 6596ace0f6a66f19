/** Numbered writes: safe to repeat, and never out of order. */
import { sql } from 'kysely';
import { listSupportRequests } from '../../server/accounts/support';
import { publishRelease } from '../../server/firmware/releases';
import { bindBody, caller, numbered, outcome } from './support/client';
import { reportWith } from './support/robots';
import { startWorld } from './support/world';

let world, ada;
beforeEach(async () => {
  world = await startWorld();
  ada = await world.ownerOfPuppet();
});

const SUPPORT = { message: 'Help', appVersion: '1', phoneModel: 'Phone' };
const rename = (name, headers?, phone = ada) => phone.call('PATCH', ada.path, { name }, headers);
const nameNow = async () => (await ada.call('GET', '/devices')).body[0].name;
const publish = () => publishRelease(world.services.db, '1.1.0', '', Buffer.from('image'));

test('each write answers with its result and the state, and a repeat changes nothing', async () => {
  await publish();
  const [second] = await world.register(1);
  const writes = [
    ['PATCH', ada.path, { bodyColor: 'c2' }, null],
    ['PUT', '/accessories/top-hat', undefined, null],
    ['PUT', `${ada.path}/accessories/top-hat`, undefined, null],
    ['DELETE', `${ada.path}/accessories/top-hat`, undefined, null],
    ['DELETE', '/accessories/top-hat', undefined, null],
    ['DELETE', `${ada.path}/settings-to-restore`, undefined, null],
    ['POST', '/support', { ...SUPPORT, errors: ['TypeError in Home'] }, null],
    ['POST', `${ada.path}/firmware`, undefined, expect.objectContaining({ state: 'pending' })],
    ['POST', '/devices', await bindBody(ada, second), expect.objectContaining({ created: true })],
  ];
  for (const [number, [method, path, body, result]] of writes.entries()) {
    const first = await ada.call(method, path, body, numbered(number));
    const account = (await ada.call('GET', '/account')).body;
    expect([path, first.status, first.body]).toEqual([path, 200, { result, account }]);
    const stored = await world.stored();
    expect((await ada.call(method, path, body, numbered(number))).body).toEqual(first.body);
    expect(await world.stored()).toEqual(stored);
  }
  expect(await listSupportRequests(world.services.db)).toMatchObject([
    { errors: ['TypeError in Home'] },
  ]);
});

test('a write that arrives after a later one is refused, but only in its own session', async () => {
  await rename('Later', numbered(8));
  for (const headers of [numbered(7), numbered(8, 'another')]) {
    expect(await rename('Earlier', headers)).toMatchObject({
      status: 409,
      body: { code: 'overtaken', lastNumber: 8 },
    });
  }
  expect(await nameNow()).toBe('Later');

  await rename('Theirs', numbered(1), await world.signIn('ada'));
  expect((await rename('Later', numbered(8))).body.account.devices[0].name).toBe('Theirs');
  expect((await rename('Plain')).body.name).toBe('Plain');
  expect(outcome(await rename('Earlier', numbered(7)))).toBe('409 overtaken');
});

test('a copy waits for the write that is running, and gets its answer, also after a restart', async () => {
  const unbind = call => call('DELETE', ada.path, undefined, numbered(1));
  const first = unbind(ada.call);
  const { id } = await ada.uplink.take('ownership');
  const copy = unbind(ada.call);
  // What a crash at this moment would leave.
  expect(JSON.parse((await world.stored()).sessions[0].receipt).result).toEqual({
    robotReset: false,
  });
  await ada.call('GET', '/health');
  ada.uplink.send({ type: 'reset_done', id });
  const answer = { result: { robotReset: true }, account: { devices: [] } };
  expect([(await first).body, (await copy).body]).toMatchObject([answer, answer]);

  await world.server.close();
  const { url } = await startWorld({ database: world.services.config.database });
  expect((await unbind(caller(url, ada.token))).body).toMatchObject(answer);
});

test('a write that was refused, or failed, does not land afterwards', async () => {
  const update = number => ada.call('POST', `${ada.path}/firmware`, undefined, numbered(number));
  expect(outcome(await update(1))).toBe('409 up_to_date');
  await publish();
  expect(outcome(await update(1))).toBe('409 up_to_date');
  ada.uplink.send(reportWith({}));
  await ada.uplink.take('heartbeat');
  expect(ada.uplink.inbox).toEqual([]);

  const { schema } = world.services.db;
  const ask = () => ada.call('POST', '/support', SUPPORT, numbered(2));
  await schema.alterTable('supportRequests').renameTo('away').execute();
  expect(outcome(await ask())).toBe('500 internal');
  await schema.alterTable('away').renameTo('supportRequests').execute();
  expect(outcome(await ask())).toBe('500 internal');
  expect(await listSupportRequests(world.services.db)).toEqual([]);
});

test('a write is stored with its receipt or not at all', async () => {
  const { db } = world.services;
  await sql`create trigger no_receipts before update of receipt on sessions
    begin select raise(abort, 'no'); end`.execute(db);
  expect(outcome(await rename('Kit', numbered(1)))).toBe('500 internal');
  expect(await nameNow()).toBe('Robot');
});

test('one that the disk did not take can be asked for again', async () => {
  const { db } = world.services;
  const ask = () =>
    ada.call('POST', '/support', { ...SUPPORT, message: '声'.repeat(2000) }, numbered(1));
  // SQLite takes this as "no more pages than now".
  await sql`pragma max_page_count = 1`.execute(db);
  await sql`vacuum`.execute(db);
  await sql`pragma max_page_count = 1`.execute(db);
  expect(outcome(await ask())).toBe('503 storage_unavailable');
  await sql`pragma max_page_count = 100000`.execute(db);
  expect(outcome(await ask())).toBe('200');
});

test('half a number, or a malformed one, is refused by name', async () => {
  for (const headers of [
    { 'request-id': 'a' },
    { 'request-number': '1' },
    numbered(1, 'two words'),
    ...['', '-1', '1.5', '1e3', '0x10', 2 ** 53].map(number => numbered(number, 'a')),
  ]) {
    const reply = await rename('Kit', headers);
    expect([outcome(reply), reply.body.message]).toEqual([
      '400 invalid_request',
      expect.stringContaining('Request-Number'),
    ]);
  }
  expect(await nameNow()).toBe('Robot');
  expect(outcome(await rename('Kit', numbered(Number.MAX_SAFE_INTEGER)))).toBe('200');
});
