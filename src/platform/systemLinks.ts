/** Opens pages outside the app. */
import { Linking, Platform } from 'react-native';
import { openSettings } from 'react-native-permissions';
import { ignore } from '../utils/problem';

export function openAppSettings(): void {
  openSettings().catch(ignore);
}

/** iOS has no public link to a page of its Settings app, so there this opens the app's own. */
function openSystemPage(androidIntent: string): void {
  if (Platform.OS === 'android') {
    Linking.sendIntent(androidIntent).catch(openAppSettings);
  } else {
    openAppSettings();
  }
}

export const openBluetoothSettings = (): void =>
  openSystemPage('android.settings.BLUETOOTH_SETTINGS');

export const openNetworkSettings = (): void => openSystemPage('android.settings.WIRELESS_SETTINGS');

export function openWebPage(url: string): void {
  Linking.openURL(url).catch(ignore);
}
