/** No control moves because of what the robot reports, or because a message comes or goes. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { demo, newOwner } from './support/suite';

const SIZES = {
  small: { viewport: { width: 360, height: 640 } },
  '200% text': { viewport: { width: 320, height: 568 }, settings: { largeText: true } },
};

const SCREENS = {
  Home: [],
  Conversation: ['tile-conversation'],
  Music: ['tile-music'],
  Faces: ['tile-faces'],
  Style: ['tile-style'],
  Device: ['tile-device'],
  'Change Wi-Fi': ['tile-device', 'wifi-change'],
  Settings: ['tab-settings'],
};

const LONG_TRACK = {
  state: 'playing',
  title: 'Sonata in C '.repeat(16),
  artist: 'Trio '.repeat(30),
};
const ODD_STATUS = { playback: LONG_TRACK, charging: 'none', wifi: { ssid: 'W'.repeat(32) } };

/** Each with the robot's controls, the phone's switches, and the message that shows it has come. */
const HAPPENINGS = [
  ['a long track and the mute key', { rawStatus: ODD_STATUS, micMuted: true }, {}, 'mic-muted'],
  ['a low battery', { rawStatus: {}, micMuted: false, batteryPct: 4 }, {}, 'battery-low'],
  ['no network', { batteryPct: 80 }, { networkOn: false }, 'phone-offline'],
  ['Bluetooth off', {}, { networkOn: true, bluetoothOn: false }, 'bluetooth-problem'],
  ['going offline', { bleInRange: false, wifiUp: false }, { bluetoothOn: true }, 'robot-offline'],
  ['coming back', { bleInRange: true, wifiUp: true }, {}, null],
];

/** Where each control of the screen in front is, but for the messages' own buttons. */
const PLACES = `Object.fromEntries([...document.querySelectorAll(
  '[data-testid]:is(button, input, textarea, [role=radio], [role=switch], [role=slider])',
)].flatMap(control => {
  const { x, y, width } = control.getBoundingClientRect();
  const counts = width > 0 && !control.closest('[aria-hidden=true], [data-testid=home-problem], [data-testid=toast]');
  return counts ? [[control.dataset.testid, Math.round(x) + ', ' + Math.round(y)]] : [];
}))`;

async function newOwnerWithRobot(options) {
  const phone = await newOwner({ hasTouch: true, reducedMotion: 'reduce', ...options });
  const serial = await phone.addRobot('Sunny');
  await phone.sees('home-link', 'Wi-Fi');
  return { phone, serial };
}

/** At the end of a page, controls would also slide if something under them went away. */
async function scrollToEnd({ page }) {
  await page.waitForTimeout(300);
  await page.evaluate(`document.querySelectorAll('[tabindex="0"]').forEach(scroller => {
    scroller.scrollTop = scroller.scrollHeight;
  })`);
}

for (const [size, options] of Object.entries(SIZES)) {
  test(`no control moves on any screen: ${size}`, async () => {
    const { phone, serial } = await newOwnerWithRobot(options);
    const moved = [];
    for (const [screen, way] of Object.entries(SCREENS)) {
      await phone.page.reload();
      await phone.sees('home-near');
      await phone.tap(...way);
      for (const [happening, controls, settings, message] of HAPPENINGS) {
        await scrollToEnd(phone);
        const before = await phone.page.evaluate(PLACES);
        await Promise.all([demo.adjust(serial, controls), phone.changeSettings(settings)]);
        await (message
          ? phone.sees(message)
          : phone.get('home-problem').waitFor({ state: 'detached' }));
        await phone.page.waitForTimeout(100);
        const after = await phone.page.evaluate(PLACES);
        const id = Object.keys(before).find(key => after[key] && after[key] !== before[key]);
        if (id) {
          moved.push(`${screen}, ${happening}: ${id} from ${before[id]} to ${after[id]}`);
        }
      }
    }
    assert.deepEqual(moved, []);
  });

  test(`three taps at one place on Next are three skips: ${size}`, async () => {
    const { phone, serial } = await newOwnerWithRobot(options);
    await phone.tap('tile-music', 'music-play');
    await phone.sees('music-pause');
    await phone.seesInView('music-next');
    const { x, y, width, height } = await phone.get('music-next').boundingBox();
    assert.ok(Math.min(width, height) >= 64);

    for (const playback of [LONG_TRACK, { state: 'playing', title: 'Air' }, { state: 'stopped' }]) {
      await demo.adjust(serial, { rawStatus: { playback } });
      await (playback.title
        ? phone.sees('music-title', playback.title.slice(0, 9))
        : phone.sees('music-play'));
      await phone.page.touchscreen.tap(x + width / 2, y + 4);
    }
    await phone.page.waitForTimeout(500);
    const { commands } = await demo.robot(serial);
    assert.deepEqual(
      commands.map(({ action }) => action?.name),
      ['play', 'next', 'next', 'next'],
    );
  });

  test(`no control moves during an update: ${size}`, async () => {
    const { phone } = await newOwnerWithRobot(options);
    await phone.tap('tile-device', 'firmware-update');
    await phone.sees('firmware-progress');
    await scrollToEnd(phone);
    const before = await phone.page.evaluate(PLACES);
    await phone.sees('firmware-progress', 'Done');
    assert.deepEqual(await phone.page.evaluate(PLACES), before);
  });

  test(`turning speaker mode on shows the way to Bluetooth settings: ${size}`, async () => {
    const { phone } = await newOwnerWithRobot(options);
    await phone.tap('tile-music', 'speaker-mode');
    await phone.seesInView('speaker-help');
  });
}

test('a toast leaves half the window for the page, and moves no button of the message', async () => {
  const { phone, serial } = await newOwnerWithRobot(SIZES['200% text']);
  await phone.changeSettings({ bluetoothOn: false });
  await phone.tap('tile-conversation');
  const button = await phone.get('open-settings').boundingBox();
  await demo.adjust(serial, { acks: 'drop-command' });
  await phone.slide('talkativeness', 1);
  await phone.seesInView('toast-retry');
  assert.deepEqual(await phone.get('open-settings').boundingBox(), button);

  const pageHeight = async () => (await phone.get('page-body').last().boundingBox()).height;
  assert.ok((await pageHeight()) >= 568 / 2);
  await phone.goBack();
  await phone.seesInView('toast');
  await phone.seesInView('home-problem');
  assert.ok((await pageHeight()) >= 568 / 2);
});
