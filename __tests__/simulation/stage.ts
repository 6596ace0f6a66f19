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
  robot: Robot;
  phones: [Phone, Phone];
  paths: Path[];
  /** Like `world.after`, but dropped once the busy part is over. */
  later: (ms: number, run: () => void) => void;
};

export type Happening = (stage: Stage, phone: Phone) => void;

/** Which links are up in the calm at the end. */
export type Ending = { name: Case; wifi: boolean; internet: boolean; radios: [boolean, boolean] };
