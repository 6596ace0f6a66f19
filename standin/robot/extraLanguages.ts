/** Languages for a robot with many voices. Names are from CLDR; greetings are model-translated. */

type Language = {
  /** A speech service gives every locale of a language this one name. */
  name: string;
  /** What follows the language in each of its tags. */
  locales: string;
  /** All that the stand-in can say in a language that has no script in speech.ts. */
  greeting?: string;
};

export const EXTRA_LANGUAGES: Record<string, Language> = {
  fr: { name: 'français', locales: 'FR CA BE CH LU SN CI MA', greeting: 'Bonjour' },
  en: { name: 'English', locales: 'GB AU CA IE IN NZ ZA SG NG KE PH HK TZ GH JM PK' },
  es: {
    name: 'español',
    locales: 'MX AR CO CL PE VE EC UY BO PY CR PA GT HN NI SV DO CU PR US GQ',
  },
  zh: { name: '中文', locales: 'TW HK CN-sichuan CN-liaoning' },
  de: { name: 'Deutsch', locales: 'AT CH LU' },
  tr: { name: 'Türkçe', locales: 'TR', greeting: 'Merhaba' },
  ar: {
    name: 'العربية',
    locales: 'SA EG AE MA DZ TN JO LB IQ KW QA OM BH LY SY YE',
    greeting: 'مرحبًا',
  },
  he: { name: 'עברית', locales: 'IL', greeting: 'שלום' },
  ja: { name: '日本語', locales: 'JP', greeting: 'こんにちは' },
  pt: { name: 'português', locales: 'BR PT AO MZ', greeting: 'Olá' },
  it: { name: 'italiano', locales: 'IT CH', greeting: 'Ciao' },
  ko: { name: '한국어', locales: 'KR', greeting: '안녕하세요' },
  nl: { name: 'Nederlands', locales: 'NL BE', greeting: 'Hallo' },
  sr: { name: 'српски', locales: 'RS Latn-RS', greeting: 'Здраво' },
  pl: { name: 'polski', locales: 'PL', greeting: 'Cześć' },
  ru: { name: 'русский', locales: 'RU', greeting: 'Привет' },
  sv: { name: 'svenska', locales: 'SE FI', greeting: 'Hej' },
  da: { name: 'dansk', locales: 'DK', greeting: 'Hej' },
  nb: { name: 'norsk bokmål', locales: 'NO', greeting: 'Hei' },
  fi: { name: 'suomi', locales: 'FI', greeting: 'Hei' },
  cs: { name: 'čeština', locales: 'CZ', greeting: 'Ahoj' },
  el: { name: 'Ελληνικά', locales: 'GR', greeting: 'Γεια σου' },
  hu: { name: 'magyar', locales: 'HU', greeting: 'Szia' },
  ro: { name: 'română', locales: 'RO', greeting: 'Salut' },
  uk: { name: 'українська', locales: 'UA', greeting: 'Привіт' },
  hi: { name: 'हिन्दी', locales: 'IN', greeting: 'नमस्ते' },
  bn: { name: 'বাংলা', locales: 'BD IN', greeting: 'হ্যালো' },
  ta: { name: 'தமிழ்', locales: 'IN LK MY SG', greeting: 'வணக்கம்' },
  th: { name: 'ไทย', locales: 'TH', greeting: 'สวัสดี' },
  vi: { name: 'Tiếng Việt', locales: 'VN', greeting: 'Xin chào' },
  id: { name: 'Indonesia', locales: 'ID', greeting: 'Halo' },
  ms: { name: 'Melayu', locales: 'MY SG', greeting: 'Helo' },
  fil: { name: 'Filipino', locales: 'PH', greeting: 'Kumusta' },
  sw: { name: 'Kiswahili', locales: 'KE TZ', greeting: 'Habari' },
  fa: { name: 'فارسی', locales: 'IR', greeting: 'سلام' },
  ur: { name: 'اردو', locales: 'PK IN', greeting: 'سلام' },
  bg: { name: 'български', locales: 'BG', greeting: 'Здравей' },
  hr: { name: 'hrvatski', locales: 'HR', greeting: 'Bok' },
  sk: { name: 'slovenčina', locales: 'SK', greeting: 'Ahoj' },
  ca: { name: 'català', locales: 'ES', greeting: 'Hola' },
  lt: { name: 'lietuvių', locales: 'LT', greeting: 'Labas' },
};
