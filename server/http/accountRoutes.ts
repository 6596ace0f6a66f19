/** Signing in and out, deleting the account, and support requests. */
import * as v from 'valibot';
import { Provider, SignInBody, SignInReply, SupportBody } from '../../protocol/http';
import { deleteAccount } from '../accounts/accounts';
import { fileSupportRequest } from '../accounts/support';
import type { Services } from '../services';
import { sessionOf, userOf } from './hooks';
import type { Api } from './schemas';

export function accountRoutes(
  api: Api,
  { config, db, sessions, changes, verifyIdToken }: Services,
): void {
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

  api.delete('/account', {
    schema: { summary: 'Delete the account and unbind its robots', response: { 204: v.null() } },
    handler: async (request, reply) => {
      await deleteAccount(db, userOf(request));
      await changes.apply();
      return reply.code(204).send(null);
    },
  });

  api.post('/support', {
    schema: {
      summary: 'Send a support request',
      body: SupportBody,
      response: { 204: v.null() },
    },
    handler: async (request, reply) => {
      await fileSupportRequest(db, userOf(request), request.body);
      return reply.code(204).send(null);
    },
  });
}
