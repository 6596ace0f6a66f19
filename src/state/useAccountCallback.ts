/** How hooks reach the logic. They look it up at each call, so no screen holds on to an account. */
import { useCallback } from 'react';
import type { Account } from '../account/Account';
import { useController } from '../context/ControllerContext';
import type { RobotSession } from '../robot/RobotSession';

/** The result keeps its identity, so `run` may use only its own arguments. */
export function useAccountCallback<Args extends unknown[], Result>(
  run: (account: Account, ...args: Args) => Result,
): (...args: Args) => Result | undefined {
  const controller = useController();
  return useCallback(
    (...args) => controller.account && run(controller.account, ...args),
    // eslint-disable-next-line react-hooks/exhaustive-deps
    [controller],
  );
}

/** The same for one robot. The result does nothing once that robot has left the account. */
export function useRobotCallback<Args extends unknown[], Result>(
  deviceId: string,
  run: (robot: RobotSession, account: Account, ...args: Args) => Result,
): (...args: Args) => Result | undefined {
  const call = useAccountCallback((account, id: string, ...args: Args) => {
    const robot = account.sessions.find(id);
    return robot && run(robot, account, ...args);
  });
  return useCallback((...args) => call(deviceId, ...args), [call, deviceId]);
}
