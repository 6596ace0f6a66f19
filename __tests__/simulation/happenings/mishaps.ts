/** What befalls the links, the phones, the robot and the backend. */
import { robotOf, type Happening, type Stage } from '../stage';
import { WEATHERS } from '../world/Path';

const OUTAGE_MS = 12_000;

export const changeWeather: Happening = ({ world, paths }) => {
  const path = world.random.pick(paths);
  path.weather = world.random.pick(WEATHERS);
  world.trace(path.name, () => path.weather.name);
};

export const changeStatus: Happening = ({ world: { random }, robots }) =>
  random.pick(robots).adjust({ batteryPct: random.between(20, 100), micMuted: random.chance(0.3) });

/** Neither end is told. */
const losePath: Happening = ({ world: { random }, robots, later }, phone) => {
  const path = random.pick([phone.radio, phone.radio, phone.internet, random.pick(robots).wifi]);
  path.setUp(false);
  later(random.between(100, OUTAGE_MS), () =>
    path.setUp(path !== phone.internet || phone.hasNetwork),
  );
};

export const loseNetwork: Happening = ({ world: { random }, later }, phone) => {
  phone.setNetwork('none');
  later(random.between(100, OUTAGE_MS), () => phone.setNetwork('wifi'));
};

const switchNetwork: Happening = ({ world }, phone) => {
  world.count('network switched');
  phone.setNetwork(phone.network === 'wifi' ? 'cellular' : 'wifi');
};

export const loseWifi: Happening = (stage, phone) => {
  const { world, backend, later } = stage;
  const robot = robotOf(stage, phone);
  if (backend.store.isUpdating) {
    world.count('update cut by lost Wi-Fi');
  }
  // The robot's goodbye does not get out.
  robot.wifi.setUp(false);
  robot.adjust({ wifiUp: false });
  later(world.random.between(100, 2 * OUTAGE_MS), () => {
    robot.wifi.setUp(true);
    robot.adjust({ wifiUp: true });
  });
};

const silenceBluetooth: Happening = (stage, phone) =>
  robotOf(stage, phone).adjust({ bleSilent: true });

export const limitRate: Happening = ({ world: { random }, later }, phone) => {
  phone.isRateLimited = true;
  later(random.between(100, 4 * OUTAGE_MS), () => (phone.isRateLimited = false));
};

const leaveApp: Happening = ({ world: { random }, later }, phone) => {
  if (phone.app?.isUsable) {
    phone.app.leave();
    later(random.between(100, random.pick([5000, 25_000])), () => phone.open());
  }
};

const restartApp: Happening = ({ world: { random }, later }, phone) => {
  const loseCache = random.chance(0.25);
  phone.killApp(loseCache);
  if (loseCache && random.chance(0.5)) {
    phone.forgetKeys();
  }
  later(random.between(300, 3000), () => phone.open());
};

const restartRobot: Happening = (stage, phone) => {
  const { world, later } = stage;
  const robot = robotOf(stage, phone);
  robot.losePower();
  later(world.random.between(50, 3000), () => robot.start());
};

const restartBackend: Happening = ({ world, backend, later }) => {
  backend.crash();
  later(world.random.between(50, 4000), () => backend.start());
};

export const revokeSession: Happening = ({ backend }, phone) => backend.revoke(phone.name);

const MISHAPS = [
  ...[losePath, losePath, losePath, loseNetwork, switchNetwork, loseWifi, silenceBluetooth],
  ...[limitRate, leaveApp, leaveApp, restartApp, restartRobot, restartBackend, restartBackend],
];

export const mishap: Happening = (stage, phone) => stage.world.random.pick(MISHAPS)(stage, phone);

/** Often, something goes wrong while what the owner has just done is in flight. */
export const mishapSoon: Happening = (stage, phone) => {
  const { random } = stage.world;
  if (random.chance(0.3)) {
    stage.later(random.between(0, random.pick([100, 1000, 5500])), () => mishap(stage, phone));
  }
};

/** A faulty client uploads values that the robot never had, under a revision that it has not reached. */
export function forgeUpload({ world, backend, robots }: Stage): void {
  const [{ id, ledger, standIn }] = robots;
  const { random } = world;
  const snapshot = {
    ...standIn.snapshot,
    revision: ledger.revision + random.pick([1, 2, 1000]),
    talkativeness: random.between(1, 5),
  };
  backend.process.run(async () => {
    const { status, data } = await backend.handle('B', {
      method: 'PUT',
      path: `/devices/${id}/settings`,
      body: snapshot,
    });
    if (status === 200 && data.revision === snapshot.revision) {
      world.trace('backend', () => `was given a false revision ${snapshot.revision}`);
      world.count('false snapshot accepted by the backend');
      ledger.forged = true;
    }
  });
}
