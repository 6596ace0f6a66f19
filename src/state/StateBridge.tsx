import { useEffect } from 'react';
import { useRecoilCallback } from 'recoil';
import { useController } from '../context/ControllerContext';
import { connectController } from './bridge';

/** Keeps the atoms up to date while it is mounted. */
export function StateBridge(): null {
  const controller = useController();
  const connect = useRecoilCallback(
    ({ set, reset }) =>
      () =>
        connectController({ set, reset }, controller),
    [controller],
  );
  useEffect(connect, [connect]);
  return null;
}
