/** The end of a first setup: the robot's name, its language, and how to wake it. */
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { RadioGroup } from '../../components/RadioGroup';
import { NameForm } from '../../components/robot/NameForm';
import { SettingCard } from '../../components/robot/SettingCards';
import { languageName } from '../../i18n/languageNames';
import { useLiveStatus } from '../../state/robot';
import { useChooseLanguage, useCurrentVoice, useSetting } from '../../state/settings';
import type { PairingState } from '../../state/setup';

type Props = { deviceId: string; pairing: PairingState; onFinished: () => void };

function LanguageCard({ deviceId, pairing }: Omit<Props, 'onFinished'>): ReactElement {
  const { t } = useTranslation();
  const { value, disabled } = useSetting(deviceId, 'language');
  const chooseLanguage = useChooseLanguage(deviceId);
  const { voiceName } = useCurrentVoice(deviceId);
  return (
    <SettingCard deviceId={deviceId} setting="language" id="language">
      <RadioGroup
        id="language"
        label={t('setting.language')}
        choices={pairing.languages.map(tag => ({ value: tag, label: languageName(tag) }))}
        value={value ?? undefined}
        disabled={disabled}
        onChange={chooseLanguage}
      />
      {voiceName && (
        <AppText kind="hint" testID="setup-voice">
          {t('add.voice', { voice: voiceName })}
        </AppText>
      )}
    </SettingCard>
  );
}

export function NameStep({ deviceId, pairing, onFinished }: Props): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const word = useSetting(deviceId, 'wakeWord').value;
  const isOffWifi = useLiveStatus(deviceId)?.wifi?.ssid === null;
  return (
    <>
      <Card>
        <NameForm deviceId={deviceId} onFinished={onFinished} />
      </Card>
      {/* These arrive from the robot a moment later, so they come after the field. */}
      {pairing.languages.length > 0 && <LanguageCard deviceId={deviceId} pairing={pairing} />}
      {pairing.joinedWifi && isOffWifi && (
        <Notice kind="error" message={t('add.wifiLost')} testID="wifi-lost">
          <Button
            kind="secondary"
            label={t('wifi.change')}
            onPress={() => navigate('WifiChange')}
            testID="wifi-change"
          />
        </Notice>
      )}
      {!!word && (
        <Notice icon="mic-outline" message={t('add.wakeWord', { word })} testID="setup-wake-word" />
      )}
    </>
  );
}
