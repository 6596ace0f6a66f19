/** The Wi-Fi networks that a robot sees, for the form that is open. */
import type { Network } from '../../../protocol/bluetooth';
import { requestId } from '../../robot/requestId';
import { observableData } from '../../utils/Observable';
import { codeOf, type ProblemCode } from '../../utils/problem';
import type { GetConnection } from './wifi';

export type NetworkScanState = {
  /** Strongest first, each name once. Null until the robot has answered. */
  networks: Network[] | null;
  scanning: boolean;
  problem: ProblemCode | null;
};

export const NO_NETWORK_SCAN: NetworkScanState = { networks: null, scanning: false, problem: null };

export class NetworkScan {
  readonly state = observableData(NO_NETWORK_SCAN);
  private control = new AbortController();

  async scan(getConnection: GetConnection): Promise<void> {
    this.control.abort();
    this.control = new AbortController();
    const { signal } = this.control;
    this.state.update({ scanning: true, problem: null });
    const result = await getConnection(signal)
      .then(connection => connection.request({ type: 'wifi_scan', id: requestId() }, ['networks']))
      .catch(codeOf);
    if (signal.aborted) {
      return;
    }
    if (typeof result === 'string') {
      this.state.update({ scanning: false, problem: result });
      return;
    }
    const sorted = [...result.networks].sort((a, b) => b.rssi - a.rssi);
    const networks = sorted.filter(
      ({ ssid }, index) => ssid && index === sorted.findIndex(other => other.ssid === ssid),
    );
    this.state.update({ scanning: false, networks });
  }

  clearProblem(): void {
    this.state.update({ problem: null });
  }

  reset(): void {
    this.control.abort();
    this.state.set(NO_NETWORK_SCAN);
  }
}
