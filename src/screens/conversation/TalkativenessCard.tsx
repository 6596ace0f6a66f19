import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/robot/ActionButton';
import { SliderCard } from '../../components/robot/SettingCards';
import { useCapabilities } from '../../state/robot';
import { useSetting } from '../../state/settings';

type Level = 1 | 2 | 3 | 4 | 5;

export function TalkativenessCard({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const talkativeness = useSetting(deviceId, 'talkativeness').value;
  const voiceId = useSetting(deviceId, 'voiceId').value;
  const language = useSetting(deviceId, 'language').value;
  // Other firmware would say the same line at every level.
  const hasSamples = useCapabilities(deviceId)?.features.includes('say_talkativeness');
  return (
    <SliderCard
      deviceId={deviceId}
      setting="talkativeness"
      id="talkativeness"
      description={t('conversation.talkLead')}
      min={1}
      max={5}
      describe={level => `${level} · ${t(`talk.level${level as Level}`)}`}
    >
      {hasSamples && talkativeness && voiceId && language ? (
        <ActionButton
          deviceId={deviceId}
          action={{ name: 'say', voiceId, language, talkativeness }}
          icon="volume-high-outline"
          label={t('conversation.hearLevel')}
          testID="hear-talkativeness"
        />
      ) : null}
    </SliderCard>
  );
}
