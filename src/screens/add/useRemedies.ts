import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { openAppSettings, openBluetoothSettings } from '../../platform/systemLinks';
import { usePairingActions, type PairingState } from '../../state/setup';
import type { ProblemCode } from '../../utils/problem';

export type Remedy = { label: string; onPress: () => void; testID: string };

/** The buttons for a problem in setup, the likeliest to help first. */
export function useRemedies(
  { step, serial }: PairingState,
  problem: ProblemCode | null,
): [Remedy, Remedy?] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const retry = {
    label: t(step === 'scan' ? 'add.rescan' : 'common.retry'),
    onPress: usePairingActions().retry,
    testID: 'retry',
  };
  const settings = {
    label: t('common.openSettings'),
    onPress: openAppSettings,
    testID: 'open-settings',
  };
  const openSupport = (): void =>
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Settings', params: { supportSerial: serial ?? '' } }),
    );
  // Setup must close, or it would keep Bluetooth from the robot that is to be unbound and reset.
  const openDevice = (): void => navigation.dispatch(StackActions.replace('Device'));

  switch (problem) {
    case 'permission_denied':
      return [{ ...retry, label: t('link.allowBluetooth') }, settings];
    case 'permission_blocked':
      return [settings, retry];
    case 'bluetooth_off':
    case 'stale_pairing':
    case 'keeps_dropping':
      return [
        { ...settings, label: t('link.openBluetoothSettings'), onPress: openBluetoothSettings },
        retry,
      ];
    case 'already_bound':
    case 'unknown_serial':
    case 'unreadable':
      return [{ label: t('add.support'), onPress: openSupport, testID: 'contact-support' }, retry];
    case 'device_limit':
      return [{ label: t('add.openDevice'), onPress: openDevice, testID: 'open-device' }, retry];
    default:
      return [retry];
  }
}
