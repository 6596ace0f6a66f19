/** What the backend knows of a robot that is not connected. */
import { publishRelease } from '../../server/firmware/releases';
import { CAPABILITIES } from '../../standin/robot/firmwareData';
import { bindBody, outcome } from './support/client';
import { reportWith } from './support/robots';
import { skip, startWorld } from './support/world';

let world;
beforeEach(async () => {
  world = await startWorld();
  await publishRelease(world.services.db, '1.1.0', 'Notes', Buffer.from('image'));
});

const tell = (owner, info) =>
  owner.call('PUT', `${owner.path}/robot-info`, { binding: 1, ageMs: 0, ...info });

async function goOffline(owner) {
  const live = await world.watch(owner);
  owner.uplink.socket.close();
  await live.take('presence', ({ presence }) => !presence.online);
  return live;
}

test('its last report is kept with its age, in memory only and without its network', async () => {
  const report = reportWith({ batteryPct: 4, wifi: { ssid: 'Hotspot 77' } });
  const ada = await world.ownerOfPuppet('ada', { report });
  expect((await world.watch(ada)).robots[0].online.report).toEqual(report);
  await goOffline(ada);
  await skip(3000);

  const [{ lastReport }] = (await world.watch(ada)).robots;
  expect(lastReport).toEqual({ report: reportWith({ batteryPct: 4 }), ageMs: 3000 });
  expect(JSON.stringify([await world.stored(), world.log])).not.toMatch(/Hotspot|batteryPct/);
});

test('one that was set up over Bluetooth alone gets a presence, its lists and an update', async () => {
  const account = await world.signIn('ada');
  const live = await world.watch(account);
  const [credentials] = await world.register(1);
  const { body: device } = await account.call(
    'POST',
    '/devices',
    await bindBody(account, credentials),
  );
  expect(device.update).toBeNull();
  expect((await live.take('presence')).presence).toMatchObject({
    deviceId: device.id,
    online: null,
  });
  await live.take('changed');

  const capabilities = { ...CAPABILITIES, id: 'lists' };
  const ada = { ...account, path: `/devices/${device.id}` };
  const { body } = await tell(ada, { ageMs: 5000, firmwareVersion: '1.0.0', capabilities });

  expect(body).toMatchObject({
    capabilitiesId: 'lists',
    firmwareVersion: '1.0.0',
    update: { version: '1.1.0' },
    lastSeenAt: new Date(Date.now() - 5000).toISOString(),
  });
  expect((await live.take('changed')).account.devices).toEqual([body]);
});

test("a phone's word counts only if the robot is offline and nothing newer is known", async () => {
  const ada = await world.ownerOfPuppet();
  const versionAfter = async info =>
    (await tell(ada, { firmwareVersion: '0.9.0', ...info })).body.firmwareVersion;
  expect(await versionAfter({})).toBe('1.0.0');
  await goOffline(ada);
  await skip(3000);
  expect(await versionAfter({ ageMs: 4000 })).toBe('1.0.0');
  expect(await versionAfter({ ageMs: Number.MAX_SAFE_INTEGER })).toBe('1.0.0');
  expect(outcome(await tell(ada, { binding: 2 }))).toBe('409 wrong_binding');
  expect(await versionAfter({ ageMs: 2000 })).toBe('0.9.0');
  expect(await versionAfter({ firmwareVersion: undefined })).toBe('0.9.0');
});

test('a job that stalled is done once a phone hears the new version', async () => {
  const ada = await world.ownerOfPuppet();
  await ada.call('POST', `${ada.path}/firmware`);
  await goOffline(ada);
  await skip(130_000);
  expect((await tell(ada, { firmwareVersion: '1.0.0' })).body.firmwareJob.error).toBe('stalled');
  const live = await world.watch(ada);
  const { body } = await tell(ada, { firmwareVersion: '1.1.0' });
  expect(body).toMatchObject({ update: null, firmwareJob: { state: 'done' } });
  expect((await live.take('changed')).account.devices).toEqual([body]);
});

test("the new version counts even if the robot's last report arrived after the phone heard it", async () => {
  const ada = await world.ownerOfPuppet();
  await ada.call('POST', `${ada.path}/firmware`);
  await skip(5000);
  ada.uplink.send(reportWith({}));
  await ada.uplink.take('heartbeat');
  await goOffline(ada);

  const beforeTheJob = await tell(ada, { firmwareVersion: '1.1.0', ageMs: 6000 });
  expect(beforeTheJob.body).toMatchObject({
    firmwareVersion: '1.0.0',
    firmwareJob: { state: 'pending' },
  });
  expect((await tell(ada, { firmwareVersion: '1.1.0', ageMs: 2000 })).body).toMatchObject({
    firmwareVersion: '1.1.0',
    firmwareJob: { state: 'done' },
    lastSeenAt: new Date().toISOString(),
  });
});
