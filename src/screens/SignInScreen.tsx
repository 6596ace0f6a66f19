import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { layout } from '../components/layout';
import { ProblemNotice } from '../components/Notice';
import { Page } from '../components/Page';
import { IllustratedMessage } from '../components/robot/IllustratedMessage';
import { TextField } from '../components/TextField';
import { useAuth, useSignIn } from '../state/auth';
import { useServerUrl } from '../state/phone';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const auth = useAuth();
  const signIn = useSignIn();
  const { busy, problem } = auth.kind === 'signedOut' ? auth : { busy: true, problem: null };
  const [server, setServer] = useState(useServerUrl());
  const serverIsValid = !__DEV__ || /^https?:\/\/\S+$/i.test(server.trim());

  return (
    <Page title={t('common.signIn')}>
      <IllustratedMessage faceId="wink">
        <AppText tone="quiet" style={layout.centredText}>
          {t('signIn.lead')}
        </AppText>
      </IllustratedMessage>
      {__DEV__ && (
        <TextField
          testID="server-address"
          label={t('signIn.server')}
          error={serverIsValid ? undefined : t('signIn.serverInvalid')}
          value={server}
          onChangeText={setServer}
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {problem && <ProblemNotice problem={problem} testID="sign-in-error" />}
      <Button
        label={t(problem && problem !== 'unauthorized' ? 'common.retry' : 'signIn.provider')}
        busy={busy}
        disabled={busy || !serverIsValid}
        onPress={() => signIn(server.trim().replace(/\/+$/, ''))}
        testID="sign-in-provider"
      />
    </Page>
  );
}
