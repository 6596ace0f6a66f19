/** The banner against use while driving. A dismissal lapses at the next launch or after a break. */
import * as v from 'valibot';
import { randomHex } from '../../protocol/keys';
import { readStored, writeStored } from '../platform/storage';
import { Observable } from '../utils/Observable';

const KEY = 'driving-banner';
const Dismissal = v.object({ launch: v.string(), lastUsedAt: v.number() });
const AWAY_MS = 30 * 60_000;

export class DrivingReminder {
  readonly shown = new Observable(true);
  private readonly launch = randomHex(8);

  dismiss(): void {
    this.shown.set(false);
    writeStored(KEY, { launch: this.launch, lastUsedAt: Date.now() });
  }

  async handleForegroundChange(inForeground: boolean): Promise<void> {
    if (inForeground) {
      const dismissal = await readStored(KEY, Dismissal);
      this.shown.set(
        dismissal?.launch !== this.launch || Date.now() - dismissal.lastUsedAt >= AWAY_MS,
      );
    } else if (!this.shown.value) {
      this.dismiss();
    }
  }
}
