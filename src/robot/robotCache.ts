/** What the phone stores of one robot. It is written at every report, so it stays small. */
import * as v from 'valibot';
import { Stamp } from '../../protocol/commands';
import { Digest, Id, Millis, orAbsent, orNull } from '../../protocol/fields';
import { RobotStatus } from '../../protocol/records';
import { Snapshot, VoiceId } from '../../protocol/settings';

/** What only this phone knows. */
const Remembered = v.object({
  /** Set once this phone has paired with the robot. */
  peripheralId: orAbsent(v.string()),
  /** A phone that is not paired has prompted once, and only a tap makes it prompt again. */
  pairingProblem: orAbsent(v.literal('pairing_refused')),
  pickedVoice: orAbsent(VoiceId),
  /** The voice last used with each language. */
  voiceByLanguage: orAbsent(v.record(Id, VoiceId)),
  /** While settings are being restored: the factory defaults that are still to be replaced. */
  unrestored: orAbsent(Snapshot),
});
export type Remembered = v.InferOutput<typeof Remembered>;

/** Which lists a robot has: the hash of their content, and the robot's own id for them. */
const ListsName = v.object({ hash: Digest, id: v.nullable(Id) });
export type ListsName = v.InferOutput<typeof ListsName>;

export const RobotCache = v.object({
  snapshot: orNull(v.nullable(Snapshot)),
  status: orNull(v.nullable(RobotStatus)),
  /** When the robot gave that status, on its own clock and on the phone's. */
  statusStamp: orAbsent(Stamp),
  statusAt: orAbsent(Millis),
  lists: orAbsent(ListsName),
  lastSeenAt: orNull(v.nullable(Millis)),
  remembered: orAbsent(Remembered),
});
export type RobotCache = v.InferOutput<typeof RobotCache>;
