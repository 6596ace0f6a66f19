/** What a form says while its task waits, is unconfirmed, or has failed. */
import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaskState } from '../state/tasks';
import { Notice } from './Notice';

type Props = {
  state: TaskState | undefined;
  errorTestID: string;
  /** Buttons for the next step after a failure. */
  children?: ReactNode;
};

/** True once a request has gone out, after which leaving no longer cancels it. */
export const isUnderWay = (state: TaskState | undefined): boolean =>
  state?.phase === 'running' || state?.phase === 'unknown';

export function taskMessage(state: TaskState | undefined, t: TFunction): string | undefined {
  if (!state?.problem) {
    return undefined;
  }
  if (state.phase === 'unknown' && state.problem === 'disconnected') {
    return t('task.joinUnknown');
  }
  const reason = t(`problem.${state.problem}`);
  return state.phase === 'waiting' || state.phase === 'unknown'
    ? t(`task.${state.phase}`, { reason })
    : reason;
}

export function TaskNotice({ state, errorTestID, children }: Props): ReactElement | null {
  const message = taskMessage(state, useTranslation().t);
  if (!message) {
    return null;
  }
  if (state?.phase === 'failed') {
    return (
      <Notice kind="error" message={message} testID={errorTestID}>
        {children}
      </Notice>
    );
  }
  const testID = state?.phase === 'waiting' ? 'waiting-for-network' : 'finding-out';
  return <Notice kind="busy" message={message} testID={testID} />;
}
