/** Reads ble-plx's errors as problems that an owner can act on. */
import { BleError, BleErrorCode } from 'react-native-ble-plx';
import { Problem, type ProblemCode } from '../../utils/problem';

// Insufficient authentication, and insufficient encryption.
const ATT_NOT_PAIRED: (number | null)[] = [5, 15];
// Android's GATT_AUTH_FAIL, for a write when firmware leaves the subscription unprotected.
const ANDROID_AUTH_FAILED: number = 137;
// The robot has wiped the pairing that iOS still holds.
const IOS_PEER_REMOVED_PAIRING: number = 14;

const BY_CODE: Partial<Record<BleErrorCode, ProblemCode>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetooth_off',
  [BleErrorCode.BluetoothUnauthorized]: 'permission_blocked',
  [BleErrorCode.BluetoothUnsupported]: 'bluetooth_unsupported',
  // iOS has forgotten a stored peripheral id.
  [BleErrorCode.DeviceNotFound]: 'out_of_reach',
  // A connection that times out gives the first on iOS and the second on Android.
  [BleErrorCode.OperationTimedOut]: 'out_of_reach',
  [BleErrorCode.OperationCancelled]: 'out_of_reach',
};

export function toProblem(error: unknown, otherwise: ProblemCode): Problem {
  if (!(error instanceof BleError)) {
    return error instanceof Problem ? error : new Problem(otherwise);
  }
  if (error.iosErrorCode === IOS_PEER_REMOVED_PAIRING) {
    return new Problem('stale_pairing');
  }
  // Android's failed subscription has no status, and is the same for a refusal and a plain drop.
  if (
    error.androidErrorCode === ANDROID_AUTH_FAILED ||
    ATT_NOT_PAIRED.includes(error.attErrorCode)
  ) {
    return new Problem('pairing_refused');
  }
  return new Problem(BY_CODE[error.errorCode] ?? otherwise);
}
