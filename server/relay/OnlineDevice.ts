/** A bound robot while it is connected: passes what it says on to storage and its owner's phones. */
import { fetchCapabilities, type CapabilitiesPage } from '../../protocol/capabilities';
import { systemClock } from '../../protocol/clock';
import { HEARTBEAT_MS, REQUEST_MS } from '../../protocol/limits';
import type { Database } from '../db/Database';
import { saveCapabilities } from '../devices/capabilityLists';
import type { BoundDevice, Devices } from '../devices/Devices';
import type { DeviceWriteBuffer } from '../devices/DeviceWriteBuffer';
import type { AccountStates } from './AccountStates';
import type { FirmwareJobs } from './FirmwareJobs';
import type { Presences } from './Presences';
import type { RobotConnection, RobotState } from './RobotConnection';
import type { RobotLog } from './robotLog';

export type RobotServices = {
  db: Database;
  devices: Devices;
  writeBuffer: DeviceWriteBuffer;
  presences: Presences;
  accounts: AccountStates;
  firmware: FirmwareJobs;
  warn: RobotLog;
  onError: (error: unknown) => void;
};

const SAVE_LAST_SEEN_MS = 60_000;
const MAX_CAPABILITIES_ATTEMPTS = 5;

export class OnlineDevice {
  private lastSeenSavedAt: number;
  private capabilitiesAttemptsLeft = 0;
  private retryCapabilitiesAt = 0;

  constructor(
    readonly device: BoundDevice,
    private readonly connection: RobotConnection,
    private readonly state: RobotState,
    private readonly services: RobotServices,
  ) {
    this.lastSeenSavedAt = connection.heardAt;
  }

  start(storedCapabilitiesId: string | null): void {
    const { device, connection, state, services } = this;
    services.presences.setOnline(device.id, { ownerId: device.ownerId, connection, state });
    // The robot's own snapshot replaces the stored one outright, so that a bad upload heals.
    services.writeBuffer.add(device.id, {
      settings: state.snapshot,
      lastSeenAt: connection.lastSeenAt,
    });
    this.handleVersion();
    this.publishPresence();
    if (state.capabilities || state.capabilitiesId !== storedCapabilitiesId) {
      this.capabilitiesAttemptsLeft = MAX_CAPABILITIES_ATTEMPTS;
      this.loadCapabilities();
    }
  }

  stop(): void {
    const { device, connection, state, services } = this;
    services.presences.setOffline(device.id, state);
    services.writeBuffer.add(device.id, { lastSeenAt: connection.lastSeenAt });
    this.publishPresence();
  }

  /** Call after each acknowledgement or report has been merged into `state`. */
  handleMessage(isReport: boolean, settingsChanged: boolean): void {
    const { device, connection, state, services } = this;
    if (settingsChanged) {
      services.writeBuffer.add(device.id, { settings: state.snapshot });
    }
    if (connection.heardAt - this.lastSeenSavedAt > SAVE_LAST_SEEN_MS) {
      this.lastSeenSavedAt = connection.heardAt;
      services.writeBuffer.add(device.id, { lastSeenAt: connection.lastSeenAt });
    }
    if (isReport || settingsChanged) {
      this.publishPresence();
    }
    if (this.capabilitiesAttemptsLeft > 0 && connection.heardAt >= this.retryCapabilitiesAt) {
      this.loadCapabilities();
    }
  }

  /** Call when the robot has come online, or has reported another firmware version. */
  handleVersion(): void {
    const { device, state } = this;
    const { writeBuffer, firmware, accounts, onError } = this.services;
    writeBuffer.add(device.id, { firmwareVersion: state.report.status.firmwareVersion });
    firmware
      .handleReport(device, state.report)
      .catch(onError)
      .then(() => accounts.refresh(device.ownerId));
  }

  private publishPresence(): void {
    const { device, connection, state, services } = this;
    if (services.accounts.countPhones(device.ownerId) > 0) {
      const { lastSeenAt } = connection;
      services.accounts.publishPresence({ ...device, lastSeenAt, settings: state.snapshot });
    }
  }

  private async loadCapabilities(): Promise<void> {
    const { db, accounts, warn } = this.services;
    const fault = { serial: this.state.serial, type: 'capabilities' };
    this.capabilitiesAttemptsLeft -= 1;
    this.retryCapabilitiesAt = Infinity;
    try {
      this.state.capabilities ??= await fetchCapabilities(
        page => this.requestPage(page),
        list => warn('robot message trimmed', { ...fault, fields: [list] }),
      );
      // After a power cut the stored id differs, and the robot is asked again.
      await saveCapabilities(db.unsynced, this.device.id, this.state.capabilities);
      this.state.capabilities = undefined;
      this.capabilitiesAttemptsLeft = 0;
      accounts.refresh(this.device.ownerId);
    } catch (error) {
      this.retryCapabilitiesAt = systemClock.now() + HEARTBEAT_MS;
      if (this.connection.open) {
        warn('robot capabilities not read', { ...fault, reason: (error as Error).message });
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
