/** Starts firmware jobs, follows them, and announces how each ends. */
import { every, type Cancel, type Clock } from '../../protocol/clock';
import { isRunning, type FirmwareJob } from '../../protocol/records';
import type { BackendConnection } from '../api/BackendConnection';
import { getFirmwareJob, postFirmwareJob } from '../api/routes';
import type { RobotSession } from '../robot/RobotSession';
import { subscribeAll } from '../utils/Observable';
import { ignore } from '../utils/problem';
import type { ActionRunner } from './actions/ActionRunner';
import { actionKey } from './actions/types';
import type { DeviceList } from './DeviceList';
import type { RobotSessions } from './RobotSessions';
import type { Toasts } from './Toasts';

export type UpdateNews = { deviceId: string; name: string; news: 'updateDone' | 'updateFailed' };

type Ports = {
  clock: Clock;
  backend: BackendConnection;
  deviceList: DeviceList;
  sessions: RobotSessions;
  actions: ActionRunner;
  toasts: Toasts;
  notify: (update: UpdateNews) => void;
};

// Progress is pushed. Polling as well covers a network that lets requests through but no socket.
const POLL_MS = 5000;

const resultKey = (deviceId: string): string => `update-result/${deviceId}`;

export class FirmwareUpdates {
  readonly stop: Cancel;
  private readonly followed = new Set<RobotSession>();

  constructor(private readonly ports: Ports) {
    this.matchSessions();
    ports.sessions.all.subscribe(() => this.matchSessions());
    this.stop = every(ports.clock, POLL_MS, () => this.poll());
  }

  start({ id, device }: RobotSession): void {
    const { actions, backend, deviceList, toasts } = this.ports;
    const earlierJobId = device.value.firmwareJob?.id;
    // The last try's failure would read as this one's.
    toasts.dismiss(resultKey(id));
    actions.run({
      key: actionKey('update', id),
      label: { name: 'update', robotName: device.value.name },
      route: 'backend',
      // The job's progress shows on Device, and its result is announced.
      announce: ignore,
      perform: async () => deviceList.putJob(await postFirmwareJob(backend.call, id)),
      isDone: () => (deviceList.find(id)?.firmwareJob?.id ?? earlierJobId) !== earlierJobId,
    });
  }

  private matchSessions(): void {
    const robots = this.ports.sessions.all.value;
    for (const gone of [...this.followed].filter(robot => !robots.includes(robot))) {
      this.followed.delete(gone);
      this.ports.toasts.dismiss(resultKey(gone.id));
    }
    robots.filter(robot => !this.followed.has(robot)).forEach(robot => this.follow(robot));
  }

  private follow(robot: RobotSession): void {
    this.followed.add(robot);
    // The cache counts too, so a job that ended while the app was closed is announced on opening.
    let before = robot.device.value.firmwareJob;
    const review = (): void => {
      const job = robot.device.value.firmwareJob;
      const earlier = before;
      before = job;
      const version = robot.status.latest.value?.status.firmwareVersion;
      if (job && job.state !== 'done' && !!version && version === job.targetVersion) {
        this.markDone(job);
      } else if (job && (job.id !== earlier?.id || job.state !== earlier.state)) {
        this.announce(robot, job);
      }
    };
    review();
    subscribeAll([robot.device, robot.status.latest], review);
  }

  /** The robot's own word settles it, even if only Bluetooth has carried that word. */
  private async markDone(job: FirmwareJob): Promise<void> {
    // The device list may be in the middle of publishing this job.
    await Promise.resolve();
    this.ports.deviceList.putJob({ ...job, state: 'done', progressPct: 100, error: undefined });
  }

  private announce({ id, device }: RobotSession, { state }: FirmwareJob): void {
    const { toasts, notify } = this.ports;
    const { name } = device.value;
    if (state === 'done' || state === 'failed') {
      const news = state === 'done' ? 'updateDone' : 'updateFailed';
      toasts.showNews(resultKey(id), name, news);
      notify({ deviceId: id, name, news });
    } else {
      toasts.dismiss(resultKey(id));
    }
  }

  private poll(): void {
    const { backend, deviceList } = this.ports;
    for (const { firmwareJob } of deviceList.devices) {
      if (firmwareJob && isRunning(firmwareJob)) {
        getFirmwareJob(backend.call, firmwareJob.id).then(job => deviceList.putJob(job), ignore);
      }
    }
  }
}
