/** The stand-in's capabilities at any size, and the ways in which it sends them. */
import { Buffer } from 'buffer';
import type { CapabilitiesPage, CapabilitiesRequest } from '../../protocol/capabilities';
import { hashText } from '../../protocol/keys';
import { MAX_MESSAGE_BYTES } from '../../protocol/limits';
import type { Capabilities, Voice } from '../../protocol/settings';
import { EXTRA_LANGUAGES } from './extraLanguages';
import { CAPABILITIES } from './firmwareData';

type Lists = Omit<Capabilities, 'id'>;

const VOICES_PER_LANGUAGE = 5;
/** Leaves room in 1 KB for the rest of a page. */
const PAGE_ENTRY_BYTES = 820;

// 25 and 24 share no factor, so counting through both gives 600 different names.
const NAME_STARTS =
  'Al Bel Cor Dar El Fen Gal Hal Il Jor Kal Lor Mar Nor Or Per Ros Sel Tal Val Wil Yar Zan Am Cal'.split(
    ' ',
  );
const NAME_ENDS =
  'a o ia en is ina on ie ette us ara io ena an ix ora y et ika as elle in ita eo'.split(' ');
const DESCRIPTIONS = [
  { en: 'Calm and even', zh: '平稳沉着' },
  { en: 'Crisp and precise', zh: '干脆利落' },
  { en: 'Gentle and low', zh: '温和低柔' },
  { en: 'Playful and light', zh: '俏皮轻盈' },
  { en: 'Dry and witty', zh: '机智幽默' },
  { en: 'Rich and slow', zh: '醇厚舒缓' },
  { en: 'Young and eager', zh: '年轻热切' },
];

const cycle = <T>(list: T[], index: number): T => list[index % list.length] as T;
const byteLength = (value: unknown): number => Buffer.byteLength(JSON.stringify(value));
const emptyLists = (): Lists => ({ wakeWords: [], languages: [], voices: [], features: [] });

function listsOf(voiceCount: number): Lists {
  const extra = Object.entries(EXTRA_LANGUAGES).map(([tag, name]) => ({ tag, name }));
  const languages = [...CAPABILITIES.languages, ...extra].slice(
    0,
    Math.max(CAPABILITIES.languages.length, Math.floor(voiceCount / VOICES_PER_LANGUAGE)),
  );
  const generated = (index: number): Voice => {
    const name = cycle(NAME_STARTS, index) + cycle(NAME_ENDS, index);
    const { tag } = cycle(languages, Math.floor(index / VOICES_PER_LANGUAGE));
    // Every fourth also speaks English, so that one language has a long list.
    const spoken = new Set(index % 4 === 0 ? [tag, 'en-US'] : [tag]);
    return {
      id: name.toLowerCase(),
      name,
      about: cycle(DESCRIPTIONS, index),
      languages: [...spoken],
    };
  };
  const voices = Array.from(
    { length: voiceCount },
    (_, index) => CAPABILITIES.voices[index] ?? generated(index),
  );
  return { ...CAPABILITIES, languages, voices };
}

function cutIntoPages(lists: Lists): Lists[] {
  let page = emptyLists();
  const pages = [page];
  let bytes = 0;
  for (const name of ['features', 'wakeWords', 'languages', 'voices'] as const) {
    for (const entry of lists[name]) {
      const size = byteLength(entry) + 1;
      if (bytes + size > PAGE_ENTRY_BYTES) {
        page = emptyLists();
        pages.push(page);
        bytes = 0;
      }
      (page[name] as unknown[]).push(entry);
      bytes += size;
    }
  }
  return pages;
}

export class VoiceLibrary {
  private static readonly bySize = new Map<number, VoiceLibrary>();

  readonly id: string;
  private readonly pages: Lists[];

  private constructor(readonly lists: Lists) {
    this.id = hashText(JSON.stringify(lists)).slice(0, 8);
    this.pages = cutIntoPages(lists);
  }

  static ofSize(voiceCount: number): VoiceLibrary {
    const library = VoiceLibrary.bySize.get(voiceCount) ?? new VoiceLibrary(listsOf(voiceCount));
    VoiceLibrary.bySize.set(voiceCount, library);
    return library;
  }

  findVoice(voiceId: string, language: string): Voice | undefined {
    return this.lists.voices.find(
      ({ id, languages }) => id === voiceId && languages.includes(language),
    );
  }

  page({ id, page }: CapabilitiesRequest): CapabilitiesPage {
    const lists = this.pages[page] ?? emptyLists();
    return {
      type: 'capabilities',
      id,
      capabilitiesId: this.id,
      page,
      pages: this.pages.length,
      ...lists,
    };
  }

  /** As much as fits in one message beside `greeting`, always with the voice in use. */
  fittedBeside(greeting: object, currentVoiceId: string): Capabilities {
    const fits = (capabilities: Capabilities): boolean =>
      byteLength({ ...greeting, capabilities }) <= MAX_MESSAGE_BYTES;
    let capabilities: Capabilities = { id: this.id, ...this.lists };
    let count = this.lists.voices.length;
    while (count > 0 && !fits(capabilities)) {
      count = Math.floor(count * 0.95);
      const voices = this.lists.voices.filter(
        ({ id }, index) => index < count || id === currentVoiceId,
      );
      const spoken = new Set(voices.flatMap(voice => voice.languages));
      const languages = this.lists.languages.filter(({ tag }) => spoken.has(tag));
      capabilities = { ...this.lists, voices, languages };
    }
    return capabilities;
  }
}
