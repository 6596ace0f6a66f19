import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import { Problem } from '../utils/problem';

const bluetooth = (): Permission[] =>
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.BLUETOOTH]
    : [PERMISSIONS.ANDROID.BLUETOOTH_SCAN, PERMISSIONS.ANDROID.BLUETOOTH_CONNECT];

/** Rejects unless Bluetooth may be used. Only `ask` can raise the system's prompt. */
export async function requireBluetoothPermission(mode: 'ask' | 'check'): Promise<void> {
  const read = async (from: typeof checkMultiple): Promise<PermissionStatus[]> =>
    Object.values(await from(bluetooth()));
  let statuses = await read(mode === 'ask' ? requestMultiple : checkMultiple);
  if (mode === 'ask' && statuses.includes('unavailable')) {
    // iOS answers a request like this when Bluetooth is merely switched off.
    statuses = await read(checkMultiple);
  }
  if (statuses.includes('unavailable')) {
    throw new Problem('bluetooth_unsupported');
  }
  if (statuses.some(status => status !== 'granted')) {
    throw new Problem(statuses.includes('blocked') ? 'permission_blocked' : 'permission_denied');
  }
}
