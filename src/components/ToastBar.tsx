/** The newest toast. It has a row of its own under the page, so it never covers a control. */
import type { TFunction } from 'i18next';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { systemClock } from '../../protocol/clock';
import type { Toast, Toasts } from '../account/Toasts';
import { useCompanion } from '../context/CompanionContext';
import { useCell } from '../state/useCell';
import { GUTTER } from '../theme/palette';
import { paletteStyles } from '../theme/usePalette';
import { Button } from './Button';
import { Notice } from './Notice';

const SHOWN_MS = 12_000;

function wording(toast: Toast, t: TFunction): string {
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
  const styles = useStyles();
  const toast = useCell(toasts.queue).at(-1);
  const inForeground = useCell(useCompanion().foreground);
  useEffect(
    () =>
      toast && inForeground
        ? systemClock.after(SHOWN_MS, () => toasts.withdraw(toast.key))
        : undefined,
    [toast, toasts, inForeground],
  );
  if (!toast) {
    return null;
  }
  const isGood = toast.kind === 'news' && toast.news !== 'updateFailed';
  return (
    <View style={styles.bar}>
      <Notice
        testID="toast"
        kind={isGood ? 'info' : 'error'}
        message={wording(toast, t)}
        onDismiss={() => toasts.withdraw(toast.key)}
      >
        {toast.kind === 'setting' && (
          <Button
            kind="secondary"
            label={t('common.retry')}
            onPress={toast.retry}
            testID="toast-retry"
          />
        )}
      </Notice>
    </View>
  );
}

const useStyles = paletteStyles(palette =>
  StyleSheet.create({
    bar: {
      paddingHorizontal: GUTTER,
      paddingVertical: 10,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
  }),
);
