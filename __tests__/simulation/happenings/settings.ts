/** The owner changes voice, language and talkativeness. */
import { voicesFor, type Patch } from '../../../protocol/settings';
import {
  languagePatch,
  retryPatch,
  type VoiceContext,
} from '../../../src/robot/settings/voiceChoice';
import { CAPABILITIES } from '../../../standin/robot/firmwareData';
import { agree, controlOf } from '../checks/Tap';
import type { Happening, Stage } from '../stage';
import type { Phone } from '../world/Phone';
import type { World } from '../world/World';
import { mishapSoon } from './mishaps';

type Choice = (world: World, context: VoiceContext) => Patch | null;

const chooseLevel: Choice = ({ random }) => ({ talkativeness: random.between(1, 5) });

const chooseVoice: Choice = ({ random }, { values }) => {
  const language = values?.language ?? '';
  // A voice that cannot speak the language stands for a list that an update has outdated.
  const voices = random.chance(0.15) ? CAPABILITIES.voices : voicesFor(CAPABILITIES, language);
  return { language, voiceId: random.pick(voices).id };
};

const chooseLanguage: Choice = (world, context) => {
  const patch = languagePatch(context, world.random.pick(CAPABILITIES.languages).tag);
  if (patch?.voiceId !== context.values?.voiceId) {
    world.count('language forced another voice');
  }
  return patch;
};

function tap({ world }: Stage, { app }: Phone, choose: Choice): void {
  const robot = app?.robot;
  // The controls are disabled while the robot is offline.
  if (!app?.isUsable || !robot?.voices.context.values || robot.link === 'offline') {
    return;
  }
  const patch = choose(world, robot.voices.context);
  if (patch && !agree(controlOf(patch), patch, robot.voices.context.values)) {
    app.process.run(() => app.audit.settings.tap(patch, () => robot.settings.change(patch)));
  }
}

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
  mishapSoon(stage, phone);
};

export const retrySetting: Happening = ({ world }, { app }) => {
  const robot = app?.robot;
  if (!app?.isUsable || !robot) {
    return;
  }
  for (const failure of Object.values(robot.settings.failures.value)) {
    const patch = retryPatch(robot.voices.context, failure);
    if (patch && robot.retryableSettings.includes(failure.setting)) {
      world.count('tap on Retry');
      app.process.run(() =>
        app.audit.settings.tap(patch, () => robot.retrySetting(failure.setting)),
      );
    }
  }
};
