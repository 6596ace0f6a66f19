import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { PrivacyCard } from '../../components/GuidanceCards';
import { RobotPage } from '../../components/robot/RobotPage';
import { SliderCard } from '../../components/robot/SettingCards';
import { useLiveStatus } from '../../state/robot';
import { LanguageCard } from './LanguageCard';
import { TalkativenessCard } from './TalkativenessCard';
import { VoiceCard } from './VoiceCard';
import { WakeWordCard } from './WakeWordCard';

function MutedBanner({ deviceId }: { deviceId: string }): ReactElement | null {
  const { t } = useTranslation();
  return useLiveStatus(deviceId)?.micMuted ? (
    <Banner icon="mic-off-outline" message={t('conversation.muted')} testID="mic-muted" />
  ) : null;
}

export function ConversationScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RobotPage
      title={t('tile.Conversation')}
      renderBanners={deviceId => <MutedBanner deviceId={deviceId} />}
    >
      {deviceId => (
        <>
          <LanguageCard deviceId={deviceId} />
          <VoiceCard deviceId={deviceId} />
          <TalkativenessCard deviceId={deviceId} />
          <SliderCard deviceId={deviceId} setting="speechVolume" id="speech-volume" />
          <WakeWordCard deviceId={deviceId} />
          <PrivacyCard brief />
        </>
      )}
    </RobotPage>
  );
}
