/** A robot that its owner has made their own, and the ways of setting it up again. */
import { expectShown, joinWifi, otherPhone, slide, tap } from '../support/owner';
import { eventually } from '../support/time';
import { world } from '../support/world';

export const TUNED = { language: 'de-DE', voiceId: 'atlas', talkativeness: 5 };

/** Changes three settings, from Home and back. */
export async function tune(robot) {
  await tap('tile-conversation', 'language-more', 'language-de-DE', 'voice-atlas');
  slide('talkativeness', 1);
  await expectShown('saved-talkativeness');
  await expectSettings(robot, TUNED);
  await tap('back');
}

export const expectSettings = (robot, settings) =>
  eventually(() => expect(robot.memory.settings).toMatchObject(settings));

export const deviceRecord = async () => (await otherPhone()('GET', '/devices'))[0];

export const expectRestoreEnded = () =>
  eventually(async () => expect((await deviceRecord()).settingsToRestore).toBeNull());

/** Presses the reset button, and forgets the old pairing in the phone's settings. */
export function resetAndForget(robot) {
  world.moveApp('background');
  robot.factoryReset();
  world.phone.radio.bonds.forgetAll();
  world.moveApp('active');
}

export async function setUpAgainFromHome() {
  await tap('set-up-again');
  await joinWifi();
  await expectShown('home-link', 'Wi-Fi');
}
