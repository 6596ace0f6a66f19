import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { RobotFigure } from '../../components/robot/RobotFigure';
import { useShouldAnimate } from '../../components/useShouldAnimate';
import { useIsSignedIn } from '../../state/auth';
import { useActiveDeviceId, useBackendProblem, useDevices } from '../../state/devices';
import { useDrivingBanner } from '../../state/phone';
import { RobotCard } from './RobotCard';
import { RobotSwitcher } from './RobotSwitcher';
import { Tiles } from './Tiles';

function EmptyCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signedIn = useIsSignedIn();
  // An empty list in the cache may be out of date.
  const unsure = !!useBackendProblem();
  return (
    <Card testID={unsure ? undefined : 'home-empty'}>
      <View style={layout.centred}>
        <RobotFigure size={170} animated={useShouldAnimate()} />
        <AppText kind="header">{t(unsure ? 'home.unsureTitle' : 'home.emptyTitle')}</AppText>
        <AppText kind="description" style={layout.centredText}>
          {t(signedIn ? 'home.empty' : 'home.browsing')}
        </AppText>
      </View>
      <Button
        label={t(signedIn ? 'common.addDevice' : 'common.signIn')}
        onPress={() =>
          signedIn ? navigation.navigate('AddDevice') : navigation.navigate('SignIn')
        }
        testID={signedIn ? 'add-device' : 'home-sign-in'}
      />
    </Card>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drivingBanner = useDrivingBanner();
  const deviceId = useActiveDeviceId();
  const robotCount = useDevices()?.length;
  const addAnother = deviceId && (
    <Button
      kind="plain"
      icon="add"
      accessibilityLabel={t('common.addDevice')}
      onPress={() => navigation.navigate('AddDevice')}
      testID="add-device"
    />
  );
  return (
    <Page
      // After a robot is added or removed, the page starts at its top, where that shows.
      key={robotCount}
      place="tab"
      title={t('home.title')}
      action={addAnother}
    >
      {drivingBanner.shown && (
        <Notice
          icon="car-outline"
          message={t('safety.banner')}
          onDismiss={drivingBanner.dismiss}
          testID="driving-banner"
        />
      )}
      {deviceId && <RobotSwitcher activeId={deviceId} />}
      {deviceId ? <RobotCard deviceId={deviceId} /> : <EmptyCard />}
      <Tiles deviceId={deviceId} />
    </Page>
  );
}
