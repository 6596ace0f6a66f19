/** One schedule: a busy spell of taps and faults, then calm, in which everything must agree. */
import { checkAtRest } from './checks/atRest';
import type { Tally } from './checks/cases';
import {
  changeStatus,
  changeWeather,
  forgeUpload,
  limitRate,
  mishap,
  revokeSession,
} from './happenings/mishaps';
import { changeSetting, retrySetting, switchRobot } from './happenings/settings';
import { deleteAccount, rename, restyle, startUpdate, unbind } from './happenings/writes';
import type { Ending, Happening, Stage } from './stage';
import { Backend } from './world/Backend';
import { resetDatabase } from './world/database';
import { bindGlobals } from './world/globals';
import { PHONE_NAMES, UNITS } from './world/household';
import { CLEAR, WEATHERS } from './world/Path';
import { Phone } from './world/Phone';
import { Robot } from './world/Robot';
import { World, type Violation } from './world/World';

const WARM_UP_MS = 1500;
const BUSY_MS = 30_000;
/** Long enough for both ends to give up on a half-open socket, and for a heartbeat after that. */
const CALM_MS = 65_000;
/** Long enough for the backend to fail a job that has stalled. */
const STALL_MS = 130_000;
const BLUETOOTH_ONLY_SHARE = 0.12;
const SECOND_ROBOT_SHARE = 0.3;
const FORGED_SHARE = 0.2;

const times = (count: number, happening: Happening): Happening[] => Array(count).fill(happening);

const HAPPENINGS = [
  ...times(8, changeSetting),
  ...times(3, changeWeather),
  ...times(2, changeStatus),
  ...times(2, retrySetting),
  ...[rename, restyle, switchRobot, startUpdate, mishap],
];

/** These end much else, so each comes only in a share of the schedules. */
const PARTINGS: [Happening, number][] = [
  [unbind, 0.2],
  [deleteAccount, 0.2],
  [revokeSession, 0.08],
];

const ENDINGS: Ending[] = [
  { name: 'agreed with every link up', wifi: true, internet: true, radios: [true, true] },
  { name: 'agreed over Wi-Fi alone', wifi: true, internet: true, radios: [false, false] },
  { name: 'agreed over Bluetooth alone', wifi: false, internet: false, radios: [true, true] },
  { name: 'agreed through one phone', wifi: false, internet: true, radios: [true, false] },
  {
    name: 'agreed with the robot out of reach',
    wifi: false,
    internet: true,
    radios: [false, false],
  },
];

function plan(stage: Stage): void {
  const { world, robots, phones, paths, later } = stage;
  const { random } = world;
  const bluetoothOnly = robots.some(robot => robot.bluetoothOnly);
  // Commands prefer Bluetooth, so the other link is tried only where there is none.
  phones.forEach(({ radio }) => radio.setUp(random.chance(bluetoothOnly ? 0.8 : 0.6)));
  robots.forEach(({ wifi }) => wifi.setUp(random.chance(0.9)));
  later(WARM_UP_MS, () => paths.forEach(path => (path.weather = random.pick(WEATHERS))));
  const sometime = (happening: Happening): void =>
    later(WARM_UP_MS + random.between(0, BUSY_MS), () => happening(stage, random.pick(phones)));
  for (let left = random.between(4, 20); left > 0; left -= 1) {
    sometime(random.pick(HAPPENINGS));
  }
  if (bluetoothOnly) {
    world.count('robot on Bluetooth only');
    // Here the backend depends on the phones' uploads, so those must fail often.
    phones.forEach(phone => later(random.between(0, BUSY_MS), () => limitRate(stage, phone)));
  } else if (random.chance(FORGED_SHARE)) {
    sometime(forgeUpload);
  }
  PARTINGS.filter(([, share]) => random.chance(share)).forEach(([parting]) => sometime(parting));
}

function calm({ world, backend, robots, phones, paths }: Stage): Ending {
  // Only the robot's own connection heals a backend that holds a false snapshot.
  const isForged = robots.some(({ ledger }) => ledger.forged);
  const ending = world.random.pick(ENDINGS.filter(({ wifi }) => wifi || !isForged));
  world.trace('calm', () => `must end ${ending.name}`);
  paths.forEach(path => (path.weather = CLEAR));
  backend.start();
  for (const robot of robots) {
    robot.wifi.setUp(ending.wifi);
    robot.start();
    if (robot.standIn.controls.wifiUp !== ending.wifi) {
      robot.adjust({ wifiUp: ending.wifi });
    }
  }
  phones.forEach((phone, index) => {
    phone.isRateLimited = false;
    phone.setNetwork(ending.internet ? 'wifi' : 'none');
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
  const units = UNITS.slice(0, world.random.chance(SECOND_ROBOT_SHARE) ? 2 : 1);
  bindGlobals(world);
  await resetDatabase(units);
  const backend = new Backend(world);
  const robots = units.map(
    unit => new Robot(world, backend, unit, world.random.chance(BLUETOOTH_ONLY_SHARE)),
  );
  const phones = PHONE_NAMES.map(name => new Phone(name, world, backend, robots));
  const paths = [
    ...robots.map(({ wifi }) => wifi),
    ...phones.flatMap(({ internet, radio }) => [internet, radio]),
  ];
  let ending: Ending | undefined;
  const later: Stage['later'] = (ms, run) =>
    world.after(ms, () => {
      if (!ending) {
        run();
      }
    });
  const stage = { world, backend, robots, phones, paths, later };
  const check = (): void => {
    backend.check();
    phones.forEach(({ app }) => app?.audit.check());
  };

  plan(stage);
  world.after(WARM_UP_MS + BUSY_MS, () => (ending = calm(stage)));
  await world.runFor(WARM_UP_MS + BUSY_MS + CALM_MS, check);
  if (backend.store.isUpdating) {
    await world.runFor(STALL_MS, check);
  }
  if (ending && !world.violation) {
    await checkAtRest(stage, ending);
    world.count(ending.name);
  }
  return world.violation;
}
