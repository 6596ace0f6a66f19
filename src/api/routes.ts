/** One typed function for each route that the app calls. */
import * as v from 'valibot';
import { Ack, type Command } from '../../protocol/commands';
import { listOf } from '../../protocol/fields';
import {
  BindResult,
  DeletionResult,
  KeyReply,
  PairingReply,
  Provider,
  SignInReply,
  UnbindReply,
  type BindBody,
  type DeviceEdit,
  type PairingBody,
  type RobotInfoBody,
  type SignInBody,
  type SupportBody,
} from '../../protocol/http';
import { AccountState, CatalogItem } from '../../protocol/records';
import { Capabilities, type Snapshot } from '../../protocol/settings';
import type { Client } from './client';

const Nothing = v.unknown();
// A long list of voices needs more than the usual 10 s on a weak link.
const LISTS_MS = 60_000;

export const getHealth = (call: Client): Promise<unknown> => call('GET', '/health', Nothing);

export const getProvider = (call: Client): Promise<Provider> => call('GET', '/provider', Provider);

export const postSession = (call: Client, body: SignInBody): Promise<SignInReply> =>
  call('POST', '/session', SignInReply, body);

export const deleteSession = (call: Client): Promise<unknown> =>
  call('DELETE', '/session', Nothing);

export const getAccount = (call: Client): Promise<AccountState> =>
  call('GET', '/account', AccountState);

export const getCatalog = (call: Client): Promise<CatalogItem[]> =>
  call('GET', '/catalog', listOf(CatalogItem));

export const getCapabilities = (call: Client, hash: string): Promise<Capabilities> =>
  call('GET', `/capabilities/${hash}`, Capabilities, undefined, { limitMs: LISTS_MS });

export const postPairing = (call: Client, body: PairingBody): Promise<PairingReply> =>
  call('POST', '/pairings', PairingReply, body);

export const getOwnerKey = (call: Client, id: string): Promise<KeyReply> =>
  call('GET', `/devices/${id}/key`, KeyReply);

export const putSnapshot = (call: Client, id: string, snapshot: Snapshot): Promise<unknown> =>
  call('PUT', `/devices/${id}/settings`, Nothing, snapshot);

export const putRobotInfo = (call: Client, id: string, info: RobotInfoBody): Promise<unknown> =>
  call('PUT', `/devices/${id}/robot-info`, Nothing, info);

export const postCommand = (call: Client, id: string, command: Command): Promise<Ack> =>
  call('POST', `/devices/${id}/commands`, Ack, command);

export const deleteSettingsToRestore = (
  call: Client,
  id: string,
  binding: number,
): Promise<unknown> =>
  call('DELETE', `/devices/${id}/settings-to-restore?binding=${binding}`, Nothing);

// Writes. `WriteQueue` gives the client for these, which numbers them and unwraps their results.

export const postDevice = (call: Client, body: BindBody): Promise<BindResult> =>
  call('POST', '/devices', BindResult, body);

export const patchDevice = (call: Client, id: string, edit: DeviceEdit): Promise<unknown> =>
  call('PATCH', `/devices/${id}`, Nothing, edit);

export const deleteDevice = (call: Client, id: string): Promise<UnbindReply> =>
  call('DELETE', `/devices/${id}`, UnbindReply);

export const putOwned = (call: Client, accessoryId: string, owned: boolean): Promise<unknown> =>
  call(owned ? 'PUT' : 'DELETE', `/accessories/${accessoryId}`, Nothing);

export const putFitted = (
  call: Client,
  id: string,
  accessoryId: string,
  fitted: boolean,
): Promise<unknown> =>
  call(fitted ? 'PUT' : 'DELETE', `/devices/${id}/accessories/${accessoryId}`, Nothing);

export const postFirmwareJob = (call: Client, id: string): Promise<unknown> =>
  call('POST', `/devices/${id}/firmware`, Nothing);

export const postSupport = (call: Client, body: SupportBody): Promise<unknown> =>
  call('POST', '/support', Nothing, body);

export const deleteAccount = (call: Client): Promise<DeletionResult> =>
  call('DELETE', '/account', DeletionResult);
