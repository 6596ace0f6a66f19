/** Which devices are online, and what the others last reported. Status is never stored. */
import { systemClock } from '../../protocol/clock';
import type { Report } from '../../protocol/commands';
import type { Device } from '../../protocol/records';
import type { Presence } from '../../protocol/sockets';
import type { RobotConnection, RobotState } from './RobotConnection';

export type OnlineRobot = { ownerId: string; connection: RobotConnection; state: RobotState };

type LastReport = Pick<RobotState, 'report' | 'reportedAt'>;

const aged = ({ report, reportedAt }: LastReport): { report: Report; ageMs: number } => ({
  report,
  ageMs: Math.floor(systemClock.now() - reportedAt),
});

export class Presences {
  private readonly online = new Map<string, OnlineRobot>();
  private readonly lastReports = new Map<string, LastReport>();

  findOnline(deviceId: string): OnlineRobot | undefined {
    return this.online.get(deviceId);
  }

  setOnline(deviceId: string, robot: OnlineRobot): void {
    this.online.set(deviceId, robot);
    this.lastReports.delete(deviceId);
  }

  setOffline(deviceId: string, { report, reportedAt }: LastReport): void {
    const { wifi: _, ...status } = report.status;
    this.online.delete(deviceId);
    this.lastReports.set(deviceId, { report: { ...report, status }, reportedAt });
  }

  /** For a device whose binding has ended. */
  forget(deviceId: string): void {
    this.online.delete(deviceId);
    this.lastReports.delete(deviceId);
  }

  /** The stored `lastSeenAt` and `settings` count only while the robot is offline. */
  of({ id, lastSeenAt, settings }: Pick<Device, 'id' | 'lastSeenAt' | 'settings'>): Presence {
    const robot = this.online.get(id);
    if (robot) {
      const { connection, state } = robot;
      const { snapshot } = state;
      return { deviceId: id, lastSeenAt: connection.lastSeenAt, snapshot, online: aged(state) };
    }
    const last = this.lastReports.get(id);
    const lastReport = last ? aged(last) : null;
    return { deviceId: id, lastSeenAt, snapshot: settings, online: null, lastReport };
  }
}
