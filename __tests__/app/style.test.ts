/** Accessories that share a place, or a household. */
import { ACCESSORIES } from '../../protocol/catalog/accessories';
import {
  addRobot,
  expectChecked,
  expectShown,
  startWithRobot,
  stateOf,
  tap,
} from './support/owner';
import { eventually } from './support/time';
import { world } from './support/world';

test('a second hat replaces the first', async () => {
  const [first, second] = ACCESSORIES.filter(({ kind }) => kind === 'hat').map(({ id }) => id);
  await startWithRobot('style');
  await tap(`accessory-add-${first}`, `accessory-add-${second}`, `accessory-fitted-${first}`);
  await eventually(() =>
    expect(world.network.count(`PUT /devices/:id/accessories/${first}`)).toBe(1),
  );
  await tap(`accessory-fitted-${second}`);
  await eventually(() => expect(stateOf(`accessory-fitted-${first}`).checked).toBe(false));
  await expectChecked(`accessory-fitted-${second}`);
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
