/** Adding a robot away from any router, and with the service out of reach. */
import { HOTSPOT } from '../support/demo';
import type { Tour } from './types';

export const setup: Tour = async (phone, account, at) => {
  const { demo } = phone;
  await phone.signIn(account);
  await demo.adjust(await phone.addRobot('Sunny'), { rssi: -35 });
  const { serial } = await demo.newRobot({ networks: [], rssi: -40 });
  await phone.tap('add-device');
  await at('scan-own-robot', 'scan-result-yours');

  await phone.chooseRobot(serial);
  await at('wifi-no-networks', 'wifi-networks', /2\.4/);
  await phone.joinWifi(HOTSPOT.password, HOTSPOT.ssid);
  await at('wifi-not-found', 'wifi-error');

  await phone.changeSettings({ networkOn: false });
  await phone.tap('wifi-skip');
  await at('bind-waiting', 'waiting-for-network');
  const mend = await phone.breakRequests('/devices');
  await phone.changeSettings({ networkOn: true });
  await at('bind-finding-out', 'finding-out');
  await mend();
  await at('name-and-wake-word', 'setup-wake-word');
  if (await phone.page.evaluate("navigator.language !== 'en-US'")) {
    await phone.tap('language-offer');
    await at('language-taken', 'saved-language');
  }
  await phone.finishSetup('Bolt');
  await at('home-bluetooth-only', 'home-near');
  await phone.tap('tile-device');
  await phone.get('wifi-change').scrollIntoViewIfNeeded();
  await at('device-no-network', 'device-network');
};
