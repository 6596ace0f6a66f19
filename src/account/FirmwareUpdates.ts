/** Starts firmware jobs, follows them, and announces how each ends. */
import type { FirmwareJob } from '../../protocol/records';
import { postFirmwareJob } from '../api/routes';
import type { RobotSession } from '../robot/RobotSession';
import { subscribeAll } from '../utils/Observable';
import { ignore } from '../utils/problem';
import type { RobotSessions } from './RobotSessions';
import type { Tasks } from './tasks/Tasks';
import { taskKey } from './tasks/types';
import type { WriteQueue } from './tasks/WriteQueue';
import type { News, Toasts } from './Toasts';

export type UpdateNews = { deviceId: string; name: string; news: News };

type Ports = {
  sessions: RobotSessions;
  tasks: Tasks;
  writes: WriteQueue;
  toasts: Toasts;
  notify: (update: UpdateNews) => void;
};

const resultKey = (deviceId: string): string => `update-result/${deviceId}`;

/** A job is done once the robot reports its version, even if only Bluetooth has carried that. */
export function withVersion(job: FirmwareJob | null, version?: string | null): FirmwareJob | null {
  return job && !!version && version === job.targetVersion ? { ...job, state: 'done' } : job;
}

export const jobAsKnown = ({ device, status }: RobotSession): FirmwareJob | null =>
  withVersion(device.value.firmwareJob, status.latest.value?.status.firmwareVersion);

export class FirmwareUpdates {
  private readonly followed = new WeakSet<RobotSession>();

  constructor(private readonly ports: Ports) {
    const { all } = ports.sessions;
    const followNew = (): void =>
      all.value.filter(robot => !this.followed.has(robot)).forEach(robot => this.follow(robot));
    followNew();
    all.subscribe(followNew);
  }

  start({ id, device }: RobotSession): void {
    const { tasks, writes, toasts } = this.ports;
    // The last try's failure would read as this one's.
    toasts.dismiss(resultKey(id));
    tasks.run({
      key: taskKey('update', id),
      label: { name: 'update', robotName: device.value.name },
      perform: task => writes.send(task, call => postFirmwareJob(call, id)),
      // The job's progress shows on Device, and its result is announced.
      announce: ignore,
    });
  }

  private follow(robot: RobotSession): void {
    this.followed.add(robot);
    // The cache counts too, so a job that ended while the app was closed is announced on opening.
    let before = jobAsKnown(robot);
    subscribeAll([robot.device, robot.status.latest], () => {
      const job = jobAsKnown(robot);
      const isNews =
        job?.id !== before?.id || (before?.state !== 'done' && job?.state !== before?.state);
      if (isNews) {
        before = job;
        this.announce(robot, job);
      }
    });
  }

  private announce({ id, device }: RobotSession, job: FirmwareJob | null): void {
    const { tasks, toasts, notify } = this.ports;
    const { name } = device.value;
    if (job?.state === 'done' || job?.state === 'failed') {
      // A stalled job may still turn out to be done.
      const failure = job.error === 'stalled' ? 'updateStalled' : 'updateFailed';
      const news = job.state === 'done' ? 'updateDone' : failure;
      if (!tasks.openForms.has(taskKey('update', id))) {
        toasts.showNews(resultKey(id), name, news);
      }
      notify({ deviceId: id, name, news });
    } else {
      toasts.dismiss(resultKey(id));
    }
  }
}
