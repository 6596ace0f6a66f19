/** Interface text, and which of a robot's languages a tag means or a phone is offered. */
import '../../src/i18n';
import { en } from '../../src/i18n/en';
import { languageName } from '../../src/i18n/languageNames';
import { zh } from '../../src/i18n/zh';
import { voiceIndex } from '../../src/robot/settings/voiceIndex';

const textsOf = part => (typeof part === 'string' ? [part] : Object.values(part).flatMap(textsOf));

const listsOf = (tags, voiceTags = tags) => ({
  languages: tags.map(tag => ({ tag, name: tag })),
  voices: voiceTags.map(tag => ({ id: tag, name: tag, about: {}, languages: [tag] })),
});

test.each([
  ['zh-Hant', 'zh-TW'],
  ['zh-Hans-US', 'zh-CN'],
  ['es-419', 'es-MX'],
  ['nb', 'no-NO'],
  ['de-LU', 'de-DE'],
  ['iw-IL-u-ca-hebrew', 'he-IL'],
  ['en-GB', undefined],
  ['ko-KR', undefined],
])('a phone in %s is offered %s', (phoneLocale, tag) => {
  const tags = 'zh-CN-henan zh-CN zh-TW es-ES es-MX no-NO de-AT de-DE he-IL en-US 42'.split(' ');
  expect(voiceIndex(listsOf(tags)).closestTo(phoneLocale, 'en-us')?.tag).toBe(tag);
});

test.each([
  ['en', ['en-US', 'en-GB']],
  ['EN_gb', ['en-GB']],
  ['en-AU', []],
  ['fr-CA', ['fr']],
  ['zh-Hant', ['zh-TW']],
  ['zh-CN', ['zh-CN']],
  ['sr-RS', []],
  ['constructor', ['constructor']],
])('a voice that says %s is offered for %j', (spoken, offered) => {
  const tags = 'en-US en-us en-GB fr zh-CN zh-CN-henan zh-TW sr-Latn-RS constructor'.split(' ');
  expect(voiceIndex(listsOf(tags, [spoken])).languages.map(({ tag }) => tag)).toEqual(offered);
});

test.each([
  ['sr_latn_rs', 'Serbian (Latin, Serbia)'],
  ['es-419', 'Spanish (Latin America)'],
  ['fr', 'French'],
  ['x-beeps', 'Its own name'],
  ['qaa-US', 'Its own name'],
])('%s is named %s', (tag, name) => {
  expect(languageName(tag, 'Its own name')).toBe(name);
});

test('no Chinese text is left in English', () => {
  const isEnglish = text => /^[ -~]+$/.test(text.replace(/{{\w+}}/g, ''));
  expect(textsOf(zh).filter(isEnglish)).toEqual(['Wi-Fi']);
});

test('no two problems share a message', () => {
  const messages = Object.values(en.problem);
  expect(new Set(messages).size).toBe(messages.length);
});
