/** Finds one robot. A peripheral id is only a shortcut: the serial that the robot gives decides. */
import { serialSuffix } from '../../../protocol/bluetooth';
import { cancelAll } from '../../utils/Observable';
import { Problem } from '../../utils/problem';
import { onAbort } from '../../utils/waiting';
import { connectAndIdentify, type BluetoothPorts, type IdentifiedConnection } from './handshake';

const SEARCH_MS = 15_000;

export class RobotFinder {
  /** Peripherals whose name fits, but that gave another serial. */
  private readonly otherRobots = new Set<string>();
  private scanNext = false;

  constructor(
    private readonly ports: BluetoothPorts,
    private readonly serial: string,
  ) {}

  /** Tries the last peripheral id first. While the robot is not found, that alternates with a scan. */
  async connect(
    lastId: string | undefined,
    signal: AbortSignal,
    pairedId?: string,
  ): Promise<IdentifiedConnection> {
    const shortcut = this.scanNext || this.otherRobots.has(lastId ?? '') ? undefined : lastId;
    this.scanNext = shortcut !== undefined;
    const peripheralId = shortcut ?? (await this.scan(signal));
    const found = await connectAndIdentify(
      this.ports,
      peripheralId,
      signal,
      peripheralId === pairedId,
    );
    if (found.identity.serial !== this.serial) {
      this.otherRobots.add(peripheralId);
      found.connection.close();
      throw new Problem('out_of_reach');
    }
    this.scanNext = false;
    return found;
  }

  private async scan(signal: AbortSignal): Promise<string> {
    const { bluetooth, foreground } = this.ports;
    const scanning = new AbortController();
    const stop = (): void => scanning.abort();
    const cleanUp = cancelAll([onAbort(signal, stop), foreground.subscribe(stop)]);
    let found: string | undefined;
    try {
      await bluetooth.scan({
        ms: SEARCH_MS,
        signal: scanning.signal,
        automatic: true,
        onResult: ({ name, peripheralId }) => {
          if (name.endsWith(serialSuffix(this.serial)) && !this.otherRobots.has(peripheralId)) {
            found ??= peripheralId;
            stop();
          }
        },
      });
    } catch (error) {
      if (!scanning.signal.aborted) {
        throw error;
      }
    } finally {
      cleanUp();
    }
    if (!found) {
      throw new Problem('out_of_reach');
    }
    return found;
  }
}
