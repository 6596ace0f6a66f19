/** A compact message in a page's footer. Text that does not fit scrolls, and its buttons stay. */
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, TOUCH_SIZE } from '../theme/palette';
import { paletteStyles } from '../theme/usePalette';
import { NoticeIcon, NoticeText, type NoticeProps } from './Notice';
import { useIsNarrow } from './useIsNarrow';

type Props = Omit<NoticeProps, 'onDismiss'> & {
  /** For buttons too wide to sit beside the text. As icons, they still do. */
  buttonsBelow?: boolean;
};

export function Banner({ icon, buttonsBelow, children, testID, ...text }: Props): ReactElement {
  const styles = useStyles();
  const narrow = useIsNarrow();
  const below = buttonsBelow && !narrow;
  return (
    <View testID={testID} style={[styles.banner, text.kind === 'error' && styles.error]}>
      <View style={styles.row}>
        {!narrow && <NoticeIcon kind={text.kind} icon={icon} />}
        <ScrollView tabIndex={0} style={styles.scroller} contentContainerStyle={styles.text}>
          <NoticeText {...text} maxFontSizeMultiplier={1.4} />
        </ScrollView>
        <View style={[styles.buttons, buttonsBelow && styles.column]}>{!below && children}</View>
      </View>
      {below && <View style={[styles.buttons, styles.buttonsBelow]}>{children}</View>}
    </View>
  );
}

const useStyles = paletteStyles(palette =>
  StyleSheet.create({
    banner: {
      flexShrink: 1,
      minHeight: TOUCH_SIZE,
      paddingLeft: GUTTER,
      paddingRight: 6,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: palette.border,
      backgroundColor: palette.well,
    },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      flexShrink: 1,
      minHeight: TOUCH_SIZE,
      gap: 8,
    },
    error: { backgroundColor: palette.errorWell },
    scroller: { flex: 1, alignSelf: 'stretch' },
    text: { flexGrow: 1, justifyContent: 'center', paddingVertical: 10 },
    buttons: { flexDirection: 'row', paddingVertical: 4 },
    buttonsBelow: {
      justifyContent: 'flex-end',
      gap: 6,
      paddingTop: 0,
      paddingBottom: 8,
    },
    column: { flexDirection: 'column', gap: 4 },
  }),
);
