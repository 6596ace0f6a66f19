/** Joining networks. One is stored only once the backend has been reached through it. */
import type { Network, RobotReply } from '../../protocol/bluetooth';
import type { Cancel } from '../../protocol/clock';
import { wifiProblem, type WifiCredentials } from '../../protocol/input';
import { REQUEST_MS } from '../../protocol/limits';
import type { Controls } from './controls';
import type { StandInRobot } from './StandInRobot';

export type JoinOutcome = RobotReply<'wifi_ok' | 'wifi_fail'>;
type Join = { id: string; outcome?: JoinOutcome; tell: (outcome: JoinOutcome) => void };

const MAX_KNOWN_NETWORKS = 5;

export class Wifi {
  private join?: Join;
  private trial?: { credentials: WifiCredentials; cancel: Cancel };

  constructor(private readonly robot: StandInRobot) {}

  /** The stored network that the robot is on, if any is in range. */
  get joined(): WifiCredentials | null {
    return this.robot.memory.knownNetworks.find(known => this.accepting(known)) ?? null;
  }

  get hasInternet(): boolean {
    const credentials = this.trial?.credentials ?? this.joined;
    const network = credentials && this.accepting(credentials);
    const { wifiUp, powered } = this.robot.controls;
    return powered && wifiUp && !!network && network.internet !== false;
  }

  scan(): Network[] {
    return this.robot.controls.networks.map(({ ssid, password }, index) => ({
      ssid,
      secured: password !== null,
      rssi: -45 - 2 * index,
    }));
  }

  start(id: string, credentials: WifiCredentials, tell: Join['tell']): void {
    this.endTrial();
    this.join = { id, tell };
    const { joinFault, networks } = this.robot.controls;
    if (joinFault === 'silent') {
      return;
    }
    if (joinFault === 'unknown-reason') {
      return this.finish('dhcp_lease_refused');
    }
    if (wifiProblem(credentials)) {
      return this.finish('invalid');
    }
    if (!this.accepting(credentials)) {
      return this.finish(
        networks.some(({ ssid }) => ssid === credentials.ssid) ? 'wrong_password' : 'not_found',
      );
    }
    this.trial = {
      credentials,
      cancel: this.robot.after(REQUEST_MS, () => this.finish('no_internet')),
    };
    if (!this.hasInternet) {
      return this.finish('no_internet');
    }
    this.robot.uplink.hangUp();
    this.robot.uplink.follow();
  }

  /** Sends the outcome of this join to a new connection, now or when it comes. */
  repeatOutcome(id: string, tell: Join['tell']): void {
    if (this.join?.id !== id) {
      tell({ type: 'wifi_fail', id, reason: 'unknown_join' });
    } else if (this.join.outcome) {
      tell(this.join.outcome);
    } else {
      this.join.tell = tell;
    }
  }

  backendReached(): void {
    if (!this.trial) {
      return;
    }
    const { credentials } = this.trial;
    const others = this.robot.memory.knownNetworks.filter(({ ssid }) => ssid !== credentials.ssid);
    this.robot.remember({ knownNetworks: [credentials, ...others].slice(0, MAX_KNOWN_NETWORKS) });
    if (this.robot.controls.joinFault === 'drop-bluetooth') {
      this.robot.dropBluetooth();
    }
    this.finish(null);
  }

  private finish(failure: string | null): void {
    const join = this.join as Join;
    const { id } = join;
    this.endTrial();
    join.outcome = failure ? { type: 'wifi_fail', id, reason: failure } : { type: 'wifi_ok', id };
    join.tell(join.outcome);
    this.robot.uplink.follow();
  }

  private endTrial(): void {
    this.trial?.cancel();
    this.trial = undefined;
  }

  private accepting({ ssid, password }: WifiCredentials): Controls['networks'][number] | undefined {
    return this.robot.controls.networks.find(
      network =>
        network.ssid === ssid && (network.password === null || network.password === password),
    );
  }
}
