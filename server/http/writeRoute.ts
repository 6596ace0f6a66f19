/** Adds a route that changes an account, and so can be numbered. */
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { Id } from '../../protocol/fields';
import {
  numberedReply,
  REQUEST_ID_HEADER,
  REQUEST_NUMBER_HEADER,
  WriteNumber,
} from '../../protocol/http';
import { Device, type AccountState } from '../../protocol/records';
import type { Db } from '../db/tables';
import { deviceIn } from '../devices/Devices';
import { Refusal } from '../Refusal';
import type { Services } from '../services';
import { sessionOf } from './hooks';
import type { Api } from './schemas';

/** The caller, the path's parameters, the body and the query. */
type Call<Body = unknown> = {
  ownerId: string;
  id: string;
  accessoryId: string;
  body: Body;
  query: Record<string, string | undefined>;
};

/** How to answer a call that has no number. */
type PlainReply<Result> = {
  schemas: Record<number, v.GenericSchema>;
  status?: (result: Result) => number;
  body: (account: AccountState, call: Call, result: Result) => unknown;
};

type WriteRoute<Body, Result> = {
  summary: string;
  body?: v.GenericSchema<unknown, Body>;
  bodyLimit?: number;
  querystring?: v.GenericSchema;
  result?: v.GenericSchema<unknown, Result>;
  /** See `Write`. */
  change?: (transaction: Db, call: Call<Body>) => Promise<Result>;
  finish?: (call: Call<Body>, changed: Result) => Promise<Result>;
  /** Without this, such a call gets 204. */
  plain?: PlainReply<Result>;
};

export const THE_DEVICE: PlainReply<unknown> = {
  schemas: { 200: Device },
  body: (account, { id }) => deviceIn(account, id),
};

function writeNumberOf({ headers }: FastifyRequest): WriteNumber | null {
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

const nullIfDeleted = (error: unknown): Promise<null> | null =>
  error instanceof Refusal && error.extra?.accountDeleted ? null : Promise.reject(error);

export function addWriteRoute<Body, Result>(
  api: Api,
  { writes, accounts }: Services,
  address: `${'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`,
  { bodyLimit, result, change, finish, plain, ...schema }: WriteRoute<Body, Result>,
): void {
  const [method, url] = address.split(' ') as [string, string];
  const names = url.match(/(?<=:)\w+/g) ?? [];
  const params = v.object(Object.fromEntries(names.map(name => [name, Id])));
  const numbered = numberedReply<unknown>(result ?? v.null());
  const { 200: success, ...others } = plain?.schemas ?? { 204: v.null() };
  const response = { ...others, 200: success ? v.union([success, numbered]) : numbered };

  api.route({
    method,
    url,
    bodyLimit,
    config: { numbered: true },
    schema: { ...schema, params, response } as object,
    handler: async (request, reply) => {
      const session = sessionOf(request);
      const number = writeNumberOf(request);
      const { body, query } = request;
      const call = {
        ...(request.params as object),
        ownerId: session.userId,
        body,
        query,
      } as Call<Body>;
      const outcome = await writes.run<Result>(session, number, {
        change: change && (transaction => change(transaction, call)),
        finish: finish && (changed => finish(call, changed)),
      });
      // Reading the state also pushes it to the account's phones.
      const reading = accounts.read(session.userId);
      if (plain && !number) {
        return reply
          .code(plain.status?.(outcome) ?? 200)
          .send(plain.body(await reading, call, outcome));
      }
      const account = await reading.catch(nullIfDeleted);
      return number ? { result: outcome ?? null, account } : reply.code(204).send();
    },
  });
}
