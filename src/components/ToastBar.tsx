/** The newest toast. It is a banner under the page, so it never covers a control. */
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { systemClock } from '../../protocol/clock';
import { useIsInForeground } from '../state/phone';
import { useRetrySetting } from '../state/settings';
import { useDismissToast, useToasts, type Toast } from '../state/toasts';
import { Banner } from './Banner';
import { BannerButton } from './BannerButton';
import { Button } from './Button';
import { isErrorToast, isPinned, toastMessage } from './toastMessage';

const SHOWN_MS = 12_000;

// Each page draws the toast anew, but a screen reader should speak it once.
const announced = new WeakSet<Toast>();

function RetryButton({ toast }: { toast: Toast & { kind: 'setting' } }): ReactElement | null {
  const label = useTranslation().t('common.retry');
  const retry = useRetrySetting(toast.deviceId, toast.setting);
  return retry ? (
    <BannerButton label={label} icon="refresh" onPress={retry} testID="toast-retry" />
  ) : null;
}

export function ToastBar(): ReactElement | null {
  const { t } = useTranslation();
  const toasts = useToasts();
  const dismiss = useDismissToast();
  const inForeground = useIsInForeground();
  const toast = toasts.at(-1);
  useEffect(() => {
    if (!toast || !inForeground) {
      return undefined;
    }
    announced.add(toast);
    return isPinned(toast) ? undefined : systemClock.after(SHOWN_MS, () => dismiss(toast.key));
  }, [toast, dismiss, inForeground]);
  if (!toast) {
    return null;
  }
  const message = toastMessage(toast, t);
  return (
    <Banner
      testID="toast"
      kind={isErrorToast(toast) ? 'error' : 'info'}
      message={toasts.length > 1 ? t('toast.more', { message, n: toasts.length - 1 }) : message}
      announcement={announced.has(toast) ? null : message}
    >
      {toast.kind === 'setting' && <RetryButton toast={toast} />}
      {!isPinned(toast) && (
        <Button
          kind="plain"
          icon="close"
          accessibilityLabel={t('common.dismiss')}
          onPress={() => dismiss(toast.key)}
          testID="toast-dismiss"
        />
      )}
    </Banner>
  );
}
