import { phoneSettings } from '../phoneSettings';
import { showSystemBanner } from './systemBanner';

export const PERMISSIONS = { ANDROID: { BLUETOOTH_SCAN: 'scan', BLUETOOTH_CONNECT: 'connect' } };

export async function checkMultiple(permissions: string[]): Promise<Record<string, string>> {
  const status = phoneSettings().bluetoothAllowed ? 'granted' : 'denied';
  return Object.fromEntries(permissions.map(permission => [permission, status]));
}

export const requestMultiple = checkMultiple;

export async function openSettings(): Promise<void> {
  showSystemBanner(
    'A phone opens its settings here. In the preview, they are under “Phone” in the panel.',
  );
}
