/** Sends the owner's choice of voice or language, and remembers which voices they picked. */
import type { Capabilities, Snapshot } from '../../../protocol/settings';
import type { Observable } from '../../utils/Observable';
import type { Remembered } from '../robotCache';
import type { SettingsSync } from './SettingsSync';
import {
  isOwnersPick,
  languagePatch,
  lastPick,
  voicePatch,
  type VoiceContext,
  type VoicePatch,
} from './voiceChoice';

/** They are stored with each status report, so they must stay small. */
const REMEMBERED_LANGUAGES = 12;

export class VoiceChooser {
  constructor(
    private readonly settings: SettingsSync,
    private readonly capabilities: Observable<Capabilities | null>,
    private readonly remembered: Observable<Remembered>,
  ) {
    settings.confirmed.subscribe(snapshot => this.handleConfirmed(snapshot));
  }

  get context(): VoiceContext {
    const { pickedVoice, voiceByLanguage } = this.remembered.value;
    const { values } = this.settings.view.value;
    return { capabilities: this.capabilities.value, values, pickedVoice, voiceByLanguage };
  }

  chooseLanguage(language: string): void {
    const { context } = this;
    const patch = languagePatch(context, language);
    if (patch && language !== context.values?.language) {
      this.remember(patch, lastPick(context));
      this.settings.change(patch);
    }
  }

  chooseVoice(voiceId: string): void {
    const { context } = this;
    const patch = voicePatch(context, voiceId);
    if (!patch) {
      return;
    }
    // The robot's confirmation would not tell this pick from the app's own choice.
    if (!isOwnersPick(context, patch)) {
      this.remember(patch, voiceId);
    }
    this.settings.change(patch);
  }

  private handleConfirmed(snapshot: Snapshot | null): void {
    const { voiceId, language } = snapshot ?? {};
    if (voiceId && language && isOwnersPick(this.context, { voiceId, language })) {
      this.remember({ voiceId, language }, voiceId);
    }
  }

  private remember({ voiceId, language }: VoicePatch, pickedVoice: string | undefined): void {
    const others = Object.entries(this.remembered.value.voiceByLanguage ?? {})
      .filter(([tag]) => tag !== language)
      .slice(1 - REMEMBERED_LANGUAGES);
    const voiceByLanguage = { ...Object.fromEntries(others), [language]: voiceId };
    this.remembered.update({ voiceByLanguage, pickedVoice });
  }
}
