import { LANGUAGES } from '../../src/i18n';
import { en } from '../../src/i18n/en';
import { zh } from '../../src/i18n/zh';

const entries = language =>
  Object.entries(language).flatMap(([section, texts]) =>
    Object.entries(texts).map(([key, text]) => [`${section}.${key}`, text]),
  );

const blanks = language =>
  entries(language).map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]);

test.each(LANGUAGES.slice(1))(
  '$code has the same keys as English, with the same blanks',
  ({ text }) => {
    expect(Object.fromEntries(blanks(text))).toEqual(Object.fromEntries(blanks(en)));
  },
);

test('no Chinese text is left in English', () => {
  const untranslated = entries(zh).filter(([, text]) => !/[\u3000-\u9fff\uff00-\uffef]/.test(text));
  expect(untranslated).toEqual([['link.wifi', 'Wi-Fi']]);
});

test('no two problems share a message', () => {
  const messages = Object.values(en.problem);
  expect(new Set(messages).size).toBe(messages.length);
});
