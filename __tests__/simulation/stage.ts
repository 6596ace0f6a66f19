/** What a schedule's happenings and its final checks are given. */
import type { Case } from './checks/cases';
import type { Backend } from './world/Backend';
import type { Path } from './world/Path';
import type { Phone } from './world/Phone';
import type { Robot } from './world/Robot';
import type { World } from './world/World';

export type Stage = {
  world: World;
  backend: Backend;
  robots: Robot[];
  phones: Phone[];
  paths: Path[];
  /** Like `world.after`, but dropped once the busy part is over. */
  later: (ms: number, run: () => void) => void;
};

export type Happening = (stage: Stage, phone: Phone) => void;

/** Which links are up in the calm at the end. */
export type Ending = { name: Case; wifi: boolean; internet: boolean; radios: [boolean, boolean] };

/** The robot that the phone shows, or else any. */
export const robotOf = ({ world, robots }: Stage, { app }: Phone): Robot =>
  robots.find(({ id }) => id === app?.active?.id) ?? world.random.pick(robots);
