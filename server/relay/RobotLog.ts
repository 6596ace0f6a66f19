/** Says in the log what was wrong with a robot's messages, without letting it flood the log. */
import { RateLimiter } from '../RateLimiter';
import type { RelayPorts } from './ports';

export type Fault = {
  /** Null if the peer has not given a readable one. */
  serial: string | null;
  type?: string;
  fields?: string[];
  reason?: string;
};

const LINES_PER_ROBOT = 10;
const LINES_PER_KIND = 300;

export class RobotLog {
  private readonly repeats: RateLimiter;
  private readonly perRobot: RateLimiter;
  private readonly perKind: RateLimiter;

  constructor(private readonly ports: Pick<RelayPorts, 'clock' | 'warn'>) {
    this.repeats = new RateLimiter(ports.clock, 1);
    this.perRobot = new RateLimiter(ports.clock, LINES_PER_ROBOT);
    this.perKind = new RateLimiter(ports.clock, LINES_PER_KIND);
  }

  warn(message: string, fault: Fault): void {
    const isLimited =
      this.repeats.hit(message + JSON.stringify(fault)) > 0 ||
      this.perRobot.hit(`${message} ${fault.serial}`) > 0 ||
      this.perKind.hit(message) > 0;
    if (!isLimited) {
      this.ports.warn(fault, message);
    }
  }
}
