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
import { NO_BODY, type Api } from './schemas';
import { answerWrite, writeNumberOf } from './writes';

export function accountRoutes(api: Api, services: Services): void {
  const { config, sessions, changes, relay, writes, verifyIdToken } = services;

  api.get('/provider', {
    config: { public: true },
    schema: {
      operationId: 'getProvider',
      summary: 'Name the account provider',
      response: { 200: Provider },
    },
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
      operationId: 'signIn',
      summary: 'Exchange an ID token for a session',
      body: SignInBody,
      response: { 200: SignInReply },
    },
    handler: async request => sessions.create(await verifyIdToken(request.body)),
  });

  api.delete('/session', {
    schema: { operationId: 'signOut', summary: 'Sign out', response: NO_BODY },
    handler: async (request, reply) => {
      await sessions.revoke(sessionOf(request));
      await changes.apply();
      return reply.code(204).send(null);
    },
  });

  api.get('/account', {
    schema: {
      operationId: 'getAccount',
      summary: "Get the account's robots and accessories, with their revision",
      response: { 200: AccountState },
    },
    handler: request => relay.accounts.read(userOf(request)),
  });

  api.delete('/account', {
    config: { writeResult: DeletionResult },
    schema: {
      operationId: 'deleteAccount',
      summary: 'Delete the account and unbind its robots',
      response: NO_BODY,
    },
    handler: async (request, reply) => {
      const number = writeNumberOf(request);
      // The receipt goes with the session, so a repeat gets a 401 that says what happened.
      const deviceIds = await writes.run<string[]>(sessionOf(request), number, commit =>
        commit(transaction => deleteAccountRows(transaction, userOf(request))),
      );
      const resets = Promise.all(deviceIds.map(relay.deviceRemoved));
      const [didReset] = await Promise.all([resets, changes.apply()]);
      const result = { resetDeviceIds: deviceIds.filter((_, index) => didReset[index]) };
      return number ? reply.send({ result, account: null } as never) : reply.code(204).send(null);
    },
  });

  api.post('/support', {
    // The longest message and errors pass the usual limit, in letters of three bytes.
    bodyLimit: 4 * MAX_BODY_BYTES,
    config: { writeResult: v.null() },
    schema: {
      operationId: 'sendSupportRequest',
      summary: 'Send a support request',
      body: SupportBody,
      response: NO_BODY,
    },
    handler: (request, reply) =>
      answerWrite(services, reply, commit =>
        commit(transaction => fileSupportRequest(transaction, userOf(request), request.body)),
      ),
  });
}
