/** Stacks the providers. */
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DoubleTapGuard } from './src/components/DoubleTapGuard';
import { ControllerProvider } from './src/context/ControllerContext';
import './src/i18n';
import { AppNavigation } from './src/navigation/AppNavigation';
import type { NotificationPort } from './src/platform/notifications/NotificationPort';
import { StateProvider } from './src/state/StateProvider';

export function App({ notifications }: { notifications: NotificationPort }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {/* Outside the state, because a tap can replace that too, as Sign out does. */}
        <DoubleTapGuard>
          <ControllerProvider notifications={notifications}>
            <StateProvider>
              <AppNavigation />
            </StateProvider>
          </ControllerProvider>
        </DoubleTapGuard>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
