/** The rows of the language and voice lists: their words, their order, and what finds them. */
import i18next from 'i18next';
import type { Choice } from '../../components/RadioGroup';
import { phoneLocale, pickTranslation } from '../../i18n';
import { languageKeywords, languageName } from '../../i18n/languageNames';
import type { VoiceIndex } from '../../state/settings';
import { parseTag } from '../../utils/languageTags';

/** `language` is the one that choosing the voice sets. */
export type VoiceChoice = Choice & { language: string };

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

function sortByLabel<T extends Choice>(choices: T[]): T[] {
  const { compare } = new Intl.Collator(i18next.language, { numeric: true });
  // Without its last bracket, "Chinese (China)" comes before "Chinese (China, Henan)".
  const key = ({ label }: Choice): string => label.replace(/[)）]$/, '');
  return [...choices].sort((a, b) => compare(key(a), key(b)));
}

/** The best match for the phone comes first, then that language's other regions, then the rest. */
export function languageChoices(index: VoiceIndex): Choice[] {
  const best = index.closestTo(phoneLocale)?.tag;
  const phoneLanguage = parseTag(best ?? phoneLocale).language;
  const rows = index.languages.map(({ tag, name, voices }) => {
    const label = languageName(tag, name);
    const keywords = [tag, languageKeywords(tag), ...voices.map(voice => voice.name)].join(' ');
    return { value: tag, label, hint: name === tag || name === label ? undefined : name, keywords };
  });
  const sorted = sortByLabel(numberNamesakes(rows));
  const related = sorted.filter(({ value }) => parseTag(value).language === phoneLanguage);
  return [...new Set([...related.filter(({ value }) => value === best), ...related, ...sorted])];
}

/** The voices of the language in use. A search also finds the rest, each with its own language. */
export function voiceChoices(
  index: VoiceIndex,
  languages: Choice[],
  inUse: string | null | undefined,
): VoiceChoice[] {
  const names = new Map(languages.map(({ value, label }) => [value, label]));
  const speakers = new Set(index.find(inUse)?.voices);
  const here: VoiceChoice[] = [];
  const elsewhere: VoiceChoice[] = [];
  for (const voice of index.lists.voices) {
    const row = { value: voice.id, label: voice.name };
    const own = voice.languages.map(tag => index.find(tag)?.tag).find(Boolean);
    if (inUse && speakers.has(voice)) {
      here.push({ ...row, language: inUse, hint: pickTranslation(voice.about) });
    } else if (own) {
      elsewhere.push({
        ...row,
        language: own,
        hint: names.get(own),
        searchOnly: speakers.size > 0,
      });
    }
  }
  return numberNamesakes([...sortByLabel(here), ...elsewhere]);
}
