/** Plays a catalogue motion in a loop, on the native driver. */
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import type { Motion } from '../../../protocol/catalog/drawing';

type Props = { motion: Motion | undefined; size: number; children: ReactNode };

// Steps of a cosine between each two keyframes: the native driver cannot ease an interpolation.
const EASE = [0, 0.146, 0.5, 0.854];

function interpolateKeyframes<T extends number | string>(
  progress: Animated.Value,
  keyframes: number[],
  unit: (value: number) => T,
): Animated.AnimatedInterpolation<T> {
  const values = keyframes.flatMap((from, index) => {
    const to = keyframes[index + 1];
    return to === undefined ? [from] : EASE.map(share => from + (to - from) * share);
  });
  const inputRange = values.map((_, index) => index / (values.length - 1));
  return progress.interpolate({ inputRange, outputRange: values.map(unit) as number[] | string[] });
}

function LoopingLayer({ motion, size, children }: Props & { motion: Motion }): ReactElement {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const timing = { toValue: 1, duration: motion.ms, easing: Easing.linear, isInteraction: false };
    const loop = Animated.loop(
      Animated.timing(progress, { ...timing, useNativeDriver: Platform.OS !== 'web' }),
    );
    loop.start();
    return loop.stop;
  }, [motion, progress]);

  const style = useMemo(() => {
    const { x, y, rotate, scale, scaleY, opacity } = motion;
    const pixels = (value: number): number => (value * size) / 100;
    const transform = [
      ...(x ? [{ translateX: interpolateKeyframes(progress, x, pixels) }] : []),
      ...(y ? [{ translateY: interpolateKeyframes(progress, y, pixels) }] : []),
      ...(rotate
        ? [{ rotate: interpolateKeyframes(progress, rotate, value => `${value}deg`) }]
        : []),
      ...(scale ? [{ scale: interpolateKeyframes(progress, scale, Number) }] : []),
      ...(scaleY ? [{ scaleY: interpolateKeyframes(progress, scaleY, Number) }] : []),
    ];
    return { transform, opacity: opacity ? interpolateKeyframes(progress, opacity, Number) : 1 };
  }, [motion, progress, size]);

  return (
    <Animated.View testID="moving" style={[StyleSheet.absoluteFill, style]}>
      {children}
    </Animated.View>
  );
}

/** Fills its parent, which is `size` square. With no motion it is still and costs nothing. */
export function AnimatedLayer({ motion, ...rest }: Props): ReactElement {
  return motion ? (
    <LoopingLayer motion={motion} {...rest} />
  ) : (
    <View style={StyleSheet.absoluteFill}>{rest.children}</View>
  );
}
