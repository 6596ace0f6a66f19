/** Conversation with 200 voices, and with changes that fail. */
import type { Tour } from './types';

export const conversation: Tour = async (phone, account, at) => {
  const { demo } = phone;
  await phone.signIn(account);
  const serial = await phone.addRobot('Sunny', { voiceCount: 200 });
  await phone.tap('tile-conversation');
  await at('long-lists', 'hear-talkativeness');
  await phone.tap('language-more');
  await at('languages-open', 'language-search');
  await phone.get('language-search').fill('Japan');
  await phone.tap('language-ja-JP');
  await at('voice-forced', 'forced-voice');
  await phone.tap('voice-more');
  await at('voices-open', 'voice-search');
  await phone.get('voice-search').fill('qq');
  await at('no-match', 'voice-note');
  await phone.get('voice-search').fill('at');
  await phone.tap('hear-atlas');
  await at('voice-heard', 'done-hear-atlas');
  await phone.tap('voice-atlas');
  await phone.sees('saved-voice');
  await phone.tap('hear-talkativeness');
  await at('hear-level', 'done-hear-talkativeness');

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
  await at('muted', 'mic-muted');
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
  await phone.page.reload();
  await phone.sees('home-near');
  await phone.tap('tile-conversation');
  await at('lists-not-arrived', 'lists-pending');
};
