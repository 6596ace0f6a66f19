/** The phone's Bluetooth radio: its state, scans and connections. */
import { Platform } from 'react-native';
import { BleManager, ScanMode, State } from 'react-native-ble-plx';
import { SERVICE_UUID } from '../../../protocol/bluetooth';
import { systemClock } from '../../../protocol/clock';
import { oneAtATime } from '../../../protocol/oneAtATime';
import { requireBluetoothPermission } from '../../platform/permissions';
import { Cell } from '../../utils/Cell';
import { ignore, Problem, type ProblemCode } from '../../utils/problem';
import { onAbort, pause, stopIfAborted, until } from '../../utils/waiting';
import { bleProblem } from './bleProblems';
import { Connection } from './Connection';

export type Sighting = { peripheralId: string; name: string; rssi: number };

export type ScanRequest = {
  ms: number;
  signal: AbortSignal;
  /** A scan that the owner did not ask for leaves some of Android's allowance for one they do. */
  unattended?: boolean;
  /** Returns true to end the scan early. */
  onSighting: (sighting: Sighting) => boolean | void;
};

const STATE_PROBLEMS: Partial<Record<State, ProblemCode>> = {
  [State.Unauthorized]: 'permission_blocked',
  [State.Unsupported]: 'bluetooth_unsupported',
};
const POWER_ON_MS = 5000;
const CONNECT_MS = 8000;
const CONNECT_TRIES = 3;
const CONNECT_PAUSE_MS = 300;
const LARGEST_MTU = 517;
// Android fails a sixth scan within 30 s.
const SCAN_WINDOW_MS = 31_000;
const SCANS_ALLOWED = { attended: 5, unattended: 3 };

export class Radio {
  readonly state = new Cell<State>(State.Unknown);
  private lazyManager?: BleManager;
  private scanStarts: number[] = [];
  private readonly scanInTurn = oneAtATime();
  private readonly connectInTurn = oneAtATime();
  private readonly connections = new Map<string, Connection>();

  /** Creating the manager raises the permission prompt on iOS, so it waits until it is needed. */
  private get manager(): BleManager {
    if (!this.lazyManager) {
      this.lazyManager = new BleManager();
      this.lazyManager.onStateChange(state => this.state.set(state));
    }
    return this.lazyManager;
  }

  /** Rejects with the reason if Bluetooth cannot be used now. */
  async require(permission: 'ask' | 'check', signal: AbortSignal): Promise<void> {
    await requireBluetoothPermission(permission);
    stopIfAborted(signal);
    this.state.set(await this.manager.state());
    const known = (state: State): boolean => state !== State.Unknown && state !== State.Resetting;
    const state = await until(this.state, known, POWER_ON_MS, signal);
    if (state !== State.PoweredOn) {
      throw new Problem(STATE_PROBLEMS[state] ?? 'bluetooth_off');
    }
  }

  scan({ ms, signal, unattended, onSighting }: ScanRequest): Promise<void> {
    return this.scanInTurn(async () => {
      await this.awaitScanAllowance(SCANS_ALLOWED[unattended ? 'unattended' : 'attended'], signal);
      let problem: Problem | undefined;
      await pause(ms, signal, end => {
        const fail = (error: unknown): void => {
          problem = bleProblem(error, 'scan_failed');
          end();
        };
        this.manager
          .startDeviceScan([SERVICE_UUID], { scanMode: ScanMode.LowLatency }, (error, device) => {
            if (!device) {
              return fail(error);
            }
            // `name` comes from the system's cache, and `localName` from the advertisement.
            const name = device.localName ?? device.name ?? '';
            return (
              onSighting({ peripheralId: device.id, name, rssi: device.rssi ?? -127 }) && end()
            );
          })
          .catch(fail);
        const unwatch = this.state.watch(() => fail(new Problem('bluetooth_off')));
        return () => {
          unwatch();
          this.manager.stopDeviceScan().catch(ignore);
        };
      });
      if (problem) {
        throw problem;
      }
    });
  }

  connect(peripheralId: string, signal: AbortSignal): Promise<Connection> {
    return this.connectInTurn(async () => {
      // The system keeps one connection for each robot: the end of the last would end this one.
      await this.connections.get(peripheralId)?.released;
      for (let tries = 1; ; tries += 1) {
        stopIfAborted(signal);
        try {
          const connection = await this.open(peripheralId, signal);
          this.connections.set(peripheralId, connection);
          return connection;
        } catch (error) {
          await this.manager.cancelDeviceConnection(peripheralId).catch(ignore);
          // Android's GATT 133 and its like pass; anything with a name of its own does not.
          const problem = bleProblem(error, 'disconnected');
          if (problem.code !== 'disconnected' || tries === CONNECT_TRIES) {
            throw problem;
          }
          await pause(CONNECT_PAUSE_MS, signal);
        }
      }
    });
  }

  shutDown(): void {
    this.connections.forEach(connection => connection.close());
    this.lazyManager?.destroy().catch(ignore);
  }

  private async open(id: string, signal: AbortSignal): Promise<Connection> {
    const { manager } = this;
    const forgetAbort = onAbort(signal, () => manager.cancelDeviceConnection(id).catch(ignore));
    try {
      await manager.connectToDevice(id, { timeout: CONNECT_MS });
      // Android stays at 23 until asked, and iOS tells its MTU only after discovery.
      const asked = await manager.requestMTUForDevice(id, LARGEST_MTU).catch(ignore);
      const discovered = await manager.discoverAllServicesAndCharacteristicsForDevice(id);
      stopIfAborted(signal);
      return new Connection(manager, id, Math.max(asked?.mtu ?? 0, discovered.mtu));
    } finally {
      forgetAbort();
    }
  }

  private async awaitScanAllowance(allowed: number, signal: AbortSignal): Promise<void> {
    const blocking = Platform.OS === 'android' ? this.scanStarts.at(-allowed) : undefined;
    const waitMs = blocking === undefined ? 0 : blocking + SCAN_WINDOW_MS - systemClock.now();
    if (waitMs > 0) {
      await pause(waitMs, signal);
    }
    stopIfAborted(signal);
    this.scanStarts = [...this.scanStarts, systemClock.now()].slice(-SCANS_ALLOWED.attended);
  }
}
