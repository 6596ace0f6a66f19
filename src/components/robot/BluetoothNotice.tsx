import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openAppSettings, openBluetoothSettings } from '../../platform/systemLinks';
import type { ProblemCode } from '../../utils/problem';
import { Button } from '../Button';
import { ProblemNotice } from '../Notice';

type Props = {
  problem: ProblemCode;
  kind?: 'info' | 'error';
  retryLabel?: string;
  onRetry: () => void;
  testID: string;
};

const FIXED_IN_APP_SETTINGS: ProblemCode[] = ['permission_denied', 'permission_blocked'];

/** A failure on the way to the robot, with its next step. */
export function BluetoothNotice({ problem, retryLabel, onRetry, ...rest }: Props): ReactElement {
  const { t } = useTranslation();
  const retry =
    problem === 'permission_denied' ? t('link.allowBluetooth') : (retryLabel ?? t('common.retry'));
  return (
    <ProblemNotice problem={problem} {...rest}>
      {FIXED_IN_APP_SETTINGS.includes(problem) && (
        <Button
          kind="secondary"
          label={t('common.openSettings')}
          onPress={openAppSettings}
          testID="open-settings"
        />
      )}
      {problem === 'stale_pairing' && (
        <Button
          kind="secondary"
          label={t('link.openBluetoothSettings')}
          onPress={openBluetoothSettings}
          testID="open-settings"
        />
      )}
      {problem !== 'no_key' && (
        <Button kind="secondary" label={retry} onPress={onRetry} testID="retry" />
      )}
    </ProblemNotice>
  );
}
