import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PrivacyCard } from '../../components/GuidanceCards';
import { RobotPage } from '../../components/robot/RobotPage';
import { SliderCard } from '../../components/robot/SettingCards';
import { TalkativenessCard } from './TalkativenessCard';
import { VoiceCards } from './VoiceCards';
import { WakeWordCard } from './WakeWordCard';

export function ConversationScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RobotPage title={t('tile.Conversation')}>
      {deviceId => (
        <>
          <VoiceCards deviceId={deviceId} />
          <TalkativenessCard deviceId={deviceId} />
          <SliderCard deviceId={deviceId} setting="speechVolume" id="speech-volume" />
          <WakeWordCard deviceId={deviceId} />
          <PrivacyCard brief />
        </>
      )}
    </RobotPage>
  );
}
