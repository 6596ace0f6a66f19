/** Interface text, in the phone's language. */
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { zh } from './zh';
import { zhCatalog } from './zh/catalog';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

type CatalogType = 'face' | 'dance' | 'accessory';

type Language = {
  /** The first part of a locale, as `zh` is of `zh-Hans-CN`. */
  code: string;
  text: typeof en;
  /** Names by `type/id`. The catalogue's own names are English. */
  catalog?: Record<`${CatalogType}/${string}`, string>;
};

const DEFAULT_LANGUAGE: Language = { code: 'en', text: en };

/** A new interface language is one folder of text and one row here. */
export const LANGUAGES: Language[] = [
  DEFAULT_LANGUAGE,
  { code: 'zh', text: zh, catalog: zhCatalog },
];

export const phoneLocale = Intl.DateTimeFormat().resolvedOptions().locale;

function languageFor(locale: string): Language {
  return LANGUAGES.find(({ code }) => code === locale.split('-')[0]) ?? DEFAULT_LANGUAGE;
}

i18next.use(initReactI18next).init({
  lng: languageFor(phoneLocale).code,
  resources: Object.fromEntries(LANGUAGES.map(({ code, text }) => [code, { translation: text }])),
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});

/** A catalogue item's name in the interface language, or else the name that it came with. */
export function catalogName(type: CatalogType, id: string, givenName: string): string {
  return languageFor(i18next.language).catalog?.[`${type}/${id}`] ?? givenName;
}

/** Picks from texts that the robot gives by language code, such as a voice's description. */
export function pickTranslation(texts: Partial<Record<string, string>>): string | undefined {
  return texts[i18next.language] ?? texts[DEFAULT_LANGUAGE.code];
}
