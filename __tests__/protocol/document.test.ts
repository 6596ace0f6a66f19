/** docs/protocol.md is what firmware is written from, so it is checked against the code. */
import { createHash, createHmac } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';
import * as bluetooth from '../../protocol/bluetooth';
import { toPackets } from '../../protocol/framing';
import * as keys from '../../protocol/keys';
import { LiveEvent, LiveUpstream, RobotDownstream, RobotUpstream } from '../../protocol/sockets';

const doc = readFileSync(join(__dirname, '../../docs/protocol.md'), 'utf8');
const blocks = language =>
  [...doc.matchAll(new RegExp(`\`\`\`${language}\n(.*?)\n\`\`\``, 'gs'))].map(match => match[1]);
const cells = name =>
  [...doc.matchAll(new RegExp(`^\\| ${name} +\\|(.*)`, 'gm'))].map(
    row => row[1].match(/`(.*)`/)[1],
  );
const [, vectors] = doc.split('## Test vectors');
const vector = name => vectors.match(new RegExp(`^${name} +(\\S+)$`, 'm'))[1];

const robot = { serial: vector('serial'), secret: vector('secret') };
const ticket = { id: vector('ticketId'), binding: Number(vector('binding')) };
const key = vector('ownerKey');

test.each([
  ['ticketMac', keys.ticketMac(robot, vector('nonce'), ticket)],
  ['proof', keys.claimProof(robot, ticket)],
  ['ownerKey', keys.ownerKey(robot, ticket.binding)],
  ['phoneAnswer', keys.phoneAnswer(key, vector('robotChallenge'))],
  ['robotAnswer', keys.robotAnswer(key, vector('phoneChallenge'))],
  ['socketAnswer', keys.socketAnswer(robot, vector('backendChallenge'))],
  ['downloadToken', keys.downloadToken(robot, vector('jobId'))],
])("%s is the same from the code, the vectors and the doc's formula", (name, computed) => {
  const [, keyName, template] = cells(name)[0].match(/^HMAC\((\w+), "(.*)"\)$/);
  const text = template.replaceAll('\\|', '|').replace(/{(\w+)}/g, (_, part) => vector(part));
  const independent = createHmac('sha256', Buffer.from(vector(keyName), 'hex')).update(text);
  expect([computed, independent.digest('hex')]).toEqual([vector(name), vector(name)]);
});

test("proofHash is the SHA-256 of the proof's text", () => {
  expect(keys.hashText(vector('proof'))).toBe(vector('proofHash'));
  expect(createHash('sha256').update(vector('proof')).digest('hex')).toBe(vector('proofHash'));
});

test('the framing vector is what the code sends, and what the rule gives', () => {
  const [json, ...packets] = blocks('text').at(-1).split(/\n+/);
  expect(toPackets(json, 23).map(packet => packet.toString('hex'))).toEqual(packets);
  const body = Buffer.from(json);
  const frame = `ff${body.length.toString(16).padStart(4, '0')}${body.toString('hex')}`;
  expect(frame.match(/.{1,40}/g)).toEqual(packets);
});

test('the doc has the UUIDs, and a row for every message', () => {
  const { SERVICE_UUID, WRITE_UUID, NOTIFY_UUID, PhoneMessage, RobotMessage } = bluetooth;
  const typesOf = schema => schema.options?.flatMap(typesOf) ?? schema.entries.type.literal;
  const links = [
    PhoneMessage,
    RobotMessage,
    RobotUpstream,
    RobotDownstream,
    LiveUpstream,
    LiveEvent,
  ];
  const wanted = [SERVICE_UUID, WRITE_UUID, NOTIFY_UUID, ...links.flatMap(typesOf)];
  expect(wanted.filter(name => !doc.includes(`| \`${name}\``))).toEqual([]);
});

test("the doc's examples are valid, with no field that the code would drop", () => {
  const schema = v.union([bluetooth.PhoneMessage, bluetooth.RobotMessage]);
  const examples = blocks('json').map(json => JSON.parse(json));
  expect(examples).not.toEqual([]);
  expect(examples.map(example => v.parse(schema, example))).toEqual(examples);
});
