/** Tells the backend what this phone learned over Bluetooth while the robot was off Wi-Fi. */
import deepEqual from 'fast-deep-equal';
import { isAfter, type Ack, type Command } from '../../protocol/commands';
import type { RobotInfoBody } from '../../protocol/http';
import type { Device } from '../../protocol/records';
import type { Snapshot } from '../../protocol/settings';
import type { Presence } from '../../protocol/sockets';
import type { Observable } from '../utils/Observable';
import { ignore } from '../utils/problem';
import { recordedName, type CapabilitiesLoader } from './CapabilitiesLoader';
import { requestId } from './requestId';
import type { SettingsSync } from './settings/SettingsSync';
import type { StatusTracker } from './StatusTracker';

export type RobotRoutes = {
  sendCommand: (command: Command) => Promise<Ack>;
  uploadSettings: (snapshot: Snapshot) => Promise<unknown>;
  uploadInfo: (info: RobotInfoBody) => Promise<unknown>;
};

type Sources = {
  device: Observable<Device>;
  presence: Observable<Presence | null>;
  capabilities: CapabilitiesLoader;
  settings: SettingsSync;
  status: StatusTracker;
};

export class BackendSync {
  private uploadedInfo?: unknown;

  constructor(
    private readonly sources: Sources,
    private readonly routes: RobotRoutes,
  ) {}

  /** An online robot tells the backend itself. Calling this again retries a failed upload. */
  upload(): void {
    const presence = this.sources.presence.value;
    const snapshot = this.sources.settings.confirmed.value;
    if (!presence || presence.online) {
      return;
    }
    if (snapshot && this.isAhead) {
      this.routes.uploadSettings(snapshot).catch(ignore);
    }
    this.uploadInfo();
  }

  /** If the phone and the backend disagree about an online robot, the robot says who is right. */
  resolveConflict(): void {
    const { presence, settings } = this.sources;
    const held = settings.confirmed.value;
    const told = presence.value?.snapshot;
    // One revision has one set of values, unless an upload was wrong or the firmware changed.
    const contradicts = !!held && held.revision === told?.revision && !deepEqual(held, told);
    if (presence.value?.online && (this.isAhead || contradicts)) {
      this.routes
        .sendCommand({ type: 'query', id: requestId() })
        .then(ack => settings.addSnapshot(ack.snapshot, held), ignore);
    }
  }

  private get isAhead(): boolean {
    const { presence, settings } = this.sources;
    return (settings.confirmed.value?.revision ?? -1) > (presence.value?.snapshot?.revision ?? -1);
  }

  /** The backend keeps it only if it has heard nothing newer. */
  private uploadInfo(): void {
    const { device, presence, capabilities, status } = this.sources;
    const latest = status.latest.value;
    const kept = presence.value?.lastReport?.report;
    // The backend's own report would come back to it looking newer than it is.
    if (!latest?.at || (kept && latest.stamp && !isAfter(latest.stamp, kept))) {
      return;
    }
    // The lists go with the version, since the backend takes each report only once.
    if (capabilities.isLoading) {
      return;
    }
    const { firmwareVersion } = latest.status;
    const name = capabilities.name.value;
    const held = capabilities.current.value;
    const isRecorded = deepEqual(name, recordedName(device.value));
    const lists = held && !isRecorded ? { ...held, id: name?.id ?? undefined } : undefined;
    const differs = !!lists || firmwareVersion !== device.value.firmwareVersion || this.isAhead;
    const info = { at: latest.at, firmwareVersion, lists: lists && name };
    if (!differs || deepEqual(info, this.uploadedInfo)) {
      return;
    }
    this.uploadedInfo = info;
    this.routes
      .uploadInfo({
        binding: device.value.binding,
        ageMs: Math.max(0, Date.now() - latest.at),
        firmwareVersion,
        capabilities: lists,
      })
      .catch(() => (this.uploadedInfo = undefined));
  }
}
