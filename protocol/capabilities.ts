/** A robot's wake words, languages and voices, fetched in small pages over either link. */
import { utf8ToBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';
import { Counter, Id, orAbsent, orNull } from './fields';
import { hashText } from './keys';
import { MAX_CAPABILITIES_BYTES, MAX_CAPABILITY_PAGES } from './limits';
import { Capabilities, capabilityLists, LIST_LIMITS } from './settings';

/** A greeting has the id if it was asked for pages and the robot knows them, or else the lists. */
export const greetingCapabilities = {
  capabilitiesId: orAbsent(Id),
  capabilities: orAbsent(Capabilities),
};

export const CapabilitiesRequest = v.object({
  type: v.literal('capabilities'),
  id: Id,
  page: Counter,
});
export type CapabilitiesRequest = v.InferOutput<typeof CapabilitiesRequest>;

export const CapabilitiesPage = v.object({
  type: v.literal('capabilities'),
  id: Id,
  capabilitiesId: orNull(Id),
  page: orNull(Counter),
  pages: orNull(Counter),
  // The limits apply to the pages together, where a cut can be told.
  ...capabilityLists(),
});
export type CapabilitiesPage = v.InferOutput<typeof CapabilitiesPage>;

type AskPage = (page: number) => Promise<CapabilitiesPage>;
type PageSet = { id?: string; pages: CapabilitiesPage[]; whole: boolean };

const LISTS = ['wakeWords', 'languages', 'voices', 'features'] as const;
const MAX_ATTEMPTS = 3;

/** Null if the robot's lists changed half way. */
async function readPages(askPage: AskPage): Promise<PageSet | null> {
  const pages: CapabilitiesPage[] = [];
  let id: string | undefined;
  let count: number | null = null;
  let bytes = 0;
  while (pages.length < MAX_CAPABILITY_PAGES) {
    const page = await askPage(pages.length);
    id ??= page.capabilitiesId ?? undefined;
    if (page.capabilitiesId !== null && page.capabilitiesId !== id) {
      return null;
    }
    bytes += utf8ToBytes(JSON.stringify(page)).length;
    if (bytes > MAX_CAPABILITIES_BYTES) {
      break;
    }
    pages.push(page);
    count = page.pages ?? count;
    // Without a readable count, an empty page marks the end.
    if (count === null ? LISTS.every(list => page[list].length === 0) : pages.length >= count) {
      return { id, pages, whole: true };
    }
  }
  return { id, pages, whole: false };
}

/** `onCut` is told `pages`, or a list's name, when the robot offers more than the limits allow. */
export async function fetchCapabilities(
  askPage: AskPage,
  onCut?: (what: string) => void,
): Promise<Capabilities> {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const read = await readPages(askPage);
    if (!read) {
      continue;
    }
    const joined = (list: (typeof LISTS)[number]) =>
      read.pages.flatMap<unknown>(page => page[list]);
    const lists = Object.fromEntries(LISTS.map(list => [list, joined(list)]));
    const cuts = Object.entries(LIST_LIMITS)
      .filter(([list, limit]) => (lists[list]?.length ?? 0) > limit)
      .map(([list]) => list)
      .concat(read.whole ? [] : ['pages']);
    cuts.forEach(what => onCut?.(what));
    return v.parse(Capabilities, {
      ...(read.id && { id: read.id }),
      ...lists,
      ...(cuts.length > 0 && { incomplete: true }),
    });
  }
  throw new Error("The robot's capabilities kept changing while they were read");
}

/** Names parsed lists by their content alone, so that robots with the same lists share one copy. */
export function hashCapabilities(capabilities: Capabilities): string {
  const { wakeWords, languages, voices, features, incomplete } = capabilities;
  return hashText(JSON.stringify([wakeWords, languages, voices, features, !!incomplete]));
}
