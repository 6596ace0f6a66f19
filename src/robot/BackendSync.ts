/** Tells the backend what this phone learned over Bluetooth while the robot was off Wi-Fi. */
import deepEqual from 'fast-deep-equal';
import { isAfter } from '../../protocol/commands';
import type { Client } from '../api/client';
import { postCommand, putRobotInfo, putSnapshot } from '../api/routes';
import { ignore } from '../utils/problem';
import { recordedName, type CapabilitiesLoader } from './CapabilitiesLoader';
import { requestId } from './requestId';
import type { SessionState } from './sessionTypes';

export class BackendSync {
  private uploadedInfo?: unknown;

  constructor(
    private readonly robot: SessionState & { capabilities: CapabilitiesLoader },
    private readonly call: Client,
  ) {}

  /** An online robot tells the backend itself. Calling this again retries a failed upload. */
  upload(): void {
    const presence = this.robot.presence.value;
    const snapshot = this.robot.settings.confirmed.value;
    if (!presence || presence.online) {
      return;
    }
    if (snapshot && this.isAhead) {
      putSnapshot(this.call, this.robot.id, snapshot).catch(ignore);
    }
    this.uploadInfo();
  }

  /** If the phone and the backend disagree about an online robot, the robot says who is right. */
  resolveConflict(): void {
    const { presence, settings } = this.robot;
    const held = settings.confirmed.value;
    const onBackend = presence.value?.snapshot;
    // One revision has one set of values, unless an upload was wrong or the firmware changed.
    const contradicts =
      !!held && held.revision === onBackend?.revision && !deepEqual(held, onBackend);
    if (presence.value?.online && (this.isAhead || contradicts)) {
      postCommand(this.call, this.robot.id, { type: 'query', id: requestId() }).then(
        ack => settings.addSnapshot(ack.snapshot, held),
        ignore,
      );
    }
  }

  private get isAhead(): boolean {
    const { presence, settings } = this.robot;
    return (settings.confirmed.value?.revision ?? -1) > (presence.value?.snapshot?.revision ?? -1);
  }

  /** Uploads the firmware version and the lists. The backend keeps them only if it has heard nothing newer. */
  private uploadInfo(): void {
    const { device, presence, capabilities, status } = this.robot;
    const latest = status.latest.value;
    const backendReport = presence.value?.lastReport?.report;
    // The backend's own report would come back to it looking newer than it is.
    if (!latest?.at || (backendReport && latest.stamp && !isAfter(latest.stamp, backendReport))) {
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
    putRobotInfo(this.call, this.robot.id, {
      binding: device.value.binding,
      ageMs: Math.max(0, Date.now() - latest.at),
      firmwareVersion,
      capabilities: lists,
    }).catch(() => (this.uploadedInfo = undefined));
  }
}
