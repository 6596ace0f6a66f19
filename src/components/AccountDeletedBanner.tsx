import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../state/auth';
import { Banner } from './Banner';

export function AccountDeletedBanner(): ReactElement | null {
  const { t } = useTranslation();
  const auth = useAuth();
  if (auth.kind !== 'signedOut' || !auth.deleted) {
    return null;
  }
  const list = auth.deleted.notReset.join(t('common.separator'));
  const message = list ? t('settings.deletedNotReset', { list }) : t('outcome.done.deleteAccount');
  return <Banner icon="checkmark-circle" message={message} testID="account-deleted" />;
}
