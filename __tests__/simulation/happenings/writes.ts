/** The owner changes the account, whenever the screens would allow it. */
import { BodyColor, isRunning, updateBlockers } from '../../../protocol/records';
import { jobAsKnown } from '../../../src/account/FirmwareUpdates';
import { taskKey } from '../../../src/account/tasks/types';
import type { RobotSession } from '../../../src/robot/RobotSession';
import { robotOf, type Happening, type Stage } from '../stage';
import type { App } from '../world/App';
import { ACCESSORY_IDS, HATS, NEW_VERSION } from '../world/household';
import type { Phone } from '../world/Phone';
import { ON } from '../world/Store';
import { loseNetwork, loseWifi, mishapSoon, revokeSession } from './mishaps';

type Tap = (stage: Stage, app: App, robot: RobotSession) => void;

function onScreen(stage: Stage, { app }: Phone, tap: Tap): void {
  const robot = app?.active;
  if (app?.isUsable && robot) {
    app.process.run(() => tap(stage, app, robot));
  }
}

/** Opens the form, and leaves it sooner or later. */
function openForm({ world: { random }, later }: Stage, app: App, key: string): void {
  const { writes } = app.audit;
  writes.openForm(key);
  later(random.between(0, random.pick([100, 5000, 30_000])), () => {
    if (app.process.alive && app.isUsable) {
      app.process.run(() => writes.closeForm(key));
    }
  });
}

/** What a control shows in place of the account's value. */
function pendingValue({ audit }: App, key: string): string | boolean | undefined {
  const state = audit.writes.stateOf(key);
  return state?.phase === 'running' ? (state.value ?? true) : undefined;
}

export const rename: Happening = (stage, phone) => {
  onScreen(stage, phone, ({ world }, app, { id, device }) => {
    const name = `Robot ${app.name}${world.now}`;
    openForm(stage, app, taskKey('rename', id));
    app.audit.writes.tap('rename', [id], name, () => app.account.edits.rename(device.value, name));
  });
  mishapSoon(stage, phone);
  if (stage.world.random.chance(0.3)) {
    stage.later(stage.world.random.between(0, 12_000), () => rename(stage, phone));
  }
};

const changeColor: Tap = ({ world }, app, { id, device }) => {
  const color = world.random.pick(BodyColor.options);
  if (color !== (pendingValue(app, taskKey('color', id)) ?? device.value.bodyColor)) {
    app.audit.writes.tap('color', [id], color, () =>
      app.account.edits.setColor(device.value, color),
    );
  }
};

const isOwned = ({ account }: App, accessoryId: string): boolean =>
  !!account.store.data.value?.accessories.some(({ id }) => id === accessoryId);

const toggleFitted: Tap = ({ world }, app, { id, device }) => {
  const accessoryId = world.random.pick([...HATS, ...ACCESSORY_IDS]);
  const isFitted = device.value.fittedAccessoryIds.includes(accessoryId);
  const on = !(pendingValue(app, taskKey('fit', id, accessoryId)) ?? isFitted);
  if (isOwned(app, accessoryId)) {
    app.audit.writes.tap('fit', [id, accessoryId], on ? ON : undefined, () =>
      app.account.edits.setFitted(device.value, { id: accessoryId, name: accessoryId }, on),
    );
  }
};

const toggleOwned: Tap = ({ world }, app, { device }) => {
  const id = world.random.pick(ACCESSORY_IDS);
  const on = !isOwned(app, id);
  if (pendingValue(app, taskKey('own', id)) !== on) {
    app.audit.writes.tap('own', [id], on ? ON : undefined, () =>
      app.account.edits.setOwned(device.value, { id, name: id }, on),
    );
  }
};

/** A run of taps on Style, whose controls stay enabled while a tap is in flight. */
export const restyle: Happening = (stage, phone) => {
  const { random } = stage.world;
  onScreen(stage, phone, (_, app, robot) => {
    if (robot.link !== 'offline' && app.account.backend.status.value === 'up') {
      const tap = random.pick([changeColor, changeColor, toggleFitted, toggleFitted, toggleOwned]);
      tap(stage, app, robot);
      mishapSoon(stage, phone);
    }
  });
  if (random.chance(0.55)) {
    const hand = random.chance(0.2) ? random.pick(stage.phones) : phone;
    stage.later(random.between(0, random.pick([300, 2000, 12_000])), () => restyle(stage, hand));
  }
};

export const startUpdate: Happening = (stage, phone) =>
  onScreen(stage, phone, ({ world: { random } }, app, robot) => {
    const job = jobAsKnown(robot);
    const status = robot.status.latest.value?.status;
    const isOffered = !!robot.device.value.update && status?.firmwareVersion !== NEW_VERSION;
    const isBusy = pendingValue(app, taskKey('update', robot.id)) || (job && isRunning(job));
    if (!isOffered || isBusy || updateBlockers(robot.link, status?.batteryPct).length > 0) {
      return;
    }
    openForm(stage, app, taskKey('update', robot.id));
    app.audit.writes.tap('update', [robot.id], undefined, () => app.account.firmware.start(robot));
    const real = robotOf(stage, phone);
    if (random.chance(0.25)) {
      real.adjust(random.pick([{ failUpdate: true }, { keepOldVersion: true }]));
    }
    if (random.chance(0.4)) {
      const { downloadMs } = real.standIn.controls;
      const ms = random.pick([random.between(0, downloadMs), downloadMs + random.between(0, 700)]);
      stage.later(ms, () => loseWifi(stage, phone));
    }
    mishapSoon(stage, phone);
  });

/** Confirms a dialog, perhaps with no network, and perhaps again later from either phone. */
function confirm(stage: Stage, phone: Phone, tap: Tap): void {
  const { random } = stage.world;
  if (random.chance(0.3)) {
    loseNetwork(stage, phone);
  }
  onScreen(stage, phone, tap);
  mishapSoon(stage, phone);
  if (random.chance(0.4)) {
    const hand = random.pick([phone, ...stage.phones]);
    stage.later(random.between(0, random.pick([500, 15_000])), () => confirm(stage, hand, tap));
  }
}

/** Opens the dialog. Its button works unless the write is under way. */
function canConfirm(stage: Stage, app: App, key: string): boolean {
  const phase = app.audit.writes.stateOf(key)?.phase;
  openForm(stage, app, key);
  return !phase || phase === 'failed';
}

export const unbind: Happening = (stage, phone) =>
  confirm(stage, phone, (_, app, robot) => {
    if (canConfirm(stage, app, taskKey('unbind', robot.id))) {
      app.audit.writes.tap('unbind', [robot.id], undefined, () =>
        app.account.unbinding.unbind(robot),
      );
    }
  });

export const deleteAccount: Happening = (stage, phone) => {
  const { random } = stage.world;
  confirm(stage, phone, (_, app) => {
    if (canConfirm(stage, app, taskKey('deleteAccount'))) {
      app.audit.writes.tap('deleteAccount', [], undefined, () => app.account.deletion.request());
    }
  });
  if (random.chance(0.25)) {
    stage.later(random.between(0, 4000), () => revokeSession(stage, phone));
  }
};
