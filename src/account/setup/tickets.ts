/** Asks the backend whether a robot may be set up. Taking the ticket resets the robot. */
import type { PairingBody, PairingReply } from '../../../protocol/http';
import type { BackendConnection } from '../../api/BackendConnection';
import { getOwnerKey, postPairing } from '../../api/routes';
import { unlock, type IdentifiedConnection } from '../../robot/bluetooth/handshake';
import { codeOf, isConnectivityProblem, type ProblemCode } from '../../utils/problem';
import { throwIfAborted } from '../../utils/waiting';

type TicketRequest = {
  backend: BackendConnection;
  identified: IdentifiedConnection;
  /** The owner has agreed to reset their own robot even if it works. */
  resetConfirmed: boolean;
  signal: AbortSignal;
  onWaiting: (cause: ProblemCode | null) => void;
};

/** The owner's own robot gets a ticket only if it has lost their key, or if they said so. */
export async function requestTicket(request: TicketRequest): Promise<PairingReply> {
  const { backend, identified, resetConfirmed, signal, onWaiting } = request;

  // Asking changes nothing, so it is simply repeated until the backend answers.
  async function ask<Reply>(send: () => Promise<Reply>): Promise<Reply> {
    try {
      const reply = await send();
      throwIfAborted(signal);
      onWaiting(null);
      return reply;
    } catch (error) {
      throwIfAborted(signal);
      if (!isConnectivityProblem(codeOf(error))) {
        throw error;
      }
      onWaiting(codeOf(error));
      await backend.waitToRetry(1, signal);
      return ask(send);
    }
  }

  const { serial, nonce } = identified.identity;
  const body: PairingBody = { serial, nonce, again: resetConfirmed };
  const reply = await ask(() => postPairing(backend.call, body));
  if (reply.status !== 'owned') {
    return reply;
  }
  // The key on this phone may be old, if another phone has just set the robot up again.
  const { key } = await ask(() => getOwnerKey(backend.call, reply.device.id));
  try {
    await unlock(identified, key);
    return reply;
  } catch (error) {
    if (codeOf(error) !== 'bad_key') {
      throw error;
    }
    return ask(() => postPairing(backend.call, { ...body, again: true }));
  }
}
