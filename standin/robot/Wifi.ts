/** Joining networks. One is stored only once the backend has been reached through it. */
import type { Network, RobotReply } from '../../protocol/bluetooth';
import type { Cancel, Clock } from '../../protocol/clock';
import { wifiProblem, type WifiCredentials } from '../../protocol/input';
import { REQUEST_MS } from '../../protocol/limits';
import type { Controls } from './controls';
import type { MemoryHost } from './memory';

type Host = MemoryHost & {
  readonly timers: Clock;
  readonly uplink: { syncWithNetwork: () => void; disconnect: () => void };
  broadcast: () => void;
  dropBluetooth: () => void;
};

export type JoinOutcome = RobotReply<'wifi_ok' | 'wifi_fail'>;
type Join = { id: string; outcome?: JoinOutcome; reply: (outcome: JoinOutcome) => void };

const MAX_KNOWN_NETWORKS = 5;

export class Wifi {
  private join?: Join;
  private trial?: { credentials: WifiCredentials; cancel: Cancel };

  constructor(private readonly robot: Host) {}

  /** The stored network that the robot is on, if any is in range. */
  get joined(): WifiCredentials | null {
    return this.robot.memory.knownNetworks.find(known => this.findNetwork(known)) ?? null;
  }

  /** What the status says: null while the Wi-Fi is cut, or no stored network is in range. */
  get ssid(): string | null {
    return this.robot.memory.controls.wifiUp ? (this.joined?.ssid ?? null) : null;
  }

  get hasInternet(): boolean {
    const credentials = this.trial?.credentials ?? this.joined;
    const network = credentials && this.findNetwork(credentials);
    const { wifiUp, powered } = this.robot.memory.controls;
    return powered && wifiUp && !!network && network.internet !== false;
  }

  scan(): Network[] {
    return this.robot.memory.controls.networks.map(({ ssid, password }, index) => ({
      ssid,
      secured: password !== null,
      rssi: -45 - 2 * index,
    }));
  }

  start(id: string, credentials: WifiCredentials, reply: Join['reply']): void {
    this.endTrial();
    this.join = { id, reply };
    if (this.robot.memory.controls.joinFault === 'silent') {
      return;
    }
    const problem = this.problemWith(credentials);
    if (problem) {
      this.finish(problem);
      return;
    }
    this.trial = {
      credentials,
      cancel: this.robot.timers.after(REQUEST_MS, () => this.finish('no_internet')),
    };
    if (this.hasInternet) {
      this.robot.uplink.disconnect();
      this.robot.uplink.syncWithNetwork();
    } else {
      this.finish('no_internet');
    }
  }

  /** Sends the outcome of this join to a new connection, now or when it comes. */
  repeatOutcome(id: string, reply: Join['reply']): void {
    if (this.join?.id !== id) {
      reply({ type: 'wifi_fail', id, reason: 'unknown_join' });
    } else if (this.join.outcome) {
      reply(this.join.outcome);
    } else {
      this.join.reply = reply;
    }
  }

  backendReached(): void {
    if (!this.trial) {
      return;
    }
    const { credentials } = this.trial;
    const others = this.robot.memory.knownNetworks.filter(({ ssid }) => ssid !== credentials.ssid);
    this.robot.remember({ knownNetworks: [credentials, ...others].slice(0, MAX_KNOWN_NETWORKS) });
    if (this.robot.memory.controls.joinFault === 'drop-bluetooth') {
      this.robot.dropBluetooth();
    }
    this.finish(null);
    this.robot.broadcast();
  }

  private problemWith(credentials: WifiCredentials): string | null {
    const { joinFault, networks } = this.robot.memory.controls;
    if (joinFault === 'unknown-reason') {
      return 'dhcp_lease_refused';
    }
    if (wifiProblem(credentials)) {
      return 'invalid';
    }
    if (this.findNetwork(credentials)) {
      return null;
    }
    return networks.some(({ ssid }) => ssid === credentials.ssid) ? 'wrong_password' : 'not_found';
  }

  private finish(failure: string | null): void {
    const join = this.join as Join;
    const { id } = join;
    this.endTrial();
    join.outcome = failure ? { type: 'wifi_fail', id, reason: failure } : { type: 'wifi_ok', id };
    join.reply(join.outcome);
    this.robot.uplink.syncWithNetwork();
  }

  private endTrial(): void {
    this.trial?.cancel();
    this.trial = undefined;
  }

  private findNetwork({
    ssid,
    password,
  }: WifiCredentials): Controls['networks'][number] | undefined {
    return this.robot.memory.controls.networks.find(
      network =>
        network.ssid === ssid && (network.password === null || network.password === password),
    );
  }
}
