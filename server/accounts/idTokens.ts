/** Checks OpenID Connect ID tokens against the operator's issuer. */
import { errors, jwtVerify, type JWTPayload } from 'jose';
import type { Provider, SignInBody } from '../../protocol/http';
import { hashText } from '../../protocol/keys';
import { Refusal } from '../Refusal';
import { discover, providerKeys } from './providerKeys';

export type VerifiedIdToken = {
  subject: string;
  /** Absent if the provider gave none this time. */
  displayName?: string;
  nonceHash: string;
  /** In Unix seconds. */
  expiresAt: number;
};

export type IdTokenVerifier = (body: SignInBody) => Promise<VerifiedIdToken>;

const USER_INFO_MS = 3000;

// A bare JOSEError is how jose reports a key set that it could not fetch.
const isTokenError = (error: unknown): error is errors.JOSEError =>
  error instanceof errors.JOSEError &&
  error.code !== errors.JOSEError.code &&
  !(error instanceof errors.JWKSTimeout || error instanceof errors.JWKSInvalid);

const refusal = (check: string): Refusal =>
  new Refusal('invalid_id_token', `The ID token was not accepted: ${check}.`);

const isName = (claim: unknown): claim is string => typeof claim === 'string' && /\S/.test(claim);

/** A provider may keep names out of the ID token, and give them only here. */
async function fetchUserInfo(issuer: string, accessToken: string): Promise<JWTPayload | null> {
  const url = (await discover(issuer)).userinfo_endpoint;
  if (!url) {
    return null;
  }
  const response = await fetch(url, {
    headers: { authorization: `Bearer ${accessToken}` },
    signal: AbortSignal.timeout(USER_INFO_MS),
  });
  return (await response.json()) as JWTPayload | null;
}

export function idTokenVerifier({ issuer, clientId }: Provider): IdTokenVerifier {
  const keys = providerKeys(issuer);

  return async ({ idToken, nonce, accessToken }) => {
    const { payload } = await jwtVerify<{ exp: number }>(idToken, keys, {
      issuer,
      audience: clientId,
      requiredClaims: ['exp'],
      clockTolerance: 30,
    }).catch((error: unknown) => {
      throw isTokenError(error)
        ? refusal(error.message)
        : new Refusal('provider_unreachable', undefined, { cause: error });
    });
    const nonceHash = hashText(nonce);
    if (typeof payload.sub !== 'string' || !payload.sub) {
      throw refusal('missing "sub" claim');
    }
    if (payload.nonce !== nonceHash) {
      throw refusal('unexpected "nonce" claim value');
    }
    if (payload.azp !== undefined && payload.azp !== clientId) {
      throw refusal('unexpected "azp" claim value');
    }
    // A name is no reason to fail a sign-in.
    const userInfo =
      accessToken && !isName(payload.name)
        ? await fetchUserInfo(issuer, accessToken).catch(() => null)
        : null;
    // The access token could be anyone's.
    const sources = userInfo?.sub === payload.sub ? [payload, userInfo] : [payload];
    const displayName = ['name', 'preferred_username', 'email']
      .flatMap(claim => sources.map(source => source[claim]))
      .find(isName);
    return { subject: payload.sub, displayName, nonceHash, expiresAt: payload.exp };
  };
}
