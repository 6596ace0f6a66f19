/** What language tags mean, by Unicode CLDR's aliases, likely subtags and language matching. */
import { LanguageResolver } from '@phensley/locale';
import { LocaleMatcher } from '@phensley/locale-matcher';

export type ParsedTag = {
  language: string;
  script?: string;
  region?: string;
  /** Whatever follows the region, such as a dialect. */
  variant: string;
  /** The script that the tag names or implies. */
  likelyScript: string;
};

const UP_TO_REGION = /^[a-z]{2,8}(-[a-z]{3})?(-[a-z]{4})?(-[a-z]{2}|-\d{3})?(-|$)/;
/** CLDR counts languages this far apart as unrelated. */
const NO_MATCH_DISTANCE = 50;

/** Takes any spelling, such as `en_us` or the retired `iw`, and never throws. */
export function parseTag(text: string): ParsedTag {
  const tag = LanguageResolver.substituteAliases(text);
  return {
    language: tag.language(),
    script: tag.hasScript() ? tag.script() : undefined,
    region: tag.hasRegion() ? tag.region() : undefined,
    variant: text.toLowerCase().replace(/_/g, '-').replace(UP_TO_REGION, ''),
    likelyScript: LanguageResolver.addLikelySubtags(tag).script(),
  };
}

/** Equal for all spellings of one locale, such as `zh-CN`, `zh_cn` and `cmn-Hans-CN`. */
export const localeKey = ({ language, likelyScript, region, variant }: ParsedTag): string =>
  [language, likelyScript, region, variant].join();

/** True if `wide` names no region and includes `narrow`, as `en` includes `en-GB`. */
export const includesLocale = (wide: ParsedTag, narrow: ParsedTag): boolean =>
  wide.language === narrow.language &&
  wide.variant === narrow.variant &&
  !wide.region &&
  (!wide.script || wide.script === narrow.likelyScript);

function isMainLocale(text: string): boolean {
  const { language, likelyScript, region, variant } = parseTag(text);
  return !variant && region === LanguageResolver.resolve(`${language}-${likelyScript}`).region();
}

/** The closest of `tags`. Of equally close ones, a language's main locale wins, then the first. */
export function bestMatch(
  wanted: string,
  tags: string[],
): { tag: string; distance: number } | null {
  // The matcher falls back on its first entry, and `und` matches nothing.
  const matcher = new LocaleMatcher(['und', ...tags.filter(isMainLocale), ...tags]);
  const { locale, distance } = matcher.match(wanted);
  return distance < NO_MATCH_DISTANCE && tags.includes(locale.id)
    ? { tag: locale.id, distance }
    : null;
}

/** The same among a robot's languages, where the one with most voices comes first. */
export function closestLanguage<T extends { tag: string; voices: unknown[] }>(
  languages: T[],
  wanted: string,
): T | undefined {
  const ranked = [...languages].sort((a, b) => b.voices.length - a.voices.length);
  const tags = ranked.map(({ tag }) => tag);
  const best = bestMatch(wanted, tags);
  return ranked.find(({ tag }) => tag === best?.tag);
}
