import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type TextProps } from 'react-native';
import { CONTROL_RADIUS } from '../theme/palette';
import { paletteStyles, usePalette } from '../theme/usePalette';
import type { ProblemCode } from '../utils/problem';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { layout } from './layout';
import { useAnnouncement } from './useAnnouncement';
import { useIsNarrow } from './useIsNarrow';

export type NoticeProps = {
  message: string;
  /** What a screen reader speaks when it appears, if not the message. Null is nothing. */
  announcement?: string | null;
  kind?: 'info' | 'error' | 'busy';
  icon?: string;
  onDismiss?: () => void;
  /** Buttons for the next step. */
  children?: ReactNode;
  testID?: string;
};

export function NoticeIcon({ kind, icon }: Pick<NoticeProps, 'kind' | 'icon'>): ReactElement {
  const { quiet } = usePalette();
  if (kind === 'busy') {
    return <ActivityIndicator aria-hidden color={quiet} />;
  }
  return kind === 'error' ? (
    <Icon name={icon ?? 'alert-circle'} tone="error" />
  ) : (
    <Icon name={icon ?? 'information-circle-outline'} />
  );
}

export function NoticeText({
  message,
  announcement = message,
  kind,
  ...text
}: Pick<NoticeProps, 'message' | 'announcement' | 'kind'> & TextProps): ReactElement {
  const isError = kind === 'error';
  useAnnouncement(announcement);
  return (
    <AppText
      {...text}
      kind="description"
      tone={isError ? 'error' : 'text'}
      role={isError ? 'alert' : 'status'}
      aria-live="polite"
    >
      {message}
    </AppText>
  );
}

/** A message in the flow of the page. */
export function Notice({ icon, onDismiss, children, testID, ...text }: NoticeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // With large text the words need the width. A spinner stays, since it shows that the wait goes on.
  const showsIcon = !useIsNarrow() || text.kind === 'busy';
  return (
    <View testID={testID} style={[styles.notice, text.kind === 'error' && styles.error]}>
      <View style={layout.row}>
        {showsIcon && <NoticeIcon kind={text.kind} icon={icon} />}
        <NoticeText {...text} style={layout.fill} />
        {onDismiss && (
          <View style={styles.dismiss}>
            <Button
              kind="plain"
              icon="close"
              accessibilityLabel={t('common.dismiss')}
              onPress={onDismiss}
              testID={`${testID}-dismiss`}
            />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

export function ProblemNotice({
  problem,
  ...rest
}: Omit<NoticeProps, 'message'> & { problem: ProblemCode }): ReactElement {
  const { t } = useTranslation();
  return <Notice kind="error" {...rest} message={t(`problem.${problem}`)} />;
}

const useStyles = paletteStyles(palette =>
  StyleSheet.create({
    notice: { padding: 12, gap: 10, borderRadius: CONTROL_RADIUS, backgroundColor: palette.well },
    error: { backgroundColor: palette.errorWell },
    dismiss: { margin: -10, marginLeft: -6 },
  }),
);
