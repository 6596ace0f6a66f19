import type { ScanResult } from '../../platform/bluetooth/BluetoothAdapter';

// Signal strength jitters, and a row that moves under a finger picks the wrong robot.
const RSSI_JITTER = 8;

/** Strongest first, each robot once. */
export function withScanResult(results: ScanResult[], seen: ScanResult): ScanResult[] {
  const known = results.find(({ peripheralId }) => peripheralId === seen.peripheralId);
  const rssi = known && Math.abs(known.rssi - seen.rssi) < RSSI_JITTER ? known.rssi : seen.rssi;
  const updated = { ...seen, rssi, name: seen.name || (known?.name ?? '') };
  const all = known
    ? results.map(other => (other === known ? updated : other))
    : [...results, updated];
  return all.sort((a, b) => b.rssi - a.rssi);
}
