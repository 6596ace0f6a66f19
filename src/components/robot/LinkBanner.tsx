/** Says why a robot cannot be controlled: what stops Wi-Fi, and what stops Bluetooth. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackendProblem, useBackendStatus } from '../../state/devices';
import { useBluetoothProblem, useDevice, useIsOffline, useLastSeen } from '../../state/robot';
import { useHasSettings } from '../../state/settings';
import { Banner } from '../Banner';
import { useTimeAgo } from '../useTimeAgo';

type Props = {
  deviceId: string;
  /** For Home, which has its own words for the values' age and for a Bluetooth problem. */
  brief?: boolean;
  /** The page's controls need the backend, so Bluetooth does not help. */
  needsBackend?: boolean;
};

const TEST_IDS = {
  up: 'robot-offline',
  connecting: 'connecting',
  no_network: 'phone-offline',
  unreachable: 'phone-offline',
};

export function LinkBanner({ deviceId, brief, needsBackend }: Props): ReactElement | null {
  const { t } = useTranslation();
  const backend = useBackendStatus();
  const offline = useIsOffline(deviceId);
  const { name } = useDevice(deviceId);
  const { problem } = useBluetoothProblem();
  const age = useTimeAgo(useLastSeen(deviceId).robotAt);
  const hasValues = useHasSettings(deviceId);
  const backendProblem = useBackendProblem();
  if (!offline && !backendProblem) {
    return null;
  }

  const advice = (): string | null => {
    if (needsBackend && backendProblem) {
      return t('link.needsBackend');
    }
    if (!offline) {
      return t('link.bluetoothOnly', { name });
    }
    if (problem) {
      return brief ? null : t(`problem.${problem}`);
    }
    if (backend === 'connecting') {
      return null;
    }
    return t(backendProblem ? 'link.moveNear' : 'link.controlsReturn', { name });
  };
  const cause = backendProblem
    ? t(`problem.${backendProblem}`)
    : t(backend === 'up' ? 'link.robotOffline' : 'link.looking', { name });
  const reason = [cause, advice()].filter(Boolean).join(' ');
  const values = hasValues ? age && t('link.lastValues', { age }) : t('link.noValues');
  return (
    <Banner
      testID={TEST_IDS[backend]}
      kind={backend === 'connecting' ? 'busy' : 'info'}
      icon={offline || needsBackend ? 'cloud-offline-outline' : 'bluetooth'}
      message={offline && !brief && values ? `${reason} ${values}` : reason}
      // Without the age, which would have it spoken again every minute.
      announcement={reason}
    />
  );
}
