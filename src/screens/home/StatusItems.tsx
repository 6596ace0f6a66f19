/** Battery, charging, microphone and firmware, dimmed while they are not live. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FixedHeightText } from '../../components/FixedHeightText';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { useFirmwareVersion, useIsOffline, useStatus } from '../../state/robot';
import { paletteStyles } from '../../theme/usePalette';
import { LOW_BATTERY_PCT } from '../../utils/obstacle';

const UNKNOWN_ICON = 'help-circle-outline';
const CHARGING_ICONS = { solar: 'sunny-outline', none: 'flash-off-outline' };

function batteryIcon(percent: number | null): string {
  if (percent === null) {
    return UNKNOWN_ICON;
  }
  if (percent >= 75) {
    return 'battery-full-outline';
  }
  return percent > LOW_BATTERY_PCT ? 'battery-half-outline' : 'battery-dead-outline';
}

export function StatusItems({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const flexBasis = 120 * useWindowDimensions().fontScale;
  const stale = useIsOffline(deviceId);
  const { batteryPct = null, charging = null, micMuted = null } = useStatus(deviceId) ?? {};
  const items = [
    {
      id: 'battery',
      icon: batteryIcon(batteryPct),
      value: batteryPct === null ? null : `${batteryPct}%`,
      warning: batteryPct !== null && batteryPct <= LOW_BATTERY_PCT,
    },
    {
      id: 'charging',
      icon: charging ? CHARGING_ICONS[charging] : UNKNOWN_ICON,
      value: charging && t(`home.${charging}`),
      warning: false,
    },
    {
      id: 'mic',
      icon: micMuted ? 'mic-off-outline' : 'mic-outline',
      value: micMuted === null ? null : t(micMuted ? 'home.micMuted' : 'home.micOn'),
      warning: micMuted,
    },
    {
      id: 'firmware',
      icon: 'hardware-chip-outline',
      value: useFirmwareVersion(deviceId),
      warning: false,
    },
  ] as const;
  return (
    <View style={styles.readings}>
      {items.map(({ id, icon, value, warning }) => {
        const liveTone = warning ? 'error' : 'text';
        const tone = stale ? 'quiet' : liveTone;
        return (
          <View key={id} accessible style={[layout.row, styles.reading, { flexBasis }]}>
            <Icon name={icon} tone={tone} />
            <View style={layout.fill}>
              <AppText kind="hint">{t(`home.${id}`)}</AppText>
              <FixedHeightText kind="strong" tone={tone} testID={`home-${id}`}>
                {value ?? t('common.unknown')}
              </FixedHeightText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = paletteStyles(palette =>
  StyleSheet.create({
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
