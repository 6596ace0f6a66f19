import { bindBody, outcome, until } from './support/client';
import { ackOf, asRobot, FIRST_REPORT, setting, timed } from './support/robots';
import { everyRow, skip, slowOnce, startWorld } from './support/world';

let world;
beforeEach(async () => {
  world = await startWorld();
});

const send = (owner, command) => owner.call('POST', `${owner.path}/commands`, command);
const stored = async owner => (await owner.call('GET', `${owner.path}/settings`)).body;
const upload = (owner, snapshot) => owner.call('PUT', `${owner.path}/settings`, snapshot);
const goneOffline = live => live.take('presence', ({ presence }) => !presence.online);
const backOnline = live => live.take('presence', ({ presence }) => presence.online);

describe('with the stand-in', () => {
  let ada, robot, live;
  beforeEach(async () => {
    ada = await world.owner();
    robot = ada.robot;
    live = await world.watch(ada);
  });

  test("a command is answered by the robot, stored, and pushed to the owner's phones", async () => {
    const command = setting(robot, { talkativeness: 4 });
    const snapshot = { revision: 1, talkativeness: 4 };
    expect((await send(ada, command)).body).toMatchObject({
      id: command.id,
      result: 'applied',
      snapshot,
    });
    expect(await stored(ada)).toMatchObject({ deviceId: ada.device.id, ...snapshot });
    const { presence } = await live.take('presence', e => e.presence.snapshot.revision === 1);
    expect(presence).toMatchObject({ deviceId: ada.device.id, snapshot });
  });

  test('a change over Bluetooth, and the mute key, reach the live socket', async () => {
    await ada.link.unlock(ada.key);
    await ada.link.ask(setting(robot, { volume: 7 }));
    robot.adjust({ micMuted: true });
    const { presence } = await live.take('presence', e => e.presence.online.report.status.micMuted);
    expect(presence.snapshot.volume).toBe(7);
    const wakeTest = timed(robot, { type: 'act', action: { name: 'wake_test' } });
    expect((await send(ada, wakeTest)).body.result).toBe('muted');
  });

  test("the robot's refusals are relayed as they are", async () => {
    const applied = setting(robot, { volume: 1 });
    const results = [];
    for (const command of [
      applied,
      applied,
      { ...setting(robot, { volume: 2 }), deadline: applied.deadline - 1 },
      { ...setting(robot, { volume: 3 }), deadline: 0 },
      { ...setting(robot, { volume: 4 }), boot: 99 },
      setting(robot, { voiceId: 'jade', language: 'en-US' }),
      { type: 'query', id: applied.id },
      { type: 'query', id: 'never-sent' },
    ]) {
      results.push((await send(ada, command)).body.result);
    }
    expect(results.join(' ')).toBe(
      'applied applied superseded expired wrong_boot invalid applied unknown',
    );
    expect(robot.snapshot).toMatchObject({ revision: 1, volume: 1 });
  });

  test('a robot that never answers gives 504, and nothing is stored', async () => {
    robot.adjust({ acks: 'drop-command' });
    const reply = send(ada, setting(robot, { talkativeness: 5 }));
    await until(() => robot.commands.entries.length);
    await skip(5000);
    expect(outcome(await reply)).toBe('504 robot_timeout');
    expect(await stored(ada)).toMatchObject({ revision: 0 });
  });

  test('nothing is queued for an offline robot', async () => {
    robot.adjust({ wifiUp: false });
    await goneOffline(live);
    expect(outcome(await send(ada, setting(robot, { volume: 1 })))).toBe('409 robot_offline');
    robot.adjust({ wifiUp: true });
    await backOnline(live);
    await send(ada, { type: 'query', id: 'q' });
    expect(robot.commands.entries).toEqual([]);
  });

  test('a robot that dies without closing its socket is offline within 45 s', async () => {
    await send(ada, { type: 'query', id: 'last-word' });
    const diedAt = new Date().toISOString();
    robot.adjust({ powered: false });
    await skip(45_000);
    expect((await world.watch(ada)).robots).toMatchObject([{ online: null, lastSeenAt: diedAt }]);
  });

  test('an idle robot stays online on its heartbeats, and a silent phone is dropped', async () => {
    await skip(100_000);
    await live.closed;
    expect(live.inbox.filter(({ presence }) => !presence?.online)).toEqual([]);
    const [{ online }] = (await world.watch(ada)).robots;
    expect(online.report.uptime).toBeGreaterThan(60_000);
    const [{ lastSeenAt }] = (await ada.call('GET', '/devices')).body;
    expect(lastSeenAt > ada.device.lastSeenAt).toBe(true);
  });

  test('an upload is kept only if it is ahead, of this binding, and the robot is offline', async () => {
    const at = (revision, volume) => ({ ...robot.snapshot, revision, volume });
    expect((await upload(ada, at(5, 50))).body.revision).toBe(0);
    robot.adjust({ wifiUp: false });
    await goneOffline(live);
    const begun = slowOnce(world.services.writeBuffer, 'writeNow', { before: true });
    const slow = upload(ada, at(2, 20));
    await begun;
    await Promise.all([slow, upload(ada, at(3, 30)), upload(ada, at(1, 10))]);
    expect((await upload(ada, at(3, 99))).body).toMatchObject({ revision: 3, volume: 30 });
    expect(outcome(await upload(ada, { ...at(9, 90), binding: 2 }))).toBe('409 wrong_binding');
    expect(robot.commands.entries).toEqual([]);
  });

  test('a bad upload heals when the robot connects', async () => {
    robot.adjust({ wifiUp: false });
    await goneOffline(live);
    await upload(ada, { ...robot.snapshot, revision: 2 ** 31 - 1, voiceId: 'nobody' });
    expect(await stored(ada)).toMatchObject({ voiceId: 'nobody' });
    robot.adjust({ wifiUp: true });
    await backOnline(live);
    expect(await stored(ada)).toMatchObject(robot.snapshot);
    await send(ada, setting(robot, { volume: 9 }));
    expect(await stored(ada)).toMatchObject({ revision: 1, volume: 9 });
  });
});

describe("in the robot's place", () => {
  let ada;
  beforeEach(async () => {
    ada = await world.ownerOfPuppet();
  });

  const ack = (id, revision) => {
    const snapshot = { ...FIRST_REPORT.snapshot, revision, volume: revision };
    return { type: 'ack', id, result: 'applied', boot: 1, uptime: revision, snapshot };
  };

  test('acknowledgements that overtake each other find their requests, and never go back', async () => {
    const replies = Promise.all(['a', 'b'].map(id => send(ada, { type: 'query', id })));
    await until(() => ada.uplink.inbox.length === 2);
    ada.uplink.send(ack('b', 2));
    ada.uplink.send(ack('a', 1));
    expect((await replies).map(({ body }) => body)).toEqual([ack('a', 1), ack('b', 2)]);
    expect(await stored(ada)).toMatchObject({ revision: 2 });
  });

  test('a new socket replaces the old, whose waiting command is let go', async () => {
    const waiting = send(ada, { type: 'query', id: 'old' });
    await ada.uplink.take('query');
    const second = await asRobot(world.url, ada.credentials);
    await ada.uplink.closed;
    expect(outcome(await waiting)).toBe('504 robot_timeout');

    await second.take('ownership');
    const reply = send(ada, { type: 'query', id: 'new' });
    second.send(ack((await second.take('query')).id, 0));
    expect(outcome(await reply)).toBe('200');
  });

  test('a report that arrives while an earlier one is being written is not lost', async () => {
    const { db, writeBuffer } = world.services;
    const report = revision =>
      writeBuffer.add(ada.device.id, { settings: ack('a', revision).snapshot });
    const storedRevision = async () =>
      JSON.parse((await everyRow(db)).devices[0].settings).revision;
    // Each round lets the write run one more step before the next report comes.
    for (let steps = 0, written = false; !written; steps++) {
      report(2 * steps + 1);
      const writing = writeBuffer.flush().then(() => (written = true));
      for (let step = 0; step < steps; step++) {
        await Promise.resolve();
      }
      const cameAfter = written;
      report(2 * steps + 2);
      await writing;
      await writeBuffer.flush();
      expect(await storedRevision()).toBe(2 * steps + 2);
      written = cameAfter;
    }
  });

  test('only `reset_done` counts as a reset', async () => {
    const reply = ada.call('DELETE', ada.path);
    ada.uplink.send(ack((await ada.uplink.take('ownership')).id, 0));
    expect((await reply).body).toEqual({ robotReset: false });
  });

  test('a robot that is ahead of a restored database is not handed to the old owner', async () => {
    const staleProof = await bindBody(ada, ada.credentials, true);
    const ownership = { binding: 3, phase: 'owned', ticketId: null };
    const report = { ...FIRST_REPORT, snapshot: { ...FIRST_REPORT.snapshot, binding: 3 } };
    const resold = await asRobot(world.url, ada.credentials, { ownership, report });
    expect(await resold.take('ownership')).toMatchObject({ binding: 3, bound: false });
    expect(outcome(await ada.call('POST', '/devices', staleProof))).toBe('403 invalid_proof');
    expect((await ada.call('GET', '/devices')).body).toEqual([]);
  });
});

test("a request's line in the log names the robot, and what refused the request", async () => {
  const { log, ownerOfPuppet, signIn, anonymous, issuer } = await startWorld({ logLevel: 'info' });
  const ada = await ownerOfPuppet();
  const refused = send(ada, { type: 'query', id: 'q' });
  await ada.uplink.take('query');
  ada.uplink.send({ ...ackOf('q'), result: 'expired' });
  await refused;
  ada.uplink.socket.close();
  await until(async () => (await send(ada, { type: 'query', id: 'q' })).status === 409);
  await (
    await signIn('bob')
  ).call('POST', '/pairings', { serial: 'SC-UNKNOWN', nonce: '0'.repeat(32) });
  await anonymous('POST', '/session', { ...(await issuer.signInBody({ sub: 'x' })), idToken: 'x' });

  const { serial } = ada.credentials;
  const route = '/devices/:id/commands';
  await until(() => log.some(({ status }) => status === 401));
  expect(log).toEqual(
    expect.arrayContaining(
      [
        { route: '/devices', status: 201, serial },
        { route, status: 200, serial, result: 'expired', userId: ada.user.id },
        { route, status: 409, serial, code: 'robot_offline' },
        { route: '/pairings', serial: 'SC-UNKNOWN', code: 'unknown_serial' },
        { route: '/session', code: 'invalid_id_token', reason: expect.any(String) },
      ].map(line => expect.objectContaining(line)),
    ),
  );
});
