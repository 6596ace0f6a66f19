/** Checks OpenID Connect ID tokens against the operator's issuer. */
import { errors, jwtVerify } from 'jose';
import type { Provider, SignInBody } from '../../protocol/http';
import { hashText } from '../../protocol/keys';
import { Refusal } from '../Refusal';
import { providerKeys } from './providerKeys';

export type VerifiedIdToken = {
  subject: string;
  displayName: string;
  nonceHash: string;
  /** In Unix seconds. */
  expiresAt: number;
};

export type IdTokenVerifier = (body: SignInBody) => Promise<VerifiedIdToken>;

// A bare JOSEError is how jose reports a key set that it could not fetch.
const isTokenError = (error: unknown): error is errors.JOSEError =>
  error instanceof errors.JOSEError &&
  error.code !== errors.JOSEError.code &&
  !(error instanceof errors.JWKSTimeout || error instanceof errors.JWKSInvalid);

export function idTokenVerifier({ issuer, clientId }: Provider): IdTokenVerifier {
  const keys = providerKeys(issuer);

  return async ({ idToken, nonce }) => {
    const { payload } = await jwtVerify<{ exp: number }>(idToken, keys, {
      issuer,
      audience: clientId,
      requiredClaims: ['exp'],
      clockTolerance: 30,
    }).catch((error: unknown) => {
      throw isTokenError(error)
        ? new Refusal('invalid_id_token', `The ID token was not accepted: ${error.message}.`)
        : new Refusal('provider_unreachable', undefined, { cause: error });
    });
    const nonceHash = hashText(nonce);
    if (typeof payload.sub !== 'string' || !payload.sub || payload.nonce !== nonceHash) {
      throw new Refusal('invalid_id_token', 'The ID token has no subject, or another nonce.');
    }
    if (payload.azp !== undefined && payload.azp !== clientId) {
      throw new Refusal('invalid_id_token', 'The ID token was issued to another client.');
    }
    const name = [payload.name, payload.preferred_username, payload.email].find(
      claim => typeof claim === 'string',
    );
    const displayName = name ?? payload.sub;
    return { subject: payload.sub, displayName, nonceHash, expiresAt: payload.exp };
  };
}
