import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { CONTROL_RADIUS } from '../theme/palette';
import { paletteStyles, usePalette } from '../theme/usePalette';
import { AppText, type Tone } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

type Kind = 'primary' | 'secondary' | 'danger' | 'plain';

type Props = {
  /** The words on the button. With only an icon, give `spoken` instead. */
  label?: string;
  spoken?: string;
  icon?: string;
  kind?: Kind;
  busy?: boolean;
  disabled?: boolean;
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
  spoken,
  icon,
  kind = 'primary',
  busy,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const tone = TONES[kind];
  const color = usePalette()[tone];
  return (
    <Touchable
      {...rest}
      aria-label={spoken}
      aria-busy={busy}
      style={[styles.button, styles[kind], !!label && styles.worded]}
    >
      {icon && !busy && <Icon name={icon} tone={tone} size={label ? 18 : 24} />}
      {label && (
        <AppText
          kind="strong"
          tone={tone}
          style={[layout.shrink, layout.centredText, busy && styles.unseen]}
        >
          {label}
        </AppText>
      )}
      {busy && <ActivityIndicator aria-hidden color={color} style={StyleSheet.absoluteFill} />}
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
    worded: { paddingHorizontal: 14, paddingVertical: 10 },
    // The words keep their room under the spinner, so that the button keeps its size.
    unseen: { opacity: 0 },
    primary: { backgroundColor: palette.primary },
    secondary: { borderWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
    danger: { backgroundColor: palette.errorWell },
    plain: {},
  }),
);
