/** What a step without a form is waiting for, or why it failed and what to do next. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice, ProblemNotice } from '../../components/Notice';
import { PageButtons } from '../../components/PageFooter';
import { ScrollIntoView } from '../../components/PageScroll';
import { TaskNotice } from '../../components/TaskNotice';
import type { TaskState } from '../../state/tasks';
import { usePairingActions, type PairingState } from '../../state/setup';
import type { ProblemCode } from '../../utils/problem';
import { useRemedies } from './useRemedies';

type Props = { pairing: PairingState; bindState: TaskState | undefined };

const BIND_REFUSALS: ProblemCode[] = ['already_bound', 'device_limit', 'unknown_serial'];

function Failure({
  pairing,
  problem,
}: {
  pairing: PairingState;
  problem: ProblemCode;
}): ReactElement {
  const { t } = useTranslation();
  const { search } = usePairingActions();
  const { step, serial, againName } = pairing;
  const [remedy, otherRemedy] = useRemedies(pairing, problem);
  const testID =
    step === 'bind' || BIND_REFUSALS.includes(problem) ? 'bind-error' : `${step}-error`;
  return (
    <ScrollIntoView trigger={problem}>
      <ProblemNotice problem={problem} testID={testID} />
      {serial && (
        <AppText kind="description" selectable testID="add-serial">
          {t('add.serial', { serial })}
        </AppText>
      )}
      {otherRemedy && <Button kind="secondary" {...otherRemedy} />}
      {!againName && (step === 'connect' || step === 'bind') && (
        <Button
          kind="plain"
          label={t('add.chooseAnother')}
          onPress={search}
          testID="choose-another"
        />
      )}
      <PageButtons>
        <Button {...remedy} />
      </PageButtons>
    </ScrollIntoView>
  );
}

export function StepStatus({ pairing, bindState }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { search } = usePairingActions();
  const { step, busy } = pairing;
  const stepState = { phase: busy ? 'waiting' : 'failed', problem: pairing.problem } as const;
  const state = step === 'bind' && !pairing.problem ? bindState : stepState;

  if (state?.problem && state.phase === 'failed') {
    return <Failure pairing={pairing} problem={state.problem} />;
  }
  if (state?.problem) {
    return <TaskNotice state={state} errorTestID="bind-error" />;
  }
  if (step === 'scan') {
    return (
      <>
        {busy && <Notice kind="busy" message={t('add.scanning')} testID="scanning" />}
        <PageButtons>
          <Button label={t('add.rescan')} disabled={busy} onPress={search} testID="rescan" />
        </PageButtons>
      </>
    );
  }
  const activity = step === 'bind' ? 'binding' : 'connecting';
  return step === 'permission' ? null : (
    <Notice kind="busy" message={t(`add.${activity}`)} testID={activity} />
  );
}
