import * as v from 'valibot';
import { CapabilitiesPage, fetchCapabilities, hashCapabilities } from '../../protocol/capabilities';
import * as limits from '../../protocol/limits';
import { Capabilities } from '../../protocol/settings';
import { ownedRobot } from './support/ownedRobot';

const bytesOf = message => Buffer.byteLength(JSON.stringify(message));
const pagesOf = link => async page =>
  v.parse(CapabilitiesPage, link.ask({ type: 'capabilities', page }));

describe.each(['ble', 'wifi'])('over %s', via => {
  test('200 voices in 40 languages arrive in small pages, and the last can be chosen', async () => {
    const { robot, connect, set } = ownedRobot({ voiceCount: 200 });
    const link = connect[via]();
    expect(link.greeting.capabilities).toBeUndefined();

    const capabilities = await fetchCapabilities(pagesOf(link));
    expect(capabilities).toEqual({ id: link.greeting.capabilitiesId, ...robot.library.lists });
    expect(new Set(capabilities.voices.map(({ id }) => id)).size).toBe(200);
    const spoken = capabilities.languages.filter(({ tag }) =>
      capabilities.voices.some(voice => voice.languages.includes(tag)),
    );
    expect(spoken).toHaveLength(40);
    expect(Math.max(...link.inbox.map(bytesOf))).toBeLessThanOrEqual(2100);

    const { id, languages } = capabilities.voices.at(-1);
    expect(link.ask(set({ voiceId: id, language: languages[0] })).result).toBe('applied');
  });

  test('the first firmware ignores paging, and sends none of the additions', () => {
    const link = ownedRobot({ pagedCapabilities: false }).connect[via]();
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
    return Buffer.concat(connect.ble().packets).length;
  });
  expect(few).toBeLessThanOrEqual(800);
  expect(many).toBe(few);
});

describe('fetchCapabilities', () => {
  const listsOf = (languageCount, voiceCount) => ({
    wakeWords: ['Hey Buddy'],
    languages: Array.from({ length: languageCount }, (_, n) => ({ tag: `xx_${n}`, name: '语言' })),
    voices: Array.from({ length: voiceCount }, (_, n) => ({
      id: `neural:${n}/`.padEnd(limits.MAX_VOICE_ID_LENGTH, 'v'),
      name: 'n'.repeat(64),
      about: { en: 'e'.repeat(160), zh: '声'.repeat(160) },
      languages: [`xx_${n % languageCount}`],
    })),
  });
  const fetchFrom = (capabilities, onCut) =>
    fetchCapabilities(pagesOf(ownedRobot({ capabilities }).connect.wifi()), onCut);

  test('300 languages and 1,000 voices fit at full length, as the robot spells them', async () => {
    const lists = listsOf(300, 1000);
    const { languages, voices, incomplete } = await fetchFrom(lists);
    expect([languages, voices, incomplete]).toEqual([lists.languages, lists.voices, undefined]);
  });

  test('cuts longer lists, and says so', async () => {
    const onCut = jest.fn();
    const { languages, voices, incomplete } = await fetchFrom(listsOf(301, 1001), onCut);
    expect([languages.length, voices.length, incomplete]).toEqual([300, 1000, true]);
    expect(onCut.mock.calls).toEqual([['languages'], ['voices']]);
  });

  test("the hash follows the content, and not the robot's id for it", async () => {
    const lists = await fetchFrom(listsOf(2, 2));
    const hash = hashCapabilities(lists);
    expect(hashCapabilities(v.parse(Capabilities, { ...lists, id: 'other' }))).toBe(hash);
    expect(hashCapabilities({ ...lists, voices: lists.voices.slice(1) })).not.toBe(hash);
    expect(hashCapabilities({ ...lists, incomplete: true })).not.toBe(hash);
  });

  test('starts over when the lists change half way', async () => {
    const [before, after] = [100, 60].map(voiceCount => ownedRobot({ voiceCount }));
    const [askBefore, askAfter] = [before, after].map(({ connect }) => pagesOf(connect.ble()));
    let asked = 0;
    const capabilities = await fetchCapabilities(page =>
      (asked++ < 3 ? askBefore : askAfter)(page),
    );
    expect(capabilities).toEqual({ id: after.robot.library.id, ...after.robot.library.lists });
  });

  test('gives up on lists that never stop changing', async () => {
    const ask = pagesOf(ownedRobot({ voiceCount: 60 }).connect.ble());
    const changing = async page => ({ ...(await ask(page)), capabilitiesId: `id-${page}` });
    await expect(fetchCapabilities(changing)).rejects.toThrow('kept changing');
  });

  test.each([0, 1])('stops reading a robot that repeats page %i without end', async repeated => {
    const page = await pagesOf(ownedRobot().connect.ble())(repeated);
    const ask = jest.fn(async () => ({ ...page, pages: 2 ** 31 - 1 }));
    const onCut = jest.fn();
    const capabilities = await fetchCapabilities(ask, onCut);
    expect(ask.mock.calls.length).toBeLessThanOrEqual(limits.MAX_CAPABILITY_PAGES);
    expect(bytesOf(capabilities)).toBeLessThanOrEqual(limits.MAX_CAPABILITIES_BYTES);
    expect(onCut).toHaveBeenCalledWith('pages');
    expect(capabilities.incomplete).toBe(true);
  });

  test.each(['pages', 'page', 'capabilitiesId'])('loses no voice to an odd `%s`', async key => {
    const { robot, connect } = ownedRobot({ voiceCount: 60 });
    robot.tamper = message => ({ ...message, [key]: [] });
    const { voices } = await fetchCapabilities(pagesOf(connect.ble()));
    expect(voices).toEqual(robot.library.lists.voices);
  });

  test('lists a voice once, however often the robot sends it', async () => {
    const { robot, connect } = ownedRobot();
    const page = await pagesOf(connect.ble())(0);
    const { voices, languages } = await fetchCapabilities(async () => ({ ...page, pages: 2 }));
    expect([voices, languages]).toEqual([page.voices, robot.library.lists.languages]);
  });
});
