/** The keys that open the account's robots over Bluetooth, fetched ahead of being needed. */
import type { Device } from '../../protocol/records';
import type { BackendConnection } from '../api/BackendConnection';
import { getOwnerKey } from '../api/routes';
import { observableData, type Observable } from '../utils/Observable';
import { ignore } from '../utils/problem';
import type { AccountStore } from './AccountStore';

type Binding = Pick<Device, 'id' | 'binding'>;

/** A robot that is set up again keeps its id, and gets a new key with its new binding. */
const keyName = ({ id, binding }: Binding): string => `${id}.${binding}`;

export class OwnerKeys {
  readonly byDevice: Observable<Record<string, string>>;
  /** The devices whose key could not be fetched so far. */
  readonly failed = observableData<string[]>([]);
  private readonly fetching = new Set<string>();

  constructor(
    private readonly backend: BackendConnection,
    private readonly store: AccountStore,
    stored: Record<string, string>,
  ) {
    this.byDevice = observableData(stored);
  }

  keyFor(device: Binding): string | undefined {
    return this.byDevice.value[keyName(device)];
  }

  start(): void {
    this.store.data.subscribe(() => this.matchDevices());
    this.matchDevices();
  }

  private matchDevices(): void {
    const { store, byDevice } = this;
    if (!store.data.value) {
      return;
    }
    const kept = store.devices.flatMap(device => {
      // Storage format 1 named a key by the id alone. It belongs to the binding stored with it.
      const key = this.keyFor(device) ?? byDevice.value[device.id];
      return key ? [[keyName(device), key] as const] : [];
    });
    byDevice.set(Object.fromEntries(kept));
    for (const { id } of store.devices.filter(device => !this.fetching.has(device.id))) {
      this.fetchIfMissing(id).catch(ignore);
    }
  }

  private isMissing(id: string): boolean {
    const device = this.store.find(id);
    return !!device && !this.keyFor(device);
  }

  private async fetchIfMissing(id: string): Promise<void> {
    this.fetching.add(id);
    for (let failures = 0; this.isMissing(id); failures += 1) {
      const reply = await getOwnerKey(this.backend.call, id).catch(ignore);
      if (reply && reply.binding === this.store.find(id)?.binding) {
        this.byDevice.update({ [keyName({ id, binding: reply.binding })]: reply.key });
        break;
      }
      this.failed.set([...new Set([...this.failed.value, id])]);
      await this.backend.waitToRetry(failures);
    }
    this.failed.set(this.failed.value.filter(other => other !== id));
    this.fetching.delete(id);
  }
}
