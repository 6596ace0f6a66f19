/** One-off actions on a robot: each shows as pending from the tap, and says so if it fails. */
import type { RobotSession } from '../robot/RobotSession';
import { Cell } from '../utils/Cell';
import { codeOf } from '../utils/problem';
import type { Toasts } from './Toasts';

/** `value` is what the control shows until the errand ends. */
export type Errand = { robot: RobotSession; name: string; value: unknown };

export class Errands {
  /** Oldest first. */
  readonly pending = new Cell<Errand[]>([]);

  constructor(private readonly toasts: Toasts) {}

  async run(errand: Errand, task: () => Promise<unknown>): Promise<void> {
    const { robot, name } = errand;
    const key = `${robot.id}/errand/${name}`;
    this.toasts.withdraw(key);
    this.pending.set([...this.pending.value, errand]);
    try {
      await task();
    } catch (error) {
      this.toasts.show({
        key,
        kind: 'action',
        robotName: robot.device.value.name,
        reason: codeOf(error),
      });
    }
    this.pending.set(this.pending.value.filter(other => other !== errand));
  }
}
