/** The account's devices and accessories: the backend's list, and the edits made to it. */
import type { DeviceEdit } from '../../protocol/http';
import { oneAtATime } from '../../protocol/oneAtATime';
import { FirmwareState, type Device, type FirmwareJob } from '../../protocol/records';
import type { Client } from '../api/client';
import { getAccessories, getDevices, patchDevice, putFitted, putOwned } from '../api/routes';
import { dataCell, type Cell } from '../utils/Cell';
import { codeOf, type ProblemCode } from '../utils/problem';
import type { Belongings } from './AccountCache';

/** A job that stalled can still turn out to be done, so `done` ranks last. */
const progressOf = ({ state, progressPct }: FirmwareJob): number =>
  (state === 'done' ? Infinity : FirmwareState.options.indexOf(state)) * 1000 + progressPct;

/** Pushes and replies cross, and progress must not run backwards. */
function laterJob(a: FirmwareJob | null, b: FirmwareJob | null | undefined): FirmwareJob | null {
  if (!a || !b) {
    return a ?? b ?? null;
  }
  const bIsLater = a.id === b.id ? progressOf(b) > progressOf(a) : b.createdAt > a.createdAt;
  return bIsLater ? b : a;
}

export class Roster {
  /** Null until loaded from the cache or the backend. */
  readonly belongings: Cell<Belongings | null>;
  readonly loading = dataCell<{ busy: boolean; problem: ProblemCode | null }>({
    busy: false,
    problem: null,
  });
  private wanted = false;
  private edits = 0;
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly call: Client,
    cached: Belongings | null,
  ) {
    this.belongings = dataCell(cached);
  }

  get devices(): Device[] {
    return this.belongings.value?.devices ?? [];
  }

  async refresh(): Promise<void> {
    this.wanted = true;
    if (this.loading.value.busy) {
      return;
    }
    this.loading.update({ busy: true });
    while (this.wanted) {
      this.wanted = false;
      const problem = await this.fetch().then(() => null, codeOf);
      this.loading.set({ busy: this.wanted, problem });
    }
  }

  edit(id: string, edit: DeviceEdit): Promise<void> {
    return this.inTurn(async () => this.put(await patchDevice(this.call, id, edit)));
  }

  setFitted(id: string, accessoryId: string, fitted: boolean): Promise<void> {
    return this.inTurn(async () => this.put(await putFitted(this.call, id, accessoryId, fitted)));
  }

  setOwned(accessoryId: string, owned: boolean): Promise<void> {
    return this.inTurn(async () =>
      this.edited({ accessories: await putOwned(this.call, accessoryId, owned) }),
    );
  }

  put(device: Device): void {
    const known = this.devices.some(({ id }) => id === device.id);
    const devices = known
      ? this.devices.map(other => (other.id === device.id ? device : other))
      : [...this.devices, device];
    this.edited({ devices });
  }

  remove(deviceId: string): void {
    this.edited({ devices: this.devices.filter(({ id }) => id !== deviceId) });
  }

  putJob(firmwareJob: FirmwareJob): void {
    if (this.belongings.value) {
      this.show({
        devices: this.devices.map(device =>
          device.id === firmwareJob.deviceId ? { ...device, firmwareJob } : device,
        ),
      });
    }
  }

  private async fetch(): Promise<void> {
    const { edits } = this;
    const [devices, accessories] = await Promise.all([
      getDevices(this.call),
      getAccessories(this.call),
    ]);
    // A list from before an edit would undo it. The edit has asked for another.
    if (edits === this.edits) {
      this.show({ devices, accessories });
    }
  }

  private edited(change: Partial<Belongings>): void {
    this.edits += 1;
    this.show(change);
    this.refresh();
  }

  private show({
    devices = this.devices,
    accessories = this.belongings.value?.accessories ?? [],
  }: Partial<Belongings>): void {
    const withLatestJob = (device: Device): Device => ({
      ...device,
      firmwareJob: laterJob(
        device.firmwareJob,
        this.devices.find(({ id }) => id === device.id)?.firmwareJob,
      ),
    });
    this.belongings.set({ devices: devices.map(withLatestJob), accessories });
  }
}
