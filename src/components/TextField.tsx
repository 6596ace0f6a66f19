import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { CONTROL_RADIUS } from '../theme/palette';
import { paletteStyles, usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

type Props = TextInputProps & {
  label: string;
  /** Shows the label in the empty field, where height is scarce. */
  labelInside?: boolean;
  hint?: string;
  /** Takes the place of the hint. */
  error?: string;
  errorTestID?: string;
  /** A button inside the field's right edge. */
  trailing?: ReactNode;
};

export function TextField({
  label,
  labelInside,
  hint,
  error,
  errorTestID,
  trailing,
  ...input
}: Props): ReactElement {
  const styles = useStyles();
  const { quiet } = usePalette();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {!labelInside && (
        <AppText kind="description" tone="text" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.frame, !!error && styles.invalid]}>
        <TextInput
          {...input}
          aria-label={label}
          placeholder={labelInside ? label : undefined}
          placeholderTextColor={quiet}
          style={[styles.input, input.multiline && styles.tall]}
        />
        {trailing}
      </View>
      {error ? (
        <AppText kind="hint" tone="error" role="alert" aria-live="polite" testID={errorTestID}>
          {error}
        </AppText>
      ) : (
        hint && <AppText kind="hint">{hint}</AppText>
      )}
    </View>
  );
}

const useStyles = paletteStyles(palette =>
  StyleSheet.create({
    field: { gap: 6 },
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderColor: palette.outline,
      borderRadius: CONTROL_RADIUS,
    },
    invalid: { borderColor: palette.error },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 46,
      paddingHorizontal: 12,
      paddingVertical: 10,
      borderRadius: CONTROL_RADIUS,
      fontSize: 16,
      color: palette.text,
    },
    // Long text scrolls inside it, so that the caret stays above the keyboard.
    tall: { height: 120, textAlignVertical: 'top' },
  }),
);
