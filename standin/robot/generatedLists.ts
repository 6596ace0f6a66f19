/**
 * Lists of any size with a speech service's habits: sorted by tag, locales that share one name,
 * long ids, no descriptions, and names that several voices bear.
 */
import type { Capabilities, Voice } from '../../protocol/settings';
import { EXTRA_LANGUAGES } from './extraLanguages';
import { CAPABILITIES } from './firmwareData';

const VOICES_PER_LANGUAGE = 5;
/** Paired with every language once the usual locales have run out. */
const FURTHER_REGIONS = 'US CA GB AU NZ SG ZA AE IE'.split(' ');

// 25 and 19 share no factor, so counting through both gives 475 names before one repeats.
const NAME_STARTS =
  'Al Bel Cor Dar El Fen Gal Hal Il Jor Kal Lor Mar Nor Or Per Ros Sel Tal Val Wil Yar Zan Am Cal'.split(
    ' ',
  );
const NAME_ENDS = 'a o ia en is ina on ie ette us ara io ena an ix ora y et ika'.split(' ');
const MODELS = ['Neural', 'Standard', 'Expressive', 'Compact', 'Classic'];

const cycle = <T>(list: T[], index: number): T => list[index % list.length] as T;

/** Every language's first locale comes before any language's second. */
function extraLocales(): Capabilities['languages'] {
  const ranked = Object.entries(EXTRA_LANGUAGES).flatMap(([language, { name, locales }]) => [
    ...locales.split(' ').map((rest, rank) => ({ tag: `${language}-${rest}`, name, rank })),
    ...FURTHER_REGIONS.map((rest, at) => ({ tag: `${language}-${rest}`, name, rank: 100 + at })),
  ]);
  return ranked.sort((a, b) => a.rank - b.rank).map(({ tag, name }) => ({ tag, name }));
}

function generatedVoice(index: number, tag: string): Voice {
  // Now and then a voice bears its neighbour's name, as two models of one speaker do.
  const namesake = index % 40 === 0;
  const nameIndex = namesake ? index - 1 : index;
  const name = cycle(NAME_STARTS, nameIndex) + cycle(NAME_ENDS, nameIndex);
  const model = MODELS[Math.floor(index / (NAME_STARTS.length * NAME_ENDS.length))];
  const id = `${tag}-${name}${model}${namesake ? ':studio/v2' : ''}`;
  return { id, name, about: {}, languages: [tag] };
}

export function generatedLists(voiceCount: number): Capabilities {
  const usual = CAPABILITIES.voices;
  if (voiceCount === usual.length) {
    return CAPABILITIES;
  }
  const languages = [...CAPABILITIES.languages, ...extraLocales()]
    .filter(({ tag }, at, all) => all.findIndex(other => other.tag === tag) === at)
    .slice(0, Math.max(CAPABILITIES.languages.length, voiceCount / VOICES_PER_LANGUAGE));
  // English takes one voice in five, so that one language has a long list.
  const tagOf = (index: number): string =>
    index % VOICES_PER_LANGUAGE === 2
      ? 'en-US'
      : cycle(languages, Math.floor((index - 1) / VOICES_PER_LANGUAGE)).tag;
  const voices = Array.from(
    { length: voiceCount },
    (_, index) => usual[index] ?? generatedVoice(index, tagOf(index)),
  );
  return { ...CAPABILITIES, languages: languages.sort((a, b) => (a.tag < b.tag ? -1 : 1)), voices };
}
