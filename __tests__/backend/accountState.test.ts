/** An account's revision, what is pushed, and what its phones hear once it is deleted. */
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { randomHex } from '../../protocol/keys';
import { deleteAccount } from '../../server/accounts/accounts';
import { publishRelease } from '../../server/firmware/releases';
import { bindBody, caller, numbered, openSocket, outcome, watch } from './support/client';
import { asRobot, FIRST_REPORT, reportWith } from './support/robots';
import { later, skip, slowOnce, startWorld } from './support/world';

let world, ada;
beforeEach(async () => {
  world = await startWorld();
  ada = await world.ownerOfPuppet();
});

const stateOf = async account => (await account.call('GET', '/account')).body;

describe('the revision', () => {
  test('rises with each kind of change, which is pushed once with the state', async () => {
    const live = await world.watch(ada);
    let last = await stateOf(ada);
    expect(live.account).toEqual(last);
    const [second] = await world.register(1);
    const progress = { type: 'install_progress', state: 'downloading', progressPct: 5 };
    for (const change of [
      () => ada.call('PATCH', ada.path, { name: 'Kit' }),
      () => ada.call('PUT', '/accessories/top-hat'),
      () => ada.call('PUT', `${ada.path}/accessories/top-hat`),
      () => publishRelease(world.services.db, '1.1.0', '', Buffer.from('x')).then(() => skip(2000)),
      () => ada.call('POST', `${ada.path}/firmware`),
      () => ada.uplink.send({ ...progress, jobId: last.devices[0].firmwareJob.id }),
      () => ada.uplink.send(reportWith({ firmwareVersion: '1.1.0' })),
      async () => ada.call('POST', '/devices', await bindBody(ada, second)),
      () => ada.call('DELETE', `/devices/${last.devices[1].id}`),
    ]) {
      await change();
      const { account } = await live.take('changed');
      expect(account.revision).toBeGreaterThan(last.revision);
      expect((await stateOf(ada)).revision).toBe(account.revision);
      last = account;
    }
    expect((await live.untaken()).filter(({ type }) => type !== 'presence')).toEqual([]);
  });

  test('stays for settings, a reconnect, a write that changes nothing and other accounts', async () => {
    const live = await world.watch(ada);
    await ada.call('PATCH', ada.path, { name: 'Robot' });
    await ada.call('DELETE', '/accessories/top-hat');
    await (await world.signIn('bob')).call('PUT', '/accessories/top-hat');
    await publishRelease(world.services.db, '0.9.0', '', Buffer.from('x'));
    await skip(2000);
    const report = { ...FIRST_REPORT, snapshot: { ...FIRST_REPORT.snapshot, revision: 4 } };
    await (await asRobot(world.url, ada.credentials, { report })).take('ownership');

    const { revision } = live.account;
    expect(await stateOf(ada)).toMatchObject({
      revision,
      devices: [{ settings: { revision: 4 } }],
    });
    expect((await live.untaken()).filter(({ type }) => type !== 'presence')).toEqual([]);
    expect((await world.watch(ada, revision)).account).toBeUndefined();
    expect((await world.watch(ada, revision - 1)).account).toMatchObject({ revision });
  });

  test('never puts an older state above a newer one, however slow its read', async () => {
    const begun = slowOnce(world.services.devices, 'readAccount');
    const slow = stateOf(ada);
    await begun;
    const renamed = await ada.call('PATCH', ada.path, { name: 'Kit' }, numbered(1));
    expect((await slow).revision).toBeLessThan(renamed.body.account.revision);
  });

  test('goes on rising after a restart, even if the clock was set back', async () => {
    const before = await stateOf(ada);
    const { database } = world.services.config;
    await world.server.close();
    const { url } = await startWorld({ database });
    jest.setSystemTime(before.revision + 1000);
    expect((await watch(url, ada, before.revision)).account.revision).toBe(before.revision + 1000);

    const held = before.revision + 3_600_000;
    expect((await watch(url, ada, held)).account.revision).toBe(held + 1);
    const renamed = await caller(url, ada.token)('PATCH', ada.path, { name: 'Kit' }, numbered(1));
    expect(renamed.body.account.revision).toBe(held + 2);
  });

  test("is not moved by another account's phone, nor beyond what a phone can read", async () => {
    const { revision } = await stateOf(ada);
    await world.watch(await world.signIn('bob'), revision + 3_600_000);
    await world.watch(ada, Number.MAX_SAFE_INTEGER);
    expect((await stateOf(ada)).revision).toBe(revision);
  });
});

describe('a deleted account', () => {
  const DELETED = { status: 401, body: { code: 'unauthorized', accountDeleted: true } };
  const closing = async live => [await live.closed, await live.closeReason];

  test('is told which robots reset, and a repeat and its other phones hear of it', async () => {
    const online = await world.owner('ada');
    const live = await world.watch(online);
    ada.uplink.socket.close();
    await live.take('presence', ({ presence }) => !presence.online);

    const remove = () => ada.call('DELETE', '/account', undefined, numbered(1));
    const result = { resetDeviceIds: [online.device.id] };
    expect((await remove()).body).toEqual({ result, account: null });
    expect(await remove()).toMatchObject(DELETED);
    expect(await online.call('GET', '/account')).toMatchObject(DELETED);
    expect(await closing(live)).toEqual([4401, 'account_deleted']);
    expect(live.inbox.filter(({ type }) => type === 'changed')).toEqual([]);

    const late = await openSocket(`${world.url}/live`);
    late.send({ type: 'auth', token: online.token });
    expect(await closing(late)).toEqual([4401, 'account_deleted']);
  });

  test('is never claimed of a session that only ended', async () => {
    const other = await world.signIn('ada');
    const live = await world.watch(other);
    await other.call('DELETE', '/session');
    expect(await closing(live)).toEqual([4401, '']);
    expect(Object.keys((await other.call('DELETE', '/account')).body)).toEqual(['code', 'message']);
    expect(outcome(await ada.call('GET', '/account'))).toBe('200');
  });

  test("leaves only its tokens' hashes, until they would have expired", async () => {
    await ada.call('PATCH', ada.path, { name: 'Kit' }, numbered(1));
    await deleteAccount(world.services.db, ada.user.id);
    const stored = await world.stored();
    expect(stored.deleted_sessions).toEqual([
      { tokenHash: expect.stringMatching(/^[0-9a-f]{64}$/), expiresAt: ada.expiresAt },
    ]);
    expect(JSON.stringify(stored)).not.toMatch(`${ada.user.id}|${ada.device.id}|Kit`);

    later(91 * 86_400_000);
    await world.signIn('bob');
    expect((await world.stored()).deleted_sessions).toEqual([]);
  });

  test('is refused even before the backend has noticed that an operator deleted it', async () => {
    await deleteAccount(world.services.db, ada.user.id);
    const pairing = { serial: ada.credentials.serial, nonce: randomHex(16) };
    expect(await ada.call('GET', '/account')).toMatchObject(DELETED);
    expect(await ada.call('PUT', '/accessories/top-hat')).toMatchObject(DELETED);
    expect(await ada.call('POST', '/pairings', pairing)).toMatchObject(DELETED);
  });

  test("gives 401 if it goes between a request's headers and its body", async () => {
    const begun = [];
    for (const [method, path, body] of [
      ['POST', '/support', { message: 'Help', appVersion: '1', phoneModel: 'Phone' }],
      ['POST', '/pairings', { serial: ada.credentials.serial, nonce: randomHex(16) }],
      ['PATCH', ada.path, { name: 'Kit' }],
      ['PUT', `${ada.path}/settings`, FIRST_REPORT.snapshot],
      ['POST', `${ada.path}/commands`, { type: 'query', id: 'q' }],
    ]) {
      const headers = {
        authorization: `Bearer ${ada.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      };
      const sending = request(world.url + path, { method, headers, agent: false });
      await once(sending, 'continue');
      begun.push([sending, body]);
    }
    ada.uplink.socket.on('message', () => ada.uplink.send({ type: 'reset_done', id: 'ownership' }));
    await ada.call('DELETE', '/account');
    for (const [sending, body] of begun) {
      const [reply] = await once(sending.end(JSON.stringify(body)), 'response');
      expect({ status: reply.statusCode, body: await json(reply) }).toMatchObject(DELETED);
    }
  });
});
