/** What a released app stored opens whole, and a sign-out leaves nothing. Never edit a sample. */
import { AccountCache } from '../../src/account/AccountCache';
import { clearSecrets, writeSecrets } from '../../src/platform/keychain';
import { phoneStorage } from '../../src/platform/storage';
import withLists from '../formats/samples/phone-1-lists.json';
import sample from '../formats/samples/phone-1.json';
import { keychain as keychainModule } from './support/nativeFakes';
import {
  expectBluetooth,
  expectChecked,
  expectShown,
  expectSlider,
  launch,
  relaunch,
  screen,
  shows,
  startWithRobot,
  switchToNewPhone,
  tap,
  textIn,
} from './support/owner';
import { elapse, eventually } from './support/time';
import { world } from './support/world';

function launchOffline({ storage, keychain }) {
  Object.entries(storage).forEach(([key, value]) => world.phone.storage.set(key, value));
  Object.entries(keychain).forEach(([service, password]) =>
    world.phone.keychain.set(service, { password }),
  );
  world.phone.permission = 'granted';
  world.network.setUp(false);
  launch();
}

test('phone storage of format 1 opens with no network, and its key still opens the robot', async () => {
  launchOffline(sample);

  await expectShown('home-name', 'Bolt');
  expect(screen.getAllByTestId('robot-choice')).toHaveLength(2);
  expect([textIn('home-battery'), textIn('home-fitted')]).toEqual(['55%', 'Wearing: Top hat']);
  expect(shows('home-robot-c3')).toBe(true);
  await tap('tile-conversation');
  await expectChecked('language-de-DE');
  await expectChecked('voice-atlas');
  await expectSlider('talkativeness', 4);
  await tap('back', 'tab-settings');
  await expectChecked('notifications');

  const { serial, secret, ownership } = sample.robot;
  world.standIns.add({ serial, secret }).remember({ ownership });
  await tap('tab-home');
  await expectShown('home-link', 'Bluetooth');
});

const storedUnder = part =>
  [...world.phone.storage]
    .filter(([key]) => key.includes(part))
    .map(([, json]) => JSON.parse(json));

test("lists that format 1 had only in a robot's record are kept too", async () => {
  const storage = Object.entries(sample.storage).filter(([key]) => !key.includes('/robot/'));
  launchOffline({ ...sample, storage: Object.fromEntries(storage) });
  await expectShown('home-name', 'Bolt');
  await relaunch();
  await tap('tile-conversation');
  await expectShown('voice-atlas', 'Deep and unhurried');
});

test('lists of format 1 move out of the robots, one copy of each, and nothing else is lost', async () => {
  const before = Object.entries(withLists.storage)
    .filter(([key]) => key.includes('/robot/'))
    .map(([, json]) => JSON.parse(json));
  launchOffline(withLists);
  await expectShown('home-name', 'Dot');
  await relaunch();
  await tap('tile-conversation');
  await expectChecked('voice-nova');

  const withoutId = ({ capabilities }) => ({ ...capabilities, id: undefined });
  expect(storedUnder('/lists/')).toEqual([before[0], before[2]].map(withoutId));
  expect(storedUnder('/robot/').map(({ lists, ...rest }) => rest)).toEqual(
    before.map(({ capabilities, ...rest }) => rest),
  );
});

test('a guess that format 1 stored no longer keeps Bluetooth off, and its lists are read afresh', async () => {
  const { serial, secret, ownership } = withLists.robots[2];
  world.standIns.add({ serial, secret }, { voiceCount: 9 }).remember({ ownership });
  // A phone knows a robot by the id that it stored.
  world.phone.radio.idPrefix = /"peripheralId":"(\w+):/.exec(Object.values(withLists.storage))[1];
  launchOffline(withLists);
  await expectShown('home-link', 'Bluetooth');
  await eventually(() => expect(storedUnder('/lists/').at(-1).voices).toHaveLength(9));
});

const accountKeys = () => [...world.phone.storage.keys()].filter(key => key.startsWith('account/'));

test('a robot that leaves the account takes its status and its key with it', async () => {
  await startWithRobot('device');
  await tap('unbind', 'unbind-confirm');
  await eventually(() => expect(storedUnder('/robot/')).toEqual([]));
  const [{ password }] = world.phone.keychain.values();
  expect(JSON.parse(password).ownerKeys).toEqual({});
});

test('a closed cache takes no write', async () => {
  const cache = new AccountCache(phoneStorage, 'user');
  cache.writeActiveDevice('device');
  expect(accountKeys()).toHaveLength(1);
  cache.close();
  await cache.erase();
  cache.writeData({ revision: 1, devices: [], accessories: [] });
  cache.writeActiveDevice('device');
  cache.writeRobot('device', {});
  cache.writeLists('hash', {});
  expect(accountKeys()).toEqual([]);
});

test('a sign-out takes the lists too, and an answer that comes after it is not stored', async () => {
  const robot = await startWithRobot();
  const [session] = robot.sessions;
  const write = session.write.bind(session);
  await eventually(() => expect(accountKeys().join()).toMatch('/lists/'));
  session.write = packet => setTimeout(write, 1000, packet);
  await tap('tile-conversation', 'voice-atlas', 'back', 'tab-settings', 'sign-out');
  await expectShown('welcome-sign-in');
  await elapse(6000);
  expect([accountKeys(), world.phone.keychain.size]).toEqual([[], 0]);
});

test('a slow keychain write does not land after the sign-out that follows it', async () => {
  const { setGenericPassword } = keychainModule;
  jest
    .spyOn(keychainModule, 'setGenericPassword')
    .mockImplementationOnce((...args) => elapse(100).then(() => setGenericPassword(...args)));
  await Promise.all([writeSecrets({ user: { id: 'user' } }), clearSecrets()]);
  expect(world.phone.keychain.size).toBe(0);
});

test("a key of another binding is not kept as the robot's", async () => {
  const robot = await startWithRobot();
  world.network.faults['GET /devices/:id/key'] = () => ({ key: '0'.repeat(64), binding: 2 });
  await switchToNewPhone();
  await eventually(() => expect(world.network.count('GET /devices/:id/key')).toBe(2));
  await elapse(200);
  delete world.network.faults['GET /devices/:id/key'];
  await elapse(2000);
  await expectBluetooth(robot);
});
