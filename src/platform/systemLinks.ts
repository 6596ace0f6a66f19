/** Opens pages outside the app. */
import { Linking, Platform } from 'react-native';
import { openSettings } from 'react-native-permissions';
import { ignore } from '../utils/problem';

export function openAppSettings(): void {
  openSettings().catch(ignore);
}

/** iOS has no public link to its Bluetooth page, so there this opens the Settings app. */
export function openBluetoothSettings(): void {
  if (Platform.OS === 'android') {
    Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS').catch(openAppSettings);
  } else {
    openAppSettings();
  }
}

export function openWebPage(url: string): void {
  Linking.openURL(url).catch(ignore);
}
