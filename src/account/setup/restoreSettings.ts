/**
 * Puts the owner's settings back on a robot that was set up again, as ordinary changes.
 *
 * At revision 0 the robot holds its factory defaults. The phone stores those that are to be
 * replaced, and strikes one off once the robot holds anything else, whoever changed it. So a restore
 * that was cut short goes on at the next launch, and never overrides the owner. A phone that did
 * not see revision 0 leaves the work to the one that did.
 */
import type { Device } from '../../../protocol/records';
import {
  fieldOf,
  Settings,
  type Field,
  type Patch,
  type Snapshot,
} from '../../../protocol/settings';
import type { BackendConnection } from '../../api/BackendConnection';
import { deleteSettingsToRestore } from '../../api/routes';
import type { RobotSession } from '../../robot/RobotSession';
import type { SaveState } from '../../robot/settings/SettingsSync';
import { subscribeAll } from '../../utils/Observable';
import { codeOf, ignore, type ProblemCode } from '../../utils/problem';

const KEYS = Object.keys(Settings.entries) as (keyof Settings)[];
const FIELDS = [...new Set(KEYS.map(fieldOf))];
const REFUSALS: (ProblemCode | undefined)[] = ['invalid', 'refused'];

const keysIn = (field: Field): (keyof Settings)[] => KEYS.filter(key => fieldOf(key) === field);

const pick = (snapshot: Snapshot, fields: Field[]): Patch =>
  Object.fromEntries(fields.flatMap(keysIn).map(key => [key, snapshot[key]]));

const agree = (a: Snapshot, b: Snapshot, field: Field): boolean =>
  keysIn(field).every(key => a[key] === b[key]);

/** False if the robot lacks the setting, or its value was not understood. */
const has = (snapshot: Snapshot, field: Field): boolean =>
  keysIn(field).every(key => snapshot[key] !== undefined && snapshot[key] !== null);

/** It is safe to repeat, and the owner need not hear of it. */
async function reportRestored({ id, binding }: Device, backend: BackendConnection): Promise<void> {
  for (let failures = 0; ; failures += 1) {
    const problem = await deleteSettingsToRestore(backend.call, id, binding).then(
      () => null,
      codeOf,
    );
    if (!problem || problem === 'not_found') {
      return;
    }
    await backend.waitToRetry(failures);
  }
}

export function restoreSettings(robot: RobotSession, backend: BackendConnection): void {
  const { device, settings, remembered, connection, presence } = robot;
  /** A change that got no answer is sent again when a link comes or goes. */
  const sent = new Set<Field>();
  let links = '';

  const isIn = (state: SaveState, field: Field): boolean =>
    keysIn(field).some(key => settings.view.value.states[key] === state);

  function advance(): void {
    const wanted = device.value.settingsToRestore;
    const confirmed = settings.confirmed.value;
    const stored = remembered.value.unrestored;
    const defaults = stored?.binding === device.value.binding ? stored : confirmed;
    if (!wanted || !confirmed || defaults?.revision !== 0) {
      return;
    }
    const left = FIELDS.filter(
      field =>
        has(wanted, field) &&
        defaults[field] !== undefined &&
        agree(defaults, confirmed, field) &&
        !isIn('saved', field) &&
        !agree(defaults, wanted, field) &&
        !REFUSALS.includes(settings.failures.value[field]?.reason),
    );
    remembered.update({
      unrestored: { binding: defaults.binding, revision: 0, ...pick(defaults, left) },
    });
    if (left.length === 0) {
      unsubscribe();
      reportRestored(device.value, backend).catch(ignore);
      return;
    }
    const linksNow = `${!!connection.value} ${!!presence.value?.online}`;
    if (links !== linksNow) {
      links = linksNow;
      sent.clear();
    }
    for (const field of robot.link === 'offline' ? [] : left) {
      if (!sent.has(field) && !isIn('saving', field)) {
        sent.add(field);
        settings.change(pick(wanted, [field]));
      }
    }
  }

  // A tick later, so that the session has finished with the message that changed these.
  const advanceSoon = (): unknown =>
    device.value.settingsToRestore && Promise.resolve().then(advance);
  const unsubscribe = subscribeAll(
    [device, settings.view, settings.failures, connection, presence],
    advanceSoon,
  );
  advanceSoon();
}
