/** Finding a language and a voice in lists with a speech service's habits. */
import i18next from 'i18next';
import { StyleSheet } from 'react-native';
import { en } from '../../src/i18n/en';
import {
  addRobotWithoutWifi,
  expectChecked,
  expectGone,
  expectShown,
  relaunch,
  screen,
  shows,
  slide,
  start,
  startWithRobot,
  tap,
  textIn,
  type,
} from './support/owner';
import { elapse, eventually } from './support/time';

const i18n = require('../../src/i18n');

const voice = (id, name, ...languages) => ({ id, name, about: {}, languages });

const LISTS = {
  wakeWords: ['Hey Buddy'],
  languages: Object.entries({
    'ar-EG': 'العربية',
    'de-AT': 'Deutsch',
    'de-DE': 'Deutsch',
    'en-GB': 'English',
    'en-US': 'English',
    'es-ES': 'español',
    'es-MX': 'español',
    'fi-FI': 'suomi',
    'fr-FR': 'français',
    'tr-TR': 'Türkçe',
    'zh-CN': '中文',
    'zh-CN-henan': '中文',
  }).map(([tag, name]) => ({ tag, name })),
  voices: [
    voice('wren', 'Wren', 'en-US'),
    voice('neural:amy/v2', 'Amy', 'en-us'),
    voice('standard:amy', 'Amy', 'en_US'),
    voice('robin', 'Robin', 'en'),
    voice('layla', 'Layla', 'ar-EG'),
    voice('sepp', 'Sepp', 'de-AT'),
    voice('greta', 'Greta', 'de-DE'),
    voice('arturo', 'Arturo', 'es-ES'),
    voice('lupe', 'Lupe', 'es-MX'),
    voice('ines', 'Inés', 'es-MX'),
    voice('zoe', 'Zoé', 'fr-FR'),
    voice('deniz', 'Deniz', 'tr-TR'),
    voice('mei', 'Mei', 'cmn-Hans-CN'),
    voice('lei', 'Lei', 'zh-CN-henan'),
  ],
};

const rowsOf = list =>
  screen
    .queryAllByRole('radio')
    .map(row => row.props.testID)
    .filter(id => id.startsWith(`${list}-`));

const expectRows = (list, values) =>
  eventually(() => expect(rowsOf(list)).toEqual(values.map(value => `${list}-${value}`)));

async function openSheet(list, controls = { capabilities: LISTS }) {
  const robot = await startWithRobot('conversation', controls);
  await tap(`${list}-more`);
  await expectShown(`${list}-search`);
  return robot;
}

afterEach(() => {
  jest.replaceProperty(i18n, 'phoneLocale', 'en-US');
  return i18next.changeLanguage('en');
});

test("languages are named, sorted after the phone's, and offered only with a voice", async () => {
  await startWithRobot(null, { capabilities: LISTS });
  jest.replaceProperty(i18n, 'phoneLocale', 'es-419');
  await tap('tile-conversation', 'language-more');
  await expectShown('language-search');
  expect(rowsOf('language').map(textIn)).toEqual([
    'Spanish (Mexico)español',
    'Spanish (Spain)español',
    'Arabic (Egypt)العربية',
    'Chinese (China)中文',
    'Chinese (China, Henan)中文',
    'English (United Kingdom)English',
    'English (United States)English',
    'French (France)français',
    'German (Austria)Deutsch',
    'German (Germany)Deutsch',
    'Turkish (Türkiye)Türkçe',
  ]);
  expect(StyleSheet.flatten(screen.getByText('العربية').props.style).textAlign).toBe('left');
});

test('a language is found by any of its names, its region, its tag or a voice', async () => {
  await openSheet('language');
  for (const [query, found] of [
    ['German', ['de-AT', 'de-DE']],
    ['法语', ['fr-FR']],
    ['mexico', ['es-MX']],
    [' Mexican  Spanish', ['es-MX']],
    ['Spanish (Spain)', ['es-ES']],
    ['ESPANOL', ['es-MX', 'es-ES']],
    ['Turkey', ['tr-TR']],
    ['ar', ['ar-EG', 'es-ES']],
    ['erman', ['de-AT', 'de-DE']],
    ['ｄｅ－ａｔ', ['de-AT']],
    ['Greta', ['de-DE']],
    ['.*', []],
  ]) {
    await type('language-search', query);
    await expectRows('language', found);
  }
  expect(textIn('language-note')).toBe(en.choices.noMatch);
  await tap('language-cancel');
  await expectRows('language', ['en-US']);
});

test('the Chinese interface names languages in Chinese', async () => {
  await i18next.changeLanguage('zh');
  await openSheet('language');
  await type('language-search', '德语');
  await expectRows('language', ['de-AT', 'de-DE']);
  expect(textIn('language-de-AT')).toBe('德语（奥地利）Deutsch');
});

test("tags compare by meaning, namesakes differ, and the robot gets its list's spelling", async () => {
  const robot = await openSheet('voice');
  expect(rowsOf('voice').map(textIn)).toEqual(['Amy', 'Amy (2)', 'Robin', 'Wren']);
  await tap('voice-neural:amy/v2');
  await expectShown('saved-voice');
  expect(robot.memory.settings).toMatchObject({ voiceId: 'neural:amy/v2', language: 'en-US' });

  await tap('language-more', 'language-en-GB');
  await expectShown('saved-language');
  expect(robot.memory.settings).toMatchObject({ voiceId: 'robin', language: 'en-GB' });
});

test.each([
  ['ble', { wifiUp: false }],
  ['wifi', { bleInRange: false }],
])('over %s, a voice of another language is found, heard, chosen and kept', async (via, links) => {
  const robot = await openSheet('voice');
  robot.adjust(links);
  await elapse(200);
  await type('voice-search', 'ines');
  await expectShown('voice-ines', 'Spanish (Mexico)');
  await tap('hear-ines');
  await expectShown('done-hear-ines');
  expect(robot.behaviour.saying).toMatchObject({ voice: 'Inés', language: 'es-MX' });
  expect(robot.memory.settings).toMatchObject({ voiceId: 'wren', language: 'en-US' });
  await type('voice-search', 'lupe');
  await expectShown('hear-lupe');
  expect(shows('done-hear-lupe')).toBe(false);
  await type('voice-search', 'ines');

  await tap('voice-ines');
  await expectShown('saved-voice');
  expect([shows('voice-search'), shows('forced-voice')]).toEqual([false, false]);
  expect(robot.commands.entries.map(command => command.via)).toEqual([via, via]);
  await relaunch();
  await tap('tile-conversation');
  await expectChecked('voice-ines');
  await expectChecked('language-es-MX');
});

test('a sample that the robot never takes gets no tick, and the sheet says so', async () => {
  const robot = await openSheet('voice');
  robot.adjust({ acks: 'drop-command' });
  await tap('hear-robin');
  await elapse(5200);
  expect(shows('done-hear-robin')).toBe(false);
  expect(screen.getByTestId('voice-sheet').findAllByProps({ testID: 'toast' })).not.toEqual([]);
});

test('past the limits the list says so, keeps the current voice, and draws few rows', async () => {
  const voices = Array.from({ length: 1001 }, (_, n) => voice(`v${n}`, `Voice ${n}`, 'en-US'));
  const robot = await startWithRobot('conversation', { capabilities: { ...LISTS, voices } });
  robot.remember({ settings: { ...robot.memory.settings, voiceId: 'v1000' }, revision: 1 });
  robot.broadcast();
  await expectChecked('voice-v1000');
  await expectShown('lists-incomplete', en.choices.incomplete);
  expect(textIn('voice-v1000')).not.toMatch(en.choices.notOffered);
  await tap('hear-v1000');
  await expectShown('done-hear-v1000');

  await tap('voice-more');
  await expectShown('voice-note', en.choices.incomplete);
  expect(rowsOf('voice').length).toBeLessThan(30);
  await type('voice-search', '999');
  await expectRows('voice', ['v999']);
});

test('until the lists arrive, the language has its name and talkativeness works', async () => {
  await start();
  const robot = await addRobotWithoutWifi('Sunny');
  const hold = jest.spyOn(robot, 'sendCapabilities').mockImplementation(() => {});
  robot.adjust({ voiceCount: 200 });
  await tap('tile-conversation');
  await expectShown('lists-pending', en.choices.loading);
  expect(screen.getByRole('progressbar')).toBeTruthy();
  expect(textIn('language-en-US')).toBe('English (United States)');
  expect(textIn('voice-nova')).toBe(en.conversation.currentVoice);
  await elapse(100);
  slide('talkativeness', 1);
  await expectShown('saved-talkativeness');

  hold.mockRestore();
  await elapse(12_000);
  await expectGone('lists-pending');
  expect(textIn('voice-nova')).toMatch('Nova');
});
