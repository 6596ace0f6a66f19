/** A robot's lists are stored once, under the backend's own hash. */
import { hashCapabilities } from '../../protocol/capabilities';
import { MAX_LANGUAGES, MAX_VOICES } from '../../protocol/limits';
import { saveCapabilities } from '../../server/devices/capabilityLists';
import { CAPABILITIES } from '../../standin/robot/firmwareData';
import { bindBody, outcome, until } from './support/client';
import { ackOf, asRobot, FIRST_REPORT, roundTrip } from './support/robots';
import { skip, startWorld } from './support/world';

let world;
beforeEach(async () => {
  world = await startWorld();
});

const deviceOf = async owner => (await owner.call('GET', '/devices')).body[0];
const download = (owner, hash, headers?) =>
  owner.call('GET', `/capabilities/${hash}`, undefined, headers);
const listsOf = async owner => {
  const { capabilitiesHash } = await deviceOf(owner);
  return capabilitiesHash && (await download(owner, capabilitiesHash)).body;
};

/** An account whose robot has never been online, so that its phone's word counts. */
async function offlineOwner(name) {
  const account = await world.signIn(name);
  const [credentials] = await world.register(1);
  const { body } = await account.call('POST', '/devices', await bindBody(account, credentials));
  const path = `/devices/${body.id}`;
  const upload = async capabilities =>
    (await account.call('PUT', `${path}/robot-info`, { binding: 1, ageMs: 0, capabilities })).body;
  return { ...account, path, upload };
}

test("equal lists are one copy, and nobody's word for an id decides another's", async () => {
  const [ada, bob, eve] = [
    await offlineOwner('ada'),
    await offlineOwner('bob'),
    await offlineOwner('eve'),
  ];
  const copies = async () => (await world.stored()).capability_lists.length;
  const forged = { ...CAPABILITIES, id: 'a', wakeWords: ['Visit my shop'] };
  const eves = await eve.upload(forged);
  const hash = hashCapabilities(CAPABILITIES);
  expect(await ada.upload({ ...CAPABILITIES, id: 'a' })).toMatchObject({
    capabilitiesHash: hash,
    capabilitiesId: 'a',
  });
  expect(await bob.upload({ ...CAPABILITIES, id: 'b' })).toMatchObject({
    capabilitiesHash: hash,
    capabilitiesId: 'b',
  });
  expect([await listsOf(ada), await copies()]).toEqual([{ ...CAPABILITIES, id: undefined }, 2]);
  expect(outcome(await download(ada, eves.capabilitiesHash))).toBe('404 not_found');
  expect(outcome(await download(eve, hash))).toBe('404 not_found');

  await eve.upload(CAPABILITIES);
  expect(await copies()).toBe(1);
  await ada.call('DELETE', ada.path);
  await bob.call('DELETE', '/account');
  expect([outcome(await download(ada, hash)), await copies()]).toEqual(['404 not_found', 1]);
  await eve.call('DELETE', eve.path);
  expect(await copies()).toBe(0);
});

test('the longest lists go up whole, come down compressed, and stay out of the device', async () => {
  const tags = Array.from({ length: MAX_LANGUAGES }, (_, n) => `l${n}`);
  const about = { en: 'a'.repeat(160), zh: '声'.repeat(60) };
  const capabilities = {
    ...CAPABILITIES,
    id: undefined,
    languages: tags.map(tag => ({ tag, name: tag })),
    voices: Array.from({ length: MAX_VOICES }, (_, n) => ({
      id: `service:${n}/`.padEnd(128, 'v'),
      name: 'n'.repeat(64),
      about,
      languages: tags.slice(0, 5),
    })),
    incomplete: true,
  };
  const ada = await offlineOwner('ada');
  const device = await ada.upload(capabilities);
  expect(JSON.stringify(device).length).toBeLessThan(1024);
  for (const [accepted, used] of [
    ['gzip, deflate, br', 'gzip'],
    ['identity', null],
  ]) {
    const reply = await download(ada, device.capabilitiesHash, { 'accept-encoding': accepted });
    expect([reply.headers.get('content-encoding'), reply.body]).toEqual([used, capabilities]);
  }
});

describe('pages', () => {
  const paged = capabilitiesId => ({ capabilities: undefined, capabilitiesId });
  const pageFor = ({ id, page }, capabilitiesId, pages = 1) => {
    const voices = [{ ...CAPABILITIES.voices[0], id: `${capabilitiesId}-${page}` }];
    return { ...CAPABILITIES, type: 'capabilities', id, capabilitiesId, page, pages, voices };
  };

  test("the stand-in's 200 voices arrive, and those past the limit are cut and logged", async () => {
    const ada = await world.owner('ada', { voiceCount: 200 });
    const whole = await until(() => listsOf(ada));
    expect([whole.voices.length, whole.incomplete, world.log]).toEqual([200, undefined, []]);

    const live = await world.watch(ada);
    ada.robot.adjust({ voiceCount: MAX_VOICES + 10 });
    await skip(2000);
    await live.take('changed');
    const cut = await listsOf(ada);
    expect([cut.voices.length, cut.incomplete]).toEqual([MAX_VOICES, true]);
    expect(world.log).toContainEqual(
      expect.objectContaining({ type: 'capabilities', fields: ['voices'] }),
    );
  });

  test('are fetched beside commands, and again only when their id changes', async () => {
    const ada = await world.ownerOfPuppet('ada', paged('a'));
    const live = await world.watch(ada);
    const first = await ada.uplink.take('capabilities');
    expect(outcome(await roundTrip(ada))).toBe('200');
    // More pages than a socket may send messages in a second.
    ada.uplink.socket.on('message', data => ada.uplink.send(pageFor(JSON.parse(data), 'a', 300)));
    ada.uplink.send(pageFor(first, 'a', 300));
    await live.take('changed');
    expect((await listsOf(ada)).voices).toHaveLength(300);

    const same = await asRobot(world.url, ada.credentials, paged('a'));
    await same.take('ownership');
    same.send(FIRST_REPORT);
    await same.take('heartbeat');
    expect(same.inbox).toEqual([]);

    const other = await asRobot(world.url, ada.credentials, paged('b'));
    other.send(pageFor(await other.take('capabilities'), 'b'));
    expect((await live.take('changed')).account.devices[0].capabilitiesId).toBe('b');
  });

  test('are asked for again after one is lost', async () => {
    const ada = await world.ownerOfPuppet('ada', paged('a'));
    await ada.uplink.take('capabilities');
    await skip(26_000);
    expect(world.log).toMatchObject([{ msg: 'robot capabilities not read' }]);
    ada.uplink.send(ackOf('any'));
    ada.uplink.send(pageFor(await ada.uplink.take('capabilities'), 'a'));
    await until(async () => (await deviceOf(ada)).capabilitiesId === 'a');
  });
});

test('lists that arrive as their robot is unbound are not kept', async () => {
  const { id } = await deviceOf(await offlineOwner('ada'));
  const { db } = world.services;
  await Promise.all([saveCapabilities(db, id, CAPABILITIES), db.deleteFrom('devices').execute()]);
  expect((await world.stored()).capability_lists).toEqual([]);
});
