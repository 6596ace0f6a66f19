/** A new owner in a car, in each interface language. */
import { within } from '@testing-library/react-native/pure';
import i18next from 'i18next';
import { en } from '../../src/i18n/en';
import { zh } from '../../src/i18n/zh';
import {
  addRobot,
  expectShown,
  expectSlider,
  finishSetup,
  joinWifi,
  reachWifiStep,
  screen,
  shows,
  slide,
  start,
  startWithRobot,
  tap,
  textIn,
} from './support/owner';
import { elapse, eventually } from './support/time';
import { world } from './support/world';

const i18n = require('../../src/i18n');

const HOTSPOT = { ssid: 'Hotspot', password: 'on-the-road' };

function onPhoneWith(locale, language) {
  let restoreLocale;
  beforeEach(() => {
    const replaced = jest.replaceProperty(i18n, 'phoneLocale', locale);
    restoreLocale = () => replaced.restore();
    return i18next.changeLanguage(language);
  });
  afterEach(() => {
    restoreLocale();
    return i18next.changeLanguage('en');
  });
}

describe.each([
  ['de-AT', 'en', en],
  ['zh-Hans-CN', 'zh', zh],
])('on a %s phone', (locale, language, text) => {
  onPhoneWith(locale, language);

  test('setup with no network in range gives advice and a way out, and Wi-Fi is added later', async () => {
    await start();
    const robot = await reachWifiStep({ networks: [] });
    await expectShown('wifi-networks', text.wifi.noNetworks);
    expect(textIn('wifi-networks')).toMatch(/2.4\sGHz/);
    expect(screen.getByText(text.add.wifiLead)).toBeTruthy();
    expect(textIn('wifi-skip-hint')).toBe(text.add.withoutWifiHint);
    await tap('wifi-skip');
    await finishSetup();
    await tap('tile-device');
    await expectShown('device-network', text.device.noNetwork);

    robot.adjust({ networks: [HOTSPOT] });
    await tap('wifi-change');
    await joinWifi(HOTSPOT.password, HOTSPOT.ssid);
    await expectShown('device-network', 'Hotspot');
    await elapse(2000);
    const stored = [await world.devices(), [...world.phone.storage.values()]];
    expect(JSON.stringify(stored)).not.toMatch('Hotspot');
    robot.adjust({ wifiUp: false, bleInRange: false });
    await expectShown('device-network', text.common.unknown);
  });

  test('Add device marks own robots, and Home and the switcher show how each is reached', async () => {
    const first = await startWithRobot();
    await world.newRobot({ rssi: -90 });
    await tap('add-device');
    await eventually(() => expect(screen.getAllByTestId('scan-result')).toHaveLength(2));
    expect(within(screen.getAllByTestId('scan-result')[0]).getByText('Sunny')).toBeTruthy();
    expect(textIn('scan-result-yours')).toMatch(
      text.add.yours.replace('{{advertised}}', 'Companion'),
    );
    expect(screen.getByText(text.add.scanLead)).toBeTruthy();

    await tap('back');
    const second = await addRobot('Bolt');
    await expectShown('home-near', text.link.near);
    first.adjust({ wifiUp: false });
    second.adjust({ bleInRange: false });
    await expectShown('home-afar', text.link.afar);
    await eventually(() =>
      expect(
        screen.getAllByTestId('robot-choice-link').map(node => node.children.join('')),
      ).toEqual([text.link.offline, text.link.wifi]),
    );
  });

  test('Change Wi-Fi out of range says why at once, and goes on when the robot is near', async () => {
    const robot = await startWithRobot();
    robot.adjust({ bleInRange: false });
    await expectShown('home-afar');
    await tap('tile-device', 'wifi-change');
    await expectShown('wifi-needs-bluetooth', text.wifi.needsBluetooth);
    expect(shows('wifi-ssid')).toBe(false);
    robot.adjust({ bleInRange: true });
    await expectShown('network-Garage');
  });

  test('each level of talkativeness can be heard, in the current voice and language', async () => {
    const robot = await startWithRobot('conversation');
    await tap('language-more', 'language-de-DE', 'voice-atlas');
    const lineAt = async (share, level) => {
      slide('talkativeness', share);
      await expectSlider('talkativeness', level);
      await tap('hear-talkativeness');
      const action = { name: 'say', voiceId: 'atlas', language: 'de-DE', talkativeness: level };
      await eventually(() =>
        expect(robot.commands.entries.at(-1)).toMatchObject({ action, applied: true }),
      );
      return robot.behaviour.saying.line;
    };
    expect((await lineAt(0, 1)).length).toBeLessThan((await lineAt(1, 5)).length);
    expect(textIn('hear-talkativeness')).toMatch(text.conversation.hear);
  });
});
