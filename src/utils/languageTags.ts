/** What language tags mean, by Unicode CLDR's aliases, likely subtags and language matching. */
import { LanguageResolver } from '@phensley/locale';
import { LocaleMatcher } from '@phensley/locale-matcher';

type ParsedTag = {
  language: string;
  script?: string;
  region?: string;
  /** Whatever follows the region, such as a dialect. */
  variant: string;
  /** The script that the tag names or implies. */
  likelyScript: string;
};

const UP_TO_REGION = /^[a-z]{2,8}(-[a-z]{3})?(-[a-z]{4})?(-[a-z]{2}|-\d{3})?(-|$)/;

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

const includes = (wide: ParsedTag, narrow: ParsedTag): boolean =>
  !wide.region && (!wide.script || wide.script === narrow.likelyScript);

/** True if one names no region and includes the other, as `en` includes `en-GB`. */
export const overlaps = (a: ParsedTag, b: ParsedTag): boolean =>
  a.language === b.language && a.variant === b.variant && (includes(a, b) || includes(b, a));

/** Puts `de-DE` before `de-AT`, and otherwise keeps the order. */
export function mainLocalesFirst<T extends { tag: string }>(locales: T[]): T[] {
  const main = locales.filter(({ tag }) => {
    const { language, likelyScript, region, variant } = parseTag(tag);
    return !variant && region === LanguageResolver.resolve(`${language}-${likelyScript}`).region();
  });
  return [...new Set([...main, ...locales])];
}

/** The first of the closest locales. There is none unless it is closer than `toBeat`. */
export function bestMatch<T extends { tag: string }>(
  wanted: string,
  locales: T[],
  toBeat: string = 'und',
): T | undefined {
  // The matcher's first entry wins ties, and is what it falls back on.
  const { id } = new LocaleMatcher([toBeat, ...locales.map(({ tag }) => tag)]).match(wanted).locale;
  return id === toBeat ? undefined : locales.find(({ tag }) => tag === id);
}
