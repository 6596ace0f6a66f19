/** The provider's signing keys, found through its discovery page. */
import { createRemoteJWKSet, errors, type JWTVerifyGetKey } from 'jose';
import * as v from 'valibot';
import { systemClock } from '../../protocol/clock';

const DISCOVERY_MS = 5000;
const MAX_AGE_MS = 10 * 60_000;
/** Anyone can name an unknown key, so doing so makes the backend ask the provider only this often. */
const UNKNOWN_KEY_PAUSE_MS = 5000;

const Discovery = v.object({
  issuer: v.string(),
  jwks_uri: v.string(),
  userinfo_endpoint: v.nullish(v.string()),
});

export async function discover(issuer: string): Promise<v.InferOutput<typeof Discovery>> {
  const url = `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
  const response = await fetch(url, { signal: AbortSignal.timeout(DISCOVERY_MS) });
  if (!response.ok) {
    throw new Error(`${url} answered ${response.status}`);
  }
  const discovery = v.parse(Discovery, await response.json());
  if (discovery.issuer !== issuer) {
    throw new Error(`${url} names the issuer ${discovery.issuer}, not ${issuer}`);
  }
  return discovery;
}

async function discoverKeys(issuer: string): Promise<JWTVerifyGetKey> {
  const discovery = await discover(issuer);
  // jose would refresh by the date and from the same address, and either can change.
  const never = { cacheMaxAge: Infinity, cooldownDuration: Infinity };
  const keys = createRemoteJWKSet(new URL(discovery.jwks_uri), never);
  await keys.reload();
  return keys;
}

/** Every refresh starts at the discovery page, so the provider may move its keys at any time. */
export function providerKeys(issuer: string): JWTVerifyGetKey {
  let cached: { keys: JWTVerifyGetKey; loadedAt: number } | undefined;
  let loading: Promise<JWTVerifyGetKey> | undefined;
  let unknownKeyAt = -Infinity;

  const refresh = (): Promise<JWTVerifyGetKey> => {
    loading ??= discoverKeys(issuer)
      .then(keys => {
        cached = { keys, loadedAt: systemClock.now() };
        return keys;
      })
      .finally(() => {
        loading = undefined;
      });
    return loading;
  };

  return async (header, token) => {
    const now = systemClock.now();
    if (cached && now - cached.loadedAt < MAX_AGE_MS) {
      try {
        return await cached.keys(header, token);
      } catch (error) {
        const mayRefresh = loading || now - unknownKeyAt >= UNKNOWN_KEY_PAUSE_MS;
        if (!(error instanceof errors.JWKSNoMatchingKey && mayRefresh)) {
          throw error;
        }
        unknownKeyAt = now;
      }
    }
    return (await refresh())(header, token);
  };
}
