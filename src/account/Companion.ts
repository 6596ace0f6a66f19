/** The app behind its screens: what lives from launch to exit, and who is signed in. */
import type { Cancel } from '../../protocol/clock';
import type { SignInBody } from '../../protocol/http';
import { createClient } from '../api/client';
import { getProvider, postSession } from '../api/routes';
import { isInForeground, watchForeground } from '../platform/foreground';
import { askProvider, providerAnswerAtLaunch } from '../platform/identityProvider';
import { clearSecrets, readSecrets, writeSecrets, type Secrets } from '../platform/keychain';
import type { NotificationPort } from '../platform/notifications/NotificationPort';
import { beginStorage } from '../platform/storage';
import { Radio } from '../robot/bluetooth/Radio';
import { Cell } from '../utils/Cell';
import { ignore, Problem, type ProblemCode } from '../utils/problem';
import { traffic } from '../utils/traffic';
import { Account } from './Account';
import { AccountCache } from './AccountCache';
import { DrivingReminder } from './DrivingReminder';
import { Preferences } from './Preferences';

export type Access =
  | { kind: 'launching' }
  | { kind: 'signedOut'; busy: boolean; problem: ProblemCode | null }
  | { kind: 'signedIn'; account: Account };

export class Companion {
  readonly access = new Cell<Access>({ kind: 'launching' });
  readonly foreground = new Cell(isInForeground());
  readonly preferences = new Preferences();
  readonly drivingReminder = new DrivingReminder();
  private readonly radio = new Radio();
  private stops: Cancel[] = [];

  constructor(private readonly notifications: NotificationPort) {}

  private get account(): Account | undefined {
    return this.access.value.kind === 'signedIn' ? this.access.value.account : undefined;
  }

  async launch(): Promise<void> {
    this.stops = [
      watchForeground(inFront => this.foreground.set(inFront)),
      this.foreground.watch(inFront => this.drivingReminder.moved(inFront)),
      this.notifications.onReceive(deviceId => this.account?.fleet.select(deviceId)),
    ];
    const [newInstall] = await Promise.all([beginStorage(), this.preferences.load()]);
    if (newInstall) {
      // On iOS the keychain outlives an uninstall.
      await clearSecrets();
    }
    const secrets = await readSecrets();
    await (secrets ? this.open(secrets) : this.signInWith(providerAnswerAtLaunch()));
  }

  shutDown(): void {
    this.stops.forEach(stop => stop());
    this.account?.stop();
    this.radio.shutDown();
  }

  signIn(): void {
    this.access.set({ kind: 'signedOut', busy: true, problem: null });
    this.signInWith(getProvider(createClient(this.preferences.serverUrl)).then(askProvider));
  }

  signOut(): void {
    this.account?.signOut();
    traffic.set([]);
    this.leave(null);
  }

  /** Resolves false if the system does not allow them. This is the only place that asks it. */
  async setNotifications(on: boolean): Promise<boolean> {
    const notifications = on && (await this.notifications.requestPermission().catch(() => false));
    this.preferences.choose({ notifications });
    return notifications === on;
  }

  private async signInWith(answer: Promise<SignInBody | null>): Promise<void> {
    try {
      const body = await answer;
      if (!body) {
        return this.access.set({ kind: 'signedOut', busy: false, problem: null });
      }
      const { token, user } = await postSession(createClient(this.preferences.serverUrl), body);
      const secrets = { token, user, ownerKeys: {} };
      await Promise.all([writeSecrets(secrets), new AccountCache(user.id).eraseOtherAccounts()]);
      await this.open(secrets);
    } catch (error) {
      // The provider's library has no error of its own for a sign-in that the owner cancels.
      const problem = error instanceof Problem ? error.code : 'sign_in_failed';
      this.access.set({ kind: 'signedOut', busy: false, problem });
    }
  }

  private async open(secrets: Secrets): Promise<void> {
    const cache = new AccountCache(secrets.user.id);
    const account: Account = new Account(secrets, await cache.read(), {
      serverUrl: this.preferences.serverUrl,
      radio: this.radio,
      cache,
      foreground: this.foreground,
      notify: notice =>
        this.preferences.choices.value.notifications &&
        this.notifications.schedule(notice).catch(ignore),
      onExpired: () => {
        account.stop();
        this.leave('unauthorized');
      },
    });
    this.access.set({ kind: 'signedIn', account });
  }

  private leave(problem: ProblemCode | null): void {
    clearSecrets();
    this.access.set({ kind: 'signedOut', busy: false, problem });
  }
}
