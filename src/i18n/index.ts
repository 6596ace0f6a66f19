/** Interface text, in the phone's language. */
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import type { Names } from '../../protocol/catalog/drawing';
import { en } from './en';
import { zh } from './zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type InterfaceLanguage = keyof Names;

const phoneLocale = Intl.DateTimeFormat().resolvedOptions().locale;

i18next.use(initReactI18next).init({
  lng: phoneLocale.startsWith('zh') ? 'zh' : 'en',
  resources: { en: { translation: en }, zh: { translation: zh } },
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});

/** For the names that come with the catalogue and the robot. */
export function useInterfaceLanguage(): InterfaceLanguage {
  return useTranslation().i18n.language as InterfaceLanguage;
}
