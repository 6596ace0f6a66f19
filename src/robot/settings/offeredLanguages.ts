import type { VoiceChooser } from './VoiceChooser';

export const suggestedLanguage = (voices: VoiceChooser, locale: string) => voices.suggest(locale);
