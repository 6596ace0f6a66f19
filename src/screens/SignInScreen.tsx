import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { layout } from '../components/layout';
import { ProblemNotice } from '../components/Notice';
import { Page } from '../components/Page';
import { IllustratedMessage } from '../components/robot/IllustratedMessage';
import { TextField } from '../components/TextField';
import { useCompanion } from '../context/CompanionContext';
import { useCell } from '../state/useCell';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const companion = useCompanion();
  const access = useCell(companion.access);
  const { busy, problem } = access.kind === 'signedOut' ? access : { busy: true, problem: null };
  const [server, setServer] = useState(companion.preferences.serverUrl);
  const serverIsValid = !__DEV__ || /^https?:\/\/\S+$/i.test(server.trim());

  const signIn = (): void => {
    if (server !== companion.preferences.serverUrl) {
      companion.preferences.choose({ developmentServer: server.trim().replace(/\/+$/, '') });
    }
    companion.signIn();
  };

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
        onPress={signIn}
        testID="sign-in-provider"
      />
    </Page>
  );
}
