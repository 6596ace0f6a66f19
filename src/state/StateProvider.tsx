/** Gives each sign-in a Recoil store of its own, which is dropped whole at sign-out. */
import {
  useCallback,
  useEffect,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { RecoilRoot, useRecoilCallback } from 'recoil';
import { useController } from '../context/ControllerContext';
import { connectController } from './bridge';

function Bridge(): null {
  const controller = useController();
  const connect = useRecoilCallback(
    ({ set }) =>
      () =>
        connectController(set, controller),
    [controller],
  );
  useEffect(() => {
    const disconnect = connect();
    return () => {
      disconnect();
      // In development builds Recoil also keeps every past state here.
      Reflect.set(globalThis, '$recoilDebugStates', []);
    };
  }, [connect]);
  return null;
}

export function StateProvider({ children }: { children: ReactNode }): ReactElement {
  const controller = useController();
  const userId = useSyncExternalStore(
    useCallback(changed => controller.auth.subscribe(changed), [controller]),
    () => controller.account?.user.id,
  );
  // Resetting the atoms would not do: a store keeps the state in which each atom was first used.
  return (
    <RecoilRoot key={userId ?? 'visitor'}>
      <Bridge />
      {children}
    </RecoilRoot>
  );
}
