/** A slider that snaps to whole numbers, takes taps and drags, and reports only on release. */
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { TOUCH_SIZE } from '../theme/palette';
import { paletteStyles } from '../theme/usePalette';
import { AppText } from './AppText';
import { useLineHeight } from './FixedHeightText';
import { layout } from './layout';
import { useIsNarrow } from './useIsNarrow';

type Props = {
  label: string;
  min: number;
  max: number;
  /** Null is a value that the app does not understand. There is then no thumb. */
  value: number | null;
  /** Says what a value means. It follows the thumb during a drag. */
  describe: (value: number) => string;
  /** A button beside the description. The row then keeps room for a long one. */
  trailing?: ReactNode;
  disabled?: boolean;
  onChange: (value: number) => void;
  testID: string;
};

const THUMB = 26;
const MAX_TICKS = 10;
// Sideways movement starts a drag. Movement up or down is left to the page's scroll.
const DRAG_SLOP = 8;
const KEY_DIRECTIONS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

export function Slider({
  label,
  min,
  max,
  value,
  describe,
  trailing,
  disabled,
  onChange,
  testID,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const minHeight = Math.max(TOUCH_SIZE, useLineHeight('description') * (useIsNarrow() ? 3 : 2));
  const width = useRef(0);
  const [drag, setDrag] = useState<{ to: number; releasedFrom?: number | null } | null>(null);
  // The thumb stays where it was let go until the new value arrives, which is one render later.
  if (drag?.releasedFrom !== undefined && (drag.releasedFrom !== value || drag.to === value)) {
    setDrag(null);
  }
  const shown = drag?.to ?? value;
  const description = shown === null ? t('common.unknown') : describe(shown);
  const span = max - min;
  const ticks = span < MAX_TICKS ? Array.from({ length: span + 1 }, (_, index) => min + index) : [];

  const clamp = (raw: number): number => Math.min(max, Math.max(min, Math.round(raw)));
  const valueAt = (x: number): number =>
    clamp(min + ((x - THUMB / 2) / (width.current - THUMB)) * span);
  const nudge = (direction: number): void =>
    onChange(clamp(value === null ? min + span / 2 : value + direction * Math.ceil(span / 20)));
  const release = ({ x }: { x: number }, completed: boolean): void => {
    setDrag(completed ? { to: valueAt(x), releasedFrom: value } : null);
    if (completed) {
      onChange(valueAt(x));
    }
  };

  const pan = Gesture.Pan()
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .onUpdate(({ x }) => setDrag({ to: valueAt(x) }))
    .onEnd(release);
  const tap = Gesture.Tap()
    .maxDeltaX(DRAG_SLOP * 2)
    .maxDeltaY(DRAG_SLOP)
    .maxDuration(10_000)
    .onEnd(({ x }, completed) => {
      if (completed) {
        onChange(valueAt(x));
      }
    });
  pan.withTestId(`${testID}-drag`).runOnJS(true).enabled(!disabled);
  tap.withTestId(`${testID}-tap`).runOnJS(true).enabled(!disabled);

  const keyboard = {
    onKeyDown: (event: { key: string; preventDefault: () => void }): void => {
      const direction = KEY_DIRECTIONS[event.key];
      if (direction && !disabled) {
        event.preventDefault();
        nudge(direction);
      }
    },
  };
  const percent = `${(((shown ?? min) - min) / span) * 100}%` as const;

  return (
    <View>
      <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
        <View
          {...keyboard}
          testID={testID}
          accessible
          focusable={!disabled}
          accessibilityRole="adjustable"
          aria-label={label}
          aria-disabled={disabled}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={shown ?? undefined}
          aria-valuetext={description}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={event => {
            if (!disabled) {
              nudge(event.nativeEvent.actionName === 'increment' ? 1 : -1);
            }
          }}
          onLayout={event => {
            width.current = event.nativeEvent.layout.width;
          }}
          style={[styles.touchArea, disabled && layout.dimmed]}
        >
          <View style={styles.track}>
            <View style={[styles.filled, { width: percent }]} />
            {ticks.map(tick => (
              <View
                key={tick}
                style={[
                  styles.tick,
                  shown !== null && tick <= shown && styles.passed,
                  { left: `${((tick - min) / span) * 100}%` },
                ]}
              />
            ))}
            {shown !== null && <View style={[styles.thumb, { left: percent }]} />}
          </View>
        </View>
      </GestureDetector>
      <View style={[layout.row, trailing !== undefined && { minHeight }]}>
        <AppText aria-hidden kind="description" tone="text" style={layout.fill}>
          {description}
        </AppText>
        {trailing}
      </View>
    </View>
  );
}

const TRACK = 4;
const TICK = 10;
const dot = (size: number) =>
  ({
    position: 'absolute',
    top: (TRACK - size) / 2,
    marginLeft: -size / 2,
    width: size,
    height: size,
    borderRadius: size / 2,
  }) as const;

const useStyles = paletteStyles(palette =>
  StyleSheet.create({
    touchArea: { height: TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: THUMB / 2 },
    track: {
      height: TRACK,
      borderRadius: TRACK / 2,
      backgroundColor: palette.border,
      pointerEvents: 'none',
    },
    filled: { height: TRACK, borderRadius: TRACK / 2, backgroundColor: palette.primary },
    tick: { ...dot(TICK), backgroundColor: palette.outline },
    passed: { backgroundColor: palette.primary },
    thumb: {
      ...dot(THUMB),
      backgroundColor: palette.card,
      borderWidth: 7,
      borderColor: palette.primary,
    },
  }),
);
