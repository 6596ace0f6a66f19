/** Accessories in a household with two robots. */
import { addRobot, expectShown, startWithRobot, tap } from './support/owner';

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
