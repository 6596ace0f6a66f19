import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../theme/palette';
import { paletteStyles } from '../theme/usePalette';
import { Button } from './Button';
import { CardHeading, useCardStyles } from './Card';
import { TapBlocker } from './DoubleTapGuard';
import { layout } from './layout';

type Props = {
  title: string;
  description: string;
  /** Progress or an error, shown in place of the description. */
  notice?: ReactNode;
  /** False once closing would no longer stop anything. The button then says Close. */
  canCancel?: boolean;
  onClose: () => void;
  /** Buttons, above Cancel. */
  children: ReactNode;
  testID: string;
};

/** About half the height of a dialog at normal text size. */
const HALF_HEIGHT = 130;

/**
 * A question over the page. It is open for as long as it is rendered. It grows upwards and its
 * text scrolls, so that its buttons stay where they are, and in view.
 */
export function Dialog({
  title,
  description,
  notice,
  canCancel = true,
  onClose,
  children,
  testID,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { surface, card } = useCardStyles();
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + GUTTER,
    paddingBottom: Math.max(insets.bottom + GUTTER, height / 2 - HALF_HEIGHT * fontScale),
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, padding]}>
        <View testID={testID} style={[surface, card, layout.shrink]}>
          <ScrollView tabIndex={0} style={styles.text} contentContainerStyle={layout.stack}>
            <CardHeading title={title} description={notice ? undefined : description} />
            {notice}
          </ScrollView>
          {children}
          <Button
            kind="secondary"
            label={t(canCancel ? 'common.cancel' : 'common.close')}
            onPress={onClose}
            testID={canCancel ? 'dialog-cancel' : 'dialog-close'}
          />
        </View>
      </View>
      <TapBlocker />
    </Modal>
  );
}

const useStyles = paletteStyles(palette =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      justifyContent: 'flex-end',
      paddingHorizontal: 24,
      backgroundColor: palette.scrim,
    },
    text: { flexGrow: 0 },
  }),
);
