/** Conversation with 200 voices, and with changes that fail. */
import type { Tour } from './types';

export const conversation: Tour = async (phone, account, at) => {
  const { demo } = phone;
  await phone.signIn(account);
  const serial = await phone.addRobot('Sunny', { voiceCount: 200 });
  await phone.tap('tile-conversation');
  await at('long-lists', 'voice-more');
  await phone.tap('voice-more');
  await at('voices-open', 'voice-search');
  await phone.get('voice-search').fill('pip');
  await phone.tap('voice-pip');
  await phone.sees('saved-voice');
  await phone.tap('hear-talkativeness');
  await at('hear-level');

  await phone.tap('wake-test');
  await at('wake-listening', 'wake-test-result', /10/);
  await demo.sayWakeWord(serial);
  await at('wake-heard', 'wake-test-result', /^\D+$/);

  await demo.adjust(serial, { acks: 'drop-command' });
  await phone.slide('speech-volume', 1);
  await phone.slide('talkativeness', 1);
  await phone.sees('retry-speech-volume');
  await at('two-toasts', 'retry-talkativeness');
  await demo.adjust(serial, { micMuted: true });
  await phone.changeSettings({ networkOn: false });
  await phone.sees('mic-muted');
  await at('three-banners', 'phone-offline');
  await phone.dismissToasts();
  await at('retry-beside-control', 'retry-talkativeness');

  // The new lists are held up on their way, as on a slow radio.
  await phone.page.routeWebSocket(/\/standin\/radio\//, app => {
    const robot = app.connectToServer();
    app.onMessage(packet => {
      if (!Buffer.from(String(packet), 'base64').includes('"capabilities"')) {
        robot.send(packet);
      }
    });
  });
  await demo.adjust(serial, { acks: 'normal', micMuted: false, wifiUp: false, voiceCount: 100 });
  await phone.changeSettings({ networkOn: true });
  await phone.page.reload();
  await phone.sees('home-near');
  await phone.tap('tile-conversation');
  await at('lists-not-arrived', 'voice-pip');
};
