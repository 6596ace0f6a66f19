/** Mistakes that an operator can make. */
import {
  copyFileSync,
  existsSync,
  readFileSync,
  realpathSync,
  statSync,
  symlinkSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import {
  createDatabase,
  lockDatabase,
  lockFile,
  requireDatabase,
  withSqlite,
} from '../../server/db/open';
import { caller, outcome } from './support/client';
import { CLIENT_ID } from './support/issuer';
import { beforeEachWithCli, bytesOf } from './support/processes';
import { afterTest, startWorld } from './support/world';

let cli, issuer, folder, database, operate, records, addRobots, serve;
beforeEachWithCli(setup => {
  ({ cli, issuer, folder, database, operate, records, addRobots, serve } = setup);
});

const valueOf = query => withSqlite(database, sqlite => sqlite.prepare(query).pluck().get());
const failure = cause => ({ status: 1, stdout: '', stderr: expect.stringContaining(cause) });
const serveArgs = (url, ...more) => ['serve', '--issuer', url, '--client-id', CLIENT_ID, ...more];

test('serve refuses a missing database by its whole path, and init makes one once', async () => {
  const typo = join(realpathSync(cli.folder), 'typo.db');
  expect(await operate(...serveArgs(issuer.url, '--database', 'typo.db'))).toEqual(failure(typo));
  expect(existsSync(typo)).toBe(false);

  expect(await records('init')).toEqual([{ database, format: 3 }]);
  expect(statSync(database).mode & 0o777).toBe(0o600);
  await addRobots(1);
  expect(await operate('init')).toEqual(failure('already exists'));
  expect(valueOf('select count(*) from robots')).toBe(1);
});

test('only a serve that has passed its checks migrates an older database', async () => {
  const older = join(folder, 'older.db');
  copyFileSync(join(__dirname, '../formats/samples/database-2.sqlite'), older);
  withSqlite(older, sqlite => sqlite.prepare('update users set realm = ?').run(issuer.url));
  const before = readFileSync(older);
  const run = (...args) => operate(...args, '--database', older);

  const unlock = lockDatabase(older);
  expect(await run(...serveArgs(issuer.url, '--port', '0'))).toEqual(failure('already running'));
  unlock();
  const results = await Promise.all([
    run('accounts', 'list'),
    run('support', 'list'),
    run(...serveArgs(issuer.url, '--port', new URL(issuer.url).port)),
    run(...serveArgs(`${issuer.url}/other`, '--port', '0')),
    run('backup', `${older}.copy`),
  ]);
  expect(results).toEqual([
    failure('has format 2'),
    failure('has format 2'),
    failure('EADDRINUSE'),
    failure('belong to the issuer'),
    { status: 0, stdout: '', stderr: '' },
  ]);
  expect(readFileSync(older).equals(before)).toBe(true);
  expect(requireDatabase(`${older}.copy`)).toBe(2);

  await cli.serve(issuer, older);
  expect(await records('accounts', 'list', '--database', older)).toHaveLength(1);
});

test('compact removes the last traces of a deletion, but not under a backend', async () => {
  createDatabase(database);
  const [{ secret }] = await addRobots(1);
  // SQLite leaves such a copy by itself for a few rows in a thousand, when it moves them.
  withSqlite(database, sqlite =>
    sqlite.exec('pragma secure_delete = off; delete from robots where binding = 0'),
  );
  const unlock = lockDatabase(database);
  expect(await operate('compact')).toEqual(failure('Stop it first'));
  expect(bytesOf(database).includes(secret)).toBe(true);
  unlock();
  expect(await records('compact')).toMatchObject([{ bytes: statSync(database).size }]);
  expect(bytesOf(database).includes(secret)).toBe(false);
});

test('firmware commands take turns, so that two images are never mixed', async () => {
  createDatabase(database);
  afterTest(lockFile(`${database}.firmware.lock`, ''));
  expect(await operate('firmware', 'withdraw', '1.1.0')).toEqual(
    failure('Another firmware command'),
  );
});

test('a second backend on one database is refused, and a crash leaves no lock', async () => {
  const first = await serve();
  const alias = join(folder, 'alias.db');
  symlinkSync(database, alias);
  await expect(cli.serve(issuer, alias)).rejects.toThrow('A backend is already running');
  await first.stop('SIGKILL');
  expect(outcome(await caller((await serve()).url)('GET', '/health'))).toBe('200');
});

describe('another issuer or client id', () => {
  const [OLD, NEW] = ['https://old.example', 'https://new.example'];
  const start = (realm, settings?) => startWorld({ database, realm, ...settings });
  const move = (to, ...more) => ['accounts', 'move', '--from', OLD, '--to', to, ...more];

  let world, ada;
  beforeEach(async () => {
    world = await start(OLD);
    ada = await world.ownerOfPuppet();
  });

  test('is refused until the accounts are carried over as the refusal says', async () => {
    expect(await operate(...move(NEW))).toEqual(failure('A backend is already running'));
    await world.server.close();
    await expect(start(`${OLD}/`)).rejects.toThrow('accounts move');
    await expect(start(NEW)).rejects.toThrow(move(NEW).join(' '));

    expect(await records(...move(NEW))).toMatchObject([{ moved: 1 }]);

    const again = await (await start(NEW)).signIn('ada');
    expect((await again.call('GET', '/devices')).body).toMatchObject([{ id: ada.device.id }]);
  });

  test('is refused even if only the client id differs, since subjects can depend on it', async () => {
    await world.server.close();
    const carry = move(OLD, '--client-id', 'new');
    await expect(start(OLD, { clientId: 'new' })).rejects.toThrow(carry.join(' '));

    expect(await records(...carry)).toMatchObject([{ moved: 1 }]);

    await expect(start(OLD)).rejects.toThrow('belong to the client id new');
    const moved = await start(OLD, { clientId: 'new' });
    const body = await moved.issuer.signInBody({ sub: 'ada', aud: 'new' });
    expect((await moved.anonymous('POST', '/session', body)).body.user.id).toBe(ada.user.id);
  });

  test('can have other subjects, as long as no two accounts get the same', async () => {
    await world.signIn('bob');
    await world.server.close();
    const subjects = join(folder, 'subjects.json');
    writeFileSync(subjects, '{"ada": "u1", "bob": "u1"}');
    expect(await operate(...move(NEW, '--subjects', subjects))).toEqual(
      failure('Nothing was moved'),
    );
    writeFileSync(subjects, '\ufeff{"ada": "u1", "bob": "u2"}\r\n');
    expect(await records(...move(NEW, '--subjects', subjects))).toMatchObject([{ moved: 2 }]);
    expect((await (await start(NEW)).signIn('u1')).user.id).toBe(ada.user.id);
  });
});

test('robots add refuses a file that is not the database, and leaves it alone', async () => {
  const empty = join(folder, 'empty.db');
  writeFileSync(empty, '');
  const { status, stdout, stderr } = await operate('robots', 'add', '--database', empty);
  expect([status, stdout, stderr]).toEqual([1, '', expect.stringContaining('no database')]);
  expect(statSync(empty).size).toBe(0);
});

test.each([
  ['no room', 0],
  ['room for all but the last bytes', 1000],
])('robots add registers nothing if its output has %s', async (_, room) => {
  createDatabase(database);
  const maxFileBytes = 8 * 1024 * 1024;
  const outputFile = join(folder, 'batch.jsonl');
  writeFileSync(outputFile, '');
  truncateSync(outputFile, maxFileBytes - room);
  const args = ['robots', 'add', '--count', '10', '--database', database];
  const { status, stderr } = await cli.run(args, {}, { outputFile, maxFileBytes });
  expect([status, stderr]).toEqual([1, expect.stringContaining('No robot was registered')]);
  expect(valueOf('select count(*) from robots')).toBe(0);
});
