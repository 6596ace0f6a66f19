/** The specification's twelve acceptance checks, in Chromium. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { demo, newOwner, newPhone } from './support/suite';

test('acceptance 1: browsing shows the faces, and Play asks to sign in', async () => {
  const phone = await newPhone();
  await phone.tap('welcome-browse', 'tile-faces', 'dance-play-sway');
  await phone.sees('sign-in-prompt');
  assert.ok((await phone.page.getByTestId(/^face-/).count()) >= 24);
});

test('acceptance 2: without Bluetooth permission, Add device explains and runs no scan', async () => {
  const phone = await newOwner({ settings: { bluetoothAllowed: false } });
  const requests = [];
  phone.page.on('request', request => requests.push(request.url()));
  await phone.tap('add-device');
  await phone.sees('permission-error', 'needs Bluetooth permission');
  await phone.tap('open-settings');
  assert.deepEqual(
    requests.filter(url => url.includes('/radio')),
    [],
  );
});

test('acceptance 3: the add flow ends on Home, with the name and a Wi-Fi link', async () => {
  const phone = await newOwner();
  const serial = await phone.addRobot('Dash');
  await phone.sees('home-link', 'Wi-Fi');
  assert.deepEqual((await demo.robot(serial)).joined, { ssid: 'Garage', password: 'open-sesame' });
});

test('acceptance 4: a wrong password says so, and can be retried without a rescan', async () => {
  const phone = await newOwner();
  const { serial } = await demo.newRobot();
  await phone.tap('add-device');
  await phone.chooseRobot(serial);
  await phone.joinWifi('not-the-one');
  await phone.sees('wifi-error', 'Wrong password');
  await phone.joinWifi();
  await phone.finishSetup('Sunny');
  assert.equal((await demo.robot(serial)).bluetoothRequests.lastIndexOf('hello'), 0);
});

test('acceptance 5: a robot of account A is refused to account B, and nothing is added', async () => {
  const serial = await (await newOwner()).addRobot('Sunny');
  const phone = await newOwner();
  await phone.tap('add-device');
  await phone.chooseRobot(serial);
  await phone.sees('bind-error', 'belongs to another account');
  await phone.page.reload();
  await phone.sees('home-empty');
  assert.equal((await demo.robot(serial)).phase, 'owned');
});

test('acceptance 6: talkativeness 4 reaches the robot and outlives an app restart', async () => {
  const phone = await newOwner();
  const serial = await phone.addRobot('Sunny');
  await phone.tap('tile-conversation');
  await phone.slide('talkativeness', 0.75);
  await phone.sees('saved-talkativeness');
  assert.equal((await demo.robot(serial)).settings.talkativeness, 4);
  await phone.page.reload();
  await phone.tap('tile-conversation');
  assert.equal(await phone.get('talkativeness').getAttribute('aria-valuenow'), '4');
});

test('acceptance 7: a voice that is never acknowledged rolls back, with a toast', async () => {
  const phone = await newOwner();
  await demo.adjust(await phone.addRobot('Sunny'), { acks: 'drop-command' });
  await phone.tap('tile-conversation', 'voice-pip');
  await phone.seesChecked('voice-pip');
  await phone.sees('toast', 'Voice was not saved on Sunny');
  assert.equal(await phone.get('voice-nova').getAttribute('aria-checked'), 'true');
});

test('acceptance 8: at 20% battery, Update is disabled and says why', async () => {
  const phone = await newOwner();
  await phone.addRobot('Sunny', { batteryPct: 20 });
  await phone.tap('tile-device');
  await phone.sees('firmware-blocked', '30%');
  assert.equal(await phone.get('firmware-update').getAttribute('aria-disabled'), 'true');
});

test('acceptance 9: an update goes through downloading, installing and done', async () => {
  const phone = await newOwner();
  const serial = await phone.addRobot('Sunny');
  await phone.tap('tile-device');
  // The steps are too quick to poll for, so the page notes each one.
  await phone.page.evaluate(`new MutationObserver(() => {
    window.seen = (window.seen ?? '') + document.querySelector('[data-testid=firmware-progress]')?.textContent;
  }).observe(document.body, { subtree: true, childList: true, characterData: true })`);
  await phone.tap('firmware-update');
  await phone.sees('firmware-progress', 'Done');
  await phone.sees('firmware-version', '1.1.0');
  assert.match(await phone.page.evaluate('seen'), /Downloading.*Installing.*Done/);
  assert.equal((await demo.robot(serial)).firmwareVersion, '1.1.0');
});

test("acceptance 10: after switching, the screens show the second robot's values", async () => {
  const phone = await newOwner();
  await phone.addRobot('Sunny');
  const serial = await phone.addRobot('Bolt', { batteryPct: 55 });
  await phone.tap('tile-conversation', 'voice-atlas', 'back');
  for (const [name, battery, voice] of [
    ['Sunny', '80%', 'nova'],
    ['Bolt', '55%', 'atlas'],
  ]) {
    await phone.switchTo(name);
    await phone.sees('home-battery', battery);
    await phone.tap('tile-conversation');
    await phone.seesChecked(`voice-${voice}`);
    await phone.tap('back');
  }
  await phone.tap('tile-device');
  assert.equal(await phone.get('device-serial').textContent(), serial);
});

test('acceptance 11: Conversation shows the muted state', async () => {
  const phone = await newOwner();
  await phone.addRobot('Sunny', { micMuted: true });
  await phone.tap('tile-conversation');
  await phone.sees('mic-muted');
  assert.equal(await phone.get('wake-test').getAttribute('aria-disabled'), 'true');
});

test('acceptance 12: colour c3 and a fitted hat show on Home', async () => {
  const phone = await newOwner();
  await phone.addRobot('Sunny');
  await phone.tap(
    'tile-style',
    'color-c3',
    'accessory-add-top-hat',
    'accessory-fitted-top-hat',
    'back',
  );
  await phone.sees('home-fitted', 'Top hat');
  assert.ok(await phone.get('home-card').locator('path[fill="#6edcb5"]').count());
});
