/** Setup as the owner sees it: three steps, true messages, and a way on from each refusal. */
import { en } from '../../../src/i18n/en';
import {
  addRobot,
  chooseRobot,
  expectChecked,
  expectGone,
  expectShown,
  finishSetup,
  joinWifi,
  otherPhone,
  reachWifiStep,
  screen,
  shows,
  start,
  startWithRobot,
  tap,
  textIn,
} from '../support/owner';
import { elapse, eventually } from '../support/time';
import { world } from '../support/world';

const i18n = require('../../../src/i18n');

afterEach(() => jest.restoreAllMocks());

test('the header counts three steps, and the steps that pass by themselves add none', async () => {
  await start();
  const robot = await world.newRobot();
  const releaseTicket = world.network.hold('POST /pairings');
  const releaseBind = world.network.hold('POST /devices');
  const stepAt = async testId => {
    await expectShown(testId);
    return textIn('page-subtitle');
  };
  await tap('add-device');
  const seen = [await stepAt('scan-result')];
  await chooseRobot(robot);
  seen.push(await stepAt('connecting'));
  releaseTicket();
  seen.push(await stepAt('wifi-join'));
  await joinWifi();
  seen.push(await stepAt('binding'));
  releaseBind();
  seen.push(await stepAt('device-name-save'));
  expect(seen).toEqual([1, 1, 2, 2, 3].map(n => `Step ${n} of 3`));
});

test('with Bluetooth off while connecting or joining, setup says so and goes on when it is on', async () => {
  const { radio } = world.phone;
  await start();
  const robot = await world.newRobot();
  const release = world.network.hold('POST /pairings');
  await tap('add-device');
  await chooseRobot(robot);
  await eventually(() => expect(world.network.count('POST /pairings')).toBe(1));
  radio.setPower(false);
  release();
  await expectShown('connect-error', en.problem.bluetooth_off);
  radio.setPower(true);
  await expectShown('network-Garage');

  radio.setPower(false);
  await expectShown('wifi-error', en.problem.bluetooth_off);
  radio.setPower(true);
  await expectGone('wifi-error');

  radio.setPower(false);
  await joinWifi();
  await expectShown('wifi-error', en.problem.bluetooth_off);
  radio.setPower(true);
  await finishSetup();
  expect(robot.wifi.joined.ssid).toBe('Garage');
});

test('Finish needs no network for the name that the robot has', async () => {
  await start();
  await reachWifiStep();
  await joinWifi();
  await expectShown('device-name');
  world.network.setUp(false);
  await tap('device-name-save');
  await expectShown('home-name', 'Companion');
});

test('if another phone unbinds the robot at the name step, setup ends and says so', async () => {
  await start();
  await reachWifiStep();
  await joinWifi();
  await expectShown('device-name');
  await otherPhone()('DELETE', `/devices/${(await world.devices())[0].id}`);
  await expectShown('home-empty');
  await expectShown('toast', 'no longer');
});

describe('on a Chinese phone', () => {
  beforeEach(async () => {
    jest.replaceProperty(i18n, 'phoneLocale', 'zh-Hans-CN');
    await start();
  });

  test("the phone's language is already chosen, and the robot's own is one tap away", async () => {
    const robot = await reachWifiStep();
    await joinWifi();
    await expectChecked('language-zh-CN');
    await expectShown('saved-language');
    await expectShown('setup-voice', 'Pip');
    await expectShown('setup-wake-word', 'Hey Buddy');
    expect(robot.memory.settings.language).toBe('zh-CN');
    await tap('language-en-US');
    await finishSetup();
    expect(robot.memory.settings).toMatchObject({ language: 'en-US', voiceId: 'nova' });
  });

  test('a language that is chosen elsewhere before the lists arrive stays', async () => {
    const robot = await reachWifiStep();
    const sendLists = jest.spyOn(robot, 'sendCapabilities').mockImplementation(() => {});
    await tap('wifi-skip');
    await expectShown('setup-wake-word');
    const chosen = { language: 'de-DE', voiceId: 'atlas' };
    robot.remember({ settings: { ...robot.memory.settings, ...chosen }, revision: 1 });
    robot.broadcast();
    sendLists.mockRestore();
    await elapse(11_000);
    await tap('device-name-save', 'tile-conversation');
    await expectChecked('voice-atlas');
    expect(robot.commands.entries).toEqual([]);
  });

  test('the robot gets it even if the owner finishes before its lists arrive', async () => {
    const robot = await reachWifiStep();
    const release = world.network.hold('GET /devices/:id/key');
    await tap('wifi-skip', 'device-name-save');
    await expectShown('home-name');
    expect(robot.memory.settings.language).toBe('en-US');
    release();
    await eventually(() => expect(robot.memory.settings.language).toBe('zh-CN'));
  });
});

test.each(['en-GB', 'fr-FR'])(
  'on a %s phone the robot keeps its language, having none closer',
  async locale => {
    jest.replaceProperty(i18n, 'phoneLocale', locale);
    await start();
    const robot = await reachWifiStep();
    await joinWifi();
    await expectShown('setup-wake-word');
    await elapse(300);
    expect(shows('language-en-US')).toBe(false);
    expect(robot.commands.entries).toEqual([]);
  },
);

test("robots with one name are told apart in the switcher and in Unbind's question", async () => {
  const robots = [await startWithRobot(), await addRobot('sunny')];
  const [first, second] = robots.map(robot => robot.memory.serial.slice(-4));
  expect(screen.getByText(`Sunny · ${first}`)).toBeTruthy();
  expect(screen.getByText(`sunny · ${second}`)).toBeTruthy();
  await tap('tile-device', 'unbind');
  await expectShown('unbind-dialog', `sunny · ${second}`);
});
