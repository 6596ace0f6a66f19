/** Starts firmware jobs, follows them, and announces how each ends. */
import { every, systemClock, type Cancel } from '../../protocol/clock';
import { isRunning, type Device, type FirmwareJob } from '../../protocol/records';
import type { Client } from '../api/client';
import { getFirmwareJob, postFirmwareJob } from '../api/routes';
import { ignore } from '../utils/problem';
import type { Roster } from './Roster';

// Progress is pushed. Asking as well covers a network that lets requests through but no socket.
const ASK_MS = 5000;

const runningJobs = (devices: Device[]): FirmwareJob[] =>
  devices.flatMap(({ firmwareJob }) =>
    firmwareJob && isRunning(firmwareJob) ? [firmwareJob] : [],
  );

export class FirmwareUpdates {
  readonly stop: Cancel;
  private running: FirmwareJob[];

  constructor(
    private readonly call: Client,
    private readonly roster: Roster,
    announce: (device: Device, succeeded: boolean) => void,
  ) {
    // The cache counts too, so a job that ended while the app was closed is announced on opening.
    this.running = runningJobs(roster.devices);
    roster.belongings.watch(() => {
      const watched = this.running;
      this.running = runningJobs(roster.devices);
      for (const device of roster.devices) {
        const job = device.firmwareJob;
        if (job && !isRunning(job) && watched.some(({ id }) => id === job.id)) {
          announce(device, job.state === 'done');
        }
      }
    });
    this.stop = every(systemClock, ASK_MS, () =>
      this.running.forEach(({ id }) =>
        getFirmwareJob(call, id).then(job => roster.putJob(job), ignore),
      ),
    );
  }

  async start(deviceId: string): Promise<void> {
    this.roster.putJob(await postFirmwareJob(this.call, deviceId));
  }
}
