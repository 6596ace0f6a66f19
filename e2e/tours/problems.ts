/** Each cause that the one message can name about the robot, and that message beside a toast. */
import type { Tour } from './types';

export const problems: Tour = async (phone, account, at) => {
  const { demo } = phone;
  await phone.signIn(account);
  const serial = await phone.addRobot('Pip');
  await phone.tap('driving-banner-dismiss');
  await demo.adjust(serial, { wifiUp: false, charging: 'none' });
  await phone.sees('home-near');
  await at('bluetooth-only');
  const networks = [{ ssid: 'Garage', password: 'open-sesame', internet: false }];
  await demo.adjust(serial, { wifiUp: true, networks });
  await at('no-internet', 'robot-no-internet');
  await demo.adjust(serial, { networks: [{ ...networks[0], internet: true }], batteryPct: 4 });
  await at('low-battery', 'battery-low');
  await demo.adjust(serial, { bleInRange: false, wifiUp: false });
  await at('flat-battery', 'robot-offline');

  const playback = { state: 'playing', title: 'Sonata in C '.repeat(16), artist: 'A trio' };
  await demo.adjust(serial, { bleInRange: true, wifiUp: true, batteryPct: 80, micMuted: true });
  await demo.adjust(serial, { rawStatus: { playback }, acks: 'drop-command' });
  await phone.tap('tile-music');
  await at('muted', 'mic-muted');
  await phone.tap('music-pause');
  await at('muted-with-toast', 'toast');
  await phone.dismissToasts();
  await phone.goBack();

  await demo.standIn('POST', `/${serial}/reset`, {});
  await at('reset', 'bluetooth-problem');
};
