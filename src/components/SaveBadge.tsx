import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SaveState } from '../state/settings';
import { CONTROL_RADIUS, TOUCH_SIZE } from '../theme/palette';
import { paletteStyles } from '../theme/usePalette';
import { AppText, type Tone } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useIsNarrow } from './useIsNarrow';

type Props = {
  /** Ends the test ids, as in `saved-voice` and `retry-voice`. */
  id: string;
  /** The setting's name, which a screen reader speaks with the state. */
  subject: string;
  state: SaveState | undefined;
  /** Offered while the state is `failed`. */
  onRetry?: () => void;
};

const APPEARANCE: Record<SaveState, { icon: string; tone: Tone }> = {
  saving: { icon: 'ellipsis-horizontal', tone: 'quiet' },
  saved: { icon: 'checkmark-circle', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'error' },
};

// Phones get an announcement instead.
const LIVE_REGION = Platform.OS === 'web' ? 'polite' : undefined;

/** It has one size whatever it shows, so that nothing moves when the state changes. */
export function SaveBadge({ id, subject, state, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const narrow = useIsNarrow(360);
  const label = state && `${subject}: ${t(`save.${state}`)}`;
  const retry = state === 'failed' ? onRetry : undefined;
  // A failure is announced by its toast.
  useAnnouncement(state === 'saved' ? label : undefined);

  // It is as tall as a touch target, but takes up only the height of the title beside it.
  const titleHeight = 22 * fontScale;
  const height = Math.max(TOUCH_SIZE, titleHeight);
  const width = narrow ? TOUCH_SIZE + 70 * fontScale : 136 * fontScale;
  return (
    <View
      aria-live={LIVE_REGION}
      style={[
        styles.row,
        styles.badge,
        { width, height, marginVertical: (titleHeight - height) / 2 },
      ]}
    >
      {state && (
        <View
          testID={`${state}-${id}`}
          accessible
          role="status"
          aria-label={label}
          style={styles.row}
        >
          {!retry && <Icon name={APPEARANCE[state].icon} tone={APPEARANCE[state].tone} size={15} />}
          <AppText kind="hint" tone={APPEARANCE[state].tone}>
            {t(`save.${state}`)}
          </AppText>
        </View>
      )}
      {retry && (
        <Touchable
          aria-label={t('save.retry', { setting: subject })}
          onPress={retry}
          testID={`retry-${id}`}
          style={styles.row}
        >
          <View style={styles.retry}>
            {narrow ? (
              <Icon name="refresh" />
            ) : (
              <AppText kind="strong">{t('common.retry')}</AppText>
            )}
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = paletteStyles(palette =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 4 },
    badge: { marginLeft: 'auto' },
    retry: {
      marginLeft: 2,
      paddingHorizontal: 9,
      paddingVertical: 2,
      borderRadius: CONTROL_RADIUS,
      borderWidth: 1,
      borderColor: palette.outline,
    },
  }),
);
