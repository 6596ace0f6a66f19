import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { PrivacyCard } from '../../components/GuidanceCards';
import { RobotPage } from '../../components/robot/RobotPage';
import { SliderCard } from '../../components/robot/SettingCards';
import type { RobotSession } from '../../robot/RobotSession';
import { useCell } from '../../state/useCell';
import { VoiceCards } from './VoiceCards';
import { WakeWordCard } from './WakeWordCard';

type Level = 1 | 2 | 3 | 4 | 5;

function MutedBanner({ robot }: { robot: RobotSession }): ReactElement | null {
  const { t } = useTranslation();
  return useCell(robot.status)?.micMuted ? (
    <Banner icon="mic-off-outline" message={t('conversation.muted')} testID="mic-muted" />
  ) : null;
}

export function ConversationScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RobotPage
      title={t('tile.Conversation')}
      renderBanners={robot => <MutedBanner robot={robot} />}
    >
      {robot => (
        <>
          <VoiceCards robot={robot} />
          <SliderCard
            robot={robot}
            setting="talkativeness"
            id="talkativeness"
            description={t('conversation.talkLead')}
            min={1}
            max={5}
            describe={level => `${level} · ${t(`talk.level${level as Level}`)}`}
          />
          <SliderCard robot={robot} setting="speechVolume" id="speech-volume" />
          <WakeWordCard robot={robot} />
          <PrivacyCard brief />
        </>
      )}
    </RobotPage>
  );
}
