import { hash } from 'node:crypto';
import { once } from 'node:events';
import { copyFileSync, existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { downloadToken } from '../../protocol/keys';
import { jsonLines } from './support/cli';
import { bindBody, caller, outcome, signIn, until, watch } from './support/client';
import { beforeEachWithCli } from './support/processes';
import { GARAGE, setting } from './support/robots';
import { tempFolder } from './support/world';

let cli, issuer, folder, database, operate, addRobots, serveOwner;
beforeEachWithCli(setup => {
  ({ cli, issuer, folder, database, operate, addRobots, serveOwner } = setup);
});

test('--help lists the commands, and the docs have every setting of serve', async () => {
  expect((await cli.run(['--help'])).stdout).toMatch(
    /demo.*init.*serve.*accounts.*robots.*firmware.*support.*backup.*compact/s,
  );
  const settings = text => [...new Set(text.match(/SMART_COMPANION_[A-Z_]+/g))].sort();
  const help = settings((await cli.run(['serve', '--help'])).stdout);
  expect(help).toContain('SMART_COMPANION_ISSUER');
  expect(settings(readFileSync(join(__dirname, '../../docs/backend.md'), 'utf8'))).toEqual(
    expect.arrayContaining(help),
  );
});

const PROVIDER = ['--issuer', 'https://127.0.0.1:1', '--client-id', 'app'];

const MISTAKES = [
  ['SMART_COMPANION_ISSUER', ['serve']],
  ['SMART_COMPANION_CLIENT_ID', ['serve', ...PROVIDER.slice(0, 2)]],
  ['Give an https URL', ['serve', '--issuer', 'http://127.0.0.9', '--client-id', 'app']],
  ['--port', ['serve', ...PROVIDER, '--port', '70000']],
  ['--trust-proxy', ['serve', ...PROVIDER, '--trust-proxy', 'true']],
  ['from 1 to 100000', ['robots', 'add', '--count', '0']],
  ['such as 1.2.0', ['firmware', 'publish', 'x', '--version', '1.2', '--notes', 'n']],
  ['There is no database', ['robots', 'add']],
  ['Give serials', ['firmware', 'offer', '1.2.0', '--to', '']],
  ['There is no database', ['backup', 'copy.db']],
];

test('a wrong command line says what to give, and leaves no database', async () => {
  expect(await Promise.all(MISTAKES.map(([, args]) => cli.run(args)))).toMatchObject(
    MISTAKES.map(([advice]) => ({ status: 1, stderr: expect.stringContaining(advice) })),
  );
  expect(existsSync(join(cli.folder, 'smart-companion.db'))).toBe(false);
});

test('serve takes settings from the environment, and has nothing of the demo', async () => {
  const backend = await cli.serve(issuer, database, { SESSION_DAYS: 1 });
  const { expiresAt, call } = await signIn(backend.url, issuer, 'ada');
  expect(Math.round((Date.parse(expiresAt) - Date.now()) / 86_400_000)).toBe(1);
  expect((await call('GET', '/health')).body).toEqual({ status: 'ok' });
  expect(outcome(await call('GET', '/standin/robots'))).toBe('404 not_found');
  expect(statSync(database).mode & 0o777).toBe(0o600);
  expect(await backend.stop('SIGINT')).toBe(0);
});

test("the operator's commands work beside serve, whose log is JSON with no secret", async () => {
  const { backend, ada, robot } = await serveOwner();
  await watch(backend.url, ada);
  const image = join(folder, 'image.bin');
  const publish = () =>
    operate('firmware', 'publish', image, '--version', 'v1.1.0', '--notes', 'New');
  writeFileSync(image, '');
  expect((await publish()).stderr).toContain('has 0 bytes');
  writeFileSync(image, 'image');
  expect(jsonLines((await publish()).stdout)).toEqual([
    { version: '1.1.0', notes: 'New', size: 5, sha256: hash('sha256', 'image') },
  ]);
  const job = (await ada.call('POST', `${ada.path}/firmware`)).body;
  await until(() => robot.memory.firmwareVersion === '1.1.0');

  const request = { message: 'Deaf \u001b[2J\u009b', appVersion: '0.1.0', phoneModel: 'Phone' };
  await ada.call('POST', '/support', request);
  const { stdout } = await operate('support', 'list');
  expect(jsonLines(stdout)).toMatchObject([{ ...request, providerSubject: 'ada' }]);
  expect(stdout).toMatch(/^[ -~]+\n$/);

  const refused = await issuer.signInBody({ sub: 'ada', aud: 'other' });
  await ada.call('POST', '/session', refused);
  await ada.call('POST', `/devices?token=${ada.token}`, `{"proof":"${ada.proof}`);
  await ada.call('GET', `/nowhere/${ada.token}`);
  await expect(watch(`${backend.url}/nowhere/${ada.token}`, ada)).rejects.toThrow('404');
  await backend.stop('SIGTERM');

  const lines = jsonLines(backend.log());
  const bind = { method: 'POST', route: '/devices', status: 201, userId: ada.user.id };
  expect(lines).toContainEqual(expect.objectContaining(bind));
  expect(lines.filter(({ level }) => level > 30)).toEqual([]);
  const secrets = [
    ada.token,
    ada.key,
    ada.proof,
    ada.ticket.mac,
    robot.memory.secret,
    GARAGE.password,
  ];
  for (const secret of [...secrets, refused.idToken, downloadToken(robot.memory, job.id)]) {
    expect(backend.log()).not.toContain(secret);
  }
});

test('SIGTERM answers what is in flight, writes what is pending, and waits for no one', async () => {
  const { backend, ada, robot } = await serveOwner();
  const stuck = connect(backend.port, '127.0.0.1').on('error', () => undefined);
  await once(stuck, 'connect');
  stuck.write('POST /session HTTP/1.1\r\n');
  await ada.call('POST', `${ada.path}/commands`, setting(robot, { talkativeness: 5 }));
  robot.adjust({ acks: 'drop-command' });
  const inFlight = ada.call('POST', `${ada.path}/commands`, setting(robot, { volume: 1 }));
  await until(() => robot.commands.entries.length === 2);
  robot.adjust({ powered: false });

  expect(await backend.stop('SIGTERM')).toBe(0);
  expect(outcome(await inFlight)).toBe('504 robot_timeout');
  expect(existsSync(`${database}-wal`)).toBe(false);
  const { url } = await cli.serve(issuer, database);
  const { body } = await caller(url, ada.token)('GET', `${ada.path}/settings`);
  expect(body).toMatchObject({ talkativeness: 5 });
});

test('kill -9 during binds loses none that was answered, and the rest can be repeated', async () => {
  const backend = await cli.serve(issuer, database);
  const batch = await addRobots('80');
  const accounts = await Promise.all(
    [...'abcdefgh'].map(name => signIn(backend.url, issuer, name)),
  );
  const binds = await Promise.all(
    batch.map(async (credentials, n) => [
      accounts[n % 8],
      await bindBody(accounts[n % 8], credentials),
    ]),
  );
  const answered = [];
  let killed;
  const bindAll = async account => {
    for (const [, body] of binds.filter(([owner]) => owner === account)) {
      answered.push((await account.call('POST', '/devices', body)).body.id);
      killed ??= answered.length >= 24 ? backend.stop('SIGKILL') : undefined;
    }
  };
  await Promise.allSettled(accounts.map(bindAll));
  await killed;
  expect(answered.length).toBeLessThan(80);

  const { url } = await cli.serve(issuer, database);
  const again = await Promise.all(
    binds.map(([{ token }, body]) => caller(url, token)('POST', '/devices', body)),
  );
  const kept = again.filter(({ status }) => status === 200).map(({ body }) => body.id);
  expect(kept).toEqual(expect.arrayContaining(answered));
  expect(again.map(({ body }) => body.binding)).toEqual(Array(80).fill(1));
});

test('a backup taken while serving restores the account, and the robot catches it up', async () => {
  const { backend, ada, robot } = await serveOwner();
  const copy = join(folder, 'backups', 'copy.db');
  expect(await operate('backup', copy)).toMatchObject({ status: 0 });
  expect((await operate('backup', copy)).stderr).toContain('already exists');
  expect(statSync(copy).mode & 0o777).toBe(0o600);
  await ada.call('PATCH', ada.path, { name: 'After the backup' });
  await ada.call('POST', `${ada.path}/commands`, setting(robot, { talkativeness: 5 }));
  await backend.stop('SIGKILL');

  const restored = join(tempFolder(), 'backend.db');
  copyFileSync(copy, restored);
  await cli.serve(issuer, restored, { PORT: backend.port });
  const device = await until(async () =>
    (await ada.call('GET', '/devices')).body.find(({ settings }) => settings?.talkativeness === 5),
  );
  expect(device).toMatchObject({ id: ada.device.id, name: 'Robot' });
  expect((await ada.call('GET', `${ada.path}/key`)).body.key).toBe(ada.key);
});
