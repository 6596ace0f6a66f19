/** One robot as this phone knows it: which link reaches it, and where its messages go. */
import type { RobotReply } from '../../protocol/bluetooth';
import type { Action, Report } from '../../protocol/commands';
import type { Device, Link } from '../../protocol/records';
import { fieldOf, type Patch, type Settings, type Snapshot } from '../../protocol/settings';
import type { Presence } from '../../protocol/sockets';
import { Observable, observableData, subscribeAll } from '../utils/Observable';
import { BackendSync } from './BackendSync';
import type { Connection } from './bluetooth/Connection';
import { CapabilitiesLoader } from './CapabilitiesLoader';
import { CommandSender } from './CommandSender';
import type { Remembered, RobotCache } from './robotCache';
import type { SessionPorts } from './sessionTypes';
import { SettingsSync } from './settings/SettingsSync';
import { VoiceChooser } from './settings/VoiceChooser';
import { StatusTracker } from './StatusTracker';
import { WakeWordTest } from './WakeWordTest';

export class RobotSession {
  readonly device: Observable<Device>;
  readonly remembered: Observable<Remembered>;
  /** The unlocked Bluetooth connection. */
  readonly connection = new Observable<Connection | null>(null);
  /** The backend's last word, while this phone can reach it. */
  readonly presence = new Observable<Presence | null>(null);
  readonly settings: SettingsSync;
  readonly status: StatusTracker;
  readonly capabilities: CapabilitiesLoader;
  readonly voices: VoiceChooser;
  readonly wakeWordTest: WakeWordTest;
  readonly backendSync: BackendSync;
  private readonly commands: CommandSender;
  private savePending = false;
  private stopped = false;

  constructor(
    device: Device,
    cache: RobotCache | null,
    private readonly ports: SessionPorts,
  ) {
    const { clock, backend } = ports;
    this.device = observableData(device);
    this.remembered = observableData(cache?.remembered ?? {});
    this.commands = new CommandSender(this, ports);
    const { robotClock, send } = this.commands;
    this.settings = new SettingsSync(device.binding, { clock, robotClock, send });
    this.status = new StatusTracker(cache);
    this.capabilities = new CapabilitiesLoader(ports, cache?.lists, device);
    const { settings, status, capabilities } = this;
    this.wakeWordTest = new WakeWordTest(clock, status, settings);
    this.voices = new VoiceChooser(settings, capabilities.current, this.remembered);
    this.backendSync = new BackendSync(this, backend.call);

    this.addSnapshot(cache?.snapshot);
    subscribeAll(
      [settings.confirmed, status.latest, capabilities.name, capabilities.current, this.remembered],
      () => this.saveSoon(),
    );
    this.handleRecord(device);
  }

  get id(): string {
    return this.device.value.id;
  }

  get link(): Link {
    if (this.presence.value?.online) {
      return 'wifi';
    }
    return this.connection.value ? 'ble' : 'offline';
  }

  /** Null unless the setting was rolled back, and Retry can work now. */
  retryPatch(setting: keyof Settings): Patch | null {
    const failure = this.settings.failures.value[fieldOf(setting)];
    const canRetry = failure?.setting === setting && this.link !== 'offline';
    return canRetry ? this.voices.retryPatch(failure) : null;
  }

  retrySetting(setting: keyof Settings): void {
    const patch = this.retryPatch(setting);
    if (patch) {
      this.settings.change(patch);
    }
  }

  /** Resolves once the robot has run the command. It is never run twice. */
  async perform(action: Action): Promise<void> {
    if (action.name === 'wake_test') {
      this.wakeWordTest.clear();
    }
    const ack = await this.commands.act(action);
    if (action.name === 'wake_test') {
      this.wakeWordTest.begin(ack.id, ack, ack.snapshot.wakeWord);
    }
  }

  handleRecord(device: Device): void {
    this.device.set(device);
    this.capabilities.handleRecord(device);
    this.status.markSeen(device.lastSeenAt);
    this.addSnapshot(device.settings);
  }

  /** Null when the phone has lost the backend. */
  handlePresence(presence: Presence | null): void {
    const wasOnline = !!this.presence.value?.online;
    const aged = presence?.online ?? presence?.lastReport;
    if (aged) {
      this.handleReport(aged.report, aged.ageMs);
    }
    this.status.markSeen(presence?.lastSeenAt);
    this.addSnapshot(presence?.snapshot);
    this.presence.set(presence);
    if (wasOnline !== !!presence?.online && !this.connection.value) {
      this.settings.handleRouteChange();
    }
    this.backendSync.upload();
    this.backendSync.resolveConflict();
  }

  /** `heldWhenAsked` is the snapshot that was confirmed when the phone sent the owner's key. */
  attachBluetooth(
    connection: Connection,
    unlocked: RobotReply<'unlocked'>,
    heldWhenAsked: Snapshot | null,
  ): void {
    this.settings.addSnapshot(unlocked.report.snapshot, heldWhenAsked);
    this.handleReport(unlocked.report);
    if (!connection.isOpen) {
      return;
    }
    connection.watchForSilence();
    connection.listen(message => {
      if (message.type === 'ack') {
        this.commands.handleAck(message);
      } else if (message.type === 'report') {
        this.handleReport(message);
      }
    });
    connection.closeReason.subscribe(() => this.setConnection(null));
    this.setConnection(connection);
    this.capabilities.handleGreeting(connection, unlocked);
  }

  toCache(): RobotCache {
    return {
      ...this.status.toCache(),
      snapshot: this.settings.confirmed.value,
      lists: this.capabilities.name.value,
      remembered: this.remembered.value,
    };
  }

  stop(): void {
    this.stopped = true;
    this.settings.stop();
    this.commands.stop();
    this.capabilities.stop();
    this.wakeWordTest.clear();
  }

  private setConnection(connection: Connection | null): void {
    this.connection.set(connection);
    this.settings.handleRouteChange();
  }

  private handleReport(report: Report, ageMs: number = 0): void {
    if (report.snapshot.binding === this.device.value.binding) {
      const { robotClock } = this.commands;
      const now = this.ports.clock.now();
      robotClock.observe(report, now - ageMs);
      this.status.addReport(report, Math.max(ageMs, robotClock.ageOf(report, now)));
      this.addSnapshot(report.snapshot);
    }
  }

  private addSnapshot(snapshot: Snapshot | null | undefined): void {
    if (snapshot) {
      this.settings.addSnapshot(snapshot);
    }
  }

  /** One message can change several parts, which are then written and uploaded once. */
  private async saveSoon(): Promise<void> {
    if (this.savePending) {
      return;
    }
    this.savePending = true;
    await Promise.resolve();
    this.savePending = false;
    if (!this.stopped) {
      this.ports.save(this.toCache());
      this.backendSync.upload();
    }
  }
}
