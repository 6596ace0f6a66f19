/** Choices that belong to this phone, whoever is signed in. */
import * as v from 'valibot';
import { builtInServerUrl } from '../config';
import { readStored, writeStored } from '../platform/storage';
import { dataCell } from '../utils/Cell';

const KEY = 'preferences';
const Choices = v.object({ notifications: v.boolean(), developmentServer: v.optional(v.string()) });
export type Choices = v.InferOutput<typeof Choices>;

export class Preferences {
  readonly choices = dataCell<Choices>({ notifications: false });

  get serverUrl(): string {
    return (__DEV__ && this.choices.value.developmentServer) || builtInServerUrl();
  }

  async load(): Promise<void> {
    this.choices.set((await readStored(KEY, Choices)) ?? this.choices.value);
  }

  choose(change: Partial<Choices>): void {
    this.choices.update(change);
    writeStored(KEY, this.choices.value);
  }
}
