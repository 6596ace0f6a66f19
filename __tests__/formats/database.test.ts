/** Each sample was written by the release of its format. Never change one; add another. */
import { createHmac } from 'node:crypto';
import { copyFileSync, existsSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import * as v from 'valibot';
import { downloadToken } from '../../protocol/keys';
import { Device } from '../../protocol/records';
import { listSupportRequests } from '../../server/accounts/support';
import { MIGRATIONS } from '../../server/db/migrations';
import { openDatabase } from '../../server/db/open';
import { caller } from '../backend/support/client';
import { asRobot } from '../backend/support/robots';
import { startWorld, tempFolder } from '../backend/support/world';

const ROBOT = { serial: 'SC-SAMPLE-0001', secret: '1'.repeat(64) };

const sample = format => join(__dirname, `samples/database-${format}.sqlite`);

function copyOf(format) {
  const database = join(tempFolder(), 'backend.db');
  copyFileSync(sample(format), database);
  return database;
}

test('the current format has a sample, with a row in every table of a new database', async () => {
  const format = Object.keys(MIGRATIONS).length;
  expect(existsSync(sample(format))).toBe(true);
  const kept = await (await startWorld({ database: copyOf(format) })).stored();
  const fresh = await (await startWorld()).stored();
  expect(Object.keys(kept).filter(table => kept[table].length > 0)).toEqual(Object.keys(fresh));
});

test('format 1 opens with its account, robot, firmware and support request', async () => {
  const world = await startWorld({ database: copyOf(1) });
  const call = caller(world.url, 'sample-token');
  const [device] = v.parse(v.array(Device), (await call('GET', '/devices')).body);
  expect(device).toMatchObject({
    serial: ROBOT.serial,
    name: '小车 🚗',
    bodyColor: 'c3',
    fittedAccessoryIds: ['top-hat'],
    settings: { binding: 1, revision: 3, talkativeness: 4 },
    update: { version: '1.1.0', notes: 'Sample notes' },
    firmwareJob: { state: 'failed', error: 'bad_hash' },
  });
  expect((await world.signIn('ada')).user.id).toBe(device.ownerId);
  expect((await call('GET', '/accessories')).body).toMatchObject([{ id: 'top-hat' }]);
  expect(await listSupportRequests(world.services.db)).toMatchObject([
    { message: 'Sample request' },
  ]);

  const key = createHmac('sha256', Buffer.from(ROBOT.secret, 'hex')).update(
    `owner|${ROBOT.serial}|1`,
  );
  expect((await call('GET', `/devices/${device.id}/key`)).body.key).toBe(key.digest('hex'));
  const jobId = device.firmwareJob.id;
  const image = await caller(world.url, downloadToken(ROBOT, jobId))(
    'GET',
    `/firmware/${jobId}/image`,
  );
  expect(image.body).toBe('sample image');
  const uplink = await asRobot(world.url, ROBOT);
  expect(await uplink.take('ownership')).toMatchObject({ binding: 1, bound: true });
});

test("a later release's database is refused", async () => {
  const database = copyOf(1);
  const db = await openDatabase(database);
  await sql`insert into kysely_migration values ('9999_later', '2999-01-01T00:00:00.000Z')`.execute(
    db,
  );
  await db.destroy();
  await expect(openDatabase(database)).rejects.toThrow('a later release may have written it');
});
