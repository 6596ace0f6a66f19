/** The main job from end to end, and what only a real browser can show. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { demo, newOwner, newPhone } from './support/suite';

test('a new user pairs a robot and tunes it, and finds it all kept after every restart', async () => {
  const phone = await newPhone();
  await phone.signIn('newcomer');
  const [{ serial }] = await demo.standIn('GET', '');
  await phone.tap('add-device');
  await phone.chooseRobot(serial);
  await phone.joinWifi();
  await phone.finishSetup('Sunny');
  await phone.tap('tile-conversation', 'language-more', 'language-de-DE', 'voice-atlas');
  await phone.slide('talkativeness', 1);
  await Promise.all(['voice', 'talkativeness'].map(setting => phone.sees(`saved-${setting}`)));

  await demo.stop();
  await demo.start();
  await phone.page.reload();
  const second = await newPhone();
  await second.signIn('newcomer');
  for (const each of [phone, second]) {
    await each.sees('home-link', 'Wi-Fi');
    await each.tap('tile-conversation');
    await each.seesChecked('language-de-DE');
    await each.seesChecked('voice-atlas');
    assert.equal(await each.get('talkativeness').getAttribute('aria-valuenow'), '5');
  }

  await second.tap('voice-pip');
  await phone.seesChecked('voice-pip');
});

test('the app signs in inside the phone frame, and the panel shows what the robot says', async () => {
  const phone = await newPhone({ viewport: { width: 1280, height: 900 } });
  const { page } = phone;
  const { serial } = await demo.newRobot();
  await page.goto(demo.url.replace('127.0.0.1', 'localhost'));
  const app = page.frameLocator('iframe');
  const tap = async (...ids) => {
    for (const id of ids) {
      await app.getByTestId(id).click();
    }
  };
  await tap('welcome-sign-in', 'sign-in-provider');
  await app.locator('input[name=account]').fill('framed');
  await app.locator('button[type=submit]').click();
  await tap('add-device');
  await app.getByText(serial.slice(-4)).click();
  await app.getByTestId('wifi-password').fill('open-sesame');
  await tap('network-Garage', 'wifi-join', 'device-name-keep', 'tile-conversation', 'hear-pip');

  await phone.sees('robot-caption', 'Pip: “Hello! Where are we going today?”');
  await page.getByRole('button', { name: 'Mute key' }).click();
  await app.getByTestId('mic-muted').waitFor();
  assert.equal((await demo.robot(serial)).micMuted, true);
});

test('the slider follows a drag, sends on release, and leaves an upward drag to the page', async () => {
  const phone = await newOwner({ viewport: { width: 390, height: 844 }, hasTouch: true });
  const serial = await phone.addRobot('Sunny');
  await phone.tap('tile-conversation');
  const slider = phone.get('talkativeness');
  // The spot where the tile was tapped takes no touches for 400 ms.
  await phone.page.waitForTimeout(450);
  const box = await slider.boundingBox();
  const touch = await phone.page.context().newCDPSession(phone.page);
  const drag = async (dx, dy) => {
    for (let step = 0; step <= 10; step += 1) {
      const point = {
        x: box.x + box.width / 2 + (dx * step) / 10,
        y: box.y + 22 + (dy * step) / 10,
      };
      await touch.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints: [point],
      });
    }
  };
  const lift = () => touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await drag(150, 0);
  await phone.page.getByText('Chatterbox').waitFor();
  assert.deepEqual((await demo.robot(serial)).commands, []);
  await lift();
  await phone.sees('saved-talkativeness');
  assert.deepEqual(await slider.boundingBox(), box);

  await drag(-20, -200);
  await lift();
  assert.ok((await slider.boundingBox()).y < box.y - 100);
  await slider.press('ArrowLeft');
  await phone.page.getByText('Chatty').waitFor();
  await phone.sees('saved-talkativeness');
  assert.deepEqual(
    (await demo.robot(serial)).commands.map(({ patch }) => patch.talkativeness),
    [5, 4],
  );
});
