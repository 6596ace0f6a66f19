/** What the robot is doing right now: music, speech, dancing and listening. */
import { DANCES } from '../../protocol/catalog/dances';
import type { Cancel, Clock } from '../../protocol/clock';
import type { AckResult, Action } from '../../protocol/commands';
import { WAKE_TEST_MS } from '../../protocol/limits';
import type { RobotStatus } from '../../protocol/records';
import { DEFAULT_SETTINGS, TRACKS } from './firmwareData';
import type { Memory } from './memory';
import { spokenLine } from './speech';
import type { VoiceLibrary } from './VoiceLibrary';

type Host = {
  readonly memory: Memory;
  readonly timers: Clock;
  readonly library: VoiceLibrary;
  broadcast: () => void;
};

/** `count` tells a line that is said again from one that is still being said. */
type Saying = { voiceId: string; voice: string; language: string; line: string; count: number };

const PERFORMANCE_MS = 5000;
const MS_PER_CHARACTER = 70;

export class Behaviour {
  saying: Saying | null = null;
  danceId: string | null = null;
  wakeTest: RobotStatus['wakeTest'];
  private state: RobotStatus['playback']['state'] = 'stopped';
  private track = 0;
  private linesSaid = 0;
  private readonly endings = new Map<Action['name'], Cancel>();

  constructor(private readonly robot: Host) {}

  get playback(): RobotStatus['playback'] {
    return { state: this.state, ...(this.state !== 'stopped' && TRACKS[this.track]) };
  }

  perform(id: string, action: Action): AckResult {
    const { controls, settings } = this.robot.memory;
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
        this.endAfter('dance', PERFORMANCE_MS, () => {
          this.danceId = null;
        });
        return 'applied';
      case 'say': {
        const voice = this.robot.library.findVoice(action.voiceId, action.language);
        if (!voice) {
          return 'invalid';
        }
        // The first firmware has one sample line, whatever the level.
        const talkativeness = controls.pagedCapabilities
          ? (action.talkativeness ?? settings.talkativeness)
          : DEFAULT_SETTINGS.talkativeness;
        this.speak(voice.id, action.language, talkativeness);
        return 'applied';
      }
      case 'wake_test':
        if (controls.micMuted) {
          return 'muted';
        }
        this.wakeTest = { id, outcome: 'listening' };
        this.endAfter('wake_test', WAKE_TEST_MS, () => this.endWakeTest('not_heard'));
        return 'applied';
    }
  }

  hearWakeWord(): void {
    const { controls, settings } = this.robot.memory;
    if (controls.micMuted || !controls.powered) {
      return;
    }
    const { voiceId, language, talkativeness } = settings;
    this.speak(voiceId, language, talkativeness);
    this.endWakeTest('heard');
  }

  private speak(voiceId: string, language: string, talkativeness: number): void {
    const voice = this.robot.library.findVoice(voiceId, language)?.name ?? voiceId;
    const line = spokenLine(voice, language, talkativeness);
    this.saying = { voiceId, voice, language, line, count: ++this.linesSaid };
    this.endAfter('say', Math.max(PERFORMANCE_MS, line.length * MS_PER_CHARACTER), () => {
      this.saying = null;
    });
  }

  private endWakeTest(outcome: 'heard' | 'not_heard'): void {
    if (this.wakeTest?.outcome === 'listening') {
      this.wakeTest = { id: this.wakeTest.id, outcome };
      this.robot.broadcast();
    }
  }

  private endAfter(name: Action['name'], ms: number, end: () => void): void {
    this.endings.get(name)?.();
    this.endings.set(name, this.robot.timers.after(ms, end));
  }
}
