/** What falls due once traffic has stopped: everyone agrees, and every write has ended. */
import { isAfter } from '../../../protocol/commands';
import type { Link } from '../../../protocol/records';
import type { ReportedSettings } from '../../../protocol/settings';
import type { Ending, Stage } from '../stage';
import type { App } from '../world/App';
import { BINDING, OWNER } from '../world/household';
import type { Phone } from '../world/Phone';
import type { Robot } from '../world/Robot';
import { contentOf } from './BackendAudit';
import { sameStatus } from './Ledger';
import { agree, CONTROLS, valueOf } from './Tap';

type SignedIn = Phone & { app: App };

/** A robot, and the links that it has in the end. */
type Reach = { robot: Robot; wifi: boolean; internet: boolean; near: SignedIn[] };

/** Promise 6. A robot that nobody reaches may be ahead of the newest word that anyone has. */
async function checkSettings(stage: Stage, reach: Reach, phones: SignedIn[]): Promise<void> {
  const { world, backend } = stage;
  const { id, ledger } = reach.robot;
  const { settings } = backend.store.reported(id);
  const heard = phones.map(({ app }) => app.audit.robots[id].settings.heardRevision);
  const isReached = reach.wifi || reach.near.length > 0;
  const revision = isReached ? ledger.revision : Math.max(settings?.revision ?? -1, ...heard);
  const truth = ledger.history[revision];
  const compare = (holder: string, values: ReportedSettings | null | undefined): void => {
    for (const control of CONTROLS.filter(each => !agree(each, values, truth))) {
      const [held, real] = [values, truth].map(source => valueOf(control, source));
      world.violate(6, `${holder} ends with ${control} ${held}, and ${id} with ${real}`);
    }
  };

  if (reach.internet) {
    compare('the backend', settings);
  }
  for (const phone of phones) {
    const { robots } = await phone.openCache().read();
    compare(`${phone.name}'s screen`, phone.app.robot(id)?.settings.view.value.values);
    compare(`${phone.name}'s cache`, robots.get(id)?.snapshot);
  }
}

function checkStatus(
  { world, backend }: Stage,
  { id, standIn }: Robot,
  app: App,
  link: Link,
): void {
  const robot = app.robot(id);
  const shown = robot?.status.latest.value;
  const isOnline = app.account.backend.status.value === 'up';
  const kept = backend.services.presences.of({ id, lastSeenAt: null, settings: null }).lastReport
    ?.report;
  if (robot?.link !== link) {
    world.violate('A', `${app.name} ends showing ${id} on ${robot?.link} in place of ${link}`);
  } else if (link !== 'offline' && !sameStatus(shown?.status, standIn.report().status)) {
    world.violate('A', `${app.name} ends with a status that ${id} no longer has`);
  } else if (isOnline && kept && (!shown?.stamp || isAfter(kept, shown.stamp))) {
    world.violate('A', `${app.name} ends with an older status of ${id} than the backend's`);
  }
}

async function checkRobot(stage: Stage, ending: Ending, robot: Robot): Promise<void> {
  const { world, backend } = stage;
  const { id, ledger } = robot;
  const { internet } = ending;
  const wifi = ending.wifi && !robot.bluetoothOnly;
  if (!backend.store.isBound(id)) {
    if (wifi && !ledger.wasReset) {
      world.violate('B', `the unbound ${id} is on Wi-Fi, and was never reset`);
    }
    return;
  }
  const signedIn = stage.phones.filter((phone): phone is SignedIn => !!phone.app);
  // With no network, a phone that has lost its cache or its key cannot reach the robot.
  const near = signedIn.filter(
    ({ app, radio, secrets }) =>
      radio.up && app.active?.id === id && (internet || secrets?.ownerKeys[`${id}.${BINDING}`]),
  );
  const informed = internet ? signedIn : near;
  await checkSettings(stage, { robot, wifi, internet, near }, informed);
  for (const phone of informed) {
    const otherwise = near.includes(phone) ? 'ble' : 'offline';
    checkStatus(stage, robot, phone.app, wifi ? 'wifi' : otherwise);
  }
  const canKnow = internet && (wifi || near.length > 0);
  if (canKnow && backend.store.reported(id).firmwareVersion !== ledger.firmwareVersion) {
    world.violate('A', `the backend ends with a version that ${id} does not have`);
  }
}

async function checkPhone(stage: Stage, phone: Phone, isOnline: boolean): Promise<void> {
  const { world, backend } = stage;
  const { name, app, secrets, stored } = phone;
  if (!app) {
    if (secrets || stored.size > 0) {
      world.violate('ending', `${name} is signed out, and keeps ${[...stored.keys()]}`);
    }
    return;
  }
  app.audit.writes.checkAtRest(isOnline);
  app.audit.leaving.checkAtRest();
  if (isOnline && !backend.store.hasSession(name)) {
    world.violate('ending', `${name} is still signed in, though its session has ended`);
  } else if (isOnline) {
    const { data } = await backend.handle(name, { method: 'GET', path: '/account' });
    const held = { screen: app.audit.revision.shown, cache: (await phone.openCache().read()).data };
    for (const [holder, state] of Object.entries(held)) {
      const [shown, real] = [state && contentOf(state), contentOf(data)];
      if (shown !== real) {
        world.violate('revision', `${name}'s ${holder} ends with ${shown}, and not ${real}`);
      }
    }
  }
}

/** A robot's serial stays registered, for its next owner. */
function checkNamesNobody({ world, backend: { store }, robots }: Stage): void {
  const rows = store.dump();
  const names = store.history.flatMap(facts => robots.map(({ id }) => facts[`rename/${id}`]));
  const { id, providerSubject, displayName } = OWNER;
  const kept = [id, providerSubject, displayName, ...robots.map(robot => robot.id), ...names];
  for (const text of kept.filter(each => each && rows.includes(each))) {
    world.violate('ending', `the backend keeps "${text}" of a deleted account`);
  }
}

export async function checkAtRest(stage: Stage, ending: Ending): Promise<void> {
  const { store } = stage.backend;
  for (const robot of stage.robots) {
    await checkRobot(stage, ending, robot);
  }
  for (const phone of stage.phones) {
    await checkPhone(stage, phone, ending.internet);
  }
  if (store.isDeleted) {
    checkNamesNobody(stage);
  } else if (store.isUpdating) {
    stage.world.violate('B', 'an update never ended');
  }
}
