/** The rows of the language and voice lists: their words, their order, and what finds them. */
import i18next from 'i18next';
import type { Voice } from '../../../protocol/settings';
import type { Choice } from '../../components/RadioGroup';
import { phoneLocale, pickTranslation } from '../../i18n';
import { languageKeywords, languageName } from '../../i18n/languageNames';
import type { OfferedLanguage } from '../../state/settings';
import { closestLanguage, parseTag } from '../../utils/languageTags';
import { fold } from '../../utils/search';

type SearchableChoice = Choice & { keywords: string };

/** Numbers the rows that would look the same as an earlier one, as in "Amy (2)". */
function numberNamesakes<T extends Choice>(choices: T[]): T[] {
  const seen = new Set<string>();
  return choices.map(choice => {
    let { label } = choice;
    const look = (): string => fold(`${label.trim()}\n${choice.hint ?? ''}`);
    for (let count = 2; seen.has(look()); count += 1) {
      label = i18next.t('choices.detailed', { name: choice.label, details: count });
    }
    seen.add(look());
    return { ...choice, label };
  });
}

function sortByLabel(choices: Choice[]): Choice[] {
  const { compare } = new Intl.Collator(i18next.language);
  return [...choices].sort((a, b) => compare(a.label, b.label));
}

/** The best match for the phone comes first, then that language's other regions, then the rest. */
export function languageChoices(languages: OfferedLanguage[]): Choice[] {
  const bestTag = closestLanguage(languages, phoneLocale)?.tag;
  const phoneLanguage = parseTag(bestTag ?? phoneLocale).language;
  const rows = languages.map(({ tag, name }) => {
    const label = languageName(tag, name);
    return { value: tag, label, hint: name === tag || name === label ? undefined : name };
  });
  const groups: [Choice[], Choice[], Choice[]] = [[], [], []];
  for (const row of sortByLabel(numberNamesakes(rows))) {
    const isRelated = parseTag(row.value).language === phoneLanguage;
    groups[row.value === bestTag ? 0 : isRelated ? 1 : 2].push(row);
  }
  return groups.flat();
}

/** A language is also found by its other names, its tag and its voices. */
export function searchableLanguages(
  choices: Choice[],
  languages: OfferedLanguage[],
): SearchableChoice[] {
  const voiceNames = new Map(languages.map(one => [one.tag, one.voices.map(({ name }) => name)]));
  return choices.map(choice => {
    const { value: tag } = choice;
    return { ...choice, keywords: [tag, languageKeywords(tag), voiceNames.get(tag)].join(' ') };
  });
}

const voiceRows = (voices: Voice[]): Choice[] =>
  numberNamesakes(
    voices.map(({ id, name, about }) => ({ value: id, label: name, hint: pickTranslation(about) })),
  );

/** A short list keeps the robot's own order. */
export const voiceChoices = (voices: Voice[], sorted: boolean): Choice[] =>
  sorted ? sortByLabel(voiceRows(voices)) : voiceRows(voices);

/** The current language's voices, then every other voice under the language that it would set. */
export function searchableVoices(
  languages: OfferedLanguage[],
  current: OfferedLanguage | undefined,
): SearchableChoice[] {
  const rows = new Map<string, SearchableChoice>();
  for (const language of current ? [current, ...languages] : languages) {
    const name = languageName(language.tag, language.name);
    const keywords = `${name} ${language.name} ${languageKeywords(language.tag)}`;
    for (const row of voiceRows(language.voices).filter(({ value }) => !rows.has(value))) {
      const hint = language === current ? row.hint : name;
      rows.set(row.value, { ...row, hint, keywords: `${keywords} ${row.hint ?? ''}` });
    }
  }
  return numberNamesakes([...rows.values()]);
}
