import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PrivacyCard, SafetyCard } from '../../components/GuidanceCards';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { ToggleRow } from '../../components/ToggleRow';
import { useCompanion } from '../../context/CompanionContext';
import { openSystemSettings } from '../../platform/permissions';
import { useAccountIfAny } from '../../state/account';
import { useCell } from '../../state/useCell';
import { SupportCard } from './SupportCard';

function NotificationsCard(): ReactElement {
  const { t } = useTranslation();
  const companion = useCompanion();
  const { notifications } = useCell(companion.preferences.choices);
  const [refused, setRefused] = useState(false);
  return (
    <Card title={t('settings.notifications')} description={t('settings.notifyLead')}>
      <ToggleRow
        label={t('settings.notifyMe')}
        value={notifications}
        onChange={async on => setRefused(!(await companion.setNotifications(on)))}
        testID="notifications"
      />
      {refused && (
        <Notice kind="error" message={t('settings.notifyRefused')} testID="notifications-refused">
          <Button
            kind="secondary"
            label={t('common.openSettings')}
            onPress={openSystemSettings}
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
  const companion = useCompanion();
  const account = useAccountIfAny();
  return (
    <Page place="tab" title={t('settings.title')}>
      {account ? (
        <>
          <Card
            title={t('settings.account')}
            description={t('settings.signedInAs', { name: account.user.displayName })}
          >
            <Button
              kind="secondary"
              label={t('common.signOut')}
              onPress={() => companion.signOut()}
              testID="sign-out"
            />
          </Card>
          <NotificationsCard />
        </>
      ) : (
        <Card title={t('settings.account')} description={t('settings.browsing')}>
          <Button
            label={t('common.signIn')}
            onPress={() => navigation.navigate('SignIn')}
            testID="settings-sign-in"
          />
        </Card>
      )}
      <SafetyCard />
      <PrivacyCard />
      {account && <SupportCard account={account} />}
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
