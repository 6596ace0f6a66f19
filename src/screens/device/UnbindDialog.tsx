import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Notice, ProblemNotice } from '../../components/Notice';
import type { RobotSession } from '../../robot/RobotSession';
import { useAccount } from '../../state/account';
import { codeOf, type ProblemCode } from '../../utils/problem';

export function UnbindDialog({
  robot,
  onClose,
}: {
  robot: RobotSession;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const [control] = useState(() => new AbortController());
  const [{ phase, problem }, setProgress] = useState<{
    phase?: 'asking' | 'waiting';
    problem?: ProblemCode;
  }>({});
  // Closing the dialog ends the wait: nothing is queued out of sight.
  useEffect(() => () => control.abort(), [control]);

  const unbind = (): void => {
    setProgress({ phase: 'asking' });
    account
      .unbind(robot, { signal: control.signal, onWaiting: () => setProgress({ phase: 'waiting' }) })
      .then(onClose, error => setProgress({ problem: codeOf(error) }));
  };

  return (
    <Dialog
      title={t('device.unbindAsk', { name: robot.device.value.name })}
      description={t('device.unbindWarning')}
      onCancel={onClose}
      testID="unbind-dialog"
    >
      {problem && <ProblemNotice problem={problem} testID="unbind-error" />}
      {phase === 'waiting' ? (
        <Notice kind="busy" message={t('common.waitingForNetwork')} testID="waiting-for-network" />
      ) : (
        <Button
          kind="danger"
          label={t('device.unbind')}
          busy={!!phase}
          disabled={!!phase}
          onPress={unbind}
          testID="unbind-confirm"
        />
      )}
    </Dialog>
  );
}
