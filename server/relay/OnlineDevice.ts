/** A bound robot while it is connected: passes what it says on to storage and its owner's phones. */
import { fetchCapabilities, type CapabilitiesPage } from '../../protocol/capabilities';
import type { Clock } from '../../protocol/clock';
import type { Report } from '../../protocol/commands';
import { HEARTBEAT_MS, REQUEST_MS } from '../../protocol/limits';
import type { Capabilities, Snapshot } from '../../protocol/settings';
import type { Presence } from '../../protocol/sockets';
import type { AccountStates } from './AccountStates';
import type { PhoneGateway } from './PhoneGateway';
import type { BoundDevice, DeviceStore, DeviceUpdate } from './ports';
import type { RobotConnection } from './RobotConnection';
import type { RobotLog } from './RobotLog';

/** The newest that an authenticated robot has said. */
export type RobotState = {
  serial: string;
  /** Its reset button has been pressed, so its settings are the factory's and not its owner's. */
  wasReset: boolean;
  report: Report;
  reportedAt: number;
  snapshot: Snapshot;
  /** Held only until they are stored. A robot that has no pages sends them in its greeting. */
  capabilities?: Capabilities;
  capabilitiesId?: string;
};

export type OnlineDevicePorts = {
  clock: Clock;
  devices: DeviceStore;
  phones: Pick<PhoneGateway, 'publishPresence' | 'hasPhones'>;
  accounts: Pick<AccountStates, 'refresh'>;
  log: RobotLog;
};

const SAVE_LAST_SEEN_MS = 60_000;
const MAX_CAPABILITIES_ATTEMPTS = 5;

export class OnlineDevice {
  private lastSeenSavedAt: number;
  private capabilitiesAttemptsLeft = 0;
  private retryCapabilitiesAt = 0;

  constructor(
    readonly device: BoundDevice,
    readonly connection: RobotConnection,
    readonly state: RobotState,
    private readonly ports: OnlineDevicePorts,
  ) {
    this.lastSeenSavedAt = connection.heardAt;
  }

  get lastSeenAt(): string {
    return new Date(Date.now() - (this.ports.clock.now() - this.connection.heardAt)).toISOString();
  }

  get presence(): Presence {
    const { report, reportedAt, snapshot } = this.state;
    const online = { report, ageMs: Math.floor(this.ports.clock.now() - reportedAt) };
    return { deviceId: this.device.id, lastSeenAt: this.lastSeenAt, snapshot, online };
  }

  start(storedCapabilitiesId: string | null): void {
    const { snapshot, report, capabilities, capabilitiesId } = this.state;
    // The robot's own snapshot replaces the stored one outright, so that a bad upload heals.
    this.save({
      settings: snapshot,
      firmwareVersion: report.status.firmwareVersion,
      lastSeenAt: this.lastSeenAt,
    });
    this.publishPresence();
    if (capabilities || capabilitiesId !== storedCapabilitiesId) {
      this.capabilitiesAttemptsLeft = MAX_CAPABILITIES_ATTEMPTS;
      this.loadCapabilities();
    }
  }

  /** Call after each acknowledgement or report has been merged into `state`. */
  handleMessage(isReport: boolean, settingsChanged: boolean): void {
    const { heardAt } = this.connection;
    if (settingsChanged) {
      this.save({ settings: this.state.snapshot });
    }
    if (heardAt - this.lastSeenSavedAt > SAVE_LAST_SEEN_MS) {
      this.lastSeenSavedAt = heardAt;
      this.save({ lastSeenAt: this.lastSeenAt });
    }
    if (isReport || settingsChanged) {
      this.publishPresence();
    }
    if (this.capabilitiesAttemptsLeft > 0 && heardAt >= this.retryCapabilitiesAt) {
      this.loadCapabilities();
    }
  }

  save(update: DeviceUpdate): void {
    this.ports.devices.saveDeviceSoon(this.device.id, update);
  }

  private publishPresence(): void {
    const { phones } = this.ports;
    if (phones.hasPhones(this.device.ownerId)) {
      phones.publishPresence(this.device.ownerId, this.presence);
    }
  }

  private async loadCapabilities(): Promise<void> {
    const { clock, devices, accounts, log } = this.ports;
    const fault = { serial: this.state.serial, type: 'capabilities' };
    this.capabilitiesAttemptsLeft -= 1;
    this.retryCapabilitiesAt = Infinity;
    try {
      this.state.capabilities ??= await fetchCapabilities(
        page => this.requestPage(page),
        list => log.warn('robot message trimmed', { ...fault, fields: [list] }),
      );
      await devices.saveCapabilities(this.device.id, this.state.capabilities);
      this.state.capabilities = undefined;
      this.capabilitiesAttemptsLeft = 0;
      accounts.refresh(this.device.ownerId);
    } catch (error) {
      this.retryCapabilitiesAt = clock.now() + HEARTBEAT_MS;
      if (this.connection.open) {
        log.warn('robot capabilities not read', { ...fault, reason: (error as Error).message });
      }
    }
  }

  private async requestPage(page: number): Promise<CapabilitiesPage> {
    const id = `capabilities-${this.capabilitiesAttemptsLeft}-${page}`;
    const reply = await this.connection.request({ type: 'capabilities', id, page }, REQUEST_MS);
    if (reply?.type !== 'capabilities') {
      throw new Error(`No reply to page ${page}`);
    }
    return reply;
  }
}
