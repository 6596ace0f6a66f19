/** The firmware's rules for commands: in time, in order, and at most once. One per start-up. */
import { FACES } from '../../protocol/catalog/faces';
import type { AckResult, Command } from '../../protocol/commands';
import { fieldOf, keysOf, voicesFor, type Field, type Patch } from '../../protocol/settings';
import { CAPABILITIES } from './firmwareData';
import type { StandInRobot } from './StandInRobot';

type Timed = Exclude<Command, { type: 'query' }>;

const REMEMBERED_RESULTS = 256;

export class CommandRunner {
  private readonly results = new Map<string, AckResult>();
  private readonly lastDeadline = new Map<Field, number>();

  constructor(private readonly robot: StandInRobot) {}

  resultOf(id: string): AckResult | undefined {
    return this.results.get(id);
  }

  run(command: Timed): AckResult {
    const result = this.judge(command);
    this.results.set(command.id, result);
    if (this.results.size > REMEMBERED_RESULTS) {
      const [oldest = ''] = this.results.keys();
      this.results.delete(oldest);
    }
    return result;
  }

  private judge(command: Timed): AckResult {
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

    const { memory } = this.robot;
    const settings = { ...memory.settings, ...patch };
    const supported =
      CAPABILITIES.wakeWords.includes(settings.wakeWord) &&
      voicesFor(CAPABILITIES, settings.language).some(voice => voice.id === settings.voiceId) &&
      FACES.some(face => face.id === settings.idleFaceId);
    if (!supported) {
      return 'invalid';
    }
    this.robot.remember({ settings, revision: memory.revision + 1 });
    return 'applied';
  }
}
