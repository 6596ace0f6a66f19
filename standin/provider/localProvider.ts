/** A real OpenID Connect provider that trusts any name. For the demo, development and tests. */
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import Provider from 'oidc-provider';
import MemoryAdapter from 'oidc-provider/lib/adapters/memory_adapter.js';
import { APP_REDIRECT_URL } from '../../protocol/http';
import { accountPage } from './accountPage';

export const LOCAL_CLIENT_ID = 'smart-companion';

const HOUR_SECONDS = 3600;

async function interact(
  provider: Provider,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  await provider.interactionDetails(request, response);
  const submitted = request.method === 'POST';
  const accountId = new URLSearchParams(submitted ? await text(request) : '')
    .get('account')
    ?.trim();
  if (!accountId || accountId.length > 200) {
    response
      .writeHead(200, { 'content-type': 'text/html; charset=utf-8' })
      .end(accountPage(submitted));
    return;
  }
  const grant = new provider.Grant({ accountId, clientId: LOCAL_CLIENT_ID });
  grant.addOIDCScope('openid profile');
  const consent = { grantId: await grant.save() };
  await provider.interactionFinished(request, response, { login: { accountId }, consent });
}

/** Handles every request under the issuer's path. `webRedirectUrls` are the preview's. */
export function localProvider(issuer: string, webRedirectUrls: string[] = []): RequestListener {
  const base = new URL(issuer).pathname.replace(/\/$/, '');
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const provider = new Provider(issuer, {
    // Memory is right for a demo. Naming it stops the library's warning about production.
    adapter: class extends MemoryAdapter {},
    clients: [
      {
        client_id: LOCAL_CLIENT_ID,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        redirect_uris: [APP_REDIRECT_URL, ...webRedirectUrls],
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    claims: { openid: ['sub'], profile: ['name'] },
    conformIdTokenClaims: false,
    clientBasedCORS: (_context, origin) => origin === new URL(issuer).origin,
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, accountId) => ({
      accountId,
      claims: () => ({ sub: accountId, name: accountId }),
    }),
    interactions: { url: (_context, { uid }) => `${base}/account/${uid}` },
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map(kind => [
        kind,
        HOUR_SECONDS,
      ]),
    ),
  });
  const handle = provider.callback();

  return (request, response) => {
    // It remembers nobody, so that each sign-in can be another account.
    request.headers.cookie = request.headers.cookie?.replace(/\b_session[^;]*;?\s*/g, '');
    Object.assign(request, { originalUrl: request.url, url: request.url?.slice(base.length) });
    if (request.url?.startsWith('/account/')) {
      interact(provider, request, response).catch(() =>
        response.writeHead(400).end('This sign-in has lapsed. Go back to the app and start again.'),
      );
    } else {
      handle(request, response);
    }
  };
}
