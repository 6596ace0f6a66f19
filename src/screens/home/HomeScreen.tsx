import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Notice, ProblemNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { BluetoothNotice } from '../../components/robot/BluetoothNotice';
import { LinkBanner } from '../../components/robot/LinkBanner';
import { RobotFigure } from '../../components/robot/RobotFigure';
import { useShouldAnimate } from '../../components/useShouldAnimate';
import { useCompanion } from '../../context/CompanionContext';
import type { RobotSession } from '../../robot/RobotSession';
import { useAccount, useAccountIfAny, useActiveRobot } from '../../state/account';
import { useCell } from '../../state/useCell';
import { RobotCard } from './RobotCard';
import { RobotSwitcher } from './RobotSwitcher';
import { Tiles } from './Tiles';

function EmptyCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signedIn = useAccountIfAny() !== null;
  return (
    <Card testID="home-empty">
      <View style={layout.centred}>
        <RobotFigure size={170} animated={useShouldAnimate()} />
        <AppText kind="header">{t('home.emptyTitle')}</AppText>
        <AppText kind="description" style={layout.centredText}>
          {t(signedIn ? 'home.empty' : 'home.browsing')}
        </AppText>
      </View>
      {signedIn ? (
        <Button
          icon="add"
          label={t('common.addDevice')}
          onPress={() => navigation.navigate('AddDevice')}
          testID="add-device"
        />
      ) : (
        <Button
          label={t('common.signIn')}
          onPress={() => navigation.navigate('SignIn')}
          testID="home-sign-in"
        />
      )}
    </Card>
  );
}

function ActiveRobot({ robot }: { robot: RobotSession }): ReactElement {
  const { t } = useTranslation();
  const { bluetooth, roster, live } = useAccount();
  const bluetoothProblem = useCell(bluetooth.problem);
  const { problem } = useCell(roster.loading);
  const online = useCell(live.network) === 'up';
  return (
    <>
      <RobotSwitcher active={robot} />
      <RobotCard robot={robot} />
      {problem && online && (
        <ProblemNotice problem={problem} testID="load-error">
          <Button
            kind="secondary"
            label={t('common.retry')}
            onPress={() => roster.refresh()}
            testID="reload"
          />
        </ProblemNotice>
      )}
      {bluetoothProblem && (
        <BluetoothNotice
          kind="info"
          problem={bluetoothProblem}
          onRetry={() => bluetooth.retry()}
          testID="bluetooth-problem"
        />
      )}
    </>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drivingReminder } = useCompanion();
  const robot = useActiveRobot();
  const addAnother = robot && (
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
      place="tab"
      title={t('home.title')}
      action={addAnother}
      banners={robot && <LinkBanner robot={robot} />}
    >
      {useCell(drivingReminder.shown) && (
        <Notice
          icon="car-outline"
          message={t('safety.banner')}
          onDismiss={() => drivingReminder.dismiss()}
          testID="driving-banner"
        />
      )}
      {robot ? <ActiveRobot robot={robot} /> : <EmptyCard />}
      <Tiles />
    </Page>
  );
}
