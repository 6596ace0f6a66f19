/** Checks OpenID Connect ID tokens against the operator's issuer. */
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import * as v from 'valibot';
import type { Provider, SignInBody } from '../../protocol/http';
import { hashText } from '../../protocol/keys';
import { Refusal } from '../Refusal';

export type Identity = { subject: string; displayName: string };

const DISCOVERY_MS = 5000;
const Discovery = v.object({ issuer: v.string(), jwks_uri: v.string() });

async function discoverKeys(issuer: string): Promise<JWTVerifyGetKey> {
  const url = `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
  const response = await fetch(url, { signal: AbortSignal.timeout(DISCOVERY_MS) });
  if (!response.ok) {
    throw new Error(`${url} answered ${response.status}`);
  }
  const discovery = v.parse(Discovery, await response.json());
  if (discovery.issuer !== issuer) {
    throw new Error(`${url} names the issuer ${discovery.issuer}, not ${issuer}`);
  }
  return createRemoteJWKSet(new URL(discovery.jwks_uri));
}

// A bare JOSEError is how jose reports a key set that it could not fetch.
const blamesToken = (error: unknown): error is errors.JOSEError =>
  error instanceof errors.JOSEError &&
  error.code !== errors.JOSEError.code &&
  !(error instanceof errors.JWKSTimeout || error instanceof errors.JWKSInvalid);

export function idTokenVerifier(provider: Provider): (body: SignInBody) => Promise<Identity> {
  let keys: JWTVerifyGetKey | undefined;
  const keyFor: JWTVerifyGetKey = async (...token) => {
    keys ??= await discoverKeys(provider.issuer);
    return keys(...token);
  };

  return async ({ idToken, nonce }) => {
    const { payload } = await jwtVerify(idToken, keyFor, {
      issuer: provider.issuer,
      audience: provider.clientId,
      requiredClaims: ['exp'],
      clockTolerance: 30,
    }).catch((error: unknown) => {
      throw blamesToken(error)
        ? new Refusal('invalid_id_token', `The ID token was not accepted: ${error.message}.`)
        : new Refusal('provider_unreachable', undefined, { cause: error });
    });
    if (typeof payload.sub !== 'string' || !payload.sub || payload.nonce !== hashText(nonce)) {
      throw new Refusal('invalid_id_token', 'The ID token has no subject, or another nonce.');
    }
    const name = [payload.name, payload.preferred_username, payload.email].find(
      claim => typeof claim === 'string',
    );
    return { subject: payload.sub, displayName: name ?? payload.sub };
  };
}
