/** Who is signed in. */
import { useMemo } from 'react';
import { useRecoilValue } from 'recoil';
import { useController } from '../context/ControllerContext';
import { authState, type AuthState } from './atoms';

type AuthActions = {
  /** `serverUrl` counts only in development builds. */
  signIn: (serverUrl: string) => void;
  signOut: () => void;
  /** Starts the network and Bluetooth, once the cached screens are drawn. */
  startAccount: () => void;
};

export const useAuth = (): AuthState => useRecoilValue(authState);

export const useIsSignedIn = (): boolean => useAuth().kind === 'signedIn';

export function useAuthActions(): AuthActions {
  const controller = useController();
  return useMemo(
    () => ({
      signIn: serverUrl => {
        if (serverUrl !== controller.preferences.serverUrl) {
          controller.preferences.update({ developmentServer: serverUrl });
        }
        controller.signIn();
      },
      signOut: () => controller.signOut(),
      startAccount: () => controller.account?.start(),
    }),
    [controller],
  );
}
