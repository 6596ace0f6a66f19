/** Builds, starts and stops everything that lives from sign-in to sign-out. */
import type { SupportBody } from '../../protocol/http';
import { BackendConnection, type BackendPorts } from '../api/BackendConnection';
import { deleteSession, postSupport } from '../api/routes';
import type { Secrets } from '../platform/keychain';
import { BluetoothConnector } from '../robot/bluetooth/BluetoothConnector';
import type { BluetoothPorts } from '../robot/bluetooth/handshake';
import { ignore } from '../utils/problem';
import type { AccountCache, CachedAccount } from './AccountCache';
import { AccountDeletion } from './AccountDeletion';
import { AccountStore } from './AccountStore';
import { Catalog } from './Catalog';
import { DeviceEdits } from './DeviceEdits';
import { FirmwareUpdates, type UpdateNews } from './FirmwareUpdates';
import { OwnerKeys } from './OwnerKeys';
import { RobotSessions } from './RobotSessions';
import { RobotSetup } from './setup/RobotSetup';
import { Tasks } from './tasks/Tasks';
import { taskKey } from './tasks/types';
import { WriteQueue } from './tasks/WriteQueue';
import { Toasts } from './Toasts';
import { Unbinding } from './Unbinding';

/** `notReset` names the robots that have not confirmed a reset. */
export type SignInEnd = { kind: 'signedOut' | 'expired' } | { kind: 'deleted'; notReset: string[] };

/** The account reaches the phone only through these, so the simulation can run it as it is. */
export type AccountPorts = Omit<BackendPorts, 'token' | 'heldRevision' | 'onUnauthorized'> &
  BluetoothPorts & {
    cache: AccountCache;
    saveSecrets: (secrets: Secrets) => void;
    clearSecrets: () => void;
    defaultName: (serial: string) => string;
    notify: (update: UpdateNews) => void;
    onEnded: (end: SignInEnd) => void;
  };

export class Account {
  readonly user: Secrets['user'];
  readonly toasts = new Toasts();
  readonly tasks = new Tasks(this.toasts);
  readonly backend: BackendConnection;
  readonly store: AccountStore;
  readonly catalog: Catalog;
  readonly keys: OwnerKeys;
  readonly sessions: RobotSessions;
  readonly connector: BluetoothConnector;
  readonly edits: DeviceEdits;
  readonly deletion: AccountDeletion;
  readonly unbinding: Unbinding;
  readonly firmware: FirmwareUpdates;
  readonly setup: RobotSetup;
  private readonly writes: WriteQueue;

  constructor(
    secrets: Secrets,
    cached: CachedAccount,
    private readonly ports: AccountPorts,
  ) {
    const { toasts, tasks } = this;
    this.user = secrets.user;
    this.backend = new BackendConnection({
      ...ports,
      token: secrets.token,
      heldRevision: () => this.store.data.value?.revision,
      onUnauthorized: deleted => (deleted ? this.deletion.finish() : this.end({ kind: 'expired' })),
    });
    this.store = new AccountStore(this.backend, cached.data);
    this.catalog = new Catalog(this.backend);
    this.keys = new OwnerKeys(this.backend, this.store, secrets.ownerKeys);
    this.connector = new BluetoothConnector(ports);
    const { backend, store, keys, connector } = this;
    const basics = { ...ports, backend, store, keys, connector, tasks, toasts };
    this.sessions = new RobotSessions(basics, cached);
    this.writes = new WriteQueue(basics);
    const parts = { ...basics, sessions: this.sessions, writes: this.writes };
    this.edits = new DeviceEdits(parts);
    this.deletion = new AccountDeletion({
      ...parts,
      erase: () => this.erase(),
      onDeleted: notReset => this.end({ kind: 'deleted', notReset }),
    });
    this.unbinding = new Unbinding(parts);
    this.firmware = new FirmwareUpdates(parts);
    this.setup = new RobotSetup(parts);

    keys.byDevice.subscribe(ownerKeys => ports.saveSecrets({ ...secrets, ownerKeys }));
    store.data.subscribe(data => ports.cache.writeData(data));
  }

  /** Starts the network and Bluetooth. It is called once the cached Home is on screen. */
  start(): void {
    this.backend.start();
    this.store.start(this.ports.clock);
    this.keys.start();
    this.setup.start();
  }

  /** Resolves true once the backend has it. */
  sendSupportRequest(body: SupportBody): Promise<boolean> {
    return this.tasks.run({
      key: taskKey('support'),
      label: { name: 'support' },
      perform: task => this.writes.send(task, call => postSupport(call, body)),
    });
  }

  /** Revokes the token if the backend can be reached, and ends the sign-in either way. */
  signOut(): void {
    deleteSession(this.backend.call).catch(ignore);
    this.end({ kind: 'signedOut' });
  }

  /** However a sign-in ends, the phone keeps nothing of the account. */
  end(how: SignInEnd): void {
    if (!this.backend.signal.aborted) {
      this.stop();
      this.erase();
      this.ports.onEnded(how);
    }
  }

  stop(): void {
    this.ports.cache.close();
    this.backend.stop();
    this.tasks.cancelAll();
    this.sessions.stop();
    this.setup.stop();
  }

  private erase(): void {
    this.ports.cache.close();
    this.ports.cache.erase();
    this.ports.clearSecrets();
  }
}
