/** One typed function for each route that the app calls. */
import * as v from 'valibot';
import { Ack, type Command } from '../../protocol/commands';
import { listOf } from '../../protocol/fields';
import {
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
import { Accessory, CatalogItem, Device, FirmwareJob } from '../../protocol/records';
import type { Snapshot } from '../../protocol/settings';
import type { Client } from './client';

const Nothing = v.unknown();
const Accessories = listOf(Accessory);

export const getHealth = (call: Client): Promise<unknown> => call('GET', '/health', Nothing);

export const getProvider = (call: Client): Promise<Provider> => call('GET', '/provider', Provider);

export const postSession = (call: Client, body: SignInBody): Promise<SignInReply> =>
  call('POST', '/session', SignInReply, body);

export const deleteSession = (call: Client): Promise<unknown> =>
  call('DELETE', '/session', Nothing);

export const deleteAccount = (call: Client): Promise<unknown> =>
  call('DELETE', '/account', Nothing);

export const postSupport = (call: Client, body: SupportBody): Promise<unknown> =>
  call('POST', '/support', Nothing, body);

export const postPairing = (call: Client, body: PairingBody): Promise<PairingReply> =>
  call('POST', '/pairings', PairingReply, body);

export const getDevices = (call: Client): Promise<Device[]> =>
  call('GET', '/devices', v.array(Device));

export const postDevice = (call: Client, body: BindBody): Promise<Device> =>
  call('POST', '/devices', Device, body);

export const patchDevice = (call: Client, id: string, edit: DeviceEdit): Promise<Device> =>
  call('PATCH', `/devices/${id}`, Device, edit);

export const deleteDevice = (call: Client, id: string): Promise<{ robotReset: boolean }> =>
  call('DELETE', `/devices/${id}`, UnbindReply);

export const getOwnerKey = (call: Client, id: string): Promise<{ key: string }> =>
  call('GET', `/devices/${id}/key`, KeyReply);

export const putSnapshot = (call: Client, id: string, snapshot: Snapshot): Promise<unknown> =>
  call('PUT', `/devices/${id}/settings`, Nothing, snapshot);

export const putRobotInfo = (call: Client, id: string, info: RobotInfoBody): Promise<unknown> =>
  call('PUT', `/devices/${id}/robot-info`, Nothing, info);

export const postCommand = (call: Client, id: string, command: Command): Promise<Ack> =>
  call('POST', `/devices/${id}/commands`, Ack, command);

export const getCatalog = (call: Client): Promise<CatalogItem[]> =>
  call('GET', '/catalog', listOf(CatalogItem));

export const getAccessories = (call: Client): Promise<Accessory[]> =>
  call('GET', '/accessories', Accessories);

export const putOwned = (call: Client, accessoryId: string, owned: boolean): Promise<Accessory[]> =>
  call(owned ? 'PUT' : 'DELETE', `/accessories/${accessoryId}`, Accessories);

export const putFitted = (
  call: Client,
  id: string,
  accessoryId: string,
  fitted: boolean,
): Promise<Device> =>
  call(fitted ? 'PUT' : 'DELETE', `/devices/${id}/accessories/${accessoryId}`, Device);

export const postFirmwareJob = (call: Client, id: string): Promise<FirmwareJob> =>
  call('POST', `/devices/${id}/firmware`, FirmwareJob);

export const getFirmwareJob = (call: Client, jobId: string): Promise<FirmwareJob> =>
  call('GET', `/firmware/${jobId}`, FirmwareJob);
