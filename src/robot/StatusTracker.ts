/** The newest status from any source, with its own age, and when the robot was last heard of. */
import { isAfter, type Report, type Stamp } from '../../protocol/commands';
import type { RobotStatus } from '../../protocol/records';
import { Observable } from '../utils/Observable';
import type { RobotCache } from './robotCache';

/** `at` is the phone's wall time at which the robot gave the status. */
export type DatedStatus = { status: RobotStatus; stamp?: Stamp; at: number | null };

export class StatusTracker {
  readonly latest = new Observable<DatedStatus | null>(null);
  /** Later than the status when only the backend heard the robot's last reports. */
  readonly lastSeenAt = new Observable<number | null>(null);

  constructor(cache: RobotCache | null) {
    if (cache?.status) {
      const { status, statusStamp, statusAt, lastSeenAt } = cache;
      this.latest.set({ status, stamp: statusStamp, at: statusAt ?? lastSeenAt });
    }
    this.markSeen(cache?.lastSeenAt);
  }

  /** The two links and the backend's memory can deliver reports in any order. */
  addReport({ boot, uptime, status }: Report, ageMs: number): void {
    const stamp = { boot, uptime };
    const held = this.latest.value;
    if (held?.stamp && isAfter(held.stamp, stamp)) {
      return;
    }
    const at = Math.round(Date.now() - ageMs);
    // Time in transit makes a second copy of a report look newer than it is.
    const copyAt = this.isNewer(stamp) ? null : held?.at;
    this.latest.set({ status, stamp, at: Math.min(at, copyAt ?? at) });
    this.markSeen(at);
  }

  isNewer(stamp: Stamp): boolean {
    const held = this.latest.value?.stamp;
    return !held || isAfter(stamp, held);
  }

  markSeen(time: number | string | null | undefined): void {
    if (time) {
      this.lastSeenAt.set(Math.max(this.lastSeenAt.value ?? 0, new Date(time).getTime()));
    }
  }

  toCache(): Pick<RobotCache, 'status' | 'statusStamp' | 'statusAt' | 'lastSeenAt'> {
    const latest = this.latest.value;
    return {
      // The network's name is live status, and is stored nowhere.
      status: latest && { ...latest.status, wifi: undefined },
      statusStamp: latest?.stamp,
      statusAt: latest?.at ?? undefined,
      lastSeenAt: this.lastSeenAt.value,
    };
  }
}
