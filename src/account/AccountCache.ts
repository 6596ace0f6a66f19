/** What the phone remembers of one account, so that the app opens with no network. */
import * as v from 'valibot';
import { hashCapabilities } from '../../protocol/capabilities';
import { Id, listOf, orAbsent } from '../../protocol/fields';
import { Accessory, Device, Revision, type AccountState } from '../../protocol/records';
import { Capabilities } from '../../protocol/settings';
import type { PhoneStorage } from '../platform/storage';
import type { CapabilitiesByHash } from '../robot/CapabilitiesStore';
import { RobotCache } from '../robot/robotCache';

// Storage format 1 had no revision, and kept a robot's lists in its record and beside its status.
const StoredAccount = v.object({
  revision: v.optional(Revision, 0),
  devices: listOf(Device),
  accessories: listOf(Accessory),
});
const RecordedLists = v.object({
  devices: listOf(v.object({ id: Id, capabilities: Capabilities })),
});
const StoredRobot = v.object({ ...RobotCache.entries, capabilities: orAbsent(Capabilities) });

export type CachedAccount = {
  data: AccountState | null;
  activeDeviceId: string | null;
  robots: Map<string, RobotCache | null>;
  lists: CapabilitiesByHash;
};

const ROOT = 'account/';
const DATA_KEY = 'belongings';
const ACTIVE_KEY = 'active-device';
const robotKey = (deviceId: string): string => `robot/${deviceId}`;
const listsKey = (hash: string): string => `lists/${hash}`;

export const eraseAccounts = (storage: PhoneStorage): Promise<void> =>
  storage.remove(key => key.startsWith(ROOT));

export class AccountCache {
  private readonly prefix: string;
  private closed = false;

  constructor(
    private readonly storage: PhoneStorage,
    userId: string,
  ) {
    this.prefix = `${ROOT}${userId}/`;
  }

  async read(): Promise<CachedAccount> {
    const { storage, prefix } = this;
    const [data, activeDeviceId] = await Promise.all([
      storage.read(prefix + DATA_KEY, StoredAccount),
      storage.read(prefix + ACTIVE_KEY, Id),
    ]);
    const devices = data?.devices ?? [];
    const lists: CapabilitiesByHash = {};
    const old = data?.revision === 0 ? await storage.read(prefix + DATA_KEY, RecordedLists) : null;
    const recorded = (id: string) => old?.devices.find(device => device.id === id)?.capabilities;
    const robots = new Map(
      await Promise.all(
        devices.map(async ({ id }) => [id, await this.readRobot(id, lists, recorded(id))] as const),
      ),
    );
    const named = devices.flatMap(({ id, capabilitiesHash }) => [
      capabilitiesHash,
      robots.get(id)?.lists?.hash,
    ]);
    await this.readLists(
      [...new Set(named)].filter(hash => typeof hash === 'string'),
      lists,
    );
    return { data, activeDeviceId, robots, lists };
  }

  writeData(data: AccountState | null): void {
    this.write(DATA_KEY, data);
  }

  writeActiveDevice(deviceId: string): void {
    this.write(ACTIVE_KEY, deviceId);
  }

  writeRobot(deviceId: string, cache: RobotCache): void {
    this.write(robotKey(deviceId), cache);
  }

  writeLists(hash: string, lists: Capabilities): void {
    this.write(listsKey(hash), lists);
  }

  removeRobot(deviceId: string): void {
    this.storage.remove(key => key === this.prefix + robotKey(deviceId));
  }

  /** Ignores every later write, so that nothing comes back after a sign-out. */
  close(): void {
    this.closed = true;
  }

  erase(): Promise<void> {
    return eraseAccounts(this.storage);
  }

  /** Moves lists of format 1 to a key of their own, and adds them to `lists`. */
  private async readRobot(
    deviceId: string,
    lists: CapabilitiesByHash,
    recorded?: Capabilities,
  ): Promise<RobotCache | null> {
    const stored = await this.storage.read(this.prefix + robotKey(deviceId), StoredRobot);
    const { capabilities = recorded, ...rest } = stored ?? v.parse(StoredRobot, {});
    if (!capabilities || rest.lists) {
      return stored;
    }
    // The id is dropped so that the robot is asked again: lower limits may have cut these lists.
    const { id: _id, ...moved } = capabilities;
    const hash = hashCapabilities(moved);
    const cache = { ...rest, lists: { hash, id: null } };
    lists[hash] = moved;
    this.writeLists(hash, moved);
    this.writeRobot(deviceId, cache);
    return cache;
  }

  /** Adds the named lists to `lists`, and removes from storage those that no robot has any more. */
  private async readLists(hashes: string[], lists: CapabilitiesByHash): Promise<void> {
    const { storage, prefix } = this;
    const keys = hashes.map(hash => prefix + listsKey(hash));
    storage.remove(key => key.startsWith(prefix + listsKey('')) && !keys.includes(key));
    for (const hash of hashes) {
      const stored = lists[hash] ?? (await storage.read(prefix + listsKey(hash), Capabilities));
      if (stored) {
        lists[hash] = stored;
      }
    }
  }

  private write(key: string, value: unknown): void {
    if (!this.closed) {
      this.storage.write(this.prefix + key, value);
    }
  }
}
