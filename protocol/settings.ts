/** The settings that a robot owns, and the rule that orders snapshots of them. */
import * as v from 'valibot';
import {
  Counter,
  displayText,
  Id,
  integer,
  lenient,
  listOf,
  namedById,
  orAbsent,
  orNull,
  Percent,
  text,
} from './fields';
import { MAX_LANGUAGES, MAX_VOICE_ID_LENGTH, MAX_VOICES, MAX_WAKE_WORDS } from './limits';

/** The speech service's own name for a voice, such as `neural:amy/v2`. */
export const VoiceId = v.pipe(text(MAX_VOICE_ID_LENGTH), v.minLength(1));

export const Settings = v.object({
  wakeWord: text(64),
  voiceId: VoiceId,
  language: Id,
  talkativeness: integer(1, 5),
  speechVolume: Percent,
  idleFaceId: Id,
  danceToMusic: v.boolean(),
  volume: Percent,
  speakerMode: v.boolean(),
});
export type Settings = v.InferOutput<typeof Settings>;

export const Patch = v.pipe(
  v.partial(Settings),
  v.check(patch => Object.keys(patch).length > 0, 'A patch must change at least one setting'),
  v.check(
    patch => (patch.voiceId === undefined) === (patch.language === undefined),
    'voiceId and language must be sent together',
  ),
);
export type Patch = Partial<Settings>;

/** The unit that is ordered and rolled back. Voice and language count as one. */
export type Field = Exclude<keyof Settings, 'language'>;

export const fieldOf = (key: keyof Settings): Field => (key === 'language' ? 'voiceId' : key);

export const keysOf = (patch: Patch): (keyof Settings)[] =>
  Object.keys(patch) as (keyof Settings)[];

/** A setting is absent if the robot lacks it, and null if its value is not understood. */
export type ReportedSettings = { [K in keyof Settings]?: Settings[K] | null };

const reportedEntries = Object.fromEntries(
  Object.entries(Settings.entries).map(([key, schema]) => [
    key,
    v.optional(orNull<unknown>(schema)),
  ]),
) as {
  [K in keyof Settings]: v.OptionalSchema<v.GenericSchema<unknown, Settings[K] | null>, undefined>;
};

export const Snapshot = v.object({ binding: Counter, revision: Counter, ...reportedEntries });
export type Snapshot = v.InferOutput<typeof Snapshot>;

/** The merge rule of phone and backend: within the current binding, the higher revision wins. */
export function supersedes(offered: Snapshot, held: Snapshot | null, binding: number): boolean {
  return offered.binding === binding && (held === null || offered.revision > held.revision);
}

const About = lenient(
  v.record(Id, displayText(160, undefined)),
  value =>
    Object.fromEntries(
      Object.entries(typeof value === 'object' ? (value ?? {}) : {}).filter(([key]) =>
        v.is(Id, key),
      ),
    ) as Record<string, string | undefined>,
);

export const Voice = v.pipe(
  v.object({
    id: VoiceId,
    name: displayText(64, null),
    /** A short description for each interface language, such as `en`. */
    about: About,
    languages: listOf(Id, MAX_LANGUAGES),
  }),
  v.transform(namedById),
);
export type Voice = v.InferOutput<typeof Voice>;

const Language = v.pipe(
  v.object({ tag: Id, name: displayText(64, null) }),
  v.transform(({ tag, name }) => ({ tag, name: name ?? tag })),
);

/** Keeps the first of the entries that share a key, since a list shows each choice once. */
const distinct = <T>(list: v.GenericSchema<unknown, T[]>, keyOf: (entry: T) => string) =>
  v.pipe(
    list,
    v.transform(entries => {
      const seen = new Set<string>();
      return entries.filter(entry => !seen.has(keyOf(entry)) && seen.add(keyOf(entry)));
    }),
  );

export const LIST_LIMITS = {
  wakeWords: MAX_WAKE_WORDS,
  languages: MAX_LANGUAGES,
  voices: MAX_VOICES,
};

export const capabilityLists = (limits: Partial<typeof LIST_LIMITS> = {}) => ({
  // A wake word is sent back as it is, so one that is too long is dropped and not cut.
  wakeWords: distinct(listOf(Settings.entries.wakeWord, limits.wakeWords), word => word),
  languages: distinct(listOf(Language, limits.languages), ({ tag }) => tag),
  voices: distinct(listOf(Voice, limits.voices), ({ id }) => id),
  /** The optional parts of the protocol that the robot has, such as `say_talkativeness`. */
  features: v.optional(listOf(Id), []),
});

export const Capabilities = v.object({
  /** The robot's own name for its lists, which changes whenever they do. */
  id: orAbsent(Id),
  ...capabilityLists(LIST_LIMITS),
  /** The robot offers more than the limits allow. */
  incomplete: orAbsent(v.boolean()),
});
export type Capabilities = v.InferOutput<typeof Capabilities>;
