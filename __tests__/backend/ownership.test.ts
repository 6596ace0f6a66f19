import { hashText, randomHex } from '../../protocol/keys';
import { DEFAULT_SETTINGS } from '../../standin/robot/firmwareData';
import { bindBody, outcome, tally, until } from './support/client';
import { claim, GARAGE, overBluetooth, pair, setting } from './support/robots';
import { later, startWorld } from './support/world';

let world, ada, bob, robot;
beforeEach(async () => {
  world = await startWorld();
  [ada, bob, robot] = [
    await world.signIn('ada'),
    await world.signIn('bob'),
    await world.newRobot(),
  ];
});

const devicesOf = async account => (await account.call('GET', '/devices')).body;
const askTicket = (account, { serial, nonce } = robot.memory) =>
  account.call('POST', '/pairings', { serial, nonce });

describe('setup', () => {
  test('binds the robot, which comes online and opens to the key', async () => {
    const { device, proof, proofHash, link, key } = await pair(ada, robot);
    expect(hashText(proof)).toBe(proofHash);
    expect(device).toMatchObject({
      serial: robot.memory.serial,
      ownerId: ada.user.id,
      binding: 1,
      firmwareVersion: '1.0.0',
      settings: { binding: 1, revision: 0, ...DEFAULT_SETTINGS },
    });
    expect(await link.unlock(key)).toMatchObject({ type: 'unlocked' });
    expect(JSON.stringify(await world.stored())).not.toContain(GARAGE.password);
  });

  test('can be repeated by the owner, with one device as the result', async () => {
    const { device, bind } = await pair(ada, robot);
    expect(await bind()).toMatchObject({ status: 200, body: { id: device.id, binding: 1 } });
    expect((await askTicket(ada)).body).toMatchObject({
      status: 'owned',
      device: { id: device.id },
    });
    expect(await devicesOf(ada)).toHaveLength(1);
  });

  test('goes on over a new connection with the same ticket', async () => {
    const { link, ticket, proof, join } = await claim(ada, robot);
    const { id } = await join();
    link.session.close();
    const again = overBluetooth(robot);
    expect(await again.ask({ type: 'claim', ticket })).toMatchObject({ proof });
    expect(await again.ask({ type: 'wifi_result', id })).toEqual({ type: 'wifi_ok', id });
  });

  test("is refused for another account's robot, and for an unknown serial", async () => {
    const { bind } = await pair(ada, robot);
    expect(outcome(await askTicket(bob))).toBe('409 already_bound');
    expect(outcome(await bind(bob))).toBe('409 already_bound');
    const unknown = { serial: 'SC-UNKNOWN', nonce: randomHex(16) };
    expect(outcome(await askTicket(bob, unknown))).toBe('404 unknown_serial');
    expect(await devicesOf(bob)).toEqual([]);
  });
});

describe('a proof is refused', () => {
  test('if it is forged from what the backend gave', async () => {
    const { ticket, proofHash } = (await askTicket(ada)).body;
    for (const proof of [randomHex(32), proofHash, ticket.mac]) {
      const body = { serial: robot.memory.serial, name: 'Robot', proof };
      expect(outcome(await ada.call('POST', '/devices', body))).toBe('403 invalid_proof');
    }
    expect(await devicesOf(ada)).toEqual([]);
  });

  test('from another account, or for another robot', async () => {
    const { bind, proof } = await claim(ada, robot);
    const [other] = await world.register(1);
    const body = { ...(await bindBody(ada, other)), proof };
    expect(outcome(await bind(bob))).toBe('403 invalid_proof');
    expect(outcome(await ada.call('POST', '/devices', body))).toBe('403 invalid_proof');
    expect(outcome(await bind())).toBe('201');
  });

  test('if it is used again after an unbind', async () => {
    const { bind, path } = await pair(ada, robot);
    await ada.call('DELETE', path);
    expect(outcome(await bind())).toBe('403 invalid_proof');
  });

  test('after ten minutes', async () => {
    const { bind } = await claim(ada, robot);
    later(600_000);
    expect(outcome(await bind())).toBe('403 invalid_proof');
  });

  test('once the robot reports a newer ticket, but not for a ticket merely asked for', async () => {
    const earlier = await claim(ada, robot);
    const newer = await claim(bob, robot);
    await askTicket(ada);
    await newer.join();
    expect(outcome(await earlier.bind())).toBe('403 invalid_proof');
    expect(outcome(await newer.bind())).toBe('201');
  });
});

describe('the robot refuses', () => {
  test('a forged ticket, one for an old nonce, and one kept from before the bind', async () => {
    const stale = (await askTicket(bob)).body.ticket;
    const setup = await claim(ada, robot);
    const kept = (await askTicket(bob)).body.ticket;
    await setup.join();
    await setup.bind();
    await until(() => robot.memory.ownership.phase === 'owned');
    for (const ticket of [stale, kept, { ...kept, binding: 2 }, setup.ticket]) {
      const reply = await overBluetooth(robot).ask({ type: 'claim', ticket });
      expect(reply).toMatchObject({ type: 'refused', reason: 'bad_ticket' });
    }
    expect(robot.wifi.joined).toEqual(GARAGE);
  });

  test('commands from a claimant, and everything from a stranger', async () => {
    const { link } = await claim(ada, robot);
    const commands = [setting(robot, { volume: 1 }), { type: 'factory_reset' }];
    for (const message of commands) {
      expect(await link.ask(message)).toMatchObject({ reason: 'locked' });
    }
    for (const message of [...commands, { type: 'wifi_scan' }, { type: 'wifi_join', ...GARAGE }]) {
      expect(await overBluetooth(robot).ask(message)).toMatchObject({ reason: 'locked' });
    }
  });
});

describe('unbinding', () => {
  test('resets a connected robot and removes what the account held of it', async () => {
    const { path, key } = await pair(ada, robot);
    await ada.call('POST', `${path}/commands`, setting(robot, { talkativeness: 5 }));
    expect((await ada.call('DELETE', path)).body).toEqual({ robotReset: true });
    expect(robot.memory).toMatchObject({ settings: DEFAULT_SETTINGS, knownNetworks: [] });
    expect((await world.stored()).devices).toEqual([]);
    expect(await overBluetooth(robot).unlock(key)).toMatchObject({ reason: 'bad_key' });
  });

  test('resets a robot that was out of reach at its next contact', async () => {
    const { path } = await pair(ada, robot);
    robot.adjust({ wifiUp: false });
    expect((await ada.call('DELETE', path)).body).toEqual({ robotReset: false });
    robot.adjust({ wifiUp: true });
    await until(() => robot.memory.ownership.phase === 'free');
    expect(robot.wifi.joined).toBeNull();
  });

  test("lets the next owner start afresh, and the earlier owner's key is refused", async () => {
    const first = await pair(ada, robot);
    await ada.call('POST', `${first.path}/commands`, setting(robot, { talkativeness: 5 }));
    robot.adjust({ networks: [] });
    await ada.call('DELETE', first.path);

    const setup = await claim(bob, robot);
    robot.adjust({ networks: [GARAGE] });
    expect(robot.wifi.joined).toBeNull();
    await setup.join();
    const { body } = await setup.bind();

    expect(body).toMatchObject({ binding: 2, settings: { revision: 0, ...DEFAULT_SETTINGS } });
    expect(await overBluetooth(robot).unlock(first.key)).toMatchObject({ reason: 'bad_key' });
    const { key } = (await bob.call('GET', `/devices/${body.id}/key`)).body;
    expect(await overBluetooth(robot).unlock(key)).toMatchObject({ type: 'unlocked' });
  });
});

describe('races', () => {
  test('of 50 accounts with a proof for one serial, one wins', async () => {
    const accounts = await Promise.all(Array.from({ length: 50 }, (_, n) => world.signIn(`u${n}`)));
    const bodies = await Promise.all(accounts.map(account => bindBody(account, robot.memory)));
    const replies = await Promise.all(
      accounts.map((account, n) => account.call('POST', '/devices', bodies[n])),
    );
    expect(tally(replies)).toEqual({ 201: 1, '409 already_bound': 49 });
    expect((await world.stored()).devices).toHaveLength(1);
  });

  test('parallel binds stop at 10, and an unbind makes room', async () => {
    const bodies = await Promise.all((await world.register(25)).map(each => bindBody(ada, each)));
    const replies = await Promise.all(bodies.map(body => ada.call('POST', '/devices', body)));
    expect(tally(replies)).toEqual({ 201: 10, '422 device_limit': 15 });
    expect(outcome(await askTicket(ada))).toBe('422 device_limit');

    await ada.call('DELETE', `/devices/${(await devicesOf(ada))[0].id}`);
    expect(outcome(await askTicket(ada))).toBe('200');
  });
});
