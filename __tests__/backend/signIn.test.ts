import { hash } from 'node:crypto';
import { generateKeyPair, UnsecuredJWT, decodeJwt } from 'jose';
import { randomHex } from '../../protocol/keys';
import { caller, outcome } from './support/client';
import { CLIENT_ID } from './support/issuer';
import { later, startWorld } from './support/world';

let world;
beforeEach(async () => {
  world = await startWorld();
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

test.each([
  ['another key', async () => signed({}, (await generateKeyPair('ES256')).privateKey)],
  ['a shared secret', () => signed({}, Buffer.alloc(32), 'HS256')],
  [
    'no signature',
    async () => {
      const { idToken, nonce } = await signed();
      return { nonce, idToken: new UnsecuredJWT(decodeJwt(idToken)).encode() };
    },
  ],
  ['another issuer', () => signed({ iss: 'https://other.example' })],
  ['another audience', () => signed({ aud: 'other-app' })],
  ['a past expiry', () => signed({ exp: Math.floor(Date.now() / 1000) - 60 })],
  ['no expiry', () => signed({ exp: undefined })],
  ['another nonce', async () => ({ ...(await signed()), nonce: randomHex(16) })],
  ['no nonce', () => signed({ nonce: undefined })],
  ['no subject', () => signed({ sub: undefined })],
  ['a subject that is not text', () => signed({ sub: { id: 1 } })],
  ['no structure', async () => ({ ...(await signed()), idToken: 'a.b.c' })],
])('an ID token with %s is refused', async (_, make) => {
  expect(outcome(await exchange(await make()))).toBe('401 invalid_id_token');
  expect(await world.stored()).toMatchObject({ users: [], sessions: [] });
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
  later(91 * 86_400_000);
  live.send({ type: 'ping' });
  expect(await live.closed).toBe(4401);
  await world.signIn('bob');
  expect((await world.stored()).sessions).toHaveLength(1);
});
