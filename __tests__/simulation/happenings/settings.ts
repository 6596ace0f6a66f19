/** The owner changes voice, language and talkativeness. */
import type { Patch } from '../../../protocol/settings';
import type { RobotSession } from '../../../src/robot/RobotSession';
import { CAPABILITIES } from '../../../standin/robot/firmwareData';
import { agree, controlOf } from '../checks/Tap';
import type { Happening, Stage } from '../stage';
import type { Phone } from '../world/Phone';
import type { World } from '../world/World';
import { mishapSoon } from './mishaps';

/** The change that a tap stands for, and what the screen does on it. */
type Choice = (world: World, robot: RobotSession) => [Patch | null, () => void];

const chooseLevel: Choice = ({ random }, { settings }) => {
  const patch = { talkativeness: random.between(1, 5) };
  return [patch, () => settings.change(patch)];
};

const chooseVoice: Choice = ({ random }, { settings, voices }) => {
  const { id: voiceId, languages } = random.pick(CAPABILITIES.voices);
  const inUse = settings.view.value.values?.language ?? '';
  // A voice that cannot speak the language stands for a list that an update has outdated.
  const language = random.chance(0.15) || languages.includes(inUse) ? inUse : languages[0];
  return [{ voiceId, language }, () => voices.chooseVoice({ voiceId, language })];
};

const chooseLanguage: Choice = (world, { settings, voices }) => {
  const { tag } = world.random.pick(CAPABILITIES.languages);
  const patch = voices.languagePatch(tag);
  if (patch && patch.voiceId !== settings.view.value.values?.voiceId) {
    world.count('language forced another voice');
  }
  return [patch, () => voices.chooseLanguage(tag)];
};

function tap({ world }: Stage, { app }: Phone, choose: Choice): void {
  const robot = app?.active;
  const values = robot?.settings.view.value.values;
  // The controls are disabled while the robot is offline.
  if (!app?.isUsable || !robot || !values || robot.link === 'offline') {
    return;
  }
  const [patch, press] = choose(world, robot);
  if (patch && !agree(controlOf(patch), patch, values)) {
    app.process.run(() => app.audit.robots[robot.id].settings.tap(patch, press));
  }
}

/** Bluetooth follows the robot that the owner looks at, and leaves what is in flight behind. */
export const switchRobot: Happening = (stage, phone) => {
  const [{ world }, { app }] = [stage, phone];
  if (app?.isUsable && app.account.sessions.all.value.length > 1) {
    world.trace(app.name, () => 'switches robot');
    world.count('robot switched');
    app.process.run(() => app.account.sessions.selectNeighbour(1));
    if (world.random.chance(0.4)) {
      stage.later(world.random.between(0, 1500), () => switchRobot(stage, phone));
    }
  }
};

/** A burst of taps, often with a mishap while they are in flight. */
export const changeSetting: Happening = (stage, phone) => {
  const { random } = stage.world;
  const choose = random.pick([chooseLevel, chooseLevel, chooseVoice, chooseLanguage]);
  tap(stage, phone, choose);
  for (let ms = 0; random.chance(0.45);) {
    ms += random.between(0, random.pick([5, 300, 1500]));
    const hand = random.chance(0.2) ? random.pick(stage.phones) : phone;
    stage.later(ms, () => tap(stage, hand, choose));
  }
  if (random.chance(0.15)) {
    stage.later(random.between(0, random.pick([100, 3000])), () => switchRobot(stage, phone));
  }
  mishapSoon(stage, phone);
};

/** A toast's Retry works whichever robot shows. */
export const retrySetting: Happening = ({ world, robots }, { app }) => {
  const robot = app?.robot(world.random.pick(robots).id);
  if (!app?.isUsable || !robot) {
    return;
  }
  for (const failure of Object.values(robot.settings.failures.value)) {
    const patch = robot.retryPatch(failure.setting);
    if (patch) {
      world.count('tap on Retry');
      app.process.run(() =>
        app.audit.robots[robot.id].settings.tap(patch, () => robot.retrySetting(failure.setting)),
      );
    }
  }
};
