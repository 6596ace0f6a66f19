/** Deletes the account, and resets what robots it can once the backend says that it is gone. */
import { deleteAccount } from '../api/routes';
import { ignore } from '../utils/problem';
import type { RobotSessions } from './RobotSessions';
import type { Tasks } from './tasks/Tasks';
import { taskKey } from './tasks/types';
import type { WriteQueue } from './tasks/WriteQueue';
import { resetOverBluetooth } from './Unbinding';

type Ports = {
  sessions: RobotSessions;
  tasks: Tasks;
  writes: WriteQueue;
  erase: () => void;
  /** With the names of the robots that have not confirmed a reset. */
  onDeleted: (notReset: string[]) => void;
};

const key = taskKey('deleteAccount');
const label = { name: 'deleteAccount' } as const;

export class AccountDeletion {
  private resetOverWifi: string[] = [];
  private finishing?: Promise<void>;

  constructor(private readonly ports: Ports) {}

  request(): void {
    this.ports.tasks.run({
      key,
      label,
      perform: task => this.ports.writes.send(task, deleteAccount),
      announce: ({ resetDeviceIds }) => {
        this.resetOverWifi = resetDeviceIds;
        this.finish();
      },
    });
  }

  /** For a reply, a 401 or a closed socket that says that the account is deleted, by any phone. */
  finish(): void {
    this.finishing ??= this.resetRobots().then(this.ports.onDeleted);
  }

  private async resetRobots(): Promise<string[]> {
    const { sessions, tasks, erase } = this.ports;
    erase();
    tasks.cancelAll(key);
    const robots = sessions.all.value;
    const resets = Promise.all(robots.map(resetOverBluetooth));
    // The socket closes before the reply comes, and only the reply says which reset over Wi-Fi.
    const replied = tasks.windUp(key);
    // The dialog stays busy to the end.
    replied.then(() => tasks.run({ key, label, perform: () => resets, announce: ignore }));
    const resetNearby = await resets;
    if (resetNearby.includes(false)) {
      await replied;
    }
    return robots
      .filter(({ id }, index) => !resetNearby[index] && !this.resetOverWifi.includes(id))
      .map(({ device }) => device.value.name);
  }
}
