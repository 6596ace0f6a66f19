/** A robot's settings: the confirmed values under the optimistic changes, and how to change them. */
import { useRecoilValue } from 'recoil';
import type { Patch, ReportedSettings, Settings } from '../../protocol/settings';
import { languageName } from '../i18n/languageNames';
import {
  findLanguage,
  isVoiceWithdrawn,
  offeredLanguages,
  offeredVoices,
  type OfferedVoice,
  type OfferedLanguage,
} from '../robot/settings/offeredLanguages';
import type { SaveState } from '../robot/settings/SettingsSync';
import { voicePatch, type VoicePatch } from '../robot/settings/voiceChoice';
import { retryableSettingsState, settingsState } from './atoms';
import { useCapabilities, useIsOffline } from './robot';
import { useRobotCallback } from './useAccountCallback';

export type { OfferedLanguage, OfferedVoice, SaveState };

export type Setting<K extends keyof Settings> = {
  /** Null if it is not understood; undefined if the robot lacks it or has not been heard yet. */
  value: ReportedSettings[K];
  state: SaveState | undefined;
  disabled: boolean;
  /** The robot's firmware has no such setting. */
  lacking: boolean;
};

export function useSetting<K extends keyof Settings>(deviceId: string, key: K): Setting<K> {
  const { values, states } = useRecoilValue(settingsState(deviceId));
  const value = values?.[key];
  const disabled = useIsOffline(deviceId) || !values;
  return { value, state: states[key], disabled, lacking: !!values && value === undefined };
}

export const useChangeSetting = (deviceId: string): ((patch: Patch) => void) =>
  useRobotCallback(deviceId, (robot, _, patch: Patch) => robot.settings.change(patch));

/** Undefined unless the setting was rolled back and Retry can work now. */
export function useRetrySetting(deviceId: string, key: keyof Settings): (() => void) | undefined {
  const retry = useRobotCallback(deviceId, (robot, _, setting: keyof Settings) =>
    robot.retrySetting(setting),
  );
  const retryable = useRecoilValue(retryableSettingsState(deviceId)).includes(key);
  return retryable ? () => retry(key) : undefined;
}

/** The voice goes with it: the owner's last pick, if that speaks the language. */
export const useChooseLanguage = (deviceId: string): ((tag: string) => void) =>
  useRobotCallback(deviceId, (robot, _, tag: string) => robot.voices.chooseLanguage(tag));

export const useChooseVoice = (deviceId: string): ((voiceId: string) => void) =>
  useRobotCallback(deviceId, (robot, _, voiceId: string) => robot.voices.chooseVoice(voiceId));

/** The voice with the language that choosing it would set. Null if it cannot be chosen. */
export function useVoicePatch(deviceId: string, voiceId: string): VoicePatch | null {
  const { values } = useRecoilValue(settingsState(deviceId));
  return voicePatch({ capabilities: useCapabilities(deviceId), values }, voiceId);
}

type Languages = {
  /** Both are null until the robot's list has arrived. */
  languages: OfferedLanguage[] | null;
  voices: Map<string, OfferedVoice> | null;
  current: OfferedLanguage | undefined;
  /** The robot offers more than the app can list. */
  incomplete: boolean;
};

export function useLanguages(deviceId: string): Languages {
  const capabilities = useCapabilities(deviceId);
  return {
    languages: capabilities && offeredLanguages(capabilities),
    voices: capabilities && offeredVoices(capabilities),
    current: findLanguage(capabilities, useSetting(deviceId, 'language').value),
    incomplete: !!capabilities?.incomplete,
  };
}

export type CurrentVoice = {
  /** Undefined while no list names the voice. Its id is not for owners to read. */
  voiceName: string | undefined;
  /** In the interface language. It needs no list. */
  languageName: string | undefined;
  /** The robot's firmware no longer offers the voice. */
  withdrawn: boolean;
};

export function useCurrentVoice(deviceId: string): CurrentVoice {
  const capabilities = useCapabilities(deviceId);
  const { values } = useRecoilValue(settingsState(deviceId));
  const tag = values?.language;
  return {
    voiceName: capabilities?.voices.find(({ id }) => id === values?.voiceId)?.name,
    languageName: tag ? languageName(tag, findLanguage(capabilities, tag)?.name) : undefined,
    withdrawn: isVoiceWithdrawn({ capabilities, values }),
  };
}

export const useEndWakeTest = (deviceId: string): (() => void) =>
  useRobotCallback(deviceId, robot => robot.wakeWordTest.clear());
