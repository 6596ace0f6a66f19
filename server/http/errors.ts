/** Turns every failure into a refusal with a stable code. */
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isStorageFailure } from '../db/errors';
import { Refusal } from '../Refusal';

function toRefusal(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (isStorageFailure(error)) {
    return new Refusal('storage_unavailable');
  }
  const status = error.statusCode ?? 500;
  if (status === 413) {
    const { bodyLimit } = request.routeOptions;
    return new Refusal(
      'body_too_large',
      `This request's body may have at most ${bodyLimit} bytes.`,
    );
  }
  if (status === 415) {
    return new Refusal('unsupported_media_type');
  }
  return status < 500 ? new Refusal('invalid_request', error.message) : new Refusal('internal');
}

export function sendError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, extra } = toRefusal(error, request);
  // The message of a refused ID token names the check that it failed, and never a value.
  const reason = code === 'invalid_id_token' ? message : undefined;
  request.logFields = { ...request.logFields, code, reason };
  if (statusCode >= 500 && code !== 'robot_timeout') {
    reply.log.error({ err: error }, 'request failed');
  }
  // A refused upgrade leaves a socket that Node no longer times out or closes.
  if (request.headers.upgrade) {
    reply.header('connection', 'close');
    reply.raw.once('finish', () => request.socket.destroy());
  }
  reply.header('cache-control', 'no-store');
  reply
    .code(statusCode)
    .type('application/json')
    .send({ code, message, ...extra });
}
