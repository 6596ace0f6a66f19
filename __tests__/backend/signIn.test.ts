import { hash } from 'node:crypto';
import { generateKeyPair, UnsecuredJWT, decodeJwt } from 'jose';
import { randomHex } from '../../protocol/keys';
import { DAY_MS } from '../../server/config';
import { caller, outcome, tally, until } from './support/client';
import { CLIENT_ID } from './support/issuer';
import { later, startWorld } from './support/world';

let world;
beforeEach(async () => {
  world = await startWorld({ logLevel: 'info' });
});

const exchange = body => world.anonymous('POST', '/session', body);
const signed = (claims?, ...key) => world.issuer.signInBody({ sub: 'ada', ...claims }, ...key);

test('the backend names its provider', async () => {
  const { body } = await world.anonymous('GET', '/provider');
  expect(body).toEqual({ issuer: world.issuer.url, clientId: CLIENT_ID });
});

test("the backend names the operator's privacy policy", async () => {
  const privacyPolicyUrl = 'https://example.com/privacy';
  const { anonymous } = await startWorld({ privacyPolicyUrl });
  expect((await anonymous('GET', '/provider')).body).toMatchObject({ privacyPolicyUrl });
});

test('one subject is one account, under the name that the provider last gave', async () => {
  const first = (await exchange(await signed({ email: 'ada@example.com' }))).body;
  const second = (await exchange(await signed({ name: 'Ada' }))).body;
  expect(first.user).toMatchObject({ providerSubject: 'ada', displayName: 'ada@example.com' });
  expect(second.user).toEqual({ ...first.user, displayName: 'Ada' });
  expect(second.token).not.toBe(first.token);
  expect((await world.signIn('bob')).user.id).not.toBe(first.user.id);
});

test('a name is taken from UserInfo if the token has none, and an empty one hides no other', async () => {
  const nameWith = async (claims, userInfo?) => {
    world.issuer.userInfo = { 'access-token': userInfo };
    const body = { ...(await signed(claims)), accessToken: 'access-token' };
    return (await exchange(body)).body.user.displayName;
  };
  expect(await nameWith({})).toBe('ada');
  expect(await nameWith({ name: ' ', preferred_username: 'lovelace' })).toBe('lovelace');
  expect(await nameWith({ email: 'a@example.com' }, { sub: 'ada', name: 'Ada' })).toBe('Ada');
  // Neither somebody else's answer nor a failure replaces the name.
  expect(await nameWith({}, { sub: 'bob', name: 'Bob' })).toBe('Ada');
  expect(await nameWith({})).toBe('Ada');
  expect(JSON.stringify([world.log, await world.stored()])).not.toContain('access-token');
});

test.each([
  ['another key', 'signature', async () => signed({}, (await generateKeyPair('ES256')).privateKey)],
  ['a shared secret', '"alg"', () => signed({}, Buffer.alloc(32), 'HS256')],
  [
    'no signature',
    '"alg"',
    async () => {
      const { idToken, nonce } = await signed();
      return { nonce, idToken: new UnsecuredJWT(decodeJwt(idToken)).encode() };
    },
  ],
  ['another issuer', '"iss"', () => signed({ iss: 'https://other.example' })],
  ['another audience', '"aud"', () => signed({ aud: 'other-app' })],
  ['a past expiry', '"exp"', () => signed({ exp: Math.floor(Date.now() / 1000) - 60 })],
  ['no expiry', '"exp"', () => signed({ exp: undefined })],
  ['another nonce', '"nonce"', async () => ({ ...(await signed()), nonce: randomHex(16) })],
  ['no nonce', '"nonce"', () => signed({ nonce: undefined })],
  ['no subject', '"sub"', () => signed({ sub: undefined })],
  ['a subject that is not text', '"sub"', () => signed({ sub: { id: 1 } })],
  [
    'another client as its holder',
    '"azp"',
    () => signed({ aud: [CLIENT_ID, 'other'], azp: 'other' }),
  ],
  ['no structure', 'Header', async () => ({ ...(await signed()), idToken: 'a.b.c' })],
])('an ID token with %s is refused, and the log names the check', async (_, check, make) => {
  expect(outcome(await exchange(await make()))).toBe('401 invalid_id_token');
  expect(await world.stored()).toMatchObject({ users: [], sessions: [] });
  expect(world.log.at(-1)).toMatchObject({
    route: '/session',
    reason: expect.stringContaining(check),
  });
});

test('a provider that is down is not blamed on the token, and is tried again', async () => {
  world.issuer.down = true;
  expect(outcome(await exchange(await signed()))).toBe('502 provider_unreachable');
  world.issuer.down = false;
  expect(outcome(await exchange(await signed()))).toBe('200');
});

test('keys are not taken from a discovery page that names another issuer', async () => {
  world.issuer.discovery.issuer += '/';
  expect(outcome(await exchange(await signed()))).toBe('502 provider_unreachable');
  expect(JSON.stringify(world.log)).toContain(`names the issuer ${world.issuer.url}/,`);
});

async function restart() {
  await world.server.close();
  world = await startWorld(world.services.config);
}

test('an ID token opens one session, even after a sign-out and a restart', async () => {
  const body = await signed({ azp: CLIENT_ID });
  const replies = await Promise.all([exchange(body), exchange(body), exchange(body)]);
  expect(tally(replies)).toEqual({ 200: 1, '401 invalid_id_token': 2 });

  const { token } = replies.find(({ status }) => status === 200).body;
  await caller(world.url, token)('DELETE', '/session');
  await restart();
  expect((await exchange(body)).body.message).toContain('used already');
});

test('a session lasts 90 days from its last use, across a restart', async () => {
  const { token } = await world.signIn('ada');
  const useAfter = async days => {
    later(days * DAY_MS);
    return outcome(await caller(world.url, token)('GET', '/devices'));
  };
  expect([await useAfter(89), await useAfter(89)]).toEqual(['200', '200']);
  await until(async () => {
    const [{ expiresAt }] = (await world.stored()).sessions;
    return Date.parse(expiresAt) > Date.now() + 89 * DAY_MS;
  });

  // The new backend's clock starts from today again.
  await restart();
  expect([await useAfter(3 * 89), await useAfter(91)]).toEqual(['200', '401 unauthorized']);
});

test('a token is stored only as its hash, and the hash opens nothing', async () => {
  const { token } = await world.signIn('ada');
  const stored = await world.stored();
  const tokenHash = hash('sha256', token);
  expect(stored.sessions).toMatchObject([{ tokenHash }]);
  expect(JSON.stringify(stored)).not.toContain(token);
  expect(outcome(await caller(world.url, tokenHash)('GET', '/devices'))).toBe('401 unauthorized');
});

test("signing out ends that phone's token and live socket, and no other's", async () => {
  const [leaving, staying] = [await world.signIn('ada'), await world.signIn('ada')];
  const [leavingLive, stayingLive] = [await world.watch(leaving), await world.watch(staying)];

  expect(outcome(await leaving.call('DELETE', '/session'))).toBe('204');

  expect(await leavingLive.closed).toBe(4401);
  expect(outcome(await leaving.call('GET', '/devices'))).toBe('401 unauthorized');
  expect(outcome(await staying.call('GET', '/devices'))).toBe('200');
  stayingLive.send({ type: 'ping' });
  expect(await stayingLive.take('pong')).toEqual({ type: 'pong' });
});

test('a live socket does not outlive its session, whose row is cleared away', async () => {
  const live = await world.watch(await world.signIn('ada'));
  later(91 * DAY_MS);
  live.send({ type: 'ping' });
  expect(await live.closed).toBe(4401);
  await world.signIn('bob');
  expect((await world.stored()).sessions).toHaveLength(1);
});
