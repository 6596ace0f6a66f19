/** The truth about the account: what the backend's database holds, and has held. */
import type { AccountState, FirmwareJob } from '../../../protocol/records';
import type { Snapshot } from '../../../protocol/settings';
import { taskKey } from '../../../src/account/tasks/types';
import { prepare, sqlite, TABLES } from './database';
import { tokenHash } from './household';
import type { World } from './World';

/**
 * All that an owner can change, under the key of the control that changes it. An accessory, a
 * binding or the account is `on` while it exists, and an update's value is its job's id.
 */
export type Facts = Record<string, string | undefined>;

export const ON = 'on';

const READ_FACTS = `
  select json_group_object(key, value) from (
    select 'deleteAccount' as key, 'on' as value from users
    union all select 'unbind/' || id, 'on' from devices
    union all select 'rename/' || id, name from devices
    union all select 'color/' || id, body_color from devices
    union all select 'own/' || id, 'on' from accessories
    union all select 'fit/' || device_id || '/' || accessory_id, 'on' from fitted_accessories
    union all select 'update/' || device_id, id from firmware_jobs)`;

const valueOf = (sql: string, ...parameters: unknown[]): any =>
  prepare(sql)
    .pluck()
    .get(...parameters);

export function factsOf({ devices, accessories }: AccountState): Facts {
  const facts: Facts = { deleteAccount: ON };
  accessories.forEach(({ id }) => (facts[taskKey('own', id)] = ON));
  for (const { id, name, bodyColor, fittedAccessoryIds, firmwareJob } of devices) {
    facts[taskKey('unbind', id)] = ON;
    facts[taskKey('rename', id)] = name;
    facts[taskKey('color', id)] = bodyColor ?? undefined;
    facts[taskKey('update', id)] = firmwareJob?.id;
    fittedAccessoryIds.forEach(accessoryId => (facts[taskKey('fit', id, accessoryId)] = ON));
  }
  return facts;
}

export const differences = (a: Facts, b: Facts): string[] =>
  Object.keys({ ...a, ...b }).filter(key => a[key] !== b[key]);

export class Store {
  /** Oldest first. */
  readonly history: Facts[] = [];
  private writes = -1;
  private json = '';

  constructor(private readonly world: World) {
    this.look();
  }

  get now(): Facts {
    return this.history.at(-1) as Facts;
  }

  get isDeleted(): boolean {
    return !this.now.deleteAccount;
  }

  get isUpdating(): boolean {
    return !!valueOf("select 1 from firmware_jobs where state not in ('done', 'failed')");
  }

  isBound(deviceId: string): boolean {
    return !!this.now[taskKey('unbind', deviceId)];
  }

  hasSession(token: string): boolean {
    return !!valueOf('select 1 from sessions where token_hash = ?', tokenHash(token));
  }

  job(deviceId: string): Pick<FirmwareJob, 'id' | 'state' | 'error'> | undefined {
    return prepare('select * from firmware_jobs where device_id = ?').get(deviceId);
  }

  /** What the backend has written of the robot's own reports. */
  reported(deviceId: string): { settings: Snapshot | null; firmwareVersion: string | null } {
    const row = prepare('select * from devices where id = ?').get(deviceId);
    return { settings: JSON.parse(row?.settings ?? null), firmwareVersion: row?.firmware_version };
  }

  /** Every row of every table, as text. */
  dump(): string {
    return JSON.stringify(TABLES.map(table => prepare(`select * from ${table}`).all()));
  }

  /** Catches up with the database. */
  look(): void {
    const writes = valueOf('select total_changes()');
    if (writes === this.writes || sqlite.inTransaction) {
      return;
    }
    this.writes = writes;
    const json = valueOf(READ_FACTS);
    if (json !== this.json) {
      const [before = {}, after] = [this.now, JSON.parse(json)];
      this.json = json;
      this.history.push(after);
      this.world.trace('backend', () =>
        differences(before, after)
          .map(key => `stores ${key} ${after[key] ?? 'gone'}`)
          .join(', '),
      );
    }
  }
}
