/** Reading, naming and controlling the account's robots. */
import * as v from 'valibot';
import { systemClock } from '../../protocol/clock';
import { Ack, Command } from '../../protocol/commands';
import { Digest } from '../../protocol/fields';
import { DeviceEdit, RobotInfoBody, SettingsReply } from '../../protocol/http';
import { Device } from '../../protocol/records';
import { Capabilities, Snapshot } from '../../protocol/settings';
import { MAX_ROBOT_INFO_BYTES, MAX_ROBOT_INFO_PER_MINUTE } from '../config';
import { deviceIn } from '../devices/accountData';
import { readCapabilities } from '../devices/capabilityLists';
import { editDevice, type OwnedDevice } from '../devices/edits';
import { RateLimiter } from '../RateLimiter';
import { Refusal } from '../Refusal';
import type { Services } from '../services';
import { enforceLimit, ownedDeviceOf, userOf } from './hooks';
import { ById, type Api } from './schemas';
import { answerWrite } from './writes';

export function deviceRoutes(api: Api, services: Services): void {
  const { db, devices, relay } = services;
  const robotInfoLimiter = new RateLimiter(systemClock, MAX_ROBOT_INFO_PER_MINUTE);

  async function settingsOf({ ownerId, id }: OwnedDevice): Promise<SettingsReply> {
    const { fittedAccessoryIds } = deviceIn(await relay.accounts.read(ownerId), id);
    const { settings, settingsUpdatedAt } = await devices.findDevice(ownerId, id);
    if (!settings || !settingsUpdatedAt) {
      throw new Refusal('not_found', 'The robot has not reported its settings yet.');
    }
    return { deviceId: id, updatedAt: settingsUpdatedAt, fittedAccessoryIds, ...settings };
  }

  api.get('/devices', {
    schema: {
      operationId: 'listDevices',
      summary: "List the account's robots",
      response: { 200: v.array(Device) },
    },
    handler: async request => (await relay.accounts.read(userOf(request))).devices,
  });

  api.patch('/devices/:id', {
    config: { writeResult: v.null() },
    schema: {
      operationId: 'editDevice',
      summary: 'Rename a robot or record its shell',
      params: ById,
      body: DeviceEdit,
      response: { 200: Device },
    },
    handler: (request, reply) =>
      answerWrite(
        services,
        reply,
        commit =>
          commit(transaction => editDevice(transaction, ownedDeviceOf(request), request.body)),
        account => deviceIn(account, request.params.id),
      ),
  });

  api.get('/capabilities/:hash', {
    // A real list of voices shrinks to a sixth.
    compress: {},
    schema: {
      operationId: 'getCapabilities',
      summary: "Get the wake words, languages and voices that one of the account's robots names",
      params: v.object({ hash: Digest }),
      response: { 200: v.omit(Capabilities, ['id']) },
    },
    handler: async (request, reply) => {
      const json = await readCapabilities(db, userOf(request), request.params.hash);
      // Fastify sends a string as it is, which saves parsing a long list only to write it again.
      return reply.type('application/json').send(json as never);
    },
  });

  api.get('/devices/:id/settings', {
    schema: {
      operationId: 'getSettings',
      summary: 'Get the last confirmed settings',
      params: ById,
      response: { 200: SettingsReply },
    },
    handler: request => settingsOf(ownedDeviceOf(request)),
  });

  api.put('/devices/:id/settings', {
    schema: {
      operationId: 'uploadSettings',
      summary: 'Record settings that were confirmed over Bluetooth',
      params: ById,
      body: Snapshot,
      response: { 200: SettingsReply },
    },
    handler: async request => {
      await relay.offline.uploadSettings(userOf(request), request.params.id, request.body);
      return settingsOf(ownedDeviceOf(request));
    },
  });

  api.put('/devices/:id/robot-info', {
    bodyLimit: MAX_ROBOT_INFO_BYTES,
    // Its body can be many times the size of any other.
    onRequest: async (request, reply) => enforceLimit(robotInfoLimiter, userOf(request), reply),
    schema: {
      operationId: 'uploadRobotInfo',
      summary: 'Record the version and capabilities that were heard over Bluetooth',
      params: ById,
      body: RobotInfoBody,
      response: { 200: Device },
    },
    handler: async request => {
      await relay.offline.uploadRobotInfo(userOf(request), request.params.id, request.body);
      return deviceIn(await relay.accounts.read(userOf(request)), request.params.id);
    },
  });

  api.post('/devices/:id/commands', {
    // Spares the busiest route the plugin's hook.
    compress: false,
    schema: {
      operationId: 'sendCommand',
      summary: 'Relay a command to the robot',
      params: ById,
      body: Command,
      response: { 200: Ack },
    },
    handler: async request => {
      const ack = await relay.robots.sendCommand(userOf(request), request.params.id, request.body);
      request.logFields.result = ack.result;
      return ack;
    },
  });
}
