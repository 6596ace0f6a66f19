/** Unbinds a robot: the backend first, then a reset over Bluetooth if the robot is near. */
import { ROLLBACK_MS } from '../../../protocol/limits';
import type { BackendConnection } from '../../api/BackendConnection';
import { deleteDevice } from '../../api/routes';
import { requestId } from '../../robot/requestId';
import type { RobotSession } from '../../robot/RobotSession';
import { codeOf } from '../../utils/problem';
import type { DeviceList } from '../DeviceList';
import type { RobotSessions } from '../RobotSessions';
import type { Toasts } from '../Toasts';
import type { ActionRunner } from './ActionRunner';
import { actionKey } from './types';

type Ports = {
  backend: BackendConnection;
  deviceList: DeviceList;
  sessions: RobotSessions;
  actions: ActionRunner;
  toasts: Toasts;
};

/** Resolves true if the robot was near and confirmed the reset. */
export async function resetOverBluetooth({ connection }: RobotSession): Promise<boolean> {
  const message = { type: 'factory_reset', id: requestId() } as const;
  return !!(await connection.value
    ?.request(message, ['reset_done'], ROLLBACK_MS)
    .catch(() => null));
}

export class Unbinding {
  /** The robots for which a request has gone out. It may land at any time after a lost reply. */
  private readonly requested = new WeakSet<RobotSession>();
  private readonly hadLink = new WeakSet<RobotSession>();
  private readonly resets = new WeakMap<RobotSession, Promise<boolean>>();

  constructor(private readonly ports: Ports) {
    ports.sessions.onRemoved = robot => this.handleRemoved(robot);
  }

  unbind(robot: RobotSession): void {
    const { actions, backend, deviceList } = this.ports;
    let resetOverWifi: boolean | undefined;
    actions.run({
      key: actionKey('unbind', robot.id),
      label: { name: 'unbind', robotName: robot.device.value.name },
      route: 'backend-wait',
      perform: async () => {
        this.requested.add(robot);
        try {
          resetOverWifi = (await deleteDevice(backend.call, robot.id)).robotReset;
        } catch (error) {
          // A repeat finds the device gone if the first try worked.
          if (codeOf(error) !== 'not_found' && deviceList.find(robot.id)) {
            throw error;
          }
        }
        deviceList.remove(robot.id);
      },
      isDone: () => !deviceList.find(robot.id),
      announce: () => this.announce(robot, resetOverWifi),
    });
  }

  private async handleRemoved(robot: RobotSession): Promise<void> {
    const { actions, toasts } = this.ports;
    const key = actionKey('unbind', robot.id);
    const { name } = robot.device.value;
    if (!this.requested.has(robot)) {
      actions.cancel(key);
      toasts.showNews(key, name, 'removed');
      return;
    }
    if (robot.link !== 'offline') {
      this.hadLink.add(robot);
    }
    const willBeAnnounced = actions.mayHaveWorked(key);
    const reset = resetOverBluetooth(robot);
    this.resets.set(robot, reset);
    // A confirmed reset leaves nothing to wait for, even if the backend's reply never comes.
    if ((await reset) || !willBeAnnounced) {
      actions.cancel(key);
      await this.announce(robot, undefined);
    }
  }

  /** `resetOverWifi` is undefined if the backend's reply was lost. */
  private async announce(robot: RobotSession, resetOverWifi: boolean | undefined): Promise<void> {
    const wasReset = resetOverWifi || (await this.resets.get(robot));
    // A robot that had a link may have reset, with only its answer lost.
    const wasOutOfReach = resetOverWifi === false && !this.hadLink.has(robot);
    const notReset = wasOutOfReach ? 'unboundOutOfReach' : 'unboundResetUnknown';
    const key = actionKey('unbind', robot.id);
    this.ports.toasts.showNews(key, robot.device.value.name, wasReset ? 'unbound' : notReset);
  }
}
