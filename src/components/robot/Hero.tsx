import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { faceById } from '../../../protocol/catalog/faces';
import { layout } from '../layout';
import { useMayAnimate } from '../useMayAnimate';
import { RobotFigure } from './RobotFigure';

/** A large robot over a few centred words. It takes up the page's spare height. */
export function Hero({
  faceId,
  children,
}: {
  faceId?: string;
  children?: ReactNode;
}): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={[layout.centred, styles.hero]}>
      <RobotFigure
        size={height < 700 ? 110 : 210}
        face={faceById(faceId)}
        animated={useMayAnimate()}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', paddingBottom: 8 },
});
