/** What a toast says, and how it is shown. */
import type { TFunction } from 'i18next';
import type { Toast } from '../state/toasts';

export function toastMessage(toast: Toast, t: TFunction): string {
  const because = (what: string): string =>
    'reason' in toast
      ? t('toast.withReason', { what, reason: t(`problem.${toast.reason}`) })
      : what;
  if (toast.kind === 'task') {
    const { name: task, robotName: name, accessory } = toast.label;
    if (task === 'wifi' && toast.outcome === 'failed' && toast.reason === 'unconfirmed') {
      return t('toast.wifiUnconfirmed', { name });
    }
    const what = t(`outcome.${toast.outcome}.${task}`, { name, item: accessory?.name });
    return task === 'wifi' && toast.outcome === 'unknown' ? what : because(what);
  }
  const name = toast.robotName;
  switch (toast.kind) {
    case 'news':
      return t(`news.${toast.news}`, { name, item: toast.accessory?.name });
    case 'setting':
      return because(t('toast.setting', { name, setting: t(`setting.${toast.setting}`) }));
    case 'command': {
      const key =
        toast.outcome === 'failed'
          ? (`commandFailed.${toast.command}` as const)
          : (`commandUnknown.${toast.command}` as const);
      // "May not have" already says that the robot did not confirm.
      return toast.reason === 'unconfirmed' ? t(key, { name }) : because(t(key, { name }));
    }
  }
}

export const isErrorToast = (toast: Toast): boolean =>
  'reason' in toast ||
  (toast.kind === 'news' && ['updateFailed', 'updateStalled'].includes(toast.news));

/** An unbind or deletion that the app is still repeating stays in view until it is answered. */
export const isPinned = (toast: Toast): boolean =>
  toast.kind === 'task' &&
  toast.outcome === 'unknown' &&
  (toast.label.name === 'unbind' || toast.label.name === 'deleteAccount');
