/** Holds banners and a page's main buttons under its body. They stay in view, and move nothing. */
import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { GUTTER } from '../theme/palette';
import { paletteStyles } from '../theme/usePalette';
import { BottomSpaceContext } from './PageScroll';

const MAX_SHARE_OF_WINDOW = 0.28;

const SetButtonsContext = createContext<(buttons: ReactNode) => void>(() => {});

/** Draws its children at the very bottom of the page, from anywhere in the body. */
export function PageButtons({ children }: { children: ReactNode }): null {
  const setButtons = useContext(SetButtonsContext);
  useLayoutEffect(() => {
    setButtons(children);
    return () => setButtons(null);
  }, [children, setButtons]);
  return null;
}

type Props = { banners: ReactNode; /** The body. */ children: ReactNode };

export function PageFooter({ banners, children }: Props): ReactElement {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_SHARE_OF_WINDOW;
  const [buttons, setButtons] = useState<ReactNode>(null);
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
    <SetButtonsContext value={setButtons}>
      <BottomSpaceContext value={tallest - height}>{children}</BottomSpaceContext>
      <View style={{ minHeight: height }}>
        <View onLayout={onLayout} style={{ maxHeight }}>
          {banners}
        </View>
      </View>
      {buttons && <View style={styles.buttons}>{buttons}</View>}
    </SetButtonsContext>
  );
}

const useStyles = paletteStyles(palette =>
  StyleSheet.create({
    buttons: {
      paddingHorizontal: GUTTER,
      paddingVertical: 10,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: palette.border,
    },
  }),
);
