/** The owner renames, restyles, updates and unbinds the robot, whenever the screens would allow it. */
import { BodyColor, isRunning, updateBlockers } from '../../../protocol/records';
import type { RobotSession } from '../../../src/robot/RobotSession';
import type { Kind } from '../checks/ActionAudit';
import type { Happening, Stage } from '../stage';
import type { App } from '../world/App';
import { RELEASE } from '../world/household';
import type { Phone } from '../world/Phone';
import { loseNetwork, loseWifi, mishapSoon } from './mishaps';

function onScreen({ app }: Phone, act: (app: App, robot: RobotSession) => void): void {
  const robot = app?.robot;
  if (app?.isUsable && robot) {
    app.process.run(() => act(app, robot));
  }
}

/** Opens the form, and leaves it sooner or later. */
function openForm({ world: { random }, later }: Stage, app: App, kind: Kind): void {
  const { actions } = app.audit;
  actions.openForm(kind);
  later(random.between(0, random.pick([100, 5000, 30_000])), () => {
    if (app.process.alive && app.isUsable) {
      app.process.run(() => actions.closeForm(kind));
    }
  });
}

export const rename: Happening = (stage, phone) =>
  onScreen(phone, (app, robot) => {
    const name = `Robot ${app.name}${stage.world.now}`;
    openForm(stage, app, 'rename');
    app.audit.actions.began('rename', name);
    app.account.deviceActions.rename(robot, name);
    mishapSoon(stage, phone);
  });

/** A swatch can be tapped while the last tap is in flight, and can go back to the old colour. */
export const changeColor: Happening = (stage, phone) => {
  const { random } = stage.world;
  onScreen(phone, (app, robot) => {
    const color = random.pick(BodyColor.options);
    const isShown = color === robot.device.value.bodyColor && !app.audit.actions.phaseOf('color');
    if (!isShown && robot.link !== 'offline' && app.account.backend.status.value === 'up') {
      app.audit.actions.began('color', color);
      app.account.deviceActions.setColor(robot, color);
      mishapSoon(stage, phone);
    }
  });
  if (random.chance(0.5)) {
    stage.later(random.between(0, random.pick([300, 12_000])), () => changeColor(stage, phone));
  }
};

export const startUpdate: Happening = (stage, phone) =>
  onScreen(phone, (app, robot) => {
    const { random } = stage.world;
    const { update, firmwareJob } = robot.device.value;
    const status = robot.status.latest.value?.status;
    const isOffered = !!update && status?.firmwareVersion !== RELEASE.version;
    const isBusy =
      app.audit.actions.phaseOf('update') === 'running' || (firmwareJob && isRunning(firmwareJob));
    if (!isOffered || isBusy || updateBlockers(robot.link, status?.batteryPct).length > 0) {
      return;
    }
    app.audit.actions.began('update');
    app.account.firmware.start(robot);
    if (random.chance(0.25)) {
      stage.robot.adjust(random.pick([{ failUpdate: true }, { keepOldVersion: true }]));
    }
    if (random.chance(0.4)) {
      const { downloadMs } = stage.robot.standIn.controls;
      const ms = random.pick([random.between(0, downloadMs), downloadMs + random.between(0, 700)]);
      stage.later(ms, () => loseWifi(stage, phone));
    }
    mishapSoon(stage, phone);
  });

export const unbind: Happening = (stage, phone) => {
  const { random } = stage.world;
  if (random.chance(0.25)) {
    loseNetwork(stage, phone);
  }
  onScreen(phone, (app, robot) => {
    const phase = app.audit.actions.phaseOf('unbind');
    openForm(stage, app, 'unbind');
    if (!phase || phase === 'failed') {
      app.audit.actions.began('unbind');
      app.account.unbinding.unbind(robot);
      mishapSoon(stage, phone);
    }
  });
  if (random.chance(0.4)) {
    const hand = random.pick([phone, ...stage.phones]);
    stage.later(random.between(0, 15_000), () => unbind(stage, hand));
  }
};
