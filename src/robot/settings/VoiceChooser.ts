/** Voice and language are sent together, so choosing one also settles the other. */
import type { Capabilities, Patch, ReportedSettings } from '../../../protocol/settings';
import type { Observable } from '../../utils/Observable';
import type { Remembered } from '../robotCache';
import type { Failure, SettingsSync } from './SettingsSync';
import { voiceIndex, type OfferedLanguage } from './voiceIndex';

export type VoicePatch = { voiceId: string; language: string };

/** They are stored with each status report, so they must stay small. */
const REMEMBERED_LANGUAGES = 12;

export class VoiceChooser {
  constructor(
    private readonly settings: SettingsSync,
    private readonly capabilities: Observable<Capabilities | null>,
    private readonly remembered: Observable<Remembered>,
  ) {
    settings.confirmed.subscribe(snapshot => {
      if (this.isNewPick(snapshot)) {
        this.remember(snapshot, snapshot.voiceId);
      }
    });
  }

  /** The robot's closest language to the phone's, unless it already speaks one as close. */
  suggest(phoneLocale: string): OfferedLanguage | undefined {
    const inUse = this.shown?.language;
    const index = voiceIndex(this.capabilities.value);
    return inUse === undefined ? undefined : index?.closestTo(phoneLocale, inUse);
  }

  chooseVoice(patch: VoicePatch): void {
    // The robot's confirmation would not tell this pick from the app's own choice.
    if (this.remembered.value.voiceByLanguage?.[patch.language] === patch.voiceId) {
      this.remember(patch, patch.voiceId);
    }
    this.settings.change(patch);
  }

  chooseLanguage(language: string): void {
    const patch = this.languagePatch(language);
    if (patch) {
      this.remember(patch, this.lastPick);
      this.settings.change(patch);
    }
  }

  /** Null for the language in use, and for one that no voice speaks. */
  languagePatch(language: string): VoicePatch | null {
    const lastUsed = this.remembered.value.voiceByLanguage?.[language];
    const first = this.find(language)?.voices[0]?.id;
    return this.find(language) === this.find(this.shown?.language)
      ? null
      : this.firstThatSpeaks(language, [this.lastPick, lastUsed, this.shown?.voiceId, first]);
  }

  /** What Retry sends: the owner's own choice again, on top of what other phones have set since. */
  retryPatch({ setting, patch }: Failure): Patch | null {
    const { voiceId, language } = patch;
    if (!voiceId || !language) {
      return patch;
    }
    if (setting !== 'language') {
      return this.firstThatSpeaks(this.shown?.language ?? language, [voiceId]);
    }
    const pick = this.isNewPick(patch) ? voiceId : this.remembered.value.pickedVoice;
    return this.firstThatSpeaks(language, [pick, voiceId]) ?? this.languagePatch(language);
  }

  private get shown(): ReportedSettings | null {
    return this.settings.view.value.values;
  }

  /** It counts a pick that is still on its way to the robot. */
  private get lastPick(): string | undefined {
    return this.isNewPick(this.shown) ? this.shown.voiceId : this.remembered.value.pickedVoice;
  }

  private find(language: ReportedSettings['language']): OfferedLanguage | undefined {
    return voiceIndex(this.capabilities.value)?.find(language);
  }

  private firstThatSpeaks(language: string, ids: ReportedSettings['voiceId'][]): VoicePatch | null {
    const voiceId = ids.find(wanted => this.find(language)?.voices.some(({ id }) => id === wanted));
    return voiceId ? { voiceId, language } : null;
  }

  /** The app notes its own choice before it sends it, so any other is the owner's, on any phone. */
  private isNewPick<T extends ReportedSettings | null>(values: T): values is T & VoicePatch {
    const { voiceId, language } = values ?? {};
    return !!voiceId && !!language && this.remembered.value.voiceByLanguage?.[language] !== voiceId;
  }

  private remember({ voiceId, language }: VoicePatch, pickedVoice: string | undefined): void {
    const others = Object.entries(this.remembered.value.voiceByLanguage ?? {})
      .filter(([tag]) => tag !== language)
      .slice(1 - REMEMBERED_LANGUAGES);
    const voiceByLanguage = { ...Object.fromEntries(others), [language]: voiceId };
    this.remembered.update({ voiceByLanguage, pickedVoice });
  }
}
