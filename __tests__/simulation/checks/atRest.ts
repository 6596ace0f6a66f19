/** What falls due once traffic has stopped: everyone agrees, and every action has ended. */
import { isAfter } from '../../../protocol/commands';
import type { Link } from '../../../protocol/records';
import type { ReportedSettings } from '../../../protocol/settings';
import type { Ending, Stage } from '../stage';
import type { App } from '../world/App';
import { DEVICE } from '../world/household';
import type { Phone } from '../world/Phone';
import { sameStatus } from './Ledger';
import { agree, CONTROLS, valueOf } from './Tap';

const appOf = ({ app }: Phone): App => app as App;

/** Promise 6. A robot that nobody reaches may be ahead of the newest word that anyone has. */
async function checkSettings(stage: Stage, ending: Ending, phones: Phone[]): Promise<void> {
  const { world, backend, robot } = stage;
  const { settings } = backend.store.written;
  const heard = phones.map(phone => appOf(phone).audit.settings.heardRevision);
  const isReached = ending.wifi || phones.some(phone => appOf(phone).robot?.connection.value);
  const revision = isReached ? robot.ledger.revision : Math.max(settings?.revision ?? -1, ...heard);
  const truth = robot.ledger.history[revision];
  const compare = (holder: string, values: ReportedSettings | null | undefined): void => {
    for (const control of CONTROLS.filter(each => !agree(each, values, truth))) {
      const [held, real] = [values, truth].map(source => valueOf(control, source));
      world.violate(6, `${holder} ends with ${control} ${held}, and the robot with ${real}`);
    }
  };

  if (ending.internet) {
    compare('the backend', settings);
  }
  for (const phone of phones) {
    const { robots } = await phone.openCache().read();
    compare(`${phone.name}'s screen`, appOf(phone).robot?.settings.view.value.values);
    compare(`${phone.name}'s cache`, robots.get(DEVICE.id)?.snapshot);
  }
}

function checkStatus({ world, backend, robot }: Stage, app: App, link: Link): void {
  const shown = app.robot?.status.latest.value;
  const isOnline = app.account.backend.status.value === 'up';
  const kept = backend.relay.offline.presenceOf(DEVICE).lastReport?.report;
  if (app.robot?.link !== link) {
    world.violate('A', `${app.name} ends showing the link ${app.robot?.link} in place of ${link}`);
  } else if (link !== 'offline' && !sameStatus(shown?.status, robot.standIn.report().status)) {
    world.violate('A', `${app.name} ends with a status that the robot no longer has`);
  } else if (isOnline && kept && (!shown?.stamp || isAfter(kept, shown.stamp))) {
    world.violate('A', `${app.name} ends with an older status than the backend's`);
  }
}

function checkRecord({ world, backend }: Stage, { name, robot }: App): void {
  const [real] = backend.store.devices;
  const shown = robot?.device.value;
  const [realJob, shownJob] = [real?.firmwareJob, shown?.firmwareJob];
  const fields = ['id', 'name', 'bodyColor', 'firmwareVersion'] as const;
  for (const field of fields.filter(each => shown?.[each] !== real?.[each])) {
    world.violate('A', `${name} ends with the ${field} ${shown?.[field]}, not ${real?.[field]}`);
  }
  if (shownJob?.id !== realJob?.id || shownJob?.state !== realJob?.state) {
    world.violate('B', `${name} ends with a job ${shownJob?.state} that is ${realJob?.state}`);
  }
}

export async function checkAtRest(stage: Stage, ending: Ending): Promise<void> {
  const { world, backend, robot, phones } = stage;
  const { store } = backend;
  for (const app of phones.map(appOf)) {
    app.audit.actions.checkAtRest(ending.internet);
    if (ending.internet) {
      checkRecord(stage, app);
    }
  }
  if (!store.bound) {
    if (ending.wifi && !robot.ledger.wasReset) {
      world.violate('B', 'an unbound robot is on Wi-Fi, and was never reset');
    }
    return;
  }
  // With no network, a phone that has lost its cache or its key cannot reach the robot.
  const able = phones.filter(
    phone => ending.internet || (appOf(phone).robot && phone.secrets.ownerKeys[DEVICE.id]),
  );
  await checkSettings(stage, ending, able);
  for (const phone of able) {
    const otherwise = phone.radio.up ? 'ble' : 'offline';
    checkStatus(stage, appOf(phone), ending.wifi ? 'wifi' : otherwise);
  }
  const canKnow = ending.internet && (ending.wifi || ending.radios.includes(true));
  if (canKnow && store.written.firmwareVersion !== robot.ledger.firmwareVersion) {
    world.violate('A', 'the backend ends with a version that the robot does not have');
  }
  if (store.isUpdating) {
    world.violate('B', 'an update never ended');
  }
}
