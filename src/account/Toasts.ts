/** Short messages for the owner. They belong to the account, so they outlive any screen. */
import type { Settings } from '../../protocol/settings';
import { Cell } from '../utils/Cell';
import type { ProblemCode } from '../utils/problem';

export type News =
  | 'alreadyYours'
  | 'wifiChanged'
  | 'unbound'
  | 'unboundOutOfReach'
  | 'removed'
  | 'updateDone'
  | 'updateFailed';

export type Toast = { key: string; robotName: string } & (
  | { kind: 'setting'; setting: keyof Settings; reason: ProblemCode; retry: () => void }
  | { kind: 'action'; reason: ProblemCode }
  | { kind: 'news'; news: News }
);

export class Toasts {
  /** Oldest first. The newest is the one on screen. */
  readonly queue = new Cell<Toast[]>([]);

  show(toast: Toast): void {
    this.queue.set([...this.queue.value.filter(({ key }) => key !== toast.key), toast]);
  }

  /** There is one piece of news at a time: an older one would come back out of date. */
  tell(robotName: string, news: News): void {
    this.show({ key: 'news', kind: 'news', robotName, news });
  }

  withdrawNews(): void {
    this.withdraw('news');
  }

  has(key: string): boolean {
    return this.queue.value.some(toast => toast.key === key);
  }

  withdraw(key: string): void {
    if (this.has(key)) {
      this.queue.set(this.queue.value.filter(toast => toast.key !== key));
    }
  }
}
