/** Messages on the backend's two WebSockets: the robots' and the app's live one. */
import * as v from 'valibot';
import { CapabilitiesPage, CapabilitiesRequest, greetingCapabilities } from './capabilities';
import { Ack, Command, NestedReport, Report, ResetDone } from './commands';
import {
  Counter,
  Digest,
  Id,
  integer,
  listOf,
  Millis,
  Nonce,
  orAbsent,
  orNull,
  Percent,
  Serial,
  text,
  Timestamp,
  Version,
} from './fields';
import { AccountState } from './records';
import { Snapshot } from './settings';

export const ROBOT_SOCKET_PATH = '/robot';
export const LIVE_SOCKET_PATH = '/live';

export const CLOSE_UNAUTHORIZED = 4401;
export const CLOSE_TOO_FAST = 4429;
/** The reason that goes with `CLOSE_UNAUTHORIZED` when the account no longer exists. */
export const ACCOUNT_DELETED = 'account_deleted';

/** One end of a socket, as the logic behind it sees it. */
export type Peer = {
  send: (json: string) => void;
  close: (code?: number, reason?: string) => void;
};
export type PeerEvents = {
  receive: (json: string) => void;
  closed: (code?: number, reason?: string) => void;
};
export type Dial = (events: PeerEvents) => Peer;

export const Ownership = v.object({
  binding: Counter,
  /** `claimed` lies between accepting a ticket and hearing that the bind went through. */
  phase: orNull(v.picklist(['free', 'claimed', 'owned'])),
  ticketId: orNull(v.nullable(Nonce)),
});
export type Ownership = v.InferOutput<typeof Ownership>;

export const RobotHello = v.object({
  type: v.literal('robot_hello'),
  protocol: orNull(Counter),
  serial: Serial,
  answer: Digest,
  ownership: Ownership,
  ...greetingCapabilities,
  report: NestedReport,
});
export type RobotHello = v.InferOutput<typeof RobotHello>;

export const InstallProgress = v.object({
  type: v.literal('install_progress'),
  jobId: Id,
  state: orNull(v.picklist(['downloading', 'installing', 'failed'])),
  progressPct: orNull(Percent),
  error: orAbsent(Id),
});
export type InstallProgress = v.InferOutput<typeof InstallProgress>;

export const RobotUpstream = v.variant('type', [
  Ack,
  Report,
  RobotHello,
  InstallProgress,
  ResetDone,
  CapabilitiesPage,
]);
export type RobotUpstream = v.InferOutput<typeof RobotUpstream>;

export const Install = v.object({
  type: v.literal('install'),
  jobId: Id,
  version: Version,
  sha256: Digest,
  size: Counter,
});
export type Install = v.InferOutput<typeof Install>;

export const RobotDownstream = v.variant('type', [
  v.object({ type: v.literal('challenge'), challenge: Nonce, paged: v.optional(v.boolean()) }),
  v.object({ type: v.literal('ownership'), id: Id, binding: Counter, bound: v.boolean() }),
  v.object({ type: v.literal('heartbeat') }),
  Install,
  // Optional for firmware: the release has been withdrawn, so stop if that is still possible.
  v.object({ type: v.literal('cancel_install'), jobId: Id }),
  CapabilitiesRequest,
  Command,
]);
export type RobotDownstream = v.InferOutput<typeof RobotDownstream>;

/** `ageMs` is how long the backend has had the report. */
const AgedReport = v.object({ report: NestedReport, ageMs: Millis });

export const Presence = v.object({
  deviceId: Id,
  lastSeenAt: orNull(v.nullable(Timestamp)),
  /** What the backend holds, which can be ahead of the report's own. */
  snapshot: orNull(v.nullable(Snapshot)),
  /** Null while the robot is offline. */
  online: orNull(v.nullable(AgedReport)),
  /** An offline robot's last report, while the backend still has it in memory. */
  lastReport: v.optional(orNull(v.nullable(AgedReport))),
});
export type Presence = v.InferOutput<typeof Presence>;

export const LiveUpstream = v.variant('type', [
  // `revision` is that of the state that the phone holds. Its limit leaves room to rise above it.
  v.object({ type: v.literal('auth'), token: text(256), revision: orAbsent(integer(0, 2 ** 52)) }),
  v.object({ type: v.literal('ping') }),
]);
export type LiveUpstream = v.InferOutput<typeof LiveUpstream>;

export const LiveEvent = v.variant('type', [
  // `account` is left out if the phone already holds that revision.
  v.object({ type: v.literal('ready'), robots: listOf(Presence), account: orAbsent(AccountState) }),
  v.object({ type: v.literal('presence'), presence: Presence }),
  v.object({ type: v.literal('changed'), account: AccountState }),
  v.object({ type: v.literal('pong') }),
]);
export type LiveEvent = v.InferOutput<typeof LiveEvent>;
