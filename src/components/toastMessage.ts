/** What a toast says, and how it is shown. */
import type { TFunction } from 'i18next';
import type { Toast } from '../state/toasts';

function whatHappened(toast: Toast, t: TFunction): string {
  switch (toast.kind) {
    case 'news':
      return t(`toast.${toast.news}`, { name: toast.robotName, item: toast.accessory?.name });
    case 'setting':
      return t('toast.setting', { name: toast.robotName, setting: t(`setting.${toast.setting}`) });
    case 'command':
      return toast.outcome === 'unknown'
        ? t(`commandUnknown.${toast.command}`, { name: toast.robotName })
        : t('toast.commandFailed', { name: toast.robotName });
    case 'task': {
      const { name, robotName, accessory } = toast.label;
      if ('reason' in toast && toast.reason === 'unconfirmed') {
        return t('toast.wifiUnconfirmed', { name: robotName });
      }
      return t(`outcome.${toast.outcome}.${name}`, { name: robotName, item: accessory?.name });
    }
  }
}

export function toastMessage(toast: Toast, t: TFunction): string {
  const what = whatHappened(toast, t);
  // "May not have" already says that the robot did not confirm.
  return 'reason' in toast && (toast.kind === 'setting' || toast.reason !== 'unconfirmed')
    ? t('toast.withReason', { what, reason: t(`problem.${toast.reason}`) })
    : what;
}

export const isErrorToast = (toast: Toast): boolean =>
  'reason' in toast ||
  (toast.kind === 'news' && ['updateFailed', 'updateStalled'].includes(toast.news));

/** An unbind or deletion that the app is still repeating stays in view until it is answered. */
export const isPinned = (toast: Toast): boolean =>
  toast.kind === 'task' &&
  toast.outcome === 'unknown' &&
  (toast.label.name === 'unbind' || toast.label.name === 'deleteAccount');
