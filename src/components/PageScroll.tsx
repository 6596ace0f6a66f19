/** A page's scrolling body, and the way to bring a part of it into view. */
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GUTTER } from '../theme/palette';
import { layout } from './layout';

const ScrollToViewContext = createContext<((view: View | null) => void) | null>(null);

/** Room added to the end of the body. See `PageFooter`. */
export const BottomSpaceContext = createContext(0);

/** The body's padding and spacing, for a screen whose body is a list of its own. */
export function usePageBodyStyle(): StyleProp<ViewStyle> {
  return [styles.body, { paddingBottom: GUTTER + useContext(BottomSpaceContext) }];
}

function measure(view: View | null): Promise<{ top: number; height: number }> {
  return new Promise(resolve => {
    view?.measureInWindow((_left, top, _width, height) => resolve({ top, height }));
  });
}

export function PageScroll({ children }: { children: ReactNode }): ReactElement {
  const viewportRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const bodyRef = useRef<View>(null);

  const scrollToView = useCallback(async (view: View | null): Promise<void> => {
    const [target, viewport, body] = await Promise.all([
      measure(view),
      measure(viewportRef.current),
      measure(bodyRef.current),
    ]);
    const offset = viewport.top - body.top;
    const topAligned = target.top - body.top - GUTTER;
    const bottomAligned = topAligned + target.height + 2 * GUTTER - viewport.height;
    // The least scrolling that shows all of it, or its top if it is taller than the viewport.
    const y = Math.max(0, Math.min(topAligned, Math.max(offset, bottomAligned)));
    scrollRef.current?.scrollTo({ y, animated: false });
  }, []);

  return (
    <View ref={viewportRef} collapsable={false} style={layout.fill} testID="page-body">
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        <View ref={bodyRef} collapsable={false} style={usePageBodyStyle()}>
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </ScrollView>
    </View>
  );
}

type ScrollIntoViewProps = { trigger: unknown; children: ReactNode };

/** Groups its children, and scrolls the page to them whenever `trigger` takes a new truthy value. */
export function ScrollIntoView({ trigger, children }: ScrollIntoViewProps): ReactElement {
  const ref = useRef<View>(null);
  const scrollToView = useContext(ScrollToViewContext);
  useEffect(() => {
    if (!trigger) {
      return undefined;
    }
    // A phone's scroll view learns the new size of its content a frame later.
    const frame = requestAnimationFrame(() => scrollToView?.(ref.current));
    return () => cancelAnimationFrame(frame);
  }, [trigger, scrollToView]);
  return (
    <View ref={ref} collapsable={false} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  body: { flexGrow: 1, padding: GUTTER, gap: 12 },
  group: { gap: 12 },
});
