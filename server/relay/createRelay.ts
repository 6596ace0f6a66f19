/** Joins robots to their owners' phones. It knows no web framework, database or global timer. */
import type { Presence } from '../../protocol/sockets';
import { FirmwareJobs } from './FirmwareJobs';
import { OfflineDevices } from './OfflineDevices';
import { ownedDevice } from './ownedDevice';
import { PhoneGateway } from './PhoneGateway';
import type { RelayPorts, StoredDevice } from './ports';
import { RobotGateway } from './RobotGateway';
import { RobotLog } from './RobotLog';

export type Relay = {
  robots: RobotGateway;
  phones: PhoneGateway;
  offline: OfflineDevices;
  firmware: FirmwareJobs;
  /** Call once a bind is stored. */
  deviceAdded: (ownerId: string, deviceId: string, serial: string) => Promise<void>;
  /** Call once an unbind is stored. Resolves true if the robot was online and has reset. */
  deviceRemoved: (deviceId: string) => Promise<boolean>;
  stop: () => void;
};

export function createRelay(ports: RelayPorts): Relay {
  const { clock, devices, onError } = ports;
  const presenceOf = (device: StoredDevice): Presence =>
    robots.findOnline(device.id)?.presence ?? offline.presenceOf(device);

  const phones = new PhoneGateway({ ...ports, presenceOf });
  const firmware: FirmwareJobs = new FirmwareJobs({
    ...ports,
    phones,
    findOnline: deviceId => robots.findOnline(deviceId),
  });
  const offline: OfflineDevices = new OfflineDevices({
    clock,
    devices,
    phones,
    isOnline: deviceId => robots.findOnline(deviceId) !== undefined,
    firmware,
    onError,
  });
  const robots: RobotGateway = new RobotGateway({
    clock,
    devices,
    phones,
    log: new RobotLog(ports),
    onError,
    onVersion: async (device, report) => {
      offline.forget(device.id);
      await firmware.handleReport(device, report).catch(onError);
      phones.publish(device.ownerId, { type: 'changed' });
    },
    onProgress: (device, progress) => firmware.handleProgress(device, progress),
    onOffline: online => offline.handleOffline(online),
  });

  return {
    robots,
    phones,
    offline,
    firmware,
    deviceAdded: async (ownerId, deviceId, serial) => {
      await robots.ownershipChanged(serial);
      const presence = presenceOf(await ownedDevice(devices, ownerId, deviceId));
      phones.publish(ownerId, { type: 'presence', presence });
      phones.publish(ownerId, { type: 'changed' });
    },
    deviceRemoved: async deviceId => {
      const serial = robots.findOnline(deviceId)?.state.serial;
      offline.forget(deviceId);
      return serial === undefined ? false : robots.ownershipChanged(serial);
    },
    stop: () => {
      robots.stop();
      phones.stop();
      firmware.stop();
    },
  };
}
