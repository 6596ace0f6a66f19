import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { paletteStyles } from '../theme/usePalette';

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.filled, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = paletteStyles(palette =>
  StyleSheet.create({
    track: { height: 4, borderRadius: 2, backgroundColor: palette.border },
    filled: { height: 4, borderRadius: 2, backgroundColor: palette.primary },
  }),
);
