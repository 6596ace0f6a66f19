/** A tap acts on what was under the finger, and its result is in view. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { demo, newOwner } from './support/suite';

const SMALL = { viewport: { width: 360, height: 640 } };
const LARGE_TEXT = { viewport: { width: 320, height: 568 }, settings: { largeText: true } };

async function ownerAt(tile, options = {}, controls = {}) {
  const phone = await newOwner({ hasTouch: true, reducedMotion: 'reduce', ...options });
  const serial = await phone.addRobot('Sunny', controls);
  await phone.sees('home-link', 'Wi-Fi');
  if (tile) {
    await phone.tap(`tile-${tile}`);
  }
  return { phone, serial };
}

/** Waits until the control takes touches, and gives its middle. */
async function middleOf(phone, testId) {
  await phone.get(testId).click({ trial: true });
  const { x, y, width, height } = await phone.get(testId).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function doubleTap(phone, testId) {
  const { x, y } = await middleOf(phone, testId);
  // Like a finger, the second tap does not wait for the page to deal with the first.
  await Promise.all([0, 80].map(ms => delay(ms).then(() => phone.page.touchscreen.tap(x, y))));
  await phone.page.waitForTimeout(600);
}

const commandCount = async serial => (await demo.robot(serial)).commands.length;
const topOf = async (phone, testId) => (await phone.get(testId).boundingBox()).y;

test('a double tap on Add or the bin acts on one accessory', async () => {
  const { phone } = await ownerAt('style');
  const owned = () => phone.get(/^accessory-remove-/).count();
  await phone.tap('accessory-add-sprout');
  await phone.sees('accessory-remove-sprout');
  await doubleTap(phone, 'accessory-add-round-glasses');
  await phone.sees('accessory-remove-round-glasses');
  assert.equal(await owned(), 2);
  await doubleTap(phone, 'accessory-remove-round-glasses');
  await phone.sees('accessory-add-round-glasses');
  assert.equal(await owned(), 1);
});

test('a double tap on a tile changes nothing on the screen that it opens', async () => {
  const { phone, serial } = await ownerAt(null);
  for (const tile of ['conversation', 'music', 'faces']) {
    await doubleTap(phone, `tile-${tile}`);
    await phone.tap('back');
  }
  assert.equal(await commandCount(serial), 0);
});

test('a double tap on "Hear it" sends once, and each quick tap on Next counts', async () => {
  const { phone, serial } = await ownerAt('conversation');
  await doubleTap(phone, 'hear-pip');
  assert.equal(await commandCount(serial), 1);

  const rows = [await middleOf(phone, 'voice-pip'), await middleOf(phone, 'voice-atlas')];
  for (const { x, y } of rows) {
    await phone.page.touchscreen.tap(x, y);
  }
  await phone.seesChecked('voice-atlas');
  await phone.sees('saved-voice');

  await phone.tap('back', 'tile-music');
  const before = await commandCount(serial);
  await doubleTap(phone, 'music-next');
  assert.equal(await commandCount(serial), before + 2);
});

test('a finger that moves 12 px up a slider leaves its value, and a still one sets it', async () => {
  const { phone, serial } = await ownerAt('conversation');
  const middle = await middleOf(phone, 'talkativeness');
  const x = middle.x + 140;
  const session = await phone.page.context().newCDPSession(phone.page);
  const touch = (type, y) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x, y }] : [] });
  await touch('touchStart', middle.y);
  for (const rise of [4, 8, 12]) {
    await touch('touchMove', middle.y - rise);
  }
  await touch('touchEnd');
  await phone.page.mouse.move(x, middle.y);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x, middle.y - 12, { steps: 3 });
  await phone.page.mouse.up();
  await phone.page.waitForTimeout(300);
  assert.equal(await commandCount(serial), 0);

  await phone.page.touchscreen.tap(x, middle.y);
  await phone.sees('saved-talkativeness');
  assert.equal((await demo.robot(serial)).settings.talkativeness, 5);
});

test('the password field, and Join with each error, come into view', async () => {
  const phone = await newOwner(SMALL);
  const networks = ['A', 'B', 'C', 'D', 'E', 'F', 'G'].map(ssid => ({
    ssid,
    password: 'open-sesame',
  }));
  const { serial } = await demo.newRobot({ networks });
  await phone.tap('add-device');
  await phone.chooseRobot(serial);
  await phone.tap('wifi-show-all', 'network-A');
  await phone.seesInView('wifi-password');
  for (const [password, error] of [
    ['short', 'at least 8'],
    ['not-the-one', 'Wrong password'],
  ]) {
    await phone.get('wifi-password').fill(password);
    await phone.tap('wifi-join');
    await phone.sees('wifi-error', error);
    await phone.seesInView('wifi-error');
    await phone.seesInView('wifi-join');
  }
});

test('the wake-word test shows its prompt, or why it is disabled', async () => {
  const { phone, serial } = await ownerAt('conversation', SMALL);
  await phone.get('wake-test').evaluate(button => button.scrollIntoView({ block: 'end' }));
  await phone.tap('wake-test');
  await phone.seesInView('wake-test-result');
  await demo.adjust(serial, { micMuted: true });
  await phone.seesInView('mic-muted');
});

test('low on Faces & Moves, a face shows "Saved" and a dance shows that it started', async () => {
  const { phone } = await ownerAt('faces', SMALL);
  await phone.tap('face-retro');
  await phone.seesInView('saved-face');
  await phone.tap('dance-play-slide');
  await phone.seesInView('done-dance-play-slide');
});

test('at 200% text, buttons stay on their rows', async () => {
  const { phone } = await ownerAt('style', LARGE_TEXT);
  await phone.tap('accessory-add-round-glasses');
  const row = await phone.get('accessory-fitted-round-glasses').boundingBox();
  const bin = await phone.get('accessory-remove-round-glasses').boundingBox();
  assert.ok(bin.y >= row.y && bin.y + bin.height <= row.y + row.height);
});

test('a choice at the end of a long list closes it, with "Saved" in view', async () => {
  const { phone, serial } = await ownerAt('conversation', SMALL, { voiceCount: 200 });
  const languages = phone.page.getByRole('radio').and(phone.get(/^language-/));
  await phone.seesChecked('language-en-US');
  assert.equal(await languages.count(), 1);
  await phone.tap('language-more');
  await phone.sees('language-search');
  // The list draws its rows as they come near, so its end takes several turns of the wheel.
  await phone.page.mouse.move(180, 400);
  for (let turn = 0; turn < 8; turn += 1) {
    await phone.page.mouse.wheel(0, 1000);
    await phone.page.waitForTimeout(100);
  }
  const last = await languages.last().getAttribute('data-testid');
  await phone.tap(last);
  await phone.seesInView('saved-language');
  await phone.seesInView(last);
  assert.equal(await languages.count(), 1);
  assert.equal(`language-${(await demo.robot(serial)).settings.language}`, last);
});

for (const [size, options] of Object.entries({ small: SMALL, '200% text': LARGE_TEXT })) {
  test(`a dialog's buttons stay put and in view while it says why it waits: ${size}`, async () => {
    const { phone } = await ownerAt('device', options);
    await phone.changeSettings({ networkOn: false });
    await phone.tap('unbind');
    await phone.seesInView('dialog-cancel');
    const before = await topOf(phone, 'dialog-cancel');
    await phone.tap('unbind-confirm');
    await phone.sees('waiting-for-network');
    assert.equal(await topOf(phone, 'dialog-cancel'), before);
  });
}

test('Home shows a robot that was just added, wherever it was scrolled to', async () => {
  const { phone } = await ownerAt('device', SMALL);
  await phone.tap('back');
  await phone.addRobot('Bolt');
  await phone.seesInView('home-name');
});
