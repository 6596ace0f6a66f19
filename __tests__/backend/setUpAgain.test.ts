/** An owner's robot gets a new binding, and keeps its place in the account. */
import { DEFAULT_SETTINGS } from '../../standin/robot/firmwareData';
import { bindBody, outcome, until } from './support/client';
import { asRobot, claim, FIRST_REPORT, overBluetooth, pair, setting } from './support/robots';
import { later, startWorld } from './support/world';

let world;
beforeEach(async () => {
  world = await startWorld();
});

const deviceOf = async account => (await account.call('GET', '/devices')).body[0];
const isOnline = async account => (await world.watch(account)).robots[0].online !== null;

describe('with the stand-in', () => {
  let ada, robot, confirmed;
  beforeEach(async () => {
    ada = await world.owner();
    robot = ada.robot;
    const reply = await ada.call('POST', `${ada.path}/commands`, setting(robot, { volume: 9 }));
    confirmed = reply.body.snapshot;
    robot.factoryReset();
  });

  const setUpAgain = async more => {
    const setup = await claim(ada, robot, true);
    await setup.join();
    return (await setup.bind(ada, more)).body;
  };

  test('it keeps its name, colour and accessories, under a new key, and other phones follow', async () => {
    await ada.call('PATCH', ada.path, { name: 'Kit', bodyColor: 'c3' });
    await ada.call('PUT', '/accessories/top-hat');
    const before = (await ada.call('PUT', `${ada.path}/accessories/top-hat`)).body;
    const live = await world.watch(await world.signIn('ada'));

    const setup = await claim(ada, robot, true);
    expect(await setup.join()).toMatchObject({ type: 'wifi_ok' });
    expect([robot.memory.ownership.phase, await isOnline(ada)]).toEqual(['claimed', false]);
    expect(await deviceOf(ada)).toMatchObject({ binding: 1, settings: confirmed });

    const settings = { binding: 2, revision: 0, ...DEFAULT_SETTINGS };
    const expected = { ...before, binding: 2, settings, settingsToRestore: confirmed };
    for (const reply of [await setup.bind(), await setup.bind()]) {
      expect([reply.status, reply.body]).toEqual([200, expected]);
    }
    expect((await live.take('changed')).account.devices).toEqual([expected]);
    await live.take(
      'presence',
      ({ presence }) => presence.online && presence.snapshot.binding === 2,
    );

    const { key, binding } = (await ada.call('GET', `${ada.path}/key`)).body;
    expect(binding).toBe(2);
    expect(await overBluetooth(robot).unlock(ada.key)).toMatchObject({ reason: 'bad_key' });
    expect(await overBluetooth(robot).unlock(key)).toMatchObject({ type: 'unlocked' });
  });

  test("the settings to restore are the later of the backend's and the phone's, until cleared", async () => {
    const phones = { ...confirmed, revision: 5, volume: 55 };
    expect((await setUpAgain({ settings: phones })).settingsToRestore).toEqual(phones);
    const defaults = { ...robot.snapshot, revision: 9 };
    expect((await setUpAgain({ settings: defaults })).settingsToRestore).toEqual(phones);

    const clear = query => ada.call('DELETE', `${ada.path}/settings-to-restore${query}`);
    expect(outcome(await clear('?binding=2'))).toBe('204');
    expect((await deviceOf(ada)).settingsToRestore).toEqual(phones);
    await clear('?binding=3');
    expect((await deviceOf(ada)).settingsToRestore).toBeNull();

    const ofAnEarlierBinding = { ...phones, revision: 99 };
    expect((await setUpAgain({ settings: ofAnEarlierBinding })).settingsToRestore).toMatchObject({
      binding: 3,
      revision: 0,
    });
    await clear('');
    expect((await deviceOf(ada)).settingsToRestore).toBeNull();
  });

  test('a lapsed try is refused, and another works even after the reset button', async () => {
    const lapsed = await claim(ada, robot, true);
    later(600_000);
    expect(outcome(await lapsed.bind())).toBe('403 invalid_proof');
    robot.factoryReset();
    expect(await setUpAgain({})).toMatchObject({ id: ada.device.id, binding: 3 });
    expect(await isOnline(ada)).toBe(true);
  });

  test("another account gets no ticket, and cannot use the owner's proof", async () => {
    const bob = await world.signIn('bob');
    const { serial, nonce } = robot.memory;
    const asked = await bob.call('POST', '/pairings', { serial, nonce, again: true });
    expect(outcome(asked)).toBe('409 already_bound');
    const setup = await claim(ada, robot, true);
    expect(outcome(await setup.bind(bob))).toBe('409 already_bound');
  });

  test('unbinding half way resets the robot and voids the ticket, and its next owner starts afresh', async () => {
    const setup = await claim(ada, robot, true);
    await setup.join();
    const { serial, nonce } = robot.memory;
    const spare = (await ada.call('POST', '/pairings', { serial, nonce, again: true })).body;

    expect((await ada.call('DELETE', ada.path)).body).toEqual({ robotReset: true });
    expect(robot.memory.knownNetworks).toEqual([]);
    expect(outcome(await setup.bind())).toBe('403 invalid_proof');
    const { device } = await pair(await world.signIn('bob'), robot);
    expect(device).toMatchObject({ binding: spare.ticket.binding + 1, settingsToRestore: null });
  });

  test('a ticket that the robot never saw leaves the first setup repeatable and in force', async () => {
    const other = await world.owner('bob');
    const { serial, nonce } = other.robot.memory;
    await other.call('POST', '/pairings', { serial, nonce, again: true });
    expect(await other.bind()).toMatchObject({ status: 200, body: { binding: 1 } });
    other.robot.restart();
    await until(() => isOnline(other));
    await other.call('POST', `${other.path}/commands`, { type: 'query', id: 'q' });
    expect(other.robot.memory.ownership).toMatchObject({ binding: 1, phase: 'owned' });
  });
});

describe("in the robot's place", () => {
  const chosen = { ...FIRST_REPORT.snapshot, revision: 7, volume: 9 };
  let ada;
  beforeEach(async () => {
    ada = await world.ownerOfPuppet('ada', { report: { ...FIRST_REPORT, snapshot: chosen } });
  });

  test('the defaults of a robot that connects after a reset overwrite nothing', async () => {
    const ownership = { binding: 1, phase: 'free', ticketId: null };
    await (await asRobot(world.url, ada.credentials, { ownership })).take('ownership');
    expect([await isOnline(ada), (await deviceOf(ada)).settings]).toEqual([false, chosen]);
  });

  test('of several tickets one is used, and none of their numbers is given out again', async () => {
    const ticket = () => bindBody(ada, ada.credentials, true);
    const [earlier, used] = [await ticket(), await ticket(), await ticket()];
    const older = { ...chosen, revision: 6, volume: 60 };
    const { body } = await ada.call('POST', '/devices', { ...used, settings: older });
    expect(body).toMatchObject({ binding: 3, settingsToRestore: chosen });
    expect(outcome(await ada.call('POST', '/devices', earlier))).toBe('403 invalid_proof');

    await ada.call('DELETE', ada.path);
    const bob = await world.signIn('bob');
    const bobs = await bob.call('POST', '/devices', await bindBody(bob, ada.credentials));
    expect(bobs.body.binding).toBe(5);
  });

  test("the last binding's socket is dropped, and its settings hold up none of the new", async () => {
    const { body } = await ada.call('POST', '/devices', await bindBody(ada, ada.credentials, true));
    expect(body).toMatchObject({ binding: 2, settings: null, settingsToRestore: chosen });
    await ada.uplink.closed;
    expect(ada.uplink.inbox).toEqual([]);
    const offline = { online: null, snapshot: null, lastReport: null };
    expect((await world.watch(ada)).robots).toMatchObject([offline]);

    const upload = snapshot => ada.call('PUT', `${ada.path}/settings`, snapshot);
    expect(outcome(await upload(chosen))).toBe('409 wrong_binding');
    expect((await upload({ ...chosen, binding: 2, revision: 1 })).body.revision).toBe(1);
  });
});
