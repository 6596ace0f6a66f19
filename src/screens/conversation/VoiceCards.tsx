/** Language and voice: two cards, but one field, so they save or roll back together. */
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceList } from '../../components/ChoiceList';
import type { Choice } from '../../components/RadioGroup';
import { SettingCard } from '../../components/robot/SettingCards';
import { useIsNarrow } from '../../components/useIsNarrow';
import { languageName } from '../../i18n/languageNames';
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
import { useVoiceNews, VoiceNote } from './VoiceNote';

type Props = { deviceId: string; languages: Choice[] | undefined };

/** More would push talkativeness off a small screen. */
const MAX_ROWS_ON_CARD = 3;

function LanguageCard({ deviceId, languages }: Props): ReactElement {
  const { t } = useTranslation();
  const { value, disabled } = useSetting(deviceId, 'language');
  const index = useVoiceIndex(deviceId);
  return (
    <SettingCard deviceId={deviceId} setting="language" id="language">
      <ChoiceList
        id="language"
        label={t('setting.language')}
        searchLabel={t('conversation.searchLanguages')}
        choices={languages}
        incomplete={index?.lists.incomplete}
        lines={useIsNarrow() ? 3 : 1}
        value={index?.find(value)?.tag ?? value}
        valueLabel={value ? languageName(value) : undefined}
        disabled={disabled}
        onChange={useChooseLanguage(deviceId)}
      />
    </SettingCard>
  );
}

function VoiceCard({ deviceId, languages }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useSetting(deviceId, 'language').value;
  const { value, disabled } = useSetting(deviceId, 'voiceId');
  const { voiceName, withdrawn } = useCurrentVoice(deviceId);
  const index = useVoiceIndex(deviceId);
  const chooseVoice = useChooseVoice(deviceId);
  const renderHear = useHearButton(deviceId);
  const voices = useMemo(
    () => index && languages && voiceChoices(index, languages, language),
    [index, languages, language],
  );
  const { news, noteTap } = useVoiceNews(deviceId, voices);

  const patchFor = (voiceId: string): VoicePatch | undefined => {
    // The voice in use can be heard even where no list names it.
    const inUse = withdrawn ? undefined : language;
    const tag = voices?.find(choice => choice.value === voiceId)?.language ?? inUse;
    return tag ? { voiceId, language: tag } : undefined;
  };
  // The card has room for the robot's longest list, so that a change of language moves nothing.
  const longest = Math.max(1, ...(index?.languages.map(one => one.voices.length) ?? []));
  const inline = !!index?.find(language) && longest <= MAX_ROWS_ON_CARD;
  return (
    <SettingCard deviceId={deviceId} setting="voiceId" id="voice">
      <ChoiceList
        {...{ value, disabled, inline }}
        id="voice"
        label={t('setting.voiceId')}
        searchLabel={t('conversation.searchVoices')}
        choices={voices}
        incomplete={index?.lists.incomplete}
        lines={1}
        minRows={inline ? longest : 1}
        valueLabel={voiceName ?? (index ? undefined : t('conversation.currentVoice'))}
        renderTrailing={choice => {
          const sample = patchFor(choice.value);
          return sample && renderHear(choice.value, choice.label, sample);
        }}
        onChange={voiceId => {
          const patch = patchFor(voiceId);
          if (patch) {
            noteTap(voiceId);
            chooseVoice(patch);
          }
        }}
      />
      <VoiceNote deviceId={deviceId} news={news} />
    </SettingCard>
  );
}

export function VoiceCards({ deviceId }: { deviceId: string }): ReactElement {
  const index = useVoiceIndex(deviceId);
  const languages = useMemo(() => index && languageChoices(index), [index]);
  return (
    <>
      <LanguageCard deviceId={deviceId} languages={languages} />
      <VoiceCard deviceId={deviceId} languages={languages} />
    </>
  );
}
