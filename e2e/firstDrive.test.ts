/** A new owner in a car park, with no router near. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { en } from '../src/i18n/en';
import { zh } from '../src/i18n/zh';
import { HOTSPOT } from './support/demo';
import { demo, newOwner } from './support/suite';

for (const { locale, advice, bluetooth, none } of [
  { locale: 'de-DE', advice: 'hotspot', bluetooth: 'Bluetooth', none: en.device.noNetwork },
  { locale: 'zh-CN', advice: '热点', bluetooth: '蓝牙', none: zh.device.noNetwork },
]) {
  test(`setup finishes on Bluetooth in ${locale}, and the hotspot is added later`, async () => {
    const phone = await newOwner({ locale });
    const { serial } = await demo.newRobot({ networks: [] });
    await phone.tap('add-device');
    await phone.chooseRobot(serial);
    await phone.sees('wifi-networks', advice);
    await phone.tap('wifi-skip');

    await phone.sees('setup-wake-word', 'Hey Buddy');
    await phone.sees('saved-language');
    assert.equal((await demo.robot(serial)).settings.language, locale);
    await phone.finishSetup('Sunny');
    await phone.sees('home-link', bluetooth);
    await phone.tap('tile-device');
    await phone.sees('device-network', none);

    await phone.tap('wifi-change');
    await phone.sees('wifi-networks', advice);
    await demo.adjust(serial, { networks: [HOTSPOT] });
    await phone.tap('wifi-refresh', 'network-Hotspot');
    await phone.get('wifi-password').fill(HOTSPOT.password);
    await phone.tap('wifi-join');
    await phone.sees('device-network', 'Hotspot');
    await phone.tap('back');
    await phone.sees('home-link', 'Wi-Fi');
  });
}

test('"Hear this level" says more at level 5 than at level 1', async () => {
  const phone = await newOwner();
  const serial = await phone.addRobot('Sunny');
  await phone.tap('tile-conversation');
  const sampleAt = async share => {
    await phone.slide('talkativeness', share);
    await phone.sees('saved-talkativeness');
    await phone.tap('hear-talkativeness');
    await phone
      .get('hear-talkativeness')
      .and(phone.page.locator(':not([aria-busy=true])'))
      .waitFor();
    return (await demo.robot(serial)).saying.line;
  };
  assert.ok((await sampleAt(0)).length < (await sampleAt(1)).length);
});
