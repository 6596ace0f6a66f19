/** Language and voice: two cards, but one field, so they save or roll back together. */
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { voicesFor, type Patch, type Voice } from '../../../protocol/settings';
import { ChoiceList, MAX_SHORT_LIST } from '../../components/ChoiceList';
import { Notice } from '../../components/Notice';
import type { Choice } from '../../components/RadioGroup';
import { ActionButton } from '../../components/robot/ActionButton';
import { SettingCard } from '../../components/robot/SettingCards';
import { useIsNarrow } from '../../components/useIsNarrow';
import { pickTranslation } from '../../i18n';
import { useCapabilities } from '../../state/robot';
import { useChooseVoice, useSetting } from '../../state/settings';

export function VoiceCards({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const narrow = useIsNarrow();
  const capabilities = useCapabilities(deviceId);
  const { value: language, disabled } = useSetting(deviceId, 'language');
  const { value: voiceId } = useSetting(deviceId, 'voiceId');
  const chooseVoice = useChooseVoice(deviceId);
  const [forced, setForced] = useState<Patch & { from: Voice }>();

  const allVoices = capabilities?.voices ?? [];
  const voices = capabilities && language ? voicesFor(capabilities, language) : allVoices;
  const voice = allVoices.find(({ id }) => id === voiceId);
  const languageName =
    capabilities?.languages.find(({ tag }) => tag === language)?.name ?? language;

  const languageChoice = ({ tag, name }: { tag: string; name: string }): Choice => {
    const names = allVoices.filter(one => one.languages.includes(tag)).map(one => one.name);
    const list = names.length > MAX_SHORT_LIST ? names.length : names.join(t('common.separator'));
    return { value: tag, label: name, hint: t('conversation.voices', { list }) };
  };
  const voiceChoice = ({ id, name, about, languages }: Voice): Choice => ({
    value: id,
    label: name,
    hint: pickTranslation(about),
    trailing: (
      <ActionButton
        deviceId={deviceId}
        // With the language unknown, a voice is heard in the first one that it speaks.
        action={{ name: 'say', voiceId: id, language: language ?? languages[0] ?? '' }}
        {...(narrow ? { icon: 'volume-high-outline' } : { label: t('conversation.hear') })}
        accessibilityLabel={t('conversation.hearVoice', { voice: name })}
        testID={`hear-${id}`}
      />
    ),
  });
  const chooseLanguage = (tag: string): void => {
    const patch = chooseVoice({ language: tag });
    setForced(voice && !voice.languages.includes(tag) ? { ...patch, from: voice } : undefined);
  };

  // Language comes first: it changes the length of the voice list, which then moves nothing above.
  return (
    <>
      <SettingCard
        deviceId={deviceId}
        setting="language"
        id="language"
        description={t('conversation.languageLead')}
      >
        <ChoiceList
          id="language"
          label={t('setting.language')}
          choices={capabilities?.languages.map(languageChoice) ?? null}
          value={language}
          disabled={disabled}
          onChange={chooseLanguage}
        />
      </SettingCard>
      <SettingCard
        deviceId={deviceId}
        setting="voiceId"
        id="voice"
        description={
          languageName ? t('conversation.voiceLead', { language: languageName }) : undefined
        }
      >
        <ChoiceList
          id="voice"
          label={t('setting.voiceId')}
          choices={capabilities && voices.filter(one => one.languages.length > 0).map(voiceChoice)}
          value={voiceId}
          valueLabel={voice?.name}
          disabled={disabled}
          onChange={chosen => {
            chooseVoice({ voiceId: chosen });
            setForced(undefined);
          }}
        />
        {/* After the list, because choosing a voice removes it. */}
        {voice && forced && forced.language === language && forced.voiceId === voiceId && (
          <Notice
            testID="forced-voice"
            message={t('conversation.voiceForced', {
              from: forced.from.name,
              to: voice.name,
              language: languageName,
            })}
          />
        )}
      </SettingCard>
    </>
  );
}
