/** The ways to the robot's five pages, each with its state in a line. */
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isRunning } from '../../../protocol/records';
import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { FixedHeightText } from '../../components/FixedHeightText';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { useIsNarrow } from '../../components/useIsNarrow';
import { useCatalog } from '../../state/catalog';
import { useFirmware } from '../../state/firmware';
import { useDevice, useLiveStatus } from '../../state/robot';
import { useCurrentVoice, useSetting } from '../../state/settings';

function useVoiceLine(deviceId: string): string {
  const { voiceName, languageName } = useCurrentVoice(deviceId);
  return [voiceName, languageName].filter(Boolean).join(' · ');
}

function useTrackLine(deviceId: string): string | undefined {
  const { t } = useTranslation();
  const { state, title } = useLiveStatus(deviceId)?.playback ?? {};
  return state ? (state === 'playing' && title) || t(`music.${state}`) : undefined;
}

function useFaceLine(deviceId: string): string | undefined {
  const faceId = useSetting(deviceId, 'idleFaceId').value;
  return useCatalog('face').find(({ id }) => id === faceId)?.name;
}

function useColorLine(deviceId: string): string | null {
  const { t } = useTranslation();
  const { bodyColor } = useDevice(deviceId);
  return bodyColor && t(`style.${bodyColor}`);
}

function useUpdateLine(deviceId: string): string {
  const { t } = useTranslation();
  const { update, job } = useFirmware(deviceId);
  if (job && isRunning(job)) {
    return t('home.updating');
  }
  return t(update ? 'home.update' : 'home.deviceLine');
}

const TILES = [
  { screen: 'Conversation', icon: 'chatbubbles-outline', useLine: useVoiceLine },
  { screen: 'Music', icon: 'musical-notes-outline', useLine: useTrackLine },
  { screen: 'Faces', icon: 'happy-outline', useLine: useFaceLine },
  { screen: 'Style', icon: 'color-palette-outline', useLine: useColorLine },
  { screen: 'Device', icon: 'hardware-chip-outline', useLine: useUpdateLine },
] as const;

type Tile = (typeof TILES)[number];

function StateLine({ tile, deviceId }: { tile: Tile; deviceId: string }): ReactElement {
  const { useLine, screen } = tile;
  return (
    <FixedHeightText kind="hint" testID={`state-${screen.toLowerCase()}`}>
      {useLine(deviceId) || '–'}
    </FixedHeightText>
  );
}

export function Tiles({ deviceId }: { deviceId: string | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { surface } = useCardStyles();
  const narrow = useIsNarrow();
  return (
    <View style={styles.grid}>
      {TILES.map((tile, index) => (
        <Touchable
          key={tile.screen}
          testID={`tile-${tile.screen.toLowerCase()}`}
          onPress={() => navigation.navigate(tile.screen)}
          style={[surface, styles.tile, index === 0 || narrow ? styles.whole : styles.half]}
        >
          <View style={layout.row}>
            <Icon name={tile.icon} />
            <AppText kind="strong" style={layout.shrink}>
              {t(`tile.${tile.screen}`)}
            </AppText>
          </View>
          {deviceId && <StateLine tile={tile} deviceId={deviceId} />}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { justifyContent: 'space-between', padding: 12, gap: 2 },
  whole: { width: '100%' },
  half: { width: '45%', flexGrow: 1 },
});
