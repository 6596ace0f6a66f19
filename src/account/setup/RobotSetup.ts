/** Shares Bluetooth between the active robot, adding a new one, and changing Wi-Fi. */
import type { Network } from '../../../protocol/bluetooth';
import type { WifiCredentials } from '../../../protocol/input';
import { Observable, subscribeAll } from '../../utils/Observable';
import { codeOf } from '../../utils/problem';
import type { OwnerKeys } from '../OwnerKeys';
import { Pairing, type PairingOptions, type PairingPorts, type PairingState } from './Pairing';
import { joinKey, wifiJoin, wifiScan, type WifiTarget } from './wifi';

export class RobotSetup {
  /** Null while Add device is closed. */
  readonly pairingState = new Observable<PairingState | null>(null);
  pairing: Pairing | null = null;
  private stopped = false;

  constructor(private readonly ports: PairingPorts & { keys: OwnerKeys }) {}

  start(): void {
    const { sessions, keys } = this.ports;
    subscribeAll([sessions.active, keys.byDevice, this.pairingState], () => this.chooseTarget());
    this.chooseTarget();
  }

  stop(): void {
    this.stopped = true;
    this.closePairing();
    this.ports.connector.stop();
  }

  openPairing(options: PairingOptions): void {
    this.closePairing();
    const publish = (): void => this.pairingState.set(this.pairing?.state.value ?? null);
    this.pairing = new Pairing(this.ports, options);
    this.pairing.state.subscribe(publish);
    this.pairing.start();
    publish();
  }

  closePairing(): void {
    this.pairing?.close();
    this.pairing = null;
    this.pairingState.set(null);
  }

  /** A null `deviceId`, here and below, is the robot that is being set up. */
  async scanNetworks(deviceId: string | null): Promise<Network[]> {
    const { signal } = this.ports.backend;
    const scan = async (): Promise<Network[]> =>
      (await this.wifiTarget(deviceId)?.getConnection(signal).then(wifiScan)) ?? [];
    // If the link dropped and is back at once, there is nothing to tell the owner.
    return scan().catch(error =>
      codeOf(error) === 'disconnected' ? scan() : Promise.reject(error),
    );
  }

  joinWifi(deviceId: string | null, credentials: WifiCredentials): void {
    const { tasks, clock } = this.ports;
    const target = this.wifiTarget(deviceId);
    if (target) {
      tasks.run({
        key: joinKey(deviceId),
        label: { name: 'wifi', robotName: target.robotName },
        perform: wifiJoin(clock, target.getConnection, credentials),
        announce: target.onJoined,
      });
    }
  }

  private wifiTarget(deviceId: string | null): WifiTarget | undefined {
    const { sessions, connector, toasts } = this.ports;
    const robot = sessions.find(deviceId);
    if (!robot) {
      return this.pairing?.wifiTarget;
    }
    const robotName = robot.device.value.name;
    return {
      robotName,
      getConnection: signal => connector.waitForConnection(robot, signal),
      onJoined: () => toasts.showNews(joinKey(deviceId), robotName, 'wifiChanged'),
    };
  }

  /** Setup has Bluetooth to itself until its robot is bound. */
  private chooseTarget(): void {
    const { sessions, keys, connector } = this.ports;
    const isTaken = this.stopped || this.pairingState.value?.deviceId === null;
    const robot = isTaken ? null : sessions.active.value;
    connector.setTarget(robot && { robot, key: keys.keyFor(robot.device.value) });
  }
}
