/** Chooses the active robot, where the account has more than one. */
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { layout } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { useDevices, useSelectDevice } from '../../state/devices';
import { useDistinctName } from '../../state/distinctName';
import { useDevice, useLink } from '../../state/robot';
import { GUTTER, shellColor } from '../../theme/palette';
import { paletteStyles } from '../../theme/usePalette';

type ChipProps = { deviceId: string; checked: boolean; onPlaced: (x: number) => void };

function Chip({ deviceId, checked, onPlaced }: ChipProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const selectDevice = useSelectDevice();
  const link = useLink(deviceId);
  const name = useDistinctName(deviceId);
  const { bodyColor } = useDevice(deviceId);
  // Room for the longest name of a link, so that a change of link moves no chip.
  const minWidth = 64 * useWindowDimensions().fontScale;
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      testID="robot-choice"
      onPress={() => selectDevice(deviceId)}
      onLayout={event => onPlaced(event.nativeEvent.layout.x)}
      style={[layout.row, styles.chip, checked && styles.checked]}
    >
      <View style={[styles.shell, { backgroundColor: shellColor(bodyColor) }]} />
      <View style={{ minWidth }}>
        <AppText kind="strong" tone={checked ? 'onPrimary' : 'text'}>
          {name}
        </AppText>
        <AppText kind="hint" tone={checked ? 'onPrimary' : 'quiet'} testID="robot-choice-link">
          {t(`link.${link}`)}
        </AppText>
      </View>
    </Touchable>
  );
}

export function RobotSwitcher({ activeId }: { activeId: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const robots = useDevices() ?? [];
  const scroller = useRef<ScrollView>(null);
  const [places, setPlaces] = useState<Record<string, number>>({});
  const activePlace = places[activeId] ?? 0;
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
            deviceId={robot.id}
            checked={robot.id === activeId}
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
      paddingLeft: 14,
      paddingRight: 18,
      paddingVertical: 4,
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
