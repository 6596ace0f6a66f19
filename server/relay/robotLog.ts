/** Says in the log what was wrong with a robot's messages, without letting it flood the log. */
import type { FastifyBaseLogger } from 'fastify';
import { RateLimiter } from '../RateLimiter';

/** Names only, never a value that the robot sent. `serial` is null if it gave no readable one. */
type Fault = { serial: string | null; type?: string; fields?: string[]; reason?: string };

export type RobotLog = (message: string, fault: Fault) => void;

const LINES_PER_ROBOT = 10;
const LINES_PER_KIND = 300;

export function robotLog(log: FastifyBaseLogger): RobotLog {
  const repeats = new RateLimiter(1);
  const perRobot = new RateLimiter(LINES_PER_ROBOT);
  const perKind = new RateLimiter(LINES_PER_KIND);
  return (message, fault) => {
    const isLimited =
      repeats.hit(message + JSON.stringify(fault)) > 0 ||
      perRobot.hit(`${message} ${fault.serial}`) > 0 ||
      perKind.hit(message) > 0;
    if (!isLimited) {
      log.warn(fault, message);
    }
  };
}
