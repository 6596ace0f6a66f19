/** The rows of the language and voice lists: their words, their order, and what finds them. */
import i18next from 'i18next';
import type { Voice } from '../../../protocol/settings';
import type { Choice } from '../../components/RadioGroup';
import { phoneLocale, pickTranslation } from '../../i18n';
import { languageKeywords, languageName } from '../../i18n/languageNames';
import type { OfferedLanguage, OfferedVoice } from '../../state/settings';
import { closestLanguage, parseTag } from '../../utils/languageTags';

type SearchableChoice = Choice & { keywords: string };

/** Numbers the rows that would look the same as an earlier one, as in "Amy (2)". */
function numberNamesakes<T extends Choice>(choices: T[]): T[] {
  const seen = new Set<string>();
  return choices.map(choice => {
    let { label } = choice;
    const look = (): string => `${label}\n${choice.hint}`.toLowerCase();
    for (let count = 2; seen.has(look()); count += 1) {
      label = i18next.t('choices.detailed', { name: choice.label, details: count });
    }
    seen.add(look());
    return { ...choice, label };
  });
}

function sortByLabel(choices: Choice[]): Choice[] {
  const { compare } = new Intl.Collator(i18next.language, { numeric: true });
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

/** The current language's voices, then every other voice with the language that it would set. */
export function searchableVoices(
  voices: Iterable<OfferedVoice>,
  current: OfferedLanguage | undefined,
): SearchableChoice[] {
  const words = new Map<OfferedLanguage, { hint: string; keywords: string }>();
  const wordsFor = (language: OfferedLanguage): { hint: string; keywords: string } => {
    const { tag, name } = language;
    const found = words.get(language) ?? {
      hint: languageName(tag, name),
      keywords: `${name} ${languageKeywords(tag)}`,
    };
    words.set(language, found);
    return found;
  };
  const here = new Set(current?.voices);
  const elsewhere = [...voices].filter(({ voice }) => !here.has(voice));
  return numberNamesakes([
    ...(current
      ? voiceChoices(current.voices, true).map(row => ({
          ...row,
          keywords: wordsFor(current).keywords,
        }))
      : []),
    ...elsewhere.map(({ voice, language }) => ({
      value: voice.id,
      label: voice.name,
      ...wordsFor(language),
    })),
  ]);
}
