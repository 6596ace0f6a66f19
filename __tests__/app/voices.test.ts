/** How voice and language are chosen together, and the wake-word test. */
import {
  addRobotWithoutWifi,
  expectChecked,
  expectGone,
  expectShown,
  otherPhone,
  relaunch,
  shows,
  start,
  startWithRobot,
  switchToNewPhone,
  tap,
  textIn,
  type,
} from './support/owner';
import { elapse, eventually } from './support/time';
import { world } from './support/world';

const chooseLanguage = tag => tap('language-more', `language-${tag}`);

async function expectSaved(robot, language, voiceId) {
  await eventually(() => expect(robot.memory.settings).toMatchObject({ language, voiceId }));
  await expectGone('saving-voice');
  await expectGone('saving-language');
  await expectChecked(`voice-${voiceId}`);
}

async function setOnAnotherPhone(robot, patch) {
  const [{ id }] = await world.devices();
  const { boot, uptime } = robot.stamp;
  const command = { type: 'set', id: `other-${uptime}`, boot, deadline: uptime + 4499, patch };
  await otherPhone()('POST', `/devices/${id}/commands`, command);
  await expectChecked(`language-${patch.language}`);
  await expectChecked(`voice-${patch.voiceId}`);
}

/** Makes the taps while commands are lost, and waits for the rollback. */
async function failAfter(...taps) {
  const robot = await startWithRobot('conversation');
  robot.adjust({ acks: 'drop-command' });
  await tap(...taps);
  await elapse(5200);
  await expectChecked('voice-nova');
  robot.adjust({ acks: 'normal' });
  return robot;
}

test('200 voices cross Bluetooth once, and a second phone gets them from the backend', async () => {
  await start();
  const robot = await addRobotWithoutWifi('Sunny', { voiceCount: 200 });
  const pagesRead = () => robot.bluetoothRequests.entries.filter(name => name === 'capabilities');
  await tap('tile-conversation', 'language-more');
  await type('language-search', 'China');
  await tap('language-zh-CN');
  await expectSaved(robot, 'zh-CN', 'pip');

  const pages = pagesRead().length;
  await relaunch();
  await expectShown('home-link', 'Bluetooth');
  await switchToNewPhone();
  await expectShown('home-link', 'Bluetooth');
  await tap('tile-conversation');
  await expectShown('voice-pip', 'Pip');
  expect(pagesRead()).toHaveLength(pages);
});

test('a list that the firmware changes is fetched again, and a voice that it drops is marked', async () => {
  await start();
  const robot = await addRobotWithoutWifi('Sunny', { voiceCount: 10 });
  const voice = robot.library.lists.voices.at(-1);
  const settings = { ...robot.memory.settings, voiceId: voice.id, language: voice.languages[0] };
  robot.remember({ settings, revision: 1 });
  robot.adjust({ voiceCount: 5 });
  await tap('tile-conversation');
  await expectShown(`voice-${voice.id}`, 'No longer offered');
  await expectChecked(`voice-${voice.id}`);
});

test('a picked voice stays while it can, and a forced one gives way to it', async () => {
  const robot = await startWithRobot('conversation');
  await chooseLanguage('de-DE');
  await expectShown('forced-voice', 'now Pip. Nova does not speak');
  await tap('voice-atlas');
  await expectGone('forced-voice');
  await chooseLanguage('en-US');
  await expectSaved(robot, 'en-US', 'atlas');
  expect(shows('forced-voice')).toBe(false);

  await chooseLanguage('zh-CN');
  await expectSaved(robot, 'zh-CN', 'pip');
  await relaunch();
  await tap('tile-conversation');
  await chooseLanguage('de-DE');
  await expectSaved(robot, 'de-DE', 'atlas');
  expect(textIn('forced-voice')).toBe('The voice is now Atlas.');
});

test('a tap on a forced voice makes it the pick, and each language keeps its last voice', async () => {
  const robot = await startWithRobot('conversation');
  await chooseLanguage('es-ES');
  await tap('voice-sol');
  await expectSaved(robot, 'es-ES', 'sol');
  await chooseLanguage('zh-CN');
  await expectChecked('voice-pip');
  await tap('voice-pip');
  await chooseLanguage('en-US');
  await expectSaved(robot, 'en-US', 'pip');
  await chooseLanguage('es-ES');
  await expectSaved(robot, 'es-ES', 'sol');
});

test("another phone's pick is said, and stays like this phone's own", async () => {
  const robot = await startWithRobot('conversation');
  await setOnAnotherPhone(robot, { voiceId: 'atlas', language: 'en-US' });
  await expectShown('forced-voice', 'The voice is now Atlas.');
  await chooseLanguage('de-DE');
  await expectSaved(robot, 'de-DE', 'atlas');
});

test('a pick that was rolled back does not come back with a language', async () => {
  const robot = await failAfter('voice-atlas');
  expect(shows('forced-voice')).toBe(false);
  await chooseLanguage('de-DE');
  await expectSaved(robot, 'de-DE', 'pip');
});

test('the phone remembers the voices of the last 12 languages only', async () => {
  const robot = await startWithRobot(null, { voiceCount: 100 });
  const voices = new Map(robot.library.lists.voices.map(voice => [voice.languages[0], voice.id]));
  for (const [language, voiceId] of voices) {
    const { settings, revision } = robot.memory;
    robot.remember({ settings: { ...settings, language, voiceId }, revision: revision + 1 });
    robot.broadcast();
    await elapse(20);
  }
  await eventually(() => {
    const stored = [...world.phone.storage.values()].find(text => text.includes('voiceByLanguage'));
    const { voiceByLanguage } = JSON.parse(stored).remembered;
    expect(Object.entries(voiceByLanguage)).toEqual([...voices].slice(-12));
  });
  expect(voices.size).toBeGreaterThan(12);
});

describe('Retry', () => {
  test.each([
    ['es-ES', 'sol', ['language-more', 'language-es-ES', 'voice-sol']],
    ['de-DE', 'atlas', ['voice-atlas', 'language-more', 'language-de-DE']],
  ])('saves both choices: %s with %s', async (language, voiceId, taps) => {
    const robot = await failAfter(...taps);
    await tap('toast-retry');
    await expectSaved(robot, language, voiceId);
  });

  test('of a language keeps the voice that another phone has picked since', async () => {
    const robot = await failAfter('language-more', 'language-de-DE');
    await setOnAnotherPhone(robot, { voiceId: 'atlas', language: 'en-US' });
    await tap('toast-retry');
    await expectSaved(robot, 'de-DE', 'atlas');
  });

  test("of a voice keeps another phone's language, and goes if the voice cannot speak it", async () => {
    const robot = await failAfter('voice-atlas');
    await setOnAnotherPhone(robot, { voiceId: 'jade', language: 'zh-CN' });
    expect([shows('toast-retry'), shows('retry-voice')]).toEqual([false, false]);
    await setOnAnotherPhone(robot, { voiceId: 'pip', language: 'de-DE' });
    await tap('toast-retry');
    await expectSaved(robot, 'de-DE', 'atlas');
  });
});

test("a wake-word test's result goes when the microphone is muted, or the page is left", async () => {
  const robot = await startWithRobot('conversation');
  const passTest = async () => {
    await tap('wake-test');
    await expectShown('wake-test-result', 'Listening');
    robot.behaviour.hearWakeWord();
    await expectShown('wake-test-result', 'heard you');
  };
  await passTest();
  robot.adjust({ micMuted: true });
  await expectGone('wake-test-result');
  robot.adjust({ micMuted: false });
  await passTest();
  await tap('back');
  await expectGone('wake-test');
  await tap('tile-conversation');
  await expectShown('wake-test');
  expect(shows('wake-test-result')).toBe(false);
});
