import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceList } from '../../components/ChoiceList';
import { SettingCard } from '../../components/robot/SettingCards';
import { languageName } from '../../i18n/languageNames';
import { useChooseLanguage, useLanguages, useSetting } from '../../state/settings';
import { languageChoices, searchableLanguages } from './choices';

export function LanguageCard({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const { value, disabled } = useSetting(deviceId, 'language');
  const { languages, current, incomplete } = useLanguages(deviceId);
  const choices = useMemo(() => languages && languageChoices(languages), [languages]);
  const getSearchable = useCallback(
    () => searchableLanguages(choices ?? [], languages ?? []),
    [choices, languages],
  );
  return (
    <SettingCard deviceId={deviceId} setting="language" id="language">
      <ChoiceList
        {...{ choices, getSearchable, incomplete, disabled }}
        id="language"
        label={t('setting.language')}
        placeholder={t('conversation.searchLanguages')}
        value={current?.tag ?? value}
        valueLabel={value ? languageName(value) : undefined}
        onChange={useChooseLanguage(deviceId)}
      />
    </SettingCard>
  );
}
