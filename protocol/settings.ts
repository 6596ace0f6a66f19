/** The settings that a robot owns, and the rule that orders snapshots of them. */
import * as v from 'valibot';
import { Counter, Id, integer, Percent, text } from './fields';

export const Settings = v.object({
  wakeWord: text(64),
  voiceId: Id,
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

export const Snapshot = v.object({ binding: Counter, revision: Counter, ...Settings.entries });
export type Snapshot = v.InferOutput<typeof Snapshot>;

/** The merge rule of phone and backend: within the current binding, the higher revision wins. */
export function supersedes(offered: Snapshot, held: Snapshot | null, binding: number): boolean {
  return offered.binding === binding && (held === null || offered.revision > held.revision);
}

export const Voice = v.object({
  id: Id,
  name: text(64),
  /** A short description for each interface language, such as `en`. */
  about: v.record(Id, text(160)),
  languages: v.array(Id),
});
export type Voice = v.InferOutput<typeof Voice>;

export const Capabilities = v.object({
  wakeWords: v.array(text(64)),
  languages: v.array(v.object({ tag: Id, name: text(64) })),
  voices: v.array(Voice),
});
export type Capabilities = v.InferOutput<typeof Capabilities>;

export function voicesFor(capabilities: Capabilities, language: string): Voice[] {
  return capabilities.voices.filter(voice => voice.languages.includes(language));
}
