import { voicesFor, type Capabilities, type Patch } from '../../../protocol/settings';

/** Keeps the voice if it speaks the language, and else takes the first that does. */
export function languagePatch(
  capabilities: Capabilities,
  voiceId: string,
  language: string,
): Patch {
  const voices = voicesFor(capabilities, language);
  const voice = voices.find(({ id }) => id === voiceId) ?? voices[0];
  return { language, voiceId: voice?.id ?? voiceId };
}
