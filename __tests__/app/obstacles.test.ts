/** The one message and its button, and the tiles' lines, through the screens. */
import { en } from '../../src/i18n/en';
import {
  expectGone,
  expectShown,
  screen,
  shows,
  startWithRobot,
  tap,
  textIn,
} from './support/owner';
import { elapse } from './support/time';
import { world } from './support/world';

const GARAGE = { ssid: 'Garage', password: 'open-sesame' };

const expectMessage = key =>
  expectShown('home-problem', en.obstacle[key].replace('{{name}}', 'Sunny').replace(/{{.*/, ''));

test('several troubles are told one at a time, the same on every screen', async () => {
  const robot = await startWithRobot();
  expect(shows('home-problem')).toBe(false);
  world.phone.radio.setPower(false);
  robot.adjust({ micMuted: true, batteryPct: 4 });
  await expectMessage('muted');
  for (const tile of ['conversation', 'music', 'faces', 'style', 'device']) {
    await tap(`tile-${tile}`);
    await expectShown('page-subtitle');
    await expectMessage('muted');
    expect(screen.queryAllByTestId('home-problem', { includeHiddenElements: true })).toHaveLength(
      1,
    );
    await tap('back');
  }
  await tap('tab-settings');
  await expectMessage('muted');

  robot.adjust({ micMuted: false });
  await expectShown('home-problem', '4%');
  robot.adjust({ batteryPct: 80 });
  await expectMessage('bluetooth_off_wifi');
  await tap('open-settings');
  expect(world.phone.settingsOpened).toBe(1);
  world.phone.radio.setPower(true);
  await expectGone('home-problem');
});

test('a low battery is told, with no sun, and is then the likely cause of Offline', async () => {
  const robot = await startWithRobot();
  const showsSun = () => screen.UNSAFE_queryAllByProps({ name: 'sunny-outline' }).length > 0;
  expect(showsSun()).toBe(true);
  robot.adjust({ batteryPct: 3, charging: 'none' });
  await expectMessage('battery_low');
  expect([textIn('home-charging'), showsSun()]).toEqual([en.home.none, false]);
  robot.adjust({ wifiUp: false, bleInRange: false });
  await expectMessage('battery_flat');
});

test('no Wi-Fi is a quiet line, and Wi-Fi without internet is a problem once it lasts', async () => {
  const robot = await startWithRobot();
  robot.adjust({ wifiUp: false });
  await expectShown('home-near', en.link.noWifi);
  await elapse(11_000);
  expect(shows('home-problem')).toBe(false);

  robot.adjust({ wifiUp: true, networks: [{ ...GARAGE, internet: false }] });
  await elapse(3000);
  expect(shows('home-problem')).toBe(false);
  await elapse(8000);
  await expectShown('robot-no-internet', 'Garage');
  await tap('choose-wifi');
  await expectShown('network-Garage');
  expect([shows('robot-no-internet'), shows('choose-wifi')]).toEqual([true, false]);
  robot.adjust({ networks: [GARAGE] });
  await elapse(15_000);
  await expectGone('home-problem');
});

test('a voice that is no longer offered leads to the list, and goes with a new choice', async () => {
  const robot = await startWithRobot('music');
  robot.memory.settings = { ...robot.memory.settings, voiceId: 'old' };
  robot.memory.revision += 1;
  robot.broadcast();
  await expectMessage('voice_gone');
  await tap('choose-voice', 'voice-atlas');
  await expectGone('home-problem');
});

test('tiles give their state, and no track once the robot is offline', async () => {
  await world.publish('1.1.0');
  const robot = await startWithRobot('conversation');
  await tap('voice-atlas', 'back', 'tile-music', 'music-play', 'back');
  await tap('tile-faces', 'face-starry', 'back');
  await expectShown('state-conversation', /Atlas · English/);
  await expectShown('state-music', 'The Entertainer');
  await expectShown('state-faces', /Star/);
  await expectShown('state-device', en.home.update);
  robot.adjust({ wifiUp: false, bleInRange: false });
  await expectMessage('offline');
  expect(textIn('state-music')).toBe('–');
});
