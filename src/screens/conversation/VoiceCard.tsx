import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ChoiceList } from '../../components/ChoiceList';
import { ROW_HEIGHT, type Choice } from '../../components/RadioGroup';
import { SettingCard } from '../../components/robot/SettingCards';
import {
  useChooseVoice,
  useCurrentVoice,
  useLanguages,
  useSetting,
  useVoicePatch,
} from '../../state/settings';
import { searchableVoices, voiceChoices } from './choices';
import { HearButton } from './HearButton';
import { VoiceNote } from './VoiceNote';

/** More would push talkativeness off a small screen. */
const MAX_ROWS_ON_CARD = 3;

function HearVoice({ deviceId, voice }: { deviceId: string; voice: Choice }): ReactElement | null {
  const { t } = useTranslation();
  // A voice is heard in the language that choosing it would set.
  const patch = useVoicePatch(deviceId, voice.value);
  return (
    patch && (
      <HearButton
        deviceId={deviceId}
        sample={patch}
        accessibilityLabel={t('conversation.hearVoice', { voice: voice.label })}
        testID={`hear-${voice.value}`}
      />
    )
  );
}

export function VoiceCard({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { value, disabled } = useSetting(deviceId, 'voiceId');
  const { languages, voices, current, incomplete } = useLanguages(deviceId);
  const { voiceName } = useCurrentVoice(deviceId);
  const chooseVoice = useChooseVoice(deviceId);
  const [tapped, setTapped] = useState<{ voiceId: string }>();

  // The card is laid out for the robot's longest list, so that a change of language moves nothing.
  const longest = Math.max(0, ...(languages ?? []).map(one => one.voices.length));
  const inline = !!current && longest <= MAX_ROWS_ON_CARD;
  const getSearchable = useCallback(
    () => searchableVoices(voices?.values() ?? [], current),
    [voices, current],
  );
  const choices = useMemo(
    () => languages && (current ? voiceChoices(current.voices, !inline) : getSearchable()),
    [languages, current, inline, getSearchable],
  );
  const choose = useCallback(
    (voiceId: string) => {
      setTapped({ voiceId });
      chooseVoice(voiceId);
    },
    [chooseVoice],
  );
  const renderTrailing = useCallback(
    (voice: Choice) => <HearVoice deviceId={deviceId} voice={voice} />,
    [deviceId],
  );
  return (
    <SettingCard deviceId={deviceId} setting="voiceId" id="voice">
      <View style={{ minHeight: (inline ? longest : 1) * ROW_HEIGHT * fontScale }}>
        <ChoiceList
          {...{ choices, getSearchable, incomplete, inline, value, disabled, renderTrailing }}
          id="voice"
          label={t('setting.voiceId')}
          placeholder={t('conversation.searchVoices')}
          valueLabel={voiceName ?? (languages ? undefined : t('conversation.currentVoice'))}
          onChange={choose}
        />
      </View>
      <VoiceNote deviceId={deviceId} tapped={tapped} />
    </SettingCard>
  );
}
