/** Adding a robot, and putting one on Wi-Fi. */
import { useEffect, useEffectEvent } from 'react';
import { useRecoilValue } from 'recoil';
import type { WifiCredentials } from '../../protocol/input';
import { taskKey } from '../account/tasks/types';
import type { NetworkScanState } from '../account/setup/NetworkScan';
import {
  SETUP_JOIN_KEY,
  type PairingOptions,
  type PairingState,
  type PairingStep,
} from '../account/setup/Pairing';
import { isLinkProblem } from '../account/setup/wifiJoin';
import { phoneLocale } from '../i18n';
import { useFormTask, type FormTask } from './tasks';
import { networkScanState, pairingState } from './atoms';
import { useIsNearby } from './robot';
import { useAccountCallback, useRobotCallback } from './useAccountCallback';

export type { PairingState, PairingStep };

export type WifiSetup = {
  scan: NetworkScanState;
  joinState: FormTask['state'];
  clearOutcome: () => void;
  rescan: () => void;
  join: (credentials: WifiCredentials) => void;
};

type PairingActions = {
  search: () => void;
  choose: (peripheralId: string) => void;
  skipWifi: () => void;
  retry: () => void;
};

/** Pairing runs for as long as the caller is mounted. */
export function usePairing({
  againDeviceId,
  resetConfirmed,
}: Omit<PairingOptions, 'phoneLocale'> = {}): PairingState | null {
  const open = useAccountCallback((account, options: PairingOptions) =>
    account.setup.openPairing(options),
  );
  const close = useAccountCallback(account => account.setup.closePairing());
  useEffect(() => {
    open({ phoneLocale, againDeviceId, resetConfirmed });
    return close;
  }, [open, close, againDeviceId, resetConfirmed]);
  return useRecoilValue(pairingState);
}

export const usePairingActions = (): PairingActions => ({
  search: useAccountCallback(account => account.setup.pairing?.search()),
  choose: useAccountCallback((account, id: string) => account.setup.pairing?.choose(id)),
  skipWifi: useAccountCallback(account => account.setup.pairing?.bind()),
  retry: useAccountCallback(account => account.setup.pairing?.retry()),
});

export const useBindState = (serial: string | null): FormTask['state'] =>
  useFormTask(taskKey('bind', serial ?? '')).state;

/** A join that failed for want of a link is forgotten once the link is back. */
function useJoinState(
  key: string,
  connected: boolean,
): Pick<WifiSetup, 'joinState' | 'clearOutcome'> {
  const { state, clear } = useFormTask(key);
  const handleConnected = useEffectEvent(() => isLinkProblem(state?.problem) && clear());
  useEffect(() => {
    if (connected) {
      handleConnected();
    }
  }, [connected]);
  return { joinState: state, clearOutcome: clear };
}

export const useFirstWifiSetup = (connected: boolean): WifiSetup => ({
  scan: useRecoilValue(networkScanState),
  ...useJoinState(SETUP_JOIN_KEY, connected),
  rescan: useAccountCallback(account => account.setup.pairing?.scanNetworks()),
  join: useAccountCallback((account, credentials: WifiCredentials) =>
    account.setup.pairing?.join(credentials),
  ),
});

/** Asks the robot for its networks whenever Bluetooth connects. */
export function useWifiChange(deviceId: string): WifiSetup {
  const nearby = useIsNearby(deviceId);
  const rescan = useRobotCallback(deviceId, (robot, account) => account.setup.scanNetworks(robot));
  const reset = useAccountCallback(account => account.setup.networkScan.reset());
  useEffect(() => {
    if (nearby) {
      rescan();
    }
    return reset;
  }, [nearby, rescan, reset]);
  return {
    scan: useRecoilValue(networkScanState),
    ...useJoinState(taskKey('wifi', deviceId), nearby),
    rescan,
    join: useRobotCallback(deviceId, (robot, account, credentials: WifiCredentials) =>
      account.setup.changeWifi(robot, credentials),
    ),
  };
}
