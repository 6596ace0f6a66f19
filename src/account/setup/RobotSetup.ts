/** Shares Bluetooth between the active robot, adding a new one, and changing Wi-Fi. */
import type { WifiCredentials } from '../../../protocol/input';
import { deleteSettingsToRestore } from '../../api/routes';
import type { BluetoothConnector } from '../../robot/bluetooth/BluetoothConnector';
import type { RobotSession } from '../../robot/RobotSession';
import { Observable, subscribeAll } from '../../utils/Observable';
import { codeOf, ignore } from '../../utils/problem';
import { taskKey } from '../tasks/types';
import type { OwnerKeys } from '../OwnerKeys';
import { NetworkScan } from './NetworkScan';
import { Pairing, type PairingOptions, type PairingPorts, type PairingState } from './Pairing';
import { restoreSettings } from './restoreSettings';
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
  private readonly restoring = new WeakSet<RobotSession>();
  private stopped = false;

  constructor(private readonly ports: Ports) {}

  start(): void {
    const { sessions, keys } = this.ports;
    subscribeAll([sessions.active, keys.byDevice, this.pairingState], () => this.chooseTarget());
    sessions.all.subscribe(() => this.startRestores());
    this.chooseTarget();
    this.startRestores();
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

  private startRestores(): void {
    for (const robot of this.ports.sessions.all.value) {
      if (robot.device.value.settingsToRestore && !this.restoring.has(robot)) {
        this.restoring.add(robot);
        restoreSettings(robot, () => this.reportRestored(robot).catch(ignore));
      }
    }
  }

  /** It is safe to repeat, and the owner need not hear of it. */
  private async reportRestored({ id, device }: RobotSession): Promise<void> {
    const { backend } = this.ports;
    for (let failures = 0; ; failures += 1) {
      const request = deleteSettingsToRestore(backend.call, id, device.value.binding);
      const problem = await request.then(() => null, codeOf);
      if (!problem || problem === 'not_found') {
        return;
      }
      await backend.waitToRetry(failures);
    }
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
