import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { paletteStyles } from '../theme/usePalette';
import { Button } from './Button';
import { Card } from './Card';
import { TapBlocker } from './DoubleTapGuard';

type Props = {
  title: string;
  description: string;
  /** False once closing would no longer stop anything. The button then says Close. */
  canCancel?: boolean;
  onClose: () => void;
  children: ReactNode;
  testID: string;
};

/** A question over the page. It is open for as long as it is rendered. */
export function Dialog({ canCancel = true, onClose, children, ...card }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={card.title}
      onRequestClose={onClose}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.middle}>
        <Card {...card}>
          {children}
          <Button
            kind="secondary"
            label={t(canCancel ? 'common.cancel' : 'common.close')}
            onPress={onClose}
            testID={canCancel ? 'dialog-cancel' : 'dialog-close'}
          />
        </Card>
      </ScrollView>
      <TapBlocker />
    </Modal>
  );
}

const useStyles = paletteStyles(palette =>
  StyleSheet.create({
    scrim: { backgroundColor: palette.scrim },
    middle: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 24, paddingVertical: 64 },
  }),
);
