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
    const copy = held?.stamp && !isAfter(stamp, held.stamp) ? held : null;
    this.latest.set({
      // The backend's copy of an offline robot's report lacks the network's name.
      status: { ...copy?.status, ...status },
      stamp,
      // Time in transit makes a copy look newer than it is, so the oldest reading is the truest.
      at: Math.min(at, copy?.at ?? at),
    });
    this.markSeen(at);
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
