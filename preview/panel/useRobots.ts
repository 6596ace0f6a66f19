/** The stand-in robots, as the demo's control routes show and change them. */
import { useEffect, useRef, useState } from 'react';
import type { Controls } from '../../standin/robot/controls';
import type { RobotView } from '../../standin/robot/view';

export type StandIns = {
  /** Null while the demo's server does not answer. */
  robots: RobotView[] | null;
  adjust: (serial: string, controls: Partial<Controls>) => void;
  /** `path` is under the robots' route, such as a serial and `/restart`. */
  post: (path: string, body?: object) => Promise<RobotView | null>;
};

export type RobotProps = { robot: RobotView; standIns: StandIns };

const ROBOTS = '/standin/robots';
const POLL_MS = 200;

export function useRobots(): StandIns {
  const [robots, setRobots] = useState<RobotView[] | null>([]);
  // A list fetched during a change is dropped, or the switch would jump back for a moment.
  const changes = useRef({ begun: 0, ended: 0 }).current;

  useEffect(() => {
    const poll = async (): Promise<void> => {
      const { ended } = changes;
      const list = await fetch(ROBOTS)
        .then(response => response.json())
        .catch(() => null);
      if (changes.begun === ended) {
        setRobots(list);
      }
      timer = setTimeout(poll, POLL_MS);
    };
    let timer = setTimeout(poll);
    return () => clearTimeout(timer);
  }, [changes]);

  const send = (method: string, path: string, body: object): Promise<RobotView | null> => {
    changes.begun += 1;
    return fetch(ROBOTS + path, {
      method,
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    })
      .then(response => response.json())
      .catch(() => null)
      .finally(() => {
        changes.ended += 1;
      });
  };

  return {
    robots,
    adjust: (serial, controls) => {
      setRobots(
        all =>
          all?.map(robot => (robot.serial === serial ? { ...robot, ...controls } : robot)) ?? null,
      );
      send('PATCH', `/${serial}`, controls);
    },
    post: (path, body = {}) => send('POST', path, body),
  };
}
