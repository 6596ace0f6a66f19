/** Unbinds a robot: the backend first, then a reset over Bluetooth if the robot is near. */
import { ROLLBACK_MS } from '../../protocol/limits';
import { deleteDevice } from '../api/routes';
import { requestId } from '../robot/requestId';
import type { RobotSession } from '../robot/RobotSession';
import type { AccountStore } from './AccountStore';
import type { RobotSessions } from './RobotSessions';
import type { Tasks } from './tasks/Tasks';
import { taskKey } from './tasks/types';
import type { WriteQueue } from './tasks/WriteQueue';
import type { News, Toasts } from './Toasts';

type Ports = {
  store: AccountStore;
  sessions: RobotSessions;
  tasks: Tasks;
  writes: WriteQueue;
  toasts: Toasts;
};

/** Resolves true if the robot was near and confirmed the reset. */
export async function resetOverBluetooth({ connection }: RobotSession): Promise<boolean> {
  const message = { type: 'factory_reset', id: requestId() } as const;
  return !!(await connection.value
    ?.request(message, ['reset_done'], ROLLBACK_MS)
    .catch(() => null));
}

/** By serial, since a robot that is added again has a new id. */
const newsKey = (serial: string): string => `left/${serial}`;

export class Unbinding {
  /** For each robot that has left while this phone was unbinding it. */
  private readonly resets = new Map<string, Promise<boolean>>();

  constructor(private readonly ports: Ports) {
    const { store, sessions, toasts } = ports;
    sessions.onRemoved = robot => this.handleRemoved(robot);
    store.data.subscribe(() =>
      store.devices.forEach(({ serial }) => toasts.dismiss(newsKey(serial))),
    );
  }

  unbind(robot: RobotSession): void {
    const { tasks, writes } = this.ports;
    const { id } = robot;
    tasks.run({
      key: taskKey('unbind', id),
      label: { name: 'unbind', robotName: robot.device.value.name },
      perform: async task => {
        const resetOverWifi = await writes
          .send(task, call => deleteDevice(call, id), { waitsForConnection: true })
          .then(
            ({ robotReset }) => robotReset,
            // If another phone got there first, the robot is unbound all the same.
            error => (this.resets.has(id) ? false : Promise.reject(error)),
          );
        return resetOverWifi || this.resets.get(id);
      },
      announce: wasReset => this.announce(robot, wasReset ? 'unbound' : 'unboundNotReset'),
    });
  }

  private async handleRemoved(robot: RobotSession): Promise<void> {
    const { tasks, toasts } = this.ports;
    const key = taskKey('unbind', robot.id);
    const isOwnDoing = tasks.isUnderWay(key);
    toasts.dismissAbout(robot.id);
    if (isOwnDoing) {
      this.resets.set(robot.id, resetOverBluetooth(robot));
    }
    // A confirmed reset leaves nothing to wait for, even if the backend's reply never comes.
    if (!isOwnDoing || (await this.resets.get(robot.id))) {
      tasks.cancel(key);
      this.announce(robot, isOwnDoing ? 'unbound' : 'removed');
    }
  }

  private announce({ device }: RobotSession, news: News): void {
    this.ports.toasts.showNews(newsKey(device.value.serial), device.value.name, news);
  }
}
