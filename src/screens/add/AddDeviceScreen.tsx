/** The six steps of adding a robot. Leaving at any of them stops the scan and lets the robot go. */
import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, CardHeading } from '../../components/Card';
import { Page } from '../../components/Page';
import { ProgressBar } from '../../components/ProgressBar';
import { IllustratedMessage } from '../../components/robot/IllustratedMessage';
import { NameForm } from '../../components/robot/NameForm';
import { WifiForm } from '../../components/robot/WifiForm';
import type { Pairing, PairingStep } from '../../robot/setup/Pairing';
import { BLANK_DRAFT } from '../../robot/setup/wifiDraft';
import { useAccount } from '../../state/account';
import { useCell } from '../../state/useCell';
import { ScanResults } from './ScanResults';
import { StepStatus } from './StepStatus';

const STEPS = [
  'permission',
  'scan',
  'connect',
  'wifi',
  'bind',
  'name',
] as const satisfies PairingStep[];

function Steps({ pairing }: { pairing: Pairing }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toasts } = useAccount();
  const { step, serial, device, problem } = useCell(pairing.state);
  const wifiProblem = useCell(pairing.wifi.state).problem;
  // Kept here, so that it is still there if setup has to go back a step.
  const [draft, setDraft] = useState(BLANK_DRAFT);
  const goHome = useCallback(
    () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' })),
    [navigation],
  );

  useEffect(() => {
    if (step === 'owned' && device) {
      toasts.tell(device.name, 'alreadyYours');
      goHome();
    }
  }, [step, device, toasts, goHome]);

  if (step === 'owned') {
    return null;
  }
  const number = STEPS.indexOf(step) + 1;
  const lead = problem || step === 'wifi' || step === 'bind' ? undefined : t(`add.${step}Lead`);
  const cancel = step !== 'name' && (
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
      {serial && (
        <AppText kind="description" selectable testID="add-serial">
          {t('add.serial', { serial })}
        </AppText>
      )}
      {step === 'scan' && <ScanResults pairing={pairing} />}
      {step === 'wifi' && (
        <WifiForm
          setup={pairing.wifi}
          draft={draft}
          onDraft={setDraft}
          onJoin={credentials => pairing.join(credentials)}
        >
          {wifiProblem === 'no_internet' && (
            <Button
              kind="secondary"
              label={t('add.withoutWifi')}
              onPress={() => pairing.bind()}
              testID="wifi-skip"
            />
          )}
          {wifiProblem === 'bad_ticket' && (
            <Button
              kind="secondary"
              label={t('add.connect')}
              onPress={() => pairing.retry()}
              testID="retry"
            />
          )}
        </WifiForm>
      )}
      {step === 'name' && device && (
        <>
          <Card>
            <NameForm device={device} saveLabel={t('add.finish')} prominent onSaved={goHome} />
            <Button
              kind="plain"
              label={t('add.keepName')}
              onPress={goHome}
              testID="device-name-keep"
            />
          </Card>
          <IllustratedMessage faceId="joyful" />
        </>
      )}
      {step !== 'wifi' && step !== 'name' && <StepStatus pairing={pairing} />}
    </Page>
  );
}

export function AddDeviceScreen(): ReactElement | null {
  const account = useAccount();
  const [pairing, setPairing] = useState<Pairing | null>(null);
  useEffect(() => {
    const begun = account.beginPairing();
    setPairing(begun);
    return () => begun.close();
  }, [account]);
  return pairing && <Steps pairing={pairing} />;
}
