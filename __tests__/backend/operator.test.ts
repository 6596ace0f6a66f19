/** Leaving, and the operator's commands, beside a real running backend. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { downloadToken } from '../../protocol/keys';
import { caller, outcome, signIn, until, watch } from './support/client';
import { beforeEachWithCli, bytesOf } from './support/processes';
import { asRobot, claim, pair, reportWith, setting } from './support/robots';

let issuer, folder, database, operate, records, serveOwner, servePuppet;
beforeEachWithCli(setup => {
  ({ issuer, folder, database, operate, records, serveOwner, servePuppet } = setup);
});

const SUPPORT = { message: 'It hums at night', appVersion: '0.1.0', phoneModel: 'Phone 9' };
const isFree = robot => until(() => robot.memory.ownership.phase === 'free');
const goneFromFile = secrets => until(() => !secrets.some(one => bytesOf(database).includes(one)));

test.each([
  ['the app', async ada => expect(outcome(await ada.call('DELETE', '/account'))).toBe('204')],
  ['the operator', ada => records('accounts', 'delete', ada.user.id)],
])('an account that %s deletes leaves nothing behind', async (_, deleteAccount) => {
  const { backend, ada, robot } = await serveOwner();
  const body = await issuer.signInBody({ sub: 'ada', name: 'Ada Lovelace' });
  const secondPhone = (await caller(backend.url)('POST', '/session', body)).body;
  const live = await watch(backend.url, secondPhone);
  const bob = await signIn(backend.url, issuer, 'bob');
  await ada.call('PATCH', ada.path, { name: 'Analytical' });
  await ada.call('PUT', '/accessories/top-hat');
  await ada.call('PUT', `${ada.path}/accessories/top-hat`);
  await ada.call('POST', '/support', { ...SUPPORT, contact: 'ada@example.com' });
  const secrets = [
    ada.user.id,
    ada.device.id,
    'Lovelace',
    'Analytical',
    'hums',
    'ada@',
    'top-hat',
    'Hey Buddy',
  ];
  await until(() => secrets.every(secret => bytesOf(database).includes(secret)));

  await deleteAccount(ada);

  expect(await live.closed).toBe(4401);
  await isFree(robot);
  await goneFromFile(secrets);
  expect(outcome(await ada.call('GET', '/devices'))).toBe('401 unauthorized');
  expect((await signIn(backend.url, issuer, 'ada')).user.id).not.toBe(ada.user.id);
  expect((await pair(bob, robot)).device.ownerId).toBe(bob.user.id);
});

test("an unbound robot's name and settings leave the file too", async () => {
  const { ada, robot } = await serveOwner();
  await ada.call('PATCH', ada.path, { name: 'Analytical' });
  await ada.call('POST', `${ada.path}/commands`, setting(robot, { speechVolume: 37 }));
  await until(() => bytesOf(database).includes('"speechVolume":37'));
  await ada.call('DELETE', ada.path);
  await goneFromFile(['Analytical', '"speechVolume":37']);
});

test('what a deletion leaves in the free space of the file is compacted away', async () => {
  const { ada } = await servePuppet();
  await ada.call('PATCH', ada.path, { name: 'Analytical' });
  // SQLite leaves such a copy by itself for a few rows in a thousand, when it moves them.
  new Sqlite(database).exec('pragma secure_delete = off; delete from devices').close();
  expect(bytesOf(database).includes('Analytical')).toBe(true);
  await goneFromFile(['Analytical']);
  expect(outcome(await ada.call('PUT', '/accessories/top-hat'))).toBe('200');
});

test('sign-out ends every session of one account, and keeps its robots', async () => {
  const { backend, ada } = await servePuppet();
  const bob = await signIn(backend.url, issuer, 'bob');
  const live = await watch(backend.url, await signIn(backend.url, issuer, 'ada'));
  const [listed] = await records('accounts', 'list');
  expect(listed).toMatchObject({ id: ada.user.id, serials: [ada.credentials.serial] });

  expect(await records('accounts', 'sign-out', listed.id)).toMatchObject([{ sessionsEnded: 2 }]);

  expect(await live.closed).toBe(4401);
  expect(outcome(await ada.call('DELETE', ada.path))).toBe('401 unauthorized');
  expect(outcome(await bob.call('GET', '/devices'))).toBe('200');
  const again = await signIn(backend.url, issuer, 'ada');
  expect((await again.call('GET', '/devices')).body).toHaveLength(1);
});

test('a session whose row is deleted by hand ends too', async () => {
  const { backend, ada } = await servePuppet();
  const live = await watch(backend.url, ada);
  new Sqlite(database).exec('delete from sessions').close();
  expect(await live.closed).toBe(4401);
  expect(outcome(await ada.call('DELETE', ada.path))).toBe('401 unauthorized');
});

test('a released robot leaves its owner, resets, and can be bound by its buyer', async () => {
  const { backend, ada, robot } = await serveOwner();
  const { serial, secret } = robot.memory;
  const shown = await records('robots', 'show', ` ${serial.toLowerCase()}`);
  expect(shown).toMatchObject([{ serial, ownerId: ada.user.id, name: 'Robot' }]);
  expect(JSON.stringify(shown)).not.toContain(secret);
  const live = await watch(backend.url, ada);

  expect(await records('robots', 'release', serial)).toMatchObject([
    { serial, ownerId: null, releasedFrom: ada.user.id },
  ]);

  await isFree(robot);
  await live.take('changed');
  const command = await ada.call('POST', `${ada.path}/commands`, { type: 'query', id: 'q' });
  expect(outcome(command)).toBe('404 not_found');
  const bob = await signIn(backend.url, issuer, 'bob');
  expect((await pair(bob, robot)).device.ownerId).toBe(bob.user.id);
});

test('release also frees a robot whose binding is ahead of a restored backup', async () => {
  const { ada, robot } = await serveOwner();
  robot.adjust({ wifiUp: false });
  await ada.call('DELETE', ada.path);
  new Sqlite(database).exec('update robots set binding = 0').close();
  expect((await claim(ada, robot)).proof).toBeUndefined();

  await records('robots', 'release', robot.memory.serial);

  expect(outcome(await (await claim(ada, robot)).bind())).toBe('201');
});

test('a release published by mistake can be withdrawn, and an earlier version follow', async () => {
  const { backend, ada } = await servePuppet();
  const image = join(folder, 'image.bin');
  writeFileSync(image, 'image');
  const publishing = version => [
    'firmware',
    'publish',
    image,
    '--version',
    version,
    '--notes',
    'N',
  ];
  const device = async () => (await ada.call('GET', '/devices')).body[0];
  const live = await watch(backend.url, ada);
  await records(...publishing('12.0.0'));
  await live.take('changed');
  const job = (await ada.call('POST', `${ada.path}/firmware`)).body;
  expect((await operate(...publishing('1.2.0'))).stderr).toContain('withdraw it first');

  await records('firmware', 'withdraw', 'v12.0.0');

  await live.take('changed');
  expect(await device()).toMatchObject({
    update: null,
    firmwareJob: { state: 'failed', error: 'withdrawn' },
  });
  const download = caller(backend.url, downloadToken(ada.credentials, job.id));
  expect(outcome(await download('GET', `/firmware/${job.id}/image`))).toBe('410 job_ended');

  await records(...publishing('1.2.0'));
  expect(await records('firmware', 'list')).toMatchObject([
    { version: '1.2.0', withdrawnAt: null },
    { version: '12.0.0', withdrawnAt: expect.any(String) },
  ]);
  expect((await device()).update.version).toBe('1.2.0');
  // Even a robot that had installed the mistake is offered what replaces it.
  const report = reportWith({ firmwareVersion: '12.0.0' }, { boot: 2 });
  await (await asRobot(backend.url, ada.credentials, { report })).take('ownership');
  expect(await device()).toMatchObject({ firmwareVersion: '12.0.0', update: { version: '1.2.0' } });
});

test('a support request names the account, its robots and how to answer', async () => {
  const { ada } = await servePuppet();
  await ada.call('POST', '/support', { ...SUPPORT, contact: ' ada@example.com ' });
  await ada.call('POST', '/support', { ...SUPPORT, contact: '' });
  const account = { userId: ada.user.id, serials: [ada.credentials.serial] };
  expect(await records('support', 'list')).toMatchObject([
    { ...SUPPORT, ...account, contact: 'ada@example.com' },
    { ...account, contact: null },
  ]);
});

test('a command that names nothing known fails, and says so', async () => {
  await servePuppet();
  const commands = [
    ['accounts', 'sign-out', 'nobody'],
    ['accounts', 'delete', 'nobody'],
    ['robots', 'show', 'SC-NONE'],
    ['robots', 'release', 'SC-NONE'],
    ['firmware', 'withdraw', '9.9.9'],
  ];
  for (const args of commands) {
    const { status, stdout, stderr } = await operate(...args);
    expect([status, stdout, stderr]).toEqual([1, '', expect.stringContaining(args[2])]);
  }
});
