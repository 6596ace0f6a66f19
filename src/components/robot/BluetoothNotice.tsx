/** A failure of what the owner has just asked for on the way to the robot, with its next steps. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openAppSettings, openBluetoothSettings } from '../../platform/systemLinks';
import type { ProblemCode } from '../../utils/problem';
import { Button } from '../Button';
import { ProblemNotice } from '../Notice';

type Props = { problem: ProblemCode; retryLabel?: string; onRetry: () => void; testID: string };

const APP_SETTINGS = { label: 'common.openSettings', open: openAppSettings } as const;
const BLUETOOTH_SETTINGS = {
  label: 'link.openBluetoothSettings',
  open: openBluetoothSettings,
} as const;

const SETTINGS: Partial<Record<ProblemCode, typeof APP_SETTINGS | typeof BLUETOOTH_SETTINGS>> = {
  permission_denied: APP_SETTINGS,
  permission_blocked: APP_SETTINGS,
  bluetooth_off: BLUETOOTH_SETTINGS,
  stale_pairing: BLUETOOTH_SETTINGS,
};

export function BluetoothNotice({ problem, retryLabel, onRetry, testID }: Props): ReactElement {
  const { t } = useTranslation();
  const settings = SETTINGS[problem];
  const label = problem === 'permission_denied' ? t('link.allowBluetooth') : retryLabel;
  return (
    <ProblemNotice problem={problem} testID={testID}>
      {settings && (
        <Button
          kind="secondary"
          label={t(settings.label)}
          onPress={settings.open}
          testID="open-settings"
        />
      )}
      <Button
        kind="secondary"
        label={label ?? t('common.retry')}
        onPress={onRetry}
        testID="retry"
      />
    </ProblemNotice>
  );
}
