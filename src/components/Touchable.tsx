import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_SIZE } from '../theme/palette';
import { useAcceptTap } from './DoubleTapGuard';
import { layout } from './layout';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  /** Each of several quick taps counts, as on Next. Otherwise a double tap is one tap. */
  repeatable?: boolean;
  onPress: () => void;
};

/** Anything that can be tapped: large enough for a thumb, and it shows the press. */
export function Touchable({
  style,
  disabled,
  role = 'button',
  repeatable = false,
  onPress,
  ...rest
}: Props): ReactElement {
  const acceptTap = useAcceptTap();
  const press = (event: GestureResponderEvent): void => {
    if (acceptTap(event, repeatable)) {
      onPress();
    }
  };
  return (
    <Pressable
      {...rest}
      role={role}
      onPress={press}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && layout.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  pressed: { opacity: 0.7 },
});
