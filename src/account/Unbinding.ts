/** Unbinds a robot: the backend first, then a reset over Bluetooth if the robot is near. */
import { ROLLBACK_MS } from '../../protocol/limits';
import { deleteDevice } from '../api/routes';
import { requestId } from '../robot/requestId';
import type { RobotSession } from '../robot/RobotSession';
import { codeOf } from '../utils/problem';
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
  private readonly resetOverWifi = new WeakSet<RobotSession>();

  constructor(private readonly ports: Ports) {
    const { store, sessions, toasts } = ports;
    sessions.onRemoved = robot => this.handleRemoved(robot);
    store.data.subscribe(() =>
      store.devices.forEach(({ serial }) => toasts.dismiss(newsKey(serial))),
    );
  }

  unbind(robot: RobotSession): void {
    const { tasks, writes, store } = this.ports;
    tasks.run({
      key: taskKey('unbind', robot.id),
      label: { name: 'unbind', robotName: robot.device.value.name },
      perform: task =>
        writes
          .send(task, call => deleteDevice(call, robot.id), { waitsForConnection: true })
          .catch(async error => {
            // Another phone got there first, and this one has not heard.
            if (codeOf(error) === 'not_found') {
              await store.refresh();
            }
            throw error;
          }),
      // The robot has left the store by now, and `handleRemoved` tells the owner.
      announce: ({ robotReset }) => robotReset && this.resetOverWifi.add(robot),
    });
  }

  private async handleRemoved(robot: RobotSession): Promise<void> {
    const { tasks, toasts } = this.ports;
    const { serial, name } = robot.device.value;
    const key = taskKey('unbind', robot.id);
    const phase = tasks.states.value[key]?.phase;
    const replied = tasks.windUp(key);
    toasts.dismissAbout(robot.id);
    let news: News = 'removed';
    if (phase === 'running' || phase === 'unknown') {
      const wasReset =
        (await resetOverBluetooth(robot)) ||
        (await replied.then(() => this.resetOverWifi.has(robot)));
      news = wasReset ? 'unbound' : 'unboundNotReset';
    }
    toasts.showNews(newsKey(serial), name, news);
  }
}
