/** A value that is not understood costs only itself. */
import fc from 'fast-check';
import * as v from 'valibot';
import { RobotMessage } from '../../protocol/bluetooth';
import { listOf } from '../../protocol/fields';
import { parseMessage } from '../../protocol/parse';
import { RobotUpstream } from '../../protocol/sockets';
import sample from '../formats/samples/robot-messages-1.json';
import { ownedRobot } from './support/ownedRobot';

const SCHEMAS = { ble: RobotMessage, wifi: RobotUpstream };
const REMOVED = Symbol('removed');

const STRICT =
  /^(type|id|jobId|serial|nonce|challenge|answer|proof|report|ownership(\.binding)?|(report\.)?(boot|uptime|snapshot(\.(binding|revision))?))$/;

/** A record is lost whole with the value that says which one it is. */
const LOST_WITH_ITS_RECORD =
  /(voices\.\d+\.id|languages\.\d+\.tag|networks\.\d+\.\w+|wakeTest\.id|wifi\.ssid)$/;

const isObject = value => typeof value === 'object' && value !== null;
const throughJson = value => JSON.parse(JSON.stringify(value));
const valueAt = (root, path) => path.reduce((value, key) => value?.[key], root);
const pathsIn = (value, path = []) =>
  isObject(value)
    ? Object.keys(value).flatMap(key => [[...path, key], ...pathsIn(value[key], [...path, key])])
    : [];

function withValue(message, path, value) {
  const copy = throughJson(message);
  const parent = valueAt(copy, path.slice(0, -1));
  if (value !== REMOVED) {
    parent[path.at(-1)] = value;
  } else if (Array.isArray(parent)) {
    parent.splice(Number(path.at(-1)), 1);
  } else {
    delete parent[path.at(-1)];
  }
  return copy;
}

const parse = (via, message) => parseMessage(SCHEMAS[via], JSON.stringify(message));

/** The released firmware's messages, and those that later additions changed. */
function everyMessage() {
  const { connect } = ownedRobot();
  const current = ['ble', 'wifi'].flatMap(via => {
    const link = connect[via](true);
    const page = link.ask({ type: 'capabilities', page: 0 });
    return [link.greeting, page, connect[via]().greeting].map(message => ({ via, message }));
  });
  return [
    ...sample.bluetooth.map(message => ({ via: 'ble', message })),
    ...sample.socket.map(message => ({ via: 'wifi', message })),
    ...current,
  ];
}

const everyValue = strict =>
  everyMessage().flatMap(({ via, message }) =>
    pathsIn(message)
      .filter(path => STRICT.test(path.join('.')) === strict)
      .map(path => ({ via, message, path })),
  );

function expectOnlyThatValueLost({ via, message, path }, value) {
  const before = parse(via, message).message;
  const after = parse(via, withValue(message, path, value));
  const lost = LOST_WITH_ITS_RECORD.test(path.join('.')) ? path.slice(0, -1) : path;
  const list = valueAt(before, lost.slice(0, -1));
  const dropped =
    Array.isArray(list) && valueAt(after.message, lost.slice(0, -1)).length < list.length;

  expect(after.message).not.toBeNull();
  expect(dropped ? after.message : withValue(after.message, lost, REMOVED)).toEqual(
    withValue(before, lost, REMOVED),
  );
  const blamed = (dropped ? lost.slice(0, -1) : lost).join('.');
  expect(after.faults.filter(fault => !fault.startsWith(blamed))).toEqual([]);
  expect(parse(via, after.message)).toMatchObject({
    message: throughJson(after.message),
    faults: [],
  });
}

test('removing any one non-strict value from any message loses only that value', () => {
  everyValue(false).forEach(place => expectOnlyThatValueLost(place, REMOVED));
});

test('replacing any one non-strict value in any message loses only that value', () => {
  const odd = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'grapheme', minLength: 60, maxLength: 300 }),
    fc.constantFrom(null, '', ' ', -1, 0.5, 101, 2 ** 53, 'usb', true, [], {}),
  );
  fc.assert(fc.property(fc.constantFrom(...everyValue(false)), odd, expectOnlyThatValueLost), {
    seed: 1,
    numRuns: 3000,
  });
});

test('a wrong strict value refuses the message, and the fault names it without its value', () => {
  for (const { via, message, path } of everyValue(true)) {
    expect(parse(via, withValue(message, path, 'a secret!'))).toEqual({
      message: null,
      type: path[0] === 'type' ? null : message.type,
      faults: [path.join('.')],
    });
  }
});

describe.each([
  ['ble', sample.bluetooth.find(({ type }) => type === 'unlocked')],
  ['wifi', sample.socket.find(({ type }) => type === 'robot_hello')],
])('in a greeting over %s', (via, greeting) => {
  const TITLE = 'report.status.playback.title';
  test.each([
    ['an unknown charging state is null', 'report.status.charging', 'usb', null],
    ['a long title is cut', TITLE, 'x'.repeat(201), 'x'.repeat(200)],
    ['a cut never splits an emoji', TITLE, `${'x'.repeat(199)}🎵`, 'x'.repeat(199)],
    ['a null artist is left out', 'report.status.playback.artist', null, undefined],
    ['a voice with no `about` has none', 'capabilities.voices.1.about', REMOVED, {}],
    ['a voice with a blank name goes by its id', 'capabilities.voices.1.name', ' ', 'pip'],
    ['a language with no name goes by its tag', 'capabilities.languages.1.name', 7, 'zh-CN'],
    ['a setting out of range is null', 'report.snapshot.talkativeness', 9, null],
    ['an odd network is left out, not "none"', 'report.status.wifi', { ssid: 7 }, undefined],
  ])('%s, and is a fault', (_, dotted, sent, expected) => {
    const path = dotted.split('.');
    const { message, faults } = parse(via, withValue(greeting, path, sent));
    expect([valueAt(message, path), faults]).toEqual([expected, [dotted]]);
  });

  test.each([
    ['a pre-release version is kept', 'report.status.firmwareVersion', '1.0.0-rc1', '1.0.0-rc1'],
    ['a setting that the robot lacks is absent', 'report.snapshot.speakerMode', REMOVED, undefined],
    ['a setting that this release lacks is ignored', 'report.snapshot.humour', 3, undefined],
  ])('%s, and is no fault', (_, dotted, sent, expected) => {
    const path = dotted.split('.');
    const { message, faults } = parse(via, withValue(greeting, path, sent));
    expect([valueAt(message, path), faults]).toEqual([expected, []]);
  });

  test('a bad voice loses that voice alone', () => {
    const { message, faults } = parse(via, withValue(greeting, ['capabilities', 'voices', 1], 7));
    expect(message.capabilities.voices.map(({ id }) => id)).toEqual([
      'nova',
      'atlas',
      'jade',
      'sol',
    ]);
    expect(faults).toEqual(['capabilities.voices']);
  });

  test('with no status, every value is unknown', () => {
    const { message } = parse(via, withValue(greeting, ['report', 'status'], REMOVED));
    expect(message.report.status).toEqual({
      batteryPct: null,
      charging: null,
      micMuted: null,
      volume: null,
      playback: { state: null },
      firmwareVersion: null,
    });
  });
});

test.each([
  ['text that is not JSON', '{"type"', { type: null, faults: ['message'] }],
  ['JSON that is not an object', 'null', { type: null, faults: ['message'] }],
  ['an unknown type', '{"type":"telemetry"}', { type: 'telemetry', faults: ['type'] }],
])('%s is refused with a fault', (_, json, expected) => {
  expect(parseMessage(RobotUpstream, json)).toEqual({ message: null, ...expected });
});

test('a list keeps the entries after a bad one, even when parsing stops at the first issue', () => {
  expect(v.parse(listOf(v.number(), 3), [1, 'two', 3], { abortEarly: true })).toEqual([1, 3]);
});
