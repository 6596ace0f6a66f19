import type { Action } from '../../protocol/commands';
import { codeOf, isUncertain } from '../utils/problem';
import { useRobotCallback } from './useAccountCallback';

/** Has the robot do something once. Resolves true if it did, and raises a toast if not. */
export const useCommand = (deviceId: string): ((action: Action) => Promise<boolean> | undefined) =>
  useRobotCallback(deviceId, async (robot, { toasts }, action: Action) => {
    const key = `command/${robot.id}/${action.name}`;
    toasts.dismiss(key);
    try {
      await robot.perform(action);
      return true;
    } catch (error) {
      const reason = codeOf(error);
      if (reason !== 'cancelled') {
        const outcome = isUncertain(error) ? 'unknown' : 'failed';
        const robotName = robot.device.value.name;
        toasts.show({ key, kind: 'command', command: action.name, robotName, outcome, reason });
      }
      return false;
    }
  });
