// What `npm run check:native` does with each bundle.
import type { Demo } from '../../../e2e/support/demo';
import { serialSuffix } from '../../../protocol/bluetooth';
import sample from '../../formats/samples/phone-1.json';
import type { Handset } from './nativeModules';
import { StubPhone, crash } from './StubPhone';

const { CHECK_SERVER_URL } = require('../../../scripts/native/bundle');
const { BACKEND_PORT } = require('../../../scripts/native/dev-plan');

/** Each tile, with a test id that only its screen has. */
const TILES = {
  'tile-conversation': 'talkativeness',
  'tile-music': /^music-/,
  'tile-faces': /^face-/,
  'tile-style': 'color-c1',
  'tile-device': 'firmware-version',
};

function refuseOtherHosts(url: string, allowed: string[]) {
  if (!allowed.includes(new URL(url).hostname)) {
    crash(new Error(`The app called ${url}, which is not its backend.`));
  }
}

async function openEveryTile(phone: StubPhone) {
  for (const [tile, content] of Object.entries(TILES)) {
    await phone.tap(tile);
    await phone.find(content);
    await phone.tap('back');
    await phone.waitUntilGone(content);
  }
}

/** An owner opens the app with the backend and the robots out of reach. */
export async function openStoredSample(platform: Handset['platform'], bundle: string) {
  const { storage, keychain } = sample;
  const handset = { platform, simulator: false, online: true, storage, keychain };
  const phone = new StubPhone(bundle, handset, url => {
    refuseOtherHosts(url, [new URL(CHECK_SERVER_URL).hostname]);
    return null;
  });
  await phone.find('home-card', 'Bolt');
  await openEveryTile(phone);
}

/** A developer with no Bluetooth signs in to the demo, adds a stand-in robot and controls it. */
export async function setUpStandIn(platform: Handset['platform'], bundle: string, demo: Demo) {
  const { serial } = await demo.newRobot();
  const handset = { platform, simulator: true, online: true, storage: {}, keychain: {} };
  // As with `adb reverse`, the phone reaches one port of the computer.
  const phone = new StubPhone(bundle, handset, url => {
    refuseOtherHosts(url, ['localhost', '127.0.0.1']);
    const forwarded = url.replace(`//localhost:${BACKEND_PORT}/`, `//${new URL(demo.url).host}/`);
    return forwarded === url ? null : forwarded;
  });

  await phone.tap('welcome-sign-in');
  await phone.tap('sign-in-provider');
  await phone.tap('add-device');
  await phone.tap('scan-result', serialSuffix(serial));
  await phone.type('wifi-ssid', 'Garage');
  await phone.type('wifi-password', 'open-sesame');
  await phone.tap('wifi-join');
  await phone.type('device-name', 'Dash');
  await phone.tap('device-name-save');
  await phone.find('home-card', 'Dash');

  await demo.adjust(serial, { wifiUp: false });
  await phone.find('home-link', 'Bluetooth');
  await phone.tap('tile-conversation');
  await phone.tap('voice-pip');
  await phone.waitFor(
    'the robot to take the voice',
    async () => (await demo.robot(serial)).settings.voiceId === 'pip',
  );
  await phone.tap('back');
  await openEveryTile(phone);
}
