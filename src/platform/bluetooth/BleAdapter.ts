/** The phone's Bluetooth through ble-plx: its state, scans and connections. */
import { Platform } from 'react-native';
import { BleManager, ScanMode, State } from 'react-native-ble-plx';
import { SERVICE_UUID } from '../../../protocol/bluetooth';
import { systemClock } from '../../../protocol/clock';
import { ROLLBACK_MS } from '../../../protocol/limits';
import { oneAtATime } from '../../../protocol/oneAtATime';
import { Observable } from '../../utils/Observable';
import { ignore, Problem, type ProblemCode } from '../../utils/problem';
import { onAbort, throwIfAborted, wait } from '../../utils/waiting';
import { requireBluetoothPermission } from '../permissions';
import { BleChannel } from './BleChannel';
import { toProblem } from './bleErrors';
import type { BluetoothAdapter, BluetoothChannel, ScanOptions } from './BluetoothAdapter';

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
const MAX_SCANS = 5;
const MAX_AUTOMATIC_SCANS = 3;

export class BleAdapter implements BluetoothAdapter {
  readonly state = new Observable<State>(State.Unknown);
  readonly dropsOnStalePairing = Platform.OS === 'android';
  private lazyManager?: BleManager;
  private scanStarts: number[] = [];
  private readonly scanQueue = oneAtATime();
  private readonly connectQueue = oneAtATime();
  private readonly channels = new Map<string, BleChannel>();

  /** Creating the manager raises the permission prompt on iOS, so it waits until it is needed. */
  private get manager(): BleManager {
    if (!this.lazyManager) {
      this.lazyManager = new BleManager();
      this.lazyManager.onStateChange(state => this.state.set(state));
    }
    return this.lazyManager;
  }

  async ensureReady(permission: 'ask' | 'check', signal: AbortSignal): Promise<void> {
    const { state } = this;
    await requireBluetoothPermission(permission);
    throwIfAborted(signal);
    state.set(await this.manager.state());
    const until = (): boolean => state.value !== State.Unknown && state.value !== State.Resetting;
    await wait(systemClock, { signal, ms: POWER_ON_MS, watching: [state], until });
    if (state.value !== State.PoweredOn) {
      throw new Problem(STATE_PROBLEMS[state.value] ?? 'bluetooth_off');
    }
  }

  scan({ ms, signal, automatic, onResult }: ScanOptions): Promise<void> {
    return this.scanQueue(async () => {
      await this.waitForScanAllowance(automatic ? MAX_AUTOMATIC_SCANS : MAX_SCANS, signal);
      const failure = new Observable<Problem | null>(null);
      const fail = (error: unknown): void => failure.set(toProblem(error, 'scan_failed'));
      const unsubscribe = this.state.subscribe(() => fail(new Problem('bluetooth_off')));
      this.manager
        .startDeviceScan([SERVICE_UUID], { scanMode: ScanMode.LowLatency }, (error, device) => {
          if (device) {
            // `name` comes from the system's cache, and `localName` from the advertisement.
            const name = device.localName ?? device.name ?? '';
            onResult({ peripheralId: device.id, name, rssi: device.rssi ?? -127 });
          } else {
            fail(error);
          }
        })
        .catch(fail);
      try {
        await wait(systemClock, { signal, ms, watching: [failure], until: () => !!failure.value });
      } finally {
        unsubscribe();
        this.manager.stopDeviceScan().catch(ignore);
      }
      if (failure.value) {
        throw failure.value;
      }
    });
  }

  connect(peripheralId: string, signal: AbortSignal): Promise<BluetoothChannel> {
    return this.connectQueue(async () => {
      await this.releaseEarlier(peripheralId, signal);
      for (let tries = 1; ; tries += 1) {
        throwIfAborted(signal);
        try {
          return await this.open(peripheralId, signal);
        } catch (error) {
          await this.manager.cancelDeviceConnection(peripheralId).catch(ignore);
          if (this.state.value === State.PoweredOff) {
            throw new Problem('bluetooth_off');
          }
          // Errors with no known cause, such as Android's GATT 133, usually pass on a retry.
          const problem = toProblem(error, 'disconnected');
          if (problem.code !== 'disconnected' || tries === CONNECT_TRIES) {
            throw problem;
          }
          await wait(systemClock, { signal, ms: CONNECT_PAUSE_MS });
        }
      }
    });
  }

  destroy(): void {
    this.channels.forEach(channel => channel.close());
    this.lazyManager?.destroy().catch(ignore);
  }

  /** The system keeps one connection for each robot, so closing an earlier one would end the new. */
  private async releaseEarlier(peripheralId: string, signal: AbortSignal): Promise<void> {
    const earlier = this.channels.get(peripheralId);
    if (earlier) {
      const { released } = earlier;
      const release = {
        signal,
        ms: ROLLBACK_MS,
        watching: [released],
        until: () => released.value,
      };
      // It may be finishing a change.
      await wait(systemClock, release);
      earlier.close();
      await wait(systemClock, release);
    }
  }

  private async open(id: string, signal: AbortSignal): Promise<BleChannel> {
    const { manager } = this;
    const forgetAbort = onAbort(signal, () => manager.cancelDeviceConnection(id).catch(ignore));
    try {
      await manager.connectToDevice(id, { timeout: CONNECT_MS });
      // Android stays at 23 until asked, and iOS tells its MTU only after discovery.
      const asked = await manager.requestMTUForDevice(id, LARGEST_MTU).catch(ignore);
      const discovered = await manager.discoverAllServicesAndCharacteristicsForDevice(id);
      throwIfAborted(signal);
      const channel = new BleChannel(manager, id, Math.max(asked?.mtu ?? 0, discovered.mtu));
      this.channels.set(id, channel);
      channel.released.subscribe(() => {
        if (this.channels.get(id) === channel) {
          this.channels.delete(id);
        }
      });
      return channel;
    } finally {
      forgetAbort();
    }
  }

  private async waitForScanAllowance(allowed: number, signal: AbortSignal): Promise<void> {
    const blocking = Platform.OS === 'android' ? this.scanStarts.at(-allowed) : undefined;
    const ms = blocking === undefined ? 0 : blocking + SCAN_WINDOW_MS - systemClock.now();
    await wait(systemClock, { signal, ms, until: () => ms <= 0 });
    this.scanStarts = [...this.scanStarts, systemClock.now()].slice(-MAX_SCANS);
  }
}
