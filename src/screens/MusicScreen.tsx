import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { serialSuffix } from '../../protocol/bluetooth';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { layout } from '../components/layout';
import { Notice } from '../components/Notice';
import { ActionButton } from '../components/robot/ActionButton';
import { RobotPage } from '../components/robot/RobotPage';
import { SliderCard, ToggleCard } from '../components/robot/SettingCards';
import { useDevice, useIsOffline, useStatus } from '../state/robot';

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
  return (
    <Card title={t(live ? `music.${state ?? 'unknown'}` : 'music.last')}>
      {state === 'stopped' ? (
        <AppText kind="description">{live ? t('music.empty') : '–'}</AppText>
      ) : (
        <View aria-live="polite">
          <AppText kind="header" testID="music-title">
            {title || t('music.untitled')}
          </AppText>
          <AppText tone="quiet" testID="music-artist">
            {artist}
          </AppText>
        </View>
      )}
      <View style={layout.row}>
        {buttons.map((name, place) => (
          <View key={place} style={layout.fill}>
            <ActionButton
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

function SpeakerHelp({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const suffix = serialSuffix(useDevice(deviceId).serial);
  return (
    <Notice icon="bluetooth" message={t('music.speakerHow', { suffix })} testID="speaker-help" />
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
