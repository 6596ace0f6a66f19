/** Bodies and refusals of the backend's HTTP routes. */
import * as v from 'valibot';
import { Ticket } from './bluetooth';
import { Counter, Digest, Id, Millis, Nonce, Serial, text, Timestamp } from './fields';
import { contactProblem, MAX_CONTACT_LENGTH, nameProblem, supportProblem } from './input';
import { MAX_DEVICES, MAX_NAME_LENGTH, MAX_SUPPORT_LENGTH, MIN_UPDATE_BATTERY_PCT } from './limits';
import { AccountState, BodyColor, Device, User } from './records';
import { Capabilities, Snapshot } from './settings';

/** Each refusal's stable code, with its status and message. */
export const REFUSALS = {
  invalid_request: [400, 'The request is not valid.'],
  unauthorized: [401, 'Sign in again: the session token is missing, wrong or expired.'],
  invalid_id_token: [401, "The account provider's ID token was not accepted."],
  invalid_proof: [403, "The robot's proof is wrong or has lapsed. Pair with the robot again."],
  not_found: [404, 'There is no such route or record for this account.'],
  unknown_serial: [404, 'No robot with this serial number is registered.'],
  already_bound: [409, 'This robot is bound to another account, whose owner must unbind it.'],
  robot_offline: [409, 'The robot is not connected to the backend.'],
  battery_low: [409, `An update needs a battery of ${MIN_UPDATE_BATTERY_PCT}% or more.`],
  battery_unknown: [409, 'An update needs a battery level, and the robot has not reported one.'],
  not_on_wifi: [409, 'An update needs the robot to be on Wi-Fi.'],
  up_to_date: [409, 'The robot already has the latest firmware.'],
  wrong_binding: [409, 'The snapshot belongs to another binding of this robot.'],
  overtaken: [409, 'This session has already made a write with this number or a higher one.'],
  job_ended: [410, 'This firmware job has ended, so its image is no longer served.'],
  body_too_large: [413, 'The request body is too large.'],
  unsupported_media_type: [415, 'Send the body as application/json.'],
  range_not_satisfiable: [416, 'The range lies outside the image.'],
  device_limit: [422, `An account can bind at most ${MAX_DEVICES} robots.`],
  rate_limited: [429, 'Too many requests. Try again shortly.'],
  support_limit: [429, 'This account has sent too many support requests today.'],
  pairing_limit: [429, 'This account has too many unfinished setups. Try again in ten minutes.'],
  command_limit: [429, 'Too many commands for this robot at once. This one was not sent.'],
  internal: [500, 'The server failed to handle the request.'],
  provider_unreachable: [502, 'The account provider could not be reached.'],
  storage_unavailable: [503, 'The database cannot be written just now. Nothing was changed.'],
  robot_timeout: [504, 'The robot did not answer. The command may or may not have run.'],
} as const;
export type RefusalCode = keyof typeof REFUSALS;

export const RefusalBody = v.object({
  code: v.string(),
  message: v.string(),
  /** With `unauthorized`, if the session ended because its account was deleted. */
  accountDeleted: v.optional(v.boolean()),
  /** With `overtaken`: the number of the session's last write. */
  lastNumber: v.optional(Millis),
});
export type RefusalBody = v.InferOutput<typeof RefusalBody>;

export const REQUEST_ID_HEADER = 'Request-Id';
export const REQUEST_NUMBER_HEADER = 'Request-Number';

/** Sent in those two headers, it makes a write safe to repeat and keeps it in order. */
export const WriteNumber = v.object({ id: Id, number: Millis });
export type WriteNumber = v.InferOutput<typeof WriteNumber>;

export type NumberedReply<Result> = { result: Result; account: AccountState | null };

/** The answer to a numbered write. `account` is null once the account has been deleted. */
export const numberedReply = <Result>(
  result: v.GenericSchema<unknown, Result>,
): v.GenericSchema<unknown, NumberedReply<Result>> =>
  v.object({ result, account: v.nullable(AccountState) });

const Name = v.pipe(
  v.string(),
  v.check(
    name => nameProblem(name) === null,
    `Expected 1 to ${MAX_NAME_LENGTH} characters on one line`,
  ),
  v.trim(),
);

/** Where the provider sends the phone after signing in. Entra needs the host and the last slash. */
export const APP_REDIRECT_URL = 'com.smartcompanion.auth://app/callback/';

export const Provider = v.object({
  issuer: v.string(),
  clientId: v.string(),
  privacyPolicyUrl: v.optional(v.string()),
});
export type Provider = v.InferOutput<typeof Provider>;

/** The ID token's own nonce is the SHA-256 of this one, so the token alone opens no session. */
export const SignInBody = v.object({
  idToken: text(8192),
  nonce: Nonce,
  /** Used once, to ask the provider for a name that the ID token lacks. Never stored. */
  accessToken: v.optional(v.string()),
});
export type SignInBody = v.InferOutput<typeof SignInBody>;

export const SignInReply = v.object({ token: v.string(), expiresAt: Timestamp, user: User });
export type SignInReply = v.InferOutput<typeof SignInReply>;

export const PairingBody = v.object({
  serial: Serial,
  nonce: Nonce,
  /** Asks for a ticket even if the robot is already the account's, to set it up again. */
  again: v.optional(v.boolean()),
});
export type PairingBody = v.InferOutput<typeof PairingBody>;

export const PairingReply = v.variant('status', [
  v.object({ status: v.literal('ticket'), ticket: Ticket, proofHash: Digest }),
  v.object({ status: v.literal('owned'), device: Device }),
]);
export type PairingReply = v.InferOutput<typeof PairingReply>;

export const BindBody = v.object({
  serial: Serial,
  /** A robot that is set up again keeps the name that it has. */
  name: Name,
  proof: Digest,
  /** For setting up again: the phone's last confirmed settings, in case the backend's are older. */
  settings: v.optional(Snapshot),
});
export type BindBody = v.InferOutput<typeof BindBody>;

export const BindResult = v.object({ deviceId: Id, created: v.boolean() });
export type BindResult = v.InferOutput<typeof BindResult>;

export const UnbindReply = v.object({ robotReset: v.boolean() });
export type UnbindReply = v.InferOutput<typeof UnbindReply>;

/** The robots that have reset over Wi-Fi. The others do so at their next contact. */
export const DeletionResult = v.object({ resetDeviceIds: v.array(Id) });
export type DeletionResult = v.InferOutput<typeof DeletionResult>;

export const DeviceEdit = v.pipe(
  v.object({ name: v.optional(Name), bodyColor: v.optional(BodyColor) }),
  v.check(edit => Object.keys(edit).length > 0, 'Give a name or a bodyColor'),
);
export type DeviceEdit = v.InferOutput<typeof DeviceEdit>;

export const KeyReply = v.object({ key: Digest, binding: Counter });
export type KeyReply = v.InferOutput<typeof KeyReply>;

export const SettingsReply = v.object({
  deviceId: Id,
  updatedAt: Timestamp,
  fittedAccessoryIds: v.array(Id),
  ...Snapshot.entries,
});
export type SettingsReply = v.InferOutput<typeof SettingsReply>;

/** What a phone heard from the robot over Bluetooth, `ageMs` ago. */
export const RobotInfoBody = v.object({
  binding: Counter,
  ageMs: Millis,
  firmwareVersion: v.optional(v.nullable(text(64))),
  capabilities: v.optional(Capabilities),
});
export type RobotInfoBody = v.InferOutput<typeof RobotInfoBody>;

export const MAX_SUPPORT_ERRORS = 10;
export const MAX_SUPPORT_ERROR_LENGTH = 500;

export const SupportBody = v.object({
  message: v.pipe(
    v.string(),
    v.check(
      message => supportProblem(message) === null,
      `Expected 1 to ${MAX_SUPPORT_LENGTH} characters`,
    ),
    v.trim(),
  ),
  appVersion: text(64),
  phoneModel: text(128),
  contact: v.optional(
    v.pipe(
      v.string(),
      v.check(
        contact => contactProblem(contact) === null,
        `Expected at most ${MAX_CONTACT_LENGTH} characters`,
      ),
      v.trim(),
    ),
  ),
  /** The app's last unexpected errors, free of secrets and of owners' text. */
  errors: v.optional(
    v.pipe(v.array(text(MAX_SUPPORT_ERROR_LENGTH)), v.maxLength(MAX_SUPPORT_ERRORS)),
  ),
  /** Chosen by the sender. Repeating it stores one request. */
  requestId: v.optional(Id),
});
export type SupportBody = v.InferOutput<typeof SupportBody>;
