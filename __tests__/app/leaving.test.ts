/** Signing out and deleting the account leave nothing behind. */
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { Linking } from 'react-native';
import { Account } from '../../src/account/Account';
import {
  addRobotWithoutWifi,
  expectChecked,
  expectShown,
  launch,
  otherPhone,
  start,
  startWithRobot,
  stateOf,
  tap,
} from './support/owner';
import { elapse, eventually } from './support/time';
import { world } from './support/world';

const rowsIn = table => world.db.selectFrom(table).selectAll().execute();

async function expectNothingLeft(robots) {
  await expectShown('account-deleted');
  await eventually(() =>
    expect(robots.map(robot => robot.memory.ownership.phase)).toEqual(robots.map(() => 'free')),
  );
  expect([await rowsIn('users'), await rowsIn('sessions'), await rowsIn('devices')]).toEqual([
    [],
    [],
    [],
  ]);
  await eventually(() => expect([...world.phone.storage.keys()].join()).not.toMatch('account/'));
  expect(world.phone.keychain.size).toBe(0);
}

test('Delete account asks first, then resets robots over Wi-Fi and over Bluetooth', async () => {
  const onWifi = await startWithRobot();
  const near = await addRobotWithoutWifi('Bolt');
  await tap('tab-settings', 'delete-account', 'dialog-cancel');
  expect(await rowsIn('users')).toHaveLength(1);
  await tap('delete-account', 'delete-account-confirm');
  await expectNothingLeft([onWifi, near]);
});

test('a deletion whose reply is lost ends the same way', async () => {
  const robot = await startWithRobot();
  world.network.faults['DELETE /account'] = 'lose-reply';
  await tap('tab-settings', 'delete-account', 'delete-account-confirm');
  await eventually(async () => expect(await rowsIn('users')).toEqual([]));
  await elapse(10_500);
  await expectNothingLeft([robot]);
});

test('a deletion that fails says so, and keeps the account', async () => {
  await startWithRobot();
  world.network.faults['DELETE /account'] = 500;
  await tap('tab-settings', 'delete-account', 'delete-account-confirm');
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
    parts = [this, this.backend, this.keys, this.deviceList, this.user].map(
      part => new WeakRef(part),
    );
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
