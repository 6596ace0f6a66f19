/** What lies between a phone's radio and the robots. Packets are base64, as in ble-plx. */

export type Advert = { serial: string; name: string; rssi: number };

export type ChannelTerms = {
  /** The most that the robot will agree to. */
  mtu: number;
  bondEpoch: number;
  refusePairing: boolean;
};

export type Channel = ChannelTerms & {
  /** Until this is called, packets carry 20 bytes. */
  raiseMtu: () => void;
  write: (packet: string) => Promise<void>;
  close: () => void;
};

export type ChannelEvents = { packet: (packet: string) => void; closed: () => void };

export type Air = {
  listen: () => Promise<Advert[]>;
  /** Null if the robot is out of range, or has no free connection. */
  open: (serial: string, events: ChannelEvents) => Promise<Channel | null>;
};

export const DEFAULT_MTU = 23;

/** Carries `raiseMtu` over the demo's radio socket. It is not base64, so no packet can equal it. */
export const RAISE_MTU = '!mtu';
