/** Writes to the account land once and in order, whatever the network does to them. */
import { t } from 'i18next';
import {
  addRobot,
  expectChecked,
  expectGone,
  expectShown,
  otherPhone,
  readToasts,
  relaunch,
  shows,
  startWithRobot,
  stateOf,
  tap,
  textIn,
  type,
} from './support/owner';
import { elapse, eventually } from './support/time';
import { world } from './support/world';

const EDIT = 'PATCH /devices/:id';
const fit = id => `PUT /devices/:id/accessories/${id}`;
const stored = async () => (await otherPhone()('GET', '/devices'))[0];
const expectStored = fields => eventually(async () => expect(await stored()).toMatchObject(fields));
const expectSent = (line, times = 1) =>
  eventually(() => expect(world.network.count(line)).toBe(times));

async function rename(name) {
  await type('device-name', name);
  await tap('device-name-save');
}

test('a rename that lands after its time-out does not undo a later one', async () => {
  await startWithRobot('device');
  world.network.log.length = 0;
  const release = world.network.hold(EDIT);
  await rename('First');
  await elapse(10_500);
  await expectShown('device-name-error', 'may have worked');
  delete world.network.faults[EDIT];
  await rename('Second');
  await expectShown('page-subtitle', 'Second');
  release();
  await elapse(11_000);
  expect([(await stored()).name, textIn('page-subtitle')]).toEqual(['Second', 'Second']);
});

test('nor does one from before the app restarted, even with the clock set back', async () => {
  await startWithRobot('style');
  await tap('color-c4');
  await expectStored({ bodyColor: 'c4' });
  const release = world.network.hold(EDIT);
  await tap('color-c2');
  await elapse(100);
  delete world.network.faults[EDIT];
  await relaunch();
  await tap('tile-style', 'color-c3');
  await expectStored({ bodyColor: 'c3' });
  release();
  await elapse(200);
  expect((await stored()).bodyColor).toBe('c3');

  jest.setSystemTime(Date.now() - 3_600_000);
  await relaunch();
  await tap('tile-style', 'color-c1');
  await expectStored({ bodyColor: 'c1' });
  expect(shows('toast')).toBe(false);
});

test('of two hats the later tap wins, though the earlier request is slow', async () => {
  await startWithRobot('style');
  await tap('accessory-add-top-hat', 'accessory-add-party-hat');
  const release = world.network.hold(fit('top-hat'));
  await tap('accessory-fitted-top-hat', 'accessory-fitted-party-hat');
  await elapse(1800);
  release();
  await expectStored({ fittedAccessoryIds: ['party-hat'] });
  await eventually(() => expect(stateOf('accessory-fitted-top-hat').checked).toBe(false));
  await expectChecked('accessory-fitted-party-hat');
  expect(shows('toast')).toBe(false);
});

test('taps made while a Style reply is lost all land, with no error left', async () => {
  await startWithRobot('style');
  world.network.faults[EDIT] = 'lose-reply';
  await tap('color-c2');
  await expectStored({ bodyColor: 'c2' });
  await tap('color-c3');
  await expectStored({ bodyColor: 'c3' });

  world.network.faults[EDIT] = 'lose-reply';
  await tap('color-c4', 'accessory-add-sprout');
  await elapse(10_500);
  await expectShown('accessory-remove-sprout');
  await expectChecked('color-c4');
  expect(await readToasts()).toEqual([t('outcome.done.color', { name: 'Sunny' })]);
});

test('with the service hanging, the write that went out is repeated and the rest fail for good', async () => {
  await startWithRobot('style');
  world.network.faults[EDIT] = 'hang';
  await tap('color-c2', 'accessory-add-sprout');
  await elapse(10_500);
  await expectChecked('color-c1');
  await expectShown('toast', t('outcome.unknown.color', { name: 'Sunny' }));
  await elapse(10_300);
  await expectShown('toast', t('outcome.failed.own', { item: 'Sprout' }));
  await readToasts();

  // Neither says what became of the copies that are still on their way.
  for (const [status, waitMs] of [
    [429, 12_000],
    [503, 4500],
  ]) {
    world.network.faults[EDIT] = status;
    await elapse(waitMs);
    expect(textIn('toast')).toMatch(t('outcome.unknown.color', { name: 'Sunny' }));
  }
  world.network.faults = {};
  await elapse(4500);
  await expectChecked('color-c2');
  expect(world.network.count('PUT /accessories/sprout')).toBe(0);
});

test('a tap is not called failed while an earlier one on its control may still land', async () => {
  await startWithRobot('style');
  const release = world.network.hold(EDIT);
  world.network.faults['PUT /accessories/sprout'] = 502;
  await tap('color-c2', 'accessory-add-sprout', 'color-c4');
  await elapse(3000);
  expect((await readToasts()).join()).not.toMatch(t('outcome.failed.color', { name: 'Sunny' }));
  release();
  world.network.faults = {};
  await elapse(9000);
  await expectStored({ bodyColor: 'c4' });
});

test('a rename with the service down fails at once, and never lands', async () => {
  await startWithRobot('device');
  world.network.setReachable(false);
  await elapse(200);
  await rename('Bolt');
  await expectShown('device-name-error', /^The service cannot be reached.$/);
  world.network.setReachable(true);
  await elapse(20_000);
  expect((await stored()).name).toBe('Sunny');
});

test('a reply that crosses a later change from another phone does not undo it', async () => {
  await startWithRobot('device');
  const { id } = await stored();
  world.network.faults[EDIT] = async reply => {
    await otherPhone()('PATCH', `/devices/${id}`, { name: 'Later' });
    await expectShown('page-subtitle', 'Later');
    return reply;
  };
  await rename('Earlier');
  await expectShown('page-subtitle', 'Later');
  await eventually(() => expect(stateOf('device-name-save').busy).toBe(false));
  expect(textIn('page-subtitle')).toBe('Later');
});

test('a start makes one fetch of the account, and a colour tap one request', async () => {
  await startWithRobot();
  world.network.log.length = 0;
  await relaunch();
  await expectShown('home-link', 'Wi-Fi');
  await expectSent('GET /account');
  await expectSent('GET /catalog');
  await elapse(500);
  expect(world.network.count('GET /account')).toBe(1);

  world.network.log.length = 0;
  await tap('tile-style', 'color-c2');
  await expectStored({ bodyColor: 'c2' });
  await expectGone('saving-color');
  await elapse(500);
  expect(world.network.log.map(({ line }) => line)).toEqual([EDIT]);
});

test('an accessory that is on another robot says so, before and after it is removed', async () => {
  await startWithRobot('style');
  await tap('accessory-add-top-hat', 'accessory-fitted-top-hat', 'back');
  await expectShown('home-fitted');
  await addRobot('Bolt');
  await tap('tile-style');
  await expectShown('accessory-elsewhere-top-hat', 'Fitted on Sunny');
  await tap('accessory-remove-top-hat');
  await expectShown('toast', 'no longer fitted on Sunny');
});
