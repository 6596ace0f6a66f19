/** The account's list of robots, and its way to the backend. */
import { useRecoilValue } from 'recoil';
import type { LoadState } from '../account/AccountStore';
import type { BackendStatus } from '../api/BackendConnection';
import {
  activeDeviceIdState,
  backendStatusState,
  deviceLoadState,
  devicesState,
  type DeviceSummary,
} from './atoms';
import { useAccountCallback } from './useAccountCallback';

export const useBackendStatus = (): BackendStatus => useRecoilValue(backendStatusState);

/** Why the backend is out of reach. Null while it is up, or still being tried. */
export function useBackendProblem(): 'no_network' | 'unreachable' | null {
  const status = useBackendStatus();
  return status === 'no_network' || status === 'unreachable' ? status : null;
}

/** Null until loaded from the cache or the backend. */
export const useDevices = (): DeviceSummary[] | null => useRecoilValue(devicesState);

export const useActiveDeviceId = (): string | null => useRecoilValue(activeDeviceIdState);

export function useDeviceLoad(): LoadState & { reload: () => void } {
  const reload = useAccountCallback(account => account.store.refresh());
  return { ...useRecoilValue(deviceLoadState), reload };
}

export const useSelectDevice = (): ((deviceId: string) => void) =>
  useAccountCallback((account, deviceId: string) => account.sessions.select(deviceId));

export const useSelectNeighbour = (): ((step: 1 | -1) => void) =>
  useAccountCallback((account, step: 1 | -1) => account.sessions.selectNeighbour(step));
