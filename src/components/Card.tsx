import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_RADIUS, GUTTER } from '../theme/palette';
import { paletteStyles } from '../theme/usePalette';
import { AppText } from './AppText';
import { layout } from './layout';

type CardProps = {
  title?: string;
  description?: string;
  /** Shown beside the title. */
  badge?: ReactNode;
  children?: ReactNode;
  testID?: string;
};

export function CardHeading({ title, description, badge }: CardProps): ReactElement {
  const styles = useCardStyles();
  return (
    <View style={styles.heading}>
      <View style={[layout.wrap, styles.titleRow]}>
        <AppText kind="title" role="heading" aria-level={2} style={layout.shrink}>
          {title}
        </AppText>
        {badge}
      </View>
      {description && <AppText kind="description">{description}</AppText>}
    </View>
  );
}

export function Card({ children, testID, ...heading }: CardProps): ReactElement {
  const styles = useCardStyles();
  return (
    <View testID={testID} style={[styles.surface, styles.card]}>
      {heading.title && <CardHeading {...heading} />}
      {children}
    </View>
  );
}

export const useCardStyles = paletteStyles(palette =>
  StyleSheet.create({
    surface: {
      backgroundColor: palette.card,
      borderRadius: CARD_RADIUS,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: palette.border,
    },
    card: { padding: GUTTER, gap: 12 },
    heading: { gap: 4 },
    // A badge's touch target reaches over the description.
    titleRow: { zIndex: 1 },
  }),
);
