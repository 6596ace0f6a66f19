/** Pairing a robot, setting it up again, and letting it go. */
import { sql } from 'kysely';
import * as v from 'valibot';
import {
  BindBody,
  BindResult,
  KeyReply,
  PairingBody,
  PairingReply,
  UnbindReply,
} from '../../protocol/http';
import { Device } from '../../protocol/records';
import { deviceIn, editDevice } from '../devices/Devices';
import { bind, issueTicket, keyOf, unbind } from '../devices/ownership';
import type { Services } from '../services';
import { sessionOf, userOf } from './hooks';
import { ById, type Api } from './schemas';
import { addWriteRoute } from './writeRoute';

export function ownershipRoutes(api: Api, services: Services): void {
  const { db, accounts, devices, robots, writes, writeBuffer } = services;

  api.post('/pairings', {
    schema: {
      summary: 'Get a ticket to claim a robot with',
      body: PairingBody,
      response: { 200: PairingReply },
    },
    handler: async request => {
      const pairing = await writes.transaction(sessionOf(request), transaction =>
        issueTicket(transaction, userOf(request), request.body),
      );
      if ('ticket' in pairing) {
        return { status: 'ticket' as const, ...pairing };
      }
      const device = deviceIn(await accounts.read(userOf(request)), pairing.ownedId);
      return { status: 'owned' as const, device };
    },
  });

  addWriteRoute(api, services, 'POST /devices', {
    summary: "Bind a robot, or give one of the account's a new binding",
    body: BindBody,
    result: BindResult,
    change: (transaction, { ownerId, body }) => bind(transaction, writeBuffer, ownerId, body),
    finish: async ({ ownerId, body }, bound) => {
      await robots.tellBound(body.serial, bound.deviceId);
      // A phone must know the device, and its binding, before it hears of its presence.
      await accounts.read(ownerId);
      accounts.publishPresence(await devices.findDevice(ownerId, bound.deviceId));
      return bound;
    },
    plain: {
      schemas: { 200: Device, 201: Device },
      status: ({ created }) => (created ? 201 : 200),
      body: (account, _call, { deviceId }) => deviceIn(account, deviceId),
    },
  });

  addWriteRoute(api, services, 'DELETE /devices/:id', {
    summary: 'Unbind a robot',
    result: UnbindReply,
    change: async (transaction, { ownerId, id }) => {
      await unbind(transaction, { ownerId, id });
      return { robotReset: false };
    },
    finish: async ({ ownerId, id }) => {
      // The account's other phones need not wait for the robot.
      accounts.refresh(ownerId);
      return { robotReset: await robots.tellUnbound(id) };
    },
    plain: { schemas: { 200: UnbindReply }, body: (_account, _call, result) => result },
  });

  api.get('/devices/:id/key', {
    schema: { summary: "Get the owner's Bluetooth key", params: ById, response: { 200: KeyReply } },
    handler: request => keyOf(db, { ownerId: userOf(request), id: request.params.id }),
  });

  addWriteRoute(api, services, 'DELETE /devices/:id/settings-to-restore', {
    summary: 'Say that the settings from before a reset have been put back',
    querystring: v.object({ binding: v.optional(v.pipe(v.string(), v.digits())) }),
    change: (transaction, { ownerId, id, query: { binding } }) => {
      // A late call about an earlier binding leaves the settings of a later setup alone.
      const kept = sql<string>`iif(binding = ${Number(binding)}, null, settings_to_restore)`;
      return editDevice(transaction, { ownerId, id }, { settingsToRestore: binding ? kept : null });
    },
  });
}
