/** A robot's lists as the owner chooses from them: each language once, with its voices. */
import type { Capabilities, Voice } from '../../../protocol/settings';
import {
  bestMatch,
  localeKey,
  mainLocalesFirst,
  overlaps,
  parseTag,
} from '../../utils/languageTags';

/** `tag` is spelled as the robot's list spells it, and `name` is the robot's own name for it. */
export type OfferedLanguage = { tag: string; name: string; voices: Voice[] };

export class VoiceIndex {
  /** Those that have a voice, in the robot's order. */
  readonly languages: OfferedLanguage[];
  private readonly byLocale = new Map<string, OfferedLanguage>();
  private readonly meanings = new Map<string, OfferedLanguage[]>();

  constructor(readonly lists: Capabilities) {
    for (const { tag, name } of lists.languages) {
      const key = localeKey(parseTag(tag));
      this.byLocale.set(key, this.byLocale.get(key) ?? { tag, name, voices: [] });
    }
    for (const voice of lists.voices) {
      const spoken = new Set(voice.languages.flatMap(tag => this.meaningsOf(tag)));
      spoken.forEach(language => language.voices.push(voice));
    }
    this.languages = [...this.byLocale.values()].filter(({ voices }) => voices.length > 0);
  }

  /** The offered language that a tag means, however it is spelled. */
  find(tag: string | null | undefined): OfferedLanguage | undefined {
    return tag ? this.meaningsOf(tag).find(({ voices }) => voices.length > 0) : undefined;
  }

  /** The best match, if it is closer than `inUse`. Of equals, the one with most voices wins. */
  closestTo(locale: string, inUse?: string | null): OfferedLanguage | undefined {
    const ranked = [...this.languages].sort((a, b) => b.voices.length - a.voices.length);
    return bestMatch(locale, mainLocalesFirst(ranked), inUse ?? undefined);
  }

  /** The listed locale that is the same. Failing that, `en` means `en-US`, `en-GB` and so on. */
  private meaningsOf(tag: string): OfferedLanguage[] {
    let meant = this.meanings.get(tag);
    if (!meant) {
      const wanted = parseTag(tag);
      const same = this.byLocale.get(localeKey(wanted));
      meant = same
        ? [same]
        : mainLocalesFirst(
            [...this.byLocale.values()].filter(one => overlaps(wanted, parseTag(one.tag))),
          );
      this.meanings.set(tag, meant);
    }
    return meant;
  }
}

const built = new WeakMap<Capabilities, VoiceIndex>();

/** The same lists give the same index. */
export function voiceIndex(lists: Capabilities | null): VoiceIndex | undefined {
  if (lists && !built.has(lists)) {
    built.set(lists, new VoiceIndex(lists));
  }
  return lists ? built.get(lists) : undefined;
}
