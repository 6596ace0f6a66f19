/** Adding a robot, and putting one on Wi-Fi. */
import { useEffect, useEffectEvent, useState } from 'react';
import { useRecoilValue } from 'recoil';
import type { Network } from '../../protocol/bluetooth';
import type { WifiCredentials } from '../../protocol/input';
import type { PairingOptions, PairingState, PairingStep } from '../account/setup/Pairing';
import { isLinkProblem, joinKey } from '../account/setup/wifi';
import { taskKey } from '../account/tasks/types';
import { phoneLocale } from '../i18n';
import { codeOf, type ProblemCode } from '../utils/problem';
import { pairingState } from './atoms';
import { useFormTask, type FormTask } from './tasks';
import { useAccountCallback } from './useAccountCallback';

export type { PairingState, PairingStep };

/** `networks` is undefined until the robot has answered. */
type Scan = { networks?: Network[]; scanning?: boolean; problem?: ProblemCode };

export type WifiSetup = FormTask & {
  scan: Scan;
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

/** `state` is the join's. A null `deviceId` is the robot that is being set up. */
export function useWifiSetup(deviceId: string | null, connected: boolean): WifiSetup {
  const joinTask = useFormTask(joinKey(deviceId));
  const setup = useAccountCallback(account => account.setup);
  const [scan, setScan] = useState<Scan>({});

  const rescan = (): void => {
    setScan({ networks: scan.networks, scanning: true });
    setup()
      ?.scanNetworks(deviceId)
      .then(
        networks => setScan({ networks }),
        error => setScan({ networks: scan.networks, problem: codeOf(error) }),
      );
  };
  // What failed for want of a link is no longer true once the link is back.
  const handleConnected = useEffectEvent(() => {
    if (isLinkProblem(joinTask.state?.problem)) {
      joinTask.clear();
    }
    if (!scan.scanning && (!scan.networks || scan.problem)) {
      rescan();
    }
  });
  useEffect(() => {
    if (connected) {
      handleConnected();
    }
  }, [connected]);

  return {
    ...joinTask,
    scan,
    rescan,
    join: credentials => setup()?.joinWifi(deviceId, credentials),
  };
}
