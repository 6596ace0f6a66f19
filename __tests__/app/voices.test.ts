/** Voices and languages at real size, and how they are chosen together. */
import {
  addRobotWithoutWifi,
  expectChecked,
  expectShown,
  otherPhone,
  relaunch,
  shows,
  start,
  startWithRobot,
  switchToNewPhone,
  tap,
} from './support/owner';
import { elapse } from './support/time';
import { world } from './support/world';

const pageRequests = robot =>
  robot.bluetoothRequests.entries.filter(name => name === 'capabilities');

test('200 voices cross Bluetooth once, and a second phone gets them from the backend', async () => {
  await start();
  const robot = await addRobotWithoutWifi('Sunny', { voiceCount: 200 });
  const { languages, voices } = robot.library.lists;
  const { tag } = languages.at(-1);
  await tap('tile-conversation', 'language-more', `language-${tag}`);
  await expectShown('saved-language');
  expect([languages.length, voices.length, robot.memory.settings.language]).toEqual([40, 200, tag]);

  // The backend would take a second upload of the same report for an old one.
  const [upload] = world.network.log.filter(({ line }) => line === 'PUT /devices/:id/robot-info');
  expect(JSON.parse(upload.body).capabilities?.voices).toHaveLength(200);

  const pages = pageRequests(robot).length;
  await relaunch();
  await expectShown('home-link', 'Bluetooth');
  await switchToNewPhone();
  await expectShown('home-link', 'Bluetooth');
  await tap('tile-conversation');
  await expectChecked(`language-${tag}`);
  await expectShown('language-more', '40');
  expect(pageRequests(robot)).toHaveLength(pages);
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

test('going back to a language brings back the voice last used with it, also after a restart', async () => {
  const robot = await startWithRobot('conversation');
  await tap('voice-atlas');
  await expectShown('saved-voice');
  await tap('language-zh-CN');
  await expectShown('saved-language');
  await expectChecked('voice-pip');
  await relaunch();
  await expectShown('home-near');
  await tap('tile-conversation', 'language-en-US');
  await expectShown('saved-language');
  expect(robot.memory.settings.voiceId).toBe('atlas');
  expect(shows('forced-voice')).toBe(false);
});

describe('Retry of a voice, after another phone has changed the language', () => {
  async function failThenSet(patch) {
    const robot = await startWithRobot('conversation');
    robot.adjust({ acks: 'drop-command' });
    await tap('voice-atlas');
    await elapse(5200);
    await expectShown('retry-voice');
    robot.adjust({ acks: 'normal' });
    const [{ id }] = await world.devices();
    const { boot, uptime } = robot.stamp;
    const command = { type: 'set', id: 'other', boot, deadline: uptime + 4000, patch };
    await otherPhone()('POST', `/devices/${id}/commands`, command);
    await expectChecked(`language-${patch.language}`);
    return robot;
  }

  test('keeps that language', async () => {
    const robot = await failThenSet({ voiceId: 'pip', language: 'de-DE' });
    await tap('toast-retry');
    await expectShown('saved-voice');
    expect(robot.memory.settings).toMatchObject({ voiceId: 'atlas', language: 'de-DE' });
  });

  test('is not offered if the voice does not speak it', async () => {
    await failThenSet({ voiceId: 'jade', language: 'zh-CN' });
    expect([shows('toast-retry'), shows('retry-voice')]).toEqual([false, false]);
  });
});
