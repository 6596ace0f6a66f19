/** One schedule: a busy spell of taps and faults, then calm, in which everything must agree. */
import { checkAtRest } from './checks/atRest';
import type { Case, Tally } from './checks/cases';
import { forgeUpload, HAPPENINGS, type Stage } from './happenings';
import { Backend } from './world/Backend';
import { CLEAR, WEATHERS } from './world/Path';
import { Phone } from './world/Phone';
import { Robot } from './world/Robot';
import { World, type Violation } from './world/World';

const WARM_UP_MS = 1500;
const BUSY_MS = 25_000;
/** Long enough for both ends to give up on a half-open socket, and for a heartbeat after that. */
const CALM_MS = 65_000;
const FORGED_SHARE = 0.1;

type Ending = { name: Case; wifi: boolean; internet: boolean; radios: [boolean, boolean] };

const ENDINGS: Ending[] = [
  { name: 'agreed with every link up', wifi: true, internet: true, radios: [true, true] },
  { name: 'agreed over Wi-Fi alone', wifi: true, internet: true, radios: [false, false] },
  { name: 'agreed over Bluetooth alone', wifi: false, internet: false, radios: [true, true] },
  { name: 'agreed through one phone', wifi: false, internet: true, radios: [true, false] },
];

function plan(stage: Stage): void {
  const { world, robot, phones, paths, later } = stage;
  const { random } = world;
  // Commands prefer Bluetooth, so the other link is tried only where there is none.
  phones.forEach(({ radio }) => radio.setUp(random.chance(0.6)));
  robot.wifi.setUp(random.chance(0.85));
  later(WARM_UP_MS, () => paths.forEach(path => (path.weather = random.pick(WEATHERS))));
  const sometime = (): number => WARM_UP_MS + random.between(0, BUSY_MS);
  for (let left = random.between(6, 24); left > 0; left -= 1) {
    later(sometime(), () => random.pick(HAPPENINGS)(stage, random.pick(phones)));
  }
  if (random.chance(FORGED_SHARE)) {
    later(sometime(), () => forgeUpload(stage));
  }
}

function calm({ world, backend, robot, phones, paths }: Stage): Ending {
  // Only the robot's own connection heals a backend that holds a false snapshot.
  const ending = world.random.pick(ENDINGS.filter(({ wifi }) => wifi || !robot.ledger.forged));
  world.trace('calm', () => `must end ${ending.name}`);
  paths.forEach(path => (path.weather = CLEAR));
  robot.wifi.setUp(ending.wifi);
  backend.start();
  robot.start();
  phones.forEach((phone, index) => {
    phone.internet.setUp(ending.internet);
    phone.radio.setUp(!!ending.radios[index]);
    phone.open();
  });
  return ending;
}

export async function runSchedule(
  seed: number,
  tally: Tally,
  trace?: string[],
): Promise<Violation | undefined> {
  const world = new World(seed, tally, trace);
  const backend = new Backend(world);
  const robot = new Robot(world, backend);
  const phones: Stage['phones'] = [
    new Phone('A', world, backend, robot),
    new Phone('B', world, backend, robot),
  ];
  const paths = [robot.wifi, ...phones.flatMap(({ internet, radio }) => [internet, radio])];
  let ending: Ending | undefined;
  const later: Stage['later'] = (ms, run) => world.after(ms, () => ending ?? run());
  const stage = { world, backend, robot, phones, paths, later };

  plan(stage);
  world.after(WARM_UP_MS + BUSY_MS, () => (ending = calm(stage)));
  await world.runFor(WARM_UP_MS + BUSY_MS + CALM_MS, () =>
    phones.forEach(({ app }) => app?.audit.check()),
  );
  if (ending && !world.violation) {
    checkAtRest(world, robot.ledger, phones, ending.internet ? backend : null);
    world.count(ending.name);
  }
  return world.violation;
}
