/** Adding a robot away from any router and with the service out of reach, and setting one up again. */
import { HOTSPOT } from '../support/demo';
import type { Tour } from './types';

const STREET = ['Garage', 'Flat 2', 'Flat 3', 'Bakery', 'TP-LINK_8F2C'].map(ssid => ({
  ssid,
  password: ssid === 'Bakery' ? null : 'open-sesame',
}));

export const setup: Tour = async (phone, account, at) => {
  const { demo } = phone;
  await phone.signIn(account);
  const sunny = await phone.addRobot('Sunny', { rssi: -35, networks: STREET });
  const { serial } = await demo.newRobot({ networks: [], rssi: -40, refusePairing: true });
  await phone.tap('add-device');
  await at('scan-own-robot', 'scan-result-yours');

  await phone.chooseRobot(serial);
  await at('connect-error', 'connect-error');
  await demo.adjust(serial, { refusePairing: false });
  await phone.tap('retry');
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
  await phone.finishSetup('Sunny');
  await at('home-bluetooth-only', 'home-near');
  await phone.tap('tile-device');
  await at('device-no-network', 'device-network');
  await phone.tap('device-set-up-again');
  await at('again-question', 'set-up-again-confirm');
  await phone.tap('dialog-cancel', 'back');

  await phone.switchTo(sunny.slice(-4));
  await demo.standIn('POST', `/${sunny}/reset`, {});
  await at('home-after-reset', 'set-up-again');
  await phone.tap('set-up-again');
  await at('again-wifi', 'network-Garage');
  await phone.changeSettings({ bluetoothOn: false });
  await at('wifi-bluetooth-off', 'wifi-error');
  await phone.changeSettings({ bluetoothOn: true });
  await phone.joinWifi();
  await at('again-done', 'toast');

  await phone.tap('tab-settings', 'sign-out');
  await phone.signIn(`${account}-buyer`);
  await phone.tap('add-device');
  await phone.chooseRobot(sunny);
  await at('second-hand', 'contact-support');
};
