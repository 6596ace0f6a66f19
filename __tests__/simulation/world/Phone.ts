/** What outlasts a run of the app: the phone's storage, its keychain and its two paths. */
import { parseJson } from '../../../protocol/fields';
import { AccountCache } from '../../../src/account/AccountCache';
import type { Secrets } from '../../../src/platform/keychain';
import type { PhoneStorage } from '../../../src/platform/storage';
import { App } from './App';
import type { Backend } from './Backend';
import { DEVICE, OWNER, OWNER_KEY } from './household';
import { Path } from './Path';
import type { Robot } from './Robot';
import type { World } from './World';

export class Phone {
  readonly internet: Path;
  readonly radio: Path;
  secrets: Secrets;
  /** What the system says. A network that it believes in can still carry nothing. */
  hasNetwork = true;
  /** The backend turns away all but its reads, while its live socket stays up. */
  isRateLimited = false;
  app?: App;
  private readonly stored = new Map<string, unknown>();

  constructor(
    readonly name: string,
    private readonly world: World,
    private readonly backend: Backend,
    private readonly robot: Robot,
  ) {
    this.internet = new Path(`net ${name}`, 'internet', world);
    this.radio = new Path(`ble ${name}`, 'bluetooth', world);
    this.secrets = { token: name, user: OWNER, ownerKeys: { [DEVICE.id]: OWNER_KEY } };
    this.openCache().writeData({ devices: [DEVICE], accessories: [] });
    world.after(0, () => this.open());
  }

  openCache(): AccountCache {
    const { stored } = this;
    const storage: PhoneStorage = {
      read: async (key, schema) =>
        stored.has(key) ? parseJson(schema, JSON.stringify(stored.get(key))) : null,
      write: async (key, value) => {
        stored.set(key, value);
      },
      remove: async chosen => [...stored.keys()].filter(chosen).forEach(key => stored.delete(key)),
    };
    return new AccountCache(storage, OWNER.id);
  }

  /** The owner taps the app's icon. */
  async open(): Promise<void> {
    if (this.app) {
      this.app.resume();
      return;
    }
    this.world.trace(this.name, () => 'starts the app');
    const cache = this.openCache();
    const cached = await cache.read();
    this.app = new App(this.world, this, this.backend, this.robot, { cache, cached });
  }

  setNetwork(hasNetwork: boolean): void {
    const { app } = this;
    this.hasNetwork = hasNetwork;
    this.internet.setUp(hasNetwork);
    app?.process.run(() => app.hasNetwork.set(hasNetwork));
  }

  killApp(loseCache: boolean): void {
    this.world.trace(this.name, () => `kills the app${loseCache ? ' and loses its cache' : ''}`);
    this.world.count(loseCache ? 'app restart with no cache' : 'app restart from the cache');
    this.app?.kill();
    this.app = undefined;
    if (loseCache) {
      this.stored.clear();
    }
  }

  forgetKeys(): void {
    this.secrets = { ...this.secrets, ownerKeys: {} };
  }
}
