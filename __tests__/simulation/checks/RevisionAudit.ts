/** The phone shows the account as the highest revision that has reached it has it. */
import type { AccountState } from '../../../protocol/records';
import type { App } from '../world/App';
import type { World } from '../world/World';
import { contentOf } from './BackendAudit';

export class RevisionAudit {
  private highest?: AccountState;
  private isChecked = false;
  private checked?: AccountState | null;

  constructor(
    private readonly world: World,
    private readonly app: App,
  ) {}

  /** The robots as their screens have them, beside the account's accessories. */
  get shown(): AccountState | null {
    const { store, sessions } = this.app.account;
    const devices = sessions.all.value.map(({ device }) => device.value);
    return store.data.value && { ...store.data.value, devices };
  }

  /** False if the phone has already heard a higher revision. */
  heard(account: AccountState): boolean {
    if (account.revision < (this.highest?.revision ?? 0)) {
      this.world.count('stale state reached a phone');
      return false;
    }
    this.highest = account;
    this.isChecked = false;
    return true;
  }

  check(): void {
    const { value } = this.app.account.store.data;
    if (this.isChecked && value === this.checked) {
      return;
    }
    this.isChecked = true;
    this.checked = value;
    const [shown, highest] = [this.shown, this.highest].map(state => state && contentOf(state));
    if ((shown ?? '') !== (highest ?? '')) {
      this.world.violate('revision', `${this.app.name} shows ${shown}, and has heard ${highest}`);
    }
  }
}
