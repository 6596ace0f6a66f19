/** The firmware's rules for commands: in time, in order, and at most once. One per start-up. */
import { FACES } from '../../protocol/catalog/faces';
import type { AckResult, Command, Stamp } from '../../protocol/commands';
import { fieldOf, keysOf, type Field, type Patch } from '../../protocol/settings';
import type { Behaviour } from './Behaviour';
import type { MemoryHost } from './memory';
import type { VoiceLibrary } from './VoiceLibrary';

type Host = MemoryHost & {
  readonly stamp: Stamp;
  readonly library: VoiceLibrary;
  readonly behaviour: Pick<Behaviour, 'perform'>;
};

type Timed = Exclude<Command, { type: 'query' }>;

const REMEMBERED_RESULTS = 256;

export class CommandRunner {
  private readonly results = new Map<string, AckResult>();
  private readonly lastDeadline = new Map<Field, number>();

  constructor(private readonly robot: Host) {}

  resultOf(id: string): AckResult | undefined {
    return this.results.get(id);
  }

  run(command: Timed): AckResult {
    const result = this.execute(command);
    this.results.set(command.id, result);
    if (this.results.size > REMEMBERED_RESULTS) {
      const [oldest = ''] = this.results.keys();
      this.results.delete(oldest);
    }
    return result;
  }

  private execute(command: Timed): AckResult {
    const { boot, uptime } = this.robot.stamp;
    if (command.boot !== boot) {
      return 'wrong_boot';
    }
    if (uptime >= command.deadline) {
      return 'expired';
    }
    return command.type === 'set'
      ? this.set(command.patch, command.deadline)
      : this.robot.behaviour.perform(command.id, command.action);
  }

  private set(patch: Patch, deadline: number): AckResult {
    const fields = keysOf(patch).map(fieldOf);
    if (fields.some(field => deadline < (this.lastDeadline.get(field) ?? 0))) {
      return 'superseded';
    }
    // Marked even if the patch is refused, or an earlier one could land after the rollback.
    fields.forEach(field => this.lastDeadline.set(field, deadline));

    if (!this.supports(patch)) {
      return 'invalid';
    }
    const { memory } = this.robot;
    const settings = { ...memory.settings, ...patch };
    this.robot.remember({ settings, revision: memory.revision + 1 });
    return 'applied';
  }

  /** Only the patch is checked: a stored voice that is no longer offered blocks nothing else. */
  private supports(patch: Patch): boolean {
    const { library, memory } = this.robot;
    const { wakeWord, voiceId, language = '', idleFaceId } = patch;
    return (
      !keysOf(patch).some(key => memory.controls.lacksSettings.includes(key)) &&
      (wakeWord === undefined || library.lists.wakeWords.includes(wakeWord)) &&
      (voiceId === undefined || library.findVoice(voiceId, language) !== undefined) &&
      (idleFaceId === undefined || FACES.some(face => face.id === idleFaceId))
    );
  }
}
