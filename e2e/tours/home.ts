/** Home and Style while a robot, a link or the service is not as usual. */
import type { Tour } from './types';

export const home: Tour = async (phone, account, at) => {
  const { demo } = phone;
  await phone.signIn(account);
  await phone.changeSettings({ networkOn: false });
  await at('no-robot-or-network', 'phone-offline');
  await phone.changeSettings({ networkOn: true });
  await phone.sees('home-empty');

  const first = await phone.addRobot('Sunny');
  await phone.tap('driving-banner-dismiss', 'tile-style');
  await phone.tap('accessory-add-top-hat', 'accessory-fitted-top-hat', 'back');
  await demo.adjust(first, { bleInRange: false });
  await at('afar', 'home-afar');

  const rawStatus = { charging: 'usb', batteryPct: 'full', firmwareVersion: '2.0.0-rc1+nightly.7' };
  const second = await phone.addRobot('Bolt', { rawStatus });
  await at('unknown-values', 'home-near');
  await phone.tap('tile-style');
  await phone.get('accessory-elsewhere-top-hat').scrollIntoViewIfNeeded();
  await at('style-fitted-elsewhere');
  await phone.changeSettings({ networkOn: false });
  await at('style-no-network', 'phone-offline');
  await phone.goBack();
  await at('no-network', 'phone-offline');
  await phone.changeSettings({ bluetoothOn: false });
  await at('no-network-or-bluetooth', 'bluetooth-problem');

  await phone.changeSettings({ networkOn: true, bluetoothOn: true, bluetoothAllowed: false });
  await demo.adjust(second, { wifiUp: false });
  await phone.page.reload();
  await at('bluetooth-not-allowed', 'bluetooth-problem');
  await demo.adjust(second, { refusePairing: true, wifiUp: true });
  await phone.changeSettings({ bluetoothAllowed: true });
  await phone.page.reload();
  await at('pairing-refused', 'bluetooth-problem');
};
