import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { paletteStyles } from '../theme/usePalette';
import { AppText } from './AppText';
import { layout } from './layout';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  /** Shown under the label. */
  children?: ReactNode;
  /** Null is a value that the app does not understand. A tap then turns it on. */
  value: boolean | null;
  disabled?: boolean;
  onChange: (value: boolean) => void;
  testID: string;
};

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function ToggleRow({ label, children, value, onChange, ...rest }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      role="switch"
      aria-checked={value === true}
      onPress={() => onChange(!value)}
      style={layout.row}
    >
      <View style={layout.fill}>
        <AppText>{label}</AppText>
        {value === null && <AppText kind="hint">{t('common.unknown')}</AppText>}
        {children}
      </View>
      <View style={[styles.track, value && styles.trackOn, value === null && styles.trackUnknown]}>
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}

const useStyles = paletteStyles(palette =>
  StyleSheet.create({
    track: { width: 46, padding: 3, borderRadius: 14, backgroundColor: palette.outline },
    trackOn: { alignItems: 'flex-end', backgroundColor: palette.primary },
    trackUnknown: { alignItems: 'center' },
    knob: { width: 22, height: 22, borderRadius: 11, backgroundColor: palette.card },
  }),
);
