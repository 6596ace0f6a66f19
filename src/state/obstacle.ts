/** Gathers what is known of phone, service and robot, for the one message. */
import { useEffect } from 'react';
import { atomFamily, useRecoilState } from 'recoil';
import { systemClock } from '../../protocol/clock';
import { findObstacle, type Need, type Obstacle } from '../utils/obstacle';
import { useBackendStatus } from './devices';
import { useBluetoothProblem, useLink, useStatus } from './robot';
import { useCurrentVoice } from './settings';

/** Long enough for a robot to reach the service after it joins a network, or the service restarts. */
const REACH_SERVICE_MS = 10_000;

// An atom, so that the wait does not start again on each page.
const waitedForServiceState = atomFamily<boolean, string>({
  key: 'waitedForService',
  default: false,
});

function useWifiLeadsNowhere(deviceId: string): boolean {
  const link = useLink(deviceId);
  const ssid = useStatus(deviceId)?.wifi?.ssid;
  const missing = useBackendStatus() === 'up' && link === 'ble' && !!ssid;
  const [waited, setWaited] = useRecoilState(waitedForServiceState(deviceId));
  useEffect(
    () => (missing ? systemClock.after(REACH_SERVICE_MS, () => setWaited(true)) : setWaited(false)),
    [missing, setWaited],
  );
  return missing && waited;
}

export function useObstacle(deviceId: string | null, needs?: Need): Obstacle | null {
  // No robot has the empty id, so its atoms hold their defaults.
  const id = deviceId ?? '';
  const link = useLink(id);
  const status = useStatus(id);
  return findObstacle({
    needs,
    service: useBackendStatus(),
    bluetooth: useBluetoothProblem().problem,
    link: deviceId ? link : null,
    batteryPct: status?.batteryPct ?? null,
    micMuted: !!status?.micMuted,
    wifiLeadsNowhere: useWifiLeadsNowhere(id),
    voiceGone: useCurrentVoice(id).withdrawn,
  });
}
