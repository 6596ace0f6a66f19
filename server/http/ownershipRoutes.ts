/** Pairing a robot, setting it up again, and letting it go. */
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
import { deviceIn } from '../devices/accountData';
import { clearSettingsToRestore } from '../devices/edits';
import { bind, issueTicket, keyOf, unbind } from '../devices/ownership';
import type { Services } from '../services';
import { ownedDeviceOf, sessionOf, userOf } from './hooks';
import { ById, NO_BODY, type Api } from './schemas';
import { answerWrite } from './writes';

export function ownershipRoutes(api: Api, services: Services): void {
  const { db, relay, changes, writes, writeBuffer } = services;

  api.post('/pairings', {
    schema: {
      operationId: 'createPairing',
      summary: 'Get a ticket to claim a robot with',
      body: PairingBody,
      response: { 200: PairingReply },
    },
    handler: async request => {
      request.logFields.serial = request.body.serial;
      const pairing = await writes.transaction(sessionOf(request), transaction =>
        issueTicket(transaction, userOf(request), request.body),
      );
      if ('ticket' in pairing) {
        return { status: 'ticket' as const, ...pairing };
      }
      const device = deviceIn(await relay.accounts.read(userOf(request)), pairing.ownedId);
      return { status: 'owned' as const, device };
    },
  });

  api.post('/devices', {
    config: { writeResult: BindResult },
    schema: {
      operationId: 'bindDevice',
      summary: "Bind a robot, or give one of the account's a new binding",
      body: BindBody,
      response: { 200: Device, 201: Device },
    },
    handler: (request, reply) => {
      const [userId, { body }] = [userOf(request), request];
      request.logFields.serial = body.serial;
      return answerWrite<BindResult>(
        services,
        reply,
        async commit => {
          const bound = await commit(transaction => bind(transaction, writeBuffer, userId, body));
          await relay.deviceBound(userId, bound.deviceId, body.serial);
          return bound;
        },
        (account, { deviceId, created }) => {
          reply.code(created ? 201 : 200);
          return deviceIn(account, deviceId);
        },
      );
    },
  });

  api.delete('/devices/:id', {
    config: { writeResult: UnbindReply },
    schema: {
      operationId: 'unbindDevice',
      summary: 'Unbind a robot',
      params: ById,
      response: { 200: UnbindReply },
    },
    handler: (request, reply) =>
      answerWrite<UnbindReply>(
        services,
        reply,
        async commit => {
          const { id } = request.params;
          await commit(async transaction => {
            await unbind(transaction, userOf(request), id);
            return { robotReset: false };
          });
          const [robotReset] = await Promise.all([relay.deviceRemoved(id), changes.apply()]);
          return { robotReset };
        },
        (_account, result) => result,
      ),
  });

  api.get('/devices/:id/key', {
    schema: {
      operationId: 'getOwnerKey',
      summary: "Get the owner's Bluetooth key",
      params: ById,
      response: { 200: KeyReply },
    },
    handler: request => keyOf(db, userOf(request), request.params.id),
  });

  api.delete('/devices/:id/settings-to-restore', {
    config: { writeResult: v.null() },
    schema: {
      operationId: 'clearSettingsToRestore',
      summary: 'Say that the settings from before a reset have been put back',
      params: ById,
      querystring: v.object({ binding: v.optional(v.pipe(v.string(), v.digits())) }),
      response: NO_BODY,
    },
    handler: (request, reply) => {
      const binding = request.query.binding ? Number(request.query.binding) : undefined;
      return answerWrite(services, reply, commit =>
        commit(transaction => clearSettingsToRestore(transaction, ownedDeviceOf(request), binding)),
      );
    },
  });
}
