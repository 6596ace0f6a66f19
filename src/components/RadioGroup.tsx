import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { paletteStyles } from '../theme/usePalette';
import { AppText } from './AppText';
import { useLineHeight } from './FixedHeightText';
import { layout } from './layout';
import { Touchable } from './Touchable';

export type Choice = {
  value: string;
  label: string;
  hint?: string;
  /** Other words that find it in a search. */
  keywords?: string;
  /** It is listed only when a search finds it. */
  searchOnly?: boolean;
};

/** What the rows of one list share. */
type RowOptions = {
  /** Begins each row's test id, as in `voice-nova`. */
  id: string;
  disabled?: boolean;
  /** Cuts the label to this many lines, and the hint to one. */
  lines?: number;
  /** The least height. */
  height?: number;
  /** For a row that stands alone. */
  hideRing?: boolean;
  /** A button at the end of each row. */
  renderTrailing?: (choice: Choice) => ReactNode;
  onChange: (value: string) => void;
};

export const ROW_HEIGHT = 48;

/** The height of a row with a hint, and a label of this many lines. */
export const useRowHeight = (lines: number = 1): number =>
  Math.max(ROW_HEIGHT, lines * useLineHeight('label') + useLineHeight('hint') + 8);

export function RadioRow({
  id,
  choice,
  checked,
  disabled,
  lines,
  height = ROW_HEIGHT,
  hideRing,
  renderTrailing,
  onChange,
}: RowOptions & { choice: Choice; checked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={layout.row}>
      <Touchable
        role="radio"
        aria-checked={checked}
        testID={`${id}-${choice.value}`}
        disabled={disabled}
        onPress={() => onChange(choice.value)}
        style={[layout.row, styles.row, { minHeight: height }]}
      >
        {!hideRing && (
          <View style={[styles.ring, checked && styles.ringChecked]}>
            {checked && <View style={styles.dot} />}
          </View>
        )}
        <View style={layout.fill}>
          <AppText numberOfLines={lines} style={styles.text}>
            {choice.label}
          </AppText>
          {!!choice.hint && (
            <AppText kind="hint" numberOfLines={lines && 1} style={styles.text}>
              {choice.hint}
            </AppText>
          )}
        </View>
      </Touchable>
      {renderTrailing?.(choice)}
    </View>
  );
}

export type RadioGroupProps = RowOptions & {
  label: string;
  choices: Choice[];
  value: string | null | undefined;
};

export function RadioGroup({ label, choices, value, ...row }: RadioGroupProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {choices.map(choice => (
        <RadioRow key={choice.value} {...row} choice={choice} checked={choice.value === value} />
      ))}
    </View>
  );
}

const useStyles = paletteStyles(palette =>
  StyleSheet.create({
    row: { flex: 1, paddingVertical: 4 },
    // Arabic and Hebrew would otherwise sit at the far edge.
    text: { textAlign: 'left' },
    ring: {
      width: 20,
      height: 20,
      borderRadius: 10,
      borderWidth: 2,
      borderColor: palette.outline,
      alignItems: 'center',
      justifyContent: 'center',
    },
    ringChecked: { borderColor: palette.primary },
    dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: palette.primary },
  }),
);
