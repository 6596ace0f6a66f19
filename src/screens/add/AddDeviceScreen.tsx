/** Adds a robot, or sets one up again. Leaving stops the scan and lets the robot go. */
import { StackActions, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardHeading } from '../../components/Card';
import { Page } from '../../components/Page';
import { ProgressBar } from '../../components/ProgressBar';
import { isUnderWay } from '../../components/TaskNotice';
import { useDevices } from '../../state/devices';
import { useBindState, usePairing, type PairingState, type PairingStep } from '../../state/setup';
import { BLANK_DRAFT } from '../../utils/wifiDraft';
import { NameStep } from './NameStep';
import { ScanResults } from './ScanResults';
import { StepStatus } from './StepStatus';
import { WifiStep, WifiStepBanner } from './WifiStep';

/** The owner sees three steps. The others pass by themselves, as part of one of those. */
const SHOWN_STEP: Record<PairingStep, number> = {
  permission: 1,
  scan: 1,
  connect: 1,
  wifi: 2,
  bind: 2,
  name: 3,
  done: 3,
};

function Steps({ pairing }: { pairing: PairingState }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { step, serial, deviceId, againName, problem } = pairing;
  const bindState = useBindState(serial);
  // Kept here, so that it is still there if setup has to go back a step.
  const [draft, setDraft] = useState(BLANK_DRAFT);
  const goHome = useCallback(
    () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' })),
    [navigation],
  );

  // Another phone can unbind the robot before it has a name. A toast says so.
  const isOnAccount = useDevices()?.some(({ id }) => id === deviceId);
  const isOver = step === 'done' || (step === 'name' && !isOnAccount);
  useEffect(() => {
    if (isOver) {
      goHome();
    }
  }, [isOver, goHome]);

  if (step === 'done') {
    return null;
  }
  const progress = t('add.step', { n: SHOWN_STEP[step] });
  const hasLead = step === 'wifi' || (step !== 'bind' && !problem);
  const close = !isUnderWay(bindState) && (
    <Button
      kind="plain"
      icon="close"
      accessibilityLabel={t(deviceId ? 'add.keepName' : 'common.cancel')}
      onPress={deviceId ? goHome : navigation.goBack}
      testID={deviceId ? 'device-name-keep' : 'add-cancel'}
    />
  );

  return (
    <Page
      title={t(againName ? 'again.title' : 'common.addDevice')}
      subtitle={againName ?? progress}
      action={close}
      banner={step === 'wifi' && problem && <WifiStepBanner pairing={pairing} problem={problem} />}
    >
      {!againName && (
        <ProgressBar label={progress} percent={Math.round((SHOWN_STEP[step] / 3) * 100)} />
      )}
      <CardHeading
        title={t(`add.${step}`)}
        description={hasLead ? t(`add.${step}Lead`) : undefined}
      />
      {step === 'scan' && <ScanResults results={pairing.scanResults} />}
      {step === 'wifi' && <WifiStep connected={!problem} draft={draft} onDraft={setDraft} />}
      {deviceId && <NameStep deviceId={deviceId} pairing={pairing} onFinished={goHome} />}
      {step !== 'wifi' && step !== 'name' && <StepStatus pairing={pairing} bindState={bindState} />}
    </Page>
  );
}

export function AddDeviceScreen(): ReactElement | null {
  const { params } = useRoute<RouteProp<Pick<ReactNavigation.RootParamList, 'AddDevice'>>>();
  const pairing = usePairing(params);
  return pairing && <Steps pairing={pairing} />;
}
