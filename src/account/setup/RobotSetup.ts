/** Shares Bluetooth between the active robot, adding a new one, and changing Wi-Fi. */
import type { WifiCredentials } from '../../../protocol/input';
import type { BluetoothConnector } from '../../robot/bluetooth/BluetoothConnector';
import type { RobotSession } from '../../robot/RobotSession';
import { Observable, subscribeAll } from '../../utils/Observable';
import { taskKey } from '../tasks/types';
import type { OwnerKeys } from '../OwnerKeys';
import { NetworkScan } from './NetworkScan';
import { Pairing, type PairingOptions, type PairingPorts, type PairingState } from './Pairing';
import { wifiJoin, type GetConnection } from './wifiJoin';

type Ports = Omit<PairingPorts, 'networkScan' | 'onBound'> & {
  connector: BluetoothConnector;
  keys: OwnerKeys;
};

export class RobotSetup {
  readonly networkScan = new NetworkScan();
  /** Null while Add device is closed. */
  readonly pairingState = new Observable<PairingState | null>(null);
  pairing: Pairing | null = null;
  private stopped = false;

  constructor(private readonly ports: Ports) {}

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
    const { sessions, connector } = this.ports;
    this.closePairing();
    const pairing = new Pairing(
      {
        ...this.ports,
        networkScan: this.networkScan,
        onBound: (deviceId, identified) => {
          sessions.select(deviceId);
          connector.adopt(identified);
        },
      },
      options,
    );
    this.pairing = pairing;
    pairing.state.subscribe(() => this.pairingState.set(this.pairing?.state.value ?? null));
    pairing.start();
    this.pairingState.set(pairing.state.value);
  }

  closePairing(): void {
    this.pairing?.close();
    this.pairing = null;
    this.pairingState.set(null);
  }

  scanNetworks(robot: RobotSession): void {
    this.networkScan.scan(this.connectionTo(robot));
  }

  changeWifi(robot: RobotSession, credentials: WifiCredentials): void {
    const { tasks, clock, toasts } = this.ports;
    const key = taskKey('wifi', robot.id);
    const robotName = robot.device.value.name;
    this.networkScan.clearProblem();
    tasks.run({
      key,
      label: { name: 'wifi', robotName },
      perform: wifiJoin(clock, this.connectionTo(robot), credentials),
      announce: () => toasts.showNews(key, robotName, 'wifiChanged'),
    });
  }

  private connectionTo(robot: RobotSession): GetConnection {
    return signal => this.ports.connector.waitForConnection(robot, signal);
  }

  private chooseTarget(): void {
    const { sessions, keys, connector } = this.ports;
    const robot = this.stopped || this.pairing?.usesBluetooth ? null : sessions.active.value;
    connector.setTarget(robot && { robot, key: keys.keyFor(robot.device.value) });
  }
}
