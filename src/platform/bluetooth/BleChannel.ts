/** One ble-plx connection to a robot. */
import { Buffer } from 'buffer';
import { Platform } from 'react-native';
import { ConnectionPriority, type BleManager, type Subscription } from 'react-native-ble-plx';
import { NOTIFY_UUID, SERVICE_UUID, WRITE_UUID } from '../../../protocol/bluetooth';
import { systemClock, type Cancel } from '../../../protocol/clock';
import { Observable } from '../../utils/Observable';
import { ignore, Problem } from '../../utils/problem';
import { toProblem } from './bleErrors';
import type { BluetoothChannel, ChannelListener } from './BluetoothAdapter';

// High priority costs both batteries, so it ends this long after the last write.
const HIGH_PRIORITY_MS = 10_000;

export class BleChannel implements BluetoothChannel {
  /** True once the system has let go of the robot. */
  readonly released = new Observable(false);
  private listener?: ChannelListener;
  private subscriptions: Subscription[] = [];
  private closed = false;
  private cancelPriorityTimer?: Cancel;

  constructor(
    private readonly manager: BleManager,
    readonly peripheralId: string,
    readonly mtu: number,
  ) {}

  listen(listener: ChannelListener): void {
    const { manager, peripheralId } = this;
    this.listener = listener;
    // Android runs operations in order, and the subscription may wait long for a passkey.
    this.raisePriority();
    this.subscriptions = [
      manager.onDeviceDisconnected(peripheralId, error => this.end(error)),
      manager.monitorCharacteristicForDevice(
        peripheralId,
        SERVICE_UUID,
        NOTIFY_UUID,
        (error, packet) => {
          if (error) {
            this.end(error);
          } else {
            listener.onPacket(Buffer.from(packet?.value ?? '', 'base64'));
          }
        },
      ),
    ];
  }

  async write(packet: Buffer): Promise<void> {
    this.raisePriority();
    try {
      await this.manager.writeCharacteristicWithResponseForDevice(
        this.peripheralId,
        SERVICE_UUID,
        WRITE_UUID,
        packet.toString('base64'),
      );
    } catch (error) {
      throw toProblem(error, 'disconnected');
    }
  }

  close(): void {
    this.end(new Problem('disconnected'));
  }

  private async end(error: unknown): Promise<void> {
    if (this.closed) {
      return;
    }
    this.closed = true;
    this.cancelPriorityTimer?.();
    this.subscriptions.forEach(subscription => subscription.remove());
    this.listener?.onClosed(toProblem(error, 'disconnected'));
    await this.manager.cancelDeviceConnection(this.peripheralId).catch(ignore);
    this.released.set(true);
  }

  /** Android's high priority shortens the connection interval. iOS has no such setting. */
  private raisePriority(): void {
    if (Platform.OS !== 'android' || this.closed) {
      return;
    }
    if (this.cancelPriorityTimer) {
      this.cancelPriorityTimer();
    } else {
      this.requestPriority(ConnectionPriority.High);
    }
    this.cancelPriorityTimer = systemClock.after(HIGH_PRIORITY_MS, () => {
      this.cancelPriorityTimer = undefined;
      this.requestPriority(ConnectionPriority.Balanced);
    });
  }

  private requestPriority(priority: ConnectionPriority): void {
    this.manager.requestConnectionPriorityForDevice(this.peripheralId, priority).catch(ignore);
  }
}
