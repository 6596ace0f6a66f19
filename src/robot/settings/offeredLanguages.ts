/** A robot's lists as the owner chooses from them: each language once, with its voices. */
import type { Capabilities, ReportedSettings, Voice } from '../../../protocol/settings';
import {
  bestMatch,
  closestLanguage,
  includesLocale,
  localeKey,
  parseTag,
  type ParsedTag,
} from '../../utils/languageTags';

/** `tag` is spelled as the robot's list spells it, and `name` is the robot's own name for it. */
export type OfferedLanguage = { tag: string; name: string; voices: Voice[] };

export type ListsAndValues = { capabilities: Capabilities | null; values: ReportedSettings | null };

/** `language` is the first offered one that the voice lists. */
export type OfferedVoice = { voice: Voice; language: OfferedLanguage };

type Listed = { parsed: ParsedTag; language: OfferedLanguage };

type Index = {
  languages: OfferedLanguage[];
  voices: Map<string, OfferedVoice>;
  lookUp: (tag: string) => OfferedLanguage[];
};

const hasVoices = ({ voices }: OfferedLanguage): boolean => voices.length > 0;

/** The listed locale that is the same. Failing that, `en` means `en-US` and then `en-GB`. */
function meaningsOf(tag: string, listed: Map<string, Listed>): OfferedLanguage[] {
  const wanted = parseTag(tag);
  const same = listed.get(localeKey(wanted));
  if (same) {
    return [same.language];
  }
  const related = [...listed.values()]
    .filter(({ parsed }) => includesLocale(wanted, parsed) || includesLocale(parsed, wanted))
    .map(({ language }) => language);
  const closest = closestLanguage(related, tag);
  return closest ? [...new Set([closest, ...related])] : related;
}

function buildIndex(capabilities: Capabilities): Index {
  const listed = new Map<string, Listed>();
  for (const { tag, name } of capabilities.languages) {
    const parsed = parseTag(tag);
    if (!listed.has(localeKey(parsed))) {
      listed.set(localeKey(parsed), { parsed, language: { tag, name, voices: [] } });
    }
  }
  const meanings = new Map<string, OfferedLanguage[]>();
  const lookUp = (tag: string): OfferedLanguage[] => {
    const meant = meanings.get(tag) ?? meaningsOf(tag, listed);
    meanings.set(tag, meant);
    return meant;
  };
  const voices = new Map<string, OfferedVoice>();
  for (const voice of capabilities.voices) {
    const spoken = [...new Set(voice.languages.flatMap(lookUp))];
    spoken.forEach(language => language.voices.push(voice));
    if (spoken[0]) {
      voices.set(voice.id, { voice, language: spoken[0] });
    }
  }
  const languages = [...listed.values()].map(({ language }) => language).filter(hasVoices);
  return { languages, voices, lookUp };
}

const indexes = new WeakMap<Capabilities, Index>();

function indexOf(capabilities: Capabilities): Index {
  const index = indexes.get(capabilities) ?? buildIndex(capabilities);
  indexes.set(capabilities, index);
  return index;
}

/** Those that have a voice, in the robot's order. */
export const offeredLanguages = (capabilities: Capabilities): OfferedLanguage[] =>
  indexOf(capabilities).languages;

/** Those that have a language, by id. */
export const offeredVoices = (capabilities: Capabilities): Map<string, OfferedVoice> =>
  indexOf(capabilities).voices;

/** The offered language that a tag means, however it is spelled. */
export const findLanguage = (
  capabilities: Capabilities | null,
  tag: string | null | undefined,
): OfferedLanguage | undefined =>
  capabilities && tag ? indexOf(capabilities).lookUp(tag).find(hasVoices) : undefined;

/** The robot's closest language to the phone's, unless it already speaks one as close. */
export function suggestedLanguage(
  { capabilities, values }: ListsAndValues,
  phoneLocale: string,
): OfferedLanguage | undefined {
  const current = values?.language;
  const best = capabilities && closestLanguage(offeredLanguages(capabilities), phoneLocale);
  const distance = (tag: string | null): number =>
    (tag ? bestMatch(phoneLocale, [tag])?.distance : undefined) ?? Infinity;
  return best && current !== undefined && distance(best.tag) < distance(current) ? best : undefined;
}

/** True only if the robot's whole list is known, and lacks the voice in the language in use. */
export function isVoiceWithdrawn({ capabilities, values }: ListsAndValues): boolean {
  if (!capabilities || !values?.voiceId || capabilities.incomplete) {
    return false;
  }
  const voices = values.language
    ? findLanguage(capabilities, values.language)?.voices
    : capabilities.voices;
  return !voices?.some(({ id }) => id === values.voiceId);
}
