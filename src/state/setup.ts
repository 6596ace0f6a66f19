/** Adding a robot, and putting one on Wi-Fi. */
import { useEffect } from 'react';
import { useRecoilValue } from 'recoil';
import type { WifiCredentials } from '../../protocol/input';
import { actionKey } from '../account/actions/types';
import type { NetworkScanState } from '../account/setup/NetworkScan';
import { SETUP_JOIN_KEY, type PairingState, type PairingStep } from '../account/setup/Pairing';
import { useFormAction, type FormAction } from './actions';
import { networkScanState, pairingState } from './atoms';
import { useIsNearby } from './robot';
import { useAccountCallback, useRobotCallback } from './useAccountCallback';

export type { PairingState, PairingStep };

export type WifiSetup = {
  scan: NetworkScanState;
  joinState: FormAction['state'];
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
export function usePairing(): PairingState | null {
  const open = useAccountCallback(account => account.setup.openPairing());
  const close = useAccountCallback(account => account.setup.closePairing());
  useEffect(() => {
    open();
    return close;
  }, [open, close]);
  return useRecoilValue(pairingState);
}

export const usePairingActions = (): PairingActions => ({
  search: useAccountCallback(account => account.setup.pairing?.search()),
  choose: useAccountCallback((account, id: string) => account.setup.pairing?.choose(id)),
  skipWifi: useAccountCallback(account => account.setup.pairing?.bind()),
  retry: useAccountCallback(account => account.setup.pairing?.retry()),
});

export const useBindState = (serial: string | null): FormAction['state'] =>
  useFormAction(actionKey('bind', serial ?? '')).state;

export const useFirstWifiSetup = (): WifiSetup => ({
  scan: useRecoilValue(networkScanState),
  joinState: useFormAction(SETUP_JOIN_KEY).state,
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
    joinState: useFormAction(actionKey('wifi', deviceId)).state,
    rescan,
    join: useRobotCallback(deviceId, (robot, account, credentials: WifiCredentials) =>
      account.setup.changeWifi(robot, credentials),
    ),
  };
}
