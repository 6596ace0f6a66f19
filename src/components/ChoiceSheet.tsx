/** A searchable list over the page. It is open for as long as it is rendered. */
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  Modal,
  Pressable,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_RADIUS, GUTTER, TOUCH_SIZE } from '../theme/palette';
import { paletteStyles, usePalette } from '../theme/usePalette';
import { createSearch } from '../utils/search';
import { AppText } from './AppText';
import { Button } from './Button';
import { TapBlocker } from './DoubleTapGuard';
import { KeyboardAvoider } from './KeyboardAvoider';
import { layout } from './layout';
import { RadioRow, type Choice, type RowOptions } from './RadioGroup';
import { ObstacleBanner } from './robot/ObstacleBanner';
import { ToastBar } from './ToastBar';

export type SheetProps = RowOptions & {
  label: string;
  choices: Choice[];
  value: string | null | undefined;
  /** What a search covers, if that is more than the choices as they show. */
  getSearchable?: () => (Choice & { keywords?: string })[];
  placeholder?: string;
  /** Shown above the rows. */
  note?: string;
};

/** As many as a tall phone shows. The list draws the rest as they come near. */
const FIRST_ROWS = 14;

export function ChoiceSheet({
  label,
  choices,
  value,
  getSearchable,
  placeholder,
  note,
  onClose,
  ...row
}: SheetProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { quiet } = usePalette();
  const insets = useSafeAreaInsets();
  // A short window has no room to spare for the page's header.
  const gap = useWindowDimensions().height > 700 ? 64 : 8;
  const listRef = useRef<FlatList<Choice>>(null);
  const [query, setQuery] = useState('');
  const search = useMemo(
    () => createSearch(getSearchable?.() ?? choices),
    [getSearchable, choices],
  );
  const shown = useMemo(() => (query.trim() ? search(query) : choices), [query, search, choices]);
  const { id, disabled, renderTrailing, onChange } = row;
  const renderItem = useCallback(
    ({ item }: { item: Choice }) => (
      <RadioRow
        {...{ id, disabled, renderTrailing, onChange }}
        choice={item}
        checked={item.value === value}
      />
    ),
    [id, disabled, renderTrailing, onChange, value],
  );
  const renderNote = (text: string, testID: string): ReactElement => (
    <AppText kind="description" role="status" style={styles.note} testID={testID}>
      {text}
    </AppText>
  );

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
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={{ height: insets.top + gap }}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]} testID={`${id}-sheet`}>
          <View style={[layout.row, styles.header]}>
            <AppText kind="title" role="heading" style={layout.fill}>
              {label}
            </AppText>
            <Button
              kind="plain"
              label={t('common.cancel')}
              onPress={onClose}
              testID={`${id}-cancel`}
            />
          </View>
          <TextInput
            aria-label={t('choices.search')}
            placeholder={placeholder ?? t('choices.search')}
            placeholderTextColor={quiet}
            onChangeText={text => {
              setQuery(text);
              listRef.current?.scrollToOffset({ offset: 0, animated: false });
            }}
            autoCapitalize="none"
            autoCorrect={false}
            clearButtonMode="always"
            returnKeyType="search"
            style={styles.search}
            testID={`${id}-search`}
          />
          <FlatList
            ref={listRef}
            role="radiogroup"
            aria-label={label}
            data={shown}
            keyExtractor={choice => choice.value}
            renderItem={renderItem}
            initialNumToRender={FIRST_ROWS}
            windowSize={3}
            keyboardShouldPersistTaps="handled"
            ListHeaderComponent={note ? renderNote(note, `${id}-note`) : null}
            ListEmptyComponent={renderNote(t('choices.noMatch'), `${id}-no-match`)}
            contentContainerStyle={styles.rows}
            testID={`${id}-list`}
          />
          {/* The page's own messages are hidden under the sheet. */}
          <ToastBar />
          {disabled && <ObstacleBanner />}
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
    header: { paddingLeft: GUTTER + 4, paddingRight: 6, paddingTop: 8 },
    search: {
      minHeight: TOUCH_SIZE,
      marginHorizontal: GUTTER,
      marginVertical: 4,
      paddingHorizontal: 12,
      borderWidth: 1,
      borderColor: palette.outline,
      borderRadius: CONTROL_RADIUS,
      fontSize: 16,
      color: palette.text,
    },
    rows: { paddingHorizontal: GUTTER, paddingVertical: 4, gap: 4 },
    note: { paddingVertical: 8 },
  }),
);
