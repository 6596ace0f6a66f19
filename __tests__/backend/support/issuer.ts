/** The least of an OpenID Connect provider: discovery, keys, UserInfo, and ID tokens with any claims. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { hashText, randomHex } from '../../../protocol/keys';

export const CLIENT_ID = 'test-app';

async function newKey(kid) {
  const { publicKey, privateKey } = await generateKeyPair('ES256');
  return { kid, privateKey, jwk: { ...(await exportJWK(publicKey)), kid } };
}

export async function startIssuer() {
  let current = await newKey('first');
  const server = createServer((request, response) => {
    const page = {
      '/.well-known/openid-configuration': issuer.discovery,
      [`/keys/${current.kid}`]: { keys: [current.jwk] },
      '/userinfo': issuer.userInfo[request.headers.authorization?.replace('Bearer ', '')],
    }[request.url];
    const status = page ? 200 : 404;
    response.writeHead(issuer.down ? 503 : status).end(issuer.down ? '' : JSON.stringify(page));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  const issuer = {
    url,
    down: false,
    discovery: { issuer: url, jwks_uri: `${url}/keys/first`, userinfo_endpoint: `${url}/userinfo` },
    /** The claims to give for each access token. */
    userInfo: {},
    /** Signs with a new key from now on, which is published at a new address. */
    async moveKeys() {
      current = await newKey(randomHex(4));
      issuer.discovery.jwks_uri = `${url}/keys/${current.kid}`;
    },
    /** The body of `POST /session`. */
    async signInBody(claims, key = current.privateKey, alg = 'ES256') {
      const nonce = randomHex(16);
      const exp = Math.floor(Date.now() / 1000) + 300;
      const payload = { iss: url, aud: CLIENT_ID, exp, nonce: hashText(nonce), ...claims };
      const header = { alg, kid: current.kid };
      return { nonce, idToken: await new SignJWT(payload).setProtectedHeader(header).sign(key) };
    },
    close() {
      server.close().closeAllConnections();
    },
  };
  return issuer;
}
