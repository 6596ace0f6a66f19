/** What outlasts a run of the app: the phone's storage, its keychain and its two paths. */
import { parseJson } from '../../../protocol/fields';
import { AccountCache } from '../../../src/account/AccountCache';
import type { NetworkType } from '../../../src/platform/connectivity';
import type { Secrets } from '../../../src/platform/keychain';
import type { PhoneStorage } from '../../../src/platform/storage';
import { App } from './App';
import type { Backend } from './Backend';
import { OWNER, OWNER_KEYS } from './household';
import { Path } from './Path';
import type { Robot } from './Robot';
import type { World } from './World';

/** By then the robots have greeted the backend, which saves pushing each step of that. */
const FIRST_OPEN_MS = 300;

export class Phone {
  readonly internet: Path;
  readonly radio: Path;
  readonly stored = new Map<string, unknown>();
  secrets: Secrets | null;
  /** What the system says. A network that it believes in can still carry nothing. */
  network: NetworkType = 'wifi';
  /** The backend turns away all but its reads, while its live socket stays up. */
  isRateLimited = false;
  /** Undefined while it is not running, and once the sign-in has ended. */
  app?: App;

  constructor(
    readonly name: string,
    private readonly world: World,
    private readonly backend: Backend,
    private readonly robots: Robot[],
  ) {
    this.internet = new Path(`net ${name}`, 'internet', world);
    this.radio = new Path(`ble ${name}`, 'bluetooth', world);
    this.secrets = { token: name, user: OWNER, ownerKeys: OWNER_KEYS };
    world.after(FIRST_OPEN_MS, () => this.open());
  }

  get hasNetwork(): boolean {
    return this.network !== 'none';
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
    const { app, secrets, world } = this;
    if (app || !secrets) {
      app?.resume();
      return;
    }
    world.trace(this.name, () => 'starts the app');
    const cache = this.openCache();
    const cached = await cache.read();
    this.app = new App(world, this, this.backend, this.robots, { secrets, cache, cached });
  }

  /** A socket does not outlive the network that it was opened on. */
  setNetwork(network: NetworkType): void {
    const { app } = this;
    if (network !== this.network) {
      this.internet.setUp(false);
    }
    this.network = network;
    this.internet.setUp(this.hasNetwork);
    app?.process.run(() => app.network.set(network));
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
    this.secrets &&= { ...this.secrets, ownerKeys: {} };
  }
}
