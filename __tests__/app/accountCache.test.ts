/** Nothing of an account comes back into the phone once its sign-in has ended. */
import { AccountCache } from '../../src/account/AccountCache';
import { phoneStorage } from '../../src/platform/storage';
import { expectShown, startWithRobot, tap } from './support/owner';
import { elapse, eventually } from './support/time';
import { world } from './support/world';

const accountKeys = () => [...world.phone.storage.keys()].filter(key => key.startsWith('account/'));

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
