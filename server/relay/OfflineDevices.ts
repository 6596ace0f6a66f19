/** What is known of robots that are offline: their last reports, and what phones have heard. */
import type { Clock } from '../../protocol/clock';
import type { Report } from '../../protocol/commands';
import type { RobotInfoBody } from '../../protocol/http';
import { supersedes, type Snapshot } from '../../protocol/settings';
import type { Presence } from '../../protocol/sockets';
import { Refusal } from '../Refusal';
import type { FirmwareJobs } from './FirmwareJobs';
import { KeyedQueue } from './KeyedQueue';
import type { OnlineDevice } from './OnlineDevice';
import type { PhoneGateway } from './PhoneGateway';
import type { DeviceStore, StoredDevice } from './ports';

export type OfflineDevicesPorts = {
  clock: Clock;
  devices: DeviceStore;
  phones: Pick<PhoneGateway, 'publishPresence'>;
  isOnline: (deviceId: string) => boolean;
  firmware: Pick<FirmwareJobs, 'isAwaited' | 'handleVersion'>;
  onError: (error: unknown) => void;
};

type KnownDevice = Pick<StoredDevice, 'id' | 'lastSeenAt' | 'settings'>;

export class OfflineDevices {
  /** In memory only, since status is never stored. */
  private readonly lastReports = new Map<string, { report: Report; reportedAt: number }>();
  // Two phones must not both beat the same stored value.
  private readonly uploads = new KeyedQueue();

  constructor(private readonly ports: OfflineDevicesPorts) {}

  handleOffline({ device, state, lastSeenAt }: OnlineDevice): void {
    const { wifi: _, ...status } = state.report.status;
    const { report, reportedAt } = state;
    this.lastReports.set(device.id, { report: { ...report, status }, reportedAt });
    this.ports.devices.saveDeviceSoon(device.id, { lastSeenAt });
    this.publishPresence({ ...device, lastSeenAt, settings: state.snapshot });
  }

  forget(deviceId: string): void {
    this.lastReports.delete(deviceId);
  }

  presenceOf({ id, lastSeenAt, settings }: KnownDevice): Presence {
    const last = this.lastReports.get(id);
    const lastReport = last
      ? { report: last.report, ageMs: Math.floor(this.ports.clock.now() - last.reportedAt) }
      : null;
    return { deviceId: id, lastSeenAt, snapshot: settings, online: null, lastReport };
  }

  /** Records a snapshot that a phone confirmed over Bluetooth. */
  uploadSettings(ownerId: string, deviceId: string, snapshot: Snapshot): Promise<void> {
    return this.whileOffline(ownerId, deviceId, snapshot.binding, async device => {
      if (supersedes(snapshot, device.settings, device.binding)) {
        await this.ports.devices.saveDevice(deviceId, { settings: snapshot });
        this.publishPresence({ ...device, settings: snapshot });
      }
    });
  }

  /** Records the version and capabilities that a phone heard over Bluetooth. */
  uploadRobotInfo(ownerId: string, deviceId: string, info: RobotInfoBody): Promise<void> {
    const { binding, ageMs, firmwareVersion, capabilities } = info;
    const { devices, firmware, onError } = this.ports;
    const version = firmwareVersion ?? null;
    const heardAt = new Date(Math.max(0, Date.now() - ageMs)).toISOString();
    return this.whileOffline(ownerId, deviceId, binding, async device => {
      const stored = device.lastSeenAt ?? '';
      // A stored time in the future is from before the clock was set back, and proves nothing.
      const isOlder = stored > heardAt && stored <= new Date().toISOString();
      // A slow socket can deliver the robot's last words after a phone has heard its new version.
      if (isOlder && !(await firmware.isAwaited(deviceId, version, heardAt))) {
        return;
      }
      const lastSeenAt = isOlder ? stored : heardAt;
      if (capabilities) {
        await devices.saveCapabilities(deviceId, capabilities);
      }
      await devices.saveDevice(deviceId, {
        lastSeenAt,
        ...(firmwareVersion !== undefined && { firmwareVersion }),
      });
      this.publishPresence({ ...device, lastSeenAt });
      await firmware.handleVersion(device, version).catch(onError);
    });
  }

  /** An online robot speaks for itself, so nothing that a phone says of it is recorded. */
  private whileOffline(
    ownerId: string,
    deviceId: string,
    binding: number,
    record: (device: StoredDevice) => Promise<void>,
  ): Promise<void> {
    return this.uploads.run(deviceId, async () => {
      const device = await this.ports.devices.findDevice(ownerId, deviceId);
      if (binding !== device.binding) {
        throw new Refusal('wrong_binding');
      }
      if (!this.ports.isOnline(deviceId)) {
        await record(device);
      }
    });
  }

  private publishPresence(device: KnownDevice & { ownerId: string }): void {
    // The robot may have connected while an upload was being written.
    if (!this.ports.isOnline(device.id)) {
      this.ports.phones.publishPresence(device.ownerId, this.presenceOf(device));
    }
  }
}
