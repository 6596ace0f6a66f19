/** Language and voice: two cards, but one field, so they save or roll back together. */
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceList } from '../../components/ChoiceList';
import { useRowHeight, type Choice } from '../../components/RadioGroup';
import { SettingCard } from '../../components/robot/SettingCards';
import { useIsNarrow } from '../../components/useIsNarrow';
import {
  useChooseLanguage,
  useChooseVoice,
  useCurrentVoice,
  useSetting,
  useVoiceIndex,
  type VoicePatch,
} from '../../state/settings';
import { languageChoices, voiceChoices } from './choices';
import { useHearButton } from './useHearButton';
import { VoiceNote } from './VoiceNote';

/** More would push talkativeness off a small screen. */
const MAX_ROWS_ON_CARD = 3;

export function VoiceCards({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const nameLines = useIsNarrow() ? 3 : 1;
  const languageHeight = useRowHeight(nameLines);
  const voiceHeight = useRowHeight();
  const { value: language, disabled } = useSetting(deviceId, 'language');
  const { value: voiceId, state } = useSetting(deviceId, 'voiceId');
  const { voiceName, languageName, withdrawn } = useCurrentVoice(deviceId);
  const index = useVoiceIndex(deviceId);
  const chooseLanguage = useChooseLanguage(deviceId);
  const chooseVoice = useChooseVoice(deviceId);
  const renderHear = useHearButton(deviceId);
  const languages = useMemo(() => index && languageChoices(index), [index]);
  const voices = useMemo(
    () => index && languages && voiceChoices(index, languages, language),
    [index, languages, language],
  );

  // The voice that the owner last saw or tapped. Any other is news, unless a rollback has said it.
  const [knownId, setKnownId] = useState(voiceId);
  if ((!knownId || state === 'failed') && knownId !== voiceId) {
    setKnownId(voiceId);
  }
  const known = voices?.find(({ value }) => value === knownId);
  const news = t(known?.searchOnly ? 'conversation.voiceForced' : 'conversation.voiceChanged', {
    from: known?.label,
    to: voiceName,
  });

  const patchFor = (id: string): VoicePatch | undefined => {
    // The voice in use can be heard even where no list names it.
    const inUse = withdrawn ? undefined : language;
    const tag = voices?.find(({ value }) => value === id)?.language ?? inUse;
    return tag ? { voiceId: id, language: tag } : undefined;
  };
  const renderTrailing = ({ value, label }: Choice): ReactElement | undefined => {
    const sample = patchFor(value);
    return sample && renderHear(value, label, sample);
  };
  // The cards have room for the longest name and list, so that a change of language moves nothing.
  const longest = Math.max(1, ...(index?.languages.map(one => one.voices.length) ?? []));
  const inline = !!index?.find(language) && longest <= MAX_ROWS_ON_CARD;
  const list = { disabled, incomplete: index?.lists.incomplete };
  return (
    <>
      <SettingCard deviceId={deviceId} setting="language" id="language">
        <View style={{ minHeight: languageHeight }}>
          <ChoiceList
            {...list}
            lines={nameLines}
            id="language"
            label={t('setting.language')}
            searchLabel={t('conversation.searchLanguages')}
            choices={languages}
            value={index?.find(language)?.tag ?? language}
            valueLabel={languageName}
            onChange={tag => {
              setKnownId(voiceId);
              chooseLanguage(tag);
            }}
          />
        </View>
      </SettingCard>
      <SettingCard deviceId={deviceId} setting="voiceId" id="voice">
        <View style={{ minHeight: (inline ? longest : 1) * voiceHeight }}>
          <ChoiceList
            {...{ ...list, inline, renderTrailing }}
            lines={1}
            id="voice"
            label={t('setting.voiceId')}
            searchLabel={t('conversation.searchVoices')}
            choices={voices}
            value={voiceId}
            valueLabel={voiceName ?? (index ? undefined : t('conversation.currentVoice'))}
            onChange={id => {
              const patch = patchFor(id);
              if (patch) {
                setKnownId(id);
                chooseVoice(patch);
              }
            }}
          />
        </View>
        <VoiceNote deviceId={deviceId} news={knownId !== voiceId && voiceName ? news : undefined} />
      </SettingCard>
    </>
  );
}
