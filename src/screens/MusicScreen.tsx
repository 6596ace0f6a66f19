import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { serialSuffix } from '../../protocol/bluetooth';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { FixedHeightText, useLineHeight } from '../components/FixedHeightText';
import { layout } from '../components/layout';
import { ScrollIntoView } from '../components/PageScroll';
import { CommandButton } from '../components/robot/CommandButton';
import { RobotPage } from '../components/robot/RobotPage';
import { SliderCard, ToggleCard } from '../components/robot/SettingCards';
import { openBluetoothSettings } from '../platform/systemLinks';
import { useDevice, useIsOffline, useStatus } from '../state/robot';
import { useSetting } from '../state/settings';

const ICONS = {
  previous: 'play-skip-back',
  play: 'play',
  pause: 'pause',
  next: 'play-skip-forward',
};

function Player({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const status = useStatus(deviceId);
  const { state = 'stopped', title, artist } = status?.playback ?? {};
  const live = !useIsOffline(deviceId) && !!status;
  const buttons = ['previous', state === 'playing' ? 'pause' : 'play', 'next'] as const;
  // One height for every track, so that the buttons stay under the finger.
  const height = 2 * useLineHeight('header') + useLineHeight('label');
  return (
    <Card>
      <FixedHeightText kind="title" role="heading" aria-level={2}>
        {t(live ? `music.${state ?? 'unknown'}` : 'music.last')}
      </FixedHeightText>
      <View aria-live="polite" style={[styles.track, { height }]}>
        {state === 'stopped' ? (
          <AppText kind="description">{live ? t('music.empty') : '–'}</AppText>
        ) : (
          <>
            <AppText kind="header" numberOfLines={2} testID="music-title">
              {title || t('music.untitled')}
            </AppText>
            <AppText tone="quiet" numberOfLines={1} testID="music-artist">
              {artist}
            </AppText>
          </>
        )}
      </View>
      <View style={layout.row}>
        {buttons.map((name, place) => (
          <View key={place} style={layout.fill}>
            <CommandButton
              large
              deviceId={deviceId}
              action={{ name }}
              kind={place === 1 ? 'primary' : 'secondary'}
              repeatable={place !== 1}
              icon={ICONS[name]}
              accessibilityLabel={t(`music.${name}`)}
              testID={`music-${name}`}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

/** It is there while the mode is off too, so that the page has one length. */
function SpeakerHelp({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const suffix = serialSuffix(useDevice(deviceId).serial);
  const { value, state } = useSetting(deviceId, 'speakerMode');
  return (
    <ScrollIntoView trigger={value && state === 'saving'}>
      <View testID="speaker-help" style={layout.stack}>
        <AppText kind="description">{t('music.speakerHow', { suffix })}</AppText>
        <Button
          kind="secondary"
          label={t('link.openBluetoothSettings')}
          disabled={!value}
          onPress={openBluetoothSettings}
          testID="speaker-settings"
        />
      </View>
    </ScrollIntoView>
  );
}

export function MusicScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RobotPage title={t('tile.Music')}>
      {deviceId => (
        <>
          <Player deviceId={deviceId} />
          <SliderCard deviceId={deviceId} setting="volume" id="music-volume" />
          <ToggleCard
            deviceId={deviceId}
            setting="speakerMode"
            id="speaker-mode"
            label={t('music.speaker')}
          >
            <SpeakerHelp deviceId={deviceId} />
          </ToggleCard>
        </>
      )}
    </RobotPage>
  );
}

const styles = StyleSheet.create({
  track: { justifyContent: 'center', marginVertical: -4 },
});
