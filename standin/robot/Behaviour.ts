/** What the robot is doing right now: music, speech, dancing and listening. */
import { DANCES } from '../../protocol/catalog/dances';
import type { Cancel } from '../../protocol/clock';
import type { AckResult, Action } from '../../protocol/commands';
import { WAKE_TEST_MS } from '../../protocol/limits';
import type { RobotStatus } from '../../protocol/records';
import { voicesFor } from '../../protocol/settings';
import { CAPABILITIES, SAMPLE_LINES, TRACKS } from './firmwareData';
import type { StandInRobot } from './StandInRobot';

const PERFORMANCE_MS = 5000;

export class Behaviour {
  saying: { voice: string; line: string } | null = null;
  danceId: string | null = null;
  wakeTest: RobotStatus['wakeTest'];
  private state: RobotStatus['playback']['state'] = 'stopped';
  private track = 0;
  private readonly endings = new Map<Action['name'], Cancel>();

  constructor(private readonly robot: StandInRobot) {}

  get playback(): RobotStatus['playback'] {
    return { state: this.state, ...(this.state !== 'stopped' && TRACKS[this.track]) };
  }

  perform(id: string, action: Action): AckResult {
    switch (action.name) {
      case 'play':
      case 'pause':
        this.state = action.name === 'play' ? 'playing' : 'paused';
        return 'applied';
      case 'next':
      case 'previous':
        this.track =
          (this.track + TRACKS.length + (action.name === 'next' ? 1 : -1)) % TRACKS.length;
        this.state = 'playing';
        return 'applied';
      case 'dance':
        if (!DANCES.some(dance => dance.id === action.danceId)) {
          return 'invalid';
        }
        this.danceId = action.danceId;
        return this.endAfter('dance', PERFORMANCE_MS, () => (this.danceId = null));
      case 'say': {
        const voice = voicesFor(CAPABILITIES, action.language).find(
          known => known.id === action.voiceId,
        );
        const line = SAMPLE_LINES[action.language];
        if (!voice || !line) {
          return 'invalid';
        }
        this.saying = { voice: voice.name, line };
        return this.endAfter('say', PERFORMANCE_MS, () => (this.saying = null));
      }
      case 'wake_test':
        if (this.robot.controls.micMuted) {
          return 'muted';
        }
        this.wakeTest = { id, outcome: 'listening' };
        return this.endAfter('wake_test', WAKE_TEST_MS, () => this.endWakeTest('not_heard'));
    }
  }

  hearWakeWord(): void {
    if (!this.robot.controls.micMuted) {
      this.endWakeTest('heard');
    }
  }

  private endWakeTest(outcome: 'heard' | 'not_heard'): void {
    if (this.wakeTest?.outcome === 'listening') {
      this.wakeTest = { id: this.wakeTest.id, outcome };
      this.robot.broadcast();
    }
  }

  private endAfter(name: Action['name'], ms: number, end: () => void): 'applied' {
    this.endings.get(name)?.();
    this.endings.set(name, this.robot.after(ms, end));
    return 'applied';
  }
}
