/** One test of one wake word, from the robot's acceptance to a result with its cause. */
import type { Cancel, Clock } from '../../protocol/clock';
import type { Stamp } from '../../protocol/commands';
import { WAKE_TEST_MS } from '../../protocol/limits';
import { observableData } from '../utils/Observable';
import type { SettingsSync } from './settings/SettingsSync';
import type { StatusTracker } from './StatusTracker';

export type WakeTestResult =
  'listening' | 'heard' | 'not_heard' | 'muted' | 'restarted' | 'no_result';

type Test = { id: string; startedAt: Stamp; word: string | null | undefined; cancel: Cancel };

const REPORT_GRACE_MS = 3000;

export class WakeWordTest {
  readonly result = observableData<WakeTestResult | null>(null);
  private test?: Test;

  constructor(
    private readonly clock: Clock,
    private readonly status: StatusTracker,
    private readonly settings: SettingsSync,
  ) {
    status.latest.subscribe(() => this.readStatus());
    settings.view.subscribe(({ values }) => {
      if (values?.wakeWord !== this.test?.word) {
        this.clear();
      }
    });
  }

  /** `word` is the one that the robot had when it took the command. */
  begin(id: string, startedAt: Stamp, word: Test['word']): void {
    this.clear();
    if (word === this.settings.view.value.values?.wakeWord) {
      const cancel = this.clock.after(WAKE_TEST_MS + REPORT_GRACE_MS, () =>
        this.result.set('no_result'),
      );
      this.test = { id, startedAt, word, cancel };
      this.result.set('listening');
      this.readStatus();
    }
  }

  clear(): void {
    this.test?.cancel();
    this.test = undefined;
    this.result.set(null);
  }

  private readStatus(): void {
    const { test } = this;
    const { status, stamp } = this.status.latest.value ?? {};
    // An earlier "The robot heard you" would contradict "The microphone is off".
    if (status?.micMuted && (this.result.value === 'heard' || this.result.value === 'not_heard')) {
      this.clear();
    }
    // A late report can still replace `no_result`.
    const isOpen = this.result.value === 'listening' || this.result.value === 'no_result';
    if (!test || !status || !stamp || !isOpen) {
      return;
    }
    const outcome = status.wakeTest?.id === test.id ? status.wakeTest.outcome : undefined;
    if (outcome === 'heard') {
      this.end('heard');
    } else if (outcome !== undefined && status.micMuted) {
      this.end('muted');
    } else if (outcome === 'not_heard') {
      this.end('not_heard');
    } else if (stamp.boot > test.startedAt.boot) {
      this.end('restarted');
    }
  }

  private end(result: WakeTestResult): void {
    this.test?.cancel();
    this.result.set(result);
  }
}
