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

type Entry = { parsed: ParsedTag; language: OfferedLanguage };
type Index = { languages: OfferedLanguage[]; lookUp: (tag: string) => OfferedLanguage[] };

function buildIndex({ languages, voices }: Capabilities): Index {
  const entries = new Map<string, Entry>();
  for (const { tag, name } of languages) {
    const parsed = parseTag(tag);
    if (!entries.has(localeKey(parsed))) {
      entries.set(localeKey(parsed), { parsed, language: { tag, name, voices: [] } });
    }
  }
  const listed = [...entries.values()];
  const found = new Map<string, OfferedLanguage[]>();
  // A tag means the listed locale that is the same. Failing that, `en` means `en-US` and `en-GB`.
  const lookUp = (tag: string): OfferedLanguage[] => {
    if (!found.has(tag)) {
      const wanted = parseTag(tag);
      const same = entries.get(localeKey(wanted));
      const overlaps = ({ parsed }: Entry): boolean =>
        includesLocale(wanted, parsed) || includesLocale(parsed, wanted);
      found.set(
        tag,
        (same ? [same] : listed.filter(overlaps)).map(({ language }) => language),
      );
    }
    return found.get(tag) ?? [];
  };
  for (const voice of voices) {
    new Set(voice.languages.flatMap(lookUp)).forEach(language => language.voices.push(voice));
  }
  const spoken = listed.map(({ language }) => language).filter(one => one.voices.length > 0);
  return { languages: spoken, lookUp };
}

const indexes = new WeakMap<Capabilities, Index>();

function indexOf(capabilities: Capabilities): Index {
  const index = indexes.get(capabilities) ?? buildIndex(capabilities);
  indexes.set(capabilities, index);
  return index;
}

/** Those that have a voice, in the robot's order. */
export const offeredLanguages = (capabilities: Capabilities | null): OfferedLanguage[] =>
  capabilities ? indexOf(capabilities).languages : [];

/** The offered language that a tag means, however it is spelled. */
export function findLanguage(
  capabilities: Capabilities | null,
  tag: string | null | undefined,
): OfferedLanguage | undefined {
  const meant = capabilities && tag ? indexOf(capabilities).lookUp(tag) : [];
  const spoken = meant.filter(({ voices }) => voices.length > 0);
  return tag && spoken.length > 1 ? closestLanguage(spoken, tag) : spoken[0];
}

/** The robot's closest language to the phone's, unless it already speaks one as close. */
export function suggestedLanguage(
  { capabilities, values }: ListsAndValues,
  phoneLocale: string,
): OfferedLanguage | undefined {
  const current = values?.language;
  const best = closestLanguage(offeredLanguages(capabilities), phoneLocale);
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
