/** The robot's Bluetooth service and the messages that travel only over it. */
import * as v from 'valibot';
import { CapabilitiesPage, CapabilitiesRequest, greetingCapabilities } from './capabilities';
import { Ack, Command, NestedReport, Report, ResetDone } from './commands';
import {
  Counter,
  Digest,
  displayText,
  Id,
  integer,
  listOf,
  Nonce,
  orNull,
  Serial,
  text,
} from './fields';

export const SERVICE_UUID = '5c0d0001-7b1e-4c5a-9d36-0a8f2e6b41c7';
export const WRITE_UUID = '5c0d0002-7b1e-4c5a-9d36-0a8f2e6b41c7';
export const NOTIFY_UUID = '5c0d0003-7b1e-4c5a-9d36-0a8f2e6b41c7';

export const serialSuffix = (serial: string): string => serial.slice(-4);

export const Ticket = v.object({ id: Nonce, binding: Counter, mac: Digest });
export type Ticket = v.InferOutput<typeof Ticket>;

export const Network = v.object({ ssid: text(32), secured: v.boolean(), rssi: integer(-127, 20) });
export type Network = v.InferOutput<typeof Network>;

export const PhoneMessage = v.variant('type', [
  v.object({ type: v.literal('hello'), id: Id, protocol: Counter }),
  v.object({ type: v.literal('claim'), id: Id, ticket: Ticket }),
  v.object({
    type: v.literal('unlock'),
    id: Id,
    answer: Digest,
    challenge: Nonce,
    paged: v.optional(v.boolean()),
  }),
  v.object({ type: v.literal('wifi_scan'), id: Id }),
  v.object({
    type: v.literal('wifi_join'),
    id: Id,
    ssid: v.string(),
    password: v.nullable(v.string()),
  }),
  // Asks again for the outcome of the join with this id, after a dropped connection.
  v.object({ type: v.literal('wifi_result'), id: Id }),
  v.object({ type: v.literal('factory_reset'), id: Id }),
  CapabilitiesRequest,
  Command,
]);
export type PhoneMessage = v.InferOutput<typeof PhoneMessage>;

export const RobotMessage = v.variant('type', [
  v.object({
    type: v.literal('identity'),
    id: Id,
    protocol: orNull(Counter),
    serial: Serial,
    nonce: Nonce,
    challenge: Nonce,
  }),
  v.object({ type: v.literal('claimed'), id: Id, proof: Digest }),
  v.object({
    type: v.literal('unlocked'),
    id: Id,
    answer: Digest,
    ...greetingCapabilities,
    report: NestedReport,
  }),
  v.object({ type: v.literal('networks'), id: Id, networks: listOf(Network) }),
  v.object({ type: v.literal('wifi_ok'), id: Id }),
  v.object({ type: v.literal('wifi_fail'), id: Id, reason: displayText(64, null) }),
  v.object({ type: v.literal('refused'), id: Id, reason: displayText(64, null) }),
  CapabilitiesPage,
  ResetDone,
  Ack,
  Report,
]);
export type RobotMessage = v.InferOutput<typeof RobotMessage>;

export type RobotReply<T extends RobotMessage['type']> = Extract<RobotMessage, { type: T }>;
