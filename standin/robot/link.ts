/** What the robot's two links have in common. */
import type { CapabilitiesPage, CapabilitiesRequest } from '../../protocol/capabilities';
import type { Ack, Command, Report } from '../../protocol/commands';
import type { Capabilities } from '../../protocol/settings';

export type Via = 'ble' | 'wifi';

export type RobotLink = {
  readonly via: Via;
  send: (message: Ack | Report | CapabilitiesPage) => void;
};

export type Greeting<T> = T & {
  report: Report;
  capabilitiesId?: string;
  capabilities?: Capabilities;
};

/** What either link needs of the robot. */
export type LinkHost = {
  /** Undefined if a test has made the message get lost. */
  encode: (message: object, via: Via) => string | undefined;
  greeting: <const T extends object>(head: T) => Greeting<T>;
  sendCapabilities: (request: CapabilitiesRequest, link: RobotLink) => void;
  receiveCommand: (command: Command, link: RobotLink) => void;
  factoryReset: () => void;
};
