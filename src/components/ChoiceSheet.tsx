/** A searchable list over the page. It is open for as long as it is rendered. */
import { startTransition, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../theme/palette';
import { paletteStyles } from '../theme/usePalette';
import { createSearch } from '../utils/search';
import { AppText } from './AppText';
import { Button } from './Button';
import { TapBlocker } from './DoubleTapGuard';
import { KeyboardAvoider } from './KeyboardAvoider';
import { layout } from './layout';
import { RadioRow, useRowHeight, type Choice, type RadioGroupProps } from './RadioGroup';
import { ObstacleBanner } from './robot/ObstacleBanner';
import { TextField } from './TextField';
import { ToastBar } from './ToastBar';
import { useIsNarrow } from './useIsNarrow';

export type SheetProps = RadioGroupProps & {
  searchLabel?: string;
  /** The robot offers more than these choices. */
  incomplete?: boolean;
};

export function ChoiceSheet({
  label,
  choices,
  value,
  searchLabel,
  incomplete,
  onClose,
  ...row
}: SheetProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // Rows of one height need no measuring, so a fling can go far. Large text must wrap instead.
  const wraps = useIsNarrow();
  const length = useRowHeight();
  const listRef = useRef<FlatList<Choice>>(null);
  const [query, setQuery] = useState('');
  const [scrolled, setScrolled] = useState(false);
  const search = useMemo(() => createSearch(choices), [choices]);
  const found = query.trim() ? search(query) : choices.filter(choice => !choice.searchOnly);
  const note = incomplete ? 'incomplete' : found.length === 0 && 'noMatch';

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoider style={styles.scrim}>
        <View
          style={[styles.sheet, { marginTop: top + 8, paddingBottom: bottom }]}
          testID={`${row.id}-sheet`}
        >
          <View style={styles.header}>
            <View style={layout.row}>
              <AppText kind="title" role="heading" style={layout.fill}>
                {label}
              </AppText>
              <Button
                kind="plain"
                label={t('common.cancel')}
                onPress={onClose}
                testID={`${row.id}-cancel`}
              />
            </View>
            <TextField
              label={searchLabel ?? t('choices.search')}
              labelInside
              onChangeText={text => {
                // The letter shows at once, and the rows follow without holding up the next.
                startTransition(() => setQuery(text));
                listRef.current?.scrollToOffset({ offset: 0, animated: false });
              }}
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="search"
              testID={`${row.id}-search`}
            />
          </View>
          <FlatList
            ref={listRef}
            role="radiogroup"
            aria-label={label}
            data={found}
            // Keyed by place, so that a letter rewrites the rows and does not build them anew.
            keyExtractor={(_, place) => String(place)}
            renderItem={({ item }) => (
              <RadioRow
                {...row}
                choice={item}
                checked={item.value === value}
                {...(!wraps && { lines: 1, height: length })}
              />
            )}
            getItemLayout={
              wraps ? undefined : (_, index) => ({ index, length, offset: length * index })
            }
            initialNumToRender={12}
            // Rows beyond the view would slow each letter, so they wait for the first scroll.
            windowSize={scrolled ? 3 : 1}
            onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
            keyboardShouldPersistTaps="handled"
            ListHeaderComponent={
              note ? (
                <AppText kind="description" role="status" testID={`${row.id}-note`}>
                  {t(`choices.${note}`)}
                </AppText>
              ) : null
            }
            contentContainerStyle={styles.rows}
            testID={`${row.id}-list`}
          />
          {/* The page's own messages are hidden under the sheet. */}
          <ToastBar />
          {row.disabled && <ObstacleBanner />}
        </View>
      </KeyboardAvoider>
      <TapBlocker />
    </Modal>
  );
}

const useStyles = paletteStyles(palette =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: palette.scrim },
    // One height whatever a search finds, so that the field stays put above the keyboard.
    sheet: {
      flex: 1,
      borderTopLeftRadius: 32,
      borderTopRightRadius: 32,
      backgroundColor: palette.card,
    },
    header: { paddingHorizontal: GUTTER, paddingVertical: 8 },
    rows: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  }),
);
