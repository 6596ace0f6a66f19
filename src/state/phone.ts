/** State that belongs to the phone and outlives a sign-in. */
import { useCallback, useEffect, useState } from 'react';
import { useRecoilValue } from 'recoil';
import { useController } from '../context/ControllerContext';
import { ignore } from '../utils/problem';
import type { TrafficLine } from '../utils/traffic';
import {
  backendStatusState,
  drivingBannerState,
  foregroundState,
  preferencesState,
  tappedNoticeState,
  trafficState,
} from './atoms';

export const useIsInForeground = (): boolean => useRecoilValue(foregroundState);

export const useTraffic = (): TrafficLine[] => useRecoilValue(trafficState);

export const useServerUrl = (): string => useController().preferences.serverUrl;

export function useDrivingBanner(): { shown: boolean; dismiss: () => void } {
  const { drivingReminder } = useController();
  return { shown: useRecoilValue(drivingBannerState), dismiss: () => drivingReminder.dismiss() };
}

/** The setter resolves false if the system does not allow notifications. */
export function useNotificationsEnabled(): [boolean, (on: boolean) => Promise<boolean>] {
  const controller = useController();
  return [useRecoilValue(preferencesState).notifications, on => controller.setNotifications(on)];
}

/** The robot of a tapped notice, and how to mark the tap as handled. */
export function useTappedNotice(): [string | null, () => void] {
  const { tappedNotice } = useController();
  return [
    useRecoilValue(tappedNoticeState),
    useCallback(() => tappedNotice.set(null), [tappedNotice]),
  ];
}

/** Null until the backend has given one. It is asked again when it comes back. */
export function usePrivacyPolicyUrl(): string | null {
  const controller = useController();
  const backendIsUp = useRecoilValue(backendStatusState) === 'up';
  const [url, setUrl] = useState<string | null>(null);
  useEffect(() => {
    controller.fetchPrivacyPolicyUrl().then(setUrl, ignore);
  }, [controller, backendIsUp]);
  return url;
}
