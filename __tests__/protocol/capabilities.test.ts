import * as v from 'valibot';
import { CapabilitiesPage, fetchCapabilities } from '../../protocol/capabilities';
import * as limits from '../../protocol/limits';
import { voicesFor } from '../../protocol/settings';
import { ownedRobot } from './support/ownedRobot';

const bytesOf = message => Buffer.byteLength(JSON.stringify(message));
const pagesOf = link => async page =>
  v.parse(CapabilitiesPage, link.ask({ type: 'capabilities', page }));

describe.each(['ble', 'wifi'])('over %s', via => {
  test('200 voices in 40 languages arrive in small pages, and the last can be chosen', async () => {
    const { robot, connect, set } = ownedRobot({ voiceCount: 200 });
    const link = connect[via](true);
    expect(link.greeting.capabilities).toBeUndefined();

    const capabilities = await fetchCapabilities(pagesOf(link));
    expect(capabilities).toEqual({ id: link.greeting.capabilitiesId, ...robot.library.lists });
    expect(new Set(capabilities.voices.map(({ id }) => id)).size).toBe(200);
    const spoken = capabilities.languages.filter(({ tag }) => voicesFor(capabilities, tag).length);
    expect(spoken).toHaveLength(40);
    expect(Math.max(...link.inbox.map(bytesOf))).toBeLessThanOrEqual(1024);

    const { id, languages } = capabilities.voices.at(-1);
    expect(link.ask(set({ voiceId: id, language: languages[0] })).result).toBe('applied');
  });

  test('a peer that does not ask for pages gets what fits, with the voice in use', () => {
    const { robot, connect } = ownedRobot({ voiceCount: 200 });
    const voice = robot.library.lists.voices.at(-1);
    const [language] = voice.languages;
    robot.remember({ settings: { ...robot.memory.settings, voiceId: voice.id, language } });
    const { greeting } = connect[via]();

    expect(bytesOf(greeting)).toBeLessThanOrEqual(limits.MAX_MESSAGE_BYTES);
    expect(greeting.capabilities.id).toBeUndefined();
    expect(greeting.capabilities.voices.length).toBeGreaterThan(50);
    expect(greeting.capabilities.voices).toContainEqual(voice);
    expect(greeting.capabilities.languages.map(({ tag }) => tag)).toContain(language);
  });

  test('a whole list in a greeting has the id that its pages have', () => {
    const { connect } = ownedRobot();
    expect(connect[via]().greeting.capabilities.id).toBe(
      connect[via](true).greeting.capabilitiesId,
    );
  });

  test('the first firmware ignores paging, and sends none of the additions', () => {
    const link = ownedRobot({ pagedCapabilities: false }).connect[via](true);
    const { capabilities, capabilitiesId, report } = link.greeting;
    expect(Object.keys(capabilities)).toEqual(['wakeWords', 'languages', 'voices']);
    expect([capabilitiesId, report.status.wifi]).toEqual([undefined, undefined]);
    expect(link.ask({ type: 'capabilities', page: 0 })).toBeUndefined();
  });
});

test('a Bluetooth reconnect takes at most 800 bytes, the same for 5 voices as for 200', () => {
  const [few, many] = [5, 200].map(voiceCount => {
    const { connect } = ownedRobot({ voiceCount });
    jest.advanceTimersByTime(3_600_000);
    return Buffer.concat(connect.ble(true).packets).length;
  });
  expect(few).toBeLessThanOrEqual(800);
  expect(many).toBe(few);
});

describe('fetchCapabilities', () => {
  test('cuts the lists at their limits, and says which', async () => {
    const onCut = jest.fn();
    const link = ownedRobot({ voiceCount: 600 }).connect.ble(true);
    const { voices, languages } = await fetchCapabilities(pagesOf(link), onCut);
    expect([voices.length, languages.length]).toEqual([limits.MAX_VOICES, limits.MAX_LANGUAGES]);
    expect(onCut.mock.calls).toEqual([['languages'], ['voices']]);
  });

  test('starts over when the lists change half way', async () => {
    const [before, after] = [100, 60].map(voiceCount => ownedRobot({ voiceCount }));
    const [askBefore, askAfter] = [before, after].map(({ connect }) => pagesOf(connect.ble(true)));
    let asked = 0;
    const capabilities = await fetchCapabilities(page =>
      (asked++ < 3 ? askBefore : askAfter)(page),
    );
    expect(capabilities).toEqual({ id: after.robot.library.id, ...after.robot.library.lists });
  });

  test('gives up on lists that never stop changing', async () => {
    const ask = pagesOf(ownedRobot({ voiceCount: 60 }).connect.ble(true));
    const changing = async page => ({ ...(await ask(page)), capabilitiesId: `id-${page}` });
    await expect(fetchCapabilities(changing)).rejects.toThrow('kept changing');
  });

  test.each([0, 1])('stops reading a robot that repeats page %i without end', async repeated => {
    const page = await pagesOf(ownedRobot().connect.ble(true))(repeated);
    const ask = jest.fn(async () => ({ ...page, pages: 2 ** 31 - 1 }));
    const onCut = jest.fn();
    const capabilities = await fetchCapabilities(ask, onCut);
    expect(ask.mock.calls.length).toBeLessThanOrEqual(limits.MAX_CAPABILITY_PAGES);
    expect(bytesOf(capabilities)).toBeLessThanOrEqual(limits.MAX_CAPABILITIES_BYTES);
    expect(onCut).toHaveBeenCalledWith('pages');
  });

  test.each(['pages', 'page', 'capabilitiesId'])('loses no voice to an odd `%s`', async key => {
    const { robot, connect } = ownedRobot({ voiceCount: 60 });
    robot.tamper = message => ({ ...message, [key]: [] });
    const { voices } = await fetchCapabilities(pagesOf(connect.ble(true)));
    expect(voices).toEqual(robot.library.lists.voices);
  });

  test('lists a voice once, however often the robot sends it', async () => {
    const { robot, connect } = ownedRobot();
    const page = await pagesOf(connect.ble(true))(0);
    const { voices, languages } = await fetchCapabilities(async () => ({ ...page, pages: 2 }));
    expect([voices, languages]).toEqual([page.voices, robot.library.lists.languages]);
  });
});
