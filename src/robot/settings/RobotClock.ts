/** Converts phone time to the robot's uptime. It errs early, so no clocks need syncing. */
import { isAfter, type Stamp } from '../../../protocol/commands';

// Far more than two crystals drift apart: an old reading may only ever make a deadline earlier.
const DRIFT = 0.001;

export class RobotClock {
  private reading?: Stamp & { at: number };

  /** `at` is a phone time at which the robot's clock had already reached the stamp. */
  observe({ boot, uptime }: Stamp, at: number): void {
    const expected = this.stampAt(at);
    if (!expected || isAfter({ boot, uptime }, expected)) {
      this.reading = { boot, uptime, at };
    }
  }

  /** The robot's clock will have reached this stamp by the given phone time. */
  stampAt(at: number): Stamp | null {
    if (!this.reading) {
      return null;
    }
    const elapsed = at - this.reading.at;
    const uptime = Math.floor(this.reading.uptime + elapsed - Math.abs(elapsed) * DRIFT);
    return { boot: this.reading.boot, uptime: Math.max(0, uptime) };
  }

  /** The least time that has passed since the robot's clock showed this stamp. */
  ageOf({ boot, uptime }: Stamp, now: number): number {
    const current = this.stampAt(now);
    return current?.boot === boot ? Math.max(0, current.uptime - uptime) : 0;
  }
}
