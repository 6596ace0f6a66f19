/** Rules that all interface text follows. */
import { ACCESSORIES } from '../../protocol/catalog/accessories';
import { DANCES } from '../../protocol/catalog/dances';
import { FACES } from '../../protocol/catalog/faces';
import { LANGUAGES } from '../../src/i18n';
import { en } from '../../src/i18n/en';
import { zh } from '../../src/i18n/zh';

const entriesOf = (texts, path = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : entriesOf(value, `${path}${key}.`),
  );

const keysMatching = (texts, pattern) =>
  entriesOf(texts).flatMap(([key, text]) => (pattern.test(text) ? [key] : []));

test.each([
  ['English has a third sentence', en, /[.?] .*[.?] ./],
  ['English gives directions to a screen', en, /\b(under|from|in) (Device|Settings|Home)\b/],
  ['English has a straight apostrophe', en, /'/],
  ['Chinese has a third sentence', zh, /[。？].*[。？]./],
  ['Chinese gives directions to a screen', zh, /“(设备|设置|首页)”/],
  ['Chinese has a space after its punctuation', zh, /[。，？：] /],
  ['Chinese uses 设置 for setup', zh, /(重新|开始|完成)设置|设置(这台)?机器人/],
])('no text in %s', (_, texts, pattern) => {
  expect(keysMatching(texts, pattern)).toEqual([]);
});

test('both languages fill in the same values', () => {
  const valuesOf = texts =>
    Object.fromEntries(
      entriesOf(texts).map(([key, text]) => [key, text.match(/{{.*?}}/g)?.sort()]),
    );
  expect(valuesOf(zh)).toEqual(valuesOf(en));
});

test('each translation names every bundled catalogue item', () => {
  const keys = Object.entries({ face: FACES, dance: DANCES, accessory: ACCESSORIES }).flatMap(
    ([type, items]) => items.map(({ id }) => `${type}/${id}`),
  );
  for (const { catalog } of LANGUAGES.slice(1)) {
    expect(Object.keys(catalog).sort()).toEqual(keys.sort());
  }
});
