/** What a released app stored must open, whole, in every later one. Never edit the sample. */
import sample from '../formats/samples/phone-1.json';
import {
  expectChecked,
  expectShown,
  expectSlider,
  launch,
  screen,
  shows,
  tap,
  textIn,
} from './support/owner';
import { world } from './support/world';

test('phone storage of format 1 opens with no network, and its key still opens the robot', async () => {
  Object.entries(sample.storage).forEach(([key, value]) => world.phone.storage.set(key, value));
  Object.entries(sample.keychain).forEach(([service, password]) =>
    world.phone.keychain.set(service, { password }),
  );
  world.phone.permission = 'granted';
  world.network.setUp(false);
  launch();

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
