import { RobotClock } from '../../src/robot/settings/RobotClock';

test.each([1000, 60_000, 3_600_000])(
  "a deadline is never late on a robot's clock that runs 500 ppm slow, %i ms after it was read",
  elapsed => {
    const clock = new RobotClock();
    clock.observe({ boot: 1, uptime: 10_000 }, 0);
    const trueUptime = 10_000 + elapsed * (1 - 0.0005);
    expect(clock.stampAt(elapsed).uptime).toBeLessThanOrEqual(trueUptime);
    expect(clock.stampAt(elapsed).uptime).toBeGreaterThan(trueUptime - elapsed * 0.002);
  },
);
