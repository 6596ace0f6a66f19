/** What released firmware sends must keep its meaning. Never change the sample; add another. */
import * as v from 'valibot';
import { RobotMessage } from '../../protocol/bluetooth';
import { listOf } from '../../protocol/fields';
import { parseMessage } from '../../protocol/parse';
import { Accessory, Device } from '../../protocol/records';
import { RobotUpstream } from '../../protocol/sockets';
import phone from './samples/phone-1.json';
import sample from './samples/robot-messages-1.json';

const withFeatures = ({ capabilities, ...rest }) =>
  capabilities ? { ...rest, capabilities: { ...capabilities, features: [] } } : rest;

describe.each([
  ['bluetooth', RobotMessage],
  ['socket', RobotUpstream],
])('released firmware on the %s link', (link, schema) => {
  test.each(sample[link])('$type parses with no fault, to the same values', sent => {
    expect(parseMessage(schema, JSON.stringify(sent))).toEqual({
      message: withFeatures(sent),
      type: sent.type,
      faults: [],
    });
  });
});

test("the records in a released app's storage parse to the same values", () => {
  const [, stored] = Object.entries(phone.storage).find(([key]) => key.endsWith('/belongings'));
  const { devices, accessories } = JSON.parse(stored);
  // The lists move to a key of their own, which phoneStorage.test.ts follows.
  const records = devices.map(({ capabilities, ...record }) => record);
  expect(v.parse(listOf(Device), devices)).toMatchObject(records);
  expect(v.parse(listOf(Accessory), accessories)).toEqual(accessories);
});
