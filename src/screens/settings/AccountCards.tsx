import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useDeleteAccount } from '../../state/tasks';
import { useAuth, useSignOut } from '../../state/auth';

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const auth = useAuth();
  const signOut = useSignOut();
  return auth.kind === 'signedIn' ? (
    <Card
      title={t('settings.account')}
      description={t('settings.signedInAs', { name: auth.displayName })}
    >
      <Button kind="secondary" label={t('common.signOut')} onPress={signOut} testID="sign-out" />
    </Card>
  ) : (
    <Card title={t('settings.account')} description={t('settings.browsing')}>
      <Button
        label={t('common.signIn')}
        onPress={() => navigation.navigate('SignIn')}
        testID="settings-sign-in"
      />
    </Card>
  );
}

function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { state, run } = useDeleteAccount();
  return (
    <ConfirmDialog
      id="delete-account"
      title={t('settings.deleteAsk')}
      description={t('settings.deleteWarning')}
      confirmLabel={t('settings.delete')}
      state={state}
      onConfirm={run}
      onClose={onClose}
    />
  );
}

export function DeleteAccountCard(): ReactElement {
  const { t } = useTranslation();
  const [confirming, setConfirming] = useState(false);
  return (
    <Card title={t('settings.delete')} description={t('settings.deleteLead')}>
      <Button
        kind="danger"
        label={t('settings.delete')}
        onPress={() => setConfirming(true)}
        testID="delete-account"
      />
      {confirming && <DeleteAccountDialog onClose={() => setConfirming(false)} />}
    </Card>
  );
}
