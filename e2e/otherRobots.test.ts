/** A robot and a backend that are newer than the app. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { demo, newOwner } from './support/suite';

const NEVER_SEEN = {
  charging: 'usb',
  batteryPct: 'full',
  firmwareVersion: '1.0.0-rc1',
  playback: { state: 'buffering', title: 'x'.repeat(201), artist: null },
  mood: { today: 'sunny' },
};

for (const { link, via, onlyThatLink } of [
  { link: 'Bluetooth', via: 'ble', onlyThatLink: { wifiUp: false } },
  { link: 'Wi-Fi', via: 'wifi', onlyThatLink: { bleInRange: false } },
]) {
  test(`a robot with unknown values and 200 voices is paired, and tuned over ${link}`, async () => {
    const phone = await newOwner();
    const serial = await phone.addRobot('Stranger', { rawStatus: NEVER_SEEN, voiceCount: 200 });
    await phone.sees('home-link', 'Wi-Fi');
    const { voices, languages } = await demo.adjust(serial, onlyThatLink);
    await phone.sees('home-link', link);
    await phone.sees(via === 'ble' ? 'home-near' : 'home-afar');
    await phone.sees('home-charging', 'Unknown');
    await phone.sees('home-battery', 'Unknown');
    await phone.sees('home-firmware', '1.0.0-rc1');
    await phone.sees('home-mic', 'On');

    const language = languages.at(-1).tag;
    const voiceId = voices.findLast(voice => voice.languages.includes(language)).id;
    await phone.tap('tile-conversation', 'language-more');
    await phone.get('language-search').fill(language);
    await phone.tap(`language-${language}`);
    await phone.sees('saved-language');
    await phone.tap('voice-more', `voice-${voiceId}`);
    await phone.sees('saved-voice');
    await phone.slide('talkativeness', 1);
    await phone.sees('saved-talkativeness');

    const { settings, commands } = await demo.robot(serial);
    assert.deepEqual(settings, { ...settings, language, voiceId, talkativeness: 5 });
    assert.deepEqual([...new Set(commands.map(command => command.via))], [via]);
    await phone.page.reload();
    await phone.tap('tile-conversation');
    await phone.seesChecked(`language-${language}`);
    await phone.seesChecked(`voice-${voiceId}`);
  });
}

const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);
const SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 10 10"><circle cx="5" cy="5" r="5" fill="#123456"/></svg>`;

test('a catalogue item with no bundled art is drawn from its previewUrl', async () => {
  const phone = await newOwner();
  const { page } = phone;
  await phone.addRobot('Sunny');
  const newer = [
    { id: 'moon', type: 'face', name: 'Moon', previewUrl: 'catalog/moon/preview' },
    { id: 'scarf', type: 'accessory', name: 'Scarf', previewUrl: `${demo.url}/art/scarf.png` },
  ];
  await page.route('**/api/catalog', async route =>
    route.fulfill({ json: [...newer, ...(await (await route.fetch()).json())] }),
  );
  await page.route('**/api/catalog/moon/preview', route =>
    route.fulfill({ contentType: 'image/svg+xml', body: SVG }),
  );
  await page.route('**/art/scarf.png', route =>
    route.fulfill({ contentType: 'image/png', body: PNG }),
  );
  await page.reload();

  await phone.tap('tile-faces');
  await phone.sees('face-moon', 'Moon');
  const circle = await phone.get('face-moon').locator('circle[fill="#123456"]').boundingBox();
  assert.equal(Math.round(circle.width), 62);

  await phone.tap('back', 'tile-style');
  await phone.sees('accessory-add-scarf');
  await page.waitForFunction(
    `document.querySelector('[data-testid=remote-picture] img')?.naturalWidth === 1`,
  );
});
