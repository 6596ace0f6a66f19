/** A robot's settings: the confirmed values under the optimistic changes, and how to change them. */
import { useRecoilValue } from 'recoil';
import type { Capabilities, Patch, ReportedSettings, Settings } from '../../protocol/settings';
import { phoneLocale } from '../i18n';
import type { SaveState } from '../robot/settings/SettingsSync';
import { languagePatch, suggestedLanguage, voicePatch } from '../robot/settings/voiceChoice';
import { retryableSettingsState, settingsState } from './atoms';
import { useCapabilities, useIsOffline } from './robot';
import { useRobotCallback } from './useAccountCallback';

export type { SaveState };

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

export const useHasSettings = (deviceId: string): boolean =>
  useRecoilValue(settingsState(deviceId)).values !== null;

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

/** Voice and language are sent together. The function returns the pair that it sent. */
export const useChooseVoice = (
  deviceId: string,
): ((choice: { voiceId: string } | { language: string }) => Patch | null | undefined) =>
  useRobotCallback(deviceId, (robot, _, choice: { voiceId: string } | { language: string }) => {
    const patch =
      'voiceId' in choice
        ? voicePatch(robot.voiceContext, choice.voiceId)
        : languagePatch(robot.voiceContext, choice.language);
    if (patch) {
      robot.settings.change(patch);
    }
    return patch;
  });

/** The phone's language, if the robot offers it and speaks another. */
export function useSuggestedLanguage(deviceId: string): Capabilities['languages'][number] | null {
  const { values } = useRecoilValue(settingsState(deviceId));
  return suggestedLanguage({ capabilities: useCapabilities(deviceId), values }, phoneLocale);
}
