/** Signing out and deleting the account leave nothing behind. */
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { Linking } from 'react-native';
import { Account } from '../../src/account/Account';
import {
  addRobot,
  addRobotWithoutWifi,
  expectChecked,
  expectShown,
  launch,
  otherPhone,
  quit,
  shows,
  signInElsewhere,
  start,
  startWithRobot,
  stateOf,
  tap,
  textIn,
} from './support/owner';
import { elapse, eventually } from './support/time';
import { world } from './support/world';

const rowsIn = table => world.db.selectFrom(table).selectAll().execute();

const DELETE = 'DELETE /account';
const deleteAccount = () => tap('tab-settings', 'delete-account', 'delete-account-confirm');
const phaseOf = robot => robot.memory.ownership.phase;

async function expectPhoneEmpty() {
  await eventually(() => expect([...world.phone.storage.keys()].join()).not.toMatch('account/'));
  expect(world.phone.keychain.size).toBe(0);
}

async function expectNothingLeft(robots) {
  await expectShown('account-deleted', /Your account was deleted\.$/);
  await eventually(() => expect(robots.map(phaseOf)).toEqual(robots.map(() => 'free')));
  expect(await Promise.all(['users', 'sessions', 'devices'].map(rowsIn))).toEqual([[], [], []]);
  await expectPhoneEmpty();
}

test('Delete account asks first, then resets robots over Wi-Fi and over Bluetooth', async () => {
  const onWifi = await startWithRobot();
  const near = await addRobotWithoutWifi('Bolt');
  await tap('tab-settings', 'delete-account', 'dialog-cancel');
  expect(await rowsIn('users')).toHaveLength(1);
  await tap('delete-account', 'delete-account-confirm');
  await expectNothingLeft([onWifi, near]);
});

test('it names the robots that have yet to reset', async () => {
  const away = await startWithRobot();
  await addRobot('Bolt');
  away.adjust({ wifiUp: false });
  await deleteAccount();
  await expectShown('account-deleted', 'deleted. Sunny may not have reset yet');
  expect(phaseOf(away)).toBe('owned');
});

test('a deletion whose reply is lost with the network is found out when that is back', async () => {
  await start();
  const robot = await addRobotWithoutWifi('Sunny');
  await world.network.loseLiveSocket();
  world.network.faults[DELETE] = () => world.network.setUp(false);
  await deleteAccount();
  await expectShown('finding-out');
  expect([await rowsIn('users'), phaseOf(robot)]).toEqual([[], 'owned']);
  delete world.network.faults[DELETE];
  world.network.setUp(true);
  await elapse(5000);
  await expectNothingLeft([robot]);
});

test('the phone forgets a deleted account at once, though its robot is slow to reset', async () => {
  await start();
  const robot = await addRobotWithoutWifi('Sunny');
  robot.sessions.forEach(session => (session.silent = true));
  await deleteAccount();
  await expectPhoneEmpty();
  expect(stateOf('delete-account-confirm').busy).toBe(true);
  await elapse(5100);
  await expectShown('account-deleted', 'Sunny may not have reset');
});

test('a 502 and then a revoked session lead to Sign-in, and leave the robot alone', async () => {
  const robot = await startWithRobot();
  world.network.faults[DELETE] = 502;
  await deleteAccount();
  await expectShown('finding-out');
  await otherPhone()('DELETE', '/session');
  await expectShown('sign-in-error', 'Sign in again');
  await expectPhoneEmpty();
  await elapse(5000);
  expect([phaseOf(robot), (await rowsIn('devices')).length]).toEqual(['owned', 1]);
});

test.each(['open', 'closed'])(
  'a deletion on another phone is told, and nothing kept, with the app %s',
  async app => {
    await startWithRobot();
    const call = await signInElsewhere('owner');
    world.phone.notifications.schedule({ body: 'Sunny has its new firmware.' });
    if (app === 'closed') {
      await quit();
    }
    await call('DELETE', '/account');
    if (app === 'closed') {
      launch();
    }
    await expectShown('account-deleted', 'Your account was deleted');
    await expectPhoneEmpty();
    expect(world.phone.notifications.scheduled.value).toEqual([]);
  },
);

test('an unconfirmed deletion stays in view, and is not repeated in the background', async () => {
  const robot = await startWithRobot();
  world.network.faults[DELETE] = 502;
  await deleteAccount();
  await expectShown('finding-out');
  await tap('dialog-close', 'tab-home');
  await elapse(13_000);
  expect(textIn('toast')).toMatch('Still trying to delete your account');
  expect(shows('toast-dismiss')).toBe(false);

  world.moveApp('background');
  await elapse(200);
  delete world.network.faults[DELETE];
  await elapse(10_000);
  expect(await rowsIn('users')).toHaveLength(1);
  world.moveApp('active');
  await expectNothingLeft([robot]);
});

test('what a killed sign-out left behind goes at the next launch', async () => {
  await startWithRobot();
  await quit();
  world.phone.keychain.clear();
  launch();
  await expectShown('welcome-sign-in');
  await expectPhoneEmpty();
});

test('a deletion that fails says so, and keeps the account', async () => {
  await startWithRobot();
  world.network.faults[DELETE] = 500;
  await deleteAccount();
  await expectShown('delete-account-error', 'The service had a problem');
  expect(await rowsIn('devices')).toHaveLength(1);
});

test("Settings links to the operator's privacy policy, signed in or not", async () => {
  const privacyPolicyUrl = 'https://robots.invalid/privacy';
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await world.restartBackend({ privacyPolicyUrl });
  launch();
  await tap('welcome-browse', 'tab-settings', 'privacy-policy');
  expect(openURL).toHaveBeenCalledWith(privacyPolicyUrl);
});

test('the notification toggle does not pass to the next account', async () => {
  await start();
  await tap('tab-settings', 'notifications');
  await expectChecked('notifications');
  await otherPhone()('DELETE', '/session');
  world.phone.account = 'next';
  await tap('sign-in-provider', 'tab-settings');
  await expectShown('notifications');
  expect(stateOf('notifications').checked).toBe(false);
});

test('after sign-out, neither the token nor any data of the account is reachable', async () => {
  setFlagsFromString('--expose-gc');
  const collectGarbage = runInNewContext('gc');
  const { start: startAccount } = Account.prototype;
  let parts;
  Account.prototype.start = function () {
    parts = [this, this.backend, this.keys, this.store, this.user].map(part => new WeakRef(part));
    Account.prototype.start = startAccount;
    this.sessions.active.subscribe(robot =>
      parts.push(new WeakRef(robot), new WeakRef(robot.device.value.fittedAccessoryIds)),
    );
    this.start();
  };
  await startWithRobot('conversation');
  await tap('voice-atlas');
  await expectShown('saved-voice');
  await tap('back', 'tab-settings', 'sign-out');
  await expectShown('welcome-sign-in');
  await elapse(1000);

  // Jest's mocks record their arguments.
  jest.clearAllMocks();
  await elapse(100);
  collectGarbage();
  expect(parts.map(part => part.deref() !== undefined)).toEqual(parts.map(() => false));
});
