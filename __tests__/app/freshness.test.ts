/** Every fact shown carries its own age and comes from the newest source. */
import { t } from 'i18next';
import {
  addRobotWithoutWifi,
  chooseRobot,
  expectChecked,
  expectDisabled,
  expectGone,
  expectShown,
  joinWifi,
  launch,
  quit,
  relaunch,
  shows,
  start,
  startWithRobot,
  switchToNewPhone,
  tap,
  textIn,
} from './support/owner';
import { elapse } from './support/time';
import { world } from './support/world';

describe('a robot that changed and went offline while the app was closed', () => {
  async function changeBehindTheApp() {
    const robot = await startWithRobot(null, { micMuted: true });
    await expectShown('home-mic', 'Muted');
    await quit();
    await elapse(5 * 60_000);
    robot.adjust({ batteryPct: 4, micMuted: false });
    await elapse(200);
    robot.adjust({ wifiUp: false, bleInRange: false });
    await elapse(1500);
  }

  test("shows the backend's last report", async () => {
    await changeBehindTheApp();
    launch();
    await expectShown('home-battery', /^4%/);
    expect([textIn('home-mic'), textIn('home-last-seen')]).toEqual(['On', 'Last seen just now']);
  });

  test("shows the phone's own values with their own age, once the backend has restarted", async () => {
    await changeBehindTheApp();
    await world.restartBackend();
    launch();
    await expectShown('home-last-seen', 'Status from 5 min ago');
    expect([textIn('home-battery'), textIn('home-mic')]).toEqual(['80%', 'Muted']);
  });
});

test("the backend's last report does not replace a newer one from Bluetooth", async () => {
  const robot = await startWithRobot();
  robot.adjust({ wifiUp: false });
  await expectShown('home-link', 'Bluetooth');
  robot.adjust({ batteryPct: 7 });
  await expectShown('home-battery', /^7%/);
  robot.adjust({ bleInRange: false });
  await relaunch();
  await expectShown('robot-offline');
  expect(textIn('home-battery')).toBe('7%');
});

test('a second phone shows the values and the update of a robot that was never on Wi-Fi', async () => {
  await world.publish('1.1.0');
  await start();
  const robot = await addRobotWithoutWifi('Sunny');
  await tap('tile-conversation', 'language-more', 'language-de-DE', 'voice-atlas');
  await expectShown('saved-voice');
  await tap('back', 'tile-device');
  await expectShown('firmware-blocked', 'Wi-Fi');
  await expectDisabled('firmware-update');

  robot.adjust({ bleInRange: false });
  await switchToNewPhone();
  await tap('tile-conversation');
  await expectChecked('language-de-DE');
  await expectChecked('voice-atlas');
  await expectDisabled('voice-pip');
  await expectShown('page-subtitle', 'just now');
});

test('with the backend out of reach, Device does not say that there is no update', async () => {
  await startWithRobot('device');
  await expectShown('firmware-current', t('firmware.current'));
  world.network.setReachable(false);
  await expectShown('firmware-current', t('firmware.unchecked'));
});

test('an install that ends off Wi-Fi is done as soon as Bluetooth says so, and stays done', async () => {
  await world.publish('1.1.0');
  const robot = await startWithRobot('device');
  await tap('firmware-update');
  await expectShown('firmware-progress', 'Installing');
  robot.adjust({ wifiUp: false });
  await tap('back');
  await expectShown('toast', t('news.updateDone', { name: 'Sunny' }));
  await tap('tile-device');
  await expectShown('firmware-progress', 'Done');
  await elapse(150_000);
  expect([textIn('firmware-progress'), shows('toast')]).toEqual([
    expect.stringMatching('Done'),
    false,
  ]);
  const [{ state }] = await world.db.selectFrom('firmwareJobs').select('state').execute();
  expect(state).toBe('done');
});

test('an update goes on after a tunnel', async () => {
  await world.publish('1.1.0');
  const robot = await startWithRobot('device', { downloadMs: 4000 });
  await tap('firmware-update');
  await expectShown('firmware-progress', /Downloading… [1-3]\d%/);
  robot.adjust({ wifiUp: false });
  await expectShown('firmware-progress', t('firmware.lastHeard'));
  await elapse(3000);
  robot.adjust({ wifiUp: true });
  await expectShown('firmware-progress', 'Done');
});

describe('a wake-word test', () => {
  async function startListening() {
    const robot = await startWithRobot('conversation');
    await tap('wake-test');
    await expectShown('wake-test-result', 'Listening');
    return robot;
  }

  test('has a result only for its own word', async () => {
    (await startListening()).behaviour.hearWakeWord();
    await expectShown('wake-test-result', 'heard you say “Hey Buddy”');
    await tap('wake-word-OK Sunny');
    await expectGone('wake-test-result');
    await tap('wake-word-Hey Buddy');
    await expectShown('saved-wake-word');
    expect(shows('wake-test-result')).toBe(false);
  });

  test.each([
    ['muted', robot => robot.adjust({ micMuted: true })],
    ['restarted', robot => robot.restart()],
    ['no_result', robot => robot.adjust({ powered: false })],
  ])('can end as %s', async (cause, interrupt) => {
    const robot = await startListening();
    interrupt(robot);
    await elapse(500);
    robot.adjust({ micMuted: false });
    await elapse(14_000);
    await expectShown('wake-test-result', t(`wakeTest.${cause}`));
  });
});

test("a page that asked for a robot shows the robot's controls once it has one", async () => {
  const robot = await world.newRobot();
  await start();
  await tap('tile-conversation', 'prompt-go');
  await chooseRobot(robot);
  await joinWifi();
  await expectShown('device-name');
  await tap('back');
  await expectChecked('voice-nova');
  expect(shows('add-device-prompt')).toBe(false);
});
