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
  onCancel: () => void;
  children: ReactNode;
  testID: string;
};

/** A question over the page. It is open for as long as it is rendered. */
export function Dialog({ onCancel, children, ...card }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={card.title}
      onRequestClose={onCancel}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.middle}>
        <Card {...card}>
          {children}
          <Button
            kind="secondary"
            label={t('common.cancel')}
            onPress={onCancel}
            testID="dialog-cancel"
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
