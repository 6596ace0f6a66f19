import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { paletteStyles } from '../theme/usePalette';
import { AppText } from './AppText';
import { layout } from './layout';
import { Touchable } from './Touchable';

export type Choice = { value: string; label: string; hint?: string; trailing?: ReactNode };

export type RadioGroupProps = {
  /** Begins each row's test id, as in `voice-nova`. */
  id: string;
  label: string;
  choices: Choice[];
  value: string | undefined;
  disabled?: boolean;
  onChange: (value: string) => void;
};

type RowProps = Pick<RadioGroupProps, 'id' | 'disabled' | 'onChange'> & {
  choice: Choice;
  checked: boolean;
};

export function RadioRow({ id, choice, checked, disabled, onChange }: RowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={layout.row}>
      <Touchable
        role="radio"
        aria-checked={checked}
        testID={`${id}-${choice.value}`}
        disabled={disabled}
        onPress={() => onChange(choice.value)}
        style={[layout.row, styles.row]}
      >
        <View style={[styles.ring, checked && styles.ringChecked]}>
          {checked && <View style={styles.dot} />}
        </View>
        <View style={layout.fill}>
          <AppText>{choice.label}</AppText>
          {!!choice.hint && <AppText kind="hint">{choice.hint}</AppText>}
        </View>
      </Touchable>
      {choice.trailing}
    </View>
  );
}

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
    row: { flex: 1, paddingVertical: 7 },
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
