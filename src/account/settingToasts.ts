import type { Field } from '../../protocol/settings';
import type { RobotSession } from '../robot/RobotSession';
import type { Toasts } from './Toasts';

/** Shows a toast for each change that is rolled back, and takes it away if that proves wrong. */
export function showSettingToasts(robot: RobotSession, toasts: Toasts): void {
  let before = robot.settings.failures.value;
  robot.settings.failures.subscribe(failures => {
    for (const field of Object.keys({ ...before, ...failures }) as Field[]) {
      const key = `setting/${robot.id}/${field}`;
      const failure = failures[field];
      if (!failure) {
        toasts.dismiss(key);
      } else if (!before[field] || (toasts.has(key) && before[field].reason !== failure.reason)) {
        const { setting, reason } = failure;
        const robotName = robot.device.value.name;
        toasts.show({ key, kind: 'setting', deviceId: robot.id, robotName, setting, reason });
      }
    }
    before = failures;
  });
}
