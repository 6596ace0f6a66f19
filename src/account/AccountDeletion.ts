/** Deletes the account, and resets what robots it can once the backend says that it is gone. */
import type { Clock } from '../../protocol/clock';
import type { DeletionResult } from '../../protocol/http';
import { REQUEST_MS } from '../../protocol/limits';
import type { BackendConnection } from '../api/BackendConnection';
import { deleteAccount } from '../api/routes';
import { ignore } from '../utils/problem';
import { wait } from '../utils/waiting';
import type { RobotSessions } from './RobotSessions';
import type { Tasks } from './tasks/Tasks';
import { taskKey } from './tasks/types';
import type { WriteQueue } from './tasks/WriteQueue';
import { resetOverBluetooth } from './Unbinding';

type Ports = {
  clock: Clock;
  backend: BackendConnection;
  sessions: RobotSessions;
  tasks: Tasks;
  writes: WriteQueue;
};

export class AccountDeletion {
  private reply?: Promise<DeletionResult | undefined>;
  private finishing?: Promise<void>;

  /** `onDeleted` gets the names of the robots that have not confirmed a reset. */
  constructor(
    private readonly ports: Ports,
    private readonly onDeleted: (notReset: string[]) => void,
  ) {}

  request(): void {
    const { tasks, writes } = this.ports;
    tasks.run({
      key: taskKey('deleteAccount'),
      label: { name: 'deleteAccount' },
      perform: async task => {
        const reply = writes.send(task, deleteAccount);
        this.reply = reply.catch(ignore);
        // A repeat is refused with word of the deletion, which has begun the finish.
        await reply.catch(error => this.finishing ?? Promise.reject(error));
        await this.finish();
      },
    });
  }

  /** For a reply, a 401 or a closed socket that says that the account is deleted, by any phone. */
  finish(): Promise<void> {
    this.finishing ??= this.resetRobots().then(this.onDeleted);
    return this.finishing;
  }

  private async resetRobots(): Promise<string[]> {
    const { clock, backend, sessions } = this.ports;
    const robots = sessions.all.value;
    const resetNearby = await Promise.all(robots.map(resetOverBluetooth));
    // The socket closes before the reply comes, and only the reply says which reset over Wi-Fi.
    const reply = await Promise.race([
      resetNearby.every(Boolean) ? undefined : this.reply,
      wait(clock, { signal: backend.signal, ms: REQUEST_MS }).then(ignore, ignore),
    ]);
    return robots
      .filter(({ id }, index) => !resetNearby[index] && !reply?.resetDeviceIds.includes(id))
      .map(({ device }) => device.value.name);
  }
}
