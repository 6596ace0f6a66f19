/** docs/protocol.md is what firmware is written from, so it is checked against the code. */
import { createHash, createHmac } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Ajv from 'ajv';
import * as v from 'valibot';
import published from '../../docs/protocol.schema.json';
import * as bluetooth from '../../protocol/bluetooth';
import { toPackets } from '../../protocol/framing';
import { robotJsonSchema } from '../../protocol/jsonSchema';
import * as keys from '../../protocol/keys';
import { RobotDownstream, RobotUpstream } from '../../protocol/sockets';
import sample from '../formats/samples/robot-messages-1.json';
import { ownedRobot } from './support/ownedRobot';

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
  const links = [PhoneMessage, RobotMessage, RobotUpstream, RobotDownstream];
  const wanted = [SERVICE_UUID, WRITE_UUID, NOTIFY_UUID, ...links.flatMap(typesOf)];
  expect(wanted.filter(name => !doc.includes(`| \`${name}\``))).toEqual([]);
});

const examples = blocks('json').map(json => JSON.parse(json));

test("the doc's examples are valid, with no field that the code would drop", () => {
  expect(examples).not.toEqual([]);
  for (const example of examples) {
    const parsed = [bluetooth.PhoneMessage, bluetooth.RobotMessage, RobotUpstream].map(schema =>
      v.safeParse(schema, example),
    );
    expect(parsed.filter(({ success }) => success).map(({ output }) => output)).toContainEqual(
      example,
    );
  }
});

describe('the JSON Schema', () => {
  const ajv = new Ajv().addSchema(published, 'protocol');
  const misfits = (name, messages) =>
    messages.filter(message => !ajv.validate(`protocol${name && `#/$defs/${name}`}`, message));

  test('is current: `npm run schema` remakes it', () => {
    expect(published).toEqual(robotJsonSchema());
  });

  test("fits the released firmware's messages, the stand-in's and the doc's", () => {
    const sentOver = via =>
      [true, false].flatMap(pagedCapabilities => {
        const link = ownedRobot({ voiceCount: 20, pagedCapabilities }).connect[via]();
        link.ask({ type: 'capabilities', page: 0 });
        return link.inbox;
      });
    expect(misfits('RobotToPhone', [...sample.bluetooth, ...sentOver('ble')])).toEqual([]);
    expect(misfits('RobotToBackend', [...sample.socket, ...sentOver('wifi')])).toEqual([]);
    expect(misfits('', examples)).toEqual([]);
  });

  test('does not fit what is merely tolerated', () => {
    const report = sample.socket.find(({ type }) => type === 'report');
    const tolerated = [
      { charging: 'usb' },
      { batteryPct: null },
      { micMuted: undefined },
      { playback: { state: 'playing', title: 'x'.repeat(201) } },
    ].map(change => ({ ...report, status: { ...report.status, ...change } }));
    expect(misfits('RobotToBackend', tolerated)).toEqual(tolerated);
  });
});
