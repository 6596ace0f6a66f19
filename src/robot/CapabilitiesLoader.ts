/** A robot's wake words, languages and voices. They cross Bluetooth only when they have changed. */
import deepEqual from 'fast-deep-equal';
import type { RobotReply } from '../../protocol/bluetooth';
import { fetchCapabilities } from '../../protocol/capabilities';
import type { Clock } from '../../protocol/clock';
import type { Capabilities } from '../../protocol/settings';
import { Observable, observableData } from '../utils/Observable';
import { ignore } from '../utils/problem';
import type { Connection } from './bluetooth/Connection';
import { requestId } from './requestId';

const FETCH_TRIES = 3;
const RECORD_WAIT_MS = 1500;

export class CapabilitiesLoader {
  /** Null until known, and while lists that are known to have changed are being fetched. */
  readonly current: Observable<Capabilities | null>;
  /** From 0 to 1 while lists are on their way, and otherwise null. */
  readonly progress = new Observable<number | null>(null);
  /** What the robot said on the open Bluetooth connection, which no record overrules. */
  private greeting?: { connection: Connection; id?: string; fetchEnded?: boolean };

  constructor(
    private readonly clock: Clock,
    cached: Capabilities | null,
    private recorded: Capabilities | null,
  ) {
    this.current = observableData(cached ?? recorded);
  }

  get isLoading(): boolean {
    const { greeting } = this;
    return !this.current.value && !!greeting?.connection.isOpen && !greeting.fetchEnded;
  }

  /** A record that has not changed may be older than what Bluetooth has told since. */
  handleRecord(recorded: Capabilities | null): void {
    const isNews = !this.current.value || !deepEqual(recorded, this.recorded);
    const { greeting } = this;
    const fitsRobot =
      !greeting?.connection.isOpen || (!!greeting.id && greeting.id === recorded?.id);
    this.recorded = recorded;
    if (recorded && isNews && fitsRobot) {
      this.current.set(recorded);
    }
  }

  handleGreeting(
    connection: Connection,
    unlocked: RobotReply<'unlocked'>,
    backendIsUp: boolean,
  ): void {
    const { capabilities, capabilitiesId: id } = unlocked;
    this.greeting = { connection, id };
    const known = [this.current.value, this.recorded].find(lists => !!id && lists?.id === id);
    const lists = capabilities ?? known ?? null;
    this.current.set(lists);
    if (lists) {
      return;
    }
    if (backendIsUp && unlocked.report.status.wifi?.ssid) {
      // The backend is getting the lists over Wi-Fi, which is much quicker.
      const cancel = this.clock.after(RECORD_WAIT_MS, () => this.fetch(connection));
      connection.closeReason.subscribe(cancel);
    } else {
      this.fetch(connection);
    }
  }

  private async fetch(connection: Connection): Promise<void> {
    const isWanted = (): boolean => connection.isOpen && !this.current.value;
    const askPage = async (page: number): Promise<RobotReply<'capabilities'>> => {
      if (!isWanted()) {
        throw new Error('The pages are no longer needed');
      }
      const reply = await connection.request({ type: 'capabilities', id: requestId(), page }, [
        'capabilities',
      ]);
      this.progress.set(reply.pages ? (page + 1) / reply.pages : 0);
      return reply;
    };
    for (let tries = 0; tries < FETCH_TRIES && isWanted(); tries += 1) {
      const fetched = await fetchCapabilities(askPage).catch(ignore);
      if (fetched) {
        this.current.set(fetched);
      }
    }
    this.progress.set(null);
    // The backend's copy is better than no list at all.
    if (!this.current.value && this.greeting?.connection === connection) {
      this.greeting.fetchEnded = true;
      this.current.set(this.recorded);
    }
  }
}
