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

type StatusItemProps = {
  icon: string;
  label: string;
  value: string | null;
  stale: boolean;
  warning?: boolean;
  testID: string;
};

function StatusItem({ icon, label, value, stale, warning, testID }: StatusItemProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const liveTone = warning ? 'error' : 'text';
  const tone = stale ? 'quiet' : liveTone;
  return (
    <View accessible style={[layout.row, useStyles().reading, { flexBasis: 120 * fontScale }]}>
      <Icon name={icon} tone={tone} />
      <View style={layout.fill}>
        <AppText kind="hint">{label}</AppText>
        <FixedHeightText kind="strong" tone={tone} testID={testID}>
          {value ?? t('common.unknown')}
        </FixedHeightText>
      </View>
    </View>
  );
}

export function StatusItems({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const stale = useIsOffline(deviceId);
  const { batteryPct = null, charging = null, micMuted = null } = useStatus(deviceId) ?? {};
  return (
    <View style={useStyles().readings}>
      <StatusItem
        stale={stale}
        warning={batteryPct !== null && batteryPct <= LOW_BATTERY_PCT}
        icon={batteryIcon(batteryPct)}
        label={t('home.battery')}
        value={batteryPct === null ? null : `${batteryPct}%`}
        testID="home-battery"
      />
      <StatusItem
        stale={stale}
        icon={charging ? CHARGING_ICONS[charging] : UNKNOWN_ICON}
        label={t('home.charging')}
        value={charging && t(`home.${charging}`)}
        testID="home-charging"
      />
      <StatusItem
        stale={stale}
        warning={!!micMuted}
        icon={micMuted ? 'mic-off-outline' : 'mic-outline'}
        label={t('home.microphone')}
        value={micMuted === null ? null : t(micMuted ? 'home.micMuted' : 'home.micOn')}
        testID="home-mic"
      />
      <StatusItem
        stale={stale}
        icon="hardware-chip-outline"
        label={t('home.firmware')}
        value={useFirmwareVersion(deviceId)}
        testID="home-firmware"
      />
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
