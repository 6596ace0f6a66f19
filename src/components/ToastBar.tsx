/** The newest toast. It is a banner under the page, so it never covers a control. */
import type { TFunction } from 'i18next';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { systemClock } from '../../protocol/clock';
import type { Toast, Toasts } from '../account/Toasts';
import { useCompanion } from '../context/CompanionContext';
import { useCell } from '../state/useCell';
import { Banner } from './Banner';
import { Button } from './Button';
import { useIsNarrow } from './useIsNarrow';

const SHOWN_MS = 12_000;

// Each page draws the toast anew, but a screen reader should speak it once.
const announced = new WeakSet<Toast>();

function toastMessage(toast: Toast, t: TFunction): string {
  const name = toast.robotName;
  if (toast.kind === 'news') {
    return t(`toast.${toast.news}`, { name });
  }
  const reason = t(`problem.${toast.reason}`);
  return toast.kind === 'setting'
    ? t('toast.setting', { name, reason, setting: t(`setting.${toast.setting}`) })
    : t('toast.action', { name, reason });
}

export function ToastBar({ toasts }: { toasts: Toasts }): ReactElement | null {
  const { t } = useTranslation();
  const narrow = useIsNarrow();
  const toast = useCell(toasts.queue).at(-1);
  const inForeground = useCell(useCompanion().foreground);
  useEffect(
    () =>
      toast && inForeground
        ? systemClock.after(SHOWN_MS, () => toasts.withdraw(toast.key))
        : undefined,
    [toast, toasts, inForeground],
  );
  useEffect(() => {
    if (toast) {
      announced.add(toast);
    }
  }, [toast]);
  if (!toast) {
    return null;
  }
  const isGood = toast.kind === 'news' && toast.news !== 'updateFailed';
  const retry = t('common.retry');
  return (
    <Banner
      testID="toast"
      kind={isGood ? 'info' : 'error'}
      message={toastMessage(toast, t)}
      announcement={announced.has(toast) ? null : undefined}
    >
      {toast.kind === 'setting' && (
        <Button
          kind="secondary"
          {...(narrow ? { icon: 'refresh', accessibilityLabel: retry } : { label: retry })}
          onPress={toast.retry}
          testID="toast-retry"
        />
      )}
      <Button
        kind="plain"
        icon="close"
        accessibilityLabel={t('common.dismiss')}
        onPress={() => toasts.withdraw(toast.key)}
        testID="toast-dismiss"
      />
    </Banner>
  );
}
