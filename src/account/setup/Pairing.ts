/** Adding a robot, or setting one up again. Every step can be retried. */
import type { Cancel } from '../../../protocol/clock';
import { SCAN_MS } from '../../../protocol/limits';
import type { BackendConnection } from '../../api/BackendConnection';
import { postDevice } from '../../api/routes';
import type { ScanResult } from '../../platform/bluetooth/BluetoothAdapter';
import type { BluetoothConnector } from '../../robot/bluetooth/BluetoothConnector';
import {
  connectAndIdentify,
  type BluetoothPorts,
  type IdentifiedConnection,
} from '../../robot/bluetooth/handshake';
import { RobotFinder } from '../../robot/bluetooth/RobotFinder';
import type { RobotSession } from '../../robot/RobotSession';
import { observableData, subscribeAll } from '../../utils/Observable';
import { codeOf, ignore, Problem, type ProblemCode } from '../../utils/problem';
import { throwIfAborted } from '../../utils/waiting';
import type { AccountStore } from '../AccountStore';
import type { RobotSessions } from '../RobotSessions';
import type { Tasks } from '../tasks/Tasks';
import { taskKey } from '../tasks/types';
import type { WriteQueue } from '../tasks/WriteQueue';
import type { Toasts } from '../Toasts';
import { applyPhoneLanguage } from './phoneLanguage';
import { withScanResult } from './scanResults';
import { SetupLink } from './SetupLink';
import { isLinkProblem, joinKey, type WifiTarget } from './wifi';

export type PairingStep = 'permission' | 'scan' | 'connect' | 'wifi' | 'bind' | 'name' | 'done';

export type PairingState = {
  step: PairingStep;
  busy: boolean;
  /** Why the step failed or, while it is busy, what it is waiting for. */
  problem: ProblemCode | null;
  scanResults: ScanResult[];
  serial: string | null;
  /** The name of the account's own robot, while that is the one being set up. */
  againName: string | null;
  joinedWifi: boolean;
  deviceId: string | null;
  /** The language that a new robot was given, and the one that it came with. */
  languages: string[];
};

export type PairingOptions = {
  phoneLocale: string;
  againDeviceId?: string;
  /** The owner has agreed to reset that robot even if it works. */
  resetConfirmed?: boolean;
};

export type PairingPorts = BluetoothPorts & {
  backend: BackendConnection;
  store: AccountStore;
  sessions: RobotSessions;
  tasks: Tasks;
  writes: WriteQueue;
  toasts: Toasts;
  connector: BluetoothConnector;
  defaultName: (serial: string) => string;
};

/** The owner puts these right in the phone's settings, and setup then goes on by itself. */
const FIXED_IN_SETTINGS: (ProblemCode | null)[] = [
  'permission_denied',
  'permission_blocked',
  'bluetooth_off',
  'stale_pairing',
  'keeps_dropping',
];

export class Pairing {
  readonly state = observableData<PairingState>({
    step: 'permission',
    busy: true,
    problem: null,
    scanResults: [],
    serial: null,
    againName: null,
    joinedWifi: false,
    deviceId: null,
    languages: [],
  });
  /** Aborted when the owner starts over or leaves. */
  private attempt = new AbortController();
  /** Connects to the robot that was chosen. */
  private reach!: (signal: AbortSignal) => Promise<IdentifiedConnection>;
  private link?: SetupLink;
  private readonly unsubscribe: Cancel;

  constructor(
    private readonly ports: PairingPorts,
    private readonly options: PairingOptions,
  ) {
    this.unsubscribe = subscribeAll([ports.bluetooth.state, ports.foreground], () => {
      if (ports.foreground.value && FIXED_IN_SETTINGS.includes(this.state.value.problem)) {
        this.retry('check');
      }
    });
  }

  get wifiTarget(): WifiTarget | undefined {
    const onJoined = (): void => {
      this.state.update({ joinedWifi: true });
      this.bind();
    };
    return (
      this.link && { robotName: this.robotName, getConnection: this.link.getConnection, onJoined }
    );
  }

  start(): void {
    const robot = this.ports.sessions.find(this.options.againDeviceId);
    if (!robot) {
      this.search();
      return;
    }
    const { serial, name } = robot.device.value;
    const finder = new RobotFinder(this.ports, serial);
    // If the last peripheral id fails, the finder's second try is a scan.
    this.reach = signal =>
      finder.connect(robot.remembered.value.peripheralId, signal).catch(error => {
        if (codeOf(error) !== 'out_of_reach') {
          throw error;
        }
        return finder.connect(undefined, signal);
      });
    this.state.update({ serial, againName: name });
    this.connect('ask');
  }

  search(permission: 'ask' | 'check' = 'ask'): void {
    const { bluetooth } = this.ports;
    this.startOver();
    this.state.update({ scanResults: [], serial: null, againName: null });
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
    this.reach = signal => connectAndIdentify(this.ports, peripheralId, signal);
    this.connect('check');
  }

  /** Once it is sent, the bind goes on even if the owner leaves, and a toast tells its outcome. */
  bind(): void {
    const { clock, sessions, tasks, writes, toasts } = this.ports;
    const { link, ownRobot, robotName: name } = this;
    if (!link) {
      return;
    }
    const { serial } = link.identified.identity;
    const settings = ownRobot?.settings.confirmed.value ?? undefined;
    const body = { serial, name, proof: link.proof, settings };
    const key = taskKey('bind', serial);
    const label = { name: 'bind', robotName: name } as const;
    tasks.cancel(joinKey(null));
    tasks.clearOutcome(key);
    this.runStep('bind', async signal => {
      // If another phone has taken the robot over, its Wi-Fi is gone. Being out of reach is no bar.
      if ((await link.connect().catch(codeOf)) === 'bad_ticket') {
        throw new Problem('bad_ticket');
      }
      throwIfAborted(signal);
      tasks.run({
        key,
        label,
        perform: task =>
          writes.send(task, call => postDevice(call, body), { waitsForConnection: true }),
        announce: ({ deviceId, created }) => {
          if (!signal.aborted) {
            this.handOver(created ? 'name' : 'done', deviceId, link);
          }
          if (!created) {
            toasts.showNews(taskKey('bind', deviceId), name, 'setUpAgain');
            return;
          }
          if (signal.aborted) {
            toasts.show({ key, kind: 'task', label, outcome: 'done' });
          }
          applyPhoneLanguage(clock, sessions.find(deviceId), this.options.phoneLocale).then(
            languages => this.state.update({ languages }),
          );
        },
      });
    });
  }

  retry(permission: 'ask' | 'check' = 'ask'): void {
    const { step, problem, serial } = this.state.value;
    const bindProblem = this.ports.tasks.states.value[taskKey('bind', serial ?? '')]?.problem;
    if (step === 'permission' || step === 'scan') {
      this.search(permission);
    } else if (step === 'wifi' && isLinkProblem(problem)) {
      this.link?.connect();
    } else if (step === 'bind' && !problem && bindProblem !== 'invalid_proof') {
      this.bind();
    } else {
      this.connect(permission);
    }
  }

  /** Stops the scan and frees the connection. */
  close(): void {
    this.unsubscribe();
    this.startOver();
  }

  /** The robot being set up, if it is on the account already. */
  private get ownRobot(): RobotSession | undefined {
    const { serial } = this.state.value;
    return this.ports.sessions.all.value.find(({ device }) => device.value.serial === serial);
  }

  private get robotName(): string {
    return this.state.value.againName ?? this.ports.defaultName(this.state.value.serial ?? '');
  }

  private connect(permission: 'ask' | 'check'): void {
    const { ports, state } = this;
    this.startOver();
    this.runStep('connect', async signal => {
      await ports.bluetooth.ensureReady(permission, signal);
      const link = new SetupLink(ports, await this.reach(signal), signal);
      const { serial } = link.identified.identity;
      this.link = link;
      state.update({ serial });
      link.problem.subscribe(problem => {
        if (this.link === link && state.value.step !== 'bind') {
          state.update({ problem });
        }
      });
      const working = await link.getTicket(
        !!this.options.resetConfirmed && !!state.value.againName,
      );
      if (working) {
        await ports.store.refresh();
        throwIfAborted(signal);
        ports.toasts.showNews(taskKey('bind', serial), working.name, 'alreadyYours');
        this.handOver('done', working.id, link);
        return;
      }
      state.update({ againName: this.ownRobot?.device.value.name ?? null });
      await link.connect();
      throwIfAborted(signal);
      state.update({ step: 'wifi' });
      link.keepConnected(() => state.value.step === 'wifi').catch(ignore);
    });
  }

  private async runStep(
    step: PairingStep,
    work: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    const { signal } = this.attempt;
    this.state.update({ step, busy: true, problem: null });
    const problem = await work(signal).then(() => null, codeOf);
    if (!signal.aborted) {
      this.state.update({ busy: false, problem });
    }
  }

  private handOver(step: 'name' | 'done', deviceId: string, link: SetupLink): void {
    this.link = undefined;
    this.ports.sessions.select(deviceId);
    this.ports.connector.adopt(link.identified);
    this.state.update({ step, deviceId, againName: null });
  }

  private startOver(): void {
    this.attempt.abort();
    this.attempt = new AbortController();
    this.ports.tasks.cancel(joinKey(null));
    this.link?.identified.connection.close();
    this.link = undefined;
    this.state.update({ joinedWifi: false });
  }
}
