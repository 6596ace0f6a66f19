import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { openAppSettings, openBluetoothSettings } from '../../platform/systemLinks';
import { usePairingActions, type PairingState } from '../../state/setup';
import type { ProblemCode } from '../../utils/problem';

type Remedy = { label: string; icon: string; testID: string; onPress: () => void };

/** The buttons for a problem in setup, the likeliest to help first. */
export function useRemedies(
  { step, serial }: PairingState,
  problem: ProblemCode,
): [Remedy, Remedy?] {
  const { t } = useTranslation();
  const { dispatch } = useNavigation();
  const label = t(step === 'scan' ? 'add.rescan' : 'common.retry');
  const retry = { label, icon: 'refresh', testID: 'retry', onPress: usePairingActions().retry };
  const settings = {
    label: t('add.openSettings'),
    icon: 'settings-outline',
    testID: 'open-settings',
  };
  const support = { label: t('add.support'), icon: 'mail-outline', testID: 'contact-support' };
  const device = {
    label: t('add.openDevice'),
    icon: 'hardware-chip-outline',
    testID: 'open-device',
  };
  const supportForm = { screen: 'Settings', params: { supportSerial: serial ?? '' } };

  switch (problem) {
    case 'permission_denied':
      return [
        { ...retry, label: t('add.permission') },
        { ...settings, onPress: openAppSettings },
      ];
    case 'permission_blocked':
      return [{ ...settings, onPress: openAppSettings }, retry];
    case 'bluetooth_off':
    case 'stale_pairing':
    case 'keeps_dropping':
      return [{ ...settings, onPress: openBluetoothSettings }, retry];
    case 'already_bound':
    case 'unknown_serial':
    case 'unreadable':
      return [
        { ...support, onPress: () => dispatch(StackActions.popTo('Tabs', supportForm)) },
        retry,
      ];
    case 'device_limit':
      // Setup must close, or it would keep Bluetooth from the robot that is to be unbound.
      return [{ ...device, onPress: () => dispatch(StackActions.replace('Device')) }, retry];
    default:
      return [retry];
  }
}
