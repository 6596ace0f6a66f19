/** Asks before a change that cannot be undone, and then shows how it goes. */
import type { ReactElement } from 'react';
import type { TaskState } from '../state/tasks';
import { TaskNotice, isUnderWay } from './TaskNotice';
import { Button } from './Button';
import { Dialog } from './Dialog';

type Props = {
  /** Begins the test ids, as in `unbind-confirm`. */
  id: string;
  title: string;
  description: string;
  confirmLabel: string;
  state: TaskState | undefined;
  onConfirm: () => void;
  onClose: () => void;
};

export function ConfirmDialog({
  id,
  confirmLabel,
  state,
  onConfirm,
  ...dialog
}: Props): ReactElement {
  const busy = isUnderWay(state) || state?.phase === 'waiting';
  return (
    <Dialog
      {...dialog}
      notice={state?.problem && <TaskNotice state={state} errorTestID={`${id}-error`} />}
      canCancel={!isUnderWay(state)}
      testID={`${id}-dialog`}
    >
      <Button
        kind="danger"
        label={confirmLabel}
        busy={state?.phase === 'running'}
        disabled={busy}
        onPress={onConfirm}
        testID={`${id}-confirm`}
      />
    </Dialog>
  );
}
