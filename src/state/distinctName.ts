import { serialSuffix } from '../../protocol/bluetooth';
import { useDevices } from './devices';
import { useDevice } from './robot';

/** The robot's name, followed by the end of its serial number if another robot has that name too. */
export function useDistinctName(deviceId: string): string {
  const { name, serial } = useDevice(deviceId);
  const namesakes = (useDevices() ?? []).filter(
    other => other.id !== deviceId && other.name.toLowerCase() === name.toLowerCase(),
  );
  const suffix = serialSuffix(serial);
  const mark = namesakes.some(other => other.serial.endsWith(suffix)) ? serial : suffix;
  return namesakes.length > 0 ? `${name} · ${mark}` : name;
}
