/** Promise A for the robot's status: the newest report that reached the phone, with its own age. */
import { isAfter, type Report, type Stamp } from '../../../protocol/commands';
import type { RobotInfoBody } from '../../../protocol/http';
import type { RobotCache } from '../../../src/robot/robotCache';
import type { RobotSession } from '../../../src/robot/RobotSession';
import type { DatedStatus } from '../../../src/robot/StatusTracker';
import type { App } from '../world/App';
import type { World } from '../world/World';
import { sameStatus, type Ledger } from './Ledger';

/** For clocks that drift, over the few minutes of a schedule. */
const SLACK_MS = 100;

export class StatusAudit {
  /** The newest report to reach the phone, and the latest wall time at which it can have been made. */
  newest?: { stamp: Stamp; madeBy: number };
  /** The latest wall time at which the phone has any word of the robot. */
  private seenBy = 0;
  private checked?: DatedStatus | null;

  constructor(
    private readonly world: World,
    private readonly app: App,
    private readonly ledger: Ledger,
  ) {}

  launched(cached: RobotCache | null | undefined): void {
    if (cached?.statusStamp) {
      this.world.count('status shown from the cache');
      this.newest = { stamp: cached.statusStamp, madeBy: cached.statusAt ?? 0 };
    }
    this.toldSeen(cached?.lastSeenAt);
  }

  isNews(stamp: Stamp): boolean {
    return !this.newest || isAfter(stamp, this.newest.stamp);
  }

  heardReport(stamp: Report, ageMs: number): void {
    const { newest } = this;
    const madeBy = this.world.wallTime - ageMs;
    this.checked = undefined;
    this.toldSeen(madeBy);
    if (!newest || this.isNews(stamp)) {
      this.newest = { stamp, madeBy };
    } else if (isAfter(newest.stamp, stamp)) {
      this.world.count('stale report reached a phone');
    } else {
      newest.madeBy = Math.min(newest.madeBy, madeBy);
    }
  }

  toldSeen(time: number | string | null | undefined): void {
    this.seenBy = Math.max(this.seenBy, typeof time === 'string' ? Date.parse(time) : (time ?? 0));
  }

  /** What one phone tells the backend becomes what the other shows. */
  uploaded({ ageMs }: RobotInfoBody): void {
    this.world.count('version uploaded');
    if (this.world.wallTime - ageMs > this.seenBy + SLACK_MS) {
      this.broken('tells the backend that it heard the robot later than it did');
    }
  }

  check({ status }: RobotSession): void {
    const shown = status.latest.value;
    const lastSeenAt = status.lastSeenAt.value ?? 0;
    if (lastSeenAt > this.seenBy + SLACK_MS) {
      this.broken('shows the robot as seen later than it was');
    } else if (lastSeenAt < (shown?.at ?? 0)) {
      this.broken('shows the robot as last seen before its own status');
    }
    if (shown !== this.checked) {
      this.checked = shown;
      this.checkStatus(shown);
    }
  }

  private checkStatus(shown: DatedStatus | null): void {
    const { newest, world } = this;
    if (!newest && !shown) {
      return;
    }
    if (!newest || !shown?.stamp || !shown.at) {
      this.broken('shows a status with no report or no age, or none though one reached it');
      return;
    }
    const { stamp, status, at } = shown;
    const { madeAt, statuses } = this.ledger.reportAt(newest.stamp);
    const name = ({ boot, uptime }: Stamp): string => `${boot}/${uptime}`;
    world.trace(
      this.app.name,
      () =>
        `SHOWS ${this.ledger.id} at ${name(stamp)} ${status.firmwareVersion}, ${world.wallTime - at} ms old`,
    );
    if (isAfter(newest.stamp, stamp) || !statuses.some(made => sameStatus(made, status))) {
      this.broken(`shows the status of ${name(stamp)}, though ${name(newest.stamp)} reached it`);
    } else if (at > newest.madeBy + SLACK_MS) {
      this.broken(`shows a status as ${at - newest.madeBy} ms newer than it knows it to be`);
    } else if (at < madeAt - SLACK_MS) {
      this.broken(`shows a status as ${madeAt - at} ms older than it is`);
    }
  }

  private broken(what: string): void {
    this.world.violate('A', `${this.app.name} ${what} (${this.ledger.id})`);
  }
}
