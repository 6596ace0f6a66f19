/** What the system's browser and AppAuth do: the code flow with PKCE, at the real local provider. */
import { createHash, randomBytes } from 'node:crypto';

export async function providerLogin(
  account,
  { issuer, clientId, redirectUrl, scopes, parameters },
) {
  const verifier = randomBytes(32).toString('base64url');
  const cookies = new Map();
  const client = { client_id: clientId, redirect_uri: redirectUrl };
  const query = new URLSearchParams({
    ...client,
    ...parameters,
    response_type: 'code',
    scope: scopes.join(' '),
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
  });

  let url = `${issuer}/auth?${query}`;
  while (url.startsWith(issuer)) {
    const form = url.includes('/account/') && {
      method: 'POST',
      body: `account=${encodeURIComponent(account)}`,
    };
    const response = await fetch(url, {
      ...form,
      redirect: 'manual',
      headers: { cookie: [...cookies.values()].join('; ') },
    });
    for (const [cookie] of response.headers.getSetCookie().map(line => line.split(';'))) {
      cookies.set(cookie.split('=')[0], cookie);
    }
    url = new URL(response.headers.get('location'), issuer).href;
  }

  const code = new URL(url).searchParams.get('code');
  const body = new URLSearchParams({
    ...client,
    grant_type: 'authorization_code',
    code,
    code_verifier: verifier,
  });
  const tokens = await (await fetch(`${issuer}/token`, { method: 'POST', body })).json();
  return { idToken: tokens.id_token };
}
