/** Setting a robot up again, and controls in setup and on Device that must stay where they are. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { demo, newOwner, newPhone } from './support/suite';

test('after the reset button a robot is set up again with all it had, and another phone follows', async () => {
  const [phone, second] = [await newPhone(), await newPhone()];
  await phone.signIn('resetter');
  const serial = await phone.addRobot('Sunny');
  await phone.tap('tile-conversation', 'language-more', 'language-de-DE', 'voice-atlas');
  await phone.sees('saved-voice');
  await phone.goBack();
  await second.signIn('resetter');
  await second.sees('home-link', 'Wi-Fi');

  await demo.standIn('POST', `/${serial}/reset`, {});
  await second.sees('set-up-again');
  await phone.tap('set-up-again');
  await phone.sees('wifi-ssid');
  await phone.page.reload();
  await phone.tap('set-up-again');
  await phone.joinWifi();

  for (const each of [phone, second]) {
    await each.sees('home-link', 'Wi-Fi');
    await each.sees('home-name', 'Sunny');
    await each.get('home-problem').waitFor({ state: 'detached' });
    await each.tap('tile-conversation');
    await each.seesChecked('voice-atlas');
  }
  const { language, voiceId } = (await demo.robot(serial)).settings;
  assert.deepEqual([language, voiceId], ['de-DE', 'atlas']);
});

test("at 360×640 each step's main button is in view and stays put, also after an error", async () => {
  const phone = await newOwner({ viewport: { width: 360, height: 640 }, locale: 'zh-CN' });
  const { serial } = await demo.newRobot({ refusePairing: true });
  const bottoms = new Set();
  const expectMainButton = async testId => {
    await phone.seesInView(testId);
    const { y, height } = await phone.get(testId).boundingBox();
    bottoms.add(y + height);
  };
  await phone.tap('add-device');
  await expectMainButton('rescan');
  await phone.chooseRobot(serial);
  await expectMainButton('retry');
  await demo.adjust(serial, { refusePairing: false });
  await phone.tap('retry');
  await expectMainButton('wifi-join');
  await phone.joinWifi('not-the-one');
  await phone.seesInView('wifi-error');
  await expectMainButton('wifi-join');
  await phone.joinWifi();
  await phone.seesChecked('language-zh-CN');
  await phone.seesInView('language-zh-CN');
  await phone.seesInView('setup-wake-word');
  await expectMainButton('device-name-save');
  assert.equal(bottoms.size, 1);
});

test('the Wi-Fi fields stay put when the list changes and when Bluetooth goes off', async () => {
  const phone = await newOwner({ viewport: { width: 360, height: 640 } });
  const { serial } = await demo.newRobot({ networks: [] });
  await phone.tap('add-device');
  await phone.chooseRobot(serial);
  await phone.sees('wifi-networks', 'hotspot');
  const place = await phone.get('wifi-ssid').boundingBox();
  for (const count of [1, 4, 9]) {
    const networks = Array.from({ length: count }, (_, n) => ({
      ssid: `${count}-${n}`,
      password: null,
    }));
    await demo.adjust(serial, { networks });
    // A second tap on one spot within 400 ms is dropped.
    await phone.page.waitForTimeout(450);
    await phone.tap('wifi-refresh');
    await phone.sees(`network-${count}-0`);
    assert.deepEqual(await phone.get('wifi-ssid').boundingBox(), place);
  }
  await phone.changeSettings({ bluetoothOn: false });
  await phone.seesInView('wifi-error');
  assert.deepEqual(await phone.get('wifi-ssid').boundingBox(), place);
});

test('Unbind stays put while the firmware card grows and shrinks', async () => {
  const phone = await newOwner({ viewport: { width: 360, height: 640 } });
  const serial = await phone.addRobot('Sunny');
  await phone.tap('tile-device');
  await phone.seesInView('firmware-update');
  await phone.tap('firmware-update');
  await phone.sees('firmware-progress');
  await phone.page.waitForTimeout(100);
  const place = await phone.get('unbind').boundingBox();
  await demo.adjust(serial, { batteryPct: 10 });
  await phone.sees('firmware-version', '1.1.0');
  assert.deepEqual(await phone.get('unbind').boundingBox(), place);
});
