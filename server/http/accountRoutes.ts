/** Signing in and out, reading and deleting the account, and support requests. */
import * as v from 'valibot';
import {
  DeletionResult,
  Provider,
  SignInBody,
  SignInReply,
  SupportBody,
} from '../../protocol/http';
import { AccountState } from '../../protocol/records';
import { deleteAccountRows } from '../accounts/accounts';
import { fileSupportRequest } from '../accounts/support';
import { MAX_BODY_BYTES } from '../config';
import type { Services } from '../services';
import { sessionOf, userOf } from './hooks';
import type { Api } from './schemas';
import { addWriteRoute } from './writeRoute';

export function accountRoutes(api: Api, services: Services): void {
  const { config, sessions, changes, accounts, robots, verifyIdToken } = services;

  api.get('/provider', {
    config: { public: true },
    schema: { summary: 'Name the account provider', response: { 200: Provider } },
    handler: async () => ({
      issuer: config.issuer,
      clientId: config.clientId,
      privacyPolicyUrl: config.privacyPolicyUrl || undefined,
    }),
  });

  api.post('/session', {
    // A provider's access token can list hundreds of roles.
    bodyLimit: 4 * MAX_BODY_BYTES,
    config: { public: true },
    schema: {
      summary: 'Exchange an ID token for a session',
      body: SignInBody,
      response: { 200: SignInReply },
    },
    handler: async request => sessions.create(await verifyIdToken(request.body)),
  });

  api.delete('/session', {
    schema: { summary: 'Sign out', response: { 204: v.null() } },
    handler: async (request, reply) => {
      await sessions.revoke(sessionOf(request));
      await changes.apply();
      return reply.code(204).send(null);
    },
  });

  api.get('/account', {
    schema: {
      summary: "Get the account's robots and accessories, with their revision",
      response: { 200: AccountState },
    },
    handler: request => accounts.read(userOf(request)),
  });

  addWriteRoute(api, services, 'DELETE /account', {
    summary: 'Delete the account and unbind its robots',
    result: DeletionResult,
    // The receipt goes with the session, so a repeat gets a 401 and never this list of every robot.
    change: async (transaction, { ownerId }) => ({
      resetDeviceIds: await deleteAccountRows(transaction, ownerId),
    }),
    finish: async (_call, { resetDeviceIds: ids }) => {
      const resets = Promise.all(ids.map(id => robots.tellUnbound(id)));
      const [didReset] = await Promise.all([resets, changes.apply()]);
      return { resetDeviceIds: ids.filter((_, index) => didReset[index]) };
    },
  });

  addWriteRoute(api, services, 'POST /support', {
    summary: 'Send a support request',
    body: SupportBody,
    // The longest message and errors pass the usual limit, in letters of three bytes.
    bodyLimit: 4 * MAX_BODY_BYTES,
    change: (transaction, { ownerId, body }) => fileSupportRequest(transaction, ownerId, body),
  });
}
