/** The six steps of adding a robot. Leaving stops the scan and lets the robot go. */
import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnderWay } from '../../components/ActionNotice';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, CardHeading } from '../../components/Card';
import { Page } from '../../components/Page';
import { ProgressBar } from '../../components/ProgressBar';
import { NameForm } from '../../components/robot/NameForm';
import { useBindState, usePairing, type PairingState, type PairingStep } from '../../state/setup';
import { BLANK_DRAFT } from '../../utils/wifiDraft';
import { ReadyCards } from './ReadyCards';
import { ScanResults } from './ScanResults';
import { StepStatus } from './StepStatus';
import { WifiStep } from './WifiStep';

const STEPS = [
  'permission',
  'scan',
  'connect',
  'wifi',
  'bind',
  'name',
] as const satisfies PairingStep[];

function Steps({ pairing }: { pairing: PairingState }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { step, serial, deviceId, problem } = pairing;
  const bindState = useBindState(serial);
  // Kept here, so that it is still there if setup has to go back a step.
  const [draft, setDraft] = useState(BLANK_DRAFT);
  const goHome = useCallback(
    () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' })),
    [navigation],
  );

  useEffect(() => {
    if (step === 'owned') {
      goHome();
    }
  }, [step, goHome]);

  if (step === 'owned') {
    return null;
  }
  const number = STEPS.indexOf(step) + 1;
  const lead = problem || step === 'bind' ? undefined : t(`add.${step}Lead`);
  const cancel = step !== 'name' && !isUnderWay(bindState) && (
    <Button
      kind="plain"
      icon="close"
      accessibilityLabel={t('common.cancel')}
      onPress={navigation.goBack}
      testID="add-cancel"
    />
  );

  return (
    <Page title={t('common.addDevice')} subtitle={t('add.step', { n: number })} action={cancel}>
      <ProgressBar
        label={t('add.step', { n: number })}
        percent={Math.round((number / STEPS.length) * 100)}
      />
      <CardHeading title={t(`add.${step}`)} description={lead} />
      {serial && step !== 'name' && (
        <AppText kind="description" selectable testID="add-serial">
          {t('add.serial', { serial })}
        </AppText>
      )}
      {step === 'scan' && <ScanResults results={pairing.scanResults} />}
      {step === 'wifi' && <WifiStep draft={draft} onDraft={setDraft} />}
      {step === 'name' && deviceId && (
        <>
          <Card>
            <NameForm deviceId={deviceId} saveLabel={t('add.finish')} prominent onSaved={goHome} />
            <Button
              kind="plain"
              label={t('add.keepName')}
              onPress={goHome}
              testID="device-name-keep"
            />
          </Card>
          {/* These arrive from the robot a moment later, so they go where they move nothing. */}
          <ReadyCards deviceId={deviceId} joinedWifi={pairing.joinedWifi} />
        </>
      )}
      {step !== 'wifi' && step !== 'name' && <StepStatus pairing={pairing} bindState={bindState} />}
    </Page>
  );
}

export function AddDeviceScreen(): ReactElement | null {
  const pairing = usePairing();
  return pairing && <Steps pairing={pairing} />;
}
