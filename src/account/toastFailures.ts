import type { Field } from '../../protocol/settings';
import type { RobotSession } from '../robot/RobotSession';
import type { Toasts } from './Toasts';

/** Raises a toast for each change that is rolled back, and withdraws it if that proves wrong. */
export function toastFailures(robot: RobotSession, toasts: Toasts): void {
  const { settings } = robot;
  let before = settings.failures.value;
  settings.failures.watch(failures => {
    for (const field of Object.keys({ ...before, ...failures }) as Field[]) {
      const key = `${robot.id}/${field}`;
      const failure = failures[field];
      if (!failure) {
        toasts.withdraw(key);
      } else if (!before[field] || (toasts.has(key) && before[field].reason !== failure.reason)) {
        const { setting, reason, patch } = failure;
        const retry = (): void => {
          toasts.withdraw(key);
          settings.change(patch);
        };
        toasts.show({
          key,
          kind: 'setting',
          robotName: robot.device.value.name,
          setting,
          reason,
          retry,
        });
      }
    }
    before = failures;
  });
}
