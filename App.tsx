/** Stacks the providers. */
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RecoilRoot } from 'recoil';
import { ControllerProvider } from './src/context/ControllerContext';
import './src/i18n';
import { AppNavigation } from './src/navigation/AppNavigation';
import type { NotificationPort } from './src/platform/notifications/NotificationPort';
import { StateBridge } from './src/state/StateBridge';

export function App({ notifications }: { notifications: NotificationPort }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <RecoilRoot>
          <ControllerProvider notifications={notifications}>
            <StateBridge />
            <AppNavigation />
          </ControllerProvider>
        </RecoilRoot>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
