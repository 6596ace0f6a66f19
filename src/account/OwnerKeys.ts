/** The keys that open the account's robots over Bluetooth, fetched ahead of being needed. */
import type { Client } from '../api/client';
import { getOwnerKey } from '../api/routes';
import { writeSecrets, type Secrets } from '../platform/keychain';
import { dataCell, type Cell } from '../utils/Cell';
import { ignore } from '../utils/problem';

export class OwnerKeys {
  readonly byDevice: Cell<Secrets['ownerKeys']>;
  private readonly fetching = new Set<string>();

  constructor(
    private readonly call: Client,
    secrets: Secrets,
  ) {
    this.byDevice = dataCell(secrets.ownerKeys);
    this.byDevice.watch(ownerKeys => writeSecrets({ ...secrets, ownerKeys }));
  }

  /** Forgets the keys of other devices. One that cannot be fetched is tried at the next call. */
  match(deviceIds: string[]): void {
    this.byDevice.set(
      Object.fromEntries(
        Object.entries(this.byDevice.value).filter(([id]) => deviceIds.includes(id)),
      ),
    );
    for (const id of deviceIds.filter(
      wanted => !this.byDevice.value[wanted] && !this.fetching.has(wanted),
    )) {
      this.fetching.add(id);
      getOwnerKey(this.call, id)
        .then(({ key }) => this.byDevice.update({ [id]: key }), ignore)
        .finally(() => this.fetching.delete(id));
    }
  }
}
