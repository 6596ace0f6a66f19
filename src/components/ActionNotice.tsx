/** What a form says while its action waits, is unconfirmed, or has failed. */
import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActionState } from '../state/actions';
import { Notice } from './Notice';

type Props = {
  state: ActionState | undefined;
  errorTestID: string;
  /** Buttons for the next step after a failure. */
  children?: ReactNode;
};

/** True once a request has gone out, after which leaving no longer cancels it. */
export const isUnderWay = (state: ActionState | undefined): boolean =>
  state?.phase === 'running' || state?.phase === 'unknown';

export function actionMessage(state: ActionState | undefined, t: TFunction): string | undefined {
  if (!state?.problem) {
    return undefined;
  }
  const reason = t(`problem.${state.problem}`);
  return state.phase === 'waiting' || state.phase === 'unknown'
    ? t(`action.${state.phase}`, { reason })
    : reason;
}

export function ActionNotice({ state, errorTestID, children }: Props): ReactElement | null {
  const message = actionMessage(state, useTranslation().t);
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
