/** Voice and language are sent together, so choosing one also settles the other. */
import {
  voicesFor,
  type Capabilities,
  type Patch,
  type ReportedSettings,
} from '../../../protocol/settings';
import type { Failure } from './SettingsSync';

export type VoiceContext = {
  capabilities: Capabilities | null;
  values: ReportedSettings | null;
  voiceByLanguage?: Record<string, string>;
};

/** Takes the voice last used with the language, else the current one, else the first that speaks it. */
export function languagePatch(
  { capabilities, values, voiceByLanguage }: VoiceContext,
  language: string,
): Patch | null {
  if (language === values?.language && values.voiceId) {
    return { language, voiceId: values.voiceId };
  }
  const speakers = capabilities ? voicesFor(capabilities, language).map(({ id }) => id) : [];
  const preferred = [voiceByLanguage?.[language], values?.voiceId];
  const voiceId =
    preferred.find(id => !!id && speakers.includes(id)) ?? speakers[0] ?? values?.voiceId;
  return voiceId ? { language, voiceId } : null;
}

/** Keeps the language, so it is null for a voice that does not speak it. */
export function voicePatch({ capabilities, values }: VoiceContext, voiceId: string): Patch | null {
  const spoken = capabilities?.voices.find(({ id }) => id === voiceId)?.languages ?? [];
  const language = values?.language ?? spoken[0];
  return language && spoken.includes(language) ? { voiceId, language } : null;
}

/** What Retry sends: the owner's own choice again, on top of what other phones have set since. */
export function retryPatch(context: VoiceContext, { setting, patch }: Failure): Patch | null {
  const { voiceId, language } = patch;
  if (!voiceId || !language) {
    return patch;
  }
  if (setting !== 'language') {
    return voicePatch(context, voiceId);
  }
  return languagePatch(context, language);
}
