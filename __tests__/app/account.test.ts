/** Signing in and out, the Settings tab, and the way to the backend. */
import { LiveSocket } from '../../src/api/LiveSocket';
import { netInfo } from './support/nativeFakes';
import {
  expectChecked,
  expectGone,
  expectShown,
  launch,
  otherPhone,
  quit,
  relaunch,
  screen,
  shows,
  signIn,
  start,
  startWithRobot,
  stateOf,
  tap,
  textIn,
  type,
} from './support/owner';
import { elapse, eventually } from './support/time';
import { world } from './support/world';

const secrets = () => JSON.parse([...world.phone.keychain.values()][0].password);

test('a cancelled sign-in, and one with no network, say so and can be retried', async () => {
  launch();
  await expectShown('safety', /airbag.*firmly.*while driving/);
  await signIn(null);
  await expectShown('sign-in-error', 'did not finish');
  world.phone.account = 'owner';
  world.network.setUp(false);
  await tap('sign-in-provider');
  await expectShown('sign-in-error', 'This phone has no network');
  world.network.setUp(true);
  await tap('sign-in-provider');
  await expectShown('home-empty');
});

test('a device load that hangs ends at 10 s, with Retry', async () => {
  world.network.faults['GET /account'] = 'hang';
  world.network.hold('SOCKET /live');
  launch();
  await signIn('owner');
  await eventually(() => expect(world.network.count('GET /account')).toBe(1));
  await elapse(9000);
  expect(shows('load-error')).toBe(false);
  await elapse(1200);
  expect(textIn('load-error')).toMatch('did not answer in time');
  await elapse(10_000);
  world.network.faults = {};
  await tap('retry');
  await expectShown('home-empty');
});

test('a development build can be pointed at another server', async () => {
  world.network.setUp(false);
  world.phone.account = 'owner';
  launch();
  await tap('welcome-sign-in');
  await type('server-address', 'example');
  expect(stateOf('sign-in-provider').disabled).toBe(true);
  await type('server-address', ` ${world.backendUrl}/ `);
  await tap('sign-in-provider');
  await expectShown('home-empty');
});

test('the token and keys are only in the keychain, and are masked in the traffic log', async () => {
  await startWithRobot();
  await tap('tab-settings', 'traffic-log');
  await eventually(() => expect(shows('traffic-line')).toBe(true));
  const { token, ownerKeys } = secrets();
  const visible = JSON.stringify([[...world.phone.storage], screen.toJSON()], (key, value) =>
    key === 'props' ? undefined : value,
  );
  expect(visible).toMatch('wifi_join');
  for (const secret of [token, ...Object.values(ownerKeys), 'open-sesame']) {
    expect(visible).not.toContain(secret);
  }
  expect([...world.phone.keychain.values()][0].accessible).toMatch('ThisDeviceOnly');
});

test('sign-out revokes the token, and clears the cache, the keys and Bluetooth', async () => {
  const robot = await startWithRobot();
  const call = otherPhone();
  await tap('tab-settings', 'sign-out');
  await expectShown('welcome-sign-in');
  await eventually(async () =>
    expect(await call('GET', '/devices')).toMatchObject({ code: 'unauthorized' }),
  );
  expect(world.phone.keychain.size).toBe(0);
  expect([...world.phone.storage.keys()]).toEqual(['format', 'preferences']);
  await eventually(() => expect(robot.sessions.size).toBe(0));
});

test('a 401 leads to Sign-in, and signing in again brings the robot back', async () => {
  await startWithRobot('style');
  world.network.faults['PATCH /devices/:id'] = 401;
  await tap('color-c2');
  await expectShown('sign-in-error', 'Sign in again');
  await tap('sign-in-provider');
  await expectShown('home-link', 'Wi-Fi');
});

test('a reinstall does not inherit the sign-in from the keychain', async () => {
  await start();
  await quit();
  world.phone.storage.clear();
  launch();
  await expectShown('welcome-sign-in');
  expect(world.phone.keychain.size).toBe(0);
});

test('the driving banner stays dismissed until the next launch, or 30 minutes away', async () => {
  const away = async minutes => {
    world.moveApp('background');
    jest.setSystemTime(Date.now() + minutes * 60_000);
    world.moveApp('active');
    await elapse(200);
  };
  await start();
  await tap('driving-banner-dismiss');
  await away(29);
  expect(shows('driving-banner')).toBe(false);
  await away(30);
  await tap('driving-banner-dismiss');
  await expectGone('driving-banner');
  await relaunch();
  await expectShown('driving-banner');
});

test('the notification toggle asks for permission, and stays off if that is refused', async () => {
  await start();
  world.phone.notifications.allowed = false;
  await tap('tab-settings', 'notifications');
  await expectShown('notifications-refused');
  expect(stateOf('notifications').checked).toBe(false);
  world.phone.notifications.allowed = true;
  await tap('notifications');
  await expectChecked('notifications');
  await relaunch();
  await tap('tab-settings');
  await expectChecked('notifications');
});

test('signed in with no robot, controls ask to add a device, not to sign in', async () => {
  await start();
  await tap('tile-music');
  await expectShown('add-device-prompt');
  await tap('back', 'tile-style', 'color-c2');
  await expectShown('add-device-prompt');
  expect(shows('sign-in-prompt')).toBe(false);
});

const dials = () => world.network.count('SOCKET /live');

test('phones that lose the backend together come back spread over a second', () => {
  const pauses = Array.from({ length: 200 }, () => {
    const after = jest.fn(() => () => {});
    const dial = jest.fn(() => ({ send() {}, close() {} }));
    const network = { value: 'wifi' };
    new LiveSocket({ clock: { after }, dial, network, heldRevision: () => undefined }).connect();
    dial.mock.lastCall[0].closed(1006);
    return after.mock.lastCall[0];
  });
  expect(new Set(pauses.map(ms => Math.floor(ms / 250)))).toEqual(new Set([0, 1, 2, 3]));
});

test('a move to mobile data redials, and a change missed in the background is read on resume', async () => {
  await startWithRobot();
  const before = dials();
  world.phone.networkType = 'cellular';
  netInfo.refresh();
  await eventually(() => expect(dials()).toBe(before + 1));

  world.network.setUp(false);
  await expectShown('phone-offline', 'no network');
  world.moveApp('background');
  // iOS tells a suspended app nothing.
  world.phone.hasNetwork = true;
  await elapse(1000);
  world.moveApp('active');
  await expectShown('phone-offline', 'service cannot be reached');
  world.network.setReachable(true);
  await elapse(5000);
  await eventually(() => expect(shows('phone-offline')).toBe(false));
});
