/** The real relay, over a store in memory that loses its last second in a crash. */
import type { Device } from '../../../protocol/records';
import { createRelay, type Relay } from '../../../server/relay/createRelay';
import type { RobotFacts, RobotStore } from '../../../server/relay/ports';
import { DEVICE, FACTORY } from './household';
import { Process } from './Process';
import type { World } from './World';

const FLUSH_MS = 1000;

export class Backend {
  process!: Process;
  relay!: Relay;
  /** What a crash leaves. */
  written: RobotFacts = {};
  private waiting?: RobotFacts;

  constructor(private readonly world: World) {
    this.start();
  }

  get record(): Device {
    return { ...DEVICE, ...this.written, ...this.waiting };
  }

  start(): void {
    if (this.process?.alive) {
      return;
    }
    this.world.trace('backend', () => 'starts');
    this.process = new Process(this.world);
    this.relay = createRelay({
      clock: this.process,
      store: this.store(),
      authenticate: async tokenHash => ({ userId: DEVICE.ownerId, tokenHash }),
      onOnline: async () => undefined,
      onProgress: async () => undefined,
      onError: error => {
        throw error;
      },
    });
  }

  crash(): void {
    this.world.trace('backend', () => 'crashes');
    this.world.count('backend crash');
    if (this.waiting?.settings) {
      this.world.count('backend crash lost a snapshot');
    }
    this.waiting = undefined;
    this.process.kill();
  }

  private store(): RobotStore {
    return {
      secretOf: async () => FACTORY.secret,
      admit: async () => undefined,
      bindingOf: async () => ({ binding: DEVICE.binding, device: DEVICE }),
      devicesOf: async () => [this.record],
      keep: (_deviceId, facts) => {
        if (facts.settings) {
          this.world.trace('backend', () => `keeps revision ${facts.settings?.revision}`);
        }
        if (!this.waiting) {
          this.process.after(this.world.random.between(1, FLUSH_MS), () => this.flush());
        }
        this.waiting = { ...this.waiting, ...facts };
      },
    };
  }

  private flush(): void {
    this.written = { ...this.written, ...this.waiting };
    this.waiting = undefined;
  }
}
