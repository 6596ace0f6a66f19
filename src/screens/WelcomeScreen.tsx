import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountDeletedBanner } from '../components/AccountDeletedBanner';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { SafetyCard } from '../components/GuidanceCards';
import { layout } from '../components/layout';
import { Page } from '../components/Page';
import { IllustratedMessage } from '../components/robot/IllustratedMessage';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page banner={<AccountDeletedBanner />} place="first">
      <IllustratedMessage>
        <AppText kind="display" role="heading" style={layout.centredText}>
          {t('app.name')}
        </AppText>
        <AppText tone="quiet" style={layout.centredText}>
          {t('welcome.tagline')}
        </AppText>
      </IllustratedMessage>
      <SafetyCard />
      <Button
        label={t('common.signIn')}
        onPress={() => navigation.navigate('SignIn')}
        testID="welcome-sign-in"
      />
      <Button
        kind="secondary"
        label={t('welcome.browse')}
        onPress={() => navigation.navigate('Tabs')}
        testID="welcome-browse"
      />
    </Page>
  );
}
