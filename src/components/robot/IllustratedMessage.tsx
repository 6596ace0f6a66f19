import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { faceById } from '../../../protocol/catalog/faces';
import { layout } from '../layout';
import { useShouldAnimate } from '../useShouldAnimate';
import { RobotFigure } from './RobotFigure';

/** A large robot over a few centred words. It takes up the page's spare height. */
export function IllustratedMessage({
  faceId,
  children,
}: {
  faceId?: string;
  children?: ReactNode;
}): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={[layout.centred, styles.container]}>
      <RobotFigure
        size={height < 700 ? 110 : 210}
        face={faceById(faceId)}
        animated={useShouldAnimate()}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingBottom: 8 },
});
