/** Each sample was written by the release of its format. Never change one; add another. */
import { createHmac, randomBytes } from 'node:crypto';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';
import { hashCapabilities } from '../../protocol/capabilities';
import { downloadToken } from '../../protocol/keys';
import { Device } from '../../protocol/records';
import { listSupportRequests } from '../../server/accounts/support';
import { CURRENT_FORMAT, migrate } from '../../server/db/migrate';
import { requireDatabase, withSqlite } from '../../server/db/open';
import { listReleases } from '../../server/firmware/releases';
import { caller } from '../backend/support/client';
import { bytesOf } from '../backend/support/processes';
import { asRobot } from '../backend/support/robots';
import { startWorld, tempFolder } from '../backend/support/world';

const ROBOT = { serial: 'SC-SAMPLE-0001', secret: '1'.repeat(64) };

const sample = format => join(__dirname, `samples/database-${format}.sqlite`);

function copyOf(format) {
  const database = join(tempFolder(), 'backend.db');
  copyFileSync(sample(format), database);
  return database;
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
  const kept = await (await startWorld({ database: copyOf(CURRENT_FORMAT) })).stored();
  const fresh = await (await startWorld()).stored();
  expect(Object.keys(kept).filter(table => kept[table].length > 0)).toEqual(Object.keys(fresh));
});

test.each([1, 2, 3])(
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
      update: { version: '1.1.0', notes: 'Sample notes' },
      firmwareJob: { state: 'failed', error: 'bad_hash' },
    });
    const lists = (await call('GET', `/capabilities/${device.capabilitiesHash}`)).body;
    expect(lists).toMatchObject({ wakeWords: expect.arrayContaining(['Hey Buddy']), features: [] });
    expect(hashCapabilities(lists)).toBe(device.capabilitiesHash);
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

test('migrating format 1 keeps every value of every row', () => {
  const database = copyOf(1);
  const { devices, firmware_releases, kysely_migration: _, ...unchanged } = rowsOf(database);
  withSqlite(database, migrate);
  const migrated = rowsOf(database);

  const [{ capabilities, ...device }] = devices;
  const [{ image, ...release }] = firmware_releases;
  expect(migrated).toMatchObject({
    ...unchanged,
    devices: [device],
    firmware_releases: [release],
    firmware_chunks: [{ data: image }],
  });
  expect(JSON.parse(migrated.capability_lists[0].content)).toMatchObject(JSON.parse(capabilities));
});

test('migrating format 2 keeps every value of every row, and shares equal lists', () => {
  const database = copyOf(2);
  withSqlite(database, sqlite =>
    sqlite.exec(`
      insert into robots values ('SC-SAMPLE-0009', '', 1, 1);
      insert into devices (id, serial, owner_id, binding, name, body_color, bound_at)
        select 'twin', 'SC-SAMPLE-0009', owner_id, 1, 'Twin', 'c1', '' from devices;
      insert into device_capabilities
        select 'twin', 'v7', json_set(capabilities, '$.id', 'v7') from device_capabilities`),
  );
  const { device_capabilities: lists, ...rest } = rowsOf(database);
  const { erasures: _, kysely_migration: __, sqlite_sequence: ___, ...unchanged } = rest;
  withSqlite(database, migrate);
  const migrated = rowsOf(database);

  expect(migrated).toMatchObject({
    ...unchanged,
    capability_lists: [{ content: lists[0].capabilities }],
  });
  const [{ hash }] = migrated.capability_lists;
  expect(migrated.devices).toMatchObject([
    { capabilities_hash: hash },
    { capabilities_hash: hash },
  ]);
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
  expect(bytesOf(database).includes('Former Owner')).toBe(false);
});

test("a later release's database is refused", () => {
  const database = copyOf(1);
  withSqlite(database, sqlite =>
    sqlite.exec("insert into kysely_migration values ('9999_later', '')"),
  );
  expect(() => requireDatabase(database)).toThrow('a later release may have written it');
});
