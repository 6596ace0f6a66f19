/** Shares Bluetooth between the active robot, adding a new one, and changing Wi-Fi. */
import type { WifiCredentials } from '../../../protocol/input';
import type { BluetoothConnector } from '../../robot/bluetooth/BluetoothConnector';
import type { RobotSession } from '../../robot/RobotSession';
import { Observable, subscribeAll } from '../../utils/Observable';
import { actionKey } from '../actions/types';
import type { OwnerKeys } from '../OwnerKeys';
import type { RobotSessions } from '../RobotSessions';
import { NetworkScan } from './NetworkScan';
import { Pairing, type PairingPorts, type PairingState } from './Pairing';
import { wifiJoin, type GetConnection } from './wifiJoin';

type Ports = Omit<PairingPorts, 'networkScan' | 'onBound'> & {
  connector: BluetoothConnector;
  sessions: RobotSessions;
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

  openPairing(): void {
    const { sessions, connector } = this.ports;
    this.closePairing();
    const pairing = new Pairing({
      ...this.ports,
      networkScan: this.networkScan,
      onBound: (deviceId, identified) => {
        sessions.select(deviceId);
        connector.adopt(identified);
      },
    });
    this.pairing = pairing;
    pairing.state.subscribe(state => this.pairingState.set(state));
    this.pairingState.set(pairing.state.value);
    pairing.search();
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
    const { actions, clock, toasts } = this.ports;
    const key = actionKey('wifi', robot.id);
    const robotName = robot.device.value.name;
    this.networkScan.clearProblem();
    actions.run({
      key,
      label: { name: 'wifi', robotName },
      ...wifiJoin(clock, this.connectionTo(robot), credentials),
      announce: () => toasts.showNews(key, robotName, 'wifiChanged'),
    });
  }

  private connectionTo(robot: RobotSession): GetConnection {
    return signal => this.ports.connector.waitForConnection(robot, signal);
  }

  private chooseTarget(): void {
    const { sessions, keys, connector } = this.ports;
    const robot = this.stopped || this.pairing?.usesBluetooth ? null : sessions.active.value;
    connector.setTarget(robot && { robot, key: keys.byDevice.value[robot.id] });
  }
}
