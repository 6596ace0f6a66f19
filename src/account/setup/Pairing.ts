/** Adding a robot: permission, scan, claim, Wi-Fi and bind. Every step can be tried again. */
import type { Cancel } from '../../../protocol/clock';
import type { PairingBody, PairingReply } from '../../../protocol/http';
import type { WifiCredentials } from '../../../protocol/input';
import { SCAN_MS } from '../../../protocol/limits';
import type { Device } from '../../../protocol/records';
import type { BackendConnection } from '../../api/BackendConnection';
import { postDevice, postPairing } from '../../api/routes';
import type { ScanResult } from '../../platform/bluetooth/BluetoothAdapter';
import {
  connectAndIdentify,
  type BluetoothPorts,
  type IdentifiedConnection,
} from '../../robot/bluetooth/handshake';
import { observableData, subscribeAll } from '../../utils/Observable';
import { codeOf, isConnectivityProblem, Problem, type ProblemCode } from '../../utils/problem';
import { throwIfAborted } from '../../utils/waiting';
import type { ActionRunner } from '../actions/ActionRunner';
import { actionKey } from '../actions/types';
import type { DeviceList } from '../DeviceList';
import type { Toasts } from '../Toasts';
import { ClaimedRobot } from './ClaimedRobot';
import type { NetworkScan } from './NetworkScan';
import { withScanResult } from './scanResults';
import { wifiJoin } from './wifiJoin';

export type PairingStep = 'permission' | 'scan' | 'connect' | 'wifi' | 'bind' | 'name' | 'owned';

export type PairingState = {
  step: PairingStep;
  busy: boolean;
  /** Why the backend cannot be asked for a ticket yet. */
  waitingFor: ProblemCode | null;
  problem: ProblemCode | null;
  scanResults: ScanResult[];
  serial: string | null;
  joinedWifi: boolean;
  deviceId: string | null;
};

export type PairingPorts = BluetoothPorts & {
  backend: BackendConnection;
  deviceList: DeviceList;
  actions: ActionRunner;
  toasts: Toasts;
  networkScan: NetworkScan;
  defaultName: (serial: string) => string;
  /** Hands over the robot, with its connection. */
  onBound: (deviceId: string, identified: IdentifiedConnection) => void;
};

export const SETUP_JOIN_KEY = actionKey('wifi', 'setup');

export class Pairing {
  readonly state = observableData<PairingState>({
    step: 'permission',
    busy: true,
    waitingFor: null,
    problem: null,
    scanResults: [],
    serial: null,
    joinedWifi: false,
    deviceId: null,
  });
  /** Aborted when the owner starts over or leaves. */
  private attempt = new AbortController();
  private peripheralId = '';
  private unclaimed?: IdentifiedConnection;
  private claimed?: ClaimedRobot;
  private readonly unsubscribe: Cancel;

  constructor(private readonly ports: PairingPorts) {
    this.unsubscribe = subscribeAll([ports.bluetooth.state, ports.foreground], () =>
      this.resumeIfFixed(),
    );
  }

  /** Setup has Bluetooth to itself until the robot is bound. */
  get usesBluetooth(): boolean {
    return this.state.value.deviceId === null;
  }

  search(permission: 'ask' | 'check' = 'ask'): void {
    const { bluetooth } = this.ports;
    this.startOver();
    this.state.update({ scanResults: [], serial: null });
    this.runStep('permission', async signal => {
      await bluetooth.ensureReady(permission, signal);
      throwIfAborted(signal);
      this.state.update({ step: 'scan' });
      const onResult = (seen: ScanResult): void =>
        this.state.update({ scanResults: withScanResult(this.state.value.scanResults, seen) });
      await bluetooth.scan({ ms: SCAN_MS, signal, onResult });
      if (this.state.value.scanResults.length === 0) {
        throw new Problem('nothing_found');
      }
    });
  }

  choose(peripheralId: string): void {
    this.startOver();
    this.peripheralId = peripheralId;
    this.runStep('connect', async signal => {
      const identified = await connectAndIdentify(this.ports, peripheralId, signal);
      const { serial, nonce } = identified.identity;
      this.unclaimed = identified;
      this.state.update({ serial });
      const reply = await this.requestTicket({ serial, nonce }, signal);
      if (reply.status === 'owned') {
        this.ports.deviceList.add(reply.device);
        this.ports.toasts.showNews(actionKey('bind', serial), reply.device.name, 'alreadyYours');
        this.handOver('owned', reply.device, identified);
        return;
      }
      this.claimed = new ClaimedRobot(this.ports, identified, reply, signal);
      await this.claimed.getConnection();
      throwIfAborted(signal);
      this.state.update({ step: 'wifi' });
      this.scanNetworks();
    });
  }

  scanNetworks(): void {
    if (this.claimed) {
      this.ports.networkScan.scan(this.claimed.getConnection);
    }
  }

  join(credentials: WifiCredentials): void {
    const { actions, clock, networkScan } = this.ports;
    if (this.claimed) {
      networkScan.clearProblem();
      actions.run({
        key: SETUP_JOIN_KEY,
        label: { name: 'wifi', robotName: this.robotName },
        ...wifiJoin(clock, this.claimed.getConnection, credentials),
        announce: () => {
          this.state.update({ joinedWifi: true });
          this.bind();
        },
      });
    }
  }

  /** Once it is sent, the bind goes on even if the owner leaves, and a toast tells its outcome. */
  bind(): void {
    const { actions, backend, deviceList } = this.ports;
    const { claimed, robotName: name } = this;
    if (!claimed) {
      return;
    }
    const { serial } = claimed.identified.identity;
    const key = actionKey('bind', serial);
    const label = { name: 'bind', robotName: name } as const;
    const bound = (): Device | undefined => deviceList.devices.find(one => one.serial === serial);
    actions.cancel(SETUP_JOIN_KEY);
    actions.clearOutcome(key);
    this.runStep('bind', async signal => {
      // If another phone has taken the robot over, its Wi-Fi is gone. Being out of reach is no bar.
      if ((await claimed.getConnection().catch(codeOf)) === 'bad_ticket') {
        throw new Problem('bad_ticket');
      }
      throwIfAborted(signal);
      actions.run({
        key,
        label,
        route: 'backend-wait',
        perform: async () =>
          deviceList.add(await postDevice(backend.call, { serial, name, proof: claimed.proof })),
        isDone: deviceList.onNewerList(() => !!bound()),
        announce: () => {
          const device = bound();
          if (device && !signal.aborted) {
            this.handOver('name', device, claimed.identified);
          } else {
            this.ports.toasts.show({ key, kind: 'action', label, outcome: 'done' });
          }
        },
      });
    });
  }

  retry(): void {
    const { step, problem, serial } = this.state.value;
    const bindProblem = this.ports.actions.states.value[actionKey('bind', serial ?? '')]?.problem;
    if (step === 'permission' || step === 'scan') {
      this.search();
    } else if (step === 'bind' && !problem && bindProblem !== 'invalid_proof') {
      this.bind();
    } else {
      this.choose(this.peripheralId);
    }
  }

  /** Stops the scan and frees the connection. */
  close(): void {
    this.unsubscribe();
    this.startOver();
  }

  private get robotName(): string {
    return this.ports.defaultName(this.state.value.serial ?? '');
  }

  /** Goes on by itself if the owner has put Bluetooth right in the system's settings. */
  private resumeIfFixed(): void {
    const { step, problem } = this.state.value;
    const isBlocked =
      (step === 'permission' && !!problem) || (step === 'scan' && problem === 'bluetooth_off');
    if (isBlocked && this.ports.foreground.value) {
      this.search('check');
    }
  }

  /** Asking for a ticket changes nothing, so it is simply repeated until the backend answers. */
  private async requestTicket(body: PairingBody, signal: AbortSignal): Promise<PairingReply> {
    const { backend } = this.ports;
    for (;;) {
      const reply = await postPairing(backend.call, body).catch(codeOf);
      throwIfAborted(signal);
      if (typeof reply !== 'string') {
        this.state.update({ waitingFor: null });
        return reply;
      }
      if (!isConnectivityProblem(reply)) {
        throw new Problem(reply);
      }
      this.state.update({ waitingFor: reply });
      await backend.waitToRetry(1, signal);
    }
  }

  private async runStep(
    step: PairingStep,
    work: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    const { signal } = this.attempt;
    this.state.update({ step, busy: true, waitingFor: null, problem: null });
    const problem = await work(signal).then(() => null, codeOf);
    if (!signal.aborted) {
      this.state.update({ busy: false, waitingFor: null, problem });
    }
  }

  private handOver(step: 'name' | 'owned', device: Device, identified: IdentifiedConnection): void {
    this.unclaimed = undefined;
    this.claimed = undefined;
    this.ports.onBound(device.id, identified);
    this.state.update({ step, deviceId: device.id });
  }

  private startOver(): void {
    this.attempt.abort();
    this.attempt = new AbortController();
    this.ports.actions.cancel(SETUP_JOIN_KEY);
    this.ports.networkScan.reset();
    (this.claimed?.identified ?? this.unclaimed)?.connection.close();
    this.unclaimed = undefined;
    this.claimed = undefined;
    this.state.update({ joinedWifi: false });
  }
}
