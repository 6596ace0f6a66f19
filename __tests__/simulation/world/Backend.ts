/** The real relay and firmware jobs, behind a thin copy of the routes that the app calls. */
import type { Command } from '../../../protocol/commands';
import type { RobotInfoBody } from '../../../protocol/http';
import type { Device } from '../../../protocol/records';
import type { Snapshot } from '../../../protocol/settings';
import { Refusal } from '../../../server/Refusal';
import { createRelay, type Relay } from '../../../server/relay/createRelay';
import { BOUND, DEVICE, OWNER, OWNER_KEY } from './household';
import { Process } from './Process';
import { Store, type Details } from './Store';
import type { World } from './World';

export const ROUTES = {
  list: 'GET /devices',
  edit: `PATCH /devices/${DEVICE.id}`,
  unbind: `DELETE /devices/${DEVICE.id}`,
  key: `GET /devices/${DEVICE.id}/key`,
  command: `POST /devices/${DEVICE.id}/commands`,
  settings: `PUT /devices/${DEVICE.id}/settings`,
  robotInfo: `PUT /devices/${DEVICE.id}/robot-info`,
  update: `POST /devices/${DEVICE.id}/firmware`,
};

export class Backend {
  readonly store: Store;
  process!: Process;
  relay!: Relay;

  constructor(private readonly world: World) {
    this.store = new Store(world);
    this.start();
  }

  start(): void {
    if (this.process?.alive) {
      return;
    }
    this.world.trace('backend', () => 'starts');
    this.process = new Process(this.world);
    this.relay = createRelay({
      clock: this.process,
      devices: this.store.deviceStore(this.process),
      jobs: this.store.jobStore(),
      authenticate: async tokenHash => ({ userId: OWNER.id, tokenHash }),
      warn: (_fields, message) => this.world.trace('backend', () => message),
      onError: error => {
        throw error;
      },
    });
  }

  crash(): void {
    this.world.trace('backend', () => 'crashes');
    this.world.count('backend crash');
    this.store.loseUnwritten();
    this.process.kill();
  }

  async handle(route: string, body: unknown): Promise<unknown> {
    const { relay, store } = this;
    switch (route) {
      case 'GET /health':
        return {};
      case 'GET /catalog':
      case 'GET /accessories':
        return [];
      case ROUTES.list:
        return store.devices;
      case ROUTES.command:
        return relay.robots.sendCommand(OWNER.id, DEVICE.id, body as Command);
      case ROUTES.settings:
        return relay.offline.uploadSettings(OWNER.id, DEVICE.id, body as Snapshot);
      case ROUTES.robotInfo:
        return relay.offline.uploadRobotInfo(OWNER.id, DEVICE.id, body as RobotInfoBody);
      default:
        return this.handleOwned(route, body);
    }
  }

  private async handleOwned(route: string, body: unknown): Promise<unknown> {
    const { relay, store } = this;
    if (!store.bound) {
      throw new Refusal('not_found');
    }
    switch (route) {
      case ROUTES.key:
        return { key: OWNER_KEY };
      case ROUTES.edit:
        store.edit(body as Partial<Details>);
        relay.phones.publish(OWNER.id, { type: 'changed' });
        return store.devices[0];
      case ROUTES.unbind: {
        store.bound = false;
        const robotReset = relay.deviceRemoved(DEVICE.id);
        relay.phones.publish(OWNER.id, { type: 'changed' });
        return { robotReset: await robotReset };
      }
      case ROUTES.update:
        return relay.firmware.start(BOUND);
      case `GET /firmware/${store.job?.id}`:
        return (store.devices[0] as Device).firmwareJob;
    }
    throw route.startsWith('GET /firmware/')
      ? new Refusal('not_found')
      : new Error(`The simulation has no route ${route}`);
  }
}
