/** A failure on the way to the robot, with its next steps. */
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openAppSettings, openBluetoothSettings } from '../../platform/systemLinks';
import type { ProblemCode } from '../../utils/problem';
import { Banner } from '../Banner';
import { BannerButton } from '../BannerButton';
import { Button } from '../Button';
import { layout } from '../layout';
import { ProblemNotice } from '../Notice';

type Props = { problem: ProblemCode; retryLabel?: string; onRetry: () => void; testID: string };

type NextStep = { label: string; icon: string; onPress: () => void; testID: string };

function nextSteps({ problem, retryLabel, onRetry }: Props, t: TFunction): NextStep[] {
  const settings = { icon: 'settings-outline', testID: 'open-settings' };
  const appSettings = { ...settings, label: t('common.openSettings'), onPress: openAppSettings };
  const label = retryLabel ?? t('common.retry');
  const retry = { label, icon: 'refresh', onPress: onRetry, testID: 'retry' };
  switch (problem) {
    case 'permission_denied':
      return [appSettings, { ...retry, label: t('link.allowBluetooth'), icon: 'bluetooth' }];
    case 'permission_blocked':
      return [appSettings, retry];
    case 'stale_pairing':
      return [
        { ...settings, label: t('link.openBluetoothSettings'), onPress: openBluetoothSettings },
        retry,
      ];
    case 'no_key':
      return [];
    default:
      return [retry];
  }
}

/** For a failure of what the owner has just asked for. */
export function BluetoothNotice(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ProblemNotice problem={props.problem} testID={props.testID}>
      {nextSteps(props, t).map(({ label, onPress, testID }) => (
        <Button key={testID} kind="secondary" label={label} onPress={onPress} testID={testID} />
      ))}
    </ProblemNotice>
  );
}

/** For a failure that comes unasked, and so must move no control. */
export function BluetoothBanner(props: Props): ReactElement {
  const { t } = useTranslation();
  const steps = nextSteps(props, t);
  return (
    <Banner
      icon="bluetooth"
      message={t(`problem.${props.problem}`)}
      buttonsBelow={steps.length > 1}
      testID={props.testID}
    >
      {steps.map(step => (
        <View key={step.testID} style={layout.shrink}>
          <BannerButton {...step} />
        </View>
      ))}
    </Banner>
  );
}
