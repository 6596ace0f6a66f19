/** Everything that can happen during the busy part of a schedule. */
import { voicesFor, type Patch, type Settings } from '../../protocol/settings';
import { languagePatch } from '../../src/robot/settings/voiceChoice';
import { CAPABILITIES } from '../../standin/robot/firmwareData';
import { readControl } from './checks/screen';
import { agree, controlOf, CONTROLS } from './checks/Tap';
import type { Backend } from './world/Backend';
import { DEVICE } from './world/household';
import { WEATHERS, type Path } from './world/Path';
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

type Happening = (stage: Stage, phone: Phone) => void;
type Choice = (world: World, shown: Settings) => Patch;

const chooseLevel: Choice = ({ random }) => ({ talkativeness: random.between(1, 5) });

const chooseVoice: Choice = ({ random }, { language }) => {
  // A voice that cannot speak the language stands for a list that an update has outdated.
  const voices = random.chance(0.15) ? CAPABILITIES.voices : voicesFor(CAPABILITIES, language);
  return { language, voiceId: random.pick(voices).id };
};

const chooseLanguage: Choice = (world, { voiceId }) => {
  const patch = languagePatch(CAPABILITIES, voiceId, world.random.pick(CAPABILITIES.languages).tag);
  if (patch.voiceId !== voiceId) {
    world.count('language forced another voice');
  }
  return patch;
};

function tap({ world }: Stage, { app }: Phone, choose: Choice): void {
  const shown = app?.session.settings.view.value.values;
  // The controls are disabled while the robot is offline.
  if (app?.inFront && shown && app.session.link.value !== 'offline') {
    const patch = choose(world, shown);
    if (!agree(controlOf(patch), patch, shown)) {
      app.audit.tap(patch, () => app.session.settings.change(patch));
    }
  }
}

/** A burst of taps, often with a mishap while they are in flight. */
const useControl: Happening = (stage, phone) => {
  const { random } = stage.world;
  const choose = random.pick([chooseLevel, chooseLevel, chooseVoice, chooseLanguage]);
  tap(stage, phone, choose);
  for (let ms = 0; random.chance(0.45);) {
    ms += random.between(0, random.pick([5, 300, 1500]));
    const hand = random.chance(0.2) ? random.pick(stage.phones) : phone;
    stage.later(ms, () => tap(stage, hand, choose));
  }
  if (random.chance(0.3)) {
    stage.later(random.between(0, random.pick([100, 1000, 5500])), () => mishap(stage, phone));
  }
};

const retry: Happening = ({ world }, { app }) => {
  for (const control of CONTROLS) {
    const patch = app?.audit.newest[control]?.patch;
    const toast = app?.inFront && readControl(app, control).toast;
    if (patch && toast) {
      world.count('tap on Retry');
      app.audit.tap(patch, toast.retry);
    }
  }
};

const changeWeather: Happening = ({ world, paths }) => {
  const path = world.random.pick(paths);
  path.weather = world.random.pick(WEATHERS);
  world.trace(path.name, () => path.weather.name);
};

const losePath: Happening = ({ world: { random }, robot, later }, phone) => {
  const path = random.pick([phone.radio, phone.radio, phone.internet, robot.wifi]);
  path.setUp(false);
  later(random.between(100, 12_000), () => path.setUp(true));
};

const leaveApp: Happening = ({ world: { random }, later }, phone) => {
  if (phone.app?.inFront) {
    phone.app.leave();
    later(random.between(100, random.pick([5000, 20_000])), () => phone.open());
  }
};

const restartApp: Happening = ({ world: { random }, later }, phone) => {
  phone.killApp(random.chance(0.25));
  later(random.between(300, 3000), () => phone.open());
};

const restartRobot: Happening = ({ world, robot, later }) => {
  robot.losePower();
  later(world.random.between(50, 3000), () => robot.start());
};

const restartBackend: Happening = ({ world, backend, later }) => {
  backend.crash();
  later(world.random.between(50, 4000), () => backend.start());
};

const MISHAPS = [
  ...[losePath, losePath, losePath, leaveApp, leaveApp],
  ...[restartApp, restartRobot, restartBackend],
];

const mishap: Happening = (stage, phone) => stage.world.random.pick(MISHAPS)(stage, phone);

export const HAPPENINGS = [
  ...[useControl, useControl, useControl, useControl, useControl, useControl],
  ...[retry, changeWeather, changeWeather, mishap],
];

/** A faulty client uploads values that the robot never had, under a revision that it has not reached. */
export function forgeUpload({ world, backend, robot: { ledger, standIn } }: Stage): void {
  const { random } = world;
  const snapshot = {
    ...standIn.snapshot,
    revision: ledger.revision + random.pick([1, 2, 1000]),
    talkativeness: random.between(1, 5),
  };
  backend.process.run(async () => {
    await backend.relay.gateway.upload(DEVICE.ownerId, DEVICE.id, snapshot);
    if (backend.record.settings === snapshot) {
      world.trace('backend', () => `was given a false revision ${snapshot.revision}`);
      world.count('false snapshot accepted by the backend');
      ledger.forged = true;
    }
  });
}
