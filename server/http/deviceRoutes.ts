/** Pairing, owning and controlling robots. */
import * as v from 'valibot';
import { systemClock } from '../../protocol/clock';
import { Ack, Command } from '../../protocol/commands';
import {
  BindBody,
  DeviceEdit,
  KeyReply,
  PairingBody,
  PairingReply,
  RobotInfoBody,
  SettingsReply,
  UnbindReply,
} from '../../protocol/http';
import { Device } from '../../protocol/records';
import { Snapshot } from '../../protocol/settings';
import { MAX_ROBOT_INFO_BYTES, MAX_ROBOT_INFO_PER_MINUTE } from '../config';
import { bind, issueTicket, keyOf, unbind } from '../devices/ownership';
import { RateLimiter } from '../RateLimiter';
import type { Services } from '../services';
import { enforceLimit, userOf } from './hooks';
import { ById, type Api } from './schemas';

export function deviceRoutes(api: Api, { db, devices, relay, changes }: Services): void {
  const robotInfoLimiter = new RateLimiter(systemClock, MAX_ROBOT_INFO_PER_MINUTE);

  api.post('/pairings', {
    schema: {
      summary: 'Get a ticket to claim a robot with',
      body: PairingBody,
      response: { 200: PairingReply },
    },
    handler: async request => {
      const pairing = await issueTicket(db, userOf(request), request.body);
      return 'ownedId' in pairing
        ? { status: 'owned' as const, device: await devices.get(userOf(request), pairing.ownedId) }
        : { status: 'ticket' as const, ...pairing };
    },
  });

  api.get('/devices', {
    schema: { summary: "List the account's robots", response: { 200: v.array(Device) } },
    handler: request => devices.list(userOf(request)),
  });

  api.post('/devices', {
    schema: { summary: 'Bind a robot', body: BindBody, response: { 200: Device, 201: Device } },
    handler: async (request, reply) => {
      const { deviceId, created } = await bind(db, userOf(request), request.body);
      await relay.deviceAdded(userOf(request), deviceId, request.body.serial);
      return reply.code(created ? 201 : 200).send(await devices.get(userOf(request), deviceId));
    },
  });

  api.patch('/devices/:id', {
    schema: {
      summary: 'Rename a robot or record its shell',
      params: ById,
      body: DeviceEdit,
      response: { 200: Device },
    },
    handler: async request => {
      await devices.edit(userOf(request), request.params.id, request.body);
      const device = await devices.get(userOf(request), request.params.id);
      relay.phones.publish(userOf(request), { type: 'changed' });
      return device;
    },
  });

  api.delete('/devices/:id', {
    schema: { summary: 'Unbind a robot', params: ById, response: { 200: UnbindReply } },
    handler: async request => {
      await unbind(db, userOf(request), request.params.id);
      const [robotReset] = await Promise.all([
        relay.deviceRemoved(request.params.id),
        changes.apply(),
      ]);
      return { robotReset };
    },
  });

  api.get('/devices/:id/key', {
    schema: { summary: "Get the owner's Bluetooth key", params: ById, response: { 200: KeyReply } },
    handler: async request => ({ key: await keyOf(db, userOf(request), request.params.id) }),
  });

  api.get('/devices/:id/settings', {
    schema: {
      summary: 'Get the last confirmed settings',
      params: ById,
      response: { 200: SettingsReply },
    },
    handler: request => devices.settings(userOf(request), request.params.id),
  });

  api.put('/devices/:id/settings', {
    schema: {
      summary: 'Record settings that were confirmed over Bluetooth',
      params: ById,
      body: Snapshot,
      response: { 200: SettingsReply },
    },
    handler: async request => {
      await relay.offline.uploadSettings(userOf(request), request.params.id, request.body);
      return devices.settings(userOf(request), request.params.id);
    },
  });

  api.put('/devices/:id/robot-info', {
    bodyLimit: MAX_ROBOT_INFO_BYTES,
    // Its body can be many times the size of any other.
    onRequest: async (request, reply) => enforceLimit(robotInfoLimiter, userOf(request), reply),
    schema: {
      summary: 'Record the version and capabilities that were heard over Bluetooth',
      params: ById,
      body: RobotInfoBody,
      response: { 200: Device },
    },
    handler: async request => {
      await relay.offline.uploadRobotInfo(userOf(request), request.params.id, request.body);
      return devices.get(userOf(request), request.params.id);
    },
  });

  api.post('/devices/:id/commands', {
    schema: {
      summary: 'Relay a command to the robot',
      params: ById,
      body: Command,
      response: { 200: Ack },
    },
    handler: request => relay.robots.sendCommand(userOf(request), request.params.id, request.body),
  });
}
