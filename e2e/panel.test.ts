/** The demo's page: its one-button start, its speech and the robot's reset button. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { demo, newPhone } from './support/suite';

/** Headless Chromium has no voices. These stand in for the system's, and record what they say. */
const SYSTEM_VOICES = `
  window.spoken = [];
  window.SpeechSynthesisUtterance = class { constructor(text) { this.text = text; } };
  speechSynthesis.getVoices = () => [
    { name: 'Hosted English', lang: 'en-US', localService: false },
    { name: 'British', lang: 'en-GB', localService: true },
    { name: 'Hosted German', lang: 'de-DE', localService: false },
    { name: 'Mexican', lang: 'es-MX', localService: true },
    { name: 'Castilian', lang: 'es-ES', localService: true },
  ];
  speechSynthesis.speak = line => spoken.push({ ...line, voice: line.voice.name });
`;

async function quickStart() {
  const phone = await newPhone({ viewport: { width: 1280, height: 900 } });
  await phone.page.addInitScript(SYSTEM_VOICES);
  await phone.page.goto(demo.url);
  await phone.tap('quick-start');
  await phone.sees('quick-start-note', 'paired');
  return { phone, page: phone.page, app: phone.page.frameLocator('iframe') };
}

test('one button gives a paired robot, also when none is free, and again changes nothing', async () => {
  const owned = async () =>
    (await demo.standIn<any[]>('GET', '')).filter(({ phase }) => phase === 'owned').length;
  await quickStart();
  await quickStart();
  const { phone, app } = await quickStart();
  await app.getByTestId('home-link').filter({ hasText: 'Wi-Fi' }).waitFor();
  assert.equal(await owned(), 3);

  await phone.tap('quick-start');
  await phone.sees('quick-start-note', 'paired');
  assert.equal(await owned(), 3);
});

test("the robot's lines are spoken in a local voice of their language, or only written", async () => {
  const { phone, page, app } = await quickStart();
  const spoken = async (count: number) => {
    await page.waitForFunction(`spoken.length >= ${count}`);
    return page.evaluate<any[]>('spoken');
  };
  const wake = () => page.getByRole('button', { name: 'Hey Buddy' }).click();
  const choose = async (setting: string, ...testIds: string[]) => {
    for (const testId of testIds) {
      await app.getByTestId(testId).click();
    }
    await app.getByTestId(`saved-${setting}`).waitFor();
  };
  await app.getByTestId('tile-conversation').click();
  await wake();
  await spoken(1);
  await choose('voice', 'voice-atlas');
  await wake();
  const [nova, atlas] = await spoken(2);
  assert.deepEqual([nova.voice, nova.volume, nova.text], ['British', 0.6, atlas.text]);
  assert.notEqual(nova.pitch, atlas.pitch);

  await choose('language', 'language-more', 'language-de-DE');
  await wake();
  await phone.sees('robot-caption', 'Hallo');
  await phone.sees('speak-aloud', 'no voice');

  await choose('language', 'language-more', 'language-es-ES');
  await wake();
  assert.equal((await spoken(3))[2].voice, 'Castilian');

  await phone.tap('speak-aloud');
  await choose('language', 'language-more', 'language-en-US');
  await wake();
  await phone.sees('robot-caption', 'Hello');
  assert.equal((await spoken(3)).length, 3);
});

test("the panel's reset button leads the app to Set up again", async () => {
  const { page, app } = await quickStart();
  await page.getByRole('button', { name: 'Reset button' }).click();
  await app.getByTestId('set-up-again').click();
  await app.getByTestId('wifi-ssid').waitFor();
  assert.equal(await app.getByTestId('scan-result').count(), 0);
});
