/** What lives from launch to exit: the phone's own state, and who is signed in. */
import { t } from 'i18next';
import * as v from 'valibot';
import { serialSuffix } from '../../protocol/bluetooth';
import { systemClock, type Cancel } from '../../protocol/clock';
import type { SignInBody } from '../../protocol/http';
import { axiosTransport } from '../api/axiosTransport';
import { createClient, type Client } from '../api/client';
import { dialLive } from '../api/dialLive';
import { getProvider, postSession } from '../api/routes';
import { BleAdapter } from '../platform/bluetooth/BleAdapter';
import { rereadNetwork, watchNetwork, type NetworkType } from '../platform/connectivity';
import { isInForeground, watchForeground } from '../platform/foreground';
import { askProvider, providerAnswerAtLaunch } from '../platform/identityProvider';
import { clearSecrets, readSecrets, writeSecrets, type Secrets } from '../platform/keychain';
import type { NotificationPort } from '../platform/notifications/NotificationPort';
import { initStorage, phoneStorage, readStored, writeStored } from '../platform/storage';
import { errorLog } from '../utils/errorLog';
import { cancelAll, Observable } from '../utils/Observable';
import { ignore, Problem, type ProblemCode } from '../utils/problem';
import { traffic } from '../utils/traffic';
import { Account, type SignInEnd } from './Account';
import { AccountCache, eraseAccounts } from './AccountCache';
import { DrivingReminder } from './DrivingReminder';
import type { UpdateNews } from './FirmwareUpdates';
import { Preferences } from './Preferences';

export type SignedOut = {
  kind: 'signedOut';
  busy: boolean;
  problem: ProblemCode | null;
  /** Set if the account was deleted. */
  deleted?: { notReset: string[] };
};

type Auth = { kind: 'launching' } | SignedOut | { kind: 'signedIn'; account: Account };

const ERRORS_KEY = 'errors';
const SIGNED_OUT: SignedOut = { kind: 'signedOut', busy: false, problem: null };

export class AppController {
  readonly auth = new Observable<Auth>({ kind: 'launching' });
  readonly foreground = new Observable(isInForeground());
  /** The robot of a notice that was tapped, until its page has been opened. */
  readonly tappedNotice = new Observable<string | null>(null);
  readonly preferences = new Preferences();
  readonly drivingReminder = new DrivingReminder();
  private readonly network = new Observable<NetworkType>('unread');
  private readonly bluetooth = new BleAdapter();
  private unsubscribe?: Cancel;

  constructor(private readonly notifications: NotificationPort) {}

  get account(): Account | undefined {
    return this.auth.value.kind === 'signedIn' ? this.auth.value.account : undefined;
  }

  async launch(): Promise<void> {
    this.unsubscribe = cancelAll([
      watchForeground(inForeground => this.foreground.set(inForeground)),
      watchNetwork(type => this.network.set(type)),
      this.foreground.subscribe(inForeground => {
        this.drivingReminder.handleForegroundChange(inForeground);
        if (inForeground) {
          rereadNetwork().catch(ignore);
        }
      }),
      errorLog.subscribe(errors => writeStored(ERRORS_KEY, errors)),
      this.notifications.onReceive(deviceId => this.tappedNotice.set(deviceId)),
    ]);
    const [newInstall, errors] = await Promise.all([
      initStorage(),
      readStored(ERRORS_KEY, v.array(v.string())),
      this.preferences.load(),
    ]);
    errorLog.set(errors ?? []);
    if (newInstall) {
      // On iOS the keychain outlives an uninstall.
      await clearSecrets();
    }
    const secrets = await readSecrets();
    if (secrets) {
      await this.openAccount(secrets);
    } else {
      // The app may have been killed in the middle of a sign-out.
      await eraseAccounts(phoneStorage);
      this.preferences.update({ notifications: false });
      await this.finishSignIn(providerAnswerAtLaunch());
    }
  }

  shutDown(): void {
    this.unsubscribe?.();
    this.account?.stop();
    this.bluetooth.destroy();
  }

  signIn(serverUrl: string): void {
    if (serverUrl !== this.preferences.serverUrl) {
      this.preferences.update({ developmentServer: serverUrl });
    }
    this.auth.set({ ...SIGNED_OUT, busy: true });
    this.finishSignIn(getProvider(this.publicClient()).then(askProvider));
  }

  /** Resolves false if the system does not allow them. This is the only place that asks it. */
  async setNotifications(on: boolean): Promise<boolean> {
    const notifications = on && (await this.notifications.requestPermission().catch(() => false));
    this.preferences.update({ notifications });
    return notifications === on;
  }

  /** Null if the operator has set none. */
  async fetchPrivacyPolicyUrl(): Promise<string | null> {
    const { privacyPolicyUrl = '' } = await getProvider(this.publicClient());
    return /^https?:\/\//i.test(privacyPolicyUrl) ? privacyPolicyUrl : null;
  }

  private publicClient(): Client {
    const transport = axiosTransport(this.preferences.serverUrl);
    return createClient({ transport, clock: systemClock, network: this.network });
  }

  private async finishSignIn(answer: Promise<SignInBody | null>): Promise<void> {
    try {
      const body = await answer;
      if (!body) {
        this.auth.set(SIGNED_OUT);
        return;
      }
      const { token, user } = await postSession(this.publicClient(), body);
      const secrets = { token, user, ownerKeys: {} };
      await writeSecrets(secrets);
      await this.openAccount(secrets);
    } catch (error) {
      // The provider's library has no error of its own for a sign-in that the owner cancels.
      const problem = error instanceof Problem ? error.code : 'sign_in_failed';
      this.auth.set({ ...SIGNED_OUT, problem });
    }
  }

  private async openAccount(secrets: Secrets): Promise<void> {
    const cache = new AccountCache(phoneStorage, secrets.user.id);
    const { serverUrl } = this.preferences;
    const account = new Account(secrets, await cache.read(), {
      clock: systemClock,
      transport: axiosTransport(serverUrl, secrets.token),
      dial: dialLive(serverUrl),
      bluetooth: this.bluetooth,
      foreground: this.foreground,
      network: this.network,
      cache,
      saveSecrets: writeSecrets,
      clearSecrets,
      defaultName: serial => t('add.defaultName', { suffix: serialSuffix(serial) }),
      notify: update => this.notify(update),
      onEnded: end => this.handleSignInEnd(end),
    });
    this.auth.set({ kind: 'signedIn', account });
  }

  private notify({ deviceId, name, news }: UpdateNews): void {
    if (this.preferences.values.value.notifications) {
      const notice = { deviceId, title: t('firmware.title'), body: t(`news.${news}`, { name }) };
      this.notifications.schedule(notice).catch(ignore);
    }
  }

  private handleSignInEnd(end: SignInEnd): void {
    this.preferences.update({ notifications: false });
    this.notifications.clear().catch(ignore);
    traffic.set([]);
    this.tappedNotice.set(null);
    this.auth.set({
      ...SIGNED_OUT,
      problem: end.kind === 'expired' ? 'unauthorized' : null,
      deleted: end.kind === 'deleted' ? end : undefined,
    });
  }
}
