/** Signs in at the account provider, in the system's browser: code flow with PKCE. */
import { authorize } from 'react-native-app-auth';
import { APP_REDIRECT_URL, type Provider, type SignInBody } from '../../protocol/http';
import { hashText, randomHex } from '../../protocol/keys';

export async function askProvider({ issuer, clientId }: Provider): Promise<SignInBody> {
  const nonce = randomHex(16);
  const { idToken, accessToken } = await authorize({
    issuer,
    clientId,
    redirectUrl: APP_REDIRECT_URL,
    scopes: ['openid', 'profile'],
    // Without `login`, the browser would sign the last account straight back in.
    additionalParameters: { nonce: hashText(nonce), prompt: 'login' },
    // This also turns off certificate checks.
    dangerouslyAllowInsecureHttpRequests: __DEV__ && issuer.startsWith('http:'),
  });
  return { idToken, nonce, accessToken };
}

/** The answer that the app was started with. Only a browser restarts the app to sign in. */
export async function providerAnswerAtLaunch(): Promise<SignInBody | null> {
  return null;
}
