/** Voice and language are sent together, so choosing one also settles the other. */
import type { Patch } from '../../../protocol/settings';
import { findLanguage, offeredVoices, type ListsAndValues } from './offeredLanguages';
import type { Failure } from './SettingsSync';

export type VoiceContext = ListsAndValues & {
  /** The voice that the owner last picked, on any phone. */
  pickedVoice?: string;
  /** The voice last used with each language. */
  voiceByLanguage?: Record<string, string>;
};

export type VoicePatch = { voiceId: string; language: string };

const speakersOf = ({ capabilities }: VoiceContext, language: string): string[] =>
  findLanguage(capabilities, language)?.voices.map(({ id }) => id) ?? [];

/** The app notes its own choice of voice before it sends it, so any other is the owner's. */
export const isOwnersPick = (
  { voiceByLanguage }: VoiceContext,
  { voiceId, language }: VoicePatch,
): boolean => voiceByLanguage?.[language] !== voiceId;

/** It counts a pick that is still on its way to the robot. */
export function lastPick(context: VoiceContext): string | undefined {
  const { voiceId, language } = context.values ?? {};
  return voiceId && language && isOwnersPick(context, { voiceId, language })
    ? voiceId
    : context.pickedVoice;
}

/** Takes the first of these that speaks it: the last pick, its last voice, the current one, any. */
export function languagePatch(context: VoiceContext, language: string): VoicePatch | null {
  const { values, voiceByLanguage } = context;
  if (language === values?.language && values.voiceId) {
    return { language, voiceId: values.voiceId };
  }
  const speakers = speakersOf(context, language);
  const preferred = [lastPick(context), voiceByLanguage?.[language], values?.voiceId];
  const voiceId = preferred.find(id => !!id && speakers.includes(id)) ?? speakers[0];
  return voiceId ? { language, voiceId } : null;
}

/** Keeps the language if the voice speaks it, and else takes the first one that it does speak. */
export function voicePatch(context: VoiceContext, voiceId: string): VoicePatch | null {
  const { capabilities, values } = context;
  const { language } = values ?? {};
  // Without the whole list, the voice in use is still known to speak the language in use.
  const isInUse = voiceId === values?.voiceId && (!capabilities || capabilities.incomplete);
  if (language && (isInUse || speakersOf(context, language).includes(voiceId))) {
    return { voiceId, language };
  }
  const spoken = capabilities && offeredVoices(capabilities).get(voiceId)?.language;
  return spoken ? { voiceId, language: spoken.tag } : null;
}

/** What Retry sends: the owner's own choice again, on top of what other phones have set since. */
export function retryPatch(context: VoiceContext, { setting, patch }: Failure): Patch | null {
  const { voiceId, language } = patch;
  if (!voiceId || !language) {
    return patch;
  }
  if (setting !== 'language') {
    const current = context.values?.language ?? language;
    return speakersOf(context, current).includes(voiceId) ? { voiceId, language: current } : null;
  }
  const picked = isOwnersPick(context, { voiceId, language }) ? voiceId : context.pickedVoice;
  const speakers = speakersOf(context, language);
  const kept = [picked, voiceId].find(id => !!id && speakers.includes(id));
  return kept ? { voiceId: kept, language } : languagePatch(context, language);
}
