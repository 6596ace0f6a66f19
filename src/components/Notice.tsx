import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CONTROL_RADIUS } from '../theme/palette';
import { paletteStyles, usePalette } from '../theme/usePalette';
import type { ProblemCode } from '../utils/problem';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { layout } from './layout';
import { useAnnouncement } from './useAnnouncement';

type Props = {
  message: string;
  kind?: 'info' | 'error' | 'busy';
  icon?: string;
  onDismiss?: () => void;
  /** Buttons for the next step. */
  children?: ReactNode;
  testID?: string;
};

/** A message in the flow of the page. */
export function Notice({
  message,
  kind = 'info',
  icon,
  onDismiss,
  children,
  testID,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { quiet } = usePalette();
  const isError = kind === 'error';
  const tone = isError ? 'error' : 'text';
  useAnnouncement(message);
  return (
    <View testID={testID} style={[styles.notice, isError && styles.error]}>
      <View style={layout.row}>
        {kind === 'busy' ? (
          <ActivityIndicator aria-hidden color={quiet} />
        ) : (
          <Icon
            name={icon ?? (isError ? 'alert-circle' : 'information-circle-outline')}
            tone={tone}
          />
        )}
        <AppText
          kind="description"
          tone={tone}
          role={isError ? 'alert' : 'status'}
          aria-live="polite"
          style={layout.fill}
        >
          {message}
        </AppText>
        {onDismiss && (
          <View style={styles.dismiss}>
            <Button
              kind="plain"
              icon="close"
              spoken={t('common.dismiss')}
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
}: Omit<Props, 'message'> & { problem: ProblemCode }): ReactElement {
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
