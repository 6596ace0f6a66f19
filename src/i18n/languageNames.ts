/** Names of languages, from the Unicode CLDR (© Unicode, Inc., under the Unicode License v3). */
import enLanguages from 'cldr-localenames-full/main/en/languages.json';
import enScripts from 'cldr-localenames-full/main/en/scripts.json';
import enRegions from 'cldr-localenames-full/main/en/territories.json';
import zhLanguages from 'cldr-localenames-full/main/zh/languages.json';
import zhScripts from 'cldr-localenames-full/main/zh/scripts.json';
import zhRegions from 'cldr-localenames-full/main/zh/territories.json';
import i18next from 'i18next';
import { parseTag } from '../utils/languageTags';

type Names = Partial<Record<string, string>>;
type LocaleNames = { languages: Names; scripts: Names; territories: Names };

const ENGLISH: LocaleNames = {
  ...enLanguages.main.en.localeDisplayNames,
  ...enScripts.main.en.localeDisplayNames,
  ...enRegions.main.en.localeDisplayNames,
};

/** By interface language. */
const NAMES: Record<string, LocaleNames> = {
  en: ENGLISH,
  zh: {
    ...zhLanguages.main.zh.localeDisplayNames,
    ...zhScripts.main.zh.localeDisplayNames,
    ...zhRegions.main.zh.localeDisplayNames,
  },
};

/** CLDR's keys for other names of one thing, such as Mandarin, Turkey and UK. */
const ALTERNATIVES = ['', '-alt-variant', '-alt-short', '-alt-menu'];

/** As in "Spanish (Mexico)", in the interface language. `ownName` is for one that CLDR lacks. */
export function languageName(tag: string, ownName: string = tag): string {
  const { languages, scripts, territories } = NAMES[i18next.language] ?? ENGLISH;
  const { language, script, region, variant } = parseTag(tag);
  const name = language === 'und' ? undefined : languages[language];
  const details = [
    script && (scripts[script] ?? script),
    region && (territories[region] ?? region),
    variant.charAt(0).toUpperCase() + variant.slice(1),
  ].filter(Boolean);
  if (!name || details.length === 0) {
    return name ?? ownName;
  }
  return i18next.t('choices.detailed', {
    name,
    details: details.join(i18next.t('choices.separator')),
  });
}

/** Every name that an owner may search for, in every interface language. */
export function languageKeywords(tag: string): string {
  const { language, likelyScript, region = '' } = parseTag(tag);
  const keys = [language, `${language}-${region}`, `${language}-${likelyScript}`];
  return Object.values(NAMES)
    .flatMap(({ languages, territories }) =>
      ALTERNATIVES.flatMap(alt => [
        ...keys.map(key => languages[key + alt]),
        territories[region + alt],
      ]),
    )
    .filter(Boolean)
    .join(' ');
}
