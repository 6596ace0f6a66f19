/** The HTTP side of a change to an account: its optional number, and the two forms of its answer. */
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { REQUEST_ID_HEADER, REQUEST_NUMBER_HEADER, WriteNumber } from '../../protocol/http';
import type { AccountState } from '../../protocol/records';
import type { Write } from '../accounts/Writes';
import { Refusal } from '../Refusal';
import type { Services } from '../services';
import { sessionOf } from './hooks';

export function writeNumberOf({ headers }: FastifyRequest): WriteNumber | null {
  const id = headers[REQUEST_ID_HEADER.toLowerCase()];
  const digits = headers[REQUEST_NUMBER_HEADER.toLowerCase()];
  if (id === undefined && digits === undefined) {
    return null;
  }
  const number = { id, number: /^\d+$/.test(String(digits)) ? Number(digits) : NaN };
  if (!v.is(WriteNumber, number)) {
    throw new Refusal(
      'invalid_request',
      `Send both ${REQUEST_ID_HEADER} (1 to 64 letters, digits, dots, dashes or underscores) ` +
        `and ${REQUEST_NUMBER_HEADER} (a whole number below 2^53), or neither.`,
    );
  }
  return number;
}

/** Makes the change and pushes it. `plainBody` answers a call with no number; without it, 204. */
export async function answerWrite<Result>(
  { writes, relay }: Services,
  reply: FastifyReply,
  write: Write<Result>,
  plainBody?: (account: AccountState, result: Result) => unknown,
): Promise<never> {
  const session = sessionOf(reply.request);
  const number = writeNumberOf(reply.request);
  const result = await writes.run(session, number, write);
  const account = await relay.accounts.read(session.userId);
  if (number) {
    return reply.send({ result: result ?? null, account }) as never;
  }
  return (plainBody ? reply.send(plainBody(account, result)) : reply.code(204).send()) as never;
}
