/** The lists that a stand-in offers: what it accepts from them, and their pages. */
import { Buffer } from 'buffer';
import * as v from 'valibot';
import type { CapabilitiesPage, CapabilitiesRequest } from '../../protocol/capabilities';
import { hashText } from '../../protocol/keys';
import type { Capabilities, Settings } from '../../protocol/settings';
import type { Controls } from './controls';
import { CAPABILITIES, DEFAULT_SETTINGS } from './firmwareData';
import { generatedLists } from './generatedLists';

type Lists = Pick<Capabilities, 'wakeWords' | 'languages' | 'voices' | 'features'>;

/** The least that the robot needs to speak in a voice. The app's limits do not bind it. */
const UsableVoice = v.object({
  id: v.string(),
  name: v.fallback(v.optional(v.string()), undefined),
  languages: v.array(v.unknown()),
});
type UsableVoice = v.InferOutput<typeof UsableVoice>;

/** Leaves room in 2 KB for the rest of a page. */
const PAGE_ENTRY_BYTES = 1850;

const byteLength = (value: unknown): number => Buffer.byteLength(JSON.stringify(value));
const emptyLists = (): Lists => ({ wakeWords: [], languages: [], voices: [], features: [] });
const plainTag = (tag: unknown): string => `${String(tag).toLowerCase().replaceAll('_', '-')}-`;

/** A voice that says `en` or `en-us` speaks the list's `en-US`. */
const speaks = ({ languages }: UsableVoice, tag: string): boolean =>
  languages
    .map(plainTag)
    .some(spoken => plainTag(tag).startsWith(spoken) || spoken.startsWith(plainTag(tag)));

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
  private static readonly byLists = new WeakMap<object, VoiceLibrary>();

  readonly id: string;
  private readonly pages: Lists[];
  private readonly voices: UsableVoice[];

  private constructor(readonly lists: Lists) {
    this.id = hashText(JSON.stringify(lists)).slice(0, 8);
    this.pages = cutIntoPages(lists);
    this.voices = lists.voices.flatMap(voice =>
      v.is(UsableVoice, voice) ? [v.parse(UsableVoice, voice)] : [],
    );
  }

  static of({ capabilities, voiceCount }: Controls): VoiceLibrary {
    const { byLists, bySize } = VoiceLibrary;
    if (capabilities) {
      const lists = { ...CAPABILITIES, ...capabilities } as Lists;
      byLists.set(capabilities, byLists.get(capabilities) ?? new VoiceLibrary(lists));
      return byLists.get(capabilities) as VoiceLibrary;
    }
    bySize.set(voiceCount, bySize.get(voiceCount) ?? new VoiceLibrary(generatedLists(voiceCount)));
    return bySize.get(voiceCount) as VoiceLibrary;
  }

  /** The usual defaults, or the nearest that these lists have. */
  get factorySettings(): Settings {
    const { wakeWord, voiceId, language } = DEFAULT_SETTINGS;
    const { wakeWords } = this.lists;
    const english =
      this.findVoice(voiceId, language) ??
      this.voices.find(({ id }) => this.findVoice(id, language));
    const voice = english ?? this.voices[0];
    return {
      ...DEFAULT_SETTINGS,
      wakeWord: wakeWords.includes(wakeWord) ? wakeWord : (wakeWords[0] ?? wakeWord),
      voiceId: voice?.id ?? voiceId,
      language: english ? language : String(voice?.languages[0] ?? language),
    };
  }

  /** Like firmware, it knows a tag only as its own lists spell it. */
  findVoice(voiceId: string, language: string): UsableVoice | undefined {
    const listed = this.lists.languages.some(entry => entry?.tag === language);
    return this.voices.find(
      voice =>
        voice.id === voiceId &&
        (voice.languages.includes(language) || (listed && speaks(voice, language))),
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
}
