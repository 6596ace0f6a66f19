/** Stands in for a screen that threw. It does without `Page`, which may be what threw. */
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { layout } from '../components/layout';
import { PageScroll } from '../components/PageScroll';
import { IllustratedMessage } from '../components/robot/IllustratedMessage';
import { recordError } from '../utils/errorLog';

function BrokenScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SafeAreaView style={layout.fill} testID="screen-error">
      <PageScroll>
        <IllustratedMessage faceId="sad">
          <AppText role="alert" style={layout.centredText}>
            {t('brokenScreen')}
          </AppText>
        </IllustratedMessage>
        <Button label={t('common.retry')} onPress={() => resetErrorBoundary()} testID="retry" />
        {navigation.canGoBack() && (
          <Button
            kind="secondary"
            label={t('common.back')}
            onPress={navigation.goBack}
            testID="back"
          />
        )}
      </PageScroll>
    </SafeAreaView>
  );
}

type Guarded = { route: { name: string }; children: ReactElement };

/** A navigator's `screenLayout`. An exception while drawing then costs one screen, not the app. */
export const guardScreen = ({ route, children }: Guarded): ReactElement => (
  <ErrorBoundary FallbackComponent={BrokenScreen} onError={error => recordError(error, route.name)}>
    {children}
  </ErrorBoundary>
);
