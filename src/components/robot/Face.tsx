import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SCREEN_COLOR } from '../../../protocol/catalog/drawing';
import type { FaceArt } from '../../../protocol/catalog/faces';
import { AnimatedLayer } from './AnimatedLayer';
import { Shapes } from './Shapes';

/** The robot's round screen. Every face, in the app and on the preview's robot, is drawn here. */
export function Face({
  art,
  size,
  animated,
}: {
  art: FaceArt;
  size: number;
  animated: boolean;
}): ReactElement {
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: SCREEN_COLOR }}
    >
      {art.layers.map(({ shapes, motion }, index) => (
        <AnimatedLayer key={`${art.id}/${index}`} motion={motion} playing={animated} size={size}>
          <Shapes shapes={shapes} />
        </AnimatedLayer>
      ))}
    </View>
  );
}
