/** What the app needs of the phone's Bluetooth. Every failure is a `Problem`. */
import type { Buffer } from 'buffer';
import type { Subscribable } from '../../utils/Observable';
import type { Problem } from '../../utils/problem';

export type ScanResult = { peripheralId: string; name: string; rssi: number };

export type ScanOptions = {
  ms: number;
  signal: AbortSignal;
  /** A scan that the owner did not ask for leaves some of Android's allowance for one they do. */
  automatic?: boolean;
  onResult: (result: ScanResult) => void;
};

export type ChannelListener = {
  onPacket: (packet: Buffer) => void;
  onClosed: (problem: Problem) => void;
};

/** An open connection, at the level of packets. */
export type BluetoothChannel = {
  peripheralId: string;
  mtu: number;
  /** Subscribes, which starts the system's pairing if there is no bond yet. */
  listen: (listener: ChannelListener) => void;
  write: (packet: Buffer) => Promise<void>;
  close: () => void;
};

export type BluetoothAdapter = {
  /** Notifies when Bluetooth is switched on or off. */
  state: Subscribable;
  /** Android 16 shows a pairing that the robot has wiped only by dropping each connection. */
  dropsOnStalePairing?: boolean;
  /** Rejects with the reason if Bluetooth cannot be used now. Only `ask` can raise a prompt. */
  ensureReady: (permission: 'ask' | 'check', signal: AbortSignal) => Promise<void>;
  scan: (options: ScanOptions) => Promise<void>;
  connect: (peripheralId: string, signal: AbortSignal) => Promise<BluetoothChannel>;
};
