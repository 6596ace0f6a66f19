/** Builds, starts and stops everything that lives from sign-in to sign-out. */
import { BackendConnection, type BackendPorts } from '../api/BackendConnection';
import type { Secrets } from '../platform/keychain';
import { BluetoothConnector } from '../robot/bluetooth/BluetoothConnector';
import type { BluetoothPorts } from '../robot/bluetooth/handshake';
import type { AccountCache, CachedAccount } from './AccountCache';
import { AccountActions, type SignInEnd } from './actions/AccountActions';
import { ActionRunner } from './actions/ActionRunner';
import { DeviceActions } from './actions/DeviceActions';
import { Unbinding } from './actions/Unbinding';
import { Catalog } from './Catalog';
import { DeviceList } from './DeviceList';
import { FirmwareUpdates, type UpdateNews } from './FirmwareUpdates';
import { OwnerKeys } from './OwnerKeys';
import { RobotSessions } from './RobotSessions';
import { RobotSetup } from './setup/RobotSetup';
import { Toasts } from './Toasts';

/** The account reaches the phone only through these, so the simulation can run it as it is. */
export type AccountPorts = Omit<BackendPorts, 'token' | 'onUnauthorized'> &
  BluetoothPorts & {
    cache: AccountCache;
    saveSecrets: (secrets: Secrets) => void;
    defaultName: (serial: string) => string;
    notify: (update: UpdateNews) => void;
    onEnded: (end: SignInEnd) => void;
  };

export class Account {
  readonly user: Secrets['user'];
  readonly cache: AccountCache;
  readonly toasts = new Toasts();
  readonly backend: BackendConnection;
  readonly deviceList: DeviceList;
  readonly catalog: Catalog;
  readonly keys: OwnerKeys;
  readonly sessions: RobotSessions;
  readonly connector: BluetoothConnector;
  readonly actions: ActionRunner;
  readonly deviceActions: DeviceActions;
  readonly accountActions: AccountActions;
  readonly unbinding: Unbinding;
  readonly firmware: FirmwareUpdates;
  readonly setup: RobotSetup;

  constructor(secrets: Secrets, cached: CachedAccount, ports: AccountPorts) {
    const { toasts } = this;
    const backend = new BackendConnection({
      ...ports,
      token: secrets.token,
      onUnauthorized: () => this.accountActions.endSignIn(),
    });
    const deviceList = new DeviceList(backend, cached.data);
    const keys = new OwnerKeys(backend, deviceList, secrets.ownerKeys);
    const connector = new BluetoothConnector(ports);
    const sessions = new RobotSessions({ ...ports, backend, deviceList, toasts }, cached);
    const actions = new ActionRunner({ backend, deviceList, toasts });
    const parts = { ...ports, backend, deviceList, keys, connector, sessions, actions, toasts };

    this.user = secrets.user;
    this.cache = ports.cache;
    this.backend = backend;
    this.deviceList = deviceList;
    this.keys = keys;
    this.connector = connector;
    this.sessions = sessions;
    this.actions = actions;
    this.catalog = new Catalog(backend);
    this.deviceActions = new DeviceActions(parts);
    this.accountActions = new AccountActions(parts);
    this.unbinding = new Unbinding(parts);
    this.firmware = new FirmwareUpdates(parts);
    this.setup = new RobotSetup(parts);

    keys.byDevice.subscribe(ownerKeys => ports.saveSecrets({ ...secrets, ownerKeys }));
    deviceList.data.subscribe(data => ports.cache.writeData(data));
  }

  /** Starts the network and Bluetooth. It is called once the cached Home is on screen. */
  start(): void {
    this.backend.start();
    this.deviceList.refresh();
    this.keys.start();
    this.setup.start();
  }

  stop(): void {
    this.cache.close();
    this.backend.stop();
    this.actions.stop();
    this.firmware.stop();
    this.sessions.stop();
    this.setup.stop();
  }
}
