/** A compact message in a page's footer. Text that does not fit scrolls, and its buttons stay. */
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, TOUCH_SIZE } from '../theme/palette';
import { paletteStyles } from '../theme/usePalette';
import { NoticeIcon, NoticeText, type NoticeProps } from './Notice';
import { useIsNarrow } from './useIsNarrow';

type Props = Omit<NoticeProps, 'onDismiss'> & {
  /** Buttons, beside the text. */ children?: ReactNode;
};

export function Banner({ icon, children, testID, ...text }: Props): ReactElement {
  const styles = useStyles();
  const narrow = useIsNarrow();
  return (
    <View testID={testID} style={[styles.banner, text.kind === 'error' && styles.error]}>
      {!narrow && <NoticeIcon kind={text.kind} icon={icon} />}
      <ScrollView tabIndex={0} style={styles.scroller} contentContainerStyle={styles.text}>
        <NoticeText {...text} maxFontSizeMultiplier={1.4} />
      </ScrollView>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const useStyles = paletteStyles(palette =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      flexShrink: 1,
      minHeight: TOUCH_SIZE,
      gap: 8,
      paddingLeft: GUTTER,
      paddingRight: 6,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: palette.border,
      backgroundColor: palette.well,
    },
    error: { backgroundColor: palette.errorWell },
    scroller: { flex: 1, alignSelf: 'stretch' },
    text: { flexGrow: 1, justifyContent: 'center', paddingVertical: 10 },
    buttons: { flexDirection: 'row', paddingVertical: 4 },
  }),
);
