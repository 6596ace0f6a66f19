/** Each sample was written by the release of its format. Never change one; add another. */
import { createHmac, randomBytes } from 'node:crypto';
import { copyFileSync, existsSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import * as v from 'valibot';
import { downloadToken } from '../../protocol/keys';
import { Device } from '../../protocol/records';
import { listSupportRequests } from '../../server/accounts/support';
import { MIGRATIONS } from '../../server/db/migrations';
import { backUpDatabase, openDatabase } from '../../server/db/open';
import { listReleases } from '../../server/firmware/releases';
import { caller, until } from '../backend/support/client';
import { bytesOf } from '../backend/support/processes';
import { asRobot } from '../backend/support/robots';
import { skip, startWorld, tempFolder } from '../backend/support/world';

const ROBOT = { serial: 'SC-SAMPLE-0001', secret: '1'.repeat(64) };

const sample = format => join(__dirname, `samples/database-${format}.sqlite`);

function copyOf(format) {
  const database = join(tempFolder(), 'backend.db');
  copyFileSync(sample(format), database);
  return database;
}

function withSqlite(database, work) {
  const sqlite = new Sqlite(database);
  try {
    return work(sqlite);
  } finally {
    sqlite.close();
  }
}

const rowsOf = database =>
  withSqlite(database, sqlite => {
    const tables = sqlite
      .prepare("select name from sqlite_schema where type = 'table'")
      .pluck()
      .all();
    return Object.fromEntries(
      tables.map(name => [name, sqlite.prepare(`select * from ${name}`).all()]),
    );
  });

/** Connects as the sample's robot, starts an update, and downloads its image. */
async function downloadUpdate(world) {
  const call = caller(world.url, 'sample-token');
  const [device] = (await call('GET', '/devices')).body;
  const uplink = await asRobot(world.url, ROBOT);
  expect(await uplink.take('ownership')).toMatchObject({ binding: 1, bound: true });
  const { id } = (await call('POST', `/devices/${device.id}/firmware`)).body;
  const headers = { authorization: `Bearer ${downloadToken(ROBOT, id)}` };
  const reply = await fetch(`${world.url}/firmware/${id}/image`, { headers });
  return Buffer.from(await reply.arrayBuffer());
}

test('the current format has a sample, with a row in every table of a new database', async () => {
  const format = Object.keys(MIGRATIONS).length;
  expect(existsSync(sample(format))).toBe(true);
  const kept = await (await startWorld({ database: copyOf(format) })).stored();
  const fresh = await (await startWorld()).stored();
  expect(Object.keys(kept).filter(table => kept[table].length > 0)).toEqual(Object.keys(fresh));
});

test.each([1, 2])(
  'format %i opens with its account, robot, firmware and support request',
  async format => {
    const world = await startWorld({ database: copyOf(format) });
    const call = caller(world.url, 'sample-token');
    const { body } = await call('GET', '/devices');
    expect(v.parse(v.array(Device), body)).toEqual(body);
    const [device] = body;
    expect(device).toMatchObject({
      serial: ROBOT.serial,
      name: '小车 🚗',
      bodyColor: 'c3',
      fittedAccessoryIds: ['top-hat'],
      settings: { binding: 1, revision: 3, talkativeness: 4 },
      capabilities: { wakeWords: expect.arrayContaining(['Hey Buddy']), features: [] },
      update: { version: '1.1.0', notes: 'Sample notes' },
      firmwareJob: { state: 'failed', error: 'bad_hash' },
    });
    expect((await world.signIn('ada')).user.id).toBe(device.ownerId);
    expect((await call('GET', '/accessories')).body).toMatchObject([{ id: 'top-hat' }]);
    expect((await listSupportRequests(world.services.db))[0].message).toBe('Sample request');

    const key = createHmac('sha256', Buffer.from(ROBOT.secret, 'hex')).update(
      `owner|${ROBOT.serial}|1`,
    );
    expect((await call('GET', `/devices/${device.id}/key`)).body.key).toBe(key.digest('hex'));
    expect(`${await downloadUpdate(world)}`).toBe('sample image');
  },
);

test('format 2 keeps its contact and its withdrawn release', async () => {
  const { db } = (await startWorld({ database: copyOf(2) })).services;
  expect((await listSupportRequests(db))[1].contact).toBe('ada@example.com');
  expect((await listReleases(db))[1]).toMatchObject({
    version: '12.0.0',
    withdrawnAt: expect.any(String),
  });
});

test('migrating format 1 keeps every value of every row', async () => {
  const database = copyOf(1);
  const { devices, firmware_releases, kysely_migration: _, ...unchanged } = rowsOf(database);
  await openDatabase(database).destroy();
  const migrated = rowsOf(database);

  const [{ capabilities, ...device }] = devices;
  const [{ image, ...release }] = firmware_releases;
  expect(migrated).toMatchObject({
    ...unchanged,
    devices: [device],
    firmware_releases: [release],
    firmware_chunks: [{ data: image }],
  });
  expect(JSON.parse(migrated.device_capabilities[0].capabilities)).toMatchObject(
    JSON.parse(capabilities),
  );
});

test('migrating format 1 keeps a large image, and wipes what was deleted before', async () => {
  const database = copyOf(1);
  const image = randomBytes(200_000);
  withSqlite(database, sqlite => {
    sqlite.prepare('update firmware_releases set image = ?, size = ?').run(image, image.length);
    sqlite.exec("insert into users values ('gone', 'test', 'gone', 'Former Owner', '')");
    sqlite.exec("delete from users where id = 'gone'");
  });
  expect(bytesOf(database).includes('Former Owner')).toBe(true);

  const world = await startWorld({ database });

  expect((await downloadUpdate(world)).equals(image)).toBe(true);
  await skip(1000);
  await until(() => !bytesOf(database).includes('Former Owner'));
});

test('a backup keeps the format that it finds, so the earlier release can still open it', () => {
  const database = copyOf(1);
  backUpDatabase(database, `${database}.copy`);
  expect(rowsOf(`${database}.copy`)).toEqual(rowsOf(copyOf(1)));
});

test("a later release's database is refused", () => {
  const database = copyOf(1);
  withSqlite(database, sqlite =>
    sqlite.exec("insert into kysely_migration values ('9999_later', '')"),
  );
  expect(() => openDatabase(database)).toThrow('a later release may have written it');
});
