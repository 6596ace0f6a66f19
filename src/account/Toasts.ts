/** Short messages for the owner. They belong to the account, so they outlive any screen. */
import type { Action } from '../../protocol/commands';
import type { Settings } from '../../protocol/settings';
import type { account as text } from '../i18n/en/account';
import { Observable } from '../utils/Observable';
import type { ProblemCode } from '../utils/problem';
import type { NamedAccessory, TaskLabel } from './tasks/types';

export type News = keyof typeof text.news;

/** A toast replaces the earlier one with the same key, and no other. */
export type Toast = { key: string } & (
  | {
      kind: 'setting';
      deviceId: string;
      robotName: string;
      setting: keyof Settings;
      reason: ProblemCode;
    }
  | { kind: 'task'; label: TaskLabel; outcome: 'done' }
  | { kind: 'task'; label: TaskLabel; outcome: 'failed' | 'unknown'; reason: ProblemCode }
  | {
      kind: 'command';
      command: Action['name'];
      robotName: string;
      outcome: 'failed' | 'unknown';
      reason: ProblemCode;
    }
  | { kind: 'news'; news: News; robotName: string; accessory?: NamedAccessory }
);

export class Toasts {
  /** Oldest first. The newest is on screen, and the others follow it in turn. */
  readonly queue = new Observable<Toast[]>([]);

  show(toast: Toast): void {
    this.queue.set([...this.queue.value.filter(({ key }) => key !== toast.key), toast]);
  }

  showNews(key: string, robotName: string, news: News): void {
    this.show({ key, kind: 'news', robotName, news });
  }

  has(key: string): boolean {
    return this.queue.value.some(toast => toast.key === key);
  }

  /** Keys are made of parts, as in `rename/{deviceId}`. */
  dismissAbout(deviceId: string): void {
    this.queue.set(this.queue.value.filter(({ key }) => !key.split('/').includes(deviceId)));
  }

  dismiss(key: string): void {
    if (this.has(key)) {
      this.queue.set(this.queue.value.filter(toast => toast.key !== key));
    }
  }
}
