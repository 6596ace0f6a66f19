/** What a step without a form is waiting for, or why it failed and what to do next. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { BluetoothNotice } from '../../components/robot/BluetoothNotice';
import type { Pairing } from '../../robot/setup/Pairing';
import { useCell } from '../../state/useCell';
import type { ProblemCode } from '../../utils/problem';

const BIND_REFUSALS: ProblemCode[] = ['already_bound', 'device_limit', 'unknown_serial'];

export function StepStatus({ pairing }: { pairing: Pairing }): ReactElement | null {
  const { t } = useTranslation();
  const { step, busy, waitingForNetwork, problem } = useCell(pairing.state);
  const search = (): void => pairing.search();

  if (problem) {
    return (
      <>
        <BluetoothNotice
          problem={problem}
          retryLabel={step === 'scan' ? t('add.rescan') : undefined}
          onRetry={() => pairing.retry()}
          testID={
            step === 'bind' || BIND_REFUSALS.includes(problem) ? 'bind-error' : `${step}-error`
          }
        />
        {(step === 'connect' || step === 'bind') && (
          <Button
            kind="plain"
            label={t('add.chooseAnother')}
            onPress={search}
            testID="choose-another"
          />
        )}
      </>
    );
  }
  if (waitingForNetwork) {
    return (
      <Notice kind="busy" message={t('common.waitingForNetwork')} testID="waiting-for-network" />
    );
  }
  if (step === 'scan') {
    return busy ? (
      <Notice kind="busy" message={t('add.scanning')} testID="scanning" />
    ) : (
      <Button kind="secondary" label={t('add.rescan')} onPress={search} testID="rescan" />
    );
  }
  return step === 'permission' ? null : (
    <Notice kind="busy" message={t(step === 'bind' ? 'add.binding' : 'add.connecting')} />
  );
}
