/** Chooses the active robot, where the account has more than one. */
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { layout } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import type { RobotSession } from '../../robot/RobotSession';
import { useAccount } from '../../state/account';
import { useCell } from '../../state/useCell';
import { GUTTER, SHELLS } from '../../theme/palette';
import { paletteStyles } from '../../theme/usePalette';

type ChipProps = { robot: RobotSession; checked: boolean; onPlaced: (x: number) => void };

function Chip({ robot, checked, onPlaced }: ChipProps): ReactElement {
  const styles = useStyles();
  const { fleet } = useAccount();
  const { name, bodyColor } = useCell(robot.device);
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      testID="robot-choice"
      onPress={() => fleet.select(robot.id)}
      onLayout={event => onPlaced(event.nativeEvent.layout.x)}
      style={[layout.row, styles.chip, checked && styles.checked]}
    >
      <View style={[styles.shell, { backgroundColor: SHELLS[bodyColor] }]} />
      <AppText kind="strong" tone={checked ? 'onPrimary' : 'text'}>
        {name}
      </AppText>
    </Touchable>
  );
}

export function RobotSwitcher({ active }: { active: RobotSession }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const robots = useCell(useAccount().fleet.robots);
  const scroller = useRef<ScrollView>(null);
  const [places, setPlaces] = useState<Record<string, number>>({});
  const activePlace = places[active.id] ?? 0;
  // A swipe on the card can choose a robot whose chip is out of sight.
  useEffect(() => scroller.current?.scrollTo({ x: Math.max(0, activePlace - 48) }), [activePlace]);

  return robots.length < 2 ? null : (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={t('home.switcher')} style={styles.chips}>
        {robots.map(robot => (
          <Chip
            key={robot.id}
            robot={robot}
            checked={robot === active}
            onPlaced={x => setPlaces(known => ({ ...known, [robot.id]: x }))}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = paletteStyles(palette =>
  StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
    chips: { flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER },
    chip: {
      paddingHorizontal: 14,
      borderRadius: 999,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    checked: { borderColor: palette.primary, backgroundColor: palette.primary },
    shell: {
      width: 14,
      height: 14,
      borderRadius: 7,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: palette.outline,
    },
  }),
);
