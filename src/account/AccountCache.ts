/** What the phone remembers of one account, so that the app opens with no network. */
import * as v from 'valibot';
import { Id } from '../../protocol/fields';
import { Accessory, Device } from '../../protocol/records';
import { readStored, removeStored, writeStored } from '../platform/storage';
import { RobotCache } from '../robot/RobotSession';

const Belongings = v.object({ devices: v.array(Device), accessories: v.array(Accessory) });
export type Belongings = v.InferOutput<typeof Belongings>;

export type Cached = {
  belongings: Belongings | null;
  activeDeviceId: string | null;
  robots: Map<string, RobotCache | null>;
};

const ROOT = 'account/';

export class AccountCache {
  private readonly prefix: string;
  private closed = false;

  constructor(userId: string) {
    this.prefix = `${ROOT}${userId}/`;
  }

  async read(): Promise<Cached> {
    const [belongings, activeDeviceId] = await Promise.all([
      readStored(`${this.prefix}belongings`, Belongings),
      readStored(`${this.prefix}active-device`, Id),
    ]);
    const robots = await Promise.all(
      (belongings?.devices ?? []).map(
        async ({ id }) => [id, await readStored(this.robotKey(id), RobotCache)] as const,
      ),
    );
    return { belongings, activeDeviceId, robots: new Map(robots) };
  }

  writeBelongings(belongings: Belongings): void {
    this.write(`${this.prefix}belongings`, belongings);
  }

  writeActive(deviceId: string): void {
    this.write(`${this.prefix}active-device`, deviceId);
  }

  writeRobot(deviceId: string, cache: RobotCache): void {
    this.write(this.robotKey(deviceId), cache);
  }

  removeRobot(deviceId: string): void {
    removeStored(key => key === this.robotKey(deviceId));
  }

  /** Ignores every later write, so that nothing comes back after a sign-out. */
  close(): void {
    this.closed = true;
  }

  erase(): Promise<void> {
    return removeStored(key => key.startsWith(this.prefix));
  }

  /** An account whose session expired stays cached until another signs in. */
  eraseOtherAccounts(): Promise<void> {
    return removeStored(key => key.startsWith(ROOT) && !key.startsWith(this.prefix));
  }

  private robotKey(deviceId: string): string {
    return `${this.prefix}robot/${deviceId}`;
  }

  private write(key: string, value: unknown): void {
    if (!this.closed) {
      writeStored(key, value);
    }
  }
}
