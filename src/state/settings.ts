/** A robot's settings: the confirmed values under the optimistic changes, and how to change them. */
import { useMemo } from 'react';
import { useRecoilValue } from 'recoil';
import type { Patch, ReportedSettings, Settings } from '../../protocol/settings';
import { phoneLocale } from '../i18n';
import { languageName } from '../i18n/languageNames';
import {
  findLanguage,
  isVoiceWithdrawn,
  suggestedLanguage,
} from '../robot/settings/offeredLanguages';
import type { SaveState } from '../robot/settings/SettingsSync';
import { languagePatch, voicePatch } from '../robot/settings/voiceChoice';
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

/** The robot's best language for the phone's, unless it already speaks one as close. */
export function useSuggestedLanguage(deviceId: string): { tag: string; name: string } | null {
  const capabilities = useCapabilities(deviceId);
  const current = useSetting(deviceId, 'language').value;
  return useMemo(() => {
    const best = suggestedLanguage({ capabilities, values: { language: current } }, phoneLocale);
    return best ? { tag: best.tag, name: languageName(best.tag, best.name) } : null;
  }, [capabilities, current]);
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
