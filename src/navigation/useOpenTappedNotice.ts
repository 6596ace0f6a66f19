import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevices, useSelectDevice } from '../state/devices';
import { useTappedNotice } from '../state/phone';
import type { StackScreens } from './routes';

/** A notice tells how an update ended, so a tap on it opens that robot's Device page. */
export function useOpenTappedNotice(navigation: NavigationContainerRef<StackScreens> | null): void {
  const [deviceId, markHandled] = useTappedNotice();
  const devices = useDevices();
  const selectDevice = useSelectDevice();
  useEffect(() => {
    if (!deviceId || !devices || !navigation) {
      return;
    }
    markHandled();
    if (devices.some(({ id }) => id === deviceId)) {
      selectDevice(deviceId);
      // The tabs stay mounted, and with them a support request that is being written.
      navigation.dispatch(StackActions.popTo('Tabs'));
      navigation.navigate('Device');
    }
  }, [deviceId, devices, markHandled, navigation, selectDevice]);
}
