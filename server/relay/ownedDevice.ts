import { Refusal } from '../Refusal';
import type { DeviceStore, StoredDevice } from './ports';

/** Refuses a device that is another account's in the same way as one that does not exist. */
export async function ownedDevice(
  store: DeviceStore,
  ownerId: string,
  deviceId: string,
): Promise<StoredDevice> {
  const device = (await store.listDevices(ownerId)).find(({ id }) => id === deviceId);
  if (!device) {
    throw new Refusal('not_found');
  }
  return device;
}
