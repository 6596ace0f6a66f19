/** Which lists one robot has. They cross Bluetooth only if neither phone nor backend has them. */
import deepEqual from 'fast-deep-equal';
import type { RobotReply } from '../../protocol/bluetooth';
import type { Cancel } from '../../protocol/clock';
import type { Device } from '../../protocol/records';
import type { Capabilities } from '../../protocol/settings';
import { Observable, observableData, subscribeAll } from '../utils/Observable';
import { ignore } from '../utils/problem';
import type { Connection } from './bluetooth/Connection';
import { readCapabilities } from './bluetooth/readCapabilities';
import type { ListsName } from './robotCache';
import type { SessionPorts } from './sessionTypes';

/** What the robot said on a Bluetooth connection. `done` once the radio has nothing to add. */
type Greeting = { connection: Connection; id?: string; done: boolean; progress: number };

const READ_TRIES = 3;
/** How long the backend gets before the radio is used: to hear of the lists, and to send them. */
const RECORD_WAIT_MS = 1500;
const DOWNLOAD_WAIT_MS = 5000;

export const recordedName = ({
  capabilitiesHash,
  capabilitiesId,
}: Device): ListsName | undefined =>
  capabilitiesHash ? { hash: capabilitiesHash, id: capabilitiesId } : undefined;

export class CapabilitiesLoader {
  readonly name = observableData<ListsName | undefined>(undefined);
  /** Null until known, and while lists that are known to have changed are being fetched. */
  readonly current = new Observable<Capabilities | null>(null);
  /** From 0 to 1 while lists are on their way, and otherwise null. */
  readonly progress = new Observable<number | null>(null);
  readonly stop: Cancel;
  private recorded?: ListsName;
  private greeting?: Greeting;

  constructor(
    private readonly ports: SessionPorts,
    cached: ListsName | undefined,
    device: Device,
  ) {
    const { lists, backend } = ports;
    this.recorded = recordedName(device);
    this.stop = subscribeAll([lists.byHash, backend.status], () => this.publish());
    this.setName(cached && lists.byHash.value[cached.hash] ? cached : this.recorded);
  }

  /** A robot is connected over Bluetooth, and the phone lacks the lists that it greeted with. */
  get isLoading(): boolean {
    const { greeting } = this;
    const isHeld = !!this.current.value && this.fitsGreeting(this.name.value);
    return !!greeting?.connection.isOpen && !greeting.done && !isHeld;
  }

  /** A record that has not changed may be older than what Bluetooth has told since. */
  handleRecord(device: Device): void {
    const recorded = recordedName(device);
    const isNews = !this.current.value || !deepEqual(recorded, this.recorded);
    this.recorded = recorded;
    if (recorded && isNews && (!this.greeting?.connection.isOpen || this.fitsGreeting(recorded))) {
      this.setName(recorded);
    }
  }

  handleGreeting(connection: Connection, unlocked: RobotReply<'unlocked'>): void {
    const { capabilities, capabilitiesId: id, report } = unlocked;
    const greeting = { connection, id, done: false, progress: 0 };
    this.greeting = greeting;
    if (capabilities) {
      this.finish(greeting, capabilities);
      return;
    }
    const held = this.name.value;
    const known = [held, this.recorded].find(name => this.fitsGreeting(name));
    // Lists without an id are not known to have changed, so they stay until the robot's arrive.
    this.setName(known ?? (held?.id ? undefined : held));
    const backendWaitMs = known ? DOWNLOAD_WAIT_MS : report.status.wifi?.ssid ? RECORD_WAIT_MS : 0;
    const waitMs = this.backendMayAnswer ? backendWaitMs : 0;
    const cancel = this.ports.clock.after(waitMs, () => this.readOverBluetooth(greeting));
    connection.closeReason.subscribe(() => {
      cancel();
      this.publish();
    });
  }

  private get backendMayAnswer(): boolean {
    return ['up', 'connecting'].includes(this.ports.backend.status.value);
  }

  private fitsGreeting(name: ListsName | undefined): boolean {
    return !!name?.id && name.id === this.greeting?.id;
  }

  private async readOverBluetooth(greeting: Greeting): Promise<void> {
    const isWanted = (): boolean => this.greeting === greeting && this.isLoading;
    const onProgress = (progress: number): void => {
      greeting.progress = progress;
      this.publish();
    };
    for (let tries = 1; isWanted(); tries += 1) {
      const read = await readCapabilities(greeting.connection, isWanted, onProgress).catch(ignore);
      if (read || (tries === READ_TRIES && isWanted())) {
        this.finish(greeting, read);
      }
    }
  }

  /** If the robot gave no lists, the backend's are better than none. */
  private finish(greeting: Greeting, read: Capabilities | undefined): void {
    const name = read && { hash: this.ports.lists.add(read), id: read.id ?? null };
    greeting.done = true;
    this.setName(name ?? this.name.value ?? this.recorded);
  }

  private setName(name: ListsName | undefined): void {
    this.name.set(name);
    this.publish();
    if (name) {
      this.ports.lists.downloadIfMissing(name.hash);
    }
  }

  private publish(): void {
    const name = this.name.value;
    this.current.set((name && this.ports.lists.byHash.value[name.hash]) ?? null);
    const isDownloading = !!name && !this.current.value && this.backendMayAnswer;
    const overBluetooth = this.isLoading ? this.greeting?.progress : undefined;
    this.progress.set(overBluetooth ?? (isDownloading ? 0 : null));
  }
}
