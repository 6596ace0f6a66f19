import type { Device, FirmwareJob } from '../../protocol/records';
import { withVersion } from '../account/FirmwareUpdates';
import { useDevice, useFirmwareVersion } from './robot';

type Firmware = { version: string | null; update: Device['update']; job: FirmwareJob | null };

/** The backend decides what is on offer. It may only not have heard yet that the robot has it. */
export function useFirmware(deviceId: string): Firmware {
  const { update, firmwareJob } = useDevice(deviceId);
  const version = useFirmwareVersion(deviceId);
  return {
    version,
    update: update?.version === version ? null : update,
    job: withVersion(firmwareJob, version),
  };
}
