/** The end of setup: how to wake the robot, and the phone's language in one tap. */
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { SettingCard } from '../../components/robot/SettingCards';
import { useLiveStatus } from '../../state/robot';
import { useChooseVoice, useSetting, useSuggestedLanguage } from '../../state/settings';

function LanguageOffer({ deviceId }: { deviceId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { value, state, disabled } = useSetting(deviceId, 'language');
  const chooseVoice = useChooseVoice(deviceId);
  const suggested = useSuggestedLanguage(deviceId);
  // Once taken it is no longer suggested, but the card stays to show how the change went.
  const [taken, setTaken] = useState<typeof suggested>(null);
  const offer = taken ?? suggested;
  if (!offer) {
    return null;
  }
  const chosen = value === offer.tag;
  const lead = chosen && state !== 'saving' ? 'add.languageSet' : 'add.languageLead';
  return (
    <SettingCard
      deviceId={deviceId}
      setting="language"
      id="language"
      description={t(lead, { language: offer.name })}
    >
      <Button
        kind="secondary"
        label={t('add.useLanguage', { language: offer.name })}
        disabled={disabled || chosen}
        onPress={() => {
          setTaken(offer);
          chooseVoice({ language: offer.tag });
        }}
        testID="language-offer"
      />
    </SettingCard>
  );
}

type Props = { deviceId: string; joinedWifi: boolean };

export function ReadyCards({ deviceId, joinedWifi }: Props): ReactElement {
  const { t } = useTranslation();
  const word = useSetting(deviceId, 'wakeWord').value;
  const isOffWifi = useLiveStatus(deviceId)?.wifi?.ssid === null;
  return (
    <>
      {joinedWifi && isOffWifi && (
        <Notice kind="error" message={t('add.wifiLost')} testID="wifi-lost" />
      )}
      <LanguageOffer deviceId={deviceId} />
      {!!word && (
        <Card
          title={t('setting.wakeWord')}
          description={t('add.wakeWord', { word })}
          testID="setup-wake-word"
        />
      )}
    </>
  );
}
