/** The least of an OpenID Connect provider: discovery, keys, and ID tokens with any claims. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { hashText, randomHex } from '../../../protocol/keys';

export const CLIENT_ID = 'test-app';

export async function startIssuer() {
  const { publicKey, privateKey } = await generateKeyPair('ES256');
  const keys = [{ ...(await exportJWK(publicKey)), kid: 'first' }];
  const server = createServer((request, response) => {
    const page = request.url === '/keys' ? { keys } : issuer.discovery;
    response.writeHead(issuer.down ? 503 : 200).end(issuer.down ? '' : JSON.stringify(page));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  const issuer = {
    url,
    down: false,
    discovery: { issuer: url, jwks_uri: `${url}/keys` },
    /** The body of `POST /session`. */
    async signInBody(claims, key = privateKey, alg = 'ES256') {
      const nonce = randomHex(16);
      const exp = Math.floor(Date.now() / 1000) + 300;
      const payload = { iss: url, aud: CLIENT_ID, exp, nonce: hashText(nonce), ...claims };
      const header = { alg, kid: 'first' };
      return { nonce, idToken: await new SignJWT(payload).setProtectedHeader(header).sign(key) };
    },
    close() {
      server.close().closeAllConnections();
    },
  };
  return issuer;
}
