/** Robots that are older, newer or stranger than the stand-in, on the backend's socket. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { randomHex, socketAnswer } from '../../protocol/keys';
import { bindBody, openSocket, outcome } from './support/client';
import { asRobot, FIRST_REPORT, helloOf, reportWith, roundTrip } from './support/robots';
import { skip, startWorld } from './support/world';

let world;
beforeEach(async () => {
  world = await startWorld();
});

const deviceOf = async owner => (await owner.call('GET', '/devices')).body[0];
const statusOf = async owner => (await world.watch(owner)).robots[0].online.report.status;

async function report({ uplink }, message) {
  uplink.send(message);
  await uplink.take('heartbeat');
}

describe('a value that is not understood', () => {
  test('costs only itself, and the log names the field and not the value', async () => {
    const odd = reportWith({ charging: 'usb', firmwareVersion: '1.0.0-rc1' });
    const ada = await world.ownerOfPuppet('ada', { protocol: 2, report: odd });
    expect(await statusOf(ada)).toMatchObject({ charging: null, firmwareVersion: '1.0.0-rc1' });

    const playback = { state: 'playing', title: 'x'.repeat(201), artist: null };
    await report(ada, reportWith({ playback, micMuted: true }));
    expect(await statusOf(ada)).toMatchObject({
      micMuted: true,
      playback: { title: 'x'.repeat(200) },
    });
    expect(outcome(await roundTrip(ada))).toBe('200');

    const { serial } = ada.credentials;
    expect(world.log).toMatchObject([
      {
        msg: 'robot message trimmed',
        serial,
        type: 'robot_hello',
        fields: ['report.status.charging'],
      },
      { serial, type: 'report', fields: expect.arrayContaining(['status.playback.title']) },
    ]);
    expect(JSON.stringify(world.log)).not.toMatch(/usb|xxx/);
  });

  test('replaces the stored one, and settings that are new or missing break nothing', async () => {
    const ada = await world.ownerOfPuppet();
    const { speakerMode: _, ...older } = FIRST_REPORT.snapshot;
    const snapshot = { ...older, revision: 1, talkativeness: 9, humour: 'dry' };
    await report(ada, reportWith({ firmwareVersion: 7 }, { snapshot }));
    const expected = {
      firmwareVersion: null,
      settings: { ...older, revision: 1, talkativeness: null },
    };
    const read = async () => {
      const { firmwareVersion, settings } = await deviceOf(ada);
      return { firmwareVersion, settings };
    };
    expect(await read()).toEqual(expected);
    await world.stored();
    expect(await read()).toEqual(expected);
  });

  test('is logged once a minute, and no robot can flood the log', async () => {
    const ada = await world.ownerOfPuppet();
    const odd = reportWith({ charging: 'usb' });
    for (let elapsed = 0; elapsed <= 60_000; elapsed += 20_000) {
      await report(ada, odd);
      await skip(elapsed < 60_000 ? 20_000 : 0);
    }
    expect(world.log).toHaveLength(2);

    const fields = ['batteryPct', 'micMuted', 'volume', 'playback', 'wifi'];
    for (let chosen = 1; chosen < 32; chosen++) {
      const junk = fields.filter((_, bit) => chosen & (1 << bit)).map(field => [field, 'junk']);
      await report(ada, reportWith(Object.fromEntries(junk)));
    }
    expect(world.log).toHaveLength(1 + 10);
  });
});

test('a refused message is logged, and keeps its robot online', async () => {
  const ada = await world.ownerOfPuppet();
  const secret = randomHex(16);
  ada.uplink.send({ type: secret });
  for (let n = 0; n < 3; n++) {
    await report(ada, { ...FIRST_REPORT, boot: -1 });
    await skip(15_000);
  }
  expect(outcome(await roundTrip(ada))).toBe('200');
  const refused = { msg: 'robot message refused', serial: ada.credentials.serial };
  expect(world.log).toMatchObject([
    { ...refused, fields: ['type'] },
    { ...refused, type: 'report', fields: ['boot'] },
  ]);
  expect(JSON.stringify(world.log)).not.toContain(secret);
});

test('a message that is too long is logged as its robot is dropped', async () => {
  const { uplink, credentials } = await world.ownerOfPuppet();
  uplink.socket.send('x'.repeat(8193));
  expect(await uplink.closed).toBe(1009);
  expect(world.log).toMatchObject([{ serial: credentials.serial, reason: 'message too long' }]);
});

test.each([
  ['wrong answer', { answer: '0'.repeat(64) }],
  ['unknown serial', { serial: 'SC-UNKNOWN' }],
  [
    'invalid ownership.binding, report.boot',
    { ownership: { binding: 'one' }, report: { ...FIRST_REPORT, boot: null } },
  ],
])('a greeting is closed at once with the reason "%s"', async (reason, change) => {
  const [credentials] = await world.register(1);
  const uplink = await asRobot(world.url, credentials, change);
  expect([await uplink.closed, await uplink.closeReason]).toEqual([4401, reason]);
  const { serial, answer } = uplink.hello;
  expect(world.log).toMatchObject([{ msg: 'robot greeting refused', serial, reason }]);
  expect(JSON.stringify(world.log)).not.toContain(answer);
});

test('a robot that sends only the messages of the first release is served', async () => {
  const sample = join(__dirname, '../formats/samples/robot-messages-1.json');
  const [hello, ...later] = JSON.parse(readFileSync(sample, 'utf8')).socket;
  const ada = await world.ownerOfPuppet();
  const uplink = await openSocket(`${world.url}/robot`);
  const answer = socketAnswer(ada.credentials, (await uplink.take('challenge')).challenge);
  uplink.send({ ...hello, serial: ada.credentials.serial, answer });
  expect(await uplink.take('ownership')).toMatchObject({ bound: true });

  const ack = later.find(({ type }) => type === 'ack');
  const reply = ada.call('POST', `${ada.path}/commands`, { type: 'query', id: ack.id });
  await uplink.take('query');
  later.forEach(uplink.send);
  expect((await reply).body).toEqual(ack);
  const { settings, capabilitiesHash } = await deviceOf(ada);
  expect(settings).toEqual(ack.snapshot);
  const lists = await ada.call('GET', `/capabilities/${capabilitiesHash}`);
  expect(lists.body).toMatchObject(hello.capabilities);
  expect(uplink.inbox.filter(({ type }) => type !== 'heartbeat')).toEqual([]);
  expect(world.log).toEqual([]);
});

test('a robot with a phase that is not understood can still be bound', async () => {
  const ada = await world.signIn('ada');
  const [credentials] = await world.register(1);
  const body = await bindBody(ada, credentials);
  const ownership = { ...helloOf(credentials, '').ownership, phase: 'pairing' };
  const uplink = await asRobot(world.url, credentials, { ownership });
  await uplink.take('ownership');
  expect(outcome(await ada.call('POST', '/devices', body))).toBe('201');
  expect(await uplink.take('ownership')).toMatchObject({ binding: 1, bound: true });
});
