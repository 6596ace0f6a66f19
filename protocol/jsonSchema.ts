/** The robot's messages as JSON Schema, for a firmware team. The app never imports this. */
import { toJsonSchema, type JsonSchema } from '@valibot/to-json-schema';
import * as v from 'valibot';
import { PhoneMessage, RobotMessage } from './bluetooth';
import { CapabilitiesPage } from './capabilities';
import { Ack, Command, NestedReport, Report } from './commands';
import { Counter, Digest, Id, Millis, Nonce, Serial } from './fields';
import { Snapshot } from './settings';
import { RobotDownstream, RobotUpstream } from './sockets';

const directions = {
  PhoneToRobot: PhoneMessage,
  RobotToPhone: RobotMessage,
  BackendToRobot: RobotDownstream,
  RobotToBackend: RobotUpstream,
};

const shared = {
  Command,
  Ack,
  Report,
  NestedReport,
  Snapshot,
  CapabilitiesPage,
  Id,
  Serial,
  Nonce,
  Digest,
  Counter,
  Millis,
};

export const robotJsonSchema = (): JsonSchema => ({
  title: 'Smart Companion robot protocol, version 1',
  description: 'What a correct sender sends. protocol.md has the rules that this cannot express.',
  ...toJsonSchema(v.union(Object.values(directions)), {
    definitions: { ...directions, ...shared },
    typeMode: 'input',
    ignoreActions: ['check'],
  }),
});
