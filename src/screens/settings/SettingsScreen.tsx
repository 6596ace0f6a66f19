import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PrivacyCard, SafetyCard } from '../../components/GuidanceCards';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { ToggleRow } from '../../components/ToggleRow';
import { openAppSettings, openWebPage } from '../../platform/systemLinks';
import { useIsSignedIn } from '../../state/auth';
import { useNotificationsEnabled, usePrivacyPolicyUrl } from '../../state/phone';
import { AccountCard, DeleteAccountCard } from './AccountCards';
import { SupportCard } from './SupportCard';

function NotificationsCard(): ReactElement {
  const { t } = useTranslation();
  const [enabled, setEnabled] = useNotificationsEnabled();
  const [refused, setRefused] = useState(false);
  return (
    <Card title={t('settings.notifications')} description={t('settings.notifyLead')}>
      <ToggleRow
        label={t('settings.notifyMe')}
        value={enabled}
        onChange={async on => setRefused(!(await setEnabled(on)))}
        testID="notifications"
      />
      {refused && (
        <Notice kind="error" message={t('settings.notifyRefused')} testID="notifications-refused">
          <Button
            kind="secondary"
            label={t('common.openSettings')}
            onPress={openAppSettings}
            testID="open-settings"
          />
        </Notice>
      )}
    </Card>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signedIn = useIsSignedIn();
  const policyUrl = usePrivacyPolicyUrl();
  return (
    <Page place="tab" title={t('settings.title')}>
      <AccountCard />
      {signedIn && <NotificationsCard />}
      <SafetyCard />
      <PrivacyCard>
        {policyUrl && (
          <Button
            kind="secondary"
            icon="open-outline"
            label={t('privacy.policy')}
            onPress={() => openWebPage(policyUrl)}
            testID="privacy-policy"
          />
        )}
      </PrivacyCard>
      {signedIn && <SupportCard />}
      {signedIn && <DeleteAccountCard />}
      {__DEV__ && (
        <Button
          kind="secondary"
          label={t('settings.traffic')}
          onPress={() => navigation.navigate('Traffic')}
          testID="traffic-log"
        />
      )}
    </Page>
  );
}
