import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SliderCard } from '../../components/robot/SettingCards';
import { useCapabilities } from '../../state/robot';
import { useSetting } from '../../state/settings';
import { useHearButton } from './useHearButton';

type Level = 1 | 2 | 3 | 4 | 5;

function HearLevel({ deviceId }: { deviceId: string }): ReactElement | null {
  const { t } = useTranslation();
  const renderHear = useHearButton(deviceId);
  const talkativeness = useSetting(deviceId, 'talkativeness').value;
  const voiceId = useSetting(deviceId, 'voiceId').value;
  const language = useSetting(deviceId, 'language').value;
  // Other firmware would say the same line at every level.
  const hasSamples = useCapabilities(deviceId)?.features.includes('say_talkativeness');
  return hasSamples && talkativeness && voiceId && language
    ? renderHear('talkativeness', t('setting.talkativeness'), { voiceId, language, talkativeness })
    : null;
}

export function TalkativenessCard({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <SliderCard
      deviceId={deviceId}
      setting="talkativeness"
      id="talkativeness"
      min={1}
      max={5}
      describe={level => t(`talk.level${level as Level}`)}
      trailing={<HearLevel deviceId={deviceId} />}
    />
  );
}
