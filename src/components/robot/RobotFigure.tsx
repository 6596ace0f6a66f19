/** The robot: a round head in its shell's colour, on a solar base, wearing what is fitted. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACCESSORY_LINE_WIDTH, accessoryById } from '../../../protocol/catalog/accessories';
import { line, oval, solid, type Motion, type Shape } from '../../../protocol/catalog/drawing';
import { DEFAULT_FACE, type FaceArt } from '../../../protocol/catalog/faces';
import type { BodyColor } from '../../../protocol/records';
import { shellColor } from '../../theme/palette';
import { Face } from './Face';
import { AnimatedLayer } from './AnimatedLayer';
import { Shapes } from './Shapes';

type Props = {
  size: number;
  /** Null is a colour that the app does not know. */
  color?: BodyColor | null;
  face?: FaceArt;
  accessoryIds?: string[];
  /** Moves the head. */
  dance?: Motion;
  animated?: boolean;
};

const SHADE = '#0f172a24';
const SHINE = '#ffffff8c';
const SCREEN_SHARE = 0.46;

const BASE_SIDE = 'M19 87v4a31 6.5 0 0 0 62 0v-4z';
const EARS = 'M21 39a4.5 8 0 0 0 0 16zM79 39a4.5 8 0 0 1 0 16z';

const base = (shell: string): Shape[] => [
  solid(oval(50, 95, 36, 4.8), SHADE),
  solid(BASE_SIDE, shell),
  solid(BASE_SIDE, SHADE),
  solid(oval(50, 87, 31, 6.5), shell),
  solid(oval(50, 86.8, 27, 5), '#1e3a6e'),
  line('M25 85.2h50M25 88.4h50M38 82.5l-5 8M46 82l-1.5 9.6M54 82l1.5 9.6M62 82.5l5 8', '#5b84c9'),
  solid('M45 70h10v15a5 1.8 0 0 1 -10 0z', '#64748b'),
  solid(oval(50, 95.4, 2.6, 0.7), '#ffffff'),
];

const head = (shell: string): Shape[] => [
  solid(EARS, shell),
  solid(EARS, SHADE),
  solid(oval(50, 47, 30), shell),
  solid('M75 30.4a30 30 0 0 1 -48 35.9a33 33 0 0 0 48 -35.9z', SHADE),
  solid('M25 37a27 27 0 0 1 17 -15.8a36 36 0 0 0 -17 15.8z', SHINE),
  solid(oval(50, 47, 24.2), '#334155'),
];

export function RobotFigure({
  size,
  color = 'c1',
  face = DEFAULT_FACE,
  accessoryIds = [],
  dance,
  animated = false,
}: Props): ReactElement {
  const shell = shellColor(color);
  const worn = accessoryIds.flatMap(id => accessoryById(id)?.shapes ?? []);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Shapes shapes={base(shell)} lineWidth={0.4} />
      <AnimatedLayer motion={dance} playing={animated} size={size}>
        <Shapes shapes={head(shell)} />
        <View style={styles.screen}>
          <Face art={face} size={size * SCREEN_SHARE} animated={animated} />
        </View>
        {worn.length > 0 && <Shapes shapes={worn} lineWidth={ACCESSORY_LINE_WIDTH} />}
      </AnimatedLayer>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', left: '27%', top: '24%' },
});
