import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { paintOf, type Shape } from '../../../protocol/catalog/drawing';

/** Draws shapes over the whole of its parent. */
export function Shapes({
  shapes,
  lineWidth,
}: {
  shapes: Shape[];
  lineWidth?: number;
}): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        {shapes.map((shape, index) => (
          <Path key={index} {...paintOf(shape, lineWidth)} />
        ))}
      </Svg>
    </View>
  );
}
