import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CONTROL_RADIUS } from '../theme/palette';
import { paletteStyles, usePalette } from '../theme/usePalette';
import { AppText, type Tone } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

type Kind = 'primary' | 'secondary' | 'danger' | 'plain';

type Props = {
  /** The words on the button. With only an icon, give `accessibilityLabel` instead. */
  label?: string;
  accessibilityLabel?: string;
  icon?: string;
  kind?: Kind;
  busy?: boolean;
  /** Shows a tick in place of the label. */
  done?: boolean;
  disabled?: boolean;
  repeatable?: boolean;
  /** For a passenger in a moving car. */
  large?: boolean;
  'aria-expanded'?: boolean;
  onPress: () => void;
  testID?: string;
};

const TONES: Record<Kind, Tone> = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'error',
  plain: 'text',
};

export function Button({
  label,
  accessibilityLabel,
  icon,
  kind = 'primary',
  busy,
  done,
  large,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const tone = TONES[kind];
  const color = usePalette()[tone];
  const covered = busy || done;
  return (
    <Touchable
      {...rest}
      aria-label={accessibilityLabel}
      aria-busy={busy}
      style={[styles.button, styles[kind], !!label && styles.withLabel, large && styles.large]}
    >
      {icon && !covered && <Icon name={icon} tone={tone} size={label ? 18 : 24} />}
      {label && (
        <AppText
          kind="strong"
          tone={tone}
          style={[layout.shrink, layout.centredText, covered && styles.invisible]}
        >
          {label}
        </AppText>
      )}
      {busy && <ActivityIndicator aria-hidden color={color} style={StyleSheet.absoluteFill} />}
      {done && !busy && (
        <View testID={`done-${rest.testID}`} style={[StyleSheet.absoluteFill, styles.button]}>
          <Icon name="checkmark-circle" tone="success" size={24} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = paletteStyles(palette =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      borderRadius: CONTROL_RADIUS,
    },
    withLabel: { paddingHorizontal: 14, paddingVertical: 10 },
    large: { minWidth: 64, minHeight: 64 },
    // The label stays under the spinner or tick, so that the button keeps its size.
    invisible: { opacity: 0 },
    primary: { backgroundColor: palette.primary },
    secondary: { borderWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
    danger: { backgroundColor: palette.errorWell },
    plain: {},
  }),
);
