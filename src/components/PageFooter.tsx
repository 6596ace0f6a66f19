/** Holds banners under a page's body, where they stay in view and neither cover nor move it. */
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { BottomSpaceContext } from './PageScroll';

const MAX_SHARE_OF_WINDOW = 0.35;

type Props = { banners: ReactNode; /** The body. */ children: ReactNode };

export function PageFooter({ banners, children }: Props): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_SHARE_OF_WINDOW;
  // When a banner goes, a body that is scrolled to its end would slide down. To prevent that, the
  // footer shrinks in the same render that adds the same height as padding under the body.
  const [{ height, tallest }, setSize] = useState({ height: 0, tallest: 0 });
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    setSize(size =>
      size.height === layout.height
        ? size
        : { height: layout.height, tallest: Math.max(size.tallest, layout.height) },
    );
  };
  return (
    <>
      <BottomSpaceContext value={tallest - height}>{children}</BottomSpaceContext>
      <View style={{ minHeight: height }}>
        <View onLayout={onLayout} style={{ maxHeight }}>
          {banners}
        </View>
      </View>
    </>
  );
}
