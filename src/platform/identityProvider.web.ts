/** The browser's twin of `identityProvider`: it leaves the page, and finishes on the way back. */
import { OidcClient, WebStorageStateStore } from 'oidc-client-ts';
import type { Provider, SignInBody } from '../../protocol/http';
import { hashText, randomHex } from '../../protocol/keys';

const PROVIDER_KEY = 'provider';

const clientFor = ({ issuer, clientId }: Provider): OidcClient =>
  new OidcClient({
    authority: issuer,
    client_id: clientId,
    redirect_uri: location.origin + location.pathname,
    scope: 'openid profile',
    stateStore: new WebStorageStateStore({ store: sessionStorage }),
  });

export async function askProvider(provider: Provider): Promise<SignInBody> {
  const nonce = randomHex(16);
  const request = await clientFor(provider).createSigninRequest({
    nonce: hashText(nonce),
    state: nonce,
  });
  sessionStorage.setItem(PROVIDER_KEY, JSON.stringify(provider));
  location.assign(request.url);
  // The page lives on only if the browser's Back button restores it.
  return new Promise((_, giveUp) => addEventListener('pageshow', giveUp, { once: true }));
}

export async function providerAnswerAtLaunch(): Promise<SignInBody | null> {
  const provider = sessionStorage.getItem(PROVIDER_KEY);
  const url = new URL(location.href);
  sessionStorage.removeItem(PROVIDER_KEY);
  if (!provider || !url.searchParams.has('state')) {
    return null;
  }
  history.replaceState(null, '', url.pathname);
  const response = await clientFor(JSON.parse(provider)).processSigninResponse(url.href);
  return {
    idToken: response.id_token ?? '',
    nonce: String(response.userState),
    accessToken: response.access_token,
  };
}
