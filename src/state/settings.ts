/** A robot's settings: the confirmed values under the optimistic changes, and how to change them. */
import { useMemo } from 'react';
import { useRecoilValue } from 'recoil';
import type { Patch, Settings } from '../../protocol/settings';
import { languageName } from '../i18n/languageNames';
import type { SaveState } from '../robot/settings/SettingsSync';
import type { VoicePatch } from '../robot/settings/VoiceChooser';
import { voiceIndex, type VoiceIndex } from '../robot/settings/voiceIndex';
import { settingState, type SettingState } from './atoms';
import { useCapabilities } from './robot';
import { useRobotCallback } from './useAccountCallback';

export type { SaveState, VoiceIndex, VoicePatch };

export const useSetting = <K extends keyof Settings>(deviceId: string, key: K) =>
  useRecoilValue(settingState(`${deviceId}/${key}`)) as SettingState<K>;

export const useChangeSetting = (deviceId: string): ((patch: Patch) => void) =>
  useRobotCallback(deviceId, (robot, _, patch: Patch) => robot.settings.change(patch));

/** Undefined unless the setting was rolled back and Retry can work now. */
export function useRetrySetting(deviceId: string, key: keyof Settings): (() => void) | undefined {
  const retry = useRobotCallback(deviceId, (robot, _, setting: keyof Settings) =>
    robot.retrySetting(setting),
  );
  return useSetting(deviceId, key).retryable ? () => retry(key) : undefined;
}

/** The voice goes with it: the owner's last pick, if that speaks the language. */
export const useChooseLanguage = (deviceId: string): ((tag: string) => void) =>
  useRobotCallback(deviceId, (robot, _, tag: string) => robot.voices.chooseLanguage(tag));

export const useChooseVoice = (deviceId: string): ((patch: VoicePatch) => void) =>
  useRobotCallback(deviceId, (robot, _, patch: VoicePatch) => robot.voices.chooseVoice(patch));

/** Undefined until the robot's lists have arrived. */
export const useVoiceIndex = (deviceId: string): VoiceIndex | undefined =>
  voiceIndex(useCapabilities(deviceId));

type CurrentVoice = {
  /** Undefined while no list names the voice. Its id is not for owners to read. */
  voiceName: string | undefined;
  /** In the interface language. It needs no list. */
  languageName: string | undefined;
  /** The robot's whole list is known, and no longer has the voice in that language. */
  withdrawn: boolean;
};

export function useCurrentVoice(deviceId: string): CurrentVoice {
  const index = useVoiceIndex(deviceId);
  const voiceId = useSetting(deviceId, 'voiceId').value;
  const tag = useSetting(deviceId, 'language').value;
  const voice = index?.lists.voices.find(({ id }) => id === voiceId);
  const language = index?.find(tag);
  const isOffered = !!voice && (!tag || !!language?.voices.includes(voice));
  return {
    voiceName: voice?.name,
    languageName: useMemo(
      () => (tag ? languageName(tag, language?.name) : undefined),
      [tag, language],
    ),
    withdrawn: !!voiceId && !!index && !index.lists.incomplete && !isOffered,
  };
}

export const useEndWakeTest = (deviceId: string): (() => void) =>
  useRobotCallback(deviceId, robot => robot.wakeWordTest.clear());
