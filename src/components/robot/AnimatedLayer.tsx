/** Plays a catalogue motion in a loop, on the native driver. */
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import type { Motion } from '../../../protocol/catalog/drawing';

type Props = { motion: Motion | undefined; playing: boolean; size: number; children: ReactNode };

// Steps of a cosine between each two keyframes: the native driver cannot ease an interpolation.
const EASE = [0, 0.146, 0.5, 0.854];

/** A loop runs from 0 to 1. At this value the layer is as drawn, which its first frame may not be. */
const AT_REST = 2;

function LoopingLayer({
  motion,
  playing,
  size,
  children,
}: Props & { motion: Motion }): ReactElement {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    progress.setValue(playing ? 0 : AT_REST);
    if (!playing) {
      return undefined;
    }
    const timing = { toValue: 1, duration: motion.ms, easing: Easing.linear, isInteraction: false };
    const loop = Animated.loop(
      Animated.timing(progress, { ...timing, useNativeDriver: Platform.OS !== 'web' }),
    );
    loop.start();
    return loop.stop;
  }, [motion, playing, progress]);

  const style = useMemo(() => {
    const follow = (
      keyframes: number[],
      rest: number,
      unit: (value: number) => number | string,
    ) => {
      const values = keyframes.flatMap((from, index) => {
        const to = keyframes[index + 1];
        return to === undefined ? [from] : EASE.map(share => from + (to - from) * share);
      });
      return progress.interpolate({
        inputRange: [...values.map((_, index) => index / (values.length - 1)), AT_REST],
        outputRange: [...values, rest].map(unit) as number[] | string[],
      });
    };
    const { x, y, rotate, scale, scaleY, opacity } = motion;
    const pixels = (value: number): number => (value * size) / 100;
    const transform = [
      ...(x ? [{ translateX: follow(x, 0, pixels) }] : []),
      ...(y ? [{ translateY: follow(y, 0, pixels) }] : []),
      ...(rotate ? [{ rotate: follow(rotate, 0, value => `${value}deg`) }] : []),
      ...(scale ? [{ scale: follow(scale, 1, Number) }] : []),
      ...(scaleY ? [{ scaleY: follow(scaleY, 1, Number) }] : []),
    ];
    return { transform, opacity: opacity ? follow(opacity, 1, Number) : 1 };
  }, [motion, progress, size]);

  return (
    <Animated.View testID={playing ? 'moving' : undefined} style={[StyleSheet.absoluteFill, style]}>
      {children}
    </Animated.View>
  );
}

/** Fills its parent, which is `size` square. Its children stay mounted as it starts and stops. */
export function AnimatedLayer({ motion, ...rest }: Props): ReactElement {
  return motion ? (
    <LoopingLayer motion={motion} {...rest} />
  ) : (
    <View style={StyleSheet.absoluteFill}>{rest.children}</View>
  );
}
