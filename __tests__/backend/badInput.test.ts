import { nameProblem } from '../../protocol/input';
import { randomHex } from '../../protocol/keys';
import { outcome } from './support/client';
import { FIRST_REPORT } from './support/robots';
import { startWorld } from './support/world';

let world, ada;
beforeEach(async () => {
  world = await startWorld();
  ada = await world.ownerOfPuppet();
});

const set = patch => ({ type: 'set', id: 'a', boot: 1, deadline: 5000, patch });
const support = { message: 'Help', appVersion: '1', phoneModel: 'Phone' };
const bind = { serial: 'SC-0000', name: 'Robot', proof: randomHex(32) };

// Each with the field that its message must begin with.
const INVALID = [
  ['POST /session', { idToken: 'x' }, 'nonce'],
  ['POST /pairings', { serial: 'sc 1', nonce: randomHex(16) }, 'serial'],
  ['POST /pairings', { serial: 'SC-0000', nonce: 'short' }, 'nonce'],
  ['POST /devices', { ...bind, proof: undefined }, 'proof'],
  ['POST /devices', { ...bind, name: '  ' }, 'name'],
  ['PATCH /devices/:id', {}, 'body'],
  ['PATCH /devices/:id', { name: 'x'.repeat(25) }, 'name'],
  ['PATCH /devices/:id', { name: 'two\nlines' }, 'name'],
  ['PATCH /devices/:id', { name: 'half \ud83d' }, 'name'],
  ['PATCH /devices/:id', { name: 'Fine', bodyColor: 'c5' }, 'bodyColor'],
  ['PATCH /devices/a%20b', { name: 'Fine' }, 'id'],
  ['PUT /devices/:id/settings', { ...FIRST_REPORT.snapshot, revision: 2 ** 31 }, 'revision'],
  ['PUT /devices/:id/settings', { talkativeness: 4 }, 'binding'],
  ['POST /devices/:id/commands', set({ talkativeness: 6 }), 'patch.talkativeness'],
  ['POST /devices/:id/commands', set({ talkativeness: 2.5 }), 'patch.talkativeness'],
  ['POST /devices/:id/commands', set({ volume: '5' }), 'patch.volume'],
  ['POST /devices/:id/commands', set({ voiceId: 'pip' }), 'patch'],
  ['POST /devices/:id/commands', set({ micMuted: false }), 'patch'],
  ['POST /devices/:id/commands', { type: 'factory_reset', id: 'a' }, 'type'],
  ['POST /devices/:id/commands', { type: 'ownership', id: 'a', binding: 1, bound: false }, 'type'],
  ['POST /support', { ...support, message: ' ' }, 'message'],
  ['POST /support', { ...support, message: 'x'.repeat(2001) }, 'message'],
  ['POST /support', { ...support, contact: 'x'.repeat(201) }, 'contact'],
  ['POST /support', { ...support, errors: Array(11).fill('Error') }, 'errors'],
  ['DELETE /devices/:id/settings-to-restore?binding=last', undefined, 'binding'],
  ['GET /capabilities/latest', undefined, 'hash'],
  ['PUT /devices/:id/robot-info', { binding: 1, ageMs: -1 }, 'ageMs'],
  ['GET /catalog?type=hat', undefined, 'type'],
  ['GET /catalog?type=face&type=dance', undefined, 'type'],
];

const call = (route, ...rest) => {
  const [method, path] = route.split(' ');
  return ada.call(method, path.replace('/devices/:id', ada.path), ...rest);
};

async function expectNoChange(during) {
  const before = await world.stored();
  await during();
  expect(await world.stored()).toEqual(before);
  expect(ada.uplink.inbox).toEqual([]);
}

test('a wrong field is named, and nothing changes', () =>
  expectNoChange(async () => {
    for (const [route, body, field] of INVALID) {
      const reply = await call(route, body);
      expect([route, outcome(reply), reply.body.message.split(':')[0]]).toEqual([
        route,
        '400 invalid_request',
        field,
      ]);
    }
  }));

test('a name of any character that Unicode draws as nothing is empty', () => {
  const everyCharacter = Array.from({ length: 0xe1000 }, (_, code) => String.fromCodePoint(code));
  const invisible = everyCharacter.filter(one => /[\p{DI}\p{Zs}\u2800]/u.test(one));
  expect(invisible.filter(one => nameProblem(one + one) !== 'empty')).toEqual([]);
});

test('a body that is no JSON object is refused on every route that takes one', () =>
  expectNoChange(async () => {
    const deep = '['.repeat(8000) + ']'.repeat(8000);
    for (const route of new Set(INVALID.filter(row => row[1]).map(row => row[0]))) {
      for (const body of [undefined, '', '{', 'null', '[]', '7', deep, '{"__proto__":{"a":1}}']) {
        expect([route, outcome(await call(route, body))]).toEqual([route, '400 invalid_request']);
      }
    }
  }));

test.each([
  ['400 invalid_request', 'GET /devices/%E0%A4%A/key'],
  ['404 not_found', 'GET /nowhere'],
  ['404 not_found', 'GET /robot'],
  ['404 not_found', 'GET /catalog/nothing/preview'],
  ['404 not_found', 'PUT /accessories/nothing'],
  ['404 not_found', 'DELETE /devices/nothing'],
  ['413 body_too_large', 'PATCH /devices/:id', { name: 'Kit', padding: 'x'.repeat(16 * 1024) }],
  ['415 unsupported_media_type', 'POST /support', support, { 'content-type': 'text/plain' }],
  ['415 unsupported_media_type', 'POST /support', 'a=b', { 'content-type': 'text/xml' }],
])('%s answers %s', (refusal, ...request) =>
  expectNoChange(async () => expect(outcome(await call(...request))).toBe(refusal)),
);

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'an empty body labelled %s counts as none, since HTTP clients add such labels',
  async type => {
    const headers = { 'content-type': type };
    expect(outcome(await call('PUT /accessories/sprout', '', headers))).toBe('200');
    expect(outcome(await call('DELETE /session', undefined, headers))).toBe('204');
  },
);

test('the longest support request fits its body', async () => {
  const errors = Array(10).fill('错'.repeat(500));
  const longest = { ...support, message: '🤖'.repeat(2000), contact: '🤖'.repeat(200), errors };
  expect(outcome(await call('POST /support', longest))).toBe('204');
});

test('a failure inside says nothing of its cause', async () => {
  await world.services.db.schema.dropTable('supportRequests').execute();
  expect(await call('POST /support', support)).toMatchObject({
    status: 500,
    body: { code: 'internal', message: 'The server failed to handle the request.' },
  });
});
