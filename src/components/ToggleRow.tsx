import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { paletteStyles } from '../theme/usePalette';
import { AppText } from './AppText';
import { layout } from './layout';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
  testID: string;
};

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function ToggleRow({ label, value, onChange, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={layout.row}
    >
      <AppText style={layout.fill}>{label}</AppText>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}

const useStyles = paletteStyles(palette =>
  StyleSheet.create({
    track: { width: 46, padding: 3, borderRadius: 14, backgroundColor: palette.outline },
    trackOn: { alignItems: 'flex-end', backgroundColor: palette.primary },
    knob: { width: 22, height: 22, borderRadius: 11, backgroundColor: palette.card },
  }),
);
