/** What the parts of a `RobotSession` are given of the account, and of each other. */
import type { Clock } from '../../protocol/clock';
import type { Device, Link } from '../../protocol/records';
import type { Presence } from '../../protocol/sockets';
import type { BackendConnection } from '../api/BackendConnection';
import type { Observable } from '../utils/Observable';
import type { Connection } from './bluetooth/Connection';
import type { CapabilitiesStore } from './CapabilitiesStore';
import type { RobotCache } from './robotCache';
import type { SettingsSync } from './settings/SettingsSync';
import type { StatusTracker } from './StatusTracker';

export type SessionPorts = {
  clock: Clock;
  backend: BackendConnection;
  lists: CapabilitiesStore;
  save: (cache: RobotCache) => void;
};

export type SessionState = {
  id: string;
  link: Link;
  device: Observable<Device>;
  connection: Observable<Connection | null>;
  presence: Observable<Presence | null>;
  settings: SettingsSync;
  status: StatusTracker;
};
