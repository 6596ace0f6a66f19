/**
 * Drops the second tap of a double tap, which could land on a row or a screen that the first one
 * brought under the finger. After a tap, an invisible fingertip-sized view covers that place for a
 * moment. It also protects sliders and text fields, and the rest of the screen stays usable.
 */
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 400;
const RADIUS = 20;

type Point = { x: number; y: number };

/** False for the second tap of a double tap. A `repeatable` tap does not block the next one. */
type AcceptTap = (event: GestureResponderEvent | undefined, repeatable: boolean) => boolean;

const AcceptTapContext = createContext<AcceptTap>(() => true);
const LastTapContext = createContext<Point | null>(null);

const isNear = (a: Point, b: Point): boolean =>
  Math.abs(a.x - b.x) < RADIUS && Math.abs(a.y - b.y) < RADIUS;

export function useAcceptTap(): AcceptTap {
  return useContext(AcceptTapContext);
}

/** The covering view. A modal is a window of its own, so it renders another. */
export function TapBlocker(): ReactElement | null {
  const tap = useContext(LastTapContext);
  return (
    tap && (
      <View
        aria-hidden
        collapsable={false}
        style={[styles.blocker, { left: tap.x - RADIUS, top: tap.y - RADIUS }]}
      />
    )
  );
}

export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [lastTap, setLastTap] = useState<Point | null>(null);
  // On a busy phone the second tap can arrive before the blocker is drawn.
  const lastTapRef = useRef<Point | null>(null);

  useEffect(() => {
    if (!lastTap) {
      return undefined;
    }
    const timer = setTimeout(() => {
      lastTapRef.current = null;
      setLastTap(null);
    }, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [lastTap]);

  const acceptTap = useCallback<AcceptTap>((event, repeatable) => {
    const tap = { x: event?.nativeEvent.pageX ?? 0, y: event?.nativeEvent.pageY ?? 0 };
    // A press from a keyboard or a screen reader has no position.
    if (tap.x === 0 && tap.y === 0) {
      return true;
    }
    if (lastTapRef.current && isNear(tap, lastTapRef.current)) {
      return false;
    }
    lastTapRef.current = repeatable ? null : tap;
    setLastTap(lastTapRef.current);
    return true;
  }, []);

  return (
    <AcceptTapContext value={acceptTap}>
      <LastTapContext value={lastTap}>
        {children}
        <TapBlocker />
      </LastTapContext>
    </AcceptTapContext>
  );
}

const styles = StyleSheet.create({
  blocker: {
    position: 'absolute',
    width: RADIUS * 2,
    height: RADIUS * 2,
    // On Android, gesture-handler passes touches through a view that has no background.
    backgroundColor: '#00000001',
  },
});
