/** A compact message in a page's footer. Text that does not fit scrolls, and its buttons stay. */
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, TOUCH_SIZE } from '../theme/palette';
import { paletteStyles } from '../theme/usePalette';
import { NoticeIcon, NoticeText, type NoticeProps } from './Notice';
import { useIsNarrow } from './useIsNarrow';

type Props = Omit<NoticeProps, 'onDismiss'> & { numberOfLines?: number };

export function Banner({ icon, children, testID, ...text }: Props): ReactElement {
  const styles = useStyles();
  const showsIcon = !useIsNarrow(children ? 375 : undefined);
  return (
    <View testID={testID} style={[styles.banner, text.kind === 'error' && styles.error]}>
      {showsIcon && <NoticeIcon kind={text.kind} icon={icon} />}
      <ScrollView tabIndex={0} style={styles.scroller} contentContainerStyle={styles.text}>
        <NoticeText {...text} maxFontSizeMultiplier={1.3} />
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
      gap: 8,
      minHeight: TOUCH_SIZE,
      paddingLeft: GUTTER,
      paddingRight: 8,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: palette.border,
      backgroundColor: palette.well,
    },
    error: { backgroundColor: palette.errorWell },
    scroller: { flex: 1, alignSelf: 'stretch' },
    text: { flexGrow: 1, justifyContent: 'center', paddingVertical: 5 },
    // The footer grows upwards, so buttons at its foot stay put when the text changes.
    buttons: { flexDirection: 'row', alignSelf: 'flex-end', paddingVertical: 4 },
  }),
);
