/** What robots have reported, and what a phone heard from one over Bluetooth while it was offline. */
import * as v from 'valibot';
import { Digest } from '../../protocol/fields';
import { RobotInfoBody, SettingsReply } from '../../protocol/http';
import { Device } from '../../protocol/records';
import { Capabilities, Snapshot, supersedes } from '../../protocol/settings';
import { MAX_ROBOT_INFO_BYTES, MAX_ROBOT_INFO_PER_MINUTE } from '../config';
import { isoTime } from '../db/tables';
import { readCapabilities, saveCapabilities } from '../devices/capabilityLists';
import { deviceIn, type BoundDevice, type StoredDevice } from '../devices/Devices';
import { RateLimiter } from '../RateLimiter';
import { Refusal } from '../Refusal';
import { KeyedQueue } from '../relay/KeyedQueue';
import type { Services } from '../services';
import { enforceLimit, userOf } from './hooks';
import { ById, type Api } from './schemas';

export function reportedRoutes(api: Api, services: Services): void {
  const { db, devices, writeBuffer, presences, accounts, firmware, onError } = services;
  const robotInfoLimiter = new RateLimiter(MAX_ROBOT_INFO_PER_MINUTE);
  // Two phones must not both beat the same stored value.
  const uploads = new KeyedQueue();

  /** An online robot speaks for itself, so nothing that a phone says of it is stored. */
  function whileOffline(
    { ownerId, id, binding }: BoundDevice,
    store: (device: StoredDevice) => Promise<void>,
  ): Promise<void> {
    return uploads.run(id, async () => {
      const device = await devices.findDevice(ownerId, id);
      if (binding !== device.binding) {
        throw new Refusal('wrong_binding');
      }
      if (!presences.findOnline(id)) {
        await store(device);
      }
    });
  }

  async function storeRobotInfo(device: StoredDevice, info: RobotInfoBody): Promise<void> {
    const { ageMs, firmwareVersion, capabilities } = info;
    const version = firmwareVersion ?? null;
    const heardAt = new Date(Math.max(0, Date.now() - ageMs)).toISOString();
    const stored = device.lastSeenAt ?? '';
    // A stored time in the future is from before the clock was set back, and proves nothing.
    const isOlder = stored > heardAt && stored <= isoTime();
    // A slow socket can deliver the robot's last words after a phone has heard its new version.
    if (isOlder && !(await firmware.isAwaited(device.id, version, heardAt))) {
      return;
    }
    if (capabilities) {
      await saveCapabilities(db, device.id, capabilities);
    }
    const lastSeenAt = isOlder ? stored : heardAt;
    await writeBuffer.writeNow(device.id, {
      lastSeenAt,
      ...(firmwareVersion !== undefined && { firmwareVersion }),
    });
    accounts.publishPresence({ ...device, lastSeenAt });
    await firmware.handleVersion(device, version).catch(onError);
  }

  async function settingsOf(ownerId: string, id: string): Promise<SettingsReply> {
    const { fittedAccessoryIds } = deviceIn(await accounts.read(ownerId), id);
    const { settings, settingsUpdatedAt } = await devices.findDevice(ownerId, id);
    if (!settings || !settingsUpdatedAt) {
      throw new Refusal('not_found', 'The robot has not reported its settings yet.');
    }
    return { deviceId: id, updatedAt: settingsUpdatedAt, fittedAccessoryIds, ...settings };
  }

  api.get('/devices/:id/settings', {
    schema: {
      summary: 'Get the last confirmed settings',
      params: ById,
      response: { 200: SettingsReply },
    },
    handler: request => settingsOf(userOf(request), request.params.id),
  });

  api.put('/devices/:id/settings', {
    schema: {
      summary: 'Store settings that were confirmed over Bluetooth',
      params: ById,
      body: Snapshot,
      response: { 200: SettingsReply },
    },
    handler: async request => {
      const [ownerId, { id }, settings] = [userOf(request), request.params, request.body];
      await whileOffline({ ownerId, id, binding: settings.binding }, async device => {
        if (supersedes(settings, device.settings, device.binding)) {
          await writeBuffer.writeNow(id, { settings });
          accounts.publishPresence({ ...device, settings });
        }
      });
      return settingsOf(ownerId, id);
    },
  });

  api.put('/devices/:id/robot-info', {
    bodyLimit: MAX_ROBOT_INFO_BYTES,
    // Its body can be many times the size of any other.
    onRequest: async (request, reply) => enforceLimit(robotInfoLimiter, userOf(request), reply),
    schema: {
      summary: 'Store the version and capabilities that were heard over Bluetooth',
      params: ById,
      body: RobotInfoBody,
      response: { 200: Device },
    },
    handler: async request => {
      const [ownerId, { id }, info] = [userOf(request), request.params, request.body];
      await whileOffline({ ownerId, id, binding: info.binding }, device =>
        storeRobotInfo(device, info),
      );
      return deviceIn(await accounts.read(ownerId), id);
    },
  });

  api.get('/capabilities/:hash', {
    // A real list of voices shrinks to a sixth.
    compress: {},
    schema: {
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
}
