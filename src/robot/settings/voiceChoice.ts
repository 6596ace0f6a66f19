import type { Failure } from './SettingsSync';
import type { VoiceChooser } from './VoiceChooser';

export const retryPatch = (voices: VoiceChooser, failure: Failure) => voices.retryPatch(failure);
