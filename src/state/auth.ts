/** Who is signed in. */
import { useRecoilValue } from 'recoil';
import { useController } from '../context/ControllerContext';
import { authState, type AuthState } from './atoms';
import { useAccountCallback } from './useAccountCallback';

export const useAuth = (): AuthState => useRecoilValue(authState);

export const useIsSignedIn = (): boolean => useAuth().kind === 'signedIn';

/** `serverUrl` counts only in development builds. */
export function useSignIn(): (serverUrl: string) => void {
  const controller = useController();
  return serverUrl => controller.signIn(serverUrl);
}

export const useSignOut = (): (() => void) => useAccountCallback(account => account.signOut());

/** Starts the network and Bluetooth, once the cached screens are drawn. */
export const useStartAccount = (): (() => void) => useAccountCallback(account => account.start());
