/** Stacks the providers. */
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RecoilRoot } from 'recoil';
import { CompanionProvider } from './src/context/CompanionContext';
import './src/i18n';
import { AppNavigation } from './src/navigation/AppNavigation';
import type { NotificationPort } from './src/platform/notifications/NotificationPort';

export function App({ notifications }: { notifications: NotificationPort }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <RecoilRoot>
          <CompanionProvider notifications={notifications}>
            <AppNavigation />
          </CompanionProvider>
        </RecoilRoot>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
