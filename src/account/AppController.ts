/** What lives from launch to exit: the phone's own state, and who is signed in. */
import { t } from 'i18next';
import { serialSuffix } from '../../protocol/bluetooth';
import { systemClock, type Cancel } from '../../protocol/clock';
import type { SignInBody } from '../../protocol/http';
import { axiosTransport } from '../api/axiosTransport';
import { createClient, type Client } from '../api/client';
import { dialLive } from '../api/dialLive';
import { deleteSession, getProvider, postSession } from '../api/routes';
import { BleAdapter } from '../platform/bluetooth/BleAdapter';
import { watchConnectivity } from '../platform/connectivity';
import { isInForeground, watchForeground } from '../platform/foreground';
import { askProvider, providerAnswerAtLaunch } from '../platform/identityProvider';
import { clearSecrets, readSecrets, writeSecrets, type Secrets } from '../platform/keychain';
import type { NotificationPort } from '../platform/notifications/NotificationPort';
import { initStorage, phoneStorage } from '../platform/storage';
import { cancelAll, Observable } from '../utils/Observable';
import { ignore, Problem, type ProblemCode } from '../utils/problem';
import { traffic } from '../utils/traffic';
import { Account } from './Account';
import { AccountCache, type CachedAccount } from './AccountCache';
import type { SignInEnd } from './actions/AccountActions';
import { DrivingReminder } from './DrivingReminder';
import type { UpdateNews } from './FirmwareUpdates';
import { Preferences } from './Preferences';

export type SignedOut = {
  kind: 'signedOut';
  busy: boolean;
  problem: ProblemCode | null;
  accountDeleted?: boolean;
};

type Auth = { kind: 'launching' } | SignedOut | { kind: 'signedIn'; account: Account };

const SIGNED_OUT: SignedOut = { kind: 'signedOut', busy: false, problem: null };

export class AppController {
  readonly auth = new Observable<Auth>({ kind: 'launching' });
  readonly foreground = new Observable(isInForeground());
  /** The robot of a notice that was tapped, until its page has been opened. */
  readonly tappedNotice = new Observable<string | null>(null);
  readonly preferences = new Preferences();
  readonly drivingReminder = new DrivingReminder();
  private readonly hasNetwork = new Observable(true);
  private readonly bluetooth = new BleAdapter();
  private unsubscribe?: Cancel;

  constructor(private readonly notifications: NotificationPort) {}

  get account(): Account | undefined {
    return this.auth.value.kind === 'signedIn' ? this.auth.value.account : undefined;
  }

  async launch(): Promise<void> {
    this.unsubscribe = cancelAll([
      watchForeground(inForeground => this.foreground.set(inForeground)),
      watchConnectivity(hasNetwork => this.hasNetwork.set(hasNetwork)),
      this.foreground.subscribe(inForeground =>
        this.drivingReminder.handleForegroundChange(inForeground),
      ),
      this.notifications.onReceive(deviceId => this.tappedNotice.set(deviceId)),
    ]);
    const [newInstall] = await Promise.all([initStorage(), this.preferences.load()]);
    if (newInstall) {
      // On iOS the keychain outlives an uninstall.
      await clearSecrets();
    }
    const secrets = await readSecrets();
    if (secrets) {
      const cache = new AccountCache(phoneStorage, secrets.user.id);
      this.openAccount(secrets, cache, await cache.read());
    } else {
      await this.finishSignIn(providerAnswerAtLaunch());
    }
  }

  shutDown(): void {
    this.unsubscribe?.();
    this.account?.stop();
    this.bluetooth.destroy();
  }

  signIn(): void {
    this.auth.set({ ...SIGNED_OUT, busy: true });
    this.finishSignIn(getProvider(this.publicClient()).then(askProvider));
  }

  /** Revokes the token if the backend can be reached, and erases the account either way. */
  signOut(): void {
    if (this.account) {
      deleteSession(this.account.backend.call).catch(ignore);
    }
    this.closeAccount(SIGNED_OUT, 'erase');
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
    return createClient({ transport, clock: systemClock, hasNetwork: this.hasNetwork });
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
      const cache = new AccountCache(phoneStorage, user.id);
      await Promise.all([writeSecrets(secrets), cache.eraseOtherAccounts()]);
      const cached = await cache.read();
      // Only an account whose session expired is still cached, and only it keeps its toggle.
      if (!cached.data) {
        this.preferences.update({ notifications: false });
      }
      this.openAccount(secrets, cache, cached);
    } catch (error) {
      // The provider's library has no error of its own for a sign-in that the owner cancels.
      const problem = error instanceof Problem ? error.code : 'sign_in_failed';
      this.auth.set({ ...SIGNED_OUT, problem });
    }
  }

  private openAccount(secrets: Secrets, cache: AccountCache, cached: CachedAccount): void {
    const { serverUrl } = this.preferences;
    const account: Account = new Account(secrets, cached, {
      clock: systemClock,
      transport: axiosTransport(serverUrl, secrets.token),
      dial: dialLive(serverUrl),
      bluetooth: this.bluetooth,
      foreground: this.foreground,
      hasNetwork: this.hasNetwork,
      cache,
      saveSecrets: writeSecrets,
      defaultName: serial => t('add.defaultName', { suffix: serialSuffix(serial) }),
      notify: update => this.notify(update),
      onEnded: end => this.handleSignInEnd(account, end),
    });
    this.auth.set({ kind: 'signedIn', account });
  }

  private notify({ deviceId, name, news }: UpdateNews): void {
    if (this.preferences.values.value.notifications) {
      const notice = { deviceId, title: t('firmware.title'), body: t(`toast.${news}`, { name }) };
      this.notifications.schedule(notice).catch(ignore);
    }
  }

  private handleSignInEnd(account: Account, end: SignInEnd): void {
    if (account !== this.account) {
      return;
    }
    if (end === 'deleted') {
      this.closeAccount({ ...SIGNED_OUT, accountDeleted: true }, 'erase');
    } else {
      this.closeAccount({ ...SIGNED_OUT, problem: 'unauthorized' }, 'keep');
    }
  }

  private closeAccount(signedOut: SignedOut, storedData: 'erase' | 'keep'): void {
    this.account?.stop();
    if (storedData === 'erase') {
      this.account?.cache.erase();
      this.preferences.update({ notifications: false });
    }
    clearSecrets();
    traffic.set([]);
    this.tappedNotice.set(null);
    this.auth.set(signedOut);
  }
}
