/** Chooses the link for each command: Bluetooth if it is connected, and else Wi-Fi. */
import type { Clock } from '../../protocol/clock';
import type { Ack, Command } from '../../protocol/commands';
import type { Presence } from '../../protocol/sockets';
import type { BackendStatus } from '../api/BackendConnection';
import type { Observable } from '../utils/Observable';
import { codeOf, ignore, type ProblemCode } from '../utils/problem';
import type { Connection } from './bluetooth/Connection';
import type { SendCommand } from './settings/Delivery';

type Ports = {
  clock: Clock;
  connection: Observable<Connection | null>;
  presence: Observable<Presence | null>;
  backendStatus: Observable<BackendStatus>;
  sendCommand: (command: Command) => Promise<Ack>;
  onAck: (ack: Ack) => void;
  onFailure: (command: Command, reason: ProblemCode) => void;
};

/** Bluetooth can go silent without disconnecting. The robot runs an id once, so a copy is safe. */
const WIFI_COPY_AFTER_MS = 400;

export class CommandRouter {
  private readonly copiedActionIds = new Set<string>();

  constructor(private readonly ports: Ports) {}

  readonly send: SendCommand = (command, isWanted) => {
    const { clock, connection, presence, backendStatus, sendCommand, onFailure } = this.ports;
    const backend = backendStatus.value;
    if (connection.value) {
      connection.value.expectReply();
      connection.value.send(command, isWanted);
      clock.after(WIFI_COPY_AFTER_MS, () => isWanted() && this.sendCopy(command));
    } else if (presence.value?.online) {
      sendCommand(command).then(this.receive, error => onFailure(command, codeOf(error)));
    } else if (backend === 'up') {
      onFailure(command, 'robot_offline');
    } else {
      onFailure(command, backend === 'no_network' ? backend : 'unreachable');
    }
  };

  /** Takes an acknowledgement from either link. */
  readonly receive = (ack: Ack): void => {
    // The other copy may have run before the restart, so the command must not be sent afresh.
    const isInDoubt = ack.result === 'wrong_boot' && this.copiedActionIds.has(ack.id);
    this.ports.onAck(isInDoubt ? { ...ack, result: null } : ack);
  };

  /** A copy that fails says nothing about the command, which Bluetooth may still deliver. */
  private sendCopy(command: Command): void {
    if (this.ports.presence.value?.online) {
      if (command.type === 'act') {
        this.copiedActionIds.add(command.id);
      }
      this.ports.sendCommand(command).then(this.receive, ignore);
    }
  }
}
