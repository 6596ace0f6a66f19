/** Language and voice: two cards, but one field, so they save or roll back together. */
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { voicesFor, type Patch } from '../../../protocol/settings';
import { Notice } from '../../components/Notice';
import { RadioGroup } from '../../components/RadioGroup';
import { ActionButton } from '../../components/robot/ActionButton';
import { SettingCard } from '../../components/robot/SettingCards';
import { useInterfaceLanguage } from '../../i18n';
import type { RobotSession } from '../../robot/RobotSession';
import { languagePatch } from '../../robot/settings/voiceChoice';
import { useSetting } from '../../state/robot';
import { useCell } from '../../state/useCell';

export function VoiceCards({ robot }: { robot: RobotSession }): ReactElement | null {
  const { t } = useTranslation();
  const interfaceLanguage = useInterfaceLanguage();
  const capabilities = useCell(robot.capabilities);
  const { value: language, disabled } = useSetting(robot, 'language');
  const { value: voiceId } = useSetting(robot, 'voiceId');
  const [forced, setForced] = useState<Patch & { from: string }>();
  if (!capabilities || !language || !voiceId) {
    return null;
  }

  const languageName = capabilities.languages.find(({ tag }) => tag === language)?.name ?? language;
  const voiceName = (id: string): string =>
    capabilities.voices.find(voice => voice.id === id)?.name ?? id;
  const chooseLanguage = (tag: string): void => {
    const patch = languagePatch(capabilities, voiceId, tag);
    robot.settings.change(patch);
    setForced(patch.voiceId === voiceId ? undefined : { ...patch, from: voiceId });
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
        <RadioGroup
          id="language"
          label={t('setting.language')}
          choices={capabilities.languages.map(({ tag, name }) => {
            const list = voicesFor(capabilities, tag)
              .map(voice => voice.name)
              .join(t('common.separator'));
            return { value: tag, label: name, hint: t('conversation.voices', { list }) };
          })}
          value={language}
          disabled={disabled}
          onChange={chooseLanguage}
        />
      </SettingCard>
      <SettingCard
        robot={robot}
        setting="voiceId"
        id="voice"
        description={t('conversation.voiceLead', { language: languageName })}
      >
        {forced?.language === language && forced.voiceId === voiceId && (
          <Notice
            testID="forced-voice"
            message={t('conversation.voiceForced', {
              from: voiceName(forced.from),
              to: voiceName(voiceId),
              language: languageName,
            })}
          />
        )}
        <RadioGroup
          id="voice"
          label={t('setting.voiceId')}
          choices={voicesFor(capabilities, language).map(({ id, name, about }) => ({
            value: id,
            label: name,
            hint: about[interfaceLanguage] ?? about.en,
            aside: (
              <ActionButton
                robot={robot}
                action={{ name: 'say', voiceId: id, language }}
                label={t('conversation.hear')}
                spoken={t('conversation.hearVoice', { voice: name })}
                testID={`hear-${id}`}
              />
            ),
          }))}
          value={voiceId}
          disabled={disabled}
          onChange={chosen => {
            robot.settings.change({ voiceId: chosen, language });
            setForced(undefined);
          }}
        />
      </SettingCard>
    </>
  );
}
