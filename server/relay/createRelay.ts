/** Joins robots to their owners' phones. It knows no web framework, database or global timer. */
import type { Device } from '../../protocol/records';
import type { Presence } from '../../protocol/sockets';
import { AccountStates } from './AccountStates';
import { FirmwareJobs } from './FirmwareJobs';
import { OfflineDevices } from './OfflineDevices';
import { PhoneGateway } from './PhoneGateway';
import type { RelayPorts, StoredDevice } from './ports';
import { RobotGateway } from './RobotGateway';
import { RobotLog } from './RobotLog';

export type Relay = {
  robots: RobotGateway;
  phones: PhoneGateway;
  accounts: AccountStates;
  offline: OfflineDevices;
  firmware: FirmwareJobs;
  /** Call once a bind is stored. */
  deviceBound: (ownerId: string, deviceId: string, serial: string) => Promise<void>;
  /** Call once an unbind is stored. Resolves true if the robot was online and has reset. */
  deviceRemoved: (deviceId: string) => Promise<boolean>;
  stop: () => void;
};

export function createRelay(ports: RelayPorts): Relay {
  const { clock, devices, onError } = ports;
  const presenceOf = (device: Device | StoredDevice): Presence =>
    robots.findOnline(device.id)?.presence ?? offline.presenceOf(device);

  const phones: PhoneGateway = new PhoneGateway({
    ...ports,
    presenceOf,
    readAccount: (userId, heldRevision) => accounts.read(userId, heldRevision),
  });
  const accounts = new AccountStates({ ...ports, phones });
  const firmware: FirmwareJobs = new FirmwareJobs({
    ...ports,
    accounts,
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
    accounts,
    log: new RobotLog(ports),
    onError,
    onVersion: async (device, report) => {
      offline.forget(device.id);
      await firmware.handleReport(device, report).catch(onError);
      accounts.refresh(device.ownerId);
    },
    onProgress: (device, progress) => firmware.handleProgress(device, progress),
    onOffline: online => offline.handleOffline(online),
  });

  return {
    robots,
    phones,
    accounts,
    offline,
    firmware,
    deviceBound: async (ownerId, deviceId, serial) => {
      await robots.tellBound(serial);
      offline.forget(deviceId);
      // A phone must know the device, and its binding, before it hears of its presence.
      await accounts.read(ownerId);
      phones.publishPresence(ownerId, presenceOf(await devices.findDevice(ownerId, deviceId)));
    },
    deviceRemoved: deviceId => {
      offline.forget(deviceId);
      return robots.tellUnbound(deviceId);
    },
    stop: () => {
      robots.stop();
      phones.stop();
      firmware.stop();
    },
  };
}
