/** The keys that open the account's robots over Bluetooth, fetched ahead of being needed. */
import type { BackendConnection } from '../api/BackendConnection';
import { getOwnerKey } from '../api/routes';
import { observableData, type Observable } from '../utils/Observable';
import { ignore } from '../utils/problem';
import type { DeviceList } from './DeviceList';

export class OwnerKeys {
  readonly byDevice: Observable<Record<string, string>>;
  /** The devices whose key could not be fetched so far. */
  readonly failed = observableData<string[]>([]);
  private readonly fetching = new Set<string>();

  constructor(
    private readonly backend: BackendConnection,
    private readonly deviceList: DeviceList,
    stored: Record<string, string>,
  ) {
    this.byDevice = observableData(stored);
  }

  start(): void {
    this.deviceList.data.subscribe(() => this.matchList());
    this.matchList();
  }

  private matchList(): void {
    const { deviceList, byDevice } = this;
    if (!deviceList.data.value) {
      return;
    }
    byDevice.set(
      Object.fromEntries(Object.entries(byDevice.value).filter(([id]) => deviceList.find(id))),
    );
    for (const { id } of deviceList.devices) {
      if (!byDevice.value[id] && !this.fetching.has(id)) {
        this.fetchUntilKnown(id).catch(ignore);
      }
    }
  }

  private async fetchUntilKnown(id: string): Promise<void> {
    this.fetching.add(id);
    for (let failures = 0; this.deviceList.find(id); failures += 1) {
      const reply = await getOwnerKey(this.backend.call, id).catch(ignore);
      if (reply && this.deviceList.find(id)) {
        this.byDevice.update({ [id]: reply.key });
        break;
      }
      this.failed.set([...new Set([...this.failed.value, id])]);
      await this.backend.waitToRetry(failures);
    }
    this.failed.set(this.failed.value.filter(other => other !== id));
    this.fetching.delete(id);
  }
}
