/** Language and voice: two cards, but one field, so they save or roll back together. */
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { voicesFor, type Patch } from '../../../protocol/settings';
import { ChoiceList, MAX_SHORT_LIST } from '../../components/ChoiceList';
import { Notice } from '../../components/Notice';
import { ActionButton } from '../../components/robot/ActionButton';
import { SettingCard } from '../../components/robot/SettingCards';
import { useIsNarrow } from '../../components/useIsNarrow';
import { pickTranslation } from '../../i18n';
import type { RobotSession } from '../../robot/RobotSession';
import { languagePatch } from '../../robot/settings/voiceChoice';
import { useSetting } from '../../state/robot';
import { useCell } from '../../state/useCell';

export function VoiceCards({ robot }: { robot: RobotSession }): ReactElement | null {
  const { t } = useTranslation();
  const narrow = useIsNarrow();
  const capabilities = useCell(robot.capabilities);
  const { value: language, disabled } = useSetting(robot, 'language');
  const { value: voiceId } = useSetting(robot, 'voiceId');
  const [forced, setForced] = useState<Patch & { from: string }>();
  if (!capabilities || language === undefined || voiceId === undefined) {
    return null;
  }

  const languageName = capabilities.languages.find(({ tag }) => tag === language)?.name ?? language;
  const voiceName = (id: string): string =>
    capabilities.voices.find(voice => voice.id === id)?.name ?? id;
  const voices = language === null ? capabilities.voices : voicesFor(capabilities, language);
  // With the language unknown, a voice is chosen and heard in the first one that it speaks.
  const languageFor = (id: string): string =>
    language ?? voices.find(voice => voice.id === id)?.languages[0] ?? '';
  const voicesHint = (tag: string): string => {
    const names = voicesFor(capabilities, tag).map(voice => voice.name);
    const list = names.length > MAX_SHORT_LIST ? names.length : names.join(t('common.separator'));
    return t('conversation.voices', { list });
  };
  const chooseLanguage = (tag: string): void => {
    const patch = languagePatch(capabilities, voiceId ?? '', tag);
    robot.settings.change(patch);
    setForced(
      voiceId === null || patch.voiceId === voiceId ? undefined : { ...patch, from: voiceId },
    );
  };

  // Language comes first: it changes the length of the voice list, which then moves nothing above.
  return (
    <>
      <SettingCard
        robot={robot}
        setting="language"
        id="language"
        description={t('conversation.languageLead')}
      >
        <ChoiceList
          id="language"
          label={t('setting.language')}
          choices={capabilities.languages.map(({ tag, name }) => ({
            value: tag,
            label: name,
            hint: voicesHint(tag),
          }))}
          value={language}
          disabled={disabled}
          onChange={chooseLanguage}
        />
      </SettingCard>
      <SettingCard
        robot={robot}
        setting="voiceId"
        id="voice"
        description={
          languageName ? t('conversation.voiceLead', { language: languageName }) : undefined
        }
      >
        <ChoiceList
          id="voice"
          label={t('setting.voiceId')}
          choices={voices.map(({ id, name, about }) => ({
            value: id,
            label: name,
            hint: pickTranslation(about),
            trailing: (
              <ActionButton
                robot={robot}
                action={{ name: 'say', voiceId: id, language: languageFor(id) }}
                {...(narrow ? { icon: 'volume-high-outline' } : { label: t('conversation.hear') })}
                accessibilityLabel={t('conversation.hearVoice', { voice: name })}
                testID={`hear-${id}`}
              />
            ),
          }))}
          value={voiceId}
          valueLabel={voiceId === null ? undefined : voiceName(voiceId)}
          disabled={disabled}
          onChange={chosen => {
            robot.settings.change({ voiceId: chosen, language: languageFor(chosen) });
            setForced(undefined);
          }}
        />
        {/* After the list, because choosing a voice removes it. */}
        {voiceId !== null && forced?.language === language && forced.voiceId === voiceId && (
          <Notice
            testID="forced-voice"
            message={t('conversation.voiceForced', {
              from: voiceName(forced.from),
              to: voiceName(voiceId),
              language: languageName,
            })}
          />
        )}
      </SettingCard>
    </>
  );
}
