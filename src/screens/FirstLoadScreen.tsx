/** Shown after sign-in only while nothing of the account is cached. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { layout } from '../components/layout';
import { ProblemNotice } from '../components/Notice';
import { Page } from '../components/Page';
import { IllustratedMessage } from '../components/robot/IllustratedMessage';
import { useSignOut } from '../state/auth';
import { useDeviceLoad } from '../state/devices';

export function FirstLoadScreen(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const { loading, problem, reload } = useDeviceLoad();
  return (
    <Page place="first" title={t('common.signIn')}>
      <IllustratedMessage faceId={problem ? 'sad' : 'thinking'}>
        <AppText role="status" style={layout.centredText}>
          {t(problem ? 'signIn.loadFailed' : 'signIn.loading')}
        </AppText>
      </IllustratedMessage>
      {problem && (
        <>
          <ProblemNotice problem={problem} testID="load-error" />
          <Button label={t('common.retry')} busy={loading} onPress={reload} testID="retry" />
          <Button
            kind="secondary"
            label={t('common.signOut')}
            onPress={signOut}
            testID="sign-out"
          />
        </>
      )}
    </Page>
  );
}
