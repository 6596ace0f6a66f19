/** What outlasts a run of the app: the phone's storage and its two paths. */
import type { Device } from '../../../protocol/records';
import type { RobotCache } from '../../../src/robot/RobotSession';
import { App } from './App';
import type { Backend } from './Backend';
import { DEVICE } from './household';
import { Path } from './Path';
import type { Robot } from './Robot';
import type { World } from './World';

export class Phone {
  readonly storage: { record: Device; robot: RobotCache | null } = { record: DEVICE, robot: null };
  readonly internet: Path;
  readonly radio: Path;
  app?: App;

  constructor(
    readonly name: string,
    private readonly world: World,
    private readonly backend: Backend,
    private readonly robot: Robot,
  ) {
    this.internet = new Path(`net ${name}`, 'internet', world);
    this.radio = new Path(`ble ${name}`, 'bluetooth', world);
    this.open();
  }

  /** The owner taps the app's icon. */
  open(): void {
    if (!this.app) {
      this.world.trace(this.name, () => 'starts the app');
      this.app = new App(this.world, this, this.backend, this.robot);
    } else if (!this.app.inFront) {
      this.app.resume();
    }
  }

  killApp(loseCache: boolean): void {
    this.world.trace(this.name, () => `kills the app${loseCache ? ' and loses its cache' : ''}`);
    this.world.count(loseCache ? 'app restart with no cache' : 'app restart from the cache');
    this.app?.kill();
    this.app = undefined;
    if (loseCache) {
      this.storage.robot = null;
    }
  }
}
