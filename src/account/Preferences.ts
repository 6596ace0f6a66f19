/** Preferences kept on this phone. */
import * as v from 'valibot';
import { builtInServerUrl } from '../config';
import { readStored, writeStored } from '../platform/storage';
import { observableData } from '../utils/Observable';

const KEY = 'preferences';
const PreferenceValues = v.object({
  notifications: v.boolean(),
  developmentServer: v.optional(v.string()),
});
export type PreferenceValues = v.InferOutput<typeof PreferenceValues>;

export class Preferences {
  readonly values = observableData<PreferenceValues>({ notifications: false });

  get serverUrl(): string {
    return (__DEV__ && this.values.value.developmentServer) || builtInServerUrl();
  }

  async load(): Promise<void> {
    this.values.set((await readStored(KEY, PreferenceValues)) ?? this.values.value);
  }

  update(change: Partial<PreferenceValues>): void {
    this.values.update(change);
    writeStored(KEY, this.values.value);
  }
}
