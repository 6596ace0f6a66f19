/** Sends each link valid messages with one part swapped, among plain noise. */
import fc from 'fast-check';
import * as v from 'valibot';
import { Report } from '../../protocol/commands';
import { Device } from '../../protocol/records';
import { LiveEvent } from '../../protocol/sockets';
import { newMemory } from '../../standin/robot/memory';
import { StandInRobot } from '../../standin/robot/StandInRobot';
import { systemClock } from '../../protocol/clock';
import { openSocket, until } from './support/client';
import { asRobot, FIRST_REPORT, GARAGE, overBluetooth, setting } from './support/robots';
import { afterTest, skip, startWorld } from './support/world';

fc.configureGlobal({ seed: 1, numRuns: 60, endOnFailure: true });

const NONCE = '0'.repeat(32);
const DIGEST = NONCE + NONCE;
const timed = { id: 'a', boot: 1, deadline: 1e9 };
const COMMANDS = [
  { type: 'set', ...timed, patch: { voiceId: 'pip', language: 'zh-CN', idleFaceId: 'calm' } },
  { type: 'act', ...timed, action: { name: 'say', voiceId: 'pip', language: 'en-US' } },
  { type: 'act', ...timed, action: { name: 'dance', danceId: 'sway' } },
  { type: 'query', id: 'a' },
];

const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.nat(5),
  fc.constantFrom(undefined, -1, 2 ** 31 - 1, 1e308, '__proto__', 'constructor', 'x'.repeat(3000)),
);

function swapped(value, [choice, ...deeper], replacement) {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (choice === undefined || keys.length === 0) {
    return replacement;
  }
  const key = keys[choice % keys.length];
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: swapped(value[key], deeper, replacement) });
}

function traffic(samples) {
  const valid = fc.constantFrom(...samples);
  const path = fc.array(fc.nat(), { minLength: 1, maxLength: 4 });
  const message = fc.oneof(
    { weight: 6, arbitrary: fc.tuple(valid, path, oddValue).map(parts => swapped(...parts)) },
    valid,
  );
  const text = fc.oneof(
    { weight: 6, arbitrary: message.map(value => JSON.stringify(value)) },
    fc.string({ unit: 'binary' }),
    fc.json(),
  );
  return fc.array(text, { maxLength: 40, size: 'max' });
}

let world, logged;
beforeEach(async () => {
  world = await startWorld();
  logged = jest.spyOn(world.server.log, 'error');
});

/** Sends the texts, and waits until the backend has read them or hung up. */
async function sendAndLeave(peer, texts) {
  texts.forEach(text => peer.socket.send(text));
  peer.socket.close();
  await peer.closed;
}

test("the backend's robot socket stores only valid records, and keeps nothing of a peer", async () => {
  const ada = await world.ownerOfPuppet();
  const live = await world.watch(ada);
  const samples = [
    ada.uplink.hello,
    FIRST_REPORT,
    { ...FIRST_REPORT, type: 'ack', id: 'a', result: 'applied' },
    { type: 'install_progress', jobId: 'j', state: 'failed', progressPct: 1, error: 'e' },
    { type: 'reset_done', id: 'a' },
  ];
  await fc.assert(
    fc.asyncProperty(traffic(samples), async texts => {
      await sendAndLeave(await openSocket(`${world.url}/robot`), texts);
      const uplink = await asRobot(world.url, ada.credentials);
      await uplink.take('ownership');
      texts.forEach(text => uplink.socket.send(text));
      const reply = ada.call('POST', `${ada.path}/commands`, { type: 'query', id: 'still-there' });
      uplink.send({ ...samples[2], id: (await uplink.take('query')).id });
      expect((await reply).status).toBe(200);
      v.parse(v.array(Device), (await ada.call('GET', '/devices')).body);
      await sendAndLeave(uplink, []);
    }),
  );
  const { robots, bySerial } = world.services.robots;
  await until(() => robots.size + bySerial.size + world.services.presences.online.size === 0);
  expect(live.inbox.filter(event => !v.is(LiveEvent, event))).toEqual([]);
  expect(logged).not.toHaveBeenCalled();
});

test("the backend's live socket goes on answering, and keeps nothing of a peer", async () => {
  const ada = await world.signIn('ada');
  await fc.assert(
    fc.asyncProperty(
      traffic([{ type: 'auth', token: ada.token }, { type: 'ping' }]),
      async texts => {
        await sendAndLeave(await openSocket(`${world.url}/live`), texts);
        const live = await world.watch(ada);
        texts.forEach(text => live.socket.send(Buffer.from(text)));
        live.send({ type: 'ping' });
        await live.take('pong');
        await sendAndLeave(live, []);
      },
    ),
  );
  const { phones, accounts } = world.services;
  await until(() => phones.phones.size + accounts.subscribers.size === 0);
  expect(logged).not.toHaveBeenCalled();
});

function expectSound(robot) {
  v.parse(Report, robot.report());
  expect(robot.runner.results.size).toBeLessThanOrEqual(256);
  expect(robot.timers.size).toBeLessThan(10);
  expect(robot.commands.entries.length).toBeLessThanOrEqual(200);
  expect(robot.bluetoothRequests.entries.length).toBeLessThanOrEqual(200);
}

test("the robot's Bluetooth link recovers, and a stranger changes nothing", async () => {
  const { robot, key, ticket } = await world.owner();
  const samples = [
    ...COMMANDS.map(command => ({ ...command, boot: robot.stamp.boot })),
    { type: 'hello', id: 'a', protocol: 1 },
    { type: 'claim', id: 'a', ticket },
    { type: 'unlock', id: 'a', answer: DIGEST, challenge: NONCE },
    { type: 'wifi_scan', id: 'a' },
    { type: 'wifi_join', id: 'a', ...GARAGE },
    { type: 'wifi_result', id: 'a' },
  ];
  const [stranger, owner] = [overBluetooth(robot), overBluetooth(robot)];
  await owner.unlock(key);
  let fresh = 0;
  await fc.assert(
    fc.asyncProperty(traffic(samples), fc.uint8Array(), async (texts, noise) => {
      const { memory } = robot;
      [...texts, '{"type":"factory_reset","id":"a"}'].forEach(stranger.write);
      expect(robot.memory).toBe(memory);

      texts.forEach(text => owner.write(text.replace('"id":"a"', `"id":"c${fresh++}"`)));
      owner.session.write(Buffer.from([0xff, ...noise]));
      expect(await owner.ask(setting(robot, { speakerMode: true }))).toMatchObject({ type: 'ack' });
      expectSound(robot);
    }),
  );
});

test("the robot's socket recovers", async () => {
  const samples = [
    ...COMMANDS,
    { type: 'challenge', challenge: NONCE },
    { type: 'heartbeat' },
    { type: 'ownership', id: 'a', binding: 0, bound: false },
    { type: 'install', jobId: 'j', version: '1.1.0', sha256: DIGEST, size: 1 },
  ];
  const sent = [];
  let backend;
  const memory = { ...newMemory({ serial: 'SC-FUZZ', secret: DIGEST }), knownNetworks: [GARAGE] };
  const robot = new StandInRobot(memory, {
    clock: systemClock,
    save: () => undefined,
    download: async () => new Uint8Array(1),
    dial: events => {
      backend = events;
      return { send: json => sent.push(JSON.parse(json)), close: () => undefined };
    },
  });
  afterTest(() => robot.stop());
  let fresh = 0;
  await fc.assert(
    fc.asyncProperty(traffic(samples), async texts => {
      texts.forEach(text => backend.receive(text.replace('"id":"a"', `"id":"c${fresh++}"`)));
      await skip(1000);
      backend.receive(JSON.stringify(samples[4]));
      backend.receive('{"type":"query","id":"still-there"}');
      expect(sent.splice(0).at(-1)).toMatchObject({ type: 'ack', id: 'still-there' });
      expectSound(robot);
    }),
  );
});
