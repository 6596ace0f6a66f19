/** Commands and their answers: the same messages over Bluetooth and Wi-Fi. */
import * as v from 'valibot';
import { Counter, Id, lenient, Millis, orNull } from './fields';
import { RobotStatus } from './records';
import { Patch, Settings, Snapshot, VoiceId } from './settings';

/** A moment on the robot's clock: which start-up, and milliseconds since. */
export const Stamp = v.object({ boot: Counter, uptime: Millis });
export type Stamp = v.InferOutput<typeof Stamp>;

export const isAfter = (stamp: Stamp, than: Stamp): boolean =>
  stamp.boot === than.boot ? stamp.uptime > than.uptime : stamp.boot > than.boot;

export const Action = v.variant('name', [
  v.object({ name: v.picklist(['play', 'pause', 'next', 'previous', 'wake_test']) }),
  v.object({ name: v.literal('dance'), danceId: Id }),
  v.object({
    name: v.literal('say'),
    voiceId: VoiceId,
    language: Id,
    // Only for a robot with the feature `say_talkativeness`.
    talkativeness: v.optional(Settings.entries.talkativeness),
  }),
]);
export type Action = v.InferOutput<typeof Action>;

const timed = { id: Id, boot: Counter, deadline: Millis };

export const Command = v.variant('type', [
  v.object({ type: v.literal('set'), ...timed, patch: Patch }),
  v.object({ type: v.literal('act'), ...timed, action: Action }),
  // Asks what became of the command with this id. It never changes anything.
  v.object({ type: v.literal('query'), id: Id }),
]);
export type Command = v.InferOutput<typeof Command>;

export type AckResult =
  'applied' | 'expired' | 'wrong_boot' | 'superseded' | 'invalid' | 'muted' | 'unknown';

export const Ack = v.object({
  type: v.literal('ack'),
  id: Id,
  /** An `AckResult`, or a refusal that only newer firmware knows. Null if not understood. */
  result: orNull(Id),
  ...Stamp.entries,
  snapshot: Snapshot,
});
export type Ack = v.InferOutput<typeof Ack>;

export const Report = v.object({
  type: v.literal('report'),
  ...Stamp.entries,
  status: lenient(RobotStatus, () => v.parse(RobotStatus, {})),
  snapshot: Snapshot,
});
export type Report = v.InferOutput<typeof Report>;

/** A report inside another message, where nothing depends on its `type`. */
export const NestedReport = v.object({
  ...Report.entries,
  type: lenient(Report.entries.type, () => 'report' as const),
});

export const ResetDone = v.object({ type: v.literal('reset_done'), id: Id });
