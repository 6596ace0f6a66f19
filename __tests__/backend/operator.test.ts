/** Leaving, and the operator's commands as real processes, beside a running backend. */
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { withSqlite } from '../../server/db/open';
import { bindBody, outcome, until } from './support/client';
import { beforeEachWithCli, bytesOf } from './support/processes';
import { asRobot, claim, pair, reportWith, setting } from './support/robots';
import { skip, startWorld } from './support/world';

let world, folder, database, operate, records;
beforeEachWithCli(async setup => {
  ({ folder, database, operate } = setup);
  world = await startWorld({ database });
  // The backend looks for another process's changes on a timer.
  records = (...args) => setup.records(...args).finally(() => skip(250));
});

const SUPPORT = { message: 'It hums at night', appVersion: '0.1.0', phoneModel: 'Phone 9' };
const byHand = statement => withSqlite(database, sqlite => sqlite.exec(statement));
const isFree = robot => until(() => robot.memory.ownership.phase === 'free');
const goneFromFile = secrets =>
  until(() => skip(250).then(() => !secrets.some(one => bytesOf(database).includes(one))));

test.each([
  ['the app', async ada => expect(outcome(await ada.call('DELETE', '/account'))).toBe('204')],
  ['the operator', ada => records('accounts', 'delete', ada.user.id)],
])('an account that %s deletes leaves nothing behind', async (_, deleteAccount) => {
  const ada = await world.owner();
  const { robot } = ada;
  const body = await world.issuer.signInBody({ sub: 'ada', name: 'Ada Lovelace' });
  const secondPhone = (await world.anonymous('POST', '/session', body)).body;
  const live = await world.watch(secondPhone);
  const bob = await world.signIn('bob');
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
  await skip(1000);
  await until(() => secrets.every(secret => bytesOf(database).includes(secret)));

  await deleteAccount(ada);

  expect(await live.closed).toBe(4401);
  await isFree(robot);
  await goneFromFile(secrets);
  expect(outcome(await ada.call('GET', '/devices'))).toBe('401 unauthorized');
  expect((await world.signIn('ada')).user.id).not.toBe(ada.user.id);
  expect((await pair(bob, robot)).device.ownerId).toBe(bob.user.id);
});

test("an unbound robot's name and settings leave the file too", async () => {
  const ada = await world.owner();
  const { robot } = ada;
  await ada.call('PATCH', ada.path, { name: 'Analytical' });
  await ada.call('POST', `${ada.path}/commands`, setting(robot, { speechVolume: 37 }));
  await skip(1000);
  await until(() => bytesOf(database).includes('"speechVolume":37'));
  await ada.call('DELETE', ada.path);
  await goneFromFile(['Analytical', '"speechVolume":37']);
});

test('sign-out ends every session of one account, and keeps its robots', async () => {
  const ada = await world.ownerOfPuppet();
  const bob = await world.signIn('bob');
  const live = await world.watch(await world.signIn('ada'));
  const [listed] = await records('accounts', 'list');
  expect(listed).toMatchObject({ id: ada.user.id, serials: [ada.credentials.serial] });

  expect(await records('accounts', 'sign-out', listed.id)).toMatchObject([{ sessionsEnded: 2 }]);

  expect(await live.closed).toBe(4401);
  expect(outcome(await ada.call('DELETE', ada.path))).toBe('401 unauthorized');
  expect(outcome(await bob.call('GET', '/devices'))).toBe('200');
  const again = await world.signIn('ada');
  expect((await again.call('GET', '/devices')).body).toHaveLength(1);
});

test('a session whose row is deleted by hand ends too', async () => {
  const ada = await world.ownerOfPuppet();
  const live = await world.watch(ada);
  byHand('delete from sessions');
  await skip(250);
  expect(await live.closed).toBe(4401);
  expect(outcome(await ada.call('DELETE', ada.path))).toBe('401 unauthorized');
});

test('a released robot leaves its owner, resets, and can be bound by its buyer', async () => {
  const ada = await world.owner();
  const { robot } = ada;
  const { serial, secret } = robot.memory;
  const shown = await records('robots', 'show', ` ${serial.toLowerCase()}`);
  expect(shown).toMatchObject([{ serial, ownerId: ada.user.id, name: 'Robot' }]);
  expect(JSON.stringify(shown)).not.toContain(secret);
  const live = await world.watch(ada);

  expect(await records('robots', 'release', serial)).toMatchObject([
    { serial, ownerId: null, releasedFrom: ada.user.id },
  ]);

  await isFree(robot);
  await live.take('changed');
  const command = await ada.call('POST', `${ada.path}/commands`, { type: 'query', id: 'q' });
  expect(outcome(command)).toBe('404 not_found');
  const bob = await world.signIn('bob');
  expect((await pair(bob, robot)).device.ownerId).toBe(bob.user.id);
});

test('release voids a ticket from before it', async () => {
  const [ada, [robot]] = [await world.signIn('ada'), await world.register(1)];
  const body = await bindBody(ada, robot);
  await records('robots', 'release', robot.serial);
  expect(outcome(await ada.call('POST', '/devices', body))).toBe('403 invalid_proof');
});

test('release also frees a robot whose binding is ahead of a restored backup', async () => {
  const ada = await world.owner();
  const { robot } = ada;
  robot.adjust({ wifiUp: false });
  await ada.call('DELETE', ada.path);
  byHand('update robots set binding = 0');
  expect((await claim(ada, robot)).proof).toBeUndefined();

  await records('robots', 'release', robot.memory.serial);

  expect(outcome(await (await claim(ada, robot)).bind())).toBe('201');
});

test('a release goes to named robots, then to all, and can be withdrawn for an earlier one', async () => {
  const [ada, bob] = [await world.ownerOfPuppet(), await world.ownerOfPuppet('bob')];
  const { serial } = ada.credentials;
  const image = join(folder, 'image.bin');
  writeFileSync(image, 'image');
  const publish = version => ['firmware', 'publish', image, '--version', version, '--notes', 'N'];
  const offerTo = async ({ call }) => (await call('GET', '/devices')).body[0].update?.version;
  const live = await world.watch(bob);
  const pushes = version =>
    live.take('changed', ({ account }) => account.devices[0].update?.version === version);

  await records(...publish('12.0.0'), '--to', serial.toLowerCase());
  expect([await offerTo(ada), await offerTo(bob)]).toEqual(['12.0.0', undefined]);
  expect(outcome(await bob.call('POST', `${bob.path}/firmware`))).toBe('409 up_to_date');
  const job = (await ada.call('POST', `${ada.path}/firmware`)).body;

  expect((await operate('firmware', 'offer', '12.0.0')).stderr).toContain('or --all');
  expect(await records('firmware', 'offer', '12.0.0', '--all')).toMatchObject([
    { offeredTo: null },
  ]);
  await pushes('12.0.0');

  await records('firmware', 'withdraw', 'v12.0.0');
  await pushes(undefined);
  expect(await ada.uplink.take('cancel_install')).toMatchObject({ jobId: job.id });
  expect(await records('robots', 'show', serial)).toMatchObject([
    { firmwareJob: { id: job.id, targetVersion: '12.0.0', error: 'withdrawn' } },
  ]);

  await records(...publish('1.2.0'));
  expect(await records('firmware', 'list')).toMatchObject([
    { version: '1.2.0', withdrawnAt: null },
    { version: '12.0.0', withdrawnAt: expect.any(String) },
  ]);
  // Even a robot that had installed the mistake is offered what replaces it.
  const report = reportWith({ firmwareVersion: '12.0.0' }, { boot: 2 });
  await (await asRobot(world.url, ada.credentials, { report })).take('ownership');
  expect([await offerTo(ada), await offerTo(bob)]).toEqual(['1.2.0', '1.2.0']);
});

test('robots that a restore lost can be imported, again and again, or not at all', async () => {
  const ada = await world.ownerOfPuppet();
  const list = join(folder, 'robots.txt');
  writeFileSync(list, (await operate('robots', 'add', '--count', '600')).stdout);
  const lost = JSON.parse(readFileSync(list, 'utf8').split('\n')[599]);
  byHand('delete from robots where binding = 0');

  expect(await records('robots', 'import', list)).toEqual([
    { imported: 600, alreadyRegistered: 0 },
  ]);
  const uplink = await asRobot(world.url, lost, {
    ownership: { binding: 0, phase: 'free', ticketId: null },
  });
  expect(await uplink.take('ownership')).toMatchObject({ bound: false });

  const { serial, secret } = ada.credentials;
  writeFileSync(list, `SC-NEW-1,${secret}\n${serial},${lost.secret}\n`);
  expect((await operate('robots', 'import', list)).stderr).toBe(
    `error: Line 2: ${serial} is already registered with another secret. Nothing was imported.\n`,
  );
  writeFileSync(list, `SC-NEW-1,${secret}\n${serial},${secret}\n`);
  expect(await records('robots', 'import', list)).toEqual([{ imported: 1, alreadyRegistered: 1 }]);
  expect((await world.stored()).robots).toContainEqual(
    expect.objectContaining({ serial, binding: 1 }),
  );
});

test('a support request names the account, its robots and how to answer', async () => {
  const ada = await world.ownerOfPuppet();
  await ada.call('POST', '/support', { ...SUPPORT, contact: ' ada@example.com ' });
  await ada.call('POST', '/support', { ...SUPPORT, contact: '' });
  const account = { userId: ada.user.id, serials: [ada.credentials.serial] };
  expect(await records('support', 'list')).toMatchObject([
    { ...SUPPORT, ...account, contact: 'ada@example.com' },
    { ...account, contact: null },
  ]);
});

test('a command that names nothing known fails, and says so', async () => {
  const commands = [
    ['accounts', 'sign-out', 'nobody'],
    ['accounts', 'delete', 'nobody'],
    ['robots', 'show', 'SC-NONE'],
    ['robots', 'release', 'SC-NONE'],
    ['firmware', 'withdraw', '9.9.9'],
    ['firmware', 'offer', '9.9.9', '--to', 'SC-NONE'],
  ];
  expect(await Promise.all(commands.map(args => operate(...args)))).toEqual(
    commands.map(args => ({ status: 1, stdout: '', stderr: expect.stringContaining(args.at(-1)) })),
  );
});
