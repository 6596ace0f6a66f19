/** Mistakes that an operator can make, and abuse of sign-in, against real processes. */
import { statSync, symlinkSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { caller, outcome, signIn, tally, until } from './support/client';
import { CLIENT_ID, startIssuer } from './support/issuer';
import { beforeEachWithCli } from './support/processes';
import { afterTest } from './support/world';

let cli, issuer, folder, database, operate, records, serve, servePuppet;
beforeEachWithCli(setup => {
  ({ cli, issuer, folder, database, operate, records, serve, servePuppet } = setup);
});

const DAY_MS = 86_400_000;

function valueOf(query) {
  const sqlite = new Sqlite(database);
  const value = sqlite.prepare(query).pluck().get();
  sqlite.close();
  return value;
}

test('a second backend on one database is refused, and a crash leaves no lock', async () => {
  const first = await serve();
  const alias = join(folder, 'alias.db');
  symlinkSync(database, alias);
  await expect(serve()).rejects.toThrow('A backend is already running');
  await expect(cli.serve(issuer, alias)).rejects.toThrow('A backend is already running');
  await first.stop('SIGKILL');
  expect(outcome(await caller((await serve()).url)('GET', '/health'))).toBe('200');
});

describe('another issuer', () => {
  let backend, ada, other;
  beforeEach(async () => {
    ({ backend, ada } = await servePuppet());
    other = await startIssuer();
    afterTest(() => other.close());
  });

  const move = (...args) => ['accounts', 'move', '--from', issuer.url, '--to', other.url, ...args];

  test('is refused until the accounts are carried over as the refusal says', async () => {
    expect((await operate(...move())).stderr).toContain('A backend is already running');
    await backend.stop('SIGTERM');
    await expect(cli.serve({ url: `${issuer.url}/` }, database)).rejects.toThrow('accounts move');
    await expect(cli.serve(other, database)).rejects.toThrow(move().join(' '));

    expect(await records(...move())).toMatchObject([{ moved: 1 }]);

    const again = await signIn((await cli.serve(other, database)).url, other, 'ada');
    expect((await again.call('GET', '/devices')).body).toMatchObject([{ id: ada.device.id }]);
  });

  test('can have other subjects, as long as no two accounts get the same', async () => {
    await signIn(backend.url, issuer, 'bob');
    await backend.stop('SIGTERM');
    const subjects = join(folder, 'subjects.json');
    writeFileSync(subjects, '{"ada": "u1", "bob": "u1"}');
    expect((await operate(...move('--subjects', subjects))).stderr).toContain('Nothing was moved');
    writeFileSync(subjects, '\ufeff{"ada": "u1", "bob": "u2"}\r\n');
    expect(await records(...move('--subjects', subjects))).toMatchObject([{ moved: 2 }]);
    const again = await signIn((await cli.serve(other, database)).url, other, 'u1');
    expect(again.user.id).toBe(ada.user.id);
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
  await serve();
  const maxFileBytes = 8 * 1024 * 1024;
  const outputFile = join(folder, 'batch.jsonl');
  writeFileSync(outputFile, '');
  truncateSync(outputFile, maxFileBytes - room);
  const args = ['robots', 'add', '--count', '10', '--database', database];
  const { status, stderr } = await cli.run(args, {}, { outputFile, maxFileBytes });
  expect([status, stderr]).toEqual([1, expect.stringContaining('No robot was registered')]);
  expect(valueOf('select count(*) from robots')).toBe(0);
});

test('an ID token opens one session, even after a sign-out and a restart', async () => {
  const backend = await serve();
  const body = await issuer.signInBody({ sub: 'ada', azp: CLIENT_ID });
  const post = ({ url }) => caller(url)('POST', '/session', body);
  const replies = await Promise.all([post(backend), post(backend), post(backend)]);
  expect(tally(replies)).toEqual({ 200: 1, '401 invalid_id_token': 2 });

  const { token } = replies.find(({ status }) => status === 200).body;
  await caller(backend.url, token)('DELETE', '/session');
  await backend.stop('SIGKILL');
  expect(outcome(await post(await serve()))).toBe('401 invalid_id_token');
});

test('an ID token that was issued to another client is refused', async () => {
  const body = await issuer.signInBody({ sub: 'ada', aud: [CLIENT_ID, 'other'], azp: 'other' });
  const reply = await caller((await serve()).url)('POST', '/session', body);
  expect(outcome(reply)).toBe('401 invalid_id_token');
});

test('a session lasts 90 days from its last use, across a restart', async () => {
  let backend = await serve();
  const { token } = await signIn(backend.url, issuer, 'ada');
  const useAfter = async days => {
    await backend.probe('passTime', days * DAY_MS);
    return outcome(await caller(backend.url, token)('GET', '/devices'));
  };
  expect([await useAfter(89), await useAfter(89)]).toEqual(['200', '200']);
  await until(
    () => Date.parse(valueOf('select expires_at from sessions')) > Date.now() + 260 * DAY_MS,
  );

  await backend.stop('SIGKILL');
  backend = await serve();
  expect([await useAfter(3 * 89), await useAfter(91)]).toEqual(['200', '401 unauthorized']);
});
