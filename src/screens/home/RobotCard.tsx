/** The active robot, live. A sideways swipe moves to the account's next one. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { accessoryById } from '../../../protocol/catalog/accessories';
import { faceById, MUTED_FACE } from '../../../protocol/catalog/faces';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { RobotFigure } from '../../components/robot/RobotFigure';
import { useTimeAgo } from '../../components/useTimeAgo';
import { useShouldAnimate } from '../../components/useShouldAnimate';
import { catalogName } from '../../i18n';
import type { RobotSession } from '../../robot/RobotSession';
import { useAccount } from '../../state/account';
import { useFirmwareVersion, useSetting } from '../../state/robot';
import { useCell } from '../../state/useCell';
import { paletteStyles } from '../../theme/usePalette';

const SWIPE_DISTANCE = 60;
const LINK_ICONS = {
  wifi: 'wifi',
  ble: 'bluetooth',
  offline: 'cloud-offline-outline',
  connecting: 'ellipsis-horizontal',
};

function batteryIcon(percent: number): string {
  if (percent >= 75) {
    return 'battery-full-outline';
  }
  return percent >= 15 ? 'battery-half-outline' : 'battery-dead-outline';
}

type StatusItemProps = {
  icon: string;
  label: string;
  value: string | null;
  stale: boolean;
  warning?: boolean;
  testID: string;
};

function StatusItem({ icon, label, value, stale, warning, testID }: StatusItemProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const liveTone = warning ? 'error' : 'text';
  const tone = stale ? 'quiet' : liveTone;
  return (
    <View accessible style={[layout.row, useStyles().reading, { flexBasis: 120 * fontScale }]}>
      <Icon name={icon} tone={tone} />
      <View style={layout.fill}>
        <AppText kind="hint">{label}</AppText>
        <AppText kind="strong" tone={tone} testID={testID}>
          {value ?? '–'}
        </AppText>
      </View>
    </View>
  );
}

export function RobotCard({ robot }: { robot: RobotSession }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fleet, live } = useAccount();
  const { name, bodyColor, fittedAccessoryIds } = useCell(robot.device);
  const status = useCell(robot.status);
  const link = useCell(robot.link);
  const stale = link === 'offline';
  const shownLink = useCell(live.network) === 'connecting' && stale ? 'connecting' : link;
  const age = useTimeAgo(useCell(robot.lastSeenAt));
  const idleFace = faceById(useSetting(robot, 'idleFaceId').value);
  const fitted = fittedAccessoryIds.map(id =>
    catalogName('accessory', id, accessoryById(id)?.names.en ?? id),
  );
  const muted = status?.micMuted;

  const swipe = Gesture.Pan()
    .withTestId('home-swipe')
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-15, 15])
    .onEnd(({ translationX }, completed) => {
      if (completed && Math.abs(translationX) >= SWIPE_DISTANCE) {
        fleet.selectNeighbour(translationX < 0 ? 1 : -1);
      }
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        <Card testID="home-card">
          <View style={layout.wrap}>
            <AppText
              kind="header"
              role="heading"
              aria-level={2}
              testID="home-name"
              style={layout.shrink}
            >
              {name}
            </AppText>
            <View style={styles.pill}>
              <Icon name={LINK_ICONS[shownLink]} size={15} tone={stale ? 'quiet' : 'success'} />
              <AppText kind="hint" tone="text" aria-live="polite" testID="home-link">
                {t(`link.${shownLink}`)}
              </AppText>
            </View>
          </View>
          <View style={layout.centred}>
            <View
              accessible
              role="img"
              aria-label={t('home.picture', { color: t(`style.${bodyColor}`) })}
              testID={`home-robot-${bodyColor}`}
              style={stale && layout.dimmed}
            >
              <RobotFigure
                size={184}
                color={bodyColor}
                face={muted ? MUTED_FACE : idleFace}
                accessoryIds={fittedAccessoryIds}
                animated={useShouldAnimate() && !stale}
              />
            </View>
            {stale && (
              <AppText kind="description" testID="home-last-seen">
                {age ? t('link.lastSeen', { age }) : t('link.neverSeen')}
              </AppText>
            )}
            {fitted.length > 0 && (
              <AppText kind="description" testID="home-fitted" style={layout.centredText}>
                {t('home.fitted', { list: fitted.join(t('common.separator')) })}
              </AppText>
            )}
          </View>
          <View style={styles.readings}>
            <StatusItem
              stale={stale}
              icon={batteryIcon(status?.batteryPct ?? 0)}
              label={t('home.battery')}
              value={status && `${status.batteryPct}%`}
              testID="home-battery"
            />
            <StatusItem
              stale={stale}
              icon="sunny-outline"
              label={t('home.charging')}
              value={status && t(`home.${status.charging}`)}
              testID="home-charging"
            />
            <StatusItem
              stale={stale}
              warning={muted}
              icon={muted ? 'mic-off-outline' : 'mic-outline'}
              label={t('home.microphone')}
              value={status && t(muted ? 'home.micMuted' : 'home.micOn')}
              testID="home-mic"
            />
            <StatusItem
              stale={stale}
              icon="hardware-chip-outline"
              label={t('firmware.title')}
              value={useFirmwareVersion(robot)}
              testID="home-firmware"
            />
          </View>
        </Card>
      </View>
    </GestureDetector>
  );
}

const useStyles = paletteStyles(palette =>
  StyleSheet.create({
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 5,
      paddingHorizontal: 10,
      paddingVertical: 4,
      borderRadius: 999,
      backgroundColor: palette.well,
    },
    readings: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      rowGap: 10,
      paddingTop: 12,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: palette.border,
    },
    reading: { flexGrow: 1, flexShrink: 1 },
  }),
);
