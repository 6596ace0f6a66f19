/** What a stand-in robot keeps across restarts. */
import type { WifiCredentials } from '../../protocol/input';
import { randomHex, type RobotCredentials } from '../../protocol/keys';
import type { Settings } from '../../protocol/settings';
import type { Ownership } from '../../protocol/sockets';
import { DEFAULT_CONTROLS, type Controls } from './controls';
import { FACTORY_VERSION } from './firmwareData';
import { VoiceLibrary } from './VoiceLibrary';

/** The last firmware job that the robot ended. Without an `error` it was installed. */
export type EndedJob = { jobId: string; progressPct: number; error?: string };

/** The part that a reset wipes. */
export type OwnerData = {
  nonce: string;
  /** Of the ticket that the robot holds, so that only its bearer can show it again. */
  ticketMac: string;
  revision: number;
  settings: Settings;
  /** Newest first. */
  knownNetworks: WifiCredentials[];
};

export type Memory = RobotCredentials &
  OwnerData & {
    boot: number;
    firmwareVersion: string;
    ownership: Ownership;
    /** Rises when a factory reset wipes the Bluetooth pairings. */
    bondEpoch: number;
    endedJob?: EndedJob;
    controls: Controls;
  };

/** Lets a part of the robot read its memory and store changes. */
export type MemoryHost = { readonly memory: Memory; remember: (change: Partial<Memory>) => void };

export const blankOwnerData = (controls: Controls): OwnerData => ({
  nonce: randomHex(16),
  ticketMac: '',
  revision: 0,
  settings: VoiceLibrary.of(controls).factorySettings,
  knownNetworks: [],
});

export function newMemory(credentials: RobotCredentials, given: Partial<Controls> = {}): Memory {
  const controls = { ...DEFAULT_CONTROLS, ...given };
  return {
    ...credentials,
    ...blankOwnerData(controls),
    boot: 0,
    firmwareVersion: FACTORY_VERSION,
    ownership: { binding: 0, phase: 'free', ticketId: null },
    bondEpoch: 0,
    controls,
  };
}
