/** What a step without a form is waiting for, or why it failed and what to do next. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionNotice } from '../../components/ActionNotice';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { BluetoothNotice } from '../../components/robot/BluetoothNotice';
import type { ActionState } from '../../state/actions';
import { usePairingActions, type PairingState } from '../../state/setup';
import type { ProblemCode } from '../../utils/problem';

type Props = { pairing: PairingState; bindState: ActionState | undefined };

const BIND_REFUSALS: ProblemCode[] = ['already_bound', 'device_limit', 'unknown_serial'];

export function StepStatus({ pairing, bindState }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { search, retry } = usePairingActions();
  const { step, busy, waitingFor } = pairing;
  const ticketState = waitingFor ? ({ phase: 'waiting', problem: waitingFor } as const) : undefined;
  const state = step === 'bind' ? bindState : ticketState;
  const problem = pairing.problem ?? (state?.phase === 'failed' ? state.problem : null);

  if (problem) {
    return (
      <>
        <BluetoothNotice
          problem={problem}
          retryLabel={step === 'scan' ? t('add.rescan') : undefined}
          onRetry={retry}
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
  if (state?.problem) {
    return <ActionNotice state={state} errorTestID="bind-error" />;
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
