/** What a released app stored must open, whole, in every later one. Never edit a sample. */
import withLists from '../formats/samples/phone-1-lists.json';
import sample from '../formats/samples/phone-1.json';
import {
  expectChecked,
  expectShown,
  expectSlider,
  launch,
  relaunch,
  screen,
  shows,
  tap,
  textIn,
} from './support/owner';
import { eventually } from './support/time';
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
