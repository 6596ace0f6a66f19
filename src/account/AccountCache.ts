/** What the phone remembers of one account, so that the app opens with no network. */
import * as v from 'valibot';
import { Id, listOf } from '../../protocol/fields';
import { Accessory, Device } from '../../protocol/records';
import type { PhoneStorage } from '../platform/storage';
import { RobotCache } from '../robot/robotCache';

const AccountData = v.object({ devices: listOf(Device), accessories: listOf(Accessory) });
export type AccountData = v.InferOutput<typeof AccountData>;

export type CachedAccount = {
  data: AccountData | null;
  activeDeviceId: string | null;
  robots: Map<string, RobotCache | null>;
};

const ROOT = 'account/';
const DATA_KEY = 'belongings';
const ACTIVE_KEY = 'active-device';
const robotKey = (deviceId: string): string => `robot/${deviceId}`;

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
      storage.read(prefix + DATA_KEY, AccountData),
      storage.read(prefix + ACTIVE_KEY, Id),
    ]);
    const robots = await Promise.all(
      (data?.devices ?? []).map(
        async ({ id }) => [id, await storage.read(prefix + robotKey(id), RobotCache)] as const,
      ),
    );
    return { data, activeDeviceId, robots: new Map(robots) };
  }

  writeData(data: AccountData | null): void {
    this.write(DATA_KEY, data);
  }

  writeActiveDevice(deviceId: string): void {
    this.write(ACTIVE_KEY, deviceId);
  }

  writeRobot(deviceId: string, cache: RobotCache): void {
    this.write(robotKey(deviceId), cache);
  }

  removeRobot(deviceId: string): void {
    this.storage.remove(key => key === this.prefix + robotKey(deviceId));
  }

  /** Ignores every later write, so that nothing comes back after a sign-out. */
  close(): void {
    this.closed = true;
  }

  erase(): Promise<void> {
    return this.storage.remove(key => key.startsWith(this.prefix));
  }

  /** An account whose session expired stays cached until another signs in. */
  eraseOtherAccounts(): Promise<void> {
    return this.storage.remove(key => key.startsWith(ROOT) && !key.startsWith(this.prefix));
  }

  private write(key: string, value: unknown): void {
    if (!this.closed) {
      this.storage.write(this.prefix + key, value);
    }
  }
}
